import type { ReactNode } from 'react';
import { SignedFindings } from '@/features/condition/findings-view';
import { PhotoField } from '@/features/photos/photo-field';
import { SignOffField } from '@/features/sign-off/sign-off-field';
import { serverNow } from '@/store/store';
import type { StepProps } from './answers';
import { findingsOf } from './findings';
import { OdometerBox } from './readings-step';
import { needsNewSignature, withSignOff } from './signing';
import { isPhotoMissing, signOffError } from './step-errors';

/** Shows everything that the other party signs for, above the signature. */
export function ReviewStep({
  children,
  isSignedLater,
  ...props
}: StepProps & { children: ReactNode; isSignedLater: boolean }): ReactNode {
  const { draft, filled, showErrors } = props;
  const { form, subject } = filled;
  const findings = findingsOf(filled);
  const photos = (
    <PhotoField
      draft={draft}
      error={showErrors && isPhotoMissing(filled) ? 'Damage needs a photo' : undefined}
    />
  );
  // The pad is shown empty, so that one more stroke cannot renew an old signature. Undoing the change brings it back.
  const isOutdated = needsNewSignature(filled);
  const signature = isOutdated && form.signature ? { ...form.signature, strokes: [] } : form.signature;
  return (
    <>
      {form.is_examined ? (
        <SignedFindings
          record={findings}
          earlier={subject.previous ? subject.condition.damages : undefined}
          photos={photos}
        />
      ) : (
        <>
          <SignedFindings record={{ ...findings, odometer_km: null }} photos={photos} />
          <OdometerBox {...props} />
        </>
      )}
      {children}
      {!isSignedLater && (
        <SignOffField
          value={signature}
          onChange={(next) =>
            draft.change((latest) =>
              withSignOff({ ...filled, form: latest }, next, serverNow().toISOString()),
            )
          }
          error={showErrors && !isOutdated ? signOffError(filled) : undefined}
        />
      )}
    </>
  );
}
