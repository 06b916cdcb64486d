import { CONFIRM_WITHIN_HOURS } from '@yardline/domain/transport-flags';
import { sql } from 'kysely';
import { ownRecords } from '../../db/own-records';
import type { Tx } from '../../db/transaction';
import { awaitsConfirmation } from './flags';

/** When the clock next makes one of the caller's transports late or unconfirmed, or `latest` if that is sooner. */
export async function nextFlagAt({ db, actor }: Tx, latest: number): Promise<number> {
  const notice = sql`make_interval(hours => ${sql.lit(CONFIRM_WITHIN_HOURS)})`;
  const { rows } = await sql<{ at: string | null }>`
    select least(
      min(window_end) filter (where window_end > now()),
      min(window_start - ${notice}) filter (where window_start - ${notice} > now() and ${awaitsConfirmation})
    ) as at
    from transport
    where ${ownRecords(actor, 'transport')} and is_open and deleted_at is null
      and window_start < now() + ${notice} + interval '1 hour'`.execute(db);
  const at = rows[0]?.at;
  return at ? Math.min(Date.parse(at), latest) : latest;
}
