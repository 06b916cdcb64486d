import * as z from 'zod';
import { instantSchema } from './fields';
import { STEP_KINDS, type StepKind } from './handover';
import { fold } from './search';
import { END_OF_STEP, placeName, type Transport, type TransportEnd } from './transport';

/** A trip's cars that are loaded, or unloaded, at one place. */
export const stopSchema = z.object({
  /** Names the stop in a change to the trip. */
  key: z.string(),
  kind: z.enum(STEP_KINDS),
  /** The yard's name, else the address. */
  place: z.string(),
  address: z.string(),
  location_id: z.string().nullable(),
  contact_name: z.string().nullable(),
  contact_phone: z.string().nullable(),
  window_start: instantSchema,
  window_end: instantSchema,
  eta: instantSchema.nullable(),
  transport_ids: z.array(z.string()),
  /** Those of them that are still to be loaded, or unloaded, here. */
  waiting_ids: z.array(z.string()),
});
export type Stop = z.infer<typeof stopSchema>;

export type StopCar = Pick<
  Transport,
  | ('id' | 'status' | 'window_start' | 'window_end' | 'eta' | 'loading_eta')
  | `${TransportEnd}_${'address' | 'location_id' | 'location_name' | 'contact_name' | 'contact_phone'}`
>;

export const ETA_OF_STEP = { loading: 'loading_eta', delivery: 'eta' } as const satisfies Record<
  StepKind,
  keyof Transport
>;

export const earliest = (moments: string[]): string => moments.reduce((a, b) => (b < a ? b : a));
export const latest = (moments: string[]): string => moments.reduce((a, b) => (b > a ? b : a));

export function stopKey(car: StopCar, kind: StepKind): string {
  const end = END_OF_STEP[kind];
  return `${kind}:${car[`${end}_location_id`] ?? fold(car[`${end}_address`]).replaceAll(',', '')}`;
}

function isWaitingFor(kind: StepKind, { status }: Pick<StopCar, 'status'>): boolean {
  return status === 'requested' || status === 'scheduled' || (kind === 'delivery' && status === 'in_transit');
}

/** The ETAs that a car gets from the stops where it still waits. */
export function etasOfCar(
  car: StopCar,
  etas: readonly { stop: string; eta: string | null }[],
): Partial<Pick<Transport, 'eta' | 'loading_eta'>> {
  return Object.fromEntries(
    STEP_KINDS.filter((kind) => isWaitingFor(kind, car)).flatMap((kind) =>
      etas.filter(({ stop }) => stop === stopKey(car, kind)).map(({ eta }) => [ETA_OF_STEP[kind], eta]),
    ),
  );
}

function stopOf(kind: StepKind, first: StopCar, cars: StopCar[]): Stop {
  const end = END_OF_STEP[kind];
  const contact = cars.find((car) => car[`${end}_contact_phone`]) ?? first;
  const waiting = cars.filter((car) => isWaitingFor(kind, car));
  const etas = waiting.flatMap((car) => car[ETA_OF_STEP[kind]] ?? []);
  return {
    key: stopKey(first, kind),
    kind,
    place: placeName(first, end),
    address: first[`${end}_address`],
    location_id: first[`${end}_location_id`],
    contact_name: contact[`${end}_contact_name`],
    contact_phone: contact[`${end}_contact_phone`],
    window_start: earliest(cars.map(({ window_start }) => window_start)),
    window_end: latest(cars.map(({ window_end }) => window_end)),
    eta: etas.length > 0 ? latest(etas) : null,
    transport_ids: cars.map(({ id }) => id),
    waiting_ids: waiting.map(({ id }) => id),
  };
}

/** In driving order: a loading when its window opens, a delivery when its window ends. A cancelled car has no stop. */
export function stopsOf(transports: readonly StopCar[]): Stop[] {
  const cars = transports.filter(({ status }) => status !== 'cancelled');
  const stops = STEP_KINDS.flatMap((kind) => {
    const groups = new Map<string, [StopCar, ...StopCar[]]>();
    for (const car of cars) {
      const group = groups.get(stopKey(car, kind));
      if (group) group.push(car);
      else groups.set(stopKey(car, kind), [car]);
    }
    return [...groups.values()].map((group) => stopOf(kind, group[0], group));
  });
  const timeOf = ({ kind, window_start, window_end }: Stop): number =>
    Date.parse(kind === 'loading' ? window_start : window_end);
  // At one moment, the truck unloads before it loads again.
  return stops.sort((a, b) => timeOf(a) - timeOf(b) || a.kind.localeCompare(b.kind));
}

/** Where the driver goes next: the first stop with a car that can be loaded or unloaded there now. */
export function nextStop(transports: readonly StopCar[]): Stop | undefined {
  const isOnBoard = (id: string): boolean =>
    transports.some((car) => car.id === id && car.status === 'in_transit');
  return stopsOf(transports).find(({ kind, waiting_ids }) =>
    kind === 'loading' ? waiting_ids.length > 0 : waiting_ids.some(isOnBoard),
  );
}

const ETA_STEP_MS = 5 * 60_000;

/** The ETA when the truck is so many minutes later than expected: than its ETA, else its window's start, or than now. */
export function etaAfterDelay(
  { eta, window_start }: Pick<Stop, 'eta' | 'window_start'>,
  minutes: number,
  now: Date,
): string {
  const soonest = Math.ceil(now.getTime() / ETA_STEP_MS) * ETA_STEP_MS;
  return new Date(Math.max(Date.parse(eta ?? window_start), soonest) + minutes * 60_000).toISOString();
}
