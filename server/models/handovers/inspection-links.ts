import { DAMAGE_NEEDS_PHOTO, needsPhoto, type InspectionInput } from '@yardline/domain/inspection';
import { LIMITS } from '@yardline/domain/limits';
import { TOO_MANY_PHOTOS } from '@yardline/domain/photo';
import { isAnyOf } from '../../db/expressions';
import type { EffectsTx } from '../../db/transaction';
import { invalid } from '../../api-error';
import type { Named } from '../activity/events';
import { locationAt } from './custody';

// The records that an arriving inspection points at.

export type ArrivingInspection = InspectionInput & { id: string; inspector_id: string; performed_at: string };

interface LinkedPickup {
  id: string;
  number: string;
  to_location_id: string | null;
  booked_by: string;
  is_open: boolean;
}

const worksAt = ({ actor }: EffectsTx, locationId: string): boolean =>
  actor.role === 'admin' || actor.location_ids.includes(locationId);

/** A deactivated colleague counts, since that is when an admin has to send someone's queue. */
export async function findInspector({ db, actor }: EffectsTx, id: string): Promise<Named> {
  if (id === actor.id) return { id, name: actor.name };
  const colleague = await db
    .selectFrom('app_user')
    .select(['id', 'name'])
    .where((eb) => eb.and({ id, org_id: actor.org_id }))
    .executeTakeFirst();
  if (!colleague) throw invalid('inspector_id', 'Choose a user of your organisation');
  return colleague;
}

export async function findPickup(
  effects: EffectsTx,
  inspection: ArrivingInspection,
): Promise<LinkedPickup | null> {
  if (!inspection.transport_id) return null;
  const transport = await effects.db
    .selectFrom('transport')
    .select(['id', 'number', 'type', 'vehicle_id', 'to_location_id', 'booked_by'])
    .select(['earlier_destination_ids', 'is_open', 'updated_at'])
    .where('id', '=', inspection.transport_id)
    .executeTakeFirst();
  const refusal = invalid('transport_id', 'Choose a pickup of this vehicle to your location');
  if (!transport) throw refusal;
  const { type, to_location_id: destination, earlier_destination_ids: earlier } = transport;
  const wasRerouted =
    earlier.includes(inspection.location_id ?? '') && destination !== inspection.location_id;
  const isItsPickup = type === 'pickup' && transport.vehicle_id === inspection.vehicle_id;
  if (isItsPickup && !wasRerouted && (!destination || worksAt(effects, destination))) return transport;
  // A planner changed the pickup while the phone had no signal. The inspection is stored without the link.
  if (transport.updated_at > inspection.performed_at || earlier.some((id) => worksAt(effects, id)))
    return null;
  throw refusal;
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
