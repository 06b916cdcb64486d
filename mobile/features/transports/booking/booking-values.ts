import type { Bookable } from '@yardline/domain/booking-choice';
import { typeByRoute, type Transport } from '@yardline/domain/transport';
import type { Trip } from '@yardline/domain/trip';
import type { VehicleIdentity } from '@yardline/domain/vehicle';
import { newId } from '@/platform/new-id';
import { leadCarOf } from '../job';
import { planOf, reversedRoute, type PlanValues } from '../plan/plan-form';

export interface BookedVehicle extends Pick<Transport, 'vehicle_id' | 'reference' | 'does_not_run'> {
  /** The transport's own, made here so that a save can be sent twice. */
  id: string;
  vehicle: VehicleIdentity;
  /** The car's other open transports, as far as they are known. */
  open_transports: Bookable['open_transports'];
}

export type BookingValues = PlanValues & {
  vehicles: BookedVehicle[];
  driver_user_id?: string | null;
  cars_per_truck?: number;
  trip_id?: string;
};

const NO_WINDOW = { window_start: null, window_end: null };

export const BLANK_BOOKING: BookingValues = {
  vehicles: [],
  type: 'pickup',
  from_location_id: null,
  from_address: '',
  from_contact_name: null,
  from_contact_phone: null,
  to_location_id: null,
  to_address: '',
  to_contact_name: null,
  to_contact_phone: null,
  ...NO_WINDOW,
  carrier_org_id: null,
  notes: null,
};

export function bookedVehicle(car: Bookable): BookedVehicle {
  const { id: vehicle_id, open_transports } = car;
  return { id: newId(), vehicle_id, vehicle: car, open_transports, reference: null, does_not_run: false };
}

function sameCarAgain({ vehicle_id, vehicle, does_not_run }: Transport): BookedVehicle {
  return { id: newId(), vehicle_id, vehicle, open_transports: [], reference: null, does_not_run };
}

/** Suggests a delivery from the yard for cars that are there, and a pickup to the yard for any others. */
export function likelyRoute(cars: Bookable[], chosenType?: PlanValues['type']): Partial<PlanValues> {
  const areAway = cars.every(({ status }) => status === 'incoming' || status === 'delivered');
  const type = chosenType ?? (areAway ? 'pickup' : 'delivery');
  const [yardId = null, ...otherYards] = new Set(cars.map(({ location_id }) => location_id));
  return {
    type,
    [type === 'pickup' ? 'to_location_id' : 'from_location_id']: otherYards.length === 0 ? yardId : null,
  };
}

export function bookingFor(cars: Bookable[]): BookingValues {
  return { ...BLANK_BOOKING, ...likelyRoute(cars), vehicles: cars.map(bookedVehicle) };
}

/** For cars that join a trip: the route and window of its first open car. The trip gives the carrier and driver. */
export function bookingOnto(trip: Trip): BookingValues {
  return { ...planOf(leadCarOf(trip)), carrier_org_id: null, vehicles: [], trip_id: trip.id };
}

export function copyOf(transport: Transport, now: Date): BookingValues {
  return {
    ...planOf(transport),
    type: typeByRoute(transport),
    ...(new Date(transport.window_end) < now && NO_WINDOW),
    vehicles: [sameCarAgain(transport)],
  };
}

export function returnOf(transport: Transport): BookingValues {
  const plan = planOf(transport);
  const back = { ...plan, ...reversedRoute(plan) };
  return {
    ...back,
    ...NO_WINDOW,
    type: typeByRoute({ ...back, type: plan.type === 'pickup' ? 'delivery' : 'pickup' }),
    notes: null,
    vehicles: [sameCarAgain(transport)],
  };
}
