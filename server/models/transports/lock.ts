import { roleAllows } from '@yardline/domain/transport-steps';
import { sql } from 'kysely';
import { ApiError, found } from '../../api-error';
import { lockSelected } from '../../db/locks';
import type { AnyTx } from '../../db/transaction';
import { liveTransports, readRow, type TransportRow } from './read';

/** A transport that nobody else can change until the transaction ends. */
export interface LockedTransport {
  /** As it is now: each save replaces it. */
  row: TransportRow;
  /** One request makes one new version, however many commands it holds. */
  readonly nextVersion: number;
}

/**
 * A transport's lock is its vehicle's, so its steps also wait for that vehicle's other transports. Name the vehicle
 * that it may be given, to lock that one too.
 */
export async function lockTransport(tx: AnyTx, id: string, nextVehicleId?: string): Promise<LockedTransport> {
  const next = (roleAllows(tx.actor.role, 'edit') && nextVehicleId) || null;
  const vehicles = liveTransports(tx)
    .select(['org_id', sql`unnest(array[vehicle_id, ${next}])`.as('id')])
    .where('id', '=', id);
  const lockedIds = await lockSelected(tx, 'vehicle', vehicles);
  found(lockedIds[0], 'Transport');
  const row = await readRow(tx, id);
  if (!lockedIds.includes(row.vehicle_id)) {
    throw new ApiError('stale_version', 'Someone else has just given this transport another vehicle');
  }
  return { row, nextVersion: row.version + 1 };
}
