import { signingStatement } from '@yardline/domain/statement';
import type { ReactNode } from 'react';
import { Notice } from '@/components/notice';
import { SignedFindings } from '@/features/condition/findings-view';
import { PhotoField } from '@/features/photos/photo-field';
import { SignOffField } from '@/features/sign-off/sign-off-field';
import { serverNow } from '@/store/store';
import type { StepProps } from './answers';
import { findingsOf } from './findings';
import { OdometerBox } from './readings-step';
import { needsNewSignature, withSignOff } from './signing';
import { isPhotoMissing, signOffError } from './step-errors';

const NO_OVERVIEW = 'No overview photos. Damage that is found later will have no picture of today beside it.';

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
    <>
      <PhotoField
        walkRound
        draft={draft}
        error={showErrors && isPhotoMissing(filled) ? 'Damage needs a photo' : undefined}
      />
      {form.is_examined && Object.keys(findings.views).length === 0 && <Notice message={NO_OVERVIEW} />}
    </>
  );
  // The pad is shown empty, so that one more stroke cannot renew an old signature. Undoing the change brings it back.
  const isOutdated = needsNewSignature(filled);
  const signature = isOutdated && form.signature ? { ...form.signature, strokes: [] } : form.signature;
  return (
    <>
      {form.is_examined ? (
        <SignedFindings
          record={findings}
          earlier={subject.previous || subject.condition.views ? subject.condition : undefined}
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
          statement={signingStatement(subject.kind, [
            { vehicle: subject.vehicle, as_signed: findings.as_signed },
          ])}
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
