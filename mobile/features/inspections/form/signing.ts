import { AREAS } from '@yardline/domain/findings';
import type { SignOff } from '@yardline/domain/sign-off';
import type { Answers } from './answers';

function signedFindings({ ratings, notes, found, repaired, odometer_km, fuel_pct }: Answers): string {
  const areas = AREAS.map((area) => [ratings[area], notes[area] ?? '']);
  return JSON.stringify([areas, found, [...repaired].sort(), odometer_km, fuel_pct]);
}

export function withSignOff(form: Answers, signature: SignOff | null): Answers {
  const strokes = signature?.outcome === 'signed' ? JSON.stringify(signature.strokes) : undefined;
  if (!strokes || strokes === form.signed?.strokes) return { ...form, signature };
  return { ...form, signature, signed: { strokes, findings: signedFindings(form) } };
}

/** A signature must not end up under findings that the signer never saw. */
export function changedSinceSigning(form: Answers): boolean {
  return form.signature?.outcome === 'signed' && form.signed?.findings !== signedFindings(form);
}
