import { countNewDamage } from '@yardline/domain/comparison';
import {
  INSPECTION_DONE_LABELS,
  INSPECTION_KIND_LABELS,
  type Inspection,
  type InspectionInput,
  type InspectionReceipt,
} from '@yardline/domain/inspection';
import { callSign } from '@yardline/domain/vehicle';
import { sql } from 'kysely';
import { createOnce, type Created } from '../../db/create-once';
import { isAnyOf, jsonb } from '../../db/expressions';
import type { Tx } from '../../db/transaction';
import { found } from '../../api-error';
import { applyConsequences } from '../activity/consequences';
import { demandCustody, noLaterThanNow } from './custody';
import { findInspection, readInspection } from './inspection';
import {
  claimPhotos,
  findInspector,
  findPickup,
  findPlace,
  type ArrivingInspection,
  type LinkedPickup,
} from './inspection-links';
import type { Notice } from '../activity/notice';
import { demand } from '../accounts/permission';
import { completePickup } from '../transports/arrival';
import { identityOf, lockVehicle } from '../vehicles/vehicle-state';
import { refreshVehicleSummary } from './vehicle-summary';

function damageNotices(inspection: Inspection, pickup: LinkedPickup | null): Notice[] {
  const { previous, vehicle, vehicle_id, location_id, location_name } = inspection;
  if (countNewDamage(inspection, previous) === 0) return [];
  const text = `${previous ? 'New damage' : 'Damage'} found on ${callSign(vehicle)} at ${location_name}`;
  const target = { type: 'vehicle', id: vehicle_id } as const;
  return [
    { text, topic: 'vehicles', target, admins: true, users: [pickup?.booked_by], readableAt: [location_id] },
  ];
}

/** Needs the effects role. */
async function store(tx: Tx, arriving: ArrivingInspection): Promise<void> {
  const { id, vehicle_id, kind, odometer_km, fuel_pct, photo_ids, performed_at, signature } = arriving;
  const ownerId = tx.actor.org_id;
  const vehicle = await lockVehicle(tx, ownerId, vehicle_id);
  const inspector = await findInspector(tx, arriving.inspector_id);
  const pickup = await findPickup(tx, arriving);
  const place = await findPlace(tx, arriving, pickup);
  await claimPhotos(tx, arriving);
  await tx.db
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
  await refreshVehicleSummary(tx, vehicle_id);
  const notices = damageNotices(await readInspection(tx, id), pickup);
  const arrival = { vehicleId: vehicle_id, ownerId, at: performed_at, author: inspector };
  const completed = pickup && (await completePickup(tx, { ...arrival, transportId: pickup.id }));
  await applyConsequences(tx, {
    ownerId,
    target: { type: 'vehicle', id: vehicle_id },
    action: 'inspected',
    summary: `${INSPECTION_DONE_LABELS[kind]} at ${place.name}`,
    occurredAt: performed_at,
    author: inspector,
    vehicle: { id: vehicle_id },
    notices: completed ? [...notices, completed.notice] : notices,
  });
}

function receipt(tx: Tx, id: string, photoIds: string[]): Promise<InspectionReceipt> {
  return tx.asEffects(tx.actor.org_id, async () => {
    const stored = await tx.db.selectFrom('photo').select('id').where(isAnyOf('id', photoIds)).execute();
    return {
      id,
      missing_photo_ids: photoIds.filter((photoId) => !stored.some((photo) => photo.id === photoId)),
    };
  });
}

export function addInspection(
  tx: Tx,
  sent: InspectionInput,
): Promise<Created<Inspection | InspectionReceipt>> {
  // With its author filled in, an admin's copy of an inspection is the same content as the author's own.
  const { inspector_id = tx.actor.id, ...rest } = sent;
  const input = { ...rest, inspector_id };
  return createOnce<Inspection | InspectionReceipt>(tx, {
    kind: 'inspection',
    input,
    async insert(id) {
      const performed_at = noLaterThanNow(input.performed_at);
      await demandCustody(tx, input.vehicle_id, performed_at);
      demand(tx, 'inspect', 'inspect vehicles');
      if (inspector_id !== tx.actor.id) demand(tx, 'administer', "send someone else's inspection");
      await tx.asEffects(tx.actor.org_id, () => store(tx, { ...input, id, performed_at }));
    },
    read: async (id) => (await findInspection(tx, id)) ?? receipt(tx, id, input.photo_ids),
  });
}

/** The vehicle becomes what it would be without it, and its photos are hidden. A completed pickup stays so. */
export async function deleteInspection(tx: Tx, id: string): Promise<void> {
  const { db } = tx;
  const query = db.selectFrom('inspection').select(['org_id', 'vehicle_id', 'kind', 'inspector_name']);
  const inspection = found(await query.where('id', '=', id).executeTakeFirst(), 'Inspection');
  const { org_id: ownerId, vehicle_id } = inspection;
  demand(tx, 'administer', 'delete inspections');
  await lockVehicle(tx, ownerId, vehicle_id);
  const { numUpdatedRows } = await db
    .updateTable('inspection')
    .set({ deleted_at: sql`now()` })
    .where('id', '=', id)
    .where('deleted_at', 'is', null)
    .executeTakeFirstOrThrow();
  if (!numUpdatedRows) return;
  await tx.asEffects(ownerId, async () => {
    await db
      .updateTable('photo')
      .set({ deleted_at: sql`now()` })
      .where((eb) => eb.and({ vehicle_id, inspection_id: id }))
      .execute();
    await refreshVehicleSummary(tx, vehicle_id);
    await applyConsequences(tx, {
      ownerId,
      target: { type: 'vehicle', id: vehicle_id },
      action: 'inspection_deleted',
      summary: `${INSPECTION_KIND_LABELS[inspection.kind]} inspection by ${inspection.inspector_name} deleted`,
      vehicle: { id: vehicle_id },
    });
  });
}
