import { describe, expect, it } from 'vitest';
import { isDue, pickupToLink, type Arrival } from './yard';

const arrival = (detail: Partial<Arrival>) =>
  ({
    vehicle_id: 'car',
    to_location_id: 'north',
    status: 'scheduled',
    window_start: '2027-03-01T08:00:00Z',
    ...detail,
  }) as Arrival;
const inspecting = {
  vehicleId: 'car',
  locationIds: ['north'],
};

it("counts a pickup as due by the organisation's day", () => {
  const today = { zone: 'Europe/Amsterdam', now: new Date('2027-03-01T12:00:00Z') };
  expect(isDue(arrival({ window_start: '2027-03-01T22:30:00Z' }), today)).toBe(true);
  expect(isDue(arrival({ window_start: '2027-03-01T23:30:00Z' }), today)).toBe(false);
});

describe('linking a pickup', () => {
  it.each([
    ['due today', {}, true],
    ['overdue', { window_start: '2027-02-20T08:00:00Z' }, true],
    ['due on a later day', { window_start: '2027-03-01T23:30:00Z' }, true],
    ['early but in transit', { window_start: '2027-03-05T08:00:00Z', status: 'in_transit' }, true],
    ['delivered early', { window_start: '2027-03-05T08:00:00Z', status: 'delivered' }, true],
    ['to another location', { to_location_id: 'south' }, false],
    ['of another vehicle', { vehicle_id: 'van' }, false],
  ] as const)('%s', (_name, detail, isLinked) => {
    const pickup = arrival(detail);
    expect(pickupToLink([pickup], inspecting)).toBe(isLinked ? pickup : null);
  });

  it('prefers the one in transit', () => {
    const moving = arrival({ status: 'in_transit', window_start: '2027-03-01T11:00:00Z' });
    expect(pickupToLink([arrival({}), moving], inspecting)).toBe(moving);
  });
});
