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

type Yards = Record<'north' | 'south', { id: string }>;

const MEMBERS = {
  planner: (admin: Client) => addColleague(admin, 'Planner', 'planner'),
  employee: (admin: Client, { north }: Yards) =>
    addColleague(admin, 'North employee', 'employee', [north.id]),
  southEmployee: (admin: Client, { south }: Yards) =>
    addColleague(admin, 'South employee', 'employee', [south.id]),
  carrier: (admin: Client) => addPartner(admin, 'Delta Haul', 'contractor'),
  rivalCarrier: (admin: Client) => addPartner(admin, 'Rival Freight', 'contractor'),
  supplier: (admin: Client) => addPartner(admin, 'Glass Works', 'supplier'),
  rivalSupplier: (admin: Client) => addPartner(admin, 'Rival Repairs', 'supplier'),
  customer: (admin: Client) => addPartner(admin, 'Lease Client', 'customer'),
};

/** A user that a company can have besides its admin. */
export type Member = keyof typeof MEMBERS;
type Members = { [Name in Member]: Awaited<ReturnType<(typeof MEMBERS)[Name]>> };
export const ALL_MEMBERS = Object.keys(MEMBERS) as Member[];

/** Takes the place of a member that was not made, and says so when a test uses it. */
const missing = (name: Member) =>
  new Proxy(
    {},
    {
      get() {
        throw new Error(`This company has no ${name}. Add it to the members that the test asks for.`);
      },
    },
  );

/** Gives an admin's new organisation two yards and the `wanted` members, all through the API. */
export async function staffCompany(admin: Client, wanted = ALL_MEMBERS) {
  const [first] = await admin.list('/locations');
  const north = await admin.patch(`/locations/${first.id}`, {
    name: 'North Yard',
    address: 'Havenweg 1, Zwolle',
  });
  const south = await admin.post('/locations', { name: 'South Yard', address: 'Veldweg 12, Breda' });
  const members = await Promise.all(
    ALL_MEMBERS.map(async (name) => [
      name,
      wanted.includes(name) ? await MEMBERS[name](admin, { north, south }) : missing(name),
    ]),
  );
  return {
    orgId: admin.user.org_id,
    north,
    south,
    admin,
    ...(Object.fromEntries(members) as Members),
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
