import * as z from 'zod';

/** An abbreviation may name another place: BST is read as Bangladesh. An offset has no summer time. */
const ABBREVIATION_OR_OFFSET = /^(?!utc$)[a-z]{3}$|^[^a-z]/i;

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
  .refine(
    (zone) => !ABBREVIATION_OR_OFFSET.test(zone) && isKnown(zone),
    'Use a time zone such as Europe/Amsterdam',
  );
