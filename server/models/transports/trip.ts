import type { Transport } from '@yardline/domain/transport';
import { byTrip, tripOf, type Trip } from '@yardline/domain/trip';
import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import { found } from '../../api-error';
import { isAnyOf } from '../../db/expressions';
import { decoded } from '../../db/json-record';
import type { AnyTx, Tx } from '../../db/transaction';
import { asAnswer, asDetail, liveTransports, withFacts, withoutProofs, type TransportRow } from './read';

export interface TripName {
  trip_id: string;
  trip_number: string;
}

/** Numbers new trips, one for each id. */
export async function nameTrips({ db }: Tx, ids: (string | undefined)[]): Promise<TripName[]> {
  if (ids.length === 0) return [];
  const { rows } = await sql<TripName>`
    select trip_id, 'TRIP-' || nextval('trip_serial') as trip_number
    from unnest(${ids.map((id) => id ?? newId())}::uuid[]) as trip_id`.execute(db);
  return rows;
}

/** The cars of each of these trips that the caller may see, in the order of booking. */
export async function readTripCars(tx: AnyTx, tripIds: string[]): Promise<[Transport, ...Transport[]][]> {
  if (tripIds.length === 0) return [];
  const rows = await withFacts(liveTransports(tx).where(isAnyOf('trip_id', tripIds)))
    .orderBy('serial')
    .execute();
  return byTrip(rows.map((row) => decoded(asAnswer(tx, row))));
}

export async function readTrip(tx: Tx, id: string): Promise<Trip> {
  return tripOf(found((await readTripCars(tx, [id]))[0], 'Trip'));
}

/** From rows that a command has just saved. */
export function asTrip(tx: Tx, id: string, rows: TransportRow[]): Trip {
  const cars = rows.filter(({ trip_id }) => trip_id === id).map((row) => withoutProofs(asDetail(tx, row)));
  return tripOf(found(byTrip(cars)[0], 'Trip'));
}
