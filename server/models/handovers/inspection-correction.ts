import type { InspectionKind } from '@yardline/domain/handover';
import type { Inspection, MoveInput } from '@yardline/domain/inspection';
import { plateOrVin } from '@yardline/domain/vehicle';
import { sql, type Selectable } from 'kysely';
import { ApiError, found, invalid } from '../../api-error';
import { jsonb } from '../../db/expressions';
import type { DB } from '../../db/tables';
import type { EffectsTx, Tx } from '../../db/transaction';
import { demand } from '../accounts/permission';
import type { InspectionFacts } from '../activity/events';
import { lockTransport } from '../transports/lock';
import { openVehicle } from '../vehicles/vehicle';
import { identityOf, readIdentity } from '../vehicles/vehicle-identity';
import { lockVehicles } from '../vehicles/vehicle-lock';
import { settleVehicle, settleVehicleAfter } from '../vehicles/vehicle-state';
import { announceFindings } from './findings';
import { COMPLETED_PICKUP, readInspection } from './inspection';
import { endPickups } from './inspection-links';
import { withRemark } from './remarks';
import { reviewTransports } from './transport-review';
import { undoLatestStep } from './undo';
import { refreshVehicleSummary } from './vehicle-summary';

// What an admin does about an inspection that was made by mistake.

type Mistaken = Selectable<DB['handover']> & { kind: InspectionKind; completed_pickup: boolean };

async function lockInspection(tx: Tx, id: string, doing: string, otherVehicleId?: string): Promise<Mistaken> {
  const query = tx.db
    .selectFrom('handover')
    .selectAll()
    .select(COMPLETED_PICKUP.as('completed_pickup'))
    .where((eb) => eb.and({ id, is_inspection: true }))
    .$narrowType<{ kind: InspectionKind }>();
  const { org_id, vehicle_id } = found(await query.executeTakeFirst(), 'Inspection');
  demand(tx, 'administer', doing);
  await lockVehicles(tx, org_id, [vehicle_id, otherVehicleId]);
  const inspection = await query.executeTakeFirstOrThrow();
  if (![vehicle_id, otherVehicleId].includes(inspection.vehicle_id))
    throw new ApiError('stale_version', 'Someone else has just moved this inspection to another car');
  return inspection;
}

function factsOf({ kind, recorded_by, recorded_by_name, vehicle }: Mistaken): InspectionFacts {
  return { kind, inspector: { id: recorded_by, name: recorded_by_name }, signedFor: vehicle };
}

/** Puts the car that has lost an inspection back to what its other records say. */
async function leaveCar(effects: EffectsTx, inspection: Mistaken, undoReason: string | null): Promise<void> {
  const { vehicle_id, transport_id, transport_number, performed_at } = inspection;
  await refreshVehicleSummary(effects, vehicle_id);
  await reviewTransports(effects, vehicle_id, performed_at);
  if (!undoReason || !transport_id) return;
  if (!inspection.completed_pickup) {
    const cause = `${transport_number} is not delivered on this inspection's word alone`;
    throw new ApiError('conflict', `${cause}, so it cannot be undone with it. Nothing was changed.`);
  }
  await undoLatestStep(effects, await lockTransport(effects, transport_id), undoReason);
}

/** The inspection is not linked to it, since it was signed with another transport's number, or none. */
async function endPickupOfRightCar(
  effects: EffectsTx,
  { recorded_by, recorded_by_name, performed_at, location_id }: Mistaken,
  pickup: { id: string; vehicle_id: string },
): Promise<void> {
  const isLive = await effects.db
    .selectFrom('transport')
    .select('id')
    .where((eb) => eb.and({ ...pickup, type: 'pickup', to_location_id: location_id, deleted_at: null }))
    .where('status', '<>', 'cancelled')
    .executeTakeFirst();
  if (!isLive) throw invalid('complete_pickup_id', 'That pickup no longer brings this car to that yard');
  const author = { id: recorded_by, name: recorded_by_name };
  await endPickups(effects, [{ id: pickup.id, author, at: performed_at }]);
}

/** A pickup that was undone or cancelled since then did not bring the car. */
async function deliveredPickupId({ db }: EffectsTx, { transport_id }: Mistaken): Promise<string | null> {
  const delivered = db.selectFrom('transport').select('id').where('status', '=', 'delivered');
  return (await delivered.where('id', '=', transport_id).executeTakeFirst())?.id ?? null;
}

