import type { ReactNode } from 'react';
import { DetailRow, Rows } from '@/components/rows';
import { Changes, Checklist, Damages } from '@/features/condition/findings-view';
import { PhotoField } from '@/features/photos/photo-field';
import { SignOffField } from '@/features/sign-off/sign-off-field';
import { formatKm } from '@/format/numbers';
import type { StepProps } from './answers';
import { findingsOf } from './findings';
import { withSignOff } from './signing';
import { isPhotoMissing, signOffError } from './step-errors';

/** Shows everything that the other party signs for, above the signature. */
export function ReviewStep({
  draft,
  vehicle,
  showErrors,
  children,
}: StepProps & { children: ReactNode }): ReactNode {
  const { form } = draft;
  const previous = vehicle.last_inspection;
  const findings = findingsOf(form, draft.photos, previous);
  return (
    <>
      <Changes findings={findings} previous={previous} />
      <PhotoField
        draft={draft}
        error={showErrors && isPhotoMissing(draft) ? 'Damage needs a photo' : undefined}
      />
      <Damages findings={findings} previous={previous} />
      <Checklist items={findings.items} />
      <Rows>
        <DetailRow label="Odometer" value={formatKm(findings.odometer_km)} />
        <DetailRow label="Fuel or charge" value={`${form.fuel_pct}%`} />
      </Rows>
      {children}
      <SignOffField
        allowRefused
        value={form.signature}
        onChange={(signature) => draft.change((answers) => withSignOff(answers, signature))}
        error={showErrors ? signOffError(form) : undefined}
      />
    </>
  );
}
