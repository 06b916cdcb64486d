import { AREAS } from '@yardline/domain/findings';
import { DAMAGE_NEEDS_PHOTO, needsPhoto } from '@yardline/domain/inspection';
import { signOffSchema } from '@yardline/domain/sign-off';
import { mileageField } from '@yardline/domain/vehicle';
import type { Answers, StepProps } from './answers';
import { changedSinceSigning } from './signing';

export function readingErrors({ odometer_km, fuel_pct }: Answers): { odometer?: string; fuel?: string } {
  return {
    odometer:
      odometer_km === null
        ? 'Enter the odometer reading'
        : mileageField.safeParse(odometer_km).error?.issues[0]?.message,
    fuel: fuel_pct === null ? 'Choose the fuel or charge level' : undefined,
  };
}

export function isPhotoMissing({ form, photos }: StepProps['draft']): boolean {
  return photos.length === 0 && needsPhoto(Object.values(form.ratings).map((rating) => ({ rating })));
}

const CHANGED_AFTER_SIGNING = 'The findings changed after signing. Clear the pad and have it signed again.';

export function signOffError(form: Answers): string | undefined {
  const invalid = signOffSchema.nullable().safeParse(form.signature).error?.issues[0]?.message;
  return invalid ?? (changedSinceSigning(form) ? CHANGED_AFTER_SIGNING : undefined);
}

/** Why the inspector cannot go on from the current step. */
export function stepError(draft: StepProps['draft']): string | undefined {
  const { form } = draft;
  if (form.step === 1)
    return AREAS.every((area) => form.ratings[area]) ? undefined : 'Rate every area, or tap “Rest is OK”';
  if (form.step === 2) return Object.values(readingErrors(form)).find(Boolean);
  return isPhotoMissing(draft) ? DAMAGE_NEEDS_PHOTO : signOffError(form);
}
