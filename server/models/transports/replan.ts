import { CAR_FIELDS, DRIVER_FIELDS, PLAN_FIELDS } from '@yardline/domain/transport-input';
import { earliest, latest } from '@yardline/domain/trip-stops';
import { ApiError } from '../../api-error';
import type { Tx } from '../../db/transaction';
import type { LockedTransport } from './lock';
import { demandAction } from './permission';
import { vehiclesToBook, warnOfOverlap, warnOfWrongType } from './plan';
import type { TransportRow } from './read';
import { NO_CARRIER_DETAILS, NO_TRIP, NOT_AGREED, presentValues, saveTransports } from './save';
import type { Saved, TransportValues } from './save';

/** One save of the form, for one transport. It is one line on the timeline, named after its most important change. */
export interface Replan {
  transport: LockedTransport;
  changes: TransportValues;
}

const COLUMNS = [
  ...PLAN_FIELDS,
  ...CAR_FIELDS,
  ...DRIVER_FIELDS,
  ...(['vehicle', 'from_location_name', 'to_location_name', 'trip_id', 'trip_number'] as const),
  ...(['confirmed_at', 'declined_at', 'decline_reason'] as const),
];

const ROUTE = ['from_address', 'from_location_id', 'to_address', 'to_location_id'];

const minuteOf = (moment: string): number => Math.floor(Date.parse(moment) / 60_000);

/** People read a window to the minute, so other seconds alone do not move it. */
export function movesWindow({ transport: { row }, changes }: Replan): boolean {
  return (['window_start', 'window_end'] as const).some(
    (end) => minuteOf(changes[end] ?? row[end]) !== minuteOf(row[end]),
  );
}

const changesRoute = ({ changes }: Replan): boolean => ROUTE.some((field) => field in changes);

async function warnOfTraps(tx: Tx, replans: Replan[]): Promise<void> {
  const after = ({ transport, changes }: Replan): TransportRow => ({ ...transport.row, ...changes });
  warnOfWrongType(replans.filter((replan) => changesRoute(replan) || 'type' in replan.changes).map(after));
  const moved = replans.filter((replan) => movesWindow(replan) || replan.changes.vehicle_id).map(after);
  if (moved.length === 0) return;
  const window = {
    window_start: earliest(moved.map(({ window_start }) => window_start)),
    window_end: latest(moved.map(({ window_end }) => window_end)),
  };
  await warnOfOverlap(
    tx,
    window,
    moved.map(({ vehicle_id }) => vehicle_id),
    moved.map(({ id }) => id),
  );
}

/** Until the car is loaded, a new window or route has to be confirmed again, and its ETA no longer holds. */
async function saveReplans(tx: Tx, replans: Replan[], acceptsWarnings = false): Promise<Saved[]> {
  const values: TransportValues[] = [];
  for (const replan of replans) {
    const { transport, changes } = replan;
    const { row } = transport;
    demandAction(tx, row, 'edit');
    if (changes.vehicle_id && row.loaded_at)
      throw new ApiError('conflict', `${row.number} has been loaded, so its vehicle cannot change`);
    const [vehicle = row.vehicle] = changes.vehicle_id ? await vehiclesToBook(tx, [changes.vehicle_id]) : [];
    const isAnotherJob = !row.loaded_at && (movesWindow(replan) || changesRoute(replan));
    values.push({ ...presentValues(row, COLUMNS), ...(isAnotherJob && NOT_AGREED), ...changes, vehicle });
  }
  if (!acceptsWarnings) await warnOfTraps(tx, replans);
  return saveTransports(
    tx,
    replans.map(({ transport }) => transport),
    (_row, index) => values[index] ?? {},
  );
}

/** Gives the jobs to another carrier, or to an own driver. Unless its whole trip goes along, a car leaves its trip. */
export async function reassignTransports(
  tx: Tx,
  replans: Replan[],
  withTrip: boolean,
  acceptsWarnings?: boolean,
): Promise<void> {
  const withoutFormer = replans.map(({ transport, changes }) => {
    const leavesTrip = !withTrip && transport.row.trip_id !== null;
    const forgotten = (leavesTrip || 'carrier_org_id' in changes) && {
      ...NO_CARRIER_DETAILS,
      ...(leavesTrip && NO_TRIP),
    };
    return { transport, changes: { ...forgotten, ...changes, confirmed_at: null } };
  });
  for (const each of await saveReplans(tx, withoutFormer, acceptsWarnings))
    tx.emit({ type: 'transport.reassigned', ...each });
}

export async function rescheduleTransports(
  tx: Tx,
  replans: Replan[],
  acceptsWarnings?: boolean,
): Promise<void> {
  for (const each of await saveReplans(tx, replans, acceptsWarnings))
    tx.emit({ type: 'transport.rescheduled', ...each });
}

/** Changes the vehicle, the route, the contacts or the notes. */
export async function editTransports(tx: Tx, replans: Replan[], acceptsWarnings?: boolean): Promise<void> {
  for (const each of await saveReplans(tx, replans, acceptsWarnings))
    tx.emit({ type: 'transport.edited', ...each });
}
