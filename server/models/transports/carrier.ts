import type { TransportDetail } from '@yardline/domain/transport';
import { DRIVER_FIELDS, type ConfirmInput, type DeclineInput } from '@yardline/domain/transport-input';
import { ApiError } from '../../api-error';
import type { Tx } from '../../db/transaction';
import { demandVersion } from '../accounts/permission';
import { driverChanges, hasChanges } from './changes';
import { lockTransport, type LockedTransport } from './lock';
import { demandAction, demandRole } from './permission';
import { asDetail, type TransportRow } from './read';
import { NO_CARRIER_DETAILS, presentValues, saveTransport, type TransportValues } from './save';

// A carrier's answers to a job. A planner may give them on the carrier's behalf.

function demandCarrier({ number, carrier_org_id }: TransportRow): void {
  if (!carrier_org_id) throw new ApiError('conflict', `${number} has no carrier`);
}

export async function setDriver(tx: Tx, transport: LockedTransport, changes: TransportValues): Promise<void> {
  if (!hasChanges(changes)) return;
  demandAction(tx, transport.row, 'set_driver');
  const values = { ...presentValues(transport.row, DRIVER_FIELDS), ...changes };
  tx.emit({ type: 'transport.driver_set', ...(await saveTransport(tx, transport, values)) });
}

/** Also schedules a job that was only requested. For one that is confirmed already, it only sets the driver. */
export async function confirmTransport(tx: Tx, id: string, input: ConfirmInput): Promise<TransportDetail> {
  const transport = await lockTransport(tx, id);
  const { row } = transport;
  demandRole(tx, 'confirm');
  demandVersion(row.version, input.version, 'transport');
  demandCarrier(row);
  const driver = driverChanges(tx, row, input);
  if (row.confirmed_at) {
    await setDriver(tx, transport, driver);
    return asDetail(tx, transport.row);
  }
  if (row.flags.includes('no_carrier'))
    throw new ApiError('conflict', `${row.carrier_name} is no longer connected`);
  demandAction(tx, row, 'confirm');

  const now = new Date().toISOString();
  const schedule = row.status === 'requested' && ({ status: 'scheduled', scheduled_at: now } as const);
  const values = { ...presentValues(row, DRIVER_FIELDS), ...driver, confirmed_at: now, ...schedule };
  const saved = await saveTransport(tx, transport, values);
  tx.emit({ type: 'transport.confirmed', ...saved });
  if (hasChanges(driver)) tx.emit({ type: 'transport.driver_set', ...saved });
  if (schedule) tx.emit({ type: 'transport.scheduled', ...saved });
  return asDetail(tx, saved.record);
}

export async function declineTransport(tx: Tx, id: string, { reason }: DeclineInput): Promise<void> {
  const transport = await lockTransport(tx, id);
  const { row } = transport;
  demandRole(tx, 'decline');
  demandCarrier(row);
  demandAction(tx, row, 'decline');
  const declined = { carrier_org_id: null, declined_at: new Date().toISOString(), decline_reason: reason };
  // The carrier's own policy would refuse this write, because it hides the transport from the carrier.
  const saved = await saveTransport(tx.asEffects(row.org_id), transport, {
    ...NO_CARRIER_DETAILS,
    ...declined,
  });
  tx.emit({ type: 'transport.declined', ...saved });
}
