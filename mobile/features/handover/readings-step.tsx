import { isInspectionKind } from '@yardline/domain/handover';
import { DAMAGE_NEEDS_PHOTO } from '@yardline/domain/inspection';
import { useState, type ReactNode } from 'react';
import { Options } from '@/components/form/options';
import { TextBox } from '@/components/form/text-box';
import { PhotoField } from '@/features/photos/photo-field';
import { formatKm } from '@/format/numbers';
import type { StepProps } from './answers';
import { isPhotoMissing, readingErrors } from './step-errors';

const FUEL_LEVELS = [0, 10, 25, 50, 75, 100].map((level) => ({ value: String(level), label: `${level}%` }));

export function OdometerBox({ draft, filled, showErrors }: StepProps): ReactNode {
  const { kind, mileage_km } = filled.subject;
  const { odometer } = filled.form;
  // Text that the user comes back to is checked at once. Text that is being typed may be on its way to a number.
  const [cameBackTo] = useState(odometer);
  const isChecked = showErrors || (odometer !== '' && odometer === cameBackTo);
  const lastReading = mileage_km === null ? undefined : `Last reading: ${formatKm(mileage_km)}`;
  return (
    <TextBox
      inputMode="numeric"
      maxLength={20}
      autoFocus={isInspectionKind(kind) && cameBackTo === ''}
      label={isInspectionKind(kind) ? 'Odometer (km)' : 'Odometer in km (optional)'}
      hint={isInspectionKind(kind) ? lastReading : "A record only: it does not change the vehicle's mileage."}
      value={odometer}
      onChange={(typed) => draft.change({ odometer: typed })}
      error={isChecked ? readingErrors(filled).odometer : undefined}
    />
  );
}

export function ReadingsStep(props: StepProps): ReactNode {
  const { draft, filled, showErrors } = props;
  return (
    <>
      <OdometerBox {...props} />
      <Options
        label={isInspectionKind(filled.subject.kind) ? 'Fuel or charge' : 'Fuel or charge (optional)'}
        choices={FUEL_LEVELS}
        value={filled.form.fuel_pct?.toString()}
        onChange={(level) => draft.change({ fuel_pct: Number(level) })}
        error={showErrors ? readingErrors(filled).fuel : undefined}
      />
      <PhotoField draft={draft} hint={isPhotoMissing(filled) ? DAMAGE_NEEDS_PHOTO : undefined} />
    </>
  );
}
