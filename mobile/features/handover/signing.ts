import { describeDamage } from '@yardline/domain/findings';
import type { SignOff } from '@yardline/domain/sign-off';
import type { Answers, Filled } from './answers';
import { findingsOf } from './findings';

/** All that stands above the signature, as text. Known damage counts as it reads, since the server may rename it. */
function contentOf(filled: Filled): string {
  const { kind, vehicle, previous, terms } = filled.subject;
  const { items, as_signed: changes, odometer_km, fuel_pct, photo_ids } = findingsOf(filled);
  return JSON.stringify([
    [kind, vehicle.id, vehicle.plate, vehicle.vin, terms],
    [items, odometer_km, fuel_pct, photo_ids, filled.form.note ?? ''],
    changes && [
      [previous?.id, changes.distance_km, changes.newly_missing],
      changes.new_damages.map((damage) => [describeDamage(damage), damage.note, damage.photo_ids]),
      changes.known_damages.map(describeDamage).sort(),
      changes.repaired_damages.map(describeDamage).sort(),
    ],
  ]);
}

function strokesOf(signature: SignOff | null): string | null {
  return signature?.outcome === 'signed' && signature.strokes.length > 0
    ? JSON.stringify(signature.strokes)
    : null;
}

/** New strokes are for what the form shows now. Strokes that were drawn before stay bound to what it showed then. */
export function withSignOff(filled: Filled, signature: SignOff | null, at: string): Answers {
  const { form } = filled;
  const strokes = strokesOf(signature);
  if (!strokes || strokes === form.signed?.strokes) return { ...form, signature };
  return { ...form, signature, signed: { strokes, content: contentOf(filled), at } };
}

/** A signature must not end up under something that the signer never saw. */
export function needsNewSignature(filled: Filled): boolean {
  return strokesOf(filled.form.signature) !== null && filled.form.signed?.content !== contentOf(filled);
}

/** When the signature that still stands was drawn. */
export function signedAt(filled: Filled): string | undefined {
  const { signature, signed } = filled.form;
  return strokesOf(signature) !== null && !needsNewSignature(filled) ? signed?.at : undefined;
}
