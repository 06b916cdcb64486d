import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { addColleague } from '../testing/company';
import { fresh, noticesOf, pdfText } from '../testing/handovers';
import { addPhoto, inspectionOf, tryPhoto } from '../testing/inspections';
import { newsAfter } from '../testing/orders';
import { hoursFromNow, pathOf, SIGNED, transportsOf, tripPath, windowAt } from '../testing/transports';
import { useServer } from '../testing/use-server';

// Two of the rules for handovers at once: a record that arrives late, or a correction, crosses another change.

const server = await useServer();
const company = await server.addCompany({
  members: ['planner', 'employee', 'southEmployee', 'carrier', 'rivalCarrier'],
});
const { admin, planner, employee, southEmployee, carrier, rivalCarrier, south, addVehicle } = company;
const { book, bookTrip, vehicleOf } = transportsOf(company);

const TODAY = { status: 'scheduled', ...windowAt(-2, 6) };
const queued = (fields: object) => ({ id: randomUUID(), performed_at: hoursFromNow(0), ...fields });
const giveTo = (job, partner) => admin.patch(pathOf(job), { carrier_org_id: partner.user.org_id });
const drivenBy = (driver) => book({ ...TODAY, carrier_org_id: null, driver_user_id: driver.user.id });

describe('a record that names no carrier, on a job that has one now', () => {
  it('is not that carrier’s when an own driver had the job', async () => {
    const job = await drivenBy(southEmployee);
    const loading = queued({ handover: 'loading', carrier_org_id: null, damages: [fresh()] });
    await giveTo(job, rivalCarrier);
    const { receipt } = await southEmployee.post(pathOf(job, 'proofs'), loading);
    expect(receipt).toMatchObject({
      standing: 'void',
      reason: expect.stringContaining('given to a carrier'),
    });
    expect(await planner.get(pathOf(job))).toMatchObject({
      status: 'scheduled',
      problem: { kind: 'handover' },
      proofs: [{ carrier_name: null }],
    });
    expect(await rivalCarrier.get(pathOf(job))).toMatchObject({ problem: null, proofs: [] });
  });

  it('counts when the job was only waiting for one', async () => {
    const job = await book({ ...TODAY, carrier_org_id: null });
    await giveTo(job, carrier);
    const loading = queued({ handover: 'loading', carrier_org_id: null, signature: SIGNED });
    expect(await employee.post(pathOf(job, 'proofs'), loading)).toMatchObject({
      status: 'in_transit',
      proofs: [{ carrier_name: 'Delta Haul' }],
    });
  });
});

describe('a car that was left behind without a signal', () => {
  const changes = {
    'another car': async (job) => planner.patch(pathOf(job), { vehicle_id: (await addVehicle()).id }),
    'another carrier and back': async (job) => {
      await giveTo(job, rivalCarrier);
      await giveTo(job, carrier);
    },
  };

  it.each(Object.keys(changes))('declines nothing after the job was given %s', async (change) => {
    const [job, leaving] = [await book(TODAY), queued({ reason: 'Flat tyre' })];
    await changes[change](job);
    expect((await carrier.post(pathOf(job, 'decline'), leaving)).receipt.standing).toBe('unfit');
    expect(await planner.get(pathOf(job))).toMatchObject({
      carrier_name: 'Delta Haul',
      problem: { kind: 'left_behind' },
    });
  });

  it('by an own driver is not taken from the carrier that got the job', async () => {
    const [job, leaving] = [await drivenBy(southEmployee), queued({ reason: 'Flat tyre' })];
    await giveTo(job, rivalCarrier);
    const answer = await admin.post(pathOf(job, 'decline'), {
      ...leaving,
      recorded_by: southEmployee.user.id,
    });
    expect(answer).toMatchObject({ carrier_name: 'Rival Freight', receipt: { standing: 'unfit' } });
  });

  it('is told to the driver’s office as left behind', async () => {
    const [job, driver] = [await book(TODAY), await addColleague(carrier, 'Sam', 'external')];
    await driver.post(pathOf(job, 'decline'), queued({ reason: 'Flat tyre' }));
    expect((await noticesOf(carrier, null)).at(-1)).toBe(`${job.number} was left behind`);
  });
});

it('a car stays on its second truck when the first delivery is marked late', async () => {
  const first = await book({ ...TODAY, status: 'in_transit' });
  const second = await book({ ...TODAY, vehicle_id: first.vehicle_id, confirm: true });
  const { problem } = await carrier.post(pathOf(second, 'proofs'), queued({ handover: 'loading' }));
  await planner.patch(pathOf(first), { status: 'delivered' });
  await planner.patch(pathOf(second), { status: 'in_transit', occurred_at: problem.offered_step.at });
  expect((await vehicleOf(second)).status).toBe('in_transport');
});

