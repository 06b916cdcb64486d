import { changesBetween, type Change } from '@yardline/domain/activity';
import {
  DUPLICATE_VIN,
  VEHICLE_STATUS_LABELS,
  type Vehicle,
  type VehicleIdentity,
  type VehicleInput,
  type VehiclePatch,
  type VehicleStatus,
} from '@yardline/domain/vehicle';
import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import { isDatabaseError } from '../../db/database-error';
import { createOnce, type Created } from '../../db/create-once';
import type { Tx } from '../../db/transaction';
import { invalid, ApiError } from '../../api-error';
import { demandPartner } from '../accounts/connection';
import { defaultLocationId, demandLocations, holdLocations } from '../accounts/location';
import { demand, demandVersion } from '../accounts/permission';
import { holdStage } from './stage';
import { readVehicle } from './vehicle';
import { updateIdentityCopies } from './vehicle-identity';
import { lockVehicles } from './vehicle-lock';
import { settleVehicle } from './vehicle-state';

type Details = VehicleIdentity & Pick<Vehicle, 'year'>;

function detailsOf({ vin, plate, make, model, year }: Partial<Details> & { vin: string }): Details {
  return { vin, plate: plate || null, make: make || null, model: model || null, year: year ?? null };
}

function duplicate(existing?: Pick<Vehicle, 'id' | 'deleted_at'>): ApiError {
  return new ApiError('invalid', DUPLICATE_VIN, {
    fields: { vin: DUPLICATE_VIN },
    existing: existing && { id: existing.id, deleted: existing.deleted_at !== null },
  });
}

/** Runs a write that sets a VIN. The constraint catches duplicates that the caller cannot see. */
async function withFreeVin(
  { db }: Tx,
  id: string,
  vin: string,
  write: () => Promise<unknown>,
): Promise<void> {
  const sameVin = db
    .selectFrom('vehicle')
    .select(['id', 'deleted_at'])
    .where('vin', '=', vin)
    .where('id', '<>', id);
  const existing = await sameVin.executeTakeFirst();
  if (existing) throw duplicate(existing);
  await write().catch((error: unknown) => {
    throw isDatabaseError(error) && error.constraint === 'vehicle_vin' ? duplicate() : error;
  });
}

async function setPrices(tx: Tx, id: string, patch: VehiclePatch, before?: Vehicle): Promise<boolean> {
  const { purchase_price = before?.purchase_price ?? null, sale_price = before?.sale_price ?? null } = patch;
  if (purchase_price === (before?.purchase_price ?? null) && sale_price === (before?.sale_price ?? null))
    return false;
  demand(tx, 'administer', 'set prices');
  await tx.db
    .insertInto('vehicle_price')
    .values({ vehicle_id: id, org_id: tx.actor.org_id, purchase_price, sale_price })
    .onConflict((conflict) => conflict.column('vehicle_id').doUpdateSet({ purchase_price, sale_price }))
    .execute();
  return true;
}

export function addVehicle(tx: Tx, input: VehicleInput): Promise<Created<Vehicle>> {
  const { db, actor } = tx;
  demand(tx, 'editVehicles', 'add vehicles');
  return createOnce(tx, {
    kind: 'vehicle',
    input,
    read: (id) => readVehicle(tx, id),
    async insert(id) {
      const { location_id = await defaultLocationId(tx), mileage_km = null, customer_org_id = null } = input;
      await demandLocations(tx, [location_id], 'location_id');
      if (actor.role === 'employee' && !actor.location_ids.includes(location_id)) {
        throw invalid('location_id', 'You can only add vehicles at your own locations');
      }
      if (customer_org_id) await demandPartner(tx, customer_org_id, ['customer'], 'customer_org_id');
      const insert = db.insertInto('vehicle').values({
        ...detailsOf(input),
        id,
        org_id: actor.org_id,
        stage_id: (await holdStage(tx, input.stage_id)).id,
        customer_org_id,
        status: 'incoming',
        location_id,
        mileage_km,
        first_status: 'incoming',
        first_location_id: location_id,
        first_mileage_km: mileage_km,
      });
      await withFreeVin(tx, id, input.vin, () => insert.execute());
      await setPrices(tx, id, input);
      tx.emit({ type: 'vehicle.added', record: { id, org_id: actor.org_id } });
    },
  });
}

