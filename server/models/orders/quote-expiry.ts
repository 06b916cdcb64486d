import { setImmediate } from 'node:timers/promises';
import { dayBounds, dayIn } from '@yardline/domain/time';
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import type { EffectsTx } from '../../db/transaction';
import { lockOrderWithoutVehicle } from './order-lock';

interface Owner {
  id: string;
  timezone: string;
}

interface Lapsed {
  id: string;
  order_id: string;
}

/** For each owner. Further quotes already show as expired, and are stored in the next round. */
const MOST_A_ROUND = 500;

/** Owners that may have an expired quote. No time zone is more than a day ahead of UTC. */
const OWNERS_TO_VISIT = `
  select id, timezone from organisation
  where type = 'owner' and (
    select min(valid_until) from quote where org_id = organisation.id and status = 'submitted' and deleted_at is null
  ) <= current_date`;

function lapsedQuotes({ db }: EffectsTx, { timezone }: Owner): Promise<Lapsed[]> {
  return db
    .selectFrom('quote')
    .select(['id', 'order_id'])
    .where('status', '=', sql.lit('submitted'))
    .where('deleted_at', 'is', null)
    .where('valid_until', '<', dayIn(timezone))
    .orderBy('valid_until')
    .limit(sql.lit(MOST_A_ROUND))
    .execute();
}

async function expire(effects: EffectsTx, owner: Owner, { id, order_id }: Lapsed): Promise<void> {
  await lockOrderWithoutVehicle(effects, owner.id, order_id);
  const quote = await effects.db
    .updateTable('quote')
    .set({ status: 'expired', updated_at: sql`now()` })
    .where((eb) => eb.and({ id, status: 'submitted' }))
    .where('deleted_at', 'is', null)
    .returning(['id', 'org_id', 'number', 'order_number', 'order_title', 'supplier_org_id', 'valid_until'])
    .executeTakeFirst();
  // Another server, or an admin just before midnight, had the lock first.
  if (!quote?.valid_until) return;
  effects.emit({
    type: 'quote.expired',
    record: quote,
    at: dayBounds(owner.timezone, quote.valid_until).end,
  });
}

/** Stores the expiry of quotes whose last day has passed, each with its Activity and notices, and each once. */
export async function expireQuotes(database: Database): Promise<void> {
  const { rows: owners } = await database.asDatabaseAdmin((client) => client.query<Owner>(OWNERS_TO_VISIT));
  for (const owner of owners) {
    for (const quote of await database.asServer(owner.id, (effects) => lapsedQuotes(effects, owner))) {
      // The embedded engine never yields, so without this no request is served until the last quote is done.
      await setImmediate();
      await database.asServer(owner.id, (effects) => expire(effects, owner, quote));
    }
  }
}