describe('on a trip', () => {
  it('one car’s problem does not hide another’s damage', async () => {
    const trip = await bookTrip(3, TODAY);
    const [cancelled, damaged] = trip.transports;
    await planner.patch(pathOf(cancelled), { status: 'cancelled' });
    const handovers = trip.transports.map(({ id }) =>
      queued({ handover: 'loading', transport_id: id, damages: id === damaged.id ? [fresh()] : [] }),
    );
    const news = await newsAfter({ planner }, () => carrier.post('/transports/proofs', { handovers }));
    expect(news.planner.sort()).toEqual([
      expect.stringMatching(`^Damage found on .* at the loading of ${damaged.number}`),
      expect.stringContaining(`${cancelled.number} has a problem`),
    ]);
  });

  it('a signature that no car is left to take is refused, and a repeat is not', async () => {
    const [signed, tapped] = [await bookTrip(2, TODAY), await bookTrip(2, TODAY)];
    const loading = { status: 'in_transit', proof: { signature: SIGNED } };
    for (let time = 0; time < 2; time++) await carrier.patch(tripPath(signed), loading);
    await planner.patch(tripPath(tapped), { status: 'in_transit' });
    expect(await carrier.try('PATCH', tripPath(tapped), loading)).toMatchObject({
      status: 409,
      body: { message: expect.stringContaining('the signature was not stored') },
    });
  });

  it('a transport cannot be given a car that is on the truck already', async () => {
    const [first, second] = (await bookTrip(2)).transports;
    const answer = await planner.try('PATCH', pathOf(first), {
      vehicle_id: second.vehicle_id,
      confirm: true,
    });
    expect(answer.body.fields.vehicle_id).toContain('on this trip twice');
  });

  it('the signed list of cars stands when one car’s inspection is deleted', async () => {
    const { transports } = await bookTrip(2, TODAY);
    const signed_for = transports.map(() => randomUUID());
    const inspections = transports.map(({ id, vehicle_id }, index) =>
      inspectionOf(vehicle_id, { id: signed_for[index], transport_id: id, signature: SIGNED, signed_for }),
    );
    await employee.post('/inspections/batch', { inspections });
    const report = `/inspections/${signed_for[0]}/report`;
    const asSigned = await pdfText(admin, report);
    expect(asSigned).toContain(transports[1].vehicle.vin.slice(-7));
    await admin.delete(`/inspections/${signed_for[1]}`);
    for (const reader of [planner, employee]) expect(await pdfText(reader, report)).toBe(asSigned);
  });
});

describe('a corrected inspection', () => {
  it('gets the photos that name only the car that it was moved from, once', async () => {
    const [wrong, right] = [await addVehicle(), await addVehicle({ location_id: south.id })];
    const photo_ids = [randomUUID(), randomUUID()];
    await addPhoto(employee, wrong.id, { id: photo_ids[0] });
    const { id } = await employee.post('/inspections', inspectionOf(wrong.id, { photo_ids }));
    await admin.post(`/inspections/${id}/move`, { vehicle_id: right.id });
    const statuses: number[] = [];
    for (const photoId of [...photo_ids, ...photo_ids])
      statuses.push((await tryPhoto(employee, wrong.id, { id: photoId })).status);
    expect(statuses).toEqual([200, 201, 200, 200]);
    expect((await admin.get(`/inspections/${id}`)).missing_photo_ids).toEqual([]);
    expect(await admin.list(`/vehicles/${wrong.id}/photos`)).toEqual([]);
    expect((await tryPhoto(employee, (await addVehicle()).id, { id: photo_ids[0] })).status).toBe(409);
  });

  it('that is brought back has its pickup again, unless that was undone', async () => {
    const job = await book(TODAY);
    const { vehicle_id } = job;
    const { id } = await employee.post('/inspections', inspectionOf(vehicle_id, { transport_id: job.id }));
    const bringBack = () => admin.post(`/inspections/${id}/move`, { vehicle_id });
    await admin.delete(`/inspections/${id}`);
    expect(await bringBack()).toMatchObject({ transport_id: job.id, completed_pickup: true });

    await admin.delete(`/inspections/${id}`);
    await admin.delete(`/inspections/${id}?undo_pickup=true`);
    expect((await planner.get(pathOf(job))).status).toBe('scheduled');
    expect((await vehicleOf(job)).status).toBe('incoming');
    expect((await bringBack()).transport_id).toBeNull();
  });
});
