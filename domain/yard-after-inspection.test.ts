import { describe, expect, it } from 'vitest';
import type { InspectionInput } from './inspection';
import type { Yard, YardVehicle } from './yard';
import { vehicleAfter, yardAfter } from './yard-after-inspection';

const car = {
  id: 'car',
  status: 'incoming',
  location_id: 'north',
  mileage_km: 500,
  last_inspection: null,
} as YardVehicle;
const inspection = (detail: Partial<InspectionInput> = {}) =>
  ({
    id: 'inspection',
    vehicle_id: 'car',
    kind: 'return',
    performed_at: '2027-03-01T08:00:00.000Z',
    odometer_km: 900,
    confirm: false,
    ...detail,
  }) as InspectionInput;

describe('an inspection that the server does not have yet', () => {
  it('sets the status, mileage and location', () => {
    expect(vehicleAfter(car, inspection({ location_id: 'south' }))).toMatchObject({
      status: 'returned',
      mileage_km: 900,
      location_id: 'south',
      last_inspection: { id: 'inspection' },
    });
    expect(vehicleAfter(car, inspection()).location_id).toBe('north');
  });

  it('lowers the mileage only when the reading was confirmed', () => {
    expect(vehicleAfter(car, inspection({ odometer_km: 400 })).mileage_km).toBe(500);
    expect(vehicleAfter(car, inspection({ odometer_km: 400, confirm: true })).mileage_km).toBe(400);
  });

  it('gives way to a later inspection', () => {
    const later = vehicleAfter(car, inspection({ performed_at: '2027-03-02T08:00:00.000Z' }));
    expect(vehicleAfter(later, inspection({ kind: 'receive' }))).toBe(later);
  });

  it('ends its own pickup, and leaves other vehicles and pickups alone', () => {
    const van = { ...car, id: 'van' };
    const yard = {
      vehicles: [car, van],
      arrivals: [{ transport_id: 'own' }, { transport_id: 'other' }],
    } as Yard;
    const after = yardAfter(yard, inspection({ transport_id: 'own' }));
    expect(after.arrivals).toEqual([{ transport_id: 'other' }]);
    expect(after.vehicles[1]).toBe(van);
  });
});
