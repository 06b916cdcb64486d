import { countNewDamage } from '@yardline/domain/comparison';
import type { Receipt } from '@yardline/domain/handover';
import type { Inspection, InspectionInput } from '@yardline/domain/inspection';
import { sql } from 'kysely';
import { createOnce, type Created } from '../../db/create-once';
import { isAnyOf, jsonb } from '../../db/expressions';
import type { EffectsTx, Tx } from '../../db/transaction';
import { found } from '../../api-error';
import { demandEarlierCare, isInCare, noLaterThanNow } from './custody';
import { findInspection, readInspection } from './inspection';
import {
  claimPhotos,
  findInspector,
  findPickup,
  findPlace,
  type ArrivingInspection,
} from './inspection-links';
import { demand } from '../accounts/permission';
import { completePickup } from '../transports/arrival';
import { identityOf, IDENTITY_COLUMNS } from '../vehicles/vehicle-identity';
import { lockVehicles } from '../vehicles/vehicle-lock';
import { settleVehicle } from '../vehicles/vehicle-state';
import { refreshVehicleSummary } from './vehicle-summary';

async function storeInspection(effects: EffectsTx, arriving: ArrivingInspection): Promise<void> {
  const { id, vehicle_id, kind, odometer_km, fuel_pct, photo_ids, performed_at, signature } = arriving;
  const { db, ownerId } = effects;
  await lockVehicles(effects, ownerId, [vehicle_id]);
  const vehicle = await db
    .selectFrom('vehicle')
    .select(['id', 'org_id', ...IDENTITY_COLUMNS])
    .where('id', '=', vehicle_id)
    .executeTakeFirstOrThrow();
  const inspector = await findInspector(effects, arriving.inspector_id);
  const pickup = await findPickup(effects, arriving);
  const place = await findPlace(effects, arriving, pickup);
  await claimPhotos(effects, arriving);
  await db
    .insertInto('inspection')
    .values({
      ...{ id, vehicle_id, kind, odometer_km, fuel_pct, photo_ids, performed_at },
      org_id: ownerId,
      vehicle: jsonb(identityOf(vehicle)),
      items: jsonb(arriving.items),
      damages: jsonb(arriving.damages),
      signature: signature ? jsonb(signature) : null,
      odometer_confirmed: arriving.confirm,
      inspector_id: inspector.id,
      inspector_name: inspector.name,
      location_id: place.id,
      location_name: place.name,
      transport_id: pickup?.id,
      transport_number: pickup?.number,
    })
    .execute();
  await refreshVehicleSummary(effects, vehicle_id);

  const { previous, ...inspection } = await readInspection(effects, id);
  if (countNewDamage(inspection, previous) > 0) {
    const bookerId = pickup?.booked_by;
    effects.emit({
      type: 'vehicle.damage_found',
      record: vehicle,
      place,
      isFirstInspection: !previous,
      bookerId,
    });
  }
  if (pickup?.is_open) await completePickup(effects, pickup.id, inspector, performed_at);
  const { changes } = await settleVehicle(effects, vehicle_id);
  effects.emit({
    type: 'vehicle.inspected',
    record: vehicle,
    kind,
    place,
    inspector,
    at: performed_at,
    changes,
  });
}

/** The answer for an inspector who can no longer read the inspection. */
async function receipt({ db }: EffectsTx, id: string, photoIds: string[]): Promise<Receipt> {
  const stored = await db.selectFrom('photo').select('id').where(isAnyOf('id', photoIds)).execute();
  return {
    id,
    missing_photo_ids: photoIds.filter((photoId) => !stored.some((photo) => photo.id === photoId)),
  };
}

export function addInspection(tx: Tx, sent: InspectionInput): Promise<Created<Inspection | Receipt>> {
  // With its author filled in, an admin's copy of an inspection is the same content as the author's own.
  const { inspector_id = tx.actor.id, ...rest } = sent;
  const input = { ...rest, inspector_id };
  const effects = tx.asEffects(tx.actor.org_id);
  return createOnce<Inspection | Receipt>(tx, {
    kind: 'inspection',
    input,
    async insert(id) {
      const performed_at = noLaterThanNow(input.performed_at);
      if (!(await isInCare(tx, input.vehicle_id)))
        await demandEarlierCare(effects, input.vehicle_id, performed_at);
      demand(tx, 'inspect', 'inspect vehicles');
      if (inspector_id !== tx.actor.id) demand(tx, 'administer', "send someone else's inspection");
      await storeInspection(effects, { ...input, id, performed_at });
    },
    read: async (id) => (await findInspection(tx, id)) ?? receipt(effects, id, input.photo_ids),
  });
}

/** The vehicle becomes what it would be without it, and its photos are hidden. A completed pickup stays so. */
export async function deleteInspection(tx: Tx, id: string): Promise<void> {
  const { db } = tx;
  const query = db.selectFrom('inspection').select(['org_id', 'vehicle_id', 'kind', 'inspector_name']);
  const inspection = found(await query.where('id', '=', id).executeTakeFirst(), 'Inspection');
  const { org_id: ownerId, vehicle_id, kind, inspector_name: inspector } = inspection;
  demand(tx, 'administer', 'delete inspections');
  await lockVehicles(tx, ownerId, [vehicle_id]);
  const { numUpdatedRows } = await db
    .updateTable('inspection')
    .set({ deleted_at: sql`now()` })
    .where('id', '=', id)
    .where('deleted_at', 'is', null)
    .executeTakeFirstOrThrow();
  if (!numUpdatedRows) return;

  const effects = tx.asEffects(ownerId);
  await effects.db
    .updateTable('photo')
    .set({ deleted_at: sql`now()` })
    .where((eb) => eb.and({ vehicle_id, inspection_id: id }))
    .execute();
  await refreshVehicleSummary(effects, vehicle_id);
  const { changes } = await settleVehicle(effects, vehicle_id);
  tx.emit({
    type: 'vehicle.inspection_deleted',
    record: { id: vehicle_id, org_id: ownerId },
    kind,
    inspector,
    changes,
  });
}
