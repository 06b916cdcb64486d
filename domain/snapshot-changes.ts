import * as z from 'zod';
import { compareText, withParts } from './list-parts';
import { jobsSchema, type Job, type Jobs } from './transport-handovers';
import { arrivalSchema, yardSchema, yardVehicleSchema, type Arrival, type Yard } from './yard';

const cursor = z.string();
/** The numbers of the parts whose items replace those held. See `partOf`. */
const parts = z.array(z.number());
const pickups = z.array(arrivalSchema);

export const wholeYardSchema = yardSchema.extend({ cursor });

/** `GET /yard?since=`, unless the cursor is of no use or too much has changed. Then the answer is the whole yard. */
export const yardChangesSchema = z.object({
  cursor,
  /** New and changed ones, newest first. */
  vehicles: z.array(yardVehicleSchema),
  removed_ids: z.array(z.string()),
  /** By `transport_id`. */
  pickups: z.object({ parts, arrivals: pickups, to_inspect: pickups, upcoming: pickups }),
});
export type YardChanges = Omit<z.infer<typeof yardChangesSchema>, 'cursor'>;

export const wholeJobsSchema = jobsSchema.extend({ cursor });

/** `GET /jobs?since=`, in the same way. */
export const jobChangesSchema = wholeJobsSchema.extend({ parts });
export type JobChanges = Omit<z.infer<typeof jobChangesSchema>, 'cursor'>;

const earliestFirst = (one: Arrival, other: Arrival): number =>
  compareText(one.window_start + one.transport_id, other.window_start + other.transport_id);

/** Answers the same object when nothing has changed. */
export function yardAfterChanges(yard: Yard, changes: YardChanges): Yard {
  const { vehicles, removed_ids, pickups: sent } = changes;
  if (vehicles.length + removed_ids.length + sent.parts.length === 0) return yard;
  const changed = new Map(vehicles.map((vehicle) => [vehicle.id, vehicle]));
  const [removed, held] = [new Set(removed_ids), new Set(yard.vehicles.map(({ id }) => id))];
  const list = (name: 'arrivals' | 'to_inspect' | 'upcoming'): Arrival[] =>
    withParts(yard[name] ?? [], sent.parts, sent[name], ({ transport_id }) => transport_id).sort(
      earliestFirst,
    );
  const upcoming = list('upcoming');
  return {
    ...yard,
    vehicles: [
      ...vehicles.filter(({ id }) => !held.has(id)),
      ...yard.vehicles
        .filter(({ id }) => !removed.has(id))
        .map((vehicle) => changed.get(vehicle.id) ?? vehicle),
    ],
    arrivals: list('arrivals'),
    to_inspect: list('to_inspect'),
    upcoming: upcoming.length > 0 ? upcoming : undefined,
  };
}

const placeInJobs = ({ status, window_start, id }: Job): string =>
  `${Number(status !== 'in_transit')} ${window_start} ${id}`;

/** Answers the same object when nothing has changed. */
export function jobsAfterChanges(jobs: Jobs, { parts: sentParts, items, truncated }: JobChanges): Jobs {
  if (sentParts.length === 0 && truncated === jobs.truncated) return jobs;
  const merged = withParts(jobs.items, sentParts, items, ({ id }) => id);
  return { truncated, items: merged.sort((one, other) => compareText(placeInJobs(one), placeInJobs(other))) };
}
