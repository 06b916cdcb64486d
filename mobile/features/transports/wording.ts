import type { Change } from '@yardline/domain/activity';
import { isOpen, type Transport, type TransportEnd } from '@yardline/domain/transport';
import { TRANSPORT_FIELD_LABELS, type TransportField } from '@yardline/domain/transport-changes';
import type { TimeFormat } from '@/format/time';

export const OWN_DRIVER = 'Own driver';

/** Who drives it. Having no carrier is a choice only once it has been scheduled without one. */
export function driverOf({
  carrier_name,
  scheduled_at,
  declined_at,
}: Pick<Transport, 'carrier_name' | 'scheduled_at' | 'declined_at'>): string | null {
  return carrier_name ?? (scheduled_at && !declined_at ? OWN_DRIVER : null);
}

/** A time for beside the window's day, which therefore names its own day only if that is another. */
function besideWindow(moment: string, { window_start }: Transport, format: TimeFormat): string {
  const day = format.day(moment);
  return day === format.day(window_start) ? format.clock(moment) : `${day} ${format.clock(moment)}`;
}

/** "09:00–12:00" */
export function windowHours(transport: Transport, format: TimeFormat): string {
  return `${format.clock(transport.window_start)}–${besideWindow(transport.window_end, transport, format)}`;
}

/** The latest word on when the vehicle gets there. */
export function arrival(transport: Transport, format: TimeFormat): string | null {
  const { status, eta, delivered_at } = transport;
  if (delivered_at) return `Arrived ${besideWindow(delivered_at, transport, format)}`;
  return eta && isOpen(status) ? `ETA ${besideWindow(eta, transport, format)}` : null;
}

/** A yard's street address. Any other place is called by its address already. */
export function streetOf(transport: Transport, end: TransportEnd): string | null {
  const [name, address] = [transport[`${end}_location_name`], transport[`${end}_address`]];
  return name !== null && name !== address ? address : null;
}

export function changeInWords({ field, from, to }: Change): string {
  const label = TRANSPORT_FIELD_LABELS[field as TransportField];
  return `${label}: ${from === null ? '' : `${from} → `}${to ?? 'none'}`;
}
