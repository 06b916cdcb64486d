import { placeName, type Transport } from './transport';
import { momentInWords, windowInWords } from './transport-window';
import { makeAndModel, plateOrVin } from './vehicle';
import { listInWords } from './words';

function whereAndWhen(car: Transport, areSeveral: boolean): string {
  const { status, timezone, eta, delivered_at } = car;
  const [is, was] = areSeveral ? ['are', 'were'] : ['is', 'was'];
  const to = placeName(car, 'to');
  if (delivered_at) return `${was} delivered to ${to} on ${momentInWords(delivered_at, timezone)}.`;
  if (status === 'cancelled') return `will not go to ${to} as planned: the transport is cancelled.`;
  const state =
    status === 'in_transit' ? 'on the way to' : `${status === 'requested' ? 'planned' : 'booked'} to go to`;
  const time = eta
    ? `Expected ${momentInWords(eta, timezone)}`
    : `${status === 'requested' ? 'Requested for' : 'Window:'} ${windowInWords(car, timezone)}`;
  const driver = [car.driver_name, car.driver_phone].filter(Boolean).join(', ');
  const who = driver ? ` Driver: ${driver}.` : car.carrier_name ? ` Carrier: ${car.carrier_name}.` : '';
  return `${is} ${state} ${to}. ${time}.${who}`;
}

const nameOf = ({ vehicle }: Transport): string =>
  [makeAndModel(vehicle), plateOrVin(vehicle)].filter(Boolean).join(' ');

/** For the person who waits for these cars. It has no references, notes or pickup address. */
export function statusMessage(cars: readonly Transport[]): string {
  const driven = cars.filter(({ status }) => status !== 'cancelled');
  const alike = new Map<string, [Transport, ...Transport[]]>();
  for (const car of driven.length > 0 ? driven : cars) {
    const news = whereAndWhen(car, false);
    alike.set(news, [car, ...(alike.get(news) ?? [])]);
  }
  return [...alike.values()]
    .map((group) => `${listInWords(group.map(nameOf).reverse())} ${whereAndWhen(group[0], group.length > 1)}`)
    .join('\n');
}
