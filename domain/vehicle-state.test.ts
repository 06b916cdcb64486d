import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { VEHICLE_STATUSES } from './vehicle';
import { vehicleState, type VehicleEvent } from './vehicle-state';

const atHour = (hour: number) => new Date(Date.UTC(2027, 0, 1, hour)).toISOString();
const event = (
  kind: VehicleEvent['kind'],
  hour: number,
  detail: Partial<VehicleEvent> = {},
): VehicleEvent => ({
  kind,
  source_id: `${kind}-${hour}`,
  at: atHour(hour),
  received_at: atHour(hour),
  status: null,
  location_id: null,
  mileage_km: null,
  confirmed: true,
  transport_id: null,
  ...detail,
});
const creation = event('creation', 12, { status: 'incoming', location_id: 'north', mileage_km: 500 });

describe("a vehicle's state", () => {
  it('depends on when its events happened, not on their order, ties in time included', () => {
    const detail = fc.record({
      kind: fc.constantFrom('loading', 'delivery', 'edit', 'inspection'),
      at: fc.nat(4).map(atHour),
      status: fc.option(fc.constantFrom(...VEHICLE_STATUSES)),
      location_id: fc.option(fc.constantFrom('north', 'south')),
      mileage_km: fc.option(fc.nat(1000)),
      confirmed: fc.boolean(),
      transport_id: fc.option(fc.constantFrom('source-0', 'source-1')),
    });
    const histories = fc
      .array(detail, { maxLength: 8 })
      .map((details) => [
        creation,
        ...details.map((one, index) => ({ ...one, source_id: `source-${index}` })),
      ])
      .chain((events) =>
        fc.tuple(fc.constant(events), fc.shuffledSubarray(events, { minLength: events.length })),
      );
    fc.assert(
      fc.property(histories, ([events, shuffled]) => {
        expect(vehicleState(shuffled, false)).toEqual(vehicleState(events, false));
      }),
      { seed: 4, numRuns: 500 },
    );
  });

  it('takes each field from the last event that set it, the creation always being first', () => {
    const inspection = event('inspection', 1, { status: 'returned', location_id: 'north', mileage_km: 900 });
    const move = event('edit', 2, { location_id: 'south' });
    expect(vehicleState([move, inspection, creation], false)).toEqual({
      status: 'returned',
      location_id: 'south',
      mileage_km: 900,
      doubted_ids: [],
    });
  });

  it("counts a pickup's steps as no later than the inspection that completed it", () => {
    const inspection = event('inspection', 1, { status: 'returned', transport_id: 'pickup' });
    const lateTap = event('delivery', 3, { status: 'in_stock', source_id: 'pickup' });
    expect(vehicleState([creation, inspection, lateTap], false).status).toBe('returned');
  });
});
