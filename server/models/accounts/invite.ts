import type { AcceptInviteInput, InviteInput, InviteSummary } from '@yardline/domain/account';
import { sql, type Insertable, type Selectable } from 'kysely';
import { v7 as newId } from 'uuid';
import { digestOf, newSecret } from '../../auth/secrets';
import type { AppUser, Invite } from '../../db/tables';
import type { AccountsDb } from '../../db/connection';
import type { Tx } from '../../db/transaction';
import { invalid, ApiError } from '../../api-error';
import { demandWithinHourlyLimit } from './hourly-limit';
import { demandLocations } from './location';
import { createOwner, readOrganisation, type NewOwner } from './organisation';
import { liftSignInLock } from './sign-in-attempt';
import { demandUserManager, readUser } from './user';

const HAS_ACCOUNT = 'This e-mail address already has an account';

function deadLink(): ApiError {
  return invalid('token', 'This link has been used, has been withdrawn or has expired. Ask for a new one.');
}

function required<Value>(value: Value | null | undefined, field: string, message: string): Value {
  if (value === null || value === undefined) throw invalid(field, message);
  return value;
}

function findUser(db: AccountsDb, email: string | null): Promise<Selectable<AppUser> | undefined> {
  return db.selectFrom('app_user').selectAll().where('email', '=', email).executeTakeFirst();
}

async function hasOrganisations(db: AccountsDb): Promise<boolean> {
  return Boolean(await db.selectFrom('organisation').select('id').limit(1).executeTakeFirst());
}

/** A new link withdraws the earlier ones of its kind to the same person. Returns the token. */
export async function issueInvite(
  db: AccountsDb,
  invite: Omit<Insertable<Invite>, 'token_hash'>,
): Promise<string> {
  const { kind, email, org_id } = invite;
  // A connection's links stay valid as long as it does, so a repeated request leaves the first link working.
  if (email && org_id && kind !== 'connection') {
    await db
      .deleteFrom('invite')
      .where((eb) => eb.and({ kind, email, org_id }))
      .execute();
  }
  const token = newSecret();
  await db
    .insertInto('invite')
    .values({ ...invite, token_hash: digestOf(token) })
    .execute();
  return token;
}

export async function issueSetupInvite(db: AccountsDb): Promise<string | undefined> {
  return (await hasOrganisations(db)) ? undefined : issueInvite(db, { kind: 'setup' });
}

export async function inviteOwner(
  db: AccountsDb,
  { email, ...owner }: NewOwner & { email: string },
): Promise<string> {
  if (await findUser(db, email)) throw invalid('email', HAS_ACCOUNT);
  const org_id = await createOwner(db, owner);
  return issueInvite(db, { kind: 'user', org_id, email, role: 'admin', sets_zone: !owner.timezone });
}

export async function issueResetInvite(
  db: AccountsDb,
  email: string,
  authorId: string | null,
): Promise<string> {
  const user = await findUser(db, email);
  if (!user) throw new ApiError('not_found', `No account has the address ${email}`);
  if (!user.active) throw new ApiError('conflict', 'This user is deactivated. Reactivate them first.');
  return issueInvite(db, { kind: 'reset', org_id: user.org_id, email, created_by: authorId });
}

export async function inviteColleague(
  tx: Tx,
  { email, role, location_ids = [] }: InviteInput,
): Promise<string> {
  const { actor } = tx;
  demandUserManager(tx, role);
  await demandWithinHourlyLimit(tx, 'invites');
  await demandLocations(tx, location_ids, 'location_ids');
  const accounts = tx.asAccounts();
  if (await findUser(accounts, email)) throw invalid('email', HAS_ACCOUNT);
  return issueInvite(accounts, {
    kind: 'user',
    org_id: actor.org_id,
    email,
    role,
    location_ids,
    created_by: actor.id,
  });
}

export async function resetColleague(tx: Tx, userId: string): Promise<string> {
  const { email, role } = await readUser(tx, userId);
  demandUserManager(tx, role);
  await demandWithinHourlyLimit(tx, 'invites');
  return issueResetInvite(tx.asAccounts(), email, tx.actor.id);
}

/** For a query on `invite`: it has not expired, and its author may still give it. */
export const LINK_WORKS = sql<boolean>`(invite.expires_at > now() and not exists (
  select from app_user author where author.id = invite.created_by and not (author.active and author.manages_users)))`;

