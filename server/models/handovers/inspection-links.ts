import { DAMAGE_NEEDS_PHOTO, needsPhoto, type InspectionInput } from '@yardline/domain/inspection';
import { LIMITS } from '@yardline/domain/limits';
import { TOO_MANY_PHOTOS } from '@yardline/domain/photo';
import { sql, type Selectable } from 'kysely';
import { isAnyOf } from '../../db/expressions';
import type { DB } from '../../db/tables';
import type { EffectsTx } from '../../db/transaction';
import { found, invalid } from '../../api-error';
import type { Named, OnTrip } from '../activity/events';
import { lockTransports } from '../transports/lock';
import { liveTransports } from '../transports/read';
import { completePickups, type TakenStep } from '../transports/steps';
import { findAuthor } from './author';
import { locationAt } from './custody';
import { raiseMisfit } from './problem';
import { misfitOfArrival } from './step-fit';

// The records that an arriving inspection points at.

export type ArrivingInspection = InspectionInput & { id: string; inspector_id: string; performed_at: string };

interface Pickup extends OnTrip, Pick<Selectable<DB['transport']>, (typeof PICKUP_COLUMNS)[number]> {
  /** It is neither cancelled nor deleted. */
  is_live: boolean;
}

type Place = Named & { deleted_at: string | null };

export interface LinkedInspection extends ArrivingInspection {
  inspector: Named;
  pickup: Pickup | null;
  place: Named;
}

const PICKUP_COLUMNS = [
  'id',
  'number',
  'type',
  'vehicle_id',
  'to_location_id',
  'booked_by',
  'updated_at',
] as const;

const worksAt = ({ actor }: EffectsTx, locationId: string): boolean =>
  actor.role === 'admin' || actor.location_ids.includes(locationId);

async function readPickups({ db }: EffectsTx, ids: string[]): Promise<Pickup[]> {
  if (ids.length === 0) return [];
  return db
    .selectFrom('transport')
    .select([...PICKUP_COLUMNS, 'trip_id', 'trip_number'])
    .select(sql<boolean>`status <> 'cancelled' and deleted_at is null`.as('is_live'))
    .where(isAnyOf('id', ids))
    .execute();
}

async function findPickup(
  effects: EffectsTx,
  inspection: ArrivingInspection,
  pickups: Pickup[],
): Promise<Pickup | null> {
  if (!inspection.transport_id) return null;
  const { transport_id, vehicle_id, location_id } = inspection;
  const pickup = pickups.find(({ id }) => id === transport_id);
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

/** Where it was done: as named, else the pickup's destination, else where the vehicle was at the time. */
async function findPlace(
  effects: EffectsTx,
  inspection: ArrivingInspection,
  pickup: Pickup | null,
  places: Place[],
): Promise<Named> {
  const { vehicle_id, performed_at } = inspection;
  const usual = pickup?.to_location_id ?? (await locationAt(effects, vehicle_id, performed_at));
  const place = places.find(({ id }) => id === (inspection.location_id ?? usual));
  const hadClosed = Boolean(place?.deleted_at && place.deleted_at < performed_at);
  if (!place || (place.id !== usual && (hadClosed || !worksAt(effects, place.id)))) {
    throw invalid('location_id', 'Choose one of your locations');
  }
  return place;
}

export async function linkInspections(
  effects: EffectsTx,
  inspections: ArrivingInspection[],
): Promise<LinkedInspection[]> {
  const pickups = await readPickups(
    effects,
    inspections.flatMap(({ transport_id }) => transport_id ?? []),
  );
  const places = await effects.db.selectFrom('location').select(['id', 'name', 'deleted_at']).execute();
  const linked: LinkedInspection[] = [];
  for (const inspection of inspections) {
    const inspector = await findAuthor(effects, inspection.inspector_id, 'inspector_id');
    const pickup = await findPickup(effects, inspection, pickups);
    linked.push({
      ...inspection,
      inspector,
      pickup,
      place: await findPlace(effects, inspection, pickup, places),
    });
  }
  return linked;
}

export async function endPickups(
  effects: EffectsTx,
  arrivals: { id: string; author: Named; at: string }[],
): Promise<void> {
  if (arrivals.length === 0) return;
  const ids = arrivals.map(({ id }) => id);
  const transports = await lockTransports(effects, liveTransports(effects).where(isAnyOf('id', ids)));
  const fitting: TakenStep[] = [];
  for (const { id, author, at } of arrivals) {
    const transport = found(
      transports.find(({ row }) => row.id === id),
      'Transport',
    );
    const misfit = misfitOfArrival(transport.row, author.name, at);
    if (misfit) await raiseMisfit(effects, transport.row, { kind: 'delivery', at }, misfit);
    else fitting.push({ transport, author, at });
  }
  await completePickups(effects, fitting);
}

/** Links the photos that have arrived already, and refuses damage without a photo. */
export async function claimPhotos({ db }: EffectsTx, inspections: ArrivingInspection[]): Promise<void> {
  const stored = db.selectFrom('photo').select(['id', 'vehicle_id', 'inspection_id', 'transport_id']);
  const allNamed = await stored
    .where(
      isAnyOf(
        'id',
        inspections.flatMap(({ photo_ids }) => photo_ids),
      ),
    )
    .execute();
  const allWaiting = await stored
    .where(
      isAnyOf(
        'vehicle_id',
        inspections.map(({ vehicle_id }) => vehicle_id),
      ),
    )
    .where(
      isAnyOf(
        'inspection_id',
        inspections.map(({ id }) => id),
      ),
    )
    .execute();
  for (const { id, vehicle_id, items, photo_ids } of inspections) {
    const named = allNamed.filter((photo) => photo_ids.includes(photo.id));
    const waiting = allWaiting.filter(
      (photo) => photo.vehicle_id === vehicle_id && photo.inspection_id === id,
    );
    if (
      named.some(
        (photo) =>
          photo.vehicle_id !== vehicle_id || photo.transport_id || (photo.inspection_id ?? id) !== id,
      )
    ) {
      throw invalid('photo_ids', 'One of these photos belongs to another vehicle, inspection or transport');
    }
    if (needsPhoto(items) && named.length === 0) throw invalid('photo_ids', DAMAGE_NEEDS_PHOTO);
    if (new Set([...photo_ids, ...waiting.map((photo) => photo.id)]).size > LIMITS.photosPerRecord) {
      throw invalid('photo_ids', TOO_MANY_PHOTOS);
    }
    if (named.some((photo) => !photo.inspection_id))
      await db.updateTable('photo').set({ inspection_id: id }).where(isAnyOf('id', photo_ids)).execute();
  }
}
