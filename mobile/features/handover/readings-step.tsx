import { isInspectionKind } from '@yardline/domain/handover';
import { DAMAGE_NEEDS_PHOTO } from '@yardline/domain/inspection';
import { ODOMETER_UNITS } from '@yardline/domain/odometer';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldFrame } from '@/components/form/field-frame';
import { Options } from '@/components/form/options';
import { TextBox } from '@/components/form/text-box';
import { layout } from '@/constants/theme';
import { PhotoField } from '@/features/photos/photo-field';
import type { StepProps } from './answers';
import { formatInUnit, unitOf } from './odometer';
import { isPhotoMissing, readingErrors } from './step-errors';

const FUEL_LEVELS = [0, 10, 25, 50, 75, 100].map((level) => ({ value: String(level), label: `${level}%` }));

const UNIT_NAMES = { km: 'km', mi: 'miles' } as const;
const UNITS = ODOMETER_UNITS.map((value) => ({ value, label: UNIT_NAMES[value] }));

export function OdometerBox({ draft, filled, showErrors }: StepProps): ReactNode {
  const { kind, mileage_km } = filled.subject;
  const { odometer } = filled.form;
  // Text that the user comes back to is checked at once. Text that is being typed may be on its way to a number.
  const [cameBackTo] = useState(odometer);
  const isChecked = showErrors || (odometer !== '' && odometer === cameBackTo);
  const error = isChecked ? readingErrors(filled).odometer : undefined;
  const unit = unitOf(filled);
  const lastReading = mileage_km === null ? undefined : `Last reading: ${formatInUnit(mileage_km, unit)}`;
  const label = isInspectionKind(kind)
    ? `Odometer (${UNIT_NAMES[unit]})`
    : `Odometer in ${UNIT_NAMES[unit]} (optional)`;
  return (
    <FieldFrame
      label={label}
      hint={isInspectionKind(kind) ? lastReading : "A record only: it does not change the vehicle's mileage."}
      error={error}
    >
      <View style={layout.row}>
        <TextBox
          hideLabel
          inputMode="numeric"
          maxLength={20}
          autoFocus={isInspectionKind(kind) && cameBackTo === ''}
          label={label}
          aria-invalid={error !== undefined}
          value={odometer}
          onChange={(typed) => draft.change({ odometer: typed, odometer_unit: unit })}
          style={layout.fill}
        />
        <Options
          hideLabel
          label="Unit of distance"
          choices={UNITS}
          value={unit}
          onChange={(odometer_unit) => draft.change({ odometer_unit })}
          style={styles.units}
        />
      </View>
    </FieldFrame>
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
      <PhotoField walkRound draft={draft} hint={isPhotoMissing(filled) ? DAMAGE_NEEDS_PHOTO : undefined} />
    </>
  );
}

const styles = StyleSheet.create({ units: { width: 136 } });
