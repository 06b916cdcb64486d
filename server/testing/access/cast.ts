import { Client } from '../client';
import { addColleague, addPartner } from '../company';
import type { TestServer } from '../server';

export const STAFF = ['admin', 'planner'] as const;
/** `employee` works at North Yard. */
export const AT_NORTH = [...STAFF, 'employee'] as const;
export const AT_SOUTH = [...STAFF, 'southEmployee'] as const;
export const INSIDERS = [...AT_NORTH, 'southEmployee', 'unplacedEmployee'] as const;
export const PARTNERS = [
  'carrier',
  /** The carrier's user who only drives, and has no job. */
  'idleDriver',
  'rivalCarrier',
  'supplier',
  'rivalSupplier',
  'customer',
  'otherCustomer',
] as const;
/** The same users as above, while their connection is revoked. */
const REVOKED = {
  revokedCarrier: 'carrier',
  revokedSupplier: 'supplier',
  revokedCustomer: 'customer',
} as const;
export const SIGNED_IN = [
  ...INSIDERS,
  ...PARTNERS,
  ...(Object.keys(REVOKED) as (keyof typeof REVOKED)[]),
  'otherOwner',
] as const;
export const SIGNED_OUT = ['deactivated', 'nobody'] as const;
export const KINDS = [...SIGNED_IN, ...SIGNED_OUT] as const;

export type Kind = (typeof KINDS)[number];
export type Kinds = readonly Kind[];

/** A partner and its revoked version, for calls that still work after the connection is revoked. */
export const withRevoked = (partner: Kind): Kinds => [
  ...usersOf(partner),
  ...KINDS.filter((kind) => REVOKED[kind] === partner),
];

/** A partner's users. */
export const usersOf = (partner: Kind): Kinds =>
  partner === 'carrier' ? [partner, 'idleDriver'] : [partner];

/** One of each kind of user around `company`, and an unconnected company beside it. */
export async function castOf(server: TestServer) {
  const [company, other] = await Promise.all([
    server.addCompany(),
    server.addCompany({ name: 'Other Fleet' }),
  ]);
  const { admin } = company;
  const users = {
    ...company,
    unplacedEmployee: await addColleague(admin, 'Employee without a location', 'employee'),
    idleDriver: await addColleague(company.carrier, 'Idle driver', 'external'),
    otherCustomer: await addPartner(admin, 'Second Client', 'customer'),
    otherOwner: other.admin,
    deactivated: await addColleague(admin, 'Former admin', 'admin'),
    nobody: new Client(server.url),
  };
  await admin.patch(`/users/${users.deactivated.user.id}`, { active: false });
  await company.carrier.patch(`/users/${users.idleDriver.user.id}`, { drives_only: true });

  async function as<Result>(kind: Kind, work: (client: Client) => Promise<Result>) {
    const user = users[REVOKED[kind] ?? kind];
    if (!(kind in REVOKED)) return work(user);
    // By SQL, because the API cannot restore a revoked connection and later tests need it.
    const mark = (status: string) =>
      server.sql('update connection set status = $1 where id = $2', [status, user.connectionId]);
    await mark('revoked');
    return work(user).finally(() => mark('active'));
  }

  return { company: users, other, as };
}

/** The result of `work` for each kind of user, in one object, so that a failure shows them all. */
export async function byKind<Result>(work: (kind: Kind) => Result | Promise<Result>, kinds: Kinds = KINDS) {
  const results: Partial<Record<Kind, Result>> = {};
  for (const kind of kinds) results[kind] = await work(kind);
  return results;
}