async function lockAndRead(tx: Tx, id: string): Promise<Vehicle> {
  await lockVehicles(tx, tx.actor.org_id, [id]);
  return readVehicle(tx, id);
}

/** Why a corrected status would not show, if a running order overrules it. */
async function overruledCorrection(
  tx: Tx,
  id: string,
  status: VehicleStatus | undefined,
): Promise<string | undefined> {
  if (status !== 'in_stock' && status !== 'returned') return undefined;
  const order = await tx.db
    .selectFrom('work_order')
    .select('number')
    .where((eb) => eb.and({ vehicle_id: id, status: 'in_progress' }))
    .where('deleted_at', 'is', null)
    .executeTakeFirst();
  const label = VEHICLE_STATUS_LABELS[status];
  return (
    order &&
    `${order.number} is in progress, so this vehicle reads In work. It reads ${label} once the work has ended`
  );
}

/** All warnings come at once, because one `confirm` answers them all. */
async function warnOfState(tx: Tx, before: Vehicle, { status, mileage_km }: VehiclePatch): Promise<void> {
  const fields: Record<string, string> = {};
  if (mileage_km != null && mileage_km < (before.mileage_km ?? 0))
    fields.mileage_km = `This is lower than the last recorded mileage, ${before.mileage_km?.toLocaleString('en')} km`;
  const overruled = await overruledCorrection(tx, before.id, status);
  if (overruled) fields.status = overruled;
  const message = Object.values(fields).join('. ');
  if (message) throw new ApiError('confirmation_required', message, { fields });
}

/** Adds a changed status, location or mileage to the vehicle's history, and says whether there was any. */
async function editState(tx: Tx, before: Vehicle, patch: VehiclePatch): Promise<boolean> {
  const changed = <Field extends 'status' | 'location_id' | 'mileage_km'>(
    field: Field,
  ): VehiclePatch[Field] => (patch[field] === before[field] ? undefined : patch[field]);
  const event = {
    status: changed('status'),
    location_id: changed('location_id'),
    mileage_km: changed('mileage_km'),
  };
  if (Object.values(event).every((value) => value === undefined)) return false;

  if (event.status) demand(tx, 'administer', 'correct a status');
  if (event.location_id) await demandLocations(tx, [event.location_id], 'location_id');
  if (event.mileage_km === null)
    throw invalid('mileage_km', 'A recorded mileage can be corrected, not cleared');
  if (!patch.confirm) await warnOfState(tx, before, event);
  await tx.db
    .insertInto('vehicle_edit')
    .values({
      ...event,
      id: newId(),
      org_id: before.org_id,
      vehicle_id: before.id,
      edited_at: new Date().toISOString(),
    })
    .execute();
  return true;
}

async function customerChange(tx: Tx, from: string | null, to: string | null): Promise<Change[]> {
  if (from === to) return [];
  const former = await tx.db
    .selectFrom('organisation')
    .select('name')
    .where('id', '=', from)
    .executeTakeFirst();
  const name = to && (await demandPartner(tx, to, ['customer'], 'customer_org_id'));
  return [{ field: 'customer', from: former?.name ?? null, to: name }];
}

/** Unlike `version`, this lets a move through after an edit that has nothing to do with it. */
async function demandSeenStage(tx: Tx, { stage_id }: Vehicle, patch: VehiclePatch): Promise<void> {
  if (!patch.from_stage_id || [patch.from_stage_id, patch.stage_id].includes(stage_id)) return;
  // A deleted stage counts, because its cars were moved when it went.
  const seen = await tx.db.selectFrom('stage').select('id').where('id', '=', patch.from_stage_id).execute();
  if (seen.length === 0) throw invalid('from_stage_id', 'There is no such stage');
  const { name } = await holdStage(tx, stage_id);
  throw new ApiError('stale_version', `Someone else has moved it to ${name}.`);
}

