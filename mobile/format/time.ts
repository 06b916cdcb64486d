import { DateTime } from 'luxon';

const NEARBY_DAYS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** Luxon's `diff` looks up the zone's offset many times, which makes a long list slow. */
const dayNumber = ({ year, month, day }: DateTime): number => Date.UTC(year, month - 1, day) / 86_400_000;

/** Times in one zone, which is named wherever the phone's own clock would read differently. */
export interface TimeFormat {
  zone: string;
  /** "09:00", never with the zone's name. */
  clock: (moment: string) => string;
  /** "09:00" */
  time: (moment: string) => string;
  /** "Today" or "Wed 6 Jan", from a moment or a YYYY-MM-DD day. */
  day: (momentOrDay: string) => string;
  /** "6 Jan 2027" */
  date: (momentOrDay: string) => string;
  /** "4 – 10 Jan 2027", from two YYYY-MM-DD days. */
  days: (first: string, last: string) => string;
  /** "Today 09:00" */
  dateTime: (moment: string) => string;
  /** "Today 09:00–12:00" */
  window: (start: string, end: string) => string;
  /** "12 min ago", and after an hour as `dateTime`. */
  ago: (moment: string) => string;
  /** " (Amsterdam time)", or nothing when the phone agrees. */
  zoneNote: (moment?: string) => string;
}

export function timeFormat(zone: string, now: () => Date): TimeFormat {
  const read = (iso: string): DateTime => DateTime.fromISO(iso, { zone, locale: 'en-US' });
  const clock = (moment: string): string => read(moment).toFormat('HH:mm');
  const date = (moment: string): string => read(moment).toFormat('d MMM yyyy');

  function zoneNote(moment = now().toISOString()): string {
    const there = read(moment);
    if (there.offset === there.toLocal().offset) return '';
    if (zone === 'UTC') return ' (UTC)';
    return ` (${zone.split('/').at(-1)?.replaceAll('_', ' ')} time)`;
  }

  function day(moment: string): string {
    const [then, today] = [read(moment), read(now().toISOString())];
    const nearby = NEARBY_DAYS[dayNumber(then) - dayNumber(today)];
    return nearby ?? (then.year === today.year ? then.toFormat('ccc d MMM') : date(moment));
  }

  function days(first: string, last: string): string {
    if (first === last) return date(first);
    const [from, to] = [read(first), read(last)];
    const start = from.hasSame(to, 'month') ? 'd' : from.hasSame(to, 'year') ? 'd MMM' : 'd MMM yyyy';
    return `${from.toFormat(start)} – ${date(last)}`;
  }

  const time = (moment: string): string => clock(moment) + zoneNote(moment);
  const dateTime = (moment: string): string => `${day(moment)} ${time(moment)}`;

  function window(start: string, end: string): string {
    const until = read(start).hasSame(read(end), 'day') ? `–${time(end)}` : ` – ${dateTime(end)}`;
    return `${day(start)} ${clock(start)}${until}`;
  }

  function ago(moment: string): string {
    const minutes = Math.floor((now().getTime() - Date.parse(moment)) / 60_000);
    if (minutes < 1) return 'Just now';
    return minutes < 60 ? `${minutes} min ago` : dateTime(moment);
  }

  return { zone, clock, time, day, date, days, dateTime, window, ago, zoneNote };
}
