import type { StepKind } from '@yardline/domain/handover';
import type { Transport } from '@yardline/domain/transport';
import { transportChanges } from '@yardline/domain/transport-changes';
import type { TransportPatch } from '@yardline/domain/transport-input';
import { momentInWords } from '@yardline/domain/transport-window';
import { useEditTransportMutation } from '../api';
import { useSaveUnlessConflict } from '../save-unless-conflict';
import { changeInWords } from '../wording';
import { HANDOVER_STEPS } from './handover';

/** A handover states which vehicle went from where to where. A change to anything else does not affect it. */
const HANDOVER_FIELDS = ['vehicle', 'from', 'to'];

type Details = Pick<TransportPatch, 'occurred_at' | 'proof'>;

/** A question for the user, if the vehicle or the route is no longer the one that they saw. */
export function vehicleOrRouteConflict(seen: Transport, latest: Transport): Error | null {
  const changes = transportChanges(seen, latest).filter(({ field }) => HANDOVER_FIELDS.includes(field));
  const question = 'Not saved: it has been changed meanwhile. Is this still right?';
  return changes.length > 0 ? new Error([question, ...changes.map(changeInWords)].join('\n')) : null;
}

/** The server keeps the time that was recorded first, so a user who entered another must be told. */
function timeConflict(handover: StepKind, latest: Transport, { occurred_at }: Details): Error | null {
  const { at, done } = HANDOVER_STEPS[handover];
  const recorded = latest[at];
  if (!recorded || !occurred_at || recorded === occurred_at) return null;
  const time = momentInWords(recorded, latest.timezone);
  return new Error(`Not saved: it is already marked ${done} on ${time}, and that time stays.`);
}

/** Marks a transport loaded or delivered. If somebody else has changed it, `onLatest` gets the newest version. */
export function useHandover(
  handover: StepKind,
  onLatest: (latest: Transport) => void,
): (seen: Transport, details: Details) => Promise<void> {
  const { status } = HANDOVER_STEPS[handover];
  const [edit] = useEditTransportMutation();
  const saveUnlessConflict = useSaveUnlessConflict();

  return (seen, details) =>
    saveUnlessConflict(
      seen,
      ({ id, version }) => edit({ id, version, status, ...details }).unwrap(),
      (before, latest) => {
        onLatest(latest);
        return vehicleOrRouteConflict(before, latest) ?? timeConflict(handover, latest, details);
      },
    );
}
