import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { fresh, pdfText } from '../testing/handovers';
import { addPhoto, inspectionOf, pickupOf, rated } from '../testing/inspections';
import { hoursFromNow } from '../testing/transports';
import { useServer } from '../testing/use-server';

const server = await useServer();
const { admin, planner, employee, carrier, north, addVehicle } = await server.addCompany();
const conditionOf = async ({ id }) =>
  (await employee.get('/yard')).vehicles.find((car) => car.id === id).condition;
const book = ({ id }) =>
  planner.post('/transports', pickupOf(id, north.id, { carrier_org_id: carrier.user.org_id }));

describe('a reading in miles', () => {
  it('is stored as km, printed as it was read, and remembered until the car is read in km', async () => {
    const car = await addVehicle();
    const inMiles = { odometer_mi: 10_000, odometer_km: 16_093, performed_at: hoursFromNow(-1) };
    const { id, odometer_mi } = await employee.post('/inspections', inspectionOf(car.id, inMiles));
    expect([odometer_mi, (await admin.get(`/vehicles/${car.id}`)).mileage_km]).toEqual([10_000, 16_093]);
    expect(await pdfText(admin, `/inspections/${id}/report`)).toContain('Odometer 10,000 mi (16,093 km)');
    expect((await conditionOf(car)).reads_miles).toBe(true);

    await employee.post('/inspections', inspectionOf(car.id, { odometer_km: 16_100 }));
    expect(await conditionOf(car)).toEqual({ damages: [], missing: [] });
  });

  it('must agree with its km', async () => {
    const sent = inspectionOf((await addVehicle()).id, { odometer_mi: 1000, odometer_km: 1000 });
    const { status, body } = await employee.try('POST', '/inspections', sent);
    expect([status, Object.keys(body.fields)]).toEqual([422, ['odometer_mi']]);
  });

  it('goes from a loading to the same job’s delivery, and to its note', async () => {
    const job = await book(await addVehicle());
    await carrier.post(`/transports/${job.id}/proofs`, {
      handover: 'loading',
      odometer_mi: 100,
      odometer_km: 161,
    });
    expect((await carrier.get('/jobs')).items.find(({ id }) => id === job.id).condition.reads_miles).toBe(
      true,
    );
    expect(await pdfText(carrier, `/transports/${job.id}/report`)).toContain('100 mi (161 km)');
  });
});

describe('a walk-round', () => {
  it('gives a later damage the latest picture of its side, which a carrier does not get', async () => {
    const car = await addVehicle();
    const [left, older, newer, closeUp] = await Promise.all(
      [1, 2, 3, 4].map(async () => (await addPhoto(employee, car.id)).id),
    );
    const inspect = (hours: number, fields: object) =>
      employee.post('/inspections', inspectionOf(car.id, { performed_at: hoursFromNow(hours), ...fields }));
    const second = await inspect(-2, { views: { rear_right: newer } });
    const first = await inspect(-3, { views: { front_left: left, rear_right: older } });
    expect(first).toMatchObject({ photo_ids: [left, older], views: { front_left: left }, earlier_views: {} });
    expect((await conditionOf(car)).views).toEqual({ front_left: left, rear_right: newer });

    const damaged = await inspect(-1, { damages: [fresh({ photo_ids: [closeUp] })] });
    expect(damaged.earlier_views).toEqual({ front_left: left, rear_right: newer });
    expect(await pdfText(admin, `/inspections/${damaged.id}/report`)).toContain('Before · Front left');
    expect(await pdfText(admin, `/inspections/${first.id}/report`)).toContain('Photo: rear right');

    await admin.delete(`/inspections/${second.id}`);
    expect((await employee.get(`/vehicles/${car.id}/condition`)).views.rear_right).toBe(older);
    const job = await book(car);
    expect((await carrier.get('/jobs')).items.find(({ id }) => id === job.id).condition).not.toHaveProperty(
      'views',
    );
  });

  it('of an examined loading is the "before" at the gate', async () => {
    const car = await addVehicle();
    const job = await book(car);
    const views = { interior: randomUUID() };
    await carrier.post(`/transports/${job.id}/proofs`, { handover: 'loading', items: rated(), views });
    await addPhoto(carrier, car.id, { id: views.interior, transport_id: job.id });
    expect((await conditionOf(car)).views).toEqual(views);
    expect((await employee.try('GET', `/photos/${views.interior}/thumbnail`)).status).toBe(200);
  });
});

it('the sentence that was signed is answered and printed as it stood', async () => {
  const statement = 'I confirm that KX482P was returned in the condition shown above, with no new damage.';
  const signature = { outcome: 'signed', name: 'Kim', strokes: [[[1, 1]]], statement };
  const inspection = await employee.post(
    '/inspections',
    inspectionOf((await addVehicle()).id, { signature }),
  );
  expect(inspection.signature).toEqual(signature);
  expect(await pdfText(admin, `/inspections/${inspection.id}/report`)).toContain(statement);
});
