import type { Transport } from './transport';

/** `review` is what can only be decided with the evidence in view. */
export type Remedy =
  'resolve_problem' | 'review' | 'schedule' | 'reassign' | 'reschedule' | 'set_driver' | 'confirm';

type Flagged = Pick<Transport, 'flags' | 'status' | 'problem' | 'eta'>;

/** What a planner does about a transport's flags. There is nothing to do for a late truck that has said when it comes. */
export function remedyOf({ flags, status, problem, eta }: Flagged, now: Date): Remedy | undefined {
  if (flags.includes('problem')) return problem?.kind === 'handover' ? 'review' : 'resolve_problem';
  if (flags.includes('damage')) return 'review';
  // A carrier comes before a new window, because the window is agreed with the carrier.
  if (flags.includes('no_carrier')) return status === 'requested' ? 'schedule' : 'reassign';
  if (flags.includes('late')) {
    if (status !== 'in_transit') return 'reschedule';
    return eta && new Date(eta) > now ? undefined : 'set_driver';
  }
  return flags.includes('unconfirmed') ? 'confirm' : undefined;
}