/** Its photos are hidden with it. Moving it brings both back. */
export async function deleteInspection(tx: Tx, id: string, undoesPickup = false): Promise<void> {
  const inspection = await lockInspection(tx, id, 'delete inspections');
  const { org_id, vehicle_id } = inspection;
  const effects = tx.asEffects(org_id);
  const undoReason = undoesPickup ? 'The inspection that completed it was deleted' : null;
  if (inspection.deleted_at) {
    // A colleague may have deleted it, and left its pickup delivered.
    if (!undoReason || !inspection.completed_pickup) return;
    await leaveCar(effects, inspection, undoReason);
    await settleVehicleAfter(effects, vehicle_id, `A step of ${inspection.transport_number} was undone`);
    return;
  }
  const deleted = { deleted_at: sql<string>`now()` };
  await effects.db.updateTable('handover').set(deleted).where('id', '=', id).execute();
  await effects.db
    .updateTable('photo')
    .set(deleted)
    .where((eb) => eb.and({ vehicle_id, inspection_id: id }))
    .execute();
  await leaveCar(effects, inspection, undoReason);
  const { changes } = await settleVehicle(effects, vehicle_id);
  tx.emit({
    type: 'vehicle.inspection_deleted',
    record: { id: vehicle_id, org_id },
    ...factsOf(inspection),
    changes,
  });
}

export async function moveInspection(tx: Tx, id: string, input: MoveInput): Promise<Inspection> {
  const inspection = await lockInspection(tx, id, 'move inspections', input.vehicle_id);
  const car = await openVehicle(tx, input.vehicle_id);
  const {
    org_id,
    vehicle_id: formerId,
    former_vehicle_ids,
    performed_at,
    deleted_at,
    place_name,
  } = inspection;
  const changesCar = car.id !== formerId;
  if (!changesCar && !deleted_at) return readInspection(tx, id);

  const effects = tx.asEffects(org_id);
  const remark = changesCar
    ? `Signed for ${plateOrVin(inspection.vehicle)}. Moved to ${plateOrVin(car)} by ${tx.actor.name}.`
    : `Deleted, and brought back by ${tx.actor.name}.`;
  await effects.db
    .updateTable('handover')
    .set({
      vehicle_id: car.id,
      former_vehicle_ids: changesCar ? [...former_vehicle_ids, formerId] : former_vehicle_ids,
      moved_to: car.id === (former_vehicle_ids[0] ?? formerId) ? null : jsonb(identityOf(car)),
      remarks: withRemark(remark),
      deleted_at: null,
      // The pickup was the other car's, and so was the reading that the inspector compared this one with.
      transport_id: changesCar ? null : await deliveredPickupId(effects, inspection),
      odometer_confirmed: inspection.odometer_confirmed && !changesCar,
    })
    .where('id', '=', id)
    .execute();
  await effects.db
    .updateTable('photo')
    .set({ vehicle_id: car.id, deleted_at: null })
    .where((eb) => eb.and({ vehicle_id: formerId, inspection_id: id }))
    .execute();

  const facts = { ...factsOf(inspection), from: await readIdentity(effects, formerId), to: car };
  if (changesCar) {
    await leaveCar(
      effects,
      inspection,
      input.undo_pickup ? 'The inspection that completed it was of another car' : null,
    );
    const { changes } = await settleVehicle(effects, formerId);
    tx.emit({ type: 'vehicle.inspection_moved_away', record: { id: formerId, org_id }, ...facts, changes });
  }
  await refreshVehicleSummary(effects, car.id);
  if (input.complete_pickup_id)
    await endPickupOfRightCar(effects, inspection, { id: input.complete_pickup_id, vehicle_id: car.id });
  const history = await reviewTransports(effects, car.id, performed_at);
  const finding = { vehicle: car, where: `at ${place_name}`, locationId: inspection.location_id };
  announceFindings(effects, history.condition.changes.get(id), finding);
  const { changes } = await settleVehicle(effects, car.id);
  tx.emit({ type: 'vehicle.inspection_moved_here', record: car, ...facts, changes });
  return readInspection(tx, id);
}
