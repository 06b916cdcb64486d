// Where today's answers differ from a release's on purpose. The changelog names each.

const NEW_ACTIONS = ['undo', 'settle'];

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

const squeezed = (text: string) => text.replace(/[\s\0]+/g, ' ').trim();

/** The lines of a release's PDF that today's lacks. */
export function lostLines(before: string[][], now: string[][]) {
  const text = squeezed(now.flat().join(' '));
  const lines = before.flat().map(squeezed);
  return lines.filter(
    (line) => !text.includes(line) && !REWORDED_LINES.some((pattern) => pattern.test(line)),
  );
}

export function withoutNewActions(answer: unknown) {
  return JSON.parse(JSON.stringify(answer), (key, value) =>
    key === 'actions' ? value.filter((action) => !NEW_ACTIONS.includes(action)) : value,
  );
}
