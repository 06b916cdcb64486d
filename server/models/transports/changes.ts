import { CAR_FIELDS, DRIVER_FIELDS, PLAN_FIELDS } from '@yardline/domain/transport-input';
import type { DriverInput, TransportPatch } from '@yardline/domain/transport-input';
import { windowMover } from '@yardline/domain/transport-window';
import type { Tx } from '../../db/transaction';
import { resolveDriver } from './driver';
import { demandRole } from './permission';
import { resolvePlans } from './plan';
import type { TransportRow } from './read';
import { NOT_DECLINED, type TransportValues } from './save';

// A form sends back all that it showed. These keep only what differs, so that a value which is so already changes
// nothing, and the former carrier's driver does not pass to the next. Each answers in the order of its rows.

export function differing(row: TransportRow, values: TransportValues): TransportValues {
  return Object.fromEntries(
    Object.entries(values).filter(([column, value]) => value !== row[column as keyof TransportRow]),
  );
}

export const hasChanges = (values: TransportValues): boolean => Object.keys(values).length > 0;

const givenIn = (input: object, fields: readonly string[]): TransportValues =>
  Object.fromEntries(Object.entries(input).filter(([field]) => fields.includes(field)));

export async function planChanges(
  tx: Tx,
  rows: TransportRow[],
  patch: TransportPatch,
): Promise<TransportValues[]> {
  if (![...PLAN_FIELDS, ...CAR_FIELDS, 'move_to_day'].some((field) => field in patch))
    return rows.map(() => ({}));
  for (const row of rows) demandRole(tx, row, 'edit');
  const move = patch.move_to_day && windowMover(rows, patch.move_to_day, tx.actor.timezone);
  const plans = await resolvePlans(
    tx,
    rows.map((row) => (move ? { ...row, ...move(row) } : row)),
    patch,
  );
  // Naming no carrier after a decline is the decision to use an own driver.
  const decline = 'carrier_org_id' in patch && NOT_DECLINED;
  return rows.map((row, index) =>
    differing(row, { ...plans[index], ...givenIn(patch, CAR_FIELDS), ...decline }),
  );
}

/** `carrierId` is the carrier that the same request gives the job to, if it does. */
export async function driverChanges(
  tx: Tx,
  rows: TransportRow[],
  input: DriverInput,
  carrierId?: string | null,
): Promise<TransportValues[]> {
  const given = givenIn(input, DRIVER_FIELDS);
  if (hasChanges(given)) for (const row of rows) demandRole(tx, row, 'set_driver');
  const getsDriver = rows.filter(
    ({ driver_user_id }) => input.driver_user_id && input.driver_user_id !== driver_user_id,
  );
  const carriers = getsDriver.map((row) => (carrierId === undefined ? row.carrier_org_id : carrierId));
  const driver =
    input.driver_user_id &&
    getsDriver.length > 0 &&
    (await resolveDriver(tx, input.driver_user_id, carriers));
  return rows.map((row) => {
    if (driver && getsDriver.includes(row))
      return differing(row, { ...driver, ...given, driver_name: driver.driver_name });
    const changes = differing(row, given);
    // Another name is another person, and taking the user off takes their name and phone along.
    if (row.driver_user_id && 'driver_name' in changes) return { driver_user_id: null, ...changes };
    return 'driver_user_id' in changes ? { driver_name: null, driver_phone: null, ...changes } : changes;
  });
}
