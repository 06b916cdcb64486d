import { randomUUID } from 'node:crypto';
import { acceptLink, tokenOf } from '../../../server/testing/client';
import { FAR_WINDOW, rated } from './parts';
import type { Recorder } from './recorder';

const emailOf = (user: string) => `${user.toLowerCase()}@upgrade.example`;

export const OWNERS = {
  admin: ['--name', 'Müller & Søn Fleet', '--email', emailOf('admin'), '--timezone', 'Europe/Amsterdam'],
  otherOwner: ['--name', 'Tōkyō Motors', '--email', emailOf('otherOwner'), '--timezone', 'Asia/Tokyo'],
};

/** Two owners who share a carrier, and the first one's yards, staff and partners. */
export async function setUpCompany(recorder: Recorder, url: string, links: Record<string, string>) {
  const { users, create } = recorder;
  const admin = (users.admin = await acceptLink(url, links.admin, { name: 'Anneke de Vries' }));
  users.otherOwner = await acceptLink(url, links.otherOwner, { name: '山田 太郎' });

  const north = await create('admin', '/locations', { name: 'North Yard', address: 'Havenweg 1, Zwolle' });
  const south = await create('admin', '/locations', { name: 'Łódź Południe' });

  for (const [user, name, role, location_ids] of [
    ['planner', 'Ελένη Παπαδοπούλου', 'planner', []],
    ['north', 'Дмитрий Орлов', 'employee', [north.id]],
    ['south', 'Nguyễn Thị Hoa', 'employee', [south.id]],
    ['leaver', "Seán O'Neill", 'employee', [north.id]],
  ] as const) {
    const invite = await admin.post('/invites', { email: emailOf(user), role, location_ids });
    users[user] = await acceptLink(url, invite.url, { name });
  }

  const connections: Record<string, string> = {};
  for (const [user, name, type] of [
    ['carrier', 'Delta Haul', 'contractor'],
    ['secondCarrier', 'Транс-Балкан', 'contractor'],
    ['formerCarrier', 'Gone Freight', 'contractor'],
    ['supplier', 'Glass Works', 'supplier'],
    ['customer', 'شركة التأجير', 'customer'],
  ]) {
    const connection = await create('admin', '/connections', { email: emailOf(user), name, type });
    connections[user] = connection.id;
    users[user] = await acceptLink(url, connection.url, { name: `${name} office` });
  }
  await create('admin', '/connections', { email: emailOf('invited'), name: 'Not Yet', type: 'supplier' });
  const sharedCarrier = { email: emailOf('carrier'), name: 'Delta Haul', type: 'contractor' };
  const invited = await create('otherOwner', '/connections', sharedCarrier);
  await users.carrier.post('/connections/accept', { token: tokenOf(invited.url) });

  const driverInvite = await users.carrier.post('/invites', { email: emailOf('driver'), role: 'external' });
  users.driver = await acceptLink(url, driverInvite.url, { name: 'Sam Visser' });
  await users.carrier.patch(`/users/${users.driver.user.id}`, { drives_only: true });

  let carCount = 0;
  const nextVin = () => `WVWZZZ1KZAW${String(++carCount).padStart(6, '0')}`;
  const addCar = (plate: string, fields: object = {}) =>
    create('admin', '/vehicles', {
      vin: nextVin(),
      plate,
      make: 'Škoda',
      model: 'Enyaq',
      location_id: north.id,
      ...fields,
    });
  /** A scheduled pickup to North Yard by the first carrier, unless a booking's `fields` say otherwise. */
  const pickup = {
    type: 'pickup',
    status: 'scheduled',
    from_address: 'Kanaalweg 8, Utrecht',
    to_location_id: north.id,
    carrier_org_id: recorder.orgOf('carrier'),
    ...FAR_WINDOW,
  };

  /** A trip of new cars, whose transports are in the order of `plates`. */
  async function bookTrip(plates: string[], fields: object) {
    const vehicles = [];
    for (const plate of plates) vehicles.push({ id: randomUUID(), vehicle_id: (await addCar(plate)).id });
    const booking = { ...pickup, vehicles, trip: true, ...fields };
    const { items } = await recorder.post('planner', '/transports/batch', booking);
    return { ...(await users.planner.get(`/trips/${items[0].trip_id}`)), transports: items };
  }

  return {
    north,
    south,
    connections,
    nextVin,
    addCar,
    bookTrip,
    book: (car: { id: string }, fields: object = {}) =>
      create('planner', '/transports', { ...pickup, vehicle_id: car.id, ...fields }),
    inspect: (user: string, car: { id: string }, fields: object = {}) =>
      create(user, '/inspections', {
        vehicle_id: car.id,
        kind: 'receive',
        items: rated(),
        odometer_km: 1000,
        fuel_pct: 50,
        ...fields,
      }),
  };
}

export type Company = Awaited<ReturnType<typeof setUpCompany>>;
