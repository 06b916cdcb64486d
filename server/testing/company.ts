import { randomUUID } from 'node:crypto';
import { acceptLink, type Client } from './client';

let vinCount = Math.floor(Math.random() * 1e8);
export const nextVin = () => `WVWZZZ1K${String(vinCount++).padStart(9, '0')}`;

export const uniqueEmail = (name: string) =>
  `${name.toLowerCase().replace(/\W+/g, '.')}.${randomUUID().slice(0, 8)}@example.com`;

export async function addColleague(manager: Client, name: string, role: string, location_ids: string[] = []) {
  const { url } = await manager.post('/invites', { email: uniqueEmail(name), role, location_ids });
  return acceptLink(manager.url, url, { name });
}

/** A connected partner's first user. `connectionId` is for revoking it. */
export async function addPartner(admin: Client, name: string, type: string) {
  const { id, url } = await admin.post('/connections', { email: uniqueEmail(name), name, type });
  return Object.assign(await acceptLink(admin.url, url, { name: `${name} office` }), {
    connectionId: id as string,
  });
}

/** Gives an admin's new organisation two yards and the usual cast, all through the API. */
export async function staffCompany(admin: Client) {
  const [first] = await admin.list('/locations');
  const north = await admin.patch(`/locations/${first.id}`, {
    name: 'North Yard',
    address: 'Havenweg 1, Zwolle',
  });
  const south = await admin.post('/locations', { name: 'South Yard', address: 'Veldweg 12, Breda' });
  const [planner, employee, southEmployee, carrier, rivalCarrier, supplier, rivalSupplier, customer] =
    await Promise.all([
      addColleague(admin, 'Planner', 'planner'),
      addColleague(admin, 'North employee', 'employee', [north.id]),
      addColleague(admin, 'South employee', 'employee', [south.id]),
      addPartner(admin, 'Delta Haul', 'contractor'),
      addPartner(admin, 'Rival Freight', 'contractor'),
      addPartner(admin, 'Glass Works', 'supplier'),
      addPartner(admin, 'Rival Repairs', 'supplier'),
      addPartner(admin, 'Lease Client', 'customer'),
    ]);
  return {
    orgId: admin.user.org_id,
    north,
    south,
    admin,
    planner,
    employee,
    southEmployee,
    carrier,
    rivalCarrier,
    supplier,
    rivalSupplier,
    customer,
    /** A vehicle at North Yard. */
    addVehicle: (fields: object = {}) =>
      admin.post('/vehicles', {
        vin: nextVin(),
        make: 'Kia',
        model: 'Niro',
        location_id: north.id,
        ...fields,
      }),
  };
}

export type Company = Awaited<ReturnType<typeof staffCompany>>;
