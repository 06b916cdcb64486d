import { LIMITS } from '@yardline/domain/limits';
import { sql } from 'kysely';
import { ApiError } from '../../api-error';
import type { AnyTx } from '../../db/transaction';

/** Invites count for the whole organisation, or each invited colleague would bring a new allowance. */
const HOURLY = {
  comments: { most: LIMITS.commentsPerHour, forOrganisation: false },
  problems: { most: LIMITS.problemsPerHour, forOrganisation: false },
  invites: { most: LIMITS.invitesPerHour, forOrganisation: true },
};

/** Call it only for a new record. The count is part of the transaction, so what is refused costs nothing. */
export async function demandWithinHourlyLimit({ db }: AnyTx, kind: keyof typeof HOURLY): Promise<void> {
  const { most, forOrganisation } = HOURLY[kind];
  const { count, seconds_left } = await db
    .selectFrom(
      sql<{ count: number; seconds_left: number }>`count_use(${kind}, ${forOrganisation})`.as('use'),
    )
    .selectAll()
    .executeTakeFirstOrThrow();
  if (count <= most) return;
  const minutes = Math.ceil(seconds_left / 60);
  const who = forOrganisation ? 'An organisation' : 'One person';
  const wait = minutes === 1 ? 'a minute' : `${minutes} minutes`;
  const message = `${who} can send ${most} ${kind} an hour. Try again in ${wait}.`;
  throw new ApiError('too_often', message).retryAfter(seconds_left);
}
