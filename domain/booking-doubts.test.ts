import { expect, test } from 'vitest';
import { bookingDoubts } from './booking-doubts';

const NOW = new Date('2027-01-11T08:00:00.000Z');
const on = (day: number) => ({
  window_start: `2027-01-${day}T09:00:00.000Z`,
  window_end: `2027-01-${day}T12:00:00.000Z`,
});
const pickup = (to_location_id: string, day: number) => ({
  number: 'TR-1',
  type: 'pickup',
  to_location_id,
  ...on(day),
});
const delivery = (day: number) => ({ number: 'TR-2', type: 'delivery', to_location_id: null, ...on(day) });

function doubts(cars: object[], plan: object = {}) {
  const full: any = cars.map((car, index) => ({
    plate: `CAR${index}`,
    status: 'in_stock',
    location_id: 'North',
    open_transports: [],
    ...car,
  }));
  return bookingDoubts(
    full,
    { type: 'delivery', from_location_id: 'North', ...on(15), ...plan },
    (id) => id,
    NOW,
  );
}

test.each([
  ['at the yard', {}],
  ['picked up from elsewhere in time', { location_id: 'South', open_transports: [pickup('North', 12)] }],
  ['brought back after its delivery', { status: 'delivered', open_transports: [pickup('North', 12)] }],
  ['leaving only afterwards', { open_transports: [delivery(20)] }],
])('a car that is %s raises no question', (_name, car) => {
  expect(doubts([car])).toEqual([]);
});

test('a delivered car can be picked up from an address', () => {
  expect(doubts([{ status: 'delivered' }], { type: 'pickup', from_location_id: null })).toEqual([]);
});

test('each cause is named once, with its cars', () => {
  expect(
    doubts([
      { location_id: 'South' },
      { location_id: 'South', open_transports: [pickup('North', 20)] },
      { status: 'delivered' },
      { open_transports: [pickup('South', 12)] },
      { open_transports: [delivery(12)] },
    ]),
  ).toEqual([
    'CAR0 and CAR1 are at South, with no transport to North before this one.',
    'CAR2 is already delivered.',
    'CAR3 will be at South after TR-1, not at North.',
    'CAR4 will have been delivered by then, on TR-2.',
  ]);
});

test('a window is in the past once it has ended', () => {
  expect(doubts([{}], on(10))).toEqual(['The window ended 20 h ago, so this will show as late.']);
  expect(doubts([{}], { ...on(10), window_end: on(11).window_end })).toEqual([]);
});
