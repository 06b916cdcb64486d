import {
  DRIVER_FIELDS,
  PLAN_FIELDS,
  type DriverInput,
  type TransportPatch,
} from '@yardline/domain/transport-input';
import type { Tx } from '../../db/transaction';
import { demandRole } from './permission';
import { resolvePlan } from './plan';
import type { TransportRow } from './read';
import { NOT_DECLINED, type TransportValues } from './save';

// A form sends back all that it showed. These keep only what differs, so that a value which is so already changes
// nothing, and the former carrier's driver does not pass to the next.

function differing(row: TransportRow, values: TransportValues): TransportValues {
  return Object.fromEntries(
    Object.entries(values).filter(([column, value]) => value !== row[column as keyof TransportRow]),
  );
}

export const hasChanges = (values: TransportValues): boolean => Object.keys(values).length > 0;

export async function planChanges(
  tx: Tx,
  row: TransportRow,
  patch: TransportPatch,
): Promise<TransportValues> {
  if (![...PLAN_FIELDS, 'vehicle_id'].some((field) => field in patch)) return {};
  demandRole(tx, 'edit');
  const { vehicle_id = row.vehicle_id } = patch;
  // Naming no carrier after a decline is the decision to use an own driver.
  const decline = 'carrier_org_id' in patch && NOT_DECLINED;
  return differing(row, { ...(await resolvePlan(tx, row, patch)), vehicle_id, ...decline });
}

export function driverChanges(tx: Tx, row: TransportRow, input: DriverInput): TransportValues {
  const given = DRIVER_FIELDS.filter((field) => field in input);
  if (given.length > 0) demandRole(tx, 'set_driver');
  return differing(row, Object.fromEntries(given.map((field) => [field, input[field]])));
}
