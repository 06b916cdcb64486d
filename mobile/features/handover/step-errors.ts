import { AREAS } from '@yardline/domain/findings';
import { isInspectionKind } from '@yardline/domain/handover';
import { DAMAGE_NEEDS_PHOTO } from '@yardline/domain/inspection';
import { signOffSchema } from '@yardline/domain/sign-off';
import { mileageField } from '@yardline/domain/vehicle';
import type { Answers, Filled } from './answers';
import { findingsOf, hasNewDamage } from './findings';
import { readingOf } from './odometer';
import { ratingDoubt, ratingOf } from './ratings';
import { needsNewSignature } from './signing';

export const CHANGED_AFTER_SIGNING = 'Something has changed since it was signed. Ask for a new signature.';

function conditionError(filled: Filled): string | undefined {
  const unanswered = AREAS.filter((area) => !filled.form.new_in.includes(area));
  const doubt = unanswered.map((area) => ratingDoubt(filled, area)).find(Boolean);
  if (doubt) return `${doubt} Say whether anything is new.`;
  return AREAS.every((area) => ratingOf(filled, area)) ? undefined : 'Rate every area, or tap “Rest is OK”';
}

/** An inspection needs both readings. A loading or delivery needs neither. */
export function readingErrors(filled: Filled): { odometer?: string; fuel?: string } {
  const { form, subject } = filled;
  const isRequired = isInspectionKind(subject.kind);
  const reading = readingOf(filled).odometer_km;
  const fuel = isRequired && form.fuel_pct === null ? 'Choose the fuel or charge level' : undefined;
  if (reading === null) return { odometer: isRequired ? 'Enter the odometer reading' : undefined, fuel };
  if (Number.isNaN(reading)) return { odometer: 'Enter a whole number', fuel };
  return { odometer: mileageField.safeParse(reading).error?.issues[0]?.message, fuel };
}

export function isPhotoMissing(filled: Filled): boolean {
  return filled.photos.length === 0 && hasNewDamage(findingsOf(filled));
}

export function signOffError(filled: Filled): string | undefined {
  if (needsNewSignature(filled)) return CHANGED_AFTER_SIGNING;
  return signOffSchema.nullable().safeParse(filled.form.signature).error?.issues[0]?.message;
}

/** Why the user cannot go on. An earlier step counts too, since what is known of the car may have changed. */
export function firstError(filled: Filled): { step: Answers['step']; message: string } | undefined {
  const { step: reached, is_examined } = filled.form;
  const checks: [Answers['step'], string | undefined][] = [
    [1, is_examined ? conditionError(filled) : undefined],
    [is_examined ? 2 : 3, Object.values(readingErrors(filled)).find(Boolean)],
    [3, isPhotoMissing(filled) ? DAMAGE_NEEDS_PHOTO : signOffError(filled)],
  ];
  const [step, message] = checks.find(([at, error]) => at <= reached && error) ?? [];
  return step && message ? { step, message } : undefined;
}
