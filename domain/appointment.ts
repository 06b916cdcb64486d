import * as z from 'zod';
import { idField, instantField, instantSchema, pageQuery, requiredText } from './fields';
import { vehicleIdentitySchema } from './vehicle';

export const APPOINTMENT_KINDS = ['appointment', 'task'] as const;
export type AppointmentKind = (typeof APPOINTMENT_KINDS)[number];
export const APPOINTMENT_KIND_LABELS: Record<AppointmentKind, string> = {
  appointment: 'Appointment',
  task: 'Task',
};

/** The limit lets a week's query ignore appointments that began long before it. */
export const LONGEST_APPOINTMENT_DAYS = 92;
const DAY_MS = 86_400_000;

export const appointmentSchema = z.object({
  id: z.string(),
  org_id: z.string(),
  title: z.string(),
  kind: z.enum(APPOINTMENT_KINDS),
  start: instantSchema,
  end: instantSchema,
  user_id: z.string().nullable(),
  location_id: z.string().nullable(),
  vehicle_id: z.string().nullable(),
  /** Also for an employee who may not open the vehicle. */
  vehicle: vehicleIdentitySchema.nullable(),
});
export type Appointment = z.infer<typeof appointmentSchema>;

type Span = Pick<Appointment, 'start' | 'end'>;

/** What is wrong with the end of this span, if anything. */
export function spanError({ start, end }: Span): string | undefined {
  const length = Date.parse(end) - Date.parse(start);
  if (length <= 0) return 'The end must be after the start';
  return length > LONGEST_APPOINTMENT_DAYS * DAY_MS
    ? `An appointment lasts at most ${LONGEST_APPOINTMENT_DAYS} days`
    : undefined;
}

const appointmentFields = z.object({
  title: requiredText(200, 'Enter a title'),
  kind: z.enum(APPOINTMENT_KINDS, 'Choose appointment or task').optional(),
  start: instantField,
  end: instantField,
  user_id: idField.nullish(),
  location_id: idField.nullish(),
  vehicle_id: idField.nullish(),
});

export const appointmentInput = appointmentFields
  .extend({ id: idField.optional() })
  .superRefine((span, context) => {
    const message = spanError(span);
    if (message) context.addIssue({ code: 'custom', path: ['end'], message });
  });
export type AppointmentInput = z.infer<typeof appointmentInput>;

export const appointmentPatch = appointmentFields.partial();
export type AppointmentPatch = z.infer<typeof appointmentPatch>;

/** `from` and `to` find whatever overlaps that time. */
export const appointmentQuery = pageQuery.extend({
  from: instantField.optional(),
  to: instantField.optional(),
  kind: z.enum(APPOINTMENT_KINDS).optional(),
  user_id: idField.optional(),
  location_id: idField.optional(),
  vehicle_id: idField.optional(),
});
export type AppointmentQuery = z.output<typeof appointmentQuery>;

/** Employees plan their own time; admins and planners everyone's. */
export function mayPlanFor(user: { id: string; role: string }, userId: string | null | undefined): boolean {
  return user.role === 'employee' ? userId === user.id : user.role !== 'external';
}

/** Groups what overlaps, and splits each group into lanes that can stand side by side. */
export function overlappingLanes<Item extends Span>(items: readonly Item[]): Item[][][] {
  const groups: Item[][][] = [];
  for (const item of [...items].sort((a, b) => Date.parse(a.start) - Date.parse(b.start))) {
    const isFree = (lane: Item[]): boolean =>
      lane.every(({ end }) => Date.parse(end) <= Date.parse(item.start));
    const lanes = groups.at(-1);
    if (!lanes || lanes.every(isFree)) groups.push([[item]]);
    else if (!lanes.find(isFree)?.push(item)) lanes.push([item]);
  }
  return groups;
}
