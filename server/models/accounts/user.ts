import type { Profile, ProfilePatch, User, UserPatch, userQuery } from '@yardline/domain/account';
import type { Page } from '@yardline/domain/fields';
import type { Role } from '@yardline/domain/permissions';
import type * as z from 'zod';
import { mentions } from '../../db/expressions';
import { paginate } from '../../db/paging';
import type { Tx } from '../../db/transaction';
import { found, invalid, ApiError } from '../../api-error';
import { demandLocations } from './location';
import { readOrganisation } from './organisation';
import { endSessionsOf } from './session';

const COLUMNS = [
  'id',
  'auth_sub',
  'org_id',
  'name',
  'email',
  'role',
  'location_ids',
  'active',
  'manages_users',
  'drives_only',
] as const;

/** The caller may manage colleagues, and `role` is one that their kind of organisation has. */
export function demandUserManager({ actor }: Tx, role: Role): void {
  if (!actor.manages_users) throw new ApiError('forbidden', 'Only an admin may manage users');
  if ((role === 'external') !== (actor.role === 'external')) {
    const advice = role === 'external' ? 'Invite partners from the network' : 'Your colleagues are partners';
    throw invalid('role', `This role does not exist in your organisation. ${advice}.`);
  }
}

export async function readUser({ db }: Tx, id: string): Promise<User> {
  return found(
    await db.selectFrom('app_user').select(COLUMNS).where('id', '=', id).executeTakeFirst(),
    'User',
  );
}

export function listUsers(
  { db }: Tx,
  { email, role, active, q, ...page }: z.output<typeof userQuery>,
): Promise<Page<User>> {
  let query = db.selectFrom('app_user').select(COLUMNS);
  if (email) query = query.where('email', '=', email);
  if (role) query = query.where('role', '=', role);
  if (active !== undefined) query = query.where('active', '=', active);
  if (q) query = query.where(mentions(['name', 'email'], q));
  return paginate(query, { by: ['name', 'id'], direction: 'asc' }, page);
}

export async function readProfile(tx: Tx): Promise<Profile> {
  const user = await tx.db
    .selectFrom('app_user')
    .select([...COLUMNS, 'muted_topics', 'push_token'])
    .where('id', '=', tx.actor.id)
    .executeTakeFirstOrThrow();
  return { ...user, organisation: await readOrganisation(tx, user.org_id) };
}

export async function editProfile(tx: Tx, patch: ProfilePatch): Promise<Profile> {
  if (Object.keys(patch).length) {
    await tx.db.updateTable('app_user').set(patch).where('id', '=', tx.actor.id).execute();
  }
  return readProfile(tx);
}

async function demandAnotherManager({ db, actor }: Tx, leavingId: string): Promise<void> {
  // Locked, or two admins could each remove the other.
  const managers = await db
    .selectFrom('app_user')
    .select('id')
    .where((eb) => eb.and({ manages_users: true, active: true }))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  if (managers.every(({ id }) => id === leavingId)) {
    const message =
      actor.role === 'external'
        ? 'Someone has to manage users. Let a colleague do that first.'
        : 'The last admin cannot be deactivated or given another role';
    throw new ApiError('conflict', message);
  }
}

export async function editUser(tx: Tx, id: string, patch: UserPatch): Promise<User> {
  const user = await readUser(tx, id);
  const { manages_users, drives_only, ...columns } = patch;
  const { role, location_ids, ...personal } = columns;
  const leads_partner = user.role === 'external' ? manages_users : undefined;
  demandUserManager(tx, role ?? user.role);
  if (drives_only && user.role !== 'external') throw invalid('drives_only', 'This is for a partner’s users');
  if ((drives_only ?? user.drives_only) && (leads_partner ?? user.manages_users))
    throw invalid('drives_only', 'Someone who only drives cannot also manage users');
  await demandLocations(tx, location_ids ?? [], 'location_ids');
  if (patch.active === false || leads_partner === false || (role && role !== 'admin' && role !== 'external'))
    await demandAnotherManager(tx, id);

  // Only what the patch names, so that a new name cannot undo a deactivation made at the same moment.
  const changes = user.role === 'external' ? personal : columns;
  if (Object.keys(changes).length)
    await tx.db.updateTable('app_user').set(changes).where('id', '=', id).execute();
  if (user.role === 'external' && (leads_partner ?? drives_only) !== undefined)
    await tx
      .asAccounts()
      .updateTable('app_user')
      .set({ leads_partner, drives_only })
      .where('id', '=', id)
      .execute();
  if (patch.active === false) await endSessionsOf(tx.asAccounts(), id);
  return readUser(tx, id);
}
