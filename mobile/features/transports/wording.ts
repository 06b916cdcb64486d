import type { Change } from '@yardline/domain/activity';
import { isOpen, type Transport, type TransportEnd } from '@yardline/domain/transport';
import { TRANSPORT_FIELD_LABELS, type TransportField } from '@yardline/domain/transport-changes';
import type { TransportWindow } from '@yardline/domain/transport-window';
import type { TimeFormat } from '@/format/time';
import { isTrip, type ListedJob } from './job';

export const OWN_DRIVER = 'Own driver';

/** The carrier's name, or "Own driver" once it has been scheduled without a carrier. */
export function driverOf({
  carrier_name,
  scheduled_at,
  declined_at,
}: Pick<Transport, 'carrier_name' | 'scheduled_at' | 'declined_at'>): string | null {
  return carrier_name ?? (scheduled_at && !declined_at ? OWN_DRIVER : null);
}

export function whoDrives(job: ListedJob): string | null {
  if (!isTrip(job)) return driverOf(job);
  const isUndecided = job.flags.includes('no_carrier') || job.status === 'cancelled';
  return job.carrier_name ?? (isUndecided ? null : OWN_DRIVER);
}

/** A time shown next to the window's day. It includes its own day only when that differs. */
function timeNearWindow(moment: string, { window_start }: TransportWindow, format: TimeFormat): string {
  const day = format.day(moment);
  return day === format.day(window_start) ? format.clock(moment) : `${day} ${format.clock(moment)}`;
}

/** "09:00–12:00" */
export function windowHours(transport: TransportWindow, format: TimeFormat): string {
  return `${format.clock(transport.window_start)}–${timeNearWindow(transport.window_end, transport, format)}`;
}

type Arriving = TransportWindow &
  Pick<Transport, 'status' | 'eta'> &
  Partial<Pick<Transport, 'delivered_at'>>;

/** The delivery time, or else the ETA. */
export function arrivalInWords(transport: Arriving, format: TimeFormat): string | null {
  const { status, eta, delivered_at } = transport;
  if (delivered_at) return `Arrived ${timeNearWindow(delivered_at, transport, format)}`;
  return eta && isOpen(status) ? `ETA ${timeNearWindow(eta, transport, format)}` : null;
}

/** A yard's street address. Null for other places, whose name is their address. */
export function streetOf(transport: Transport, end: TransportEnd): string | null {
  const [name, address] = [transport[`${end}_location_name`], transport[`${end}_address`]];
  return name !== null && name !== address ? address : null;
}

export function changeInWords({ field, from, to }: Change): string {
  const label = TRANSPORT_FIELD_LABELS[field as TransportField];
  return `${label}: ${from === null ? '' : `${from} → `}${to ?? 'none'}`;
}
