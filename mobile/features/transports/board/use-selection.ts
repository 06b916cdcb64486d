import type { BoardRow } from '@yardline/domain/planning';
import { isOpen, type Transport } from '@yardline/domain/transport';
import type { TripSummary } from '@yardline/domain/trip';
import { useState } from 'react';
import { plural } from '@/format/numbers';
import { isTrip, type ListedJob } from '../job';

export const isTransport = (job: ListedJob): job is Transport => !isTrip(job);
export const jobOf = ({ trip, transport }: BoardRow): ListedJob => trip ?? transport;

/** "1 trip and 2 transports" */
export function jobsInWords(jobs: ListedJob[]): string {
  const counts = { trip: jobs.filter(isTrip).length, transport: jobs.filter(isTransport).length };
  const present = Object.entries(counts).filter(([, count]) => count > 0);
  return present.map(([noun, count]) => plural(count, noun)).join(' and ');
}

export interface Selection {
  /** They stay selected when the search changes, so that a truck's load can be picked plate by plate. */
  jobs: ListedJob[];
  has: (job: ListedJob) => boolean;
  /** Some of a trip's cars are selected, and not the trip. */
  hasPartOf: (trip: TripSummary) => boolean;
  /** Selects them all, or unselects them if they all were. */
  toggle: (jobs: ListedJob[]) => void;
  /** All the open cars of a trip are the trip, which then stays together and gives one notice. */
  toggleCar: (car: Transport, trip: TripSummary, cars: Transport[]) => void;
  replace: (jobs: ListedJob[]) => void;
}

const isPartOf = (job: ListedJob, whole: ListedJob): boolean =>
  job.id === whole.id || (isTransport(job) && job.trip_id === whole.id);

export function useSelection(listed: ListedJob[]): Selection {
  const [chosen, setChosen] = useState<ListedJob[]>([]);
  const has = (job: ListedJob): boolean => chosen.some((whole) => isPartOf(job, whole));
  const without = (group: ListedJob[]): ListedJob[] =>
    chosen.filter((job) => !group.some((whole) => isPartOf(job, whole)));

  function toggleCar(car: Transport, trip: TripSummary, cars: Transport[]): void {
    const open = cars.filter(({ status }) => isOpen(status));
    const ticked = open.filter((each) => has(each) !== (each.id === car.id));
    setChosen([...without([trip]), ...(ticked.length === open.length ? [trip] : ticked)]);
  }

  return {
    jobs: chosen.map((kept) => listed.find(({ id }) => id === kept.id) ?? kept),
    has,
    hasPartOf: (trip) => !has(trip) && chosen.some((job) => isPartOf(job, trip)),
    toggle: (group) => setChosen([...without(group), ...(group.every(has) ? [] : group)]),
    toggleCar,
    replace: setChosen,
  };
}
