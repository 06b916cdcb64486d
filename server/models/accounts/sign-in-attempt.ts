import { sql } from 'kysely';
import { digestOf } from '../../auth/secrets';
import type { AccountsDb } from '../../db/connection';
import { ApiError } from '../../api-error';

const WINDOW_MINUTES = 15;

/** Never by network address alone, because a whole yard signs in from one. Each key starts with the account's. */
function attemptLimits(email: string, address: string): { key: string; most: number }[] {
  return [
    { key: `${digestOf(email)} ${digestOf(address)}`, most: 10 },
    { key: digestOf(email), most: 100 },
  ];
}

/** Counted before the password is checked, so that parallel guesses gain nothing. */
export async function countAttempt(db: AccountsDb, email: string, address: string): Promise<void> {
  const lapsed = db
    .selectFrom('sign_in_attempt')
    .select('key')
    .where('since', '<', sql<string>`now() - make_interval(mins => ${WINDOW_MINUTES})`)
    .forUpdate()
    .skipLocked();
  await db.deleteFrom('sign_in_attempt').where('key', 'in', lapsed).execute();
  for (const { key, most } of attemptLimits(email, address)) {
    const { count } = await db
      .insertInto('sign_in_attempt')
      .values({ key, count: 1 })
      .onConflict((conflict) => conflict.column('key').doUpdateSet({ count: sql`sign_in_attempt.count + 1` }))
      .returning('count')
      .executeTakeFirstOrThrow();
    if (count > most) {
      throw new ApiError(
        'too_often',
        `Too many failed sign-ins. Try again in ${WINDOW_MINUTES} minutes, or ask an admin for a password link.`,
      );
    }
  }
}

export async function clearAttempts(db: AccountsDb, email: string, address: string): Promise<void> {
  for (const { key } of attemptLimits(email, address)) {
    await db.deleteFrom('sign_in_attempt').where('key', '=', key).execute();
  }
}

/** At every address: the failed guesses were at a password that no longer exists. */
export async function liftSignInLock(db: AccountsDb, email: string): Promise<void> {
  await db
    .deleteFrom('sign_in_attempt')
    .where(sql<boolean>`starts_with(key, ${digestOf(email)})`)
    .execute();
}
