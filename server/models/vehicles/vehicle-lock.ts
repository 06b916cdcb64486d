import { lockRecords } from '../../db/locks';
import type { AnyTx } from '../../db/transaction';

/**
 * Makes everyone else wait who would change these vehicles, or their transports, orders or inspections. Take it
 * before any other lock, and read those records again afterwards. It gives no right to the vehicles.
 */
export function lockVehicles(tx: AnyTx, ownerId: string, ids: (string | null | undefined)[]): Promise<void> {
  return lockRecords(
    tx,
    'vehicle',
    ownerId,
    ids.filter((id) => typeof id === 'string'),
  );
}
