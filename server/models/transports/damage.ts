import type { TransportDetail } from '@yardline/domain/transport';
import { SETTLEMENT_LABELS } from '@yardline/domain/transport-handovers';
import type { SettlementInput } from '@yardline/domain/transport-input';
import { sql } from 'kysely';
import { ApiError } from '../../api-error';
import { isAnyOf } from '../../db/expressions';
import type { Tx } from '../../db/transaction';
import { lockTransport } from './lock';
import { demandRole } from './permission';
import { readTransport } from './read';

/** Ends the flag `damage`. With no open report, it changes the latest outcome, once the caller has confirmed that. */
export async function settleDamage(tx: Tx, id: string, input: SettlementInput): Promise<TransportDetail> {
  const { row } = await lockTransport(tx, id);
  demandRole(tx, row, 'settle');
  const { db, actor } = tx;
  const { outcome, note = null, report_ids } = input;
  const reports = await db
    .selectFrom('transport_damage')
    .selectAll()
    .where('transport_id', '=', id)
    .orderBy('settled_at')
    .execute();
  const open = reports.filter(({ settled_at }) => !settled_at);
  const latest = reports.at(-1);
  if (!latest) throw new ApiError('conflict', `${row.number} has no damage to settle`);
  if (report_ids && open.some((report) => !report_ids.includes(report.id)))
    throw new ApiError(
      'stale_version',
      `More damage was found on ${row.number} meanwhile. Look at it first.`,
    );
  if (latest.outcome === outcome && (note === null || note === latest.note)) return readTransport(tx, id);
  if (latest.outcome && !input.confirm) {
    const earlier = `${latest.settled_by_name} has settled this as “${SETTLEMENT_LABELS[latest.outcome]}”`;
    throw new ApiError('confirmation_required', `${earlier}. Change that?`);
  }

  const settled = reports.filter(({ settled_at }) => settled_at === latest.settled_at);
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
  await db.updateTable('transport').set({ has_damage: false }).where('id', '=', id).execute();
  const isOfCarrier = settled.some(({ carrier_org_id }) => carrier_org_id === row.carrier_org_id);
  tx.emit({
    type: 'transport.damage_settled',
    record: row,
    outcome,
    note,
    carrierId: isOfCarrier ? row.carrier_org_id : null,
  });
  return readTransport(tx, id);
}
