import { expect, it } from 'vitest';
import { odometerDoubt } from './odometer';

const now = new Date('2027-03-01T12:00:00Z');

it.each([
  [45_000, 45_000, '2027-03-01T10:00:00Z', null],
  [44_999, 45_000, '2027-03-01T10:00:00Z', 'lower'],
  [46_500, 45_000, '2027-03-01T02:00:00Z', null],
  [54_000, 45_000, '2027-02-27T12:00:00Z', 'far_above'],
  [110_000, 45_000, '2026-03-01T12:00:00Z', null],
  [520_000, 45_000, '2026-03-01T12:00:00Z', 'far_above'],
  [110_000, 45_000, null, null],
  [450_000, 45_000, null, 'far_above'],
  [450_000, null, null, null],
])('reading %i after %s of %s is %s', (reading, mileage_km, at, doubt) => {
  expect(odometerDoubt(reading, { mileage_km, at }, now)).toBe(doubt);
});
