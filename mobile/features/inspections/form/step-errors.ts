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

export function lacksPhoto({ form, photos }: StepProps['draft']): boolean {
  return photos.length === 0 && needsPhoto(Object.values(form.ratings).map((rating) => ({ rating })));
}

const CHANGED = 'The findings changed after signing. Clear the pad and have it signed again.';

export function signOffError(form: Answers): string | undefined {
  const gap = signOffSchema.nullable().safeParse(form.signature).error?.issues[0]?.message;
  return gap ?? (changedSinceSigning(form) ? CHANGED : undefined);
}

/** What keeps the inspector on the present step. */
export function obstacleOf(draft: StepProps['draft']): string | undefined {
  const { form } = draft;
  if (form.step === 1)
    return AREAS.every((area) => form.ratings[area]) ? undefined : 'Rate every area, or tap “Rest is OK”';
  if (form.step === 2) return Object.values(readingErrors(form)).find(Boolean);
  return lacksPhoto(draft) ? DAMAGE_NEEDS_PHOTO : signOffError(form);
}
