import { isOpen, type TransportStatus } from '@yardline/domain/transport';
import type { Tx } from '../../db/transaction';
import type { Happening } from '../activity/consequences';
import type { Notice } from '../activity/notice';
import { saveTransport } from './lock';
import { record, statusEntry, statusNotice } from './news';
import { findRow, readRow } from './read';

const WAY_TO_DELIVERED: TransportStatus[] = ['requested', 'scheduled', 'in_transit', 'delivered'];

interface Arrival {
  transportId: string;
  vehicleId: string;
  ownerId: string;
  /** When the inspection was done. */
  at: string;
  author?: Happening['author'];
}

/**
 * Completes the open pickup that an inspection is linked to, recording the steps that were skipped. The caller
 * holds the vehicle's lock, settles the vehicle afterwards, and sends the notice after any that matter more.
 */
export function completePickup(
  tx: Tx,
  { transportId, vehicleId, ownerId, at, author }: Arrival,
): Promise<{ booked_by: string; notice: Notice } | undefined> {
  return tx.asEffects(ownerId, async () => {
    const before = await findRow(tx, transportId);
    if (before?.vehicle_id !== vehicleId || before.type !== 'pickup' || !isOpen(before.status))
      return undefined;
    await saveTransport(tx, transportId, {
      status: 'delivered',
      scheduled_at: before.scheduled_at ?? at,
      loaded_at: before.loaded_at && before.loaded_at < at ? before.loaded_at : at,
      delivered_at: at,
    });
    const after = await readRow(tx, transportId);
    let from = before.status;
    for (const to of WAY_TO_DELIVERED.slice(WAY_TO_DELIVERED.indexOf(from) + 1)) {
      const note =
        to === 'delivered' ? 'Completed by the inspection on arrival' : 'Skipped, and recorded on arrival';
      await record(tx, after, { ...statusEntry(from, to), note, occurredAt: at, author });
      from = to;
    }
    return { booked_by: after.booked_by, notice: statusNotice(after) };
  });
}