export async function editVehicle(tx: Tx, id: string, patch: VehiclePatch): Promise<Vehicle> {
  const before = await lockAndRead(tx, id);
  if (before.deleted_at) throw new ApiError('conflict', 'This vehicle is deleted. Restore it first.');
  demandVersion(before.version, patch.version, 'vehicle');
  await demandSeenStage(tx, before, patch);
  const { stage_id, customer_org_id, ...merged } = { ...before, ...patch };
  const details = detailsOf(merged);
  const detailChanges = changesBetween(detailsOf(before), details);
  const changes = [...detailChanges, ...(await customerChange(tx, before.customer_org_id, customer_org_id))];
  // Prices stay out of the changes, because employees read the activity.
  const isEdited = [
    changes.length > 0,
    await setPrices(tx, id, patch, before),
    await editState(tx, before, patch),
  ];
  const isMoved = stage_id !== before.stage_id;
  if (!isMoved && !isEdited.includes(true)) return before;

  const stages = isMoved && {
    from: (await holdStage(tx, before.stage_id)).name,
    to: (await holdStage(tx, stage_id)).name,
  };
  const update = tx.db
    .updateTable('vehicle')
    .set({ ...details, stage_id, customer_org_id, version: sql`version + 1`, updated_at: sql`now()` })
    .$if(isMoved, (query) => query.set({ stage_changed_at: sql`now()` }))
    .where('id', '=', id);
  await withFreeVin(tx, id, details.vin, () => update.execute());
  // Read before it is settled, because an employee who sends it to another yard can no longer see it afterwards.
  let vehicle = await readVehicle(tx, id);

  const effects = tx.asEffects(before.org_id);
  if (detailChanges.length) await updateIdentityCopies(effects, id, details);
  if (isEdited.includes(true)) {
    const settled = await settleVehicle(effects, id);
    vehicle = { ...vehicle, ...settled.saved };
    const edit = { record: vehicle, changes: [...settled.changes, ...changes] };
    if (merged.status === before.status) tx.emit({ type: 'vehicle.edited', ...edit });
    else
      tx.emit({
        type: 'vehicle.status_corrected',
        ...edit,
        note: await overruledCorrection(tx, id, merged.status),
      });
  }
  if (stages) tx.emit({ type: 'vehicle.stage_changed', record: before, ...stages });
  return vehicle;
}

export async function deleteVehicle(tx: Tx, id: string): Promise<void> {
  const { db } = tx;
  const vehicle = await lockAndRead(tx, id);
  demand(tx, 'administer', 'delete vehicles');
  if (vehicle.deleted_at) return;
  const { rows: open } = await sql<{ number: string }>`
    select number from work_order
    where vehicle_id = ${id} and status not in ('done', 'cancelled') and deleted_at is null
    union all
    select number from transport where vehicle_id = ${id} and status not in ('delivered', 'cancelled')
    order by number limit 5`.execute(db);
  if (open.length) {
    const numbers = open.map(({ number }) => number).join(', ');
    throw new ApiError(
      'conflict',
      `This vehicle has open orders or transports. Finish or cancel ${numbers} first.`,
    );
  }
  await db
    .updateTable('vehicle')
    .set({ deleted_at: sql`now()`, version: sql`version + 1` })
    .where('id', '=', id)
    .execute();
  tx.emit({ type: 'vehicle.deleted', record: vehicle });
}

export async function restoreVehicle(tx: Tx, id: string): Promise<Vehicle> {
  const vehicle = await lockAndRead(tx, id);
  demand(tx, 'administer', 'restore vehicles');
  if (!vehicle.deleted_at) return vehicle;
  // Its stage and location may have been deleted in the meantime.
  await holdLocations(tx);
  const { db } = tx;
  const isGone = async (table: 'stage' | 'location', rowId: string): Promise<boolean> =>
    Boolean(
      (await db.selectFrom(table).select('deleted_at').where('id', '=', rowId).executeTakeFirst())
        ?.deleted_at,
    );
  const stage = await holdStage(tx, (await isGone('stage', vehicle.stage_id)) ? undefined : vehicle.stage_id);
  await db
    .updateTable('vehicle')
    .set({ deleted_at: null, stage_id: stage.id, version: sql`version + 1` })
    .where('id', '=', id)
    .execute();
  if (await isGone('location', vehicle.location_id)) {
    await editState(tx, vehicle, { location_id: await defaultLocationId(tx) });
  }
  const { changes } = await settleVehicle(tx.asEffects(vehicle.org_id), id);
  tx.emit({ type: 'vehicle.restored', record: vehicle, changes });
  return readVehicle(tx, id);
}
