import type { Page } from '@yardline/domain/fields';
import type {
  Connection,
  ConnectionInput,
  connectionQuery,
  PartnerType,
} from '@yardline/domain/organisation';
import { sql, type SelectQueryBuilder } from 'kysely';
import type * as z from 'zod';
import { createOnce, type Created } from '../../db/create-once';
import { mentions } from '../../db/expressions';
import { paginate } from '../../db/paging';
import type { DB } from '../../db/tables';
import type { Tx } from '../../db/transaction';
import { found, invalid, ApiError } from '../../api-error';
import { demandWithinHourlyLimit } from './hourly-limit';
import { activateConnection, issueInvite, useInvite } from './invite';
import { demand } from './permission';
import { readUser } from './user';

function connections({ db, actor }: Tx): SelectQueryBuilder<DB, 'connection', Connection> {
  const query = db.selectFrom('connection').select(['id', 'org_a', 'org_b', 'status', 'email', 'created_at']);
  if (actor.role !== 'external') return query.select(['name', 'type']);
  return query.select([
    sql<string>`(select name from organisation where id = org_a)`.as('name'),
    sql.lit<'owner'>('owner').as('type'),
  ]);
}

export async function readConnection(tx: Tx, id: string): Promise<Connection> {
  return found(await connections(tx).where('id', '=', id).executeTakeFirst(), 'Connection');
}

/** Inviting a partner again makes a new connection, and leaves the old one revoked. */
const IS_REPLACED = sql<boolean>`(status = 'revoked' and exists (
  select from connection other
  where other.org_a = connection.org_a and (other.email = connection.email or other.org_b = connection.org_b)
    and (other.status <> 'revoked' or (other.created_at, other.id) > (connection.created_at, connection.id))))`;

export function listConnections(
  tx: Tx,
  { org_b, status, type, current, q, ...page }: z.output<typeof connectionQuery>,
): Promise<Page<Connection>> {
  let query = connections(tx);
  if (org_b) query = query.where('org_b', '=', org_b);
  if (status) query = query.where('status', '=', status);
  if (type) query = query.where('connection.type', '=', type);
  if (current) query = query.where((eb) => eb.not(IS_REPLACED));
  if (q) query = query.where(mentions(['connection.name', 'email'], q));
  return paginate(query, { by: ['created_at', 'id'], direction: 'asc' }, page);
}

/** The name of an actively connected partner of one of these types, else an error on `field`. */
export async function demandPartner(
  { db, actor }: Tx,
  partnerId: string,
  types: readonly PartnerType[],
  field: string,
): Promise<string> {
  const partner = await db
    .selectFrom('connection')
    .select(['name', 'type'])
    .where((eb) => eb.and({ org_a: actor.org_id, org_b: partnerId, status: 'active' }))
    .executeTakeFirst();
  if (!partner || !types.includes(partner.type))
    throw invalid(field, `Choose a connected ${types.join(' or ')}`);
  return partner.name;
}

export async function invitePartner(
  tx: Tx,
  input: ConnectionInput,
): Promise<Created<Connection> & { token: string }> {
  const { db, actor } = tx;
  const { email, name, type } = input;
  demand(tx, 'administer', 'invite organisations');
  await demandWithinHourlyLimit(tx, 'invites');
  const created = await createOnce(tx, {
    kind: 'connection',
    input,
    read: (id) => readConnection(tx, id),
    async insert(id) {
      const sameAddress = connections(tx).where('email', '=', email);
      if (await sameAddress.where('status', '=', 'active').executeTakeFirst()) {
        throw invalid('email', 'You are already connected through this address');
      }
      // Inviting again is how an expired link is replaced.
      await db
        .updateTable('connection')
        .set({ status: 'revoked' })
        .where((eb) => eb.and({ email, status: 'invited' }))
        .execute();
      await db
        .insertInto('connection')
        .values({ id, org_a: actor.org_id, status: 'invited', email, name, type })
        .execute();
    },
  });
  const invite = { org_id: actor.org_id, email, connection_id: created.record.id, created_by: actor.id };
  const token = await issueInvite(tx.asAccounts(), { ...invite, kind: 'connection', role: 'external' });
  return { ...created, token };
}

/** A partner that already has an account joins a further owner. */
export async function acceptConnection(tx: Tx, token: string): Promise<Connection> {
  const { db, actor } = tx;
  const { email } = await readUser(tx, actor.id);
  const accounts = tx.asAccounts();
  const invite = await useInvite(accounts, token);
  const wanted = await accounts
    .selectFrom('connection')
    .selectAll()
    .where('id', '=', invite.connection_id)
    .executeTakeFirst();
  if (!wanted || invite.email !== email) throw invalid('token', 'This link is for another e-mail address');
  // A partner's type decides what it may see, so a customer cannot join as a supplier.
  if ((wanted.type === 'customer') !== (actor.org_type === 'customer')) {
    throw new ApiError('conflict', `This invite is for a ${wanted.type}, which ${actor.org_name} is not`);
  }
  if (await connections(tx).where('org_a', '=', wanted.org_a).executeTakeFirst()) {
    throw new ApiError('conflict', 'You are already connected to this organisation');
  }
  const id = await activateConnection(accounts, invite, actor.org_id);
  // The row policies still have the list of owners from the start of this transaction.
  await sql`select set_config('yardline.owners', (my_owners() || ${wanted.org_a}::uuid)::text, true)`.execute(
    db,
  );
  return readConnection(tx, id);
}

export async function revokeConnection(tx: Tx, id: string): Promise<Connection> {
  const connection = await readConnection(tx, id);
  demand(tx, 'administer', 'revoke connections');
  await tx.db.updateTable('connection').set({ status: 'revoked' }).where('id', '=', id).execute();
  return { ...connection, status: 'revoked' };
}
