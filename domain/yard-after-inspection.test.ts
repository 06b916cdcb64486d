import { describe, expect, it } from 'vitest';
import { NOTHING_WRONG } from './condition';
import type { InspectionInput } from './inspection';
import type { Yard, YardVehicle } from './yard';
import { vehicleAfter, yardAfter, yardAfterStep } from './yard-after-inspection';

const car = {
  id: 'car',
  status: 'incoming',
  location_id: 'north',
  mileage_km: 500,
  last_inspection: null,
  condition: NOTHING_WRONG,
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
    expect(vehicleAfter(later, inspection({ id: 'earlier', kind: 'receive' }))).toEqual(later);
  });

  it('ends its own pickup, and leaves other vehicles and pickups alone', () => {
    const van = { ...car, id: 'van' };
    const yard = {
      vehicles: [car, van],
      arrivals: [{ transport_id: 'own' }, { transport_id: 'other' }],
      to_inspect: [{ vehicle_id: 'car' }, { vehicle_id: 'van' }],
    } as Yard;
    const after = yardAfter(yard, inspection({ transport_id: 'own' }));
    expect(after.arrivals).toEqual([{ transport_id: 'other' }]);
    expect(after.to_inspect).toEqual([{ vehicle_id: 'van' }]);
    expect(after.vehicles[1]).toBe(van);
  });
});

describe('a step that the server does not have yet', () => {
  const arrival = { transport_id: 'pickup', vehicle_id: 'car', status: 'scheduled' };
  const yard = { vehicles: [car], arrivals: [arrival], to_inspect: [] } as unknown as Yard;
  const step = {
    id: 'step',
    vehicle_id: 'car',
    transport_id: 'pickup',
    performed_at: '2027-03-01T08:00:00.000Z',
  };

  it('puts a loaded pickup in transit, and adds the damage that was found', () => {
    const dent = {
      area: 'exterior',
      panel: 'roof',
      kind: 'dent',
      size: 'small',
      id: 'dent',
      note: '',
    } as const;
    const damages = [{ ...dent, photo_ids: [], earlier_photo_ids: [] }];
    expect(yardAfterStep(yard, { ...step, kind: 'loading', damages })).toMatchObject({
      vehicles: [{ condition: { damages: [dent] } }],
      arrivals: [{ status: 'in_transit' }],
    });
  });

  it('leaves a delivered pickup to be inspected', () => {
    expect(yardAfterStep(yard, { ...step, kind: 'delivery' })).toMatchObject({
      arrivals: [],
      to_inspect: [{ transport_id: 'pickup', status: 'delivered', delivered_at: step.performed_at }],
    });
  });
});
