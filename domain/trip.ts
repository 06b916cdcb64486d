import * as z from 'zod';
import { instantSchema } from './fields';
import { isOpen, TRANSPORT_ACTIONS, TRANSPORT_FLAGS, TRANSPORT_STATUSES, transportSchema } from './transport';
import type { Transport, TransportAction, TransportStatus } from './transport';
import { earliest, latest, stopSchema, stopsOf } from './trip-stops';

/** These are the same for all the open cars of a trip. */
export const CREW_FIELDS = ['driver_user_id', 'driver_name', 'driver_phone', 'truck'] as const;

const truckSchema = transportSchema.pick({
  org_id: true,
  org_name: true,
  timezone: true,
  carrier_org_id: true,
  carrier_name: true,
  driver_user_id: true,
  driver_name: true,
  driver_phone: true,
  truck: true,
});

/** One truck's journey. All of it is derived from the cars that the reader may see. */
export const tripSummarySchema = truckSchema.extend({
  id: z.string(),
  /** Such as `TRIP-10001`. */
  number: z.string(),
  status: z.enum(TRANSPORT_STATUSES),
  window_start: instantSchema,
  window_end: instantSchema,
  /** The places of its stops, in driving order. */
  from: z.array(z.string()),
  to: z.array(z.string()),
  /** These three leave out cancelled cars, unless all are cancelled. */
  car_count: z.number(),
  loaded_count: z.number(),
  delivered_count: z.number(),
  awaits_confirmation: z.boolean(),
  /** Those of all its cars, most urgent first. */
  flags: z.array(z.enum(TRANSPORT_FLAGS)),
  /** What the caller may do to the whole trip. */
  actions: z.array(z.enum(TRANSPORT_ACTIONS)),
  /** It differs after any change to one of its cars. */
  version: z.number(),
});
export type TripSummary = z.infer<typeof tripSummarySchema>;

/** `GET /trips/:id`. */
export const tripSchema = tripSummarySchema.extend({
  transports: z.array(transportSchema),
  stops: z.array(stopSchema),
});
export type Trip = z.infer<typeof tripSchema>;

const TRIP_ACTIONS: TransportAction[] = [
  'schedule',
  'confirm',
  'load',
  'deliver',
  'decline',
  'cancel',
  'edit',
  'set_driver',
];

function statusOf(cars: readonly Pick<Transport, 'status'>[]): TransportStatus {
  const has = (wanted: TransportStatus): boolean => cars.some(({ status }) => status === wanted);
  const hasOpen = cars.some(({ status }) => isOpen(status));
  if (!hasOpen) return has('delivered') ? 'delivered' : 'cancelled';
  if (has('in_transit') || has('delivered')) return 'in_transit';
  return has('requested') ? 'requested' : 'scheduled';
}

export function tripVersion(cars: readonly Pick<Transport, 'id' | 'version'>[]): number {
  // The end of each id is mixed in, so that swapping one car for another shows too.
  return cars.reduce((sum, { id, version }) => sum + version + parseInt(id.slice(-5), 16), 0);
}

/** Also for a transport on its own, which is then summed up under its own id and number. */
export function summariseTrip(transports: readonly [Transport, ...Transport[]]): TripSummary {
  const open = transports.filter(({ status }) => isOpen(status));
  const driven = transports.filter(({ status }) => status !== 'cancelled');
  const cars = driven.length > 0 ? driven : transports;
  const lead = open[0] ?? cars[0] ?? transports[0];
  const stops = stopsOf(cars.map((car) => ({ ...car, status: 'scheduled' })));
  const mayAll = (action: TransportAction): boolean =>
    open.length > 0 && open.every(({ actions }) => actions.includes(action));
  const mayAny = (action: TransportAction): boolean => open.some(({ actions }) => actions.includes(action));
  return {
    id: lead.trip_id ?? lead.id,
    number: lead.trip_number ?? lead.number,
    ...truckSchema.parse(lead),
    status: statusOf(transports),
    window_start: earliest(cars.map(({ window_start }) => window_start)),
    window_end: latest(cars.map(({ window_end }) => window_end)),
    from: stops.filter(({ kind }) => kind === 'loading').map(({ place }) => place),
    to: stops.filter(({ kind }) => kind === 'delivery').map(({ place }) => place),
    car_count: cars.length,
    loaded_count: driven.filter(({ loaded_at }) => loaded_at).length,
    delivered_count: driven.filter(({ delivered_at }) => delivered_at).length,
    awaits_confirmation: open.some(({ awaits_confirmation }) => awaits_confirmation),
    flags: TRANSPORT_FLAGS.filter((flag) => transports.some(({ flags }) => flags.includes(flag))),
    actions: TRIP_ACTIONS.filter((action) => (action === 'decline' ? mayAll(action) : mayAny(action))),
    version: lead.trip_id ? tripVersion(transports) : lead.version,
  };
}

export function tripOf(transports: [Transport, ...Transport[]]): Trip {
  return { ...summariseTrip(transports), transports, stops: stopsOf(transports) };
}

/** Transports by trip, each trip in the place of its first car. One without a trip is a group of its own. */
export function byTrip<Car extends Pick<Transport, 'id' | 'trip_id'>>(
  transports: readonly Car[],
): [Car, ...Car[]][] {
  const groups = new Map<string, [Car, ...Car[]]>();
  for (const car of transports) {
    const group = groups.get(car.trip_id ?? car.id);
    if (group) group.push(car);
    else groups.set(car.trip_id ?? car.id, [car]);
  }
  return [...groups.values()];
}

/** Such as "6 of 8 loaded". */
export function tripProgress({
  car_count,
  loaded_count,
  delivered_count,
}: Pick<TripSummary, `${'car' | 'loaded' | 'delivered'}_count`>): string {
  if (delivered_count > 0) return `${delivered_count} of ${car_count} delivered`;
  if (loaded_count > 0) return `${loaded_count} of ${car_count} loaded`;
  return car_count === 1 ? '1 car' : `${car_count} cars`;
}
