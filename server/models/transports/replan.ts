import { DRIVER_FIELDS, PLAN_FIELDS } from '@yardline/domain/transport-input';
import { ApiError } from '../../api-error';
import type { Tx } from '../../db/transaction';
import type { LockedTransport } from './lock';
import { demandAction } from './permission';
import { vehiclesToBook, warnOfOverlap } from './plan';
import type { TransportRow } from './read';
import { NO_CARRIER_DETAILS, presentValues, saveTransport, type TransportValues } from './save';

/** One save of the form. It is one line on the timeline, named after the most important of its changes. */
export interface Replan {
  changes: TransportValues;
  acceptsOverlap?: boolean;
}

const COLUMNS = [
  ...PLAN_FIELDS,
  ...DRIVER_FIELDS,
  ...(['vehicle_id', 'vehicle', 'from_location_name', 'to_location_name'] as const),
  ...(['confirmed_at', 'declined_at', 'decline_reason'] as const),
];

const minuteOf = (moment: string): number => Math.floor(Date.parse(moment) / 60_000);

/** People read a window to the minute, so other seconds alone do not move it. */
export function movesWindow(row: TransportRow, changes: TransportValues): boolean {
  return (['window_start', 'window_end'] as const).some(
    (end) => minuteOf(changes[end] ?? row[end]) !== minuteOf(row[end]),
  );
}

/** Checks the changes, and answers the whole plan as it will be. */
async function checkReplan(
  tx: Tx,
  row: TransportRow,
  { changes, acceptsOverlap }: Replan,
): Promise<TransportValues> {
  demandAction(tx, row, 'edit');
  const values = { ...presentValues(row, COLUMNS), ...changes };
  const { vehicle_id } = changes;
  if (vehicle_id) {
    if (row.loaded_at)
      throw new ApiError('conflict', `${row.number} has been loaded, so its vehicle cannot change`);
    [values.vehicle] = await vehiclesToBook(tx, [vehicle_id]);
  }
  if ((movesWindow(row, changes) || vehicle_id) && !acceptsOverlap) {
    const { window_start = row.window_start, window_end = row.window_end } = changes;
    await warnOfOverlap(tx, { window_start, window_end }, [vehicle_id ?? row.vehicle_id], [row.id]);
  }
  return values;
}

/** Gives the job to another carrier, or to an own driver. */
export async function reassignTransport(tx: Tx, transport: LockedTransport, replan: Replan): Promise<void> {
  const { changes } = replan;
  const forgotten = 'carrier_org_id' in changes && NO_CARRIER_DETAILS;
  const values = await checkReplan(tx, transport.row, {
    ...replan,
    changes: { ...forgotten, ...changes, confirmed_at: null },
  });
  tx.emit({ type: 'transport.reassigned', ...(await saveTransport(tx, transport, values)) });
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
