import { describe, expect, it } from 'vitest';
import { nextVin } from '../testing/company';
import { fresh, noticesOf, pdfText } from '../testing/handovers';
import { addPhoto, inspectionOf, pickupOf, rated } from '../testing/inspections';
import { hoursFromNow } from '../testing/transports';
import { useServer } from '../testing/use-server';

const server = await useServer();
const { admin, planner, employee, southEmployee, north, south, addVehicle } = await server.addCompany();
const walkIn = (user, fields: object) => user.post('/vehicles/walk-in', fields);
const activityOf = async ({ id }) => (await admin.list(`/activity?target_id=${id}`)).reverse();
const WITHOUT_HISTORY = { since: null, distance_km: null, newly_missing: [], without_history: true };

/** Sends what a phone sends for a damaged walk-in: the car, a photo from before the save, then the inspection. */
async function sendDamaged(user, vin: string, performed_at: string, damages = [fresh()]) {
  const car = await walkIn(user, { vin, performed_at });
  const inspection = inspectionOf(car.id, { performed_at, damages, items: rated({ exterior: 'damage' }) });
  const taken_at = new Date(Date.parse(performed_at) - 300_000).toISOString();
  const photo = await addPhoto(user, car.id, { inspection_id: inspection.id, taken_at });
  await user.post('/inspections', { ...inspection, photo_ids: [photo.id], shown: WITHOUT_HISTORY });
  return { ...car, inspectionId: inspection.id };
}

describe('a walk-in', () => {
  it('adds an unknown car once, however many phones send it and however often', async () => {
    const body = { vin: nextVin().toLowerCase(), plate: 'wk 1', performed_at: hoursFromNow(-1) };
    const answers = await Promise.all([1, 2, 3, 4].map(() => walkIn(employee, body)));
    const [car] = answers;
    expect(answers).toEqual(answers.map(() => ({ id: car.id, deleted: false })));
    expect(await employee.get(`/vehicles/${car.id}`)).toMatchObject({ plate: 'WK1', location_id: north.id });
    expect(await activityOf(car)).toMatchObject([
      { summary: `Added as a walk-in at ${north.name}`, occurred_at: body.performed_at },
    ]);
    expect(await noticesOf(admin, car)).toEqual([
      `WK1 came to ${north.name} as a walk-in. It was added to the fleet`,
    ]);
  });

  it("moves a car from another yard's books, and tells the admins of what is still planned for it", async () => {
    const car = await addVehicle({ location_id: south.id, plate: 'WK2' });
    const pickup = await planner.post('/transports', pickupOf(car.id, south.id));
    for (const plate of ['WK2B', 'WK2B'])
      expect((await walkIn(employee, { vin: car.vin, plate })).id).toBe(car.id);

    expect(await employee.get(`/vehicles/${car.id}`)).toMatchObject({ plate: 'WK2', location_id: north.id });
    expect((await activityOf(car)).filter(({ action }) => action === 'walked_in')).toMatchObject([
      { changes: [{ from: south.name, to: north.name }], note: 'The plate on the car was WK2B' },
    ]);
    expect(await noticesOf(admin, car)).toEqual([
      `WK2 came to ${north.name} as a walk-in. It was on the books at ${south.name}. Still open: ${pickup.number}`,
    ]);
  });

  it('of a car that is on these books is no news, unless a transport still expects it', async () => {
    const [parked, expected] = [await addVehicle(), await addVehicle()];
    const pickup = await planner.post('/transports', pickupOf(expected.id, north.id));
    for (const { vin } of [parked, expected]) await walkIn(employee, { vin });
    expect(await noticesOf(admin, parked, expected)).toEqual([
      expect.stringContaining(`Still open: ${pickup.number}`),
    ]);
  });

  it('keeps its evidence when it arrives late, and leaves the car where it was seen last', async () => {
    const vin = nextVin();
    const car = await walkIn(southEmployee, { vin, performed_at: hoursFromNow(-1) });
    const { inspectionId } = await sendDamaged(employee, vin, hoursFromNow(-20));
    expect(await admin.get(`/vehicles/${car.id}`)).toMatchObject({ location_id: south.id });
    expect(await admin.get(`/inspections/${inspectionId}`)).toMatchObject({
      location_id: north.id,
      missing_photo_ids: [],
    });
  });

  it("keeps a deleted car's evidence for the admin who restores it", async () => {
    const car = await addVehicle({ location_id: south.id, plate: 'WK3' });
    await admin.delete(`/vehicles/${car.id}`);
    const sent = await sendDamaged(employee, car.vin, hoursFromNow(0));
    expect(sent).toMatchObject({ id: car.id, deleted: true });
    expect((await employee.try('GET', `/inspections/${sent.inspectionId}`)).status).toBe(404);
    expect(await noticesOf(admin, car)).toContain(
      `WK3 came to ${north.name} as a walk-in. It is deleted: restore it to see what was recorded`,
    );

    expect(await admin.post(`/vehicles/${car.id}/restore`)).toMatchObject({
      status: 'in_stock',
      location_id: north.id,
    });
    expect((await employee.get(`/inspections/${sent.inspectionId}`)).photos).toHaveLength(1);
  });

  it('shows nothing as new above the signature, and says below it what the history has', async () => {
    const car = await addVehicle({ location_id: south.id });
    await admin.post(
      '/inspections',
      inspectionOf(car.id, { damages: [fresh()], performed_at: hoursFromNow(-5) }),
    );
    const { inspectionId } = await sendDamaged(employee, car.vin, hoursFromNow(0), [
      fresh(),
      fresh({ panel: 'roof' }),
    ]);

    expect(await employee.get(`/inspections/${inspectionId}`)).toMatchObject({
      as_signed: { without_history: true, new_damages: [], known_damages: [] },
      comparison: { new_damages: [{ panel: 'roof' }], known_damages: [{ panel: 'left_front_door' }] },
      remarks: [
        { text: expect.stringMatching(/^Left front door: medium dent was on record\. First found/) },
        { text: 'Roof: medium dent was not on record before.' },
      ],
    });
    const report = await pdfText(employee, `/inspections/${inspectionId}/report`);
    expect(report).toContain('no earlier record of this car');
    expect(report).toContain('2 Seen Roof');
    expect(report).not.toContain('New damage');
  });

  it('is taken at the usual yard when its own has closed, and never makes a car of a bad VIN', async () => {
    const closed = await admin.post('/locations', { name: 'Old Yard' });
    await admin.delete(`/locations/${closed.id}`);
    const car = await walkIn(employee, { vin: nextVin(), location_id: closed.id });
    expect(await admin.get(`/vehicles/${car.id}`)).toMatchObject({ location_id: north.id });
    const { status, body } = await employee.try('POST', '/vehicles/walk-in', { vin: 'WVWZZZ1KZAW00077O' });
    expect([status, body.fields]).toEqual([422, { vin: 'A VIN cannot contain I, O or Q' }]);
  });
});
