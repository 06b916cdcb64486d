import { asOpenDamage, marksOf } from '@yardline/domain/condition';
import type { RepairInput, VehicleCondition } from '@yardline/domain/vehicle-condition';
import { sql } from 'kysely';
import { found, invalid } from '../../api-error';
import { createOnce, type Created } from '../../db/create-once';
import { jsonb } from '../../db/expressions';
import type { Tx } from '../../db/transaction';
import { demand } from '../accounts/permission';
import { openVehicle } from '../vehicles/vehicle';
import { lockVehicles } from '../vehicles/vehicle-lock';
import { readCarHistory } from './car-history';
import { readCondition } from './condition';
import { reviewTransports } from './transport-review';
import { refreshVehicleSummary } from './vehicle-summary';

/** Damage that a colleague has marked repaired meanwhile is left as they marked it. */
async function storeRepair(
  tx: Tx,
  id: string,
  vehicleId: string,
  { damage_ids, note }: RepairInput,
): Promise<void> {
  const { actor } = tx;
  const effects = tx.asEffects(actor.org_id);
  const { entries, condition } = await readCarHistory(effects, vehicleId);
  const marks = entries.flatMap(marksOf);
  const carsIds = [
    ...marks.flatMap((mark) => [mark.id, mark.own_id]),
    ...condition.damages.flatMap(({ ids }) => ids),
  ];
  if (!damage_ids.every((wanted) => carsIds.includes(wanted)))
    throw invalid('damage_ids', 'One of these damages is not on this car');
  const damages = condition.damages
    .filter(({ ids }) => ids.some((each) => damage_ids.includes(each)))
    .map(asOpenDamage);
  if (damages.length === 0) return;
  const author = { recorded_by: actor.id, recorded_by_name: actor.name };
  await effects.db
    .insertInto('repair')
    .values({
      id,
      org_id: actor.org_id,
      vehicle_id: vehicleId,
      damages: jsonb(damages),
      note: note || null,
      ...author,
    })
    .execute();
  await refreshVehicleSummary(effects, vehicleId);
  tx.emit({ type: 'vehicle.repaired', record: { id: vehicleId, org_id: actor.org_id }, damages, note });
}

export async function addRepair(
  tx: Tx,
  vehicleId: string,
  input: RepairInput,
): Promise<Created<VehicleCondition>> {
  await lockVehicles(tx, tx.actor.org_id, [vehicleId]);
  await openVehicle(tx, vehicleId);
  const { isNew } = await createOnce(tx, {
    kind: `repair on ${vehicleId}`,
    input,
    insert: (id) => storeRepair(tx, id, vehicleId, input),
    read: async (id) => ({ id }),
  });
  return { isNew, record: await readCondition(tx, vehicleId) };
}

export async function takeBackRepair(tx: Tx, id: string): Promise<void> {
  const query = tx.db
    .selectFrom('repair')
    .select(['org_id', 'vehicle_id', 'damages', 'recorded_by', 'created_at']);
  const repair = found(await query.where('id', '=', id).executeTakeFirst(), 'Repair');
  const { org_id, vehicle_id, damages } = repair;
  if (repair.recorded_by !== tx.actor.id) demand(tx, 'administer', "take back a colleague's repair");
  await lockVehicles(tx, org_id, [vehicle_id]);
  const effects = tx.asEffects(org_id);
  const { numUpdatedRows } = await effects.db
    .updateTable('repair')
    .set({ deleted_at: sql`now()` })
    .where('id', '=', id)
    .where('deleted_at', 'is', null)
    .executeTakeFirstOrThrow();
  if (!numUpdatedRows) return;
  await refreshVehicleSummary(effects, vehicle_id);
  await reviewTransports(effects, vehicle_id, repair.created_at);
  tx.emit({ type: 'vehicle.repair_taken_back', record: { id: vehicle_id, org_id }, damages });
}
