import { HANDOVER_DONE_LABELS, type StepKind } from '@yardline/domain/handover';
import type { TransportDetail } from '@yardline/domain/transport';
import type { UndoInput } from '@yardline/domain/transport-input';
import { handoverAt } from '@yardline/domain/transport-steps';
import { momentInWords } from '@yardline/domain/transport-window';
import { plateOrVin } from '@yardline/domain/vehicle';
import { sql } from 'kysely';
import { ApiError } from '../../api-error';
import { createOnce } from '../../db/create-once';
import type { EffectsTx, Tx } from '../../db/transaction';
import { demandVersion } from '../accounts/permission';
import { lockForPatch, type LockedTransport } from '../transports/lock';
import { demandAction, demandRole } from '../transports/permission';
import { readTransport, type TransportRow } from '../transports/read';
import { saveTransport, type TransportValues } from '../transports/save';
import { seatWhenReopened } from '../transports/trip-members';
import { identityOf, IDENTITY_COLUMNS } from '../vehicles/vehicle-identity';
import { settleVehicleAfter } from '../vehicles/vehicle-state';
import { withRemark } from './remarks';
import { reviveSteps } from './step-revival';
import { updateProven } from './step-store';

function valuesBefore({ status, scheduled_at, loaded_at, inferred_from }: TransportRow): TransportValues {
  if (status === 'cancelled') {
    const before = loaded_at ? 'in_transit' : scheduled_at ? 'scheduled' : 'requested';
    return { status: before, cancelled_at: null, cancel_reason: null };
  }
  if (status === 'in_transit') return { status: 'scheduled', loaded_at: null };
  if (!inferred_from) return { status: 'in_transit', delivered_at: null };
  const schedule = inferred_from === 'requested' ? null : scheduled_at;
  return {
    status: inferred_from,
    scheduled_at: schedule,
    loaded_at: null,
    inferred_from: null,
    delivered_at: null,
  };
}

/** Why the car has moved on too far for an undo, if it has. */
async function obstacleTo({ db }: EffectsTx, row: TransportRow): Promise<string | null> {
  const car = plateOrVin(row.vehicle);
  if (row.in_transit_on) return `${car} is in transit on ${row.in_transit_on}`;
  const stepAt = row.delivered_at ?? row.loaded_at ?? row.cancelled_at;
  const later = await db
    .selectFrom('handover')
    .select(['kind', 'place_name', 'performed_at', 'is_inspection', 'transport_number'])
    .where((eb) => eb.and({ vehicle_id: row.vehicle_id, standing: 'counts' }))
    .where(sql<boolean>`deleted_at is null and (is_inspection or transport_id <> ${row.id})`)
    .where(sql<boolean>`(id = ${row.received_by} or transport_id = ${row.id} or performed_at > ${stepAt})`)
    .orderBy('performed_at', 'desc')
    .executeTakeFirst();
  if (!later) return null;
  const when = momentInWords(later.performed_at, row.timezone);
  const deed = `${car} was ${HANDOVER_DONE_LABELS[later.kind].toLowerCase()} at ${later.place_name} on ${when}`;
  return `${deed}. ${later.is_inspection ? 'An admin can delete or move that inspection' : `Undo ${later.transport_number}`} first`;
}

async function markUndone(
  effects: EffectsTx,
  row: TransportRow,
  kind: StepKind,
  reason: string,
): Promise<void> {
  await effects.db
    .updateTable('handover')
    .set({ standing: 'undone', remarks: withRemark(`${effects.actor.name} undid this step: ${reason}`) })
    .where((eb) => eb.and({ transport_id: row.id, kind, standing: 'counts' }))
    .execute();
  await updateProven(effects, row.id);
}

/** The evidence stays, and so does a damage flag. The caller settles the vehicle afterwards. */
export async function undoLatestStep(
  effects: EffectsTx,
  transport: LockedTransport,
  reason: string,
): Promise<void> {
  const { row } = transport;
  const query = effects.db.selectFrom('vehicle').select([...IDENTITY_COLUMNS, 'deleted_at']);
  const car = await query.where('id', '=', row.vehicle_id).executeTakeFirstOrThrow();
  const obstacle = car.deleted_at ? `${plateOrVin(car)} is deleted` : await obstacleTo(effects, row);
  if (obstacle) throw new ApiError('conflict', `${row.number} cannot be undone: ${obstacle}.`);
  const kind = handoverAt(row.status);
  if (kind) await markUndone(effects, row, kind, reason);
  // An open transport shows the car's present plate.
  const saved = await saveTransport(effects, transport, {
    ...valuesBefore(row),
    ...(await seatWhenReopened(effects, row)),
    vehicle: identityOf(car),
  });
  effects.emit({ type: 'transport.undone', ...saved, reason });
  if (saved.record.trip_id !== row.trip_id) effects.emit({ type: 'transport.regrouped', ...saved });
}

export async function undoStep(tx: Tx, id: string, input: UndoInput): Promise<TransportDetail> {
  const { transport } = await lockForPatch(tx, id, undefined, true);
  demandRole(tx, transport.row, 'undo');
  const { record } = await createOnce(tx, {
    kind: `undo on ${id}`,
    input,
    async insert() {
      const { row } = transport;
      demandVersion(row.version, input.version, 'transport');
      demandAction(tx, row, 'undo');
      const effects = tx.asEffects(row.org_id);
      await undoLatestStep(effects, transport, input.reason);
      if (row.cancelled_at) await reviveSteps(tx, transport, row.cancelled_at);
      await settleVehicleAfter(effects, row.vehicle_id, `A step of ${row.number} was undone`);
    },
    read: () => readTransport(tx, id),
  });
  return record;
}