async function findInvite(db: AccountsDb, token: string): Promise<Selectable<Invite>> {
  const invite = await db
    .selectFrom('invite')
    .leftJoin('connection', 'connection.id', 'invite.connection_id')
    .selectAll('invite')
    .where('token_hash', '=', digestOf(token))
    .where(LINK_WORKS)
    .where(sql<boolean>`coalesce(connection.status = 'invited', true)`)
    .forUpdate('invite')
    .executeTakeFirst();
  if (!invite || (invite.kind === 'setup' && (await hasOrganisations(db)))) throw deadLink();
  return invite;
}

export async function useInvite(db: AccountsDb, token: string): Promise<Selectable<Invite>> {
  const invite = await findInvite(db, token);
  await db.deleteFrom('invite').where('token_hash', '=', invite.token_hash).execute();
  return invite;
}

export async function describeInvite(db: AccountsDb, token: string): Promise<InviteSummary> {
  const { kind, email, org_id } = await findInvite(db, token);
  const org_name = org_id && (await readOrganisation({ db }, org_id)).name;
  return { kind, email, org_name, has_account: Boolean(await findUser(db, email)) };
}

export async function activateConnection(
  db: AccountsDb,
  invite: Selectable<Invite>,
  partnerId: string,
): Promise<string> {
  const { name, type } = await readOrganisation({ db }, partnerId);
  if (type === 'owner') throw new ApiError('conflict', 'A fleet owner cannot join another as its partner');
  const connection = await db
    .updateTable('connection')
    .set({ org_b: partnerId, status: 'active', name, type })
    .where('id', '=', invite.connection_id)
    .where('status', '=', 'invited')
    .returning('id')
    .executeTakeFirst();
  if (!connection) throw deadLink();
  return connection.id;
}

async function createPartner(db: AccountsDb, invite: Selectable<Invite>): Promise<string> {
  const partner = await db
    .selectFrom('connection')
    .innerJoin('organisation as owner', 'owner.id', 'connection.org_a')
    .select(['connection.name', 'connection.type', 'owner.timezone', 'owner.currency'])
    .where('connection.id', '=', invite.connection_id)
    .executeTakeFirstOrThrow();
  const id = newId();
  await db
    .insertInto('organisation')
    .values({ id, ...partner })
    .execute();
  await activateConnection(db, invite, id);
  return id;
}

/** The organisation that the invited person joins, made now if the invite is for a new one. */
async function organisationFor(
  db: AccountsDb,
  invite: Selectable<Invite>,
  input: AcceptInviteInput,
): Promise<string> {
  const { timezone, currency } = input;
  if (invite.connection_id) return createPartner(db, invite);
  if (!invite.org_id) {
    const name = required(input.org_name, 'org_name', 'Enter the name of the organisation');
    // Each start of an empty server prints a link, and only one of them may succeed.
    await sql`select pg_advisory_xact_lock(hashtext('yardline setup'))`.execute(db);
    if (await hasOrganisations(db)) throw deadLink();
    return createOwner(db, { name, timezone, currency });
  }
  if (invite.sets_zone && timezone) {
    await db.updateTable('organisation').set({ timezone }).where('id', '=', invite.org_id).execute();
  }
  return invite.org_id;
}

/** Uses up a link and returns the user whose password is to be set. */
export async function acceptInvite(db: AccountsDb, input: AcceptInviteInput): Promise<string> {
  const invite = await useInvite(db, input.token);
  const email = required(invite.email ?? input.email, 'email', 'Enter an e-mail address');
  const existing = await findUser(db, email);
  await liftSignInLock(db, email);
  if (invite.kind === 'reset') {
    if (!existing?.active) throw deadLink();
    return existing.id;
  }
  if (existing) throw new ApiError('conflict', `${HAS_ACCOUNT}. Sign in with it.`);

  const user = {
    id: newId(),
    email,
    name: required(input.name, 'name', 'Enter your name'),
    role: invite.role ?? 'admin',
    location_ids: invite.location_ids,
    leads_partner: invite.kind === 'connection',
    org_id: await organisationFor(db, invite, input),
  };
  await db.insertInto('app_user').values(user).execute();
  return user.id;
}
