import type { Change } from '@yardline/domain/activity';
import { placeName, type TransportStatus } from '@yardline/domain/transport';
import { transportChanges } from '@yardline/domain/transport-changes';
import { windowInWords } from '@yardline/domain/transport-window';
import { plateOrVin } from '@yardline/domain/vehicle';
import type { TransportChange, TransportFacts } from './events';

export const STEP_WORDS: Record<TransportStatus, string> = {
  requested: 'Requested',
  scheduled: 'Scheduled',
  in_transit: 'Loaded',
  delivered: 'Delivered',
  cancelled: 'Cancelled',
};

/** The step that an undo took back, from the status that the transport had. */
export function undoneInWords({ before: { status } }: TransportChange): string {
  if (status === 'cancelled') return 'Cancellation undone';
  return status === 'delivered' ? 'Delivery undone' : 'Loading undone';
}

export function routeInWords(transport: TransportFacts): string {
  const route = `${placeName(transport, 'from')} → ${placeName(transport, 'to')}`;
  return `${route}, ${windowInWords(transport, transport.timezone)}`;
}

export function jobInWords(transport: TransportFacts): string {
  return `${plateOrVin(transport.vehicle)}, ${routeInWords(transport)}`;
}

/** The status is left out, because a step is an event of its own. */
export function editedFields({ record, before }: TransportChange): Change[] {
  return transportChanges(before, record).filter(({ field }) => field !== 'status');
}

/** The ETA, if this edit gave a new one. */
export function newEta(edit: TransportChange): string | null {
  const isEdited = (wanted: string): boolean => editedFields(edit).some(({ field }) => field === wanted);
  return (isEdited('eta') && edit.record.eta) || (isEdited('loading_eta') && edit.record.loading_eta) || null;
}
