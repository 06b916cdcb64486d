import type { StepKind } from '@yardline/domain/handover';
import type { Transport } from '@yardline/domain/transport';
import type { Href } from 'expo-router';

/** The step that each handover is, and the field that dates it. */
export const HANDOVER_STEPS = {
  loading: { step: 'load', status: 'in_transit', at: 'loaded_at', done: 'loaded' },
  delivery: { step: 'deliver', status: 'delivered', at: 'delivered_at', done: 'delivered' },
} as const satisfies Record<StepKind, object>;

export function proofHref({ id }: Transport, handover: StepKind): Extract<Href, string> {
  return `/transports/${id}/proof?handover=${handover}`;
}

/** Names the draft of a proof on this device. */
export function proofSlot({ id }: Transport, handover: StepKind): string {
  return `proof:${id}:${handover}`;
}
