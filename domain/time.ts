import { DateTime } from 'luxon';

/** The calendar day (YYYY-MM-DD) that a moment falls on in a zone. */
export function dayIn(zone: string, moment: Date | string = new Date()): string {
  return DateTime.fromJSDate(new Date(moment), { zone }).toFormat('yyyy-MM-dd');
}

/** A day's first moment and the next day's, which a clock change puts 23 or 25 hours apart. */
export function dayBounds(zone: string, day: string): { start: string; end: string } {
  const start = DateTime.fromISO(day, { zone });
  const end = start.plus({ days: 1 }).startOf('day');
  return { start: start.toJSDate().toISOString(), end: end.toJSDate().toISOString() };
}

export function shiftDay(day: string, days: number): string {
  return DateTime.fromISO(day, { zone: 'utc' }).plus({ days }).toFormat('yyyy-MM-dd');
}

export function sevenDaysFrom(day: string): string[] {
  return Array.from({ length: 7 }, (_, index) => shiftDay(day, index));
}

export function mondayOf(day: string): string {
  return shiftDay(day, 1 - DateTime.fromISO(day, { zone: 'utc' }).weekday);
}
