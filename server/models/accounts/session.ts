import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import { digestOf } from '../../auth/secrets';
import type { AccountsDb } from '../../db/connection';
import { signedOut } from '../../api-error';

const IDLE_LIMIT = sql<string>`now() + interval '90 days'`;
const NOW = sql<string>`now()`;

export function findCredential(
  db: AccountsDb,
  email: string,
): Promise<{ user_id: string; password_hash: string } | undefined> {
  return db
    .selectFrom('credential')
    .innerJoin('app_user', 'app_user.id', 'credential.user_id')
    .select(['user_id', 'password_hash'])
    .where('email', '=', email)
    .where('active', '=', true)
    .executeTakeFirst();
}

/** Also withdraws any link to reset the password, which would be a way back in. */
export async function endSessionsOf(db: AccountsDb, userId: string, exceptId?: string): Promise<void> {
  const address = db.selectFrom('app_user').select('email').where('id', '=', userId);
  await db.deleteFrom('invite').where('kind', '=', 'reset').where('email', '=', address).execute();
  await db
    .deleteFrom('session')
    .where('user_id', '=', userId)
    .where('id', 'is distinct from', exceptId ?? null)
    .execute();
}

/** Whoever knew the old password is signed out. */
export async function setPassword(
  db: AccountsDb,
  userId: string,
  hash: string,
  keepSessionId?: string,
): Promise<void> {
  await endSessionsOf(db, userId, keepSessionId);
  await db
    .insertInto('credential')
    .values({ user_id: userId, password_hash: hash })
    .onConflict((conflict) => conflict.column('user_id').doUpdateSet({ password_hash: hash }))
    .execute();
}

export async function startSession(db: AccountsDb, userId: string, refreshToken: string): Promise<string> {
  const id = newId();
  await db.deleteFrom('session').where('user_id', '=', userId).where('expires_at', '<', NOW).execute();
  await db
    .insertInto('session')
    .values({ id, user_id: userId, refresh_hash: digestOf(refreshToken), expires_at: IDLE_LIMIT })
    .execute();
  return id;
}

export async function rotateSession(
  db: AccountsDb,
  refreshToken: string,
  successor: string,
): Promise<string> {
  const presented = digestOf(refreshToken);
  const session = await db
    .updateTable('session')
    .set({ previous_hash: presented, refresh_hash: digestOf(successor), expires_at: IDLE_LIMIT })
    .where((eb) => eb.or({ refresh_hash: presented, previous_hash: presented }))
    .where('expires_at', '>', NOW)
    .returning('id')
    .executeTakeFirst();
  if (!session) throw signedOut();
  return session.id;
}

export async function endSession(db: AccountsDb, refreshToken: string): Promise<void> {
  const presented = digestOf(refreshToken);
  await db
    .deleteFrom('session')
    .where((eb) => eb.or({ refresh_hash: presented, previous_hash: presented }))
    .execute();
}
