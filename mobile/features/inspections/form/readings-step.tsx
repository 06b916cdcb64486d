import { DAMAGE_NEEDS_PHOTO } from '@yardline/domain/inspection';
import type { ReactNode } from 'react';
import { Options } from '@/components/form/options';
import { NumberBox } from '@/components/form/text-box';
import { PhotoField } from '@/features/photos/photo-field';
import { formatKm } from '@/format/numbers';
import type { StepProps } from './answers';
import { isPhotoMissing, readingErrors } from './step-errors';

const FUEL_LEVELS = [0, 10, 25, 50, 75, 100].map((level) => ({ value: String(level), label: `${level}%` }));

export function ReadingsStep({ draft, vehicle, showErrors }: StepProps): ReactNode {
  const { form, change } = draft;
  const errors = showErrors ? readingErrors(form) : {};
  return (
    <>
      <NumberBox
        label="Odometer (km)"
        hint={vehicle.mileage_km === null ? undefined : `Last reading: ${formatKm(vehicle.mileage_km)}`}
        value={form.odometer_km}
        onChange={(odometer_km) => change({ odometer_km })}
        error={errors.odometer}
      />
      <Options
        label="Fuel or charge"
        choices={FUEL_LEVELS}
        value={form.fuel_pct?.toString()}
        onChange={(level) => change({ fuel_pct: Number(level) })}
        error={errors.fuel}
      />
      <PhotoField draft={draft} hint={isPhotoMissing(draft) ? DAMAGE_NEEDS_PHOTO : undefined} />
    </>
  );
}
