import { describeDamages } from '@yardline/domain/findings';
import { HANDOVER_LABELS } from '@yardline/domain/handover';
import { describeSignOff } from '@yardline/domain/sign-off';
import {
  TRANSPORT_PROBLEM_LABELS,
  TRANSPORT_STATUS_LABELS,
  type TransportStatus,
} from '@yardline/domain/transport';
import { DAMAGE_GROUND_LABELS, SETTLEMENT_LABELS } from '@yardline/domain/transport-handovers';
import type { ActivityLine } from './activity-line';
import type { Events, EventTable, TransportChange, TransportFacts } from './events';
import { editedFields, newEta, STEP_WORDS, undoneInWords } from './transport-words';

const WAY_TO_DELIVERED: TransportStatus[] = ['requested', 'scheduled', 'in_transit', 'delivered'];

/** Of the partners, only the carrier that has the job now will read this line. */
function forCarrier(transport: TransportFacts, line: ActivityLine): ActivityLine {
  return { ...line, partner: transport.carrier_org_id };
}

function stepLine(
  transport: TransportFacts,
  from: TransportStatus,
  to: TransportStatus,
  more?: Partial<ActivityLine>,
): ActivityLine {
  const changes = [{ field: 'status', from: TRANSPORT_STATUS_LABELS[from], to: TRANSPORT_STATUS_LABELS[to] }];
  return forCarrier(transport, { action: 'status_changed', summary: STEP_WORDS[to], changes, ...more });
}

function editLines(edit: TransportChange, summary: string): ActivityLine[] {
  const changes = editedFields(edit);
  return changes.length > 0 ? [forCarrier(edit.record, { action: 'edited', summary, changes })] : [];
}

/** Only the owner reads the line that names the former carrier. The new carrier gets a line of its own. */
function reassignmentLines(edit: TransportChange): ActivityLine[] {
  const { record: transport, before } = edit;
  const changes = editedFields(edit);
  const summary = transport.carrier_name ? `Assigned to ${transport.carrier_name}` : 'Given to an own driver';
  const assigned = forCarrier(transport, { action: 'assigned', summary });
  if (!before.carrier_org_id) return [{ ...assigned, changes }];
  const withdrawn = { action: 'withdrawn', summary: `Withdrawn from ${before.carrier_name}`, changes };
  return transport.carrier_org_id ? [withdrawn, assigned] : [withdrawn];
}

/** A line for the step that was taken, and one for each step before it that nobody recorded. */
function stepsTaken(
  { record, before, author }: Events['transport.loaded'],
  lastNote?: string,
): ActivityLine[] {
  const steps = WAY_TO_DELIVERED.slice(
    WAY_TO_DELIVERED.indexOf(before.status) + 1,
    WAY_TO_DELIVERED.indexOf(record.status) + 1,
  );
  const skipped = `Skipped, and recorded on ${record.delivered_at ? 'arrival' : 'loading'}`;
  const at = record.delivered_at ?? record.loaded_at;
  return steps.map((to, index) =>
    stepLine(record, steps[index - 1] ?? before.status, to, {
      note: to === record.status ? lastNote : skipped,
      at,
      author,
    }),
  );
}

function proofLines({ kind, proof, at, author, carrierId }: Events['transport.proof_added']): ActivityLine[] {
  const { signature, note, photo_ids } = proof;
  const photos = photo_ids.length > 0 && `${photo_ids.length} photo${photo_ids.length === 1 ? '' : 's'}`;
  const summary = [`Proof of ${kind}`, signature && describeSignOff(signature), photos]
    .filter(Boolean)
    .join(' · ');
  return [{ action: 'proof_added', summary, note, at, author, partner: carrierId }];
}

