// Where today's answers differ from a release's on purpose. The changelog names each.

/** Lines of 0.1's PDFs that are now worded or placed differently. */
const REWORDED_LINES = [
  /Page \d+ of \d+$/,
  /^(Damage map|Sign-off|No damage is marked\.|Since the previous inspection|This is the first inspection .*)$/,
  // A first inspection's damage is now labelled New.
  /^\d+ (?!New|Known)\D+: /,
  // An inferred loading has no time, and the inspection on arrival takes the place of a missing proof.
  /^(Loaded .* \(\d+ days late\)|Proof of delivery|None on record\.)$/,
  // A proof is dated by its step, and says apart when the server received it.
  /^Recorded /,
  // A photo that the inspection does not list is shown apart, and so is a doubt about the odometer.
  /^(Photos \(1\)|Photo 1|No earlier photo of damage here|Odometer .* \(lower than .*)$/,
];

/** Where a PDF of 0.1 printed a box, it now prints the character. */
const squeezed = (text: string) => text.replace(/[\s\0\p{Script=Han}]+/gu, ' ').trim();

/** The lines of a release's PDF that today's lacks. */
export function lostLines(before: string[][], now: string[][]) {
  const text = squeezed(now.flat().join(' '));
  const lines = before.flat().map(squeezed);
  return lines.filter(
    (line) => !text.includes(line) && !REWORDED_LINES.some((pattern) => pattern.test(line)),
  );
}

/** What a user may do since 0.2, by the record that offers it. Each comes last among that user's actions. */
function newActionsOn(record: any, { org_id, role }: { org_id: string; role: string }): string[] {
  if (record.status === 'submitted' && record.supplier_org_id === org_id) return ['withdraw'];
  if (record.status === 'paid' && record.issuer_org_id === org_id) return ['mark_unpaid'];
  const hasTakenStep = record.loaded_at || (record.cancelled_at && 'window_start' in record);
  return hasTakenStep && ['admin', 'planner'].includes(role) ? ['undo'] : [];
}

/** A stored answer, with the actions that its records have gained for this reader. */
export function withNewActions(answer: object, reader: { org_id: string; role: string }) {
  return JSON.parse(JSON.stringify(answer), (_, value) =>
    value?.actions ? { ...value, actions: [...value.actions, ...newActionsOn(value, reader)] } : value,
  );
}
