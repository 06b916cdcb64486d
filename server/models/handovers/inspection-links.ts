import { DAMAGE_NEEDS_PHOTO, needsPhoto, type InspectionInput } from '@yardline/domain/inspection';
import { LIMITS } from '@yardline/domain/limits';
import { TOO_MANY_PHOTOS } from '@yardline/domain/photo';
import { sql } from 'kysely';
import { isAnyOf } from '../../db/expressions';
import type { EffectsTx } from '../../db/transaction';
import { invalid } from '../../api-error';
import type { Named, OnTrip } from '../activity/events';
import { lockTransport } from '../transports/lock';
import { completePickup } from '../transports/steps';
import { locationAt } from './custody';
import { raiseMisfit } from './problem';
import { misfitOfArrival } from './step-fit';

// The records that an arriving inspection points at.

export type ArrivingInspection = InspectionInput & { id: string; inspector_id: string; performed_at: string };

interface LinkedPickup extends OnTrip {
  id: string;
  number: string;
  to_location_id: string | null;
  booked_by: string;
  /** It is neither cancelled nor deleted. */
  is_live: boolean;
}

const worksAt = ({ actor }: EffectsTx, locationId: string): boolean =>
  actor.role === 'admin' || actor.location_ids.includes(locationId);

export async function findPickup(
  effects: EffectsTx,
  inspection: ArrivingInspection,
): Promise<LinkedPickup | null> {
  if (!inspection.transport_id) return null;
  const { transport_id, vehicle_id, location_id } = inspection;
  const pickup = await effects.db
    .selectFrom('transport')
    .select(['id', 'number', 'type', 'vehicle_id', 'to_location_id', 'booked_by', 'updated_at'])
    .select(['trip_id', 'trip_number'])
    .select(sql<boolean>`status <> 'cancelled' and deleted_at is null`.as('is_live'))
    .where('id', '=', transport_id)
    .executeTakeFirst();
  const refusal = invalid('transport_id', 'Choose a pickup of this vehicle to your location');
  if (!pickup) throw refusal;
  const isOurs = (destination: string | null): boolean => !destination || worksAt(effects, destination);
  const destination = pickup.to_location_id;
  if (pickup.type === 'pickup' && pickup.vehicle_id === vehicle_id && isOurs(destination)) {
    // A car that is inspected at one yard has not arrived at another.
    return location_id && destination && location_id !== destination ? null : pickup;
  }

  // A planner changed the pickup while the phone had no signal. The inspection is stored without the link.
  const past = effects.db.selectFrom('transport_past').select('to_location_id');
  const before = await past.where((eb) => eb.and({ transport_id, vehicle_id })).execute();
  if (pickup.updated_at > inspection.performed_at || before.some((stint) => isOurs(stint.to_location_id)))
    return null;
  throw refusal;
}

export async function endPickup(effects: EffectsTx, id: string, inspector: Named, at: string): Promise<void> {
  const transport = await lockTransport(effects, id);
  const misfit = misfitOfArrival(transport.row, inspector.name, at);
  if (misfit) await raiseMisfit(effects, transport.row, { kind: 'delivery', at }, misfit);
  else await completePickup(effects, transport, inspector, at);
}

/** Where it was done: as named, else the pickup's destination, else where the vehicle was at the time. */
export async function findPlace(
  effects: EffectsTx,
  inspection: ArrivingInspection,
  pickup: LinkedPickup | null,
): Promise<Named> {
  const { vehicle_id, performed_at } = inspection;
  const usual = pickup?.to_location_id ?? (await locationAt(effects, vehicle_id, performed_at));
  const place = await effects.db
    .selectFrom('location')
    .select(['id', 'name', 'deleted_at'])
    .where('id', '=', inspection.location_id ?? usual)
    .executeTakeFirst();
  const hadClosed = Boolean(place?.deleted_at && place.deleted_at < performed_at);
  if (!place || (place.id !== usual && (hadClosed || !worksAt(effects, place.id)))) {
    throw invalid('location_id', 'Choose one of your locations');
  }
  return place;
}

/** Links the photos that have arrived already, and refuses damage without a photo. */
export async function claimPhotos(
  { db }: EffectsTx,
  { id, vehicle_id, items, photo_ids }: ArrivingInspection,
): Promise<void> {
  const stored = db.selectFrom('photo').select(['id', 'vehicle_id', 'inspection_id', 'transport_id']);
  const named = await stored.where(isAnyOf('id', photo_ids)).execute();
  const waiting = await stored.where((eb) => eb.and({ vehicle_id, inspection_id: id })).execute();
  if (
    named.some(
      (photo) => photo.vehicle_id !== vehicle_id || photo.transport_id || (photo.inspection_id ?? id) !== id,
    )
  ) {
    throw invalid('photo_ids', 'One of these photos belongs to another vehicle, inspection or transport');
  }
  if (needsPhoto(items) && named.length === 0) throw invalid('photo_ids', DAMAGE_NEEDS_PHOTO);
  if (new Set([...photo_ids, ...waiting.map((photo) => photo.id)]).size > LIMITS.photosPerRecord) {
    throw invalid('photo_ids', TOO_MANY_PHOTOS);
  }
  if (named.every((photo) => photo.inspection_id)) return;
  await db.updateTable('photo').set({ inspection_id: id }).where(isAnyOf('id', photo_ids)).execute();
}
