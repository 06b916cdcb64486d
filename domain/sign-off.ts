import * as z from 'zod';
import { requiredText, textField, wholeNumber } from './fields';

/** A signature is drawn in this box, whatever the size of the pad, so that it scales to a screen or a page. */
export const SIGNATURE_BOX = { width: 600, height: 240 } as const;
export const SIGNATURE_MAX_POINTS = 4000;

const TOO_DETAILED = `A signature has at most ${SIGNATURE_MAX_POINTS} points`;

const pointSchema = z.tuple([wholeNumber(0, SIGNATURE_BOX.width), wholeNumber(0, SIGNATURE_BOX.height)]);

/** The points are counted before any is read, so that a huge drawing is refused quickly. */
const strokesSchema = z.preprocess(
  (strokes: [number, number][][], context) => {
    if (Array.isArray(strokes) && strokes.flat().length > SIGNATURE_MAX_POINTS)
      context.addIssue(TOO_DETAILED);
    return strokes;
  },
  z
    .array(z.array(pointSchema).min(1), 'Ask for a signature')
    .min(1, 'Ask for a signature')
    .max(SIGNATURE_MAX_POINTS, TOO_DETAILED),
);
export type Strokes = z.infer<typeof strokesSchema>;

/** What the other party did at a handover. It closes an inspection or a transport's proof. */
export const signOffSchema = z.discriminatedUnion(
  'outcome',
  [
    z.object({
      outcome: z.literal('signed'),
      name: requiredText(120, 'Enter the name of the person who signs'),
      strokes: strokesSchema,
      /** The sentence that stood above the pad. */
      statement: textField(400).optional(),
    }),
    z.object({ outcome: z.literal('nobody_present') }),
    z.object({ outcome: z.literal('refused'), name: textField(120).optional() }),
  ],
  'Choose signed, nobody_present or refused',
);
export type SignOff = z.infer<typeof signOffSchema>;

export const SIGN_OFF_LABELS: Record<SignOff['outcome'], string> = {
  signed: 'Signed',
  nobody_present: 'Nobody present',
  refused: 'Refused to sign',
};

export function describeSignOff(signOff: SignOff): string {
  if (signOff.outcome === 'signed') return `Signed by ${signOff.name}`;
  if (signOff.outcome === 'refused' && signOff.name) return `${signOff.name} refused to sign`;
  return SIGN_OFF_LABELS[signOff.outcome];
}

/** SVG path data in the signature box. Stroke it with round caps, so that a single point shows as a dot. */
export function signaturePath(strokes: Strokes): string {
  return strokes.map((stroke) => `M${stroke.map(([x, y]) => `${x} ${y}`).join('L')}l0.01 0`).join('');
}
