import type { StepKind } from '@yardline/domain/handover';
import type { Transport } from '@yardline/domain/transport';
import { stopsOf, type Stop } from '@yardline/domain/trip-stops';
import type { Href } from 'expo-router';
import { HANDOVER_STEPS } from '../handover/handover';

/** `stop` is a stop's key, or only a kind, for the first such stop that has a car ready. */
export function stopHref(tripId: string, stop: string): Extract<Href, string> {
  return `/stop?trip=${tripId}&at=${encodeURIComponent(stop)}`;
}

/** The cars that the user can load, or deliver, at this stop now. */
export function carsReadyAt({ kind, waiting_ids }: Stop, cars: readonly Transport[]): Transport[] {
  return cars.filter(
    ({ id, actions }) => waiting_ids.includes(id) && actions.includes(HANDOVER_STEPS[kind].step),
  );
}

export function firstReadyStop(kind: StepKind, cars: readonly Transport[]): Stop | undefined {
  return stopsOf(cars).find((stop) => stop.kind === kind && carsReadyAt(stop, cars).length > 0);
}
