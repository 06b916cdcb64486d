import type { Handover, Transport } from '@yardline/domain/transport';
import { transportChanges } from '@yardline/domain/transport-changes';
import type { TransportPatch } from '@yardline/domain/transport-input';
import { momentInWords } from '@yardline/domain/transport-window';
import { failureOf } from '@/store/failure';
import { useEditTransportMutation, useLazyTransportQuery } from '../api';
import { changeInWords } from '../wording';
import { HANDOVER_STEPS } from './handover';

/** What a handover attests: which vehicle went from where to where. */
const ATTESTED = ['vehicle', 'from', 'to'];

type Details = Pick<TransportPatch, 'occurred_at' | 'proof'>;

/** Throws a question that names the change, if there is one in what a handover attests. */
export function demandAsSeen(seen: Transport, latest: Transport): void {
  const theirs = transportChanges(seen, latest).filter((change) => ATTESTED.includes(change.field));
  const question = 'Not saved: it has been changed meanwhile. Is this still right?';
  if (theirs.length > 0) throw new Error([question, ...theirs.map(changeInWords)].join('\n'));
}

/**
 * Loads or delivers a transport as the user saw it. If what that attests has changed since, it saves nothing and
 * rejects with a question that names the change. `onLatest` gets the transport as it is by then.
 */
export function useHandover(
  handover: Handover,
  onLatest?: (latest: Transport) => void,
): (seen: Transport, details: Details) => Promise<void> {
  const { status, at, done } = HANDOVER_STEPS[handover];
  const [edit] = useEditTransportMutation();
  const [read] = useLazyTransportQuery();

  return async function record(seen, details): Promise<void> {
    const { id, version } = seen;
    try {
      await edit({ id, version, status, ...details }).unwrap();
    } catch (error) {
      if (failureOf(error).code !== 'stale_version') throw error;
      const latest = await read(id).unwrap();
      if (latest.version === version) throw error;
      onLatest?.(latest);
      demandAsSeen(seen, latest);
      const recorded = latest[at];
      if (recorded && details.occurred_at && recorded !== details.occurred_at) {
        const time = momentInWords(recorded, latest.timezone);
        throw new Error(`Not saved: it is already marked ${done} on ${time}, and that time stays.`);
      }
      return record(latest, details);
    }
  };
}
