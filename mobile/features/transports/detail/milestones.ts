import { describeSignOff } from '@yardline/domain/sign-off';
import type { StepKind } from '@yardline/domain/handover';
import type { TransportDetail } from '@yardline/domain/transport';
import { punctuality } from '@yardline/domain/transport-window';
import { plural } from '@/format/numbers';
import type { TimeFormat } from '@/format/time';
import { joined } from '@/format/words';
import { driverOf } from '../wording';

export interface Milestone {
  title: string;
  /** The actual time once reached, and until then the plan. */
  detail: string;
  state: 'reached' | 'current' | 'ahead' | 'stopped';
  /** Set when the actual time missed the window. */
  deviation?: string;
}

export function milestonesOf(transport: TransportDetail, format: TimeFormat): Milestone[] {
  const { created_at, scheduled_at, confirmed_at, loaded_at, delivered_at, cancelled_at, eta } = transport;
  const step = (title: string, at: string | null, plan: string, ...notes: (string | null)[]): Milestone =>
    at
      ? { title, state: 'reached', detail: joined(format.dateTime(at), ...notes) }
      : { title, state: 'ahead', detail: plan };

  function handover(title: string, name: StepKind, at: string | null, plan: string): Milestone {
    const proof = transport.proofs.find((stored) => stored.handover === name);
    const timing = at && punctuality(transport, at);
    const isOnTime = timing === 'on time';
    const milestone = step(
      title,
      at,
      plan,
      isOnTime ? timing : null,
      proof?.signature ? describeSignOff(proof.signature) : null,
      proof?.photo_ids.length ? plural(proof.photo_ids.length, 'photo') : null,
    );
    return { ...milestone, deviation: timing && !isOnTime ? timing : undefined };
  }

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
  ];
  const reached = steps.filter(({ state }) => state === 'reached');
  if (cancelled_at) {
    return [
      ...reached,
      { ...step('Cancelled', cancelled_at, '', transport.cancel_reason), state: 'stopped' },
    ];
  }
  return steps.map((milestone) =>
    milestone === reached.at(-1) && !delivered_at ? { ...milestone, state: 'current' } : milestone,
  );
}
