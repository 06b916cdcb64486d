import { ApiError } from '../../api-error';
import type { Tx } from '../../db/transaction';
import type { LockedTransport } from './lock';
import { demandAction } from './permission';
import { vehiclesToBook, warnOfOverlap } from './plan';
import type { TransportRow } from './read';
import { NO_CARRIER_DETAILS, saveTransport, type TransportValues } from './save';

/** One save of the form. It is one line on the timeline, named after the most important of its changes. */
export interface Replan {
  changes: TransportValues;
  acceptsOverlap?: boolean;
}

export const movesWindow = (changes: TransportValues): boolean =>
  'window_start' in changes || 'window_end' in changes;

/** Checks the changes, and answers them with the values that follow from them. */
async function checkReplan(
  tx: Tx,
  row: TransportRow,
  { changes, acceptsOverlap }: Replan,
): Promise<TransportValues> {
  demandAction(tx, row, 'edit');
  const values = { ...changes };
  const { vehicle_id } = changes;
  if (vehicle_id) {
    if (row.loaded_at)
      throw new ApiError('conflict', `${row.number} has been loaded, so its vehicle cannot change`);
    [values.vehicle] = await vehiclesToBook(tx, [vehicle_id]);
  }
  if ((movesWindow(changes) || vehicle_id) && !acceptsOverlap) {
    const { window_start = row.window_start, window_end = row.window_end } = changes;
    await warnOfOverlap(tx, { window_start, window_end }, [vehicle_id ?? row.vehicle_id], [row.id]);
  }
  if ('to_location_id' in changes && row.to_location_id) {
    values.earlier_destination_ids = [...row.earlier_destination_ids, row.to_location_id];
  }
  return values;
}

/** Gives the job to another carrier, or to an own driver. */
export async function reassignTransport(tx: Tx, transport: LockedTransport, replan: Replan): Promise<void> {
  const values = await checkReplan(tx, transport.row, replan);
  const forgotten = 'carrier_org_id' in values && NO_CARRIER_DETAILS;
  tx.emit({
    type: 'transport.reassigned',
    ...(await saveTransport(tx, transport, { ...forgotten, ...values })),
  });
}

/** Moves the window, which the carrier then has to confirm again. */
export async function rescheduleTransport(tx: Tx, transport: LockedTransport, replan: Replan): Promise<void> {
  const values = { ...(await checkReplan(tx, transport.row, replan)), confirmed_at: null };
  tx.emit({ type: 'transport.rescheduled', ...(await saveTransport(tx, transport, values)) });
}

/** Changes the vehicle, the route, the contacts or the notes. */
export async function editTransport(tx: Tx, transport: LockedTransport, replan: Replan): Promise<void> {
  const values = await checkReplan(tx, transport.row, replan);
  tx.emit({ type: 'transport.edited', ...(await saveTransport(tx, transport, values)) });
}
