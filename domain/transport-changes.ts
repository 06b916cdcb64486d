import { changesBetween, type Change } from './activity';
import {
  placeName,
  TRANSPORT_STATUS_LABELS,
  TRANSPORT_TYPE_LABELS,
  type Transport,
  type TransportEnd,
} from './transport';
import { momentInWords, windowInWords } from './transport-window';
import { plateOrVin } from './vehicle';
import { listInWords } from './words';

/** The `field` of each change on a transport's timeline. */
export const TRANSPORT_FIELD_LABELS = {
  status: 'Status',
  vehicle: 'Vehicle',
  reference: 'Reference',
  does_not_run: 'Does not run',
  trip: 'Trip',
  type: 'Type',
  from: 'From',
  from_contact: 'Contact at loading',
  to: 'To',
  to_contact: 'Contact at delivery',
  window: 'Window',
  carrier: 'Carrier',
  driver: 'Driver',
  truck: 'Truck',
  loading_eta: 'ETA at loading',
  eta: 'ETA',
  notes: 'Notes',
} as const;
export type TransportField = keyof typeof TRANSPORT_FIELD_LABELS;

type Described = Omit<Transport, 'actions'>;

const listed = (...parts: (string | null)[]): string => [...new Set(parts)].filter(Boolean).join(', ');

/** Each part of a transport as people read it. */
export function transportInWords(transport: Described): Record<TransportField, string | null> {
  const place = (end: TransportEnd): string => listed(placeName(transport, end), transport[`${end}_address`]);
  return {
    status: TRANSPORT_STATUS_LABELS[transport.status],
    vehicle: plateOrVin(transport.vehicle),
    reference: transport.reference,
    does_not_run: transport.does_not_run ? 'Yes' : null,
    trip: transport.trip_number,
    type: TRANSPORT_TYPE_LABELS[transport.type],
    from: place('from'),
    from_contact: listed(transport.from_contact_name, transport.from_contact_phone),
    to: place('to'),
    to_contact: listed(transport.to_contact_name, transport.to_contact_phone),
    window: windowInWords(transport, transport.timezone),
    carrier: transport.carrier_name,
    driver: listed(transport.driver_name, transport.driver_phone),
    truck: transport.truck,
    loading_eta: transport.loading_eta && momentInWords(transport.loading_eta, transport.timezone),
    eta: transport.eta && momentInWords(transport.eta, transport.timezone),
    notes: transport.notes,
  };
}

/** What differs between two versions: for the timeline, and to explain a refused stale edit. */
export function transportChanges(before: Described, after: Described): Change[] {
  return changesBetween(transportInWords(before), transportInWords(after));
}

const PLATES_NAMED = 4;

/** The same for a trip's cars. A change that several of them share is given once. */
export function changesToCars(before: readonly Described[], after: readonly Described[]): Change[] {
  const missingFrom = (cars: readonly Described[], others: readonly Described[]): string =>
    listInWords(
      others.filter(({ id }) => !cars.some((car) => car.id === id)).map(({ vehicle }) => plateOrVin(vehicle)),
      PLATES_NAMED,
    );
  const ofEachCar = after.flatMap((car) =>
    before.filter(({ id }) => id === car.id).flatMap((earlier) => transportChanges(earlier, car)),
  );
  return [
    ...changesBetween({ vehicle: missingFrom(after, before) }, { vehicle: missingFrom(before, after) }),
    ...new Map(ofEachCar.map((change) => [JSON.stringify(change), change])).values(),
  ];
}
