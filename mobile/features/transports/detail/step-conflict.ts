import { TRANSPORT_STATUS_LABELS, type Transport } from '@yardline/domain/transport';

const STEP_FIELDS = [
  'status',
  'vehicle_id',
  'carrier_org_id',
  'loaded_at',
  'delivered_at',
  'cancelled_at',
] as const;

/** A step is undone or taken only on the transport that the user saw. A new ETA or note does not matter. */
export function stepConflict(seen: Transport, latest: Transport): Error | null {
  if (STEP_FIELDS.every((field) => seen[field] === latest[field])) return null;
  const status = TRANSPORT_STATUS_LABELS[latest.status].toLowerCase();
  return new Error(
    `Not done: ${latest.number} has just been changed, and is now ${status}. Close this and check it.`,
  );
}
