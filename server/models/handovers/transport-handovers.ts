import { signedComparison } from '@yardline/domain/comparison';
import type { Handover } from '@yardline/domain/handover';
import type { Photo } from '@yardline/domain/photo';
import type { TransportDetail } from '@yardline/domain/transport';
import type { TransportHandovers } from '@yardline/domain/transport-handovers';
import { roleOnJob } from '@yardline/domain/transport-steps';
import type { Trip } from '@yardline/domain/trip';
import type { Selectable } from 'kysely';
import type { DB } from '../../db/tables';
import type { Tx } from '../../db/transaction';
import { REPORT_CARRIER_NAME } from '../transports/damage';
import { readTrip } from '../transports/trip';
import { asDetail, liveTransports, readRow, type TransportRow } from '../transports/read';
import { readCarHistories, type CarHistory } from './car-history';
import { photos } from './photo';
import { remarksOn } from './remarks';
import { readSignedCars } from './signed-for';
import { asSigned, signedPartOf, summaryOf } from './summary';

type StoredHandover = Selectable<DB['handover']>;

export interface TransportNoteData extends TransportHandovers {
  transport: TransportDetail;
  /** The stored photos that the reader may see. */
  photos: Photo[];
}

function asHandover(
  isDriver: boolean,
  stored: StoredHandover,
  history: CarHistory,
  zone: string,
  arrived: Photo[],
): Omit<Handover, 'signed_for'> {
  const { vehicle_id, vehicle, items, odometer_km, fuel_pct, note, signature, has_evidence } = stored;
  const past = { ...stored, is_signed: signature?.outcome === 'signed' };
  return {
    ...summaryOf(past, history),
    ...{
      vehicle_id,
      vehicle,
      items,
      odometer_km,
      fuel_pct,
      note,
      signature,
      has_evidence,
      is_excerpt: false,
    },
    odometer_mi: stored.odometer_mi,
    views: stored.views,
    damages: asSigned(stored.damages),
    as_signed: signedPartOf(stored),
    missing_photo_ids: stored.photo_ids.filter((id) => !arrived.some((photo) => photo.id === id)),
    // The other remarks tell of the car's earlier records, which a driver may not read.
    remarks: isDriver ? stored.remarks : remarksOn(past, history, zone),
  };
}

/** Of the inspection that received its job, a carrier gets the new damage, those photos and the sign-off. */
function asExcerpt(
  arrival: Handover,
  { id: jobId, arrival_photo_ids, vehicle }: TransportRow,
  readableVins: string[],
): Handover {
  const isShared = (id: string): boolean => arrival_photo_ids.includes(id);
  const withoutEarlier = (damages: Handover['damages']): Handover['damages'] =>
    damages.map((damage) => ({ ...damage, earlier_photo_ids: [] }));
  const damages = withoutEarlier(arrival.damages.filter(({ known }) => !known));
  const nothingElse = {
    repaired_damages: [],
    newly_missing: [],
    since: null,
    distance_km: null,
  };
  return {
    ...arrival,
    ...{
      vehicle,
      items: [],
      odometer_km: null,
      odometer_mi: null,
      views: {},
      fuel_pct: null,
      remarks: [],
      repaired_damages: [],
      newly_missing: [],
    },
    damages,
    new_damages: withoutEarlier(arrival.new_damages),
    as_signed: signedComparison(damages, {
      ...nothingElse,
      newly_damaged: arrival.as_signed?.newly_damaged ?? [],
      without_history: arrival.as_signed?.without_history,
    }),
    // It may name a cancelled pickup, which was another carrier's.
    ...(arrival.transport_id !== jobId && { transport_id: null, transport_number: null }),
    signed_for: arrival.signed_for.filter(({ vin }) => readableVins.includes(vin)),
    photo_ids: arrival_photo_ids,
    missing_photo_ids: arrival.missing_photo_ids.filter(isShared),
    is_excerpt: true,
  };
}

export async function readTransportNote(tx: Tx, id: string): Promise<TransportNoteData> {
  const row = await readRow(tx, id);
  const { db } = tx;
  const { received_by, vehicle_id, timezone } = row;
  const readable = await db
    .selectFrom('handover')
    .selectAll()
    .where((eb) => eb.or([eb.and({ transport_id: id, is_inspection: false }), eb('id', '=', received_by)]))
    .orderBy('performed_at')
    .orderBy('created_at')
    .execute();
  const problems = await db
    .selectFrom('transport_problem')
    .select(['id', 'kind', 'note', 'reported_at', 'resolved_at', 'photo_ids', 'offered_step'])
    .where('transport_id', '=', id)
    .orderBy('reported_at')
    .execute();
  const reports = await db
    .selectFrom('transport_damage')
    .select([
      'id',
      'handover_id',
      'damages',
      'ground',
      'raised_at',
      'outcome',
      'note',
      'settled_at',
      'settled_by_name',
      REPORT_CARRIER_NAME,
    ])
    .where('transport_id', '=', id)
    .orderBy('raised_at')
    .execute();
  const arrived = await photos(tx)
    .where((eb) =>
      eb.or([eb('transport_id', '=', id), eb.and({ vehicle_id }).and('inspection_id', '=', received_by)]),
    )
    .orderBy('taken_at')
    .execute();

  const onTrip = await liveTransports(tx).select('vehicle').where('trip_id', '=', row.trip_id).execute();
  const tripVins = onTrip.map(({ vehicle }) => vehicle.vin);

  const effects = tx.asEffects(row.org_id);
  const steps = readable.filter(({ is_inspection }) => !is_inspection);
  const inspection = await effects.db
    .selectFrom('handover')
    .selectAll()
    .where('id', '=', received_by)
    .executeTakeFirst();
  const historyOf = await readCarHistories(effects, [vehicle_id, ...steps.map((step) => step.vehicle_id)]);
  const mayOpen = readable.some((handover) => handover.id === received_by);
  const readableCarsOf = await readSignedCars(tx, effects, readable);
  const allCarsOf = await readSignedCars(effects, effects, inspection && !mayOpen ? [inspection] : []);
  const isDriver = roleOnJob(tx.actor, row) === 'external';
  const answer = (stored: StoredHandover, carsOf = readableCarsOf): Handover => ({
    ...asHandover(isDriver, stored, historyOf(stored.vehicle_id), timezone, arrived),
    signed_for: carsOf(stored),
  });
  const listed = [...steps, ...problems].flatMap(({ photo_ids }) => photo_ids);
  return {
    transport: asDetail(tx, row),
    handovers: steps.map((step) => answer(step)),
    arrival: inspection
      ? mayOpen
        ? answer(inspection)
        : asExcerpt(answer(inspection, allCarsOf), row, tripVins)
      : null,
    damage_reports: reports,
    problems,
    added_photo_ids: arrived
      .filter((photo) => photo.transport_id && !listed.includes(photo.id))
      .map((photo) => photo.id),
    photos: arrived,
  };
}

export async function readTransportHandovers(tx: Tx, id: string): Promise<TransportHandovers> {
  const { transport, photos: stored, ...handovers } = await readTransportNote(tx, id);
  return handovers;
}

export interface TripNoteData {
  trip: Trip;
  cars: TransportNoteData[];
}

export async function readTripNote(tx: Tx, id: string): Promise<TripNoteData> {
  const trip = await readTrip(tx, id);
  const cars: TransportNoteData[] = [];
  for (const transport of trip.transports) cars.push(await readTransportNote(tx, transport.id));
  return { trip, cars };
}
