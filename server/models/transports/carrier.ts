import { DRIVER_FIELDS } from '@yardline/domain/transport-input';
import { ApiError } from '../../api-error';
import type { EffectsTx, Tx } from '../../db/transaction';
import { hasChanges } from './changes';
import { ONLY_DISPATCHERS } from './driver';
import type { LockedTransport } from './lock';
import { demandAction, demandRole } from './permission';
import type { TransportRow } from './read';
import type { Replan } from './replan';
import { NO_CARRIER_DETAILS, NO_TRIP, presentValues, saveTransports } from './save';

// A carrier's answers to a job, or to all the cars of a trip. A planner may give them on the carrier's behalf.

function demandMaySetDriver(tx: Tx, { transport, changes }: Replan): void {
  demandAction(tx, transport.row, 'set_driver');
  const onlyDrives = tx.actor.drives_only || tx.actor.role === 'employee';
  if (onlyDrives && 'driver_user_id' in changes) throw new ApiError('forbidden', ONLY_DISPATCHERS);
}

export async function setDriver(tx: Tx, asked: Replan[]): Promise<void> {
  const replans = asked.filter(({ changes }) => hasChanges(changes));
  for (const replan of replans) demandMaySetDriver(tx, replan);
  const saved = await saveTransports(
    tx,
    replans.map(({ transport }) => transport),
    (row, index) => ({ ...presentValues(row, DRIVER_FIELDS), ...replans[index]?.changes }),
  );
  for (const each of saved) tx.emit({ type: 'transport.driver_set', ...each });
}

function demandConfirmable(tx: Tx, row: TransportRow): void {
  if (!row.carrier_org_id) throw new ApiError('conflict', `${row.number} has no carrier`);
  if (row.flags.includes('no_carrier'))
    throw new ApiError('conflict', `${row.carrier_name} is no longer connected`);
  demandAction(tx, row, 'confirm');
}

/** Each comes with the changes to its driver. This also schedules a job that was only requested. */
export async function confirmTransports(tx: Tx, replans: Replan[]): Promise<void> {
  for (const replan of replans) {
    demandConfirmable(tx, replan.transport.row);
    demandMaySetDriver(tx, replan);
  }
  const now = new Date().toISOString();
  const saved = await saveTransports(
    tx,
    replans.map(({ transport }) => transport),
    (row, index) => ({
      ...presentValues(row, DRIVER_FIELDS),
      ...replans[index]?.changes,
      confirmed_at: now,
      status: 'scheduled',
      scheduled_at: row.scheduled_at ?? now,
    }),
  );
  for (const each of saved) {
    tx.emit({ type: 'transport.confirmed', ...each });
    tx.emit({ type: 'transport.driver_set', ...each });
    if (each.before.status === 'requested') tx.emit({ type: 'transport.scheduled', ...each });
  }
}

export function demandDeclinable(tx: Tx, row: TransportRow): void {
  demandRole(tx, row, 'decline');
  if (!row.carrier_org_id && !row.driver_user_id)
    throw new ApiError('conflict', `${row.number} has no carrier`);
  demandAction(tx, row, 'decline');
}

/**
 * A whole trip stays together for its next carrier, and one car leaves its trip. This needs the effects role, because
 * the write hides the transport from whoever declines it.
 */
export async function declineTransports(
  effects: EffectsTx,
  transports: LockedTransport[],
  reason: string,
  how: 'whole trip' | 'one car' | 'left behind',
): Promise<void> {
  const declined = { carrier_org_id: null, declined_at: new Date().toISOString(), decline_reason: reason };
  const values = { ...NO_CARRIER_DETAILS, ...declined, ...(how !== 'whole trip' && NO_TRIP) };
  for (const each of await saveTransports(effects, transports, () => values))
    effects.emit({ type: 'transport.declined', ...each, isLeftBehind: how === 'left behind' });
}
