const DAY_MS = 86_400_000;
/** More than a car drives in one day, or per day over a longer time. A mistyped digit usually exceeds both. */
export const FIRST_DAY_KM = 2000;
const FURTHER_DAY_KM = 300;
const UNDATED_KM = 100_000;

export interface LastReading {
  mileage_km: number | null;
  /** When it was read, if that is known. */
  at: string | null;
}

export type OdometerDoubt = 'lower' | 'far_above';

/** Why a person should confirm this reading, or null when it is plausible. */
export function odometerDoubt(reading: number, last: LastReading, now: Date): OdometerDoubt | null {
  if (last.mileage_km === null) return null;
  if (reading < last.mileage_km) return 'lower';
  const days = last.at === null ? null : Math.max(0, now.getTime() - Date.parse(last.at)) / DAY_MS;
  const plausible = days === null ? UNDATED_KM : FIRST_DAY_KM + days * FURTHER_DAY_KM;
  return reading - last.mileage_km > plausible ? 'far_above' : null;
}

export const ODOMETER_UNITS = ['km', 'mi'] as const;
export type OdometerUnit = (typeof ODOMETER_UNITS)[number];

const KM_PER_MILE = 1.609344;

export const kmFromMiles = (miles: number): number => Math.round(miles * KM_PER_MILE);
export const milesFromKm = (km: number): number => Math.round(km / KM_PER_MILE);

export interface Reading {
  odometer_km?: number | null;
  /** The reading as it was read, on an odometer that shows miles. */
  odometer_mi?: number | null;
}

export const MILES_DIFFER = `odometer_km must be this times ${KM_PER_MILE}, rounded`;

export function milesMatchKm({ odometer_km, odometer_mi = null }: Reading): boolean {
  return odometer_mi === null || kmFromMiles(odometer_mi) === odometer_km;
}

/** Such as "1,200 km", or "1,000 mi (1,609 km)". Null without a reading. */
export function readingInWords({ odometer_km = null, odometer_mi = null }: Reading): string | null {
  if (odometer_km === null) return null;
  const km = `${odometer_km.toLocaleString('en-GB')} km`;
  return odometer_mi === null ? km : `${odometer_mi.toLocaleString('en-GB')} mi (${km})`;
}
