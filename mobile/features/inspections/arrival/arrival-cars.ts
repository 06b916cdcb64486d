import type { Arrival, Yard, YardVehicle } from '@yardline/domain/yard';
import type { Href } from 'expo-router';
import { answersOf, type Filled } from '@/features/handover/answers';
import { isFinished } from '@/features/handover/round/round-signing';
import type { Draft } from '@/outbox/entry';
import { inspectionSlot, subjectOf, type Inspected, type Inspector } from '../form/subject';

export function arrivalHref({
  trip_id,
  to_location_id,
}: Pick<Arrival, 'trip_id' | 'to_location_id'>): Extract<Href, string> {
  return `/arrival?trip=${trip_id}&yard=${to_location_id}`;
}

export interface ArrivalCar {
  vehicle: YardVehicle;
  /** Undefined once the yard no longer expects it. What was recorded for it can still be saved. */
  arrival: Arrival | undefined;
  draft: Draft | undefined;
  /** Set once its inspection lacks only the signature. */
  finished: { inspected: Inspected; filled: Filled } | undefined;
}

function finishedOf(draft: Draft, vehicle: YardVehicle, inspector: Inspector): ArrivalCar['finished'] {
  const form = answersOf(draft);
  if (!form?.kind) return undefined;
  const linked = form.pickup && form.link?.transport_id === form.pickup.transport_id && form.link.is_linked;
  const inspected = { kind: form.kind, vehicle, form, inspector, linked: (linked && form.pickup) || null };
  const filled = { form, photos: draft.photos, subject: subjectOf(inspected) };
  return isFinished(filled) ? { inspected, filled } : undefined;
}

/** The cars that a trip brings to one yard, and those whose inspection was begun with them. */
export function arrivalCars(
  href: string,
  yard: Yard | null,
  drafts: Draft[],
  inspector: Inspector,
): ArrivalCar[] {
  const arrivals = [...(yard?.arrivals ?? []), ...(yard?.to_inspect ?? [])].filter(
    (each) => arrivalHref(each) === href,
  );
  const begun = drafts.filter(
    (draft) => draft.href === href && draft.slot === inspectionSlot(draft.vehicle.id),
  );
  const ids = new Set([
    ...arrivals.map(({ vehicle_id }) => vehicle_id),
    ...begun.map(({ vehicle }) => vehicle.id),
  ]);
  const numberOf = ({ arrival, draft }: ArrivalCar): string =>
    arrival?.number ?? answersOf(draft)?.pickup?.number ?? '';
  return [...ids]
    .flatMap((id) => {
      const draft = drafts.find(({ slot }) => slot === inspectionSlot(id));
      const vehicle = yard?.vehicles.find((each) => each.id === id) ?? answersOf(draft)?.vehicle;
      if (!vehicle) return [];
      const finished = draft?.href === href ? finishedOf(draft, vehicle, inspector) : undefined;
      return [{ vehicle, draft, finished, arrival: arrivals.find(({ vehicle_id }) => vehicle_id === id) }];
    })
    .sort((a, b) => numberOf(a).localeCompare(numberOf(b), 'en', { numeric: true }));
}

const isLoaded = ({ arrival }: ArrivalCar): boolean =>
  arrival?.status === 'in_transit' || arrival?.status === 'delivered';

/** Where the driver recorded the loading, a car without one is probably not on the truck. */
export const isOffTheTruck = (car: ArrivalCar, cars: ArrivalCar[]): boolean =>
  car.arrival !== undefined && !isLoaded(car) && cars.some(isLoaded);

/** The car to inspect after this one, or first. */
export function nextToInspect(cars: ArrivalCar[], after?: ArrivalCar): ArrivalCar | undefined {
  const index = after ? cars.indexOf(after) : -1;
  return [...cars.slice(index + 1), ...cars.slice(0, Math.max(index, 0))].find(
    (car) => !car.finished && !isOffTheTruck(car, cars),
  );
}
