import { DateTime } from 'luxon';
import type { StepKind } from './handover';
import type { Transport } from './transport';

export type TransportWindow = Pick<Transport, 'window_start' | 'window_end'>;

export interface WindowPreset extends TransportWindow {
  label: string;
}

const MORNING = { from: 8, until: 12 };
const AFTERNOON = { from: 13, until: 17 };
const ALL_DAY = { from: MORNING.from, until: AFTERNOON.until };

/** A window is not offered when less than this is left of it. */
const SHORTEST_OFFER = { minutes: 30 };

function inZone(moment: Date | string, zone: string): DateTime {
  return DateTime.fromJSDate(new Date(moment), { zone }).setLocale('en-US');
}

/** The usual windows that are still ahead, soonest first, in the owner's time zone. */
export function windowPresets(zone: string, now: Date = new Date()): WindowPreset[] {
  const today = inZone(now, zone);
  const tomorrow = today.plus({ days: 1 });
  const following = tomorrow.plus({ days: tomorrow.weekday >= 5 ? 8 - tomorrow.weekday : 1 });
  const offers = [
    ['This morning', today, MORNING],
    ['This afternoon', today, AFTERNOON],
    ['Tomorrow morning', tomorrow, MORNING],
    ['Tomorrow afternoon', tomorrow, AFTERNOON],
    ['Tomorrow, all day', tomorrow, ALL_DAY],
    [`${following.toFormat('cccc')}, all day`, following, ALL_DAY],
  ] as const;
  const at = (day: DateTime, hour: number): string =>
    day.set({ hour }).startOf('hour').toJSDate().toISOString();
  return offers
    .map(([label, day, { from, until }]) => ({
      label,
      window_start: at(day, from),
      window_end: at(day, until),
    }))
    .filter(({ window_end }) => inZone(window_end, zone) >= today.plus(SHORTEST_OFFER));
}

/** Answers a function that moves a window by as many days as it takes the earliest of `windows` to start on `day`. */
export function windowMover(
  windows: readonly TransportWindow[],
  day: string,
  zone: string,
): (window: TransportWindow) => TransportWindow {
  const first = DateTime.min(...windows.map(({ window_start }) => inZone(window_start, zone)));
  const days = first
    ? Math.round(DateTime.fromISO(day, { zone }).diff(first.startOf('day'), 'days').days)
    : 0;
  const moved = (moment: string): string => inZone(moment, zone).plus({ days }).toJSDate().toISOString();
  return ({ window_start, window_end }) => ({
    window_start: moved(window_start),
    window_end: moved(window_end),
  });
}

const HOUR_MS = 3_600_000;
const ETAS_OFFERED = 4;

/** Likely ETAs that are still ahead, an hour apart: a window's first hours for a loading, its last for a delivery. */
export function etaOffers(
  { window_start, window_end }: TransportWindow,
  kind: StepKind,
  now: Date,
): string[] {
  const [start, end] = [Date.parse(window_start), Date.parse(window_end)];
  const likely = kind === 'loading' ? start : Math.max(start, end - (ETAS_OFFERED - 1) * HOUR_MS);
  const first = Math.max(likely, Math.ceil(now.getTime() / HOUR_MS) * HOUR_MS);
  return Array.from({ length: ETAS_OFFERED }, (_, hours) => new Date(first + hours * HOUR_MS).toISOString());
}

/** The working hours of one day. */
export function allDayWindow(day: string, zone: string): TransportWindow {
  const at = (hour: number): string => DateTime.fromISO(day, { zone }).set({ hour }).toJSDate().toISOString();
  return { window_start: at(ALL_DAY.from), window_end: at(ALL_DAY.until) };
}

interface WordedMoment {
  year: number;
  day: string;
  time: string;
}

const MOMENTS_KEPT = 1000;
/** Reading a time in a zone is slow, and a trip's cars all have the same few times. */
const wordedMoments = new Map<string, WordedMoment>();

function partsInWords(moment: string, zone: string): WordedMoment {
  const key = `${moment} ${zone}`;
  const known = wordedMoments.get(key);
  if (known) return known;
  const at = inZone(moment, zone);
  const parts = { day: at.toFormat('ccc d LLL'), time: at.toFormat('HH:mm'), year: at.year };
  if (wordedMoments.size >= MOMENTS_KEPT) wordedMoments.clear();
  wordedMoments.set(key, parts);
  return parts;
}

/** "Wed 6 Jan 09:00": for text that is kept, where "today" would go stale. */
export function momentInWords(moment: string, zone: string): string {
  const { day, time } = partsInWords(moment, zone);
  return `${day} ${time}`;
}

/** "Wed 6 Jan 09:00–12:00", or with both days when it runs past midnight. */
export function windowInWords({ window_start, window_end }: TransportWindow, zone: string): string {
  const [start, end] = [partsInWords(window_start, zone), partsInWords(window_end, zone)];
  const until =
    start.day === end.day && start.year === end.year ? `–${end.time}` : ` – ${end.day} ${end.time}`;
  return `${start.day} ${start.time}${until}`;
}

export function gapInWords(one: Date | string, other: Date | string): string {
  return minutesInWords(Math.abs(new Date(one).getTime() - new Date(other).getTime()) / 60_000);
}

/** "25 min", "3 h" or "2 days". */
export function minutesInWords(minutes: number): string {
  if (minutes < 90) return `${Math.max(1, Math.round(minutes))} min`;
  return minutes < 48 * 60 ? `${Math.round(minutes / 60)} h` : `${Math.round(minutes / (24 * 60))} days`;
}

/** How long after its window a car was delivered, rounded up. It is 0 for any other. */
export function minutesLate({
  delivered_at,
  window_end,
}: Pick<Transport, 'delivered_at' | 'window_end'>): number {
  return delivered_at
    ? Math.max(0, Math.ceil((Date.parse(delivered_at) - Date.parse(window_end)) / 60_000))
    : 0;
}

/** An actual time against the plan: "on time", "25 min late" or "2 h early". */
export function punctuality({ window_start, window_end }: TransportWindow, actual: string): string {
  if (Date.parse(actual) > Date.parse(window_end)) return `${gapInWords(actual, window_end)} late`;
  if (Date.parse(actual) < Date.parse(window_start)) return `${gapInWords(actual, window_start)} early`;
  return 'on time';
}
