import { NOTHING_WRONG, type Condition } from '@yardline/domain/condition';
import { dayBounds, dayIn } from '@yardline/domain/time';
import type { Jobs } from '@yardline/domain/transport-handovers';
import { sql } from 'kysely';
import { ownRecords } from '../../db/own-records';
import type { Tx } from '../../db/transaction';
import { asDetail, liveTransports, rowsOf } from '../transports/read';
import { readConditions } from './condition';

const MOST_JOBS = 500;
const DAY_MS = 86_400_000;

/** A driver sees the place, kind and size of open damage, and which areas are missing. */
function forDriver({ damages, missing, reads_miles }: Condition): Condition {
  return {
    reads_miles,
    damages: damages.map((damage) => ({ ...damage, note: '', photo_ids: [] })),
    missing: missing.map((item) => ({ ...item, note: '' })),
  };
}

/** Those in transit first, then by their window. */
export async function readJobs(tx: Tx): Promise<Jobs> {
  const { id, role, timezone } = tx.actor;
  const tomorrow = dayBounds(timezone, dayIn(timezone, new Date(Date.now() + DAY_MS)));
  const open = liveTransports(tx)
    .where(ownRecords(tx.actor, 'transport'))
    .where(sql<boolean>`is_open`);
  const due =
    role === 'external'
      ? open
      : open.where(
          sql<boolean>`(status = 'in_transit' or window_start < ${tomorrow.end} or driver_user_id = ${id})`,
        );
  const inOrder = due
    .orderBy(sql`status = 'in_transit'`, 'desc')
    .orderBy('window_start')
    .orderBy('id');
  const all = await rowsOf(inOrder.limit(sql.lit(MOST_JOBS + 1)));
  const rows = all.slice(0, MOST_JOBS);

  const conditions = new Map<string, Condition>();
  for (const ownerId of new Set(rows.map(({ org_id }) => org_id))) {
    const ids = rows.filter(({ org_id }) => org_id === ownerId).map(({ vehicle_id }) => vehicle_id);
    const conditionOf = await readConditions(tx.asEffects(ownerId), ids);
    for (const id of ids) conditions.set(id, forDriver(conditionOf(id)));
  }
  const items = rows.map((row) => ({
    ...asDetail(tx, row),
    condition: conditions.get(row.vehicle_id) ?? NOTHING_WRONG,
  }));
  return { items, truncated: all.length > rows.length };
}
