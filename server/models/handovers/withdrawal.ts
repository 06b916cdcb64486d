import type { StepKind } from '@yardline/domain/handover';
import type { TransportDetail } from '@yardline/domain/transport';
import { sql, type NotNull } from 'kysely';
import { found } from '../../api-error';
import type { Tx } from '../../db/transaction';
import { demand } from '../accounts/permission';
import { readTransport } from '../transports/read';
import { saveTransport } from '../transports/save';
import { settleVehicleAfter } from '../vehicles/vehicle-state';
import { lockLateJob, type LateJob } from './job-past';
import { withRemark } from './remarks';
import { updateProven } from './step-store';
import { reviewTransports } from './transport-review';
import { refreshVehicleSummary } from './vehicle-summary';

/** If the withdrawn record gave a step its time, the next record of that step now does. */
async function passTimeOn(
  { effects, transport }: LateJob,
  kind: StepKind,
  withdrawnAt: string,
): Promise<void> {
  const { id, loaded_at, delivered_at, loading_inferred } = transport.row;
  if ((kind === 'loading' ? loaded_at : delivered_at) !== withdrawnAt) return;
  const next = await effects.db
    .selectFrom('handover')
    .select('performed_at')
    .where((eb) => eb.and({ transport_id: id, standing: 'counts' }))
    .where(sql<boolean>`deleted_at is null and (kind = ${kind} or (is_inspection and ${kind} = 'delivery'))`)
    .orderBy('performed_at')
    .executeTakeFirst();
  const at = next?.performed_at;
  if (!at || at <= withdrawnAt || (kind === 'loading' && delivered_at && at > delivered_at)) return;
  const values =
    kind === 'loading'
      ? { loaded_at: at }
      : { delivered_at: at, loaded_at: loading_inferred ? at : loaded_at };
  await saveTransport(effects, transport, values);
}

/** The proof stays on the timeline and counts for nothing. Its step stays taken. */
export async function withdrawProof(tx: Tx, id: string, reason: string): Promise<TransportDetail> {
  const query = tx.db
    .selectFrom('handover')
    .select(['transport_id', 'vehicle_id', 'kind', 'performed_at', 'carrier_org_id'])
    .where((eb) => eb.and({ id, is_inspection: false }))
    .$narrowType<{ kind: StepKind; transport_id: NotNull }>();
  const { transport_id, vehicle_id, kind, performed_at, carrier_org_id } = found(
    await query.executeTakeFirst(),
    'Proof',
  );
  demand(tx, 'administer', 'withdraw proofs');
  const job = await lockLateJob(tx, transport_id);
  const { effects, transport } = job;
  const { numUpdatedRows } = await effects.db
    .updateTable('handover')
    .set({ deleted_at: sql`now()`, remarks: withRemark(`Withdrawn by ${tx.actor.name}: ${reason}`) })
    .where('id', '=', id)
    .where('deleted_at', 'is', null)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows) {
    await updateProven(effects, transport_id);
    await passTimeOn(job, kind, performed_at);
    tx.emit({
      type: 'transport.proof_withdrawn',
      record: transport.row,
      kind,
      reason,
      carrierId: carrier_org_id,
    });
    await refreshVehicleSummary(effects, vehicle_id);
    await reviewTransports(effects, vehicle_id, performed_at);
    await settleVehicleAfter(effects, vehicle_id, `A proof of ${transport.row.number} was withdrawn`);
  }
  return readTransport(tx, transport_id);
}
