import { roleAllows } from '@yardline/domain/transport-steps';
import { sql, type Expression, type RawBuilder } from 'kysely';
import { ApiError, found } from '../../api-error';
import { lockSelected } from '../../db/locks';
import type { AnyTx } from '../../db/transaction';
import { liveTransports, rowsOf, type TransportRow, type TransportSelection } from './read';

/** A transport that nobody else can change until the transaction ends. */
export interface LockedTransport {
  /** As it is now: each save replaces it. */
  row: TransportRow;
  /** One request makes one new version, however many commands it holds. */
  readonly nextVersion: number;
}

export const asLocked = (row: TransportRow): LockedTransport => ({ row, nextVersion: row.version + 1 });

export const rowsIn = (transports: readonly LockedTransport[]): TransportRow[] =>
  transports.map(({ row }) => row);

/**
 * A transport's lock is its vehicle's, so its steps also wait for that vehicle's other transports. All are taken in
 * one call, which cannot deadlock with another. Name the vehicles that may join, to lock those too.
 */
export async function lockTransports(
  tx: AnyTx,
  selection: TransportSelection,
  moreVehicleIds: string[] = [],
): Promise<LockedTransport[]> {
  const vehicles = selection
    .select(['org_id', sql`unnest(vehicle_id || ${moreVehicleIds}::uuid[])`.as('id')])
    .distinct();
  const lockedIds = await lockSelected(tx, 'vehicle', vehicles);
  if (lockedIds.length === 0) return [];
  const rows = await rowsOf(selection.orderBy('transport.serial'));
  const stray = rows.find(({ vehicle_id }) => !lockedIds.includes(vehicle_id));
  if (stray)
    throw new ApiError(
      'stale_version',
      `Someone else has just changed ${stray.number}. Look at it, and try again.`,
    );
  return rows.map(asLocked);
}

export async function lockTransport(tx: AnyTx, id: string): Promise<LockedTransport> {
  return found((await lockTransports(tx, liveTransports(tx).where('id', '=', id)))[0], 'Transport');
}

/** One array of ids, since `or` and `||` can both keep PostgreSQL from using an index under row policies. */
export const isOnTripOrAmong = (tripId: Expression<unknown>, ids: string[]): RawBuilder<boolean> =>
  sql`transport.id = any (array(
    select id from transport where trip_id = ${tripId} union all select unnest(${ids}::uuid[])))`;

/** With `withTrip`, also the other cars of its trip. */
export async function lockForPatch(
  tx: AnyTx,
  id: string,
  nextVehicleId: string | undefined,
  withTrip: boolean,
): Promise<{ transport: LockedTransport; others: LockedTransport[] }> {
  const ofTrip = isOnTripOrAmong(sql`(select trip_id from transport where id = ${id})`, [id]);
  const selection = withTrip ? liveTransports(tx).where(ofTrip) : liveTransports(tx).where('id', '=', id);
  const all = await lockTransports(
    tx,
    selection,
    nextVehicleId && roleAllows(tx.actor.role, 'edit') ? [nextVehicleId] : [],
  );
  const transport = found(
    all.find(({ row }) => row.id === id),
    'Transport',
  );
  return { transport, others: all.filter((other) => other !== transport) };
}
