import type { Receipt } from '@yardline/domain/handover';
import type { Inspection, InspectionInput } from '@yardline/domain/inspection';
import type { InspectionBatchInput } from '@yardline/domain/trip-input';
import { createOnce, type Created } from '../../db/create-once';
import { jsonb } from '../../db/expressions';
import type { EffectsTx, Tx } from '../../db/transaction';
import { demand } from '../accounts/permission';
import { readIdentity } from '../vehicles/vehicle-identity';
import { lockVehicles } from '../vehicles/vehicle-lock';
import { settleVehicle } from '../vehicles/vehicle-state';
import { findAuthor } from './author';
import { readCarHistory } from './car-history';
import { demandEarlierCare, isInCare, noLaterThanNow } from './custody';
import { announceFindings, recogniseFindings } from './findings';
import { findInspection } from './inspection';
import { claimPhotos, endPickup, findPickup, findPlace, type ArrivingInspection } from './inspection-links';
import { receiptFor } from './photo';
import { reviewTransports } from './transport-review';
import { refreshVehicleSummary } from './vehicle-summary';

async function storeInspection(effects: EffectsTx, arriving: ArrivingInspection): Promise<void> {
  const { id, vehicle_id, kind, odometer_km, fuel_pct, photo_ids, performed_at, signature } = arriving;
  const { db, ownerId } = effects;
  await lockVehicles(effects, ownerId, [vehicle_id]);
  const identity = await readIdentity(effects, vehicle_id);
  const inspector = await findAuthor(effects, arriving.inspector_id, 'inspector_id');
  const pickup = await findPickup(effects, arriving);
  const place = await findPlace(effects, arriving, pickup);
  await claimPhotos(effects, arriving);
  const findings = recogniseFindings(await readCarHistory(effects, vehicle_id), arriving, true);
  await db
    .insertInto('handover')
    .values({
      ...{ id, vehicle_id, kind, odometer_km, fuel_pct, photo_ids, performed_at },
      org_id: ownerId,
      vehicle: jsonb(identity),
      items: jsonb(arriving.items),
      damages: jsonb(findings.damages),
      odometer_mi: arriving.odometer_mi,
      views: jsonb(arriving.views ?? {}),
      repaired_ids: findings.repaired_ids,
      shown: jsonb(findings.shown),
      happened_in_transport: arriving.happened_in_transport ?? false,
      signature: signature ? jsonb(signature) : null,
      signed_for: arriving.signed_for ?? [],
      odometer_confirmed: arriving.confirm,
      recorded_by: inspector.id,
      recorded_by_name: inspector.name,
      location_id: place.id,
      place_name: place.name,
      transport_id: pickup?.id,
      transport_number: pickup?.number,
    })
    .execute();
  await refreshVehicleSummary(effects, vehicle_id);

  if (pickup?.is_live) await endPickup(effects, pickup.id, inspector, performed_at);
  const history = await reviewTransports(effects, vehicle_id, performed_at);
  const vehicle = { id: vehicle_id, ...identity };
  const finding = { vehicle, where: `at ${place.name}`, locationId: place.id, bookerId: pickup?.booked_by };
  announceFindings(effects, history.condition.changes.get(id), { ...finding, carried: pickup });
  const { changes } = await settleVehicle(effects, vehicle_id);
  const record = { id: vehicle_id, org_id: ownerId };
  effects.emit({ type: 'vehicle.inspected', record, kind, place, inspector, at: performed_at, changes });
}

/** An inspector who can no longer read the inspection gets a receipt. */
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
        await demandEarlierCare(effects, input.vehicle_id, performed_at, Boolean(input.transport_id));
      demand(tx, 'inspect', 'inspect vehicles');
      await storeInspection(effects, { ...input, id, performed_at });
    },
    read: async (id) => (await findInspection(tx, id)) ?? receiptFor(effects, id, input.photo_ids),
  });
}

/** The cars of an arriving trip, in one transaction, so that people hear of them once. */
export async function addInspections(tx: Tx, { inspections }: InspectionBatchInput): Promise<Receipt[]> {
  await lockVehicles(
    tx,
    tx.actor.org_id,
    inspections.map(({ vehicle_id }) => vehicle_id),
  );
  const receipts: Receipt[] = [];
  for (const inspection of inspections) {
    const { id, missing_photo_ids } = (await addInspection(tx, inspection)).record;
    receipts.push({ id, missing_photo_ids });
  }
  return receipts;
}
