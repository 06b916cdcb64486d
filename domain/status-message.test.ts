import { expect, test } from 'vitest';
import { statusMessage } from './status-message';

const car = (plate: string, more: object = {}): any => ({
  vehicle: { plate, make: 'Kia', model: 'Niro' },
  status: 'in_transit',
  timezone: 'Europe/Amsterdam',
  to_address: 'Markt 1, Delft',
  window_start: '2027-01-15T08:00:00.000Z',
  window_end: '2027-01-15T11:00:00.000Z',
  reference: 'Release code 4471',
  ...more,
});

test('a buyer gets the car, the ETA and the driver', () => {
  const driven = { eta: '2027-01-15T09:40:00.000Z', driver_name: 'Dana', driver_phone: '555-0100' };
  expect(statusMessage([car('AA1', driven)])).toBe(
    'Kia Niro AA1 is on the way to Markt 1, Delft. Expected Fri 15 Jan 10:40. Driver: Dana, 555-0100.',
  );
});

test('cars with the same news share a sentence, and a cancelled one is left out', () => {
  const delivered = { status: 'delivered', delivered_at: '2027-01-15T09:00:00.000Z' };
  const cars = [car('AA1'), car('BB2', delivered), car('CC3'), car('DD4', { status: 'cancelled' })];
  expect(statusMessage(cars).split('\n')).toEqual([
    'Kia Niro AA1 and Kia Niro CC3 are on the way to Markt 1, Delft. Window: Fri 15 Jan 09:00–12:00.',
    'Kia Niro BB2 was delivered to Markt 1, Delft on Fri 15 Jan 10:00.',
  ]);
});
