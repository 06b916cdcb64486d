import { TRANSPORT_FLAGS, TRANSPORT_PROBLEM_LABELS, type Transport, type TransportFlag } from './transport';
import { gapInWords } from './transport-window';

/** A carrier that has not confirmed this long before the window opens needs a call. */
export const CONFIRM_WITHIN_HOURS = 24;

export const TRANSPORT_FLAG_LABELS: Record<TransportFlag, string> = {
  problem: 'Problem',
  damage: 'Damage',
  late: 'Late',
  no_carrier: 'No carrier',
  unconfirmed: 'Not confirmed',
};

/** Lower is more urgent, and no flag comes last. */
export function urgencyRank({ flags: [worst] }: Pick<Transport, 'flags'>): number {
  return worst ? TRANSPORT_FLAGS.indexOf(worst) : TRANSPORT_FLAGS.length;
}

const withNote = (text: string, note?: string | null): string => (note ? `${text}: ${note}` : text);

/** Once the car is loaded, only the ETA at its destination matters. */
export function latestEta({
  eta,
  loading_eta,
  loaded_at,
}: Pick<Transport, 'eta' | 'loading_eta' | 'loaded_at'>): string | null {
  return !loaded_at && loading_eta && loading_eta > (eta ?? '') ? loading_eta : eta;
}

/** Why a transport carries one of its `flags`, in words. */
export function flagReason(flag: TransportFlag, transport: Transport, now: Date = new Date()): string {
  const { window_start, window_end, problem } = transport;
  switch (flag) {
    case 'problem':
      if (problem?.kind === 'handover' && problem.note) return problem.note;
      return withNote(TRANSPORT_PROBLEM_LABELS[problem?.kind ?? 'other'], problem?.note);
    case 'damage':
      return 'New damage, not settled yet';
    case 'late': {
      const eta = latestEta(transport);
      if (eta && eta > window_end && new Date(window_end) > now) {
        return `Late: expected ${gapInWords(eta, window_end)} after the window`;
      }
      const missed = transport.status === 'in_transit' ? 'delivered' : 'loaded';
      return `Late: not ${missed}, window ended ${gapInWords(now, window_end)} ago`;
    }
    case 'no_carrier':
      if (transport.carrier_org_id) return `No carrier: ${transport.carrier_name} is no longer connected`;
      return transport.declined_at
        ? withNote('Carrier declined', transport.decline_reason)
        : 'No carrier yet';
    case 'unconfirmed': {
      const gap = gapInWords(now, window_start);
      return `Not confirmed, window ${new Date(window_start) > now ? `opens in ${gap}` : `opened ${gap} ago`}`;
    }
  }
}
