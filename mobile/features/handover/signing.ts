import { describeDamage } from '@yardline/domain/findings';
import type { SignOff, Strokes } from '@yardline/domain/sign-off';
import type { Answers, Filled } from './answers';
import { findingsOf } from './findings';

/** All that stands above the signature, as text. Known damage counts as it reads, since the server may rename it. */
function contentOf(filled: Filled): string {
  const { kind, vehicle, previous, terms } = filled.subject;
  const {
    items,
    damages,
    as_signed: changes,
    odometer_km,
    odometer_mi,
    fuel_pct,
    photo_ids,
  } = findingsOf(filled);
  return JSON.stringify([
    [kind, vehicle.id, vehicle.plate, vehicle.vin, terms],
    [items, odometer_km, odometer_mi, fuel_pct, photo_ids, filled.form.note ?? ''],
    changes && [
      [previous?.id, changes.distance_km, changes.newly_missing, changes.without_history],
      damages
        .filter(({ known }) => !known)
        .map((damage) => [describeDamage(damage), damage.note, damage.photo_ids]),
      changes.known_damages.map(describeDamage).sort(),
      changes.repaired_damages.map(describeDamage).sort(),
    ],
  ]);
}

const strokesOf = (signature: SignOff | null): Strokes =>
  signature?.outcome === 'signed' ? signature.strokes : [];

/** Binds the form's signature to what the form shows now. */
export function signedAsShown(filled: Filled, at: string): Answers {
  return { ...filled.form, signed: { content: contentOf(filled), at } };
}

/** Only drawing signs. Strokes that come back after another choice stay bound to what was shown when they were drawn. */
export function withSignOff(filled: Filled, signature: SignOff | null, at: string): Answers {
  const before = filled.form.signature;
  const strokesShown = needsNewSignature(filled) ? 0 : strokesOf(before).length;
  const isDrawn = before?.outcome === 'signed' && strokesOf(signature).length > strokesShown;
  const form = { ...filled.form, signature };
  return isDrawn ? signedAsShown({ ...filled, form }, at) : form;
}

/** A signature must not end up under something that the signer never saw. */
export function needsNewSignature(filled: Filled): boolean {
  return strokesOf(filled.form.signature).length > 0 && filled.form.signed?.content !== contentOf(filled);
}

/** When the signature that still stands was drawn. */
export function signedAt(filled: Filled): string | undefined {
  const { signature, signed } = filled.form;
  return strokesOf(signature).length > 0 && !needsNewSignature(filled) ? signed?.at : undefined;
}

/**
 * The time of an inspection whose signed draft has waited, so that it does not overrule what has happened since. Not
 * before an inspection that one of its cars was compared with: it would then repair nothing that that one found.
 */
export function timeOfSigning(signed: Filled, cars: Filled[] = [signed]): string | undefined {
  const at = signedAt(signed);
  return at && cars.every(({ subject }) => at > (subject.previous?.performed_at ?? '')) ? at : undefined;
}
