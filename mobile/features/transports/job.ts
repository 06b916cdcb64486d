import { isOpen, type Transport } from '@yardline/domain/transport';
import type { Trip, TripSummary } from '@yardline/domain/trip';

/** What is planned, confirmed or cancelled as one: a transport, or a trip with all its cars. */
export type Job = Transport | Trip;

/** A job as a list has it, where a trip comes without its cars. */
export type ListedJob = Transport | TripSummary;

export function isTrip<Given extends ListedJob>(job: Given): job is Exclude<Given, Transport> {
  return 'car_count' in job;
}

export const nounOf = (job: ListedJob): 'trip' | 'transport' => (isTrip(job) ? 'trip' : 'transport');

export const carsOf = (job: Job): Transport[] => (isTrip(job) ? job.transports : [job]);

/** The cars that a change to the job reaches. */
export const openCarsOf = (job: Job): Transport[] => carsOf(job).filter(({ status }) => isOpen(status));

export const carsOnTheRoad = (job: Job): Transport[] =>
  carsOf(job).filter(({ status }) => status === 'in_transit');

/** The car whose route and driver stand for the job's. */
export function leadCarOf(job: Job): Transport {
  const lead = openCarsOf(job)[0] ?? carsOf(job)[0];
  if (!lead) throw new Error(`${job.number} has no cars`);
  return lead;
}

export function hasOneWindow(job: Job): boolean {
  return new Set(openCarsOf(job).map(({ window_start, window_end }) => window_start + window_end)).size <= 1;
}
