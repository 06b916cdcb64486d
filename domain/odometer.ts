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
