import * as z from 'zod';

/** An abbreviation is refused, because it may name another place: BST is read as Bangladesh. */
const isPlaceOrUtc = (zone: string): boolean => zone.includes('/') || zone === 'UTC';

/** Without Luxon, which would otherwise be in the web app's first script. */
function isKnown(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

export const zoneField = z
  .string()
  .max(64)
  .refine((zone) => isPlaceOrUtc(zone) && isKnown(zone), 'Use a time zone such as Europe/Amsterdam');