/** What each event of a transport adds to its timeline. */
export const TRANSPORT_LINES: EventTable<ActivityLine, Extract<keyof Events, `transport.${string}`>> = {
  'transport.booked': () => [{ action: 'created', summary: 'Requested', partner: 'all' }],
  'transport.reassigned': reassignmentLines,
  'transport.rescheduled': (edit) => editLines(edit, 'Rescheduled'),
  'transport.edited': (edit) => editLines(edit, 'Details changed'),
  'transport.regrouped': (edit) =>
    editLines(
      edit,
      edit.record.trip_id ? `Added to ${edit.record.trip_number}` : `Taken off ${edit.before.trip_number}`,
    ),
  'transport.driver_set': (edit) => editLines(edit, newEta(edit) ? 'ETA given' : 'Driver details changed'),
  'transport.confirmed': ({ record }) => [
    forCarrier(record, { action: 'confirmed', summary: `Confirmed by ${record.carrier_name}` }),
  ],
  'transport.declined': (edit) => [
    forCarrier(edit.before, {
      action: 'declined',
      summary: `${edit.isLeftBehind ? 'Left behind' : 'Declined'} by ${edit.before.carrier_name ?? edit.before.driver_name}`,
      changes: editedFields(edit),
      note: edit.record.decline_reason,
    }),
  ],
  'transport.scheduled': ({ record, before }) => [stepLine(record, before.status, 'scheduled')],
  'transport.loaded': (step) => stepsTaken(step),
  'transport.delivered': (step) => stepsTaken(step),
  'transport.cancelled': ({ record, before }) => [
    stepLine(record, before.status, 'cancelled', { at: record.cancelled_at, note: record.cancel_reason }),
  ],
  'transport.received': (step) => stepsTaken(step, 'Completed by the inspection on arrival'),
  'transport.step_repeated': ({ record, kind, at, author, isEarliest }) => [
    forCarrier(record, {
      action: 'step_repeated',
      summary: `${HANDOVER_LABELS[kind]} recorded as well`,
      note: isEarliest ? 'This time counts' : 'The earlier time counts',
      at,
      author,
    }),
  ],
  'transport.handover_misfit': ({ text, carrierId }) => [
    { action: 'problem_reported', summary: `Problem: ${text}`, partner: carrierId },
  ],
  'transport.undone': (undo) => [
    stepLine(undo.record, undo.before.status, undo.record.status, {
      summary: undoneInWords(undo),
      note: undo.reason,
    }),
  ],
  'transport.proof_added': proofLines,
  'transport.proof_withdrawn': ({ kind, reason, carrierId }) => [
    { action: 'proof_withdrawn', summary: `Proof of ${kind} withdrawn`, note: reason, partner: carrierId },
  ],
  'transport.damage_flagged': ({ damages, ground, carrierId }) => [
    {
      action: 'damage_flagged',
      summary: `New damage: ${describeDamages(damages)}`,
      note: DAMAGE_GROUND_LABELS[ground],
      partner: carrierId,
    },
  ],
  'transport.damage_settled': ({ outcome, note, carrierId }) => [
    {
      action: 'damage_settled',
      summary: `Damage settled: ${SETTLEMENT_LABELS[outcome]}`,
      note,
      partner: carrierId,
    },
  ],
  'transport.commented': ({ record, note }) => [
    forCarrier(record, { action: 'commented', summary: 'Comment', note }),
  ],
  'transport.problem_reported': ({ kind, note, at, author, carrierId }) => [
    {
      action: 'problem_reported',
      at,
      author,
      summary: `Problem: ${TRANSPORT_PROBLEM_LABELS[kind]}`,
      note,
      // A problem that is reported while there is no carrier is for whoever gets the job.
      partner: carrierId ?? 'all',
    },
  ],
  'transport.problem_resolved': ({ record, note, isOfFormerCarrier }) => [
    {
      action: 'problem_resolved',
      summary: 'Problem resolved',
      note,
      partner: isOfFormerCarrier ? null : record.carrier_org_id,
    },
  ],
  'transport.deleted': () => [{ action: 'deleted', summary: 'Deleted' }],
};
