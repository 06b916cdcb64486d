import type { TransportDetail } from '@yardline/domain/transport';
import { SETTLEMENT_LABELS, type Settlement } from '@yardline/domain/transport-handovers';
import type { SettlementInput } from '@yardline/domain/transport-input';
import { listInWords } from '@yardline/domain/words';
import { sql, type Selectable } from 'kysely';
import { ApiError } from '../../api-error';
import { isAnyOf } from '../../db/expressions';
import type { DB } from '../../db/tables';
import type { Tx } from '../../db/transaction';
import { demandConfirmation } from '../accounts/permission';
import { lockTransport } from './lock';
import { demandRole } from './permission';
import { readTransport } from './read';

type Report = Selectable<DB['transport_damage']> & { carrier_name: string | null };

/** For a query on `transport_damage`: who had the car when the damage appeared. */
export const REPORT_CARRIER_NAME = sql<string | null>`(
  select name from organisation where id = transport_damage.carrier_org_id)`.as('carrier_name');

/** The open reports, or else those that were settled last. Another carrier's may be left for later, but not its own. */
function reportsToSettle(reports: Report[], ids: string[] | undefined, number: string): Report[] {
  const named = reports.filter(({ id }) => ids?.includes(id));
  const meant = named.length > 0 ? named : reports;
  const unseen = reports.filter(({ id, settled_at }) => ids && !settled_at && !ids.includes(id));
  if (unseen.some(({ carrier_org_id }) => meant.some((report) => report.carrier_org_id === carrier_org_id)))
    throw new ApiError('stale_version', `More damage was found on ${number} meanwhile. Look at it first.`);
  return meant.filter(({ settled_at }) => settled_at === meant.at(-1)?.settled_at);
}

function askFirst(reports: Report[], outcome: Settlement): void {
  const [first] = reports;
  const carriers = [...new Set(reports.map(({ carrier_name }) => carrier_name ?? 'your own driver'))];
  const ofSeveral =
    outcome === 'carrier' &&
    carriers.length > 1 &&
    `This counts against ${listInWords(carriers)}: each had the car when some of this damage appeared.`;
  const settled =
    first?.outcome &&
    `${first.settled_by_name} has settled this as “${SETTLEMENT_LABELS[first.outcome]}”. Change that?`;
  demandConfirmation([ofSeveral, settled]);
}

/** The flag `damage` ends with its last open report. An earlier outcome changes once the caller has confirmed that. */
export async function settleDamage(tx: Tx, id: string, input: SettlementInput): Promise<TransportDetail> {
  const { row } = await lockTransport(tx, id);
  demandRole(tx, row, 'settle');
  const { db, actor } = tx;
  const { outcome, note = null } = input;
  const reports = await db
    .selectFrom('transport_damage')
    .selectAll()
    .select(REPORT_CARRIER_NAME)
    .where('transport_id', '=', id)
    .orderBy('settled_at')
    .orderBy('raised_at')
    .execute();
  const settled = reportsToSettle(reports, input.report_ids, row.number);
  const [before] = settled;
  if (!before) throw new ApiError('conflict', `${row.number} has no damage to settle`);
  if (before.outcome === outcome && (note === null || note === before.note)) return readTransport(tx, id);
  if (!input.confirm) askFirst(settled, outcome);

  await db
    .updateTable('transport_damage')
    .set({ outcome, note, settled_at: sql`now()`, settled_by_name: actor.name })
    .where(
      isAnyOf(
        'id',
        settled.map((report) => report.id),
      ),
    )
    .execute();
  const has_damage = reports.some((report) => !report.settled_at && !settled.includes(report));
  await db.updateTable('transport').set({ has_damage }).where('id', '=', id).execute();
  const carrierIds = [...new Set(settled.flatMap(({ carrier_org_id }) => carrier_org_id ?? []))];
  const changesBlame = (outcome === 'carrier') !== (before.outcome === 'carrier');
  tx.emit({
    type: 'transport.damage_settled',
    record: row,
    outcome,
    note,
    carrierId: carrierIds.find((each) => each === row.carrier_org_id) ?? null,
    formerCarrierIds: changesBlame ? carrierIds.filter((each) => each !== row.carrier_org_id) : [],
  });
  return readTransport(tx, id);
}
