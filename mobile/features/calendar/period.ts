import { overlappingLanes, type Appointment } from '@yardline/domain/appointment';
import { dayBounds } from '@yardline/domain/time';
import { DateTime } from 'luxon';
import type { TimeFormat } from '@/format/time';

export type Span = Pick<Appointment, 'start' | 'end'>;

const WORKING_DAY = { from: 7, to: 19 };
/** The hour of a new appointment for which only a day was tapped. */
export const USUAL_START = 9;

export function hourSlot(zone: string, day: string, hour: number): Span {
  const start = DateTime.fromISO(day, { zone }).set({ hour });
  return { start: start.toJSDate().toISOString(), end: start.plus({ hours: 1 }).toJSDate().toISOString() };
}

export function onDay(appointments: Appointment[], zone: string, day: string): Appointment[] {
  const { start, end } = dayBounds(zone, day);
  return appointments.filter((appointment) => appointment.start < end && appointment.end > start);
}

/** Where a span stands on a day's wall clock, in hours from 0 to 24. */
export function hoursOn({ start, end }: Span, zone: string, day: string): { from: number; to: number } {
  const bounds = dayBounds(zone, day);
  const hourOf = (moment: string): number => {
    if (moment <= bounds.start) return 0;
    const { hour, minute } = DateTime.fromISO(moment, { zone });
    return moment >= bounds.end ? 24 : hour + minute / 60;
  };
  return { from: hourOf(start), to: hourOf(end) };
}

/** The working hours, widened to hold whatever starts or ends outside them. */
export function shownHours(appointments: Appointment[], zone: string, day: string): number[] {
  const spans = appointments.map((appointment) => hoursOn(appointment, zone, day));
  const from = Math.floor(Math.min(WORKING_DAY.from, ...spans.map((span) => span.from)));
  const to = Math.ceil(Math.max(WORKING_DAY.to, ...spans.map((span) => span.to)));
  return Array.from({ length: to - from }, (_, index) => from + index);
}

/** A shorter appointment is drawn this long, so that it can be read and tapped. */
export const SHORTEST_DRAWN_MINUTES = 45;

/** A day's appointments in groups of lanes, such that none is drawn over another. */
export function lanesOn(appointments: Appointment[], zone: string, day: string): Appointment[][][] {
  const { start: midnight } = dayBounds(zone, day);
  const drawn = onDay(appointments, zone, day).map((appointment) => {
    const start = Math.max(Date.parse(appointment.start), Date.parse(midnight));
    const end = Math.max(Date.parse(appointment.end), start + SHORTEST_DRAWN_MINUTES * 60_000);
    return { appointment, start: new Date(start).toISOString(), end: new Date(end).toISOString() };
  });
  return overlappingLanes(drawn).map((lanes) =>
    lanes.map((lane) => lane.map(({ appointment }) => appointment)),
  );
}

/** The part of a span that falls on a day: "09:00–10:00", "From 09:00", "All day" or "Until 10:00". */
export function timesOn({ start, end }: Span, day: string, { zone, clock }: TimeFormat): string {
  const bounds = dayBounds(zone, day);
  const [beganEarlier, endsLater] = [start < bounds.start, end > bounds.end];
  if (start <= bounds.start && end >= bounds.end) return 'All day';
  if (beganEarlier) return `Until ${clock(end)}`;
  return endsLater ? `From ${clock(start)}` : `${clock(start)}–${clock(end)}`;
}
