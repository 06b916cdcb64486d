import { inTrucks } from '@yardline/domain/booking-choice';
import type { Transport } from '@yardline/domain/transport';
import { PLAN_FIELDS, type BookingInput, type TransportPatch } from '@yardline/domain/transport-input';
import { byTrip } from '@yardline/domain/trip';
import { withConfirmation } from '@/components/dialog';
import { changedValues } from '@/components/form/use-form';
import { useBookTransportsMutation, useEditTransportMutation, useLazyTransportQuery } from '../api';
import { useAddTripMutation, useEditTripMutation } from '../trip/api';

const SHARED_FIELDS: string[] = [...PLAN_FIELDS, 'driver_user_id'];

/** Any of the earlier saves may be the one that arrived. What the user left alone keeps a colleague's change. */
const changedFrom = <Values extends object>(earlier: Values[], wanted: Values): Partial<Values> =>
  Object.assign({}, ...earlier.map((each) => changedValues(each, wanted)));

function sharedChanges(sent: BookingInput[], wanted: BookingInput): TransportPatch {
  const changed = Object.entries(changedFrom(sent, wanted)).filter(([field]) =>
    SHARED_FIELDS.includes(field),
  );
  return Object.fromEntries(changed);
}

type Amend = (savedIds: string[], sent: BookingInput[], wanted: BookingInput) => Promise<Transport[]>;

/**
 * For a booking that reached the server and lost its answer. Makes the saved transports what the form now says, and
 * answers them. It looks at what is saved each time, so it can be run again after a failure.
 */
export function useAmendBooking(): Amend {
  const [read] = useLazyTransportQuery();
  const [[book], [editTransport]] = [useBookTransportsMutation(), useEditTransportMutation()];
  const [[addTrip], [editTrip]] = [useAddTripMutation(), useEditTripMutation()];
  const readAll = (ids: string[]): Promise<Transport[]> => Promise.all(ids.map((id) => read(id).unwrap()));

  async function changeSaved(kept: Transport[], sent: BookingInput[], wanted: BookingInput): Promise<void> {
    for (const car of wanted.vehicles) {
      const earlier = sent.flatMap(({ vehicles }) => vehicles.filter(({ id }) => id === car.id));
      const changes = changedFrom(earlier, car);
      const saved = kept.find(({ id }) => id === car.id);
      if (saved && Object.keys(changes).length > 0)
        await editTransport({ ...changes, id: saved.id }).unwrap();
    }
    const changes = sharedChanges(sent, wanted);
    // A trip that these cars only joined has other cars, which must stay as they are.
    for (const [{ id, trip_id, status }] of wanted.trip_id
      ? kept.map((car) => [car] as const)
      : byTrip(kept)) {
      const patch = {
        ...changes,
        ...(status === 'requested' && wanted.status === 'scheduled' && { status: wanted.status }),
      };
      if (Object.keys(patch).length === 0) continue;
      await withConfirmation<unknown>((confirm) =>
        trip_id && !wanted.trip_id
          ? editTrip({ ...patch, confirm, id: trip_id }).unwrap()
          : editTransport({ ...patch, confirm, id }).unwrap(),
      );
    }
  }

  /** Each truck keeps a trip that one of its cars has, so that the number which the carrier was told still holds. */
  async function regroup(cars: Transport[], perTruck: number | undefined): Promise<void> {
    const keptIds = new Set<string>();
    for (const truck of inTrucks(cars, perTruck)) {
      const id = truck.map(({ trip_id }) => trip_id).find((tripId) => tripId && !keptIds.has(tripId));
      const moving = truck.filter(({ trip_id }) => trip_id !== id).map((car) => car.id);
      const [{ trip_id } = { trip_id: null }] = truck;
      if (id) keptIds.add(id);
      if (moving.length === 0) continue;
      if (id) await editTrip({ id, add_transport_ids: moving, confirm: true }).unwrap();
      else if (truck.length > 1) await addTrip({ transport_ids: moving, confirm: true }).unwrap();
      else if (trip_id) await editTrip({ id: trip_id, remove_transport_ids: moving }).unwrap();
    }
  }

  return async (savedIds, sent, wanted) => {
    const wantedIds = wanted.vehicles.flatMap(({ id }) => id ?? []);
    const saved = await readAll(savedIds);
    for (const { id, version } of saved.filter((car) => !wantedIds.includes(car.id)))
      await editTransport({ id, version, status: 'cancelled', reason: 'Taken out of the booking' }).unwrap();
    await changeSaved(
      saved.filter(({ id }) => wantedIds.includes(id)),
      sent,
      wanted,
    );
    const vehicles = wanted.vehicles.filter(({ id }) => !savedIds.some((savedId) => savedId === id));
    if (vehicles.length > 0) {
      const added = { ...wanted, vehicles, trip: undefined, cars_per_truck: undefined };
      await withConfirmation((confirm) => book({ ...added, confirm }).unwrap(), 'Book anyway');
    }
    if (!wanted.trip_id) await regroup(await readAll(wantedIds), wanted.cars_per_truck);
    return readAll(wantedIds);
  };
}
