import { kmFromMiles, milesFromKm, type OdometerUnit, type Reading } from '@yardline/domain/odometer';
import { readWholeNumber } from '@/components/form/text-box';
import { formatNumber } from '@/format/numbers';
import type { Filled } from './answers';

/** The user's choice, else that of the car's last reading. A reading that was typed without a unit is in km. */
export function unitOf({ form, subject }: Filled): OdometerUnit {
  return form.odometer_unit ?? (form.odometer === '' && subject.condition.reads_miles ? 'mi' : 'km');
}

/** Null while nothing is typed, and NaN for anything but a whole number. */
export function readingOf(filled: Filled): { [Field in keyof Reading]-?: number | null } {
  const typed = readWholeNumber(filled.form.odometer);
  return typed !== null && unitOf(filled) === 'mi'
    ? { odometer_km: kmFromMiles(typed), odometer_mi: typed }
    : { odometer_km: typed, odometer_mi: null };
}

export function formatInUnit(km: number, unit: OdometerUnit): string {
  return `${formatNumber(unit === 'mi' ? milesFromKm(km) : km)} ${unit}`;
}
