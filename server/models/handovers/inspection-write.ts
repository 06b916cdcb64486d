import type { Receipt } from '@yardline/domain/handover';
import type { Inspection, InspectionInput } from '@yardline/domain/inspection';
import type { InspectionBatchInput } from '@yardline/domain/trip-input';
import type { VehicleIdentity } from '@yardline/domain/vehicle';
import type { Insertable } from 'kysely';
import { v7 as newId } from 'uuid';
import { found } from '../../api-error';
import { createOnce, findRepeats, type Created } from '../../db/create-once';
import { insertAll } from '../../db/insert-all';
import type { DB } from '../../db/tables';
import type { EffectsTx, Tx } from '../../db/transaction';
import { demand } from '../accounts/permission';
import { readIdentities } from '../vehicles/vehicle-identity';
import { lockVehicles } from '../vehicles/vehicle-lock';
import { settleVehicles } from '../vehicles/vehicle-state';
import { readCarHistories, type CarHistory } from './car-history';
import { demandEarlierCare, noLaterThanNow, whichInCare } from './custody';
import { announceFindings, recogniseFindings } from './findings';
import { findInspection } from './inspection';
import { claimPhotos, endPickups, linkInspections } from './inspection-links';
import type { ArrivingInspection, LinkedInspection } from './inspection-links';
import { receiptFor, receiptsFor } from './photo';
import { reviewCars } from './transport-review';
import { refreshVehicleSummary } from './vehicle-summary';

type WithAuthor = InspectionInput & { inspector_id: string };

function asRow(
  org_id: string,
  inspection: LinkedInspection,
  vehicle: VehicleIdentity,
  history: CarHistory,
): Insertable<DB['handover']> {
  const { id, vehicle_id, kind, items, odometer_km, fuel_pct, photo_ids, performed_at } = inspection;
  const { inspector, place, pickup } = inspection;
  const { damages, repaired_ids, shown } = recogniseFindings(history, inspection, true);
  return {
    ...{ id, org_id, vehicle_id, vehicle, kind, items, odometer_km, fuel_pct, photo_ids, performed_at },
    ...{ damages, repaired_ids, shown },
    odometer_mi: inspection.odometer_mi ?? null,
    views: inspection.views ?? {},
    happened_in_transport: inspection.happened_in_transport ?? false,
    signature: inspection.signature ?? null,
    signed_for: inspection.signed_for ?? [],
    odometer_confirmed: inspection.confirm ?? false,
    recorded_by: inspector.id,
    recorded_by_name: inspector.name,
    location_id: place.id,
    place_name: place.name,
    transport_id: pickup?.id ?? null,
    transport_number: pickup?.number ?? null,
  };
}

/** Each is of another car. A truck of eight takes as many statements as one car. */
async function storeInspections(effects: EffectsTx, arriving: ArrivingInspection[]): Promise<void> {
  const { ownerId } = effects;
  const vehicleIds = arriving.map(({ vehicle_id }) => vehicle_id);
  await lockVehicles(effects, ownerId, vehicleIds);
  const identityOf = await readIdentities(effects, vehicleIds);
  const inspections = await linkInspections(effects, arriving);
  await claimPhotos(effects, inspections);
  const earlierHistoryOf = await readCarHistories(effects, vehicleIds);
  const rows = inspections.map((each) =>
    asRow(ownerId, each, identityOf(each.vehicle_id), earlierHistoryOf(each.vehicle_id)),
  );
  await insertAll(effects, 'handover', rows);
  await refreshVehicleSummary(effects, ...vehicleIds);

  const arrivals = inspections.flatMap(({ pickup, inspector, performed_at }) =>
    pickup?.is_live ? { id: pickup.id, author: inspector, at: performed_at } : [],
  );
  await endPickups(effects, arrivals);
  const changed = inspections.map(({ vehicle_id, performed_at }) => ({
    vehicleId: vehicle_id,
    since: performed_at,
  }));
  const historyOf = await reviewCars(effects, changed);
  for (const { id, vehicle_id, place, pickup } of inspections) {
    announceFindings(effects, historyOf(vehicle_id).condition.changes.get(id), {
      vehicle: { id: vehicle_id, ...identityOf(vehicle_id) },
      where: `at ${place.name}`,
      locationId: place.id,
      bookerId: pickup?.booked_by,
      carried: pickup,
    });
  }
  const settled = await settleVehicles(effects, vehicleIds);
  for (const { vehicle_id, kind, place, inspector, performed_at } of inspections) {
    const { changes } = found(settled.get(vehicle_id), 'Vehicle');
    const record = { id: vehicle_id, org_id: ownerId };
    effects.emit({ type: 'vehicle.inspected', record, kind, place, inspector, at: performed_at, changes });
  }
}

async function receiveInspections(tx: Tx, inputs: (WithAuthor & { id: string })[]): Promise<void> {
  const effects = tx.asEffects(tx.actor.org_id);
  const arriving = inputs.map((input) => ({ ...input, performed_at: noLaterThanNow(input.performed_at) }));
  const inCare = await whichInCare(
    tx,
    inputs.map(({ vehicle_id }) => vehicle_id),
  );
  for (const { vehicle_id, performed_at, transport_id } of arriving) {
    if (!inCare.includes(vehicle_id))
      await demandEarlierCare(effects, vehicle_id, performed_at, Boolean(transport_id));
  }
  demand(tx, 'inspect', 'inspect vehicles');
  await storeInspections(effects, arriving);
}

/** With its author filled in, an admin's copy of an inspection is the same content as the author's own. */
function withAuthor({ actor }: Tx, { inspector_id = actor.id, ...rest }: InspectionInput): WithAuthor {
  return { ...rest, inspector_id };
}

/** An inspector who can no longer read the inspection gets a receipt. */
export function addInspection(tx: Tx, sent: InspectionInput): Promise<Created<Inspection | Receipt>> {
  const input = withAuthor(tx, sent);
  return createOnce<Inspection | Receipt>(tx, {
    kind: 'inspection',
    input,
    insert: (id) => receiveInspections(tx, [{ ...input, id }]),
    read: async (id) =>
      (await findInspection(tx, id)) ?? receiptFor(tx.asEffects(tx.actor.org_id), id, input.photo_ids),
  });
}

/** The cars of an arriving trip, in one transaction, so that people hear of them once. */
export async function addInspections(tx: Tx, { inspections }: InspectionBatchInput): Promise<Receipt[]> {
  const sent = inspections.map((inspection) => withAuthor(tx, inspection));
  const repeats = await findRepeats(tx, 'inspection', sent);
  const inputs = sent.map((input) => ({ ...input, id: input.id ?? newId() }));
  const unstored = inputs.filter(({ id }) => !repeats.has(id));
  if (unstored.length > 0) await receiveInspections(tx, unstored);
  return receiptsFor(tx.asEffects(tx.actor.org_id), inputs);
}
