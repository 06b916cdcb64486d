import type { StepKind } from '@yardline/domain/handover';
import { END_OF_STEP, placeName, type Transport } from '@yardline/domain/transport';
import type { Href } from 'expo-router';
import type { SeenJob } from '@/features/handover/answers';
import type { DraftSubject } from '@/outbox/draft-editor';

/** The step that each handover is, the status that it gives, and the field that dates it. */
export const HANDOVER_STEPS = {
  loading: { step: 'load', status: 'in_transit', at: 'loaded_at', done: 'loaded' },
  delivery: { step: 'deliver', status: 'delivered', at: 'delivered_at', done: 'delivered' },
} as const satisfies Record<StepKind, object>;

export function proofHref({ id }: Pick<Transport, 'id'>, handover: StepKind): Extract<Href, string> {
  return `/transports/${id}/proof?handover=${handover}`;
}

export function problemHref({ id }: Pick<Transport, 'id'>): Extract<Href, string> {
  return `/transports/${id}/problem`;
}

/** Names the draft of a loading or delivery on this device. */
export function proofSlot({ id }: Pick<Transport, 'id'>, handover: StepKind): string {
  return `proof:${id}:${handover}`;
}

export function seenJobOf(transport: Transport, handover: StepKind): SeenJob {
  const end = END_OF_STEP[handover];
  return {
    number: transport.number,
    vehicle: { ...transport.vehicle, id: transport.vehicle_id },
    carrier_org_id: transport.carrier_org_id,
    carrier_name: transport.carrier_name,
    place: { location_id: transport[`${end}_location_id`], name: placeName(transport, end) },
  };
}

export function draftSubjectOf(id: string, { number, vehicle }: SeenJob, handover: StepKind): DraftSubject {
  return {
    slot: proofSlot({ id }, handover),
    vehicle,
    title: `${number} ${handover}`,
    href: proofHref({ id }, handover),
    transport_id: id,
  };
}
