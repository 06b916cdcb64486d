import type { Handover, StepKind } from '@yardline/domain/handover';
import { describeSignOff } from '@yardline/domain/sign-off';
import type { TransportDetail } from '@yardline/domain/transport';
import type { TransportHandovers } from '@yardline/domain/transport-handovers';
import { punctuality } from '@yardline/domain/transport-window';
import { plural } from '@/format/numbers';
import type { TimeFormat } from '@/format/time';
import { joined } from '@/format/words';
import { driverOf } from '../wording';
import { recordsAtEnds } from './evidence';

export interface Milestone {
  title: string;
  /** The actual time once reached, and until then the plan. */
  detail: string;
  state: 'reached' | 'current' | 'ahead' | 'stopped';
  /** Set when the actual time was after the window. */
  deviation?: string;
  /** Set when something was found wrong with the car at this step. */
  finding?: string;
}

function findingOf(records: readonly Handover[]): string | undefined {
  const count = records.flatMap(({ new_damages }) => new_damages).length;
  const isMissing = records.some(({ newly_missing }) => newly_missing.length > 0);
  return joined(count > 0 && plural(count, 'new damage'), isMissing && 'Something is missing') || undefined;
}

export function milestonesOf(
  transport: TransportDetail,
  evidence: TransportHandovers | undefined,
  format: TimeFormat,
): Milestone[] {
  const { created_at, scheduled_at, confirmed_at, loaded_at, delivered_at, cancelled_at, eta } = transport;
  const { atLoading, onArrival } = recordsAtEnds(transport, evidence);
  const step = (title: string, at: string | null, plan: string, ...notes: (string | null)[]): Milestone =>
    at
      ? { title, state: 'reached', detail: joined(format.dateTime(at), ...notes) }
      : { title, state: 'ahead', detail: plan };

  function handover(title: string, kind: StepKind, at: string | null, plan: string): Milestone {
    const records = [...atLoading, ...onArrival].filter((record) => record.kind === kind);
    const finding = findingOf(records);
    if (at && kind === 'loading' && transport.loading_inferred)
      return { title, state: 'reached', detail: 'Nobody recorded when', finding };
    const proofs = transport.proofs.filter((proof) => proof.handover === kind && proof.standing === 'counts');
    const signature = proofs.find((proof) => proof.signature)?.signature;
    const photos = proofs.flatMap(({ photo_ids }) => photo_ids).length;
    const otherTimes = records
      .filter(
        ({ standing, performed_at }) =>
          at && standing === 'counts' && format.dateTime(performed_at) !== format.dateTime(at),
      )
      .map(
        ({ recorded_by_name, performed_at }) =>
          `${recorded_by_name} recorded ${format.dateTime(performed_at)}`,
      );
    const timing = at && punctuality(transport, at);
    const isLate = at !== null && at > transport.window_end;
    const milestone = step(
      title,
      at,
      plan,
      isLate ? null : timing,
      signature ? describeSignOff(signature) : null,
      photos > 0 ? plural(photos, 'photo') : null,
      ...otherTimes,
    );
    return { ...milestone, finding, deviation: timing && isLate ? timing : undefined };
  }

  const arrival = evidence?.arrival;
  const steps = [
    step('Requested', created_at, ''),
    step('Scheduled', scheduled_at, 'Not yet', driverOf(transport)),
    ...(confirmed_at || transport.awaits_confirmation
      ? [step('Confirmed', confirmed_at, `Waiting for ${transport.carrier_name}`)]
      : []),
    handover('Loaded', 'loading', loaded_at, `Planned from ${format.dateTime(transport.window_start)}`),
    handover(
      'Delivered',
      'delivery',
      delivered_at,
      eta ? `Expected ${format.dateTime(eta)}` : `Planned by ${format.dateTime(transport.window_end)}`,
    ),
    ...(arrival
      ? [
          {
            ...step('Inspected', arrival.performed_at, '', arrival.recorded_by_name),
            finding: findingOf([arrival]),
          },
        ]
      : []),
  ];
  const reached = steps.filter(({ state }) => state === 'reached');
  const latest = reached.at(-1);
  // The flag outlives the record that raised it, and is known before the records have loaded.
  if (latest && transport.flags.includes('damage') && !reached.some(({ finding }) => finding))
    latest.finding = 'Damage reported';
  if (cancelled_at) {
    return [
      ...reached,
      { ...step('Cancelled', cancelled_at, '', transport.cancel_reason), state: 'stopped' },
    ];
  }
  return steps.map((milestone) =>
    milestone === latest && !delivered_at ? { ...milestone, state: 'current' } : milestone,
  );
}
