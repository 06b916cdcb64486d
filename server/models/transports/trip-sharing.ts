import { STEP_KINDS } from '@yardline/domain/handover';
import { DRIVER_FIELDS, type DriverInput } from '@yardline/domain/transport-input';
import { CREW_FIELDS } from '@yardline/domain/trip';
import { ETA_OF_STEP, etasOfCar, stopKey } from '@yardline/domain/trip-stops';
import type { Tx } from '../../db/transaction';
import { setDriver } from './carrier';
import { differing, hasChanges } from './changes';
import type { LockedTransport } from './lock';
import { mayDo } from './permission';
import { presentValues, type Saved } from './save';

// A trip is one truck, so what is said of one car's driver holds for all, and its ETA for all that wait at its stop.

export const reachesTrip = (input: DriverInput): boolean => DRIVER_FIELDS.some((field) => field in input);

export async function shareWithTrip(
  tx: Tx,
  { before, record }: Saved,
  others: LockedTransport[],
  input: DriverInput,
): Promise<void> {
  const etas = STEP_KINDS.filter((kind) => ETA_OF_STEP[kind] in input)
    .filter((kind) => before[ETA_OF_STEP[kind]] !== record[ETA_OF_STEP[kind]])
    .map((kind) => ({ stop: stopKey(record, kind), eta: record[ETA_OF_STEP[kind]] }));
  const crew = presentValues(record, CREW_FIELDS);
  const newCrew = hasChanges(differing(before, crew)) && crew;
  const replans = others
    .filter(({ row }) => row.trip_id === record.trip_id && mayDo(tx, row, 'set_driver'))
    .map((transport) => ({
      transport,
      changes: differing(transport.row, { ...newCrew, ...etasOfCar(transport.row, etas) }),
    }));
  await setDriver(tx, replans);
}
