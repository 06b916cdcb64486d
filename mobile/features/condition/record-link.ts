import { isInspectionKind, type HandoverRef } from '@yardline/domain/handover';
import { router } from 'expo-router';

/** Opens a handover's full record. Undefined when the reader has no way to it. */
export function recordOpener(handover: HandoverRef & { is_excerpt?: boolean }): (() => void) | undefined {
  const { id, kind, transport_id, is_excerpt } = handover;
  if (isInspectionKind(kind) && !is_excerpt) return () => router.push(`/inspections/${id}`);
  return transport_id ? () => router.push(`/transports/${transport_id}/record?handover=${id}`) : undefined;
}
