import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { asListed, fresh, noticesOf, pdfText } from '../testing/handovers';
import { addPhoto, inspectionOf, rated, tryPhoto } from '../testing/inspections';
import { hoursFromNow, pathOf, SIGNED, transportsOf } from '../testing/transports';
import { useServer } from '../testing/use-server';

const server = await useServer();
const company = await server.addCompany();
const { admin, planner, employee, carrier, north, south, addVehicle } = company;
const { book, timeline, vehicleOf } = transportsOf(company);

const inspect = (vehicleId, fields = {}, user = employee) =>
  user.post('/inspections', inspectionOf(vehicleId, { repaired_damage_ids: [], ...fields }));
const receive = (job, fields = {}) => inspect(job.vehicle_id, { transport_id: job.id, ...fields });
const arriving = async (status, plate?) =>
  book({ status, vehicle_id: (await addVehicle({ location_id: south.id, plate })).id });
const undo = (job, fields = {}) =>
  planner.try('POST', pathOf(job, 'undo'), { reason: 'Wrong car', ...fields });
const damagesOf = async (vehicleId) => (await admin.get(`/vehicles/${vehicleId}/condition`)).damages;

describe('receiving the wrong arrival', () => {
  it.each(['requested', 'scheduled', 'in_transit'])(
    'from %s is taken back whole by deleting it with its pickup',
    async (status) => {
      const job = await arriving(status);
      const carBefore = await vehicleOf(job);
      const wrong = await receive(job);
      expect(wrong.completed_pickup).toBe(true);
      for (let time = 0; time < 2; time++) await admin.delete(`/inspections/${wrong.id}?undo_pickup=true`);

      const { version, updated_at, actions, ...asBefore } = job;
      expect(await planner.get(pathOf(job))).toMatchObject(asBefore);
      expect(await vehicleOf(job)).toMatchObject({ status: carBefore.status, location_id: south.id });
      expect((await noticesOf(carrier, job)).at(-1)).toContain('delivery undone');
    },
  );

  it('changes no transport by itself, and does not undo what the driver delivered as well', async () => {
    const job = await arriving('in_transit');
    const wrong = await receive(job);
    await carrier.post(pathOf(job, 'proofs'), {
      id: randomUUID(),
      handover: 'delivery',
      performed_at: hoursFromNow(0),
    });
    expect((await admin.try('DELETE', `/inspections/${wrong.id}?undo_pickup=true`)).status).toBe(409);
    await admin.get(`/inspections/${wrong.id}`);
    await admin.delete(`/inspections/${wrong.id}`);
    expect((await planner.get(pathOf(job))).status).toBe('delivered');
  });

  it('completes the right car’s pickup when asked, unless that has been cancelled', async () => {
    const [job, right, gone] = [
      await arriving('in_transit'),
      await arriving('in_transit'),
      await arriving('scheduled'),
    ];
    const wrong = await receive(job);
    await planner.patch(pathOf(gone), { status: 'cancelled' });
    const move = ({ vehicle_id }, { id }) =>
      admin.try('POST', `/inspections/${wrong.id}/move`, {
        vehicle_id,
        undo_pickup: true,
        complete_pickup_id: id,
      });

    for (const car of [gone, right]) expect((await move(car, gone)).status).toBe(422);
    expect((await planner.get(pathOf(job))).status).toBe('delivered');
    for (let time = 0; time < 2; time++) expect((await move(right, right)).status).toBe(200);

    expect((await planner.get(pathOf(job))).status).toBe('in_transit');
    expect(await planner.get(pathOf(right))).toMatchObject({
      status: 'delivered',
      delivered_at: wrong.performed_at,
    });
    expect((await planner.get(pathOf(right, 'handovers'))).arrival.id).toBe(wrong.id);
    expect(await vehicleOf(right)).toMatchObject({ status: 'in_stock', location_id: north.id });
    const { arrivals, to_inspect } = await employee.get('/yard');
    expect([...arrivals, ...to_inspect].map(({ transport_id }) => transport_id)).not.toContain(right.id);
  });

  it.each([false, true])(
    'is mended by moving it, with photos, time and signature (deleted first: %s)',
    async (isDeleted) => {
      const [job, right] = [await arriving('scheduled', 'WRONG'), await addVehicle({ plate: 'RIGHT' })];
      const [id, onPhone] = [randomUUID(), randomUUID()];
      const photo = { id: randomUUID(), inspection_id: id };
      await addPhoto(employee, job.vehicle_id, photo);
      const wrong = await receive(job, {
        id,
        signature: SIGNED,
        photo_ids: [onPhone],
        damages: [fresh({ photo_ids: [photo.id] })],
      });
      if (isDeleted) await admin.delete(`/inspections/${id}`);
      const move = () => admin.post(`/inspections/${id}/move`, { vehicle_id: right.id, undo_pickup: true });
      const moved = await move();
      expect(await move()).toEqual(moved);

      expect(moved).toMatchObject({
        vehicle_id: right.id,
        performed_at: wrong.performed_at,
        signature: SIGNED,
        as_signed: wrong.as_signed,
      });
      expect(await vehicleOf(job)).toMatchObject({
        status: 'incoming',
        location_id: south.id,
        cover_photo_id: null,
      });
      expect(await admin.get(`/vehicles/${right.id}`)).toMatchObject({
        status: 'in_stock',
        mileage_km: 1000,
        cover_photo_id: photo.id,
      });
      expect((await planner.get(pathOf(job))).status).toBe('scheduled');
      expect([await damagesOf(job.vehicle_id), await damagesOf(right.id)]).toMatchObject([
        [],
        [{ first_found: { id } }],
      ]);
      expect(await pdfText(planner, `/inspections/${id}/report`)).toContain(
        `Signed for WRONG. Moved to RIGHT by ${admin.user.name}`,
      );
      expect(await noticesOf(employee, null)).toContain(
        'Your Receive inspection of WRONG was moved to RIGHT',
      );

      // The phone still names the wrong car.
      expect((await tryPhoto(employee, job.vehicle_id, photo)).status).toBe(200);
      await addPhoto(employee, job.vehicle_id, { id: onPhone, inspection_id: id });
      expect((await planner.get(`/inspections/${id}`)).missing_photo_ids).toEqual([]);
    },
  );

  it('takes its damage along, and leaves the wrong car’s own behind', async () => {
    const [wrongCar, rightCar] = [await addVehicle(), await addVehicle()];
    const [own] = (
      await inspect(wrongCar.id, { damages: [fresh({ panel: 'roof' })], performed_at: hoursFromNow(-3) })
    ).damages;
    const wrong = await inspect(wrongCar.id, {
      damages: [asListed(own), fresh()],
      performed_at: hoursFromNow(-2),
    });
    await inspect(wrongCar.id, { damages: wrong.damages.map(asListed) });
    await admin.post(`/inspections/${wrong.id}/move`, { vehicle_id: rightCar.id });
    expect([await damagesOf(wrongCar.id), await damagesOf(rightCar.id)]).toMatchObject([
      [{ panel: 'roof' }],
      [{ panel: 'left_front_door' }],
    ]);
  });
});

describe('a pickup that does not fit its inspection', () => {
  it('stays open when the car is inspected at the yard that it has yet to leave', async () => {
    const move = await book({ status: 'scheduled', from_location_id: north.id, to_location_id: south.id });
    const saved = await inspect(move.vehicle_id, { transport_id: move.id, location_id: north.id }, admin);
    expect([saved.transport_id, (await planner.get(pathOf(move))).status]).toEqual([null, 'scheduled']);
  });

  it.each([-1, 0])(
    'is not linked when it was given another car (inspected %s hours from that)',
    async (hours) => {
      const job = await arriving('scheduled');
      await planner.patch(pathOf(job), { vehicle_id: (await addVehicle()).id });
      const [id, performed_at] = [randomUUID(), hoursFromNow(hours)];
      const photo = await addPhoto(employee, job.vehicle_id, { inspection_id: id, taken_at: performed_at });
      await receive(job, {
        id,
        performed_at,
        location_id: north.id,
        photo_ids: [photo.id],
        items: rated({ tyres: 'damage' }),
      });
      expect(await admin.get(`/inspections/${id}`)).toMatchObject({
        transport_id: null,
        vehicle_id: job.vehicle_id,
      });
      expect((await planner.get(pathOf(job))).status).toBe('scheduled');
    },
  );
});

describe('undo', () => {
  it('goes back one step at a time, keeps the evidence, and tells the carrier why', async () => {
    const job = await arriving('scheduled');
    await carrier.post(pathOf(job, 'proofs'), { handover: 'loading', signature: SIGNED, damages: [fresh()] });
    await carrier.patch(pathOf(job), { status: 'delivered' });
    const once = { id: randomUUID() };
    for (let time = 0; time < 2; time++)
      expect((await undo(job, once)).body).toMatchObject({ status: 'in_transit', delivered_at: null });
    expect(await vehicleOf(job)).toMatchObject({ status: 'in_transport', location_id: south.id });
    expect((await undo(job, { version: job.version })).body.code).toBe('stale_version');

    expect((await undo(job)).body).toMatchObject({
      status: 'scheduled',
      loaded_at: null,
      proofs: [{ standing: 'undone', signature: SIGNED }],
    });
    expect([(await vehicleOf(job)).status, (await damagesOf(job.vehicle_id)).length]).toEqual([
      'incoming',
      1,
    ]);
    expect((await undo(job)).status).toBe(409);
    expect((await timeline(job, carrier)).at(-1)).toMatchObject({
      summary: 'Loading undone',
      note: 'Wrong car',
    });
    expect(await carrier.post(pathOf(job, 'proofs'), { handover: 'loading' })).toMatchObject({
      status: 'in_transit',
    });
  });

  it.each(['requested', 'scheduled', 'in_transit'])('of a cancellation gives back %s', async (status) => {
    const job = await arriving(status);
    const car = await vehicleOf(job);
    await planner.patch(pathOf(job), { status: 'cancelled', reason: 'Oops' });
    expect((await undo(job)).body).toMatchObject({ status, cancelled_at: null, cancel_reason: null });
    expect((await vehicleOf(job)).status).toBe(car.status);
  });

  it('is refused, with the cause, once the car has moved on', async () => {
    const [received, reloaded] = [await arriving('in_transit'), await arriving('delivered')];
    await receive(received);
    expect((await undo(received)).body.message).toMatch(
      /was received at North Yard .* delete or move that inspection first/,
    );
    const next = await book({ vehicle_id: reloaded.vehicle_id, status: 'in_transit' });
    expect((await undo(reloaded)).body.message).toContain(`in transit on ${next.number}`);
    await planner.patch(pathOf(next), { status: 'delivered' });
    expect((await undo(reloaded)).body.message).toContain(`Undo ${next.number} first`);
  });

  it('by two planners at once undoes one step', async () => {
    const job = await arriving('delivered');
    const answers = await Promise.all(
      [1, 2].map(() => undo(job, { id: randomUUID(), version: job.version })),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect((await planner.get(pathOf(job))).status).toBe('in_transit');
  });
});

it('a withdrawn proof stays on the timeline, and its findings and time count for nothing', async () => {
  const job = await arriving('scheduled');
  const load = (user, hours, fields) =>
    user.post(pathOf(job, 'proofs'), {
      id: randomUUID(),
      handover: 'loading',
      performed_at: hoursFromNow(hours),
      ...fields,
    });
  const { receipt } = await load(carrier, -0.9, { damages: [fresh()], signature: SIGNED });
  const right = (await load(planner, -0.5, { note: 'Seen off' })).proofs.at(-1);
  for (let time = 0; time < 2; time++)
    await admin.post(`/handovers/${receipt.id}/withdraw`, { reason: 'Another car' });

  expect(await carrier.get(pathOf(job))).toMatchObject({
    status: 'in_transit',
    loaded_at: right.performed_at,
    proofs: [{ id: right.id }],
  });
  expect(await damagesOf(job.vehicle_id)).toEqual([]);
  expect((await carrier.get(pathOf(job, 'handovers'))).handovers[0]).toMatchObject({
    standing: 'withdrawn',
    signature: SIGNED,
  });
  expect((await timeline(job, carrier)).filter(({ action }) => action === 'proof_withdrawn')).toHaveLength(1);
});

it('a new plate or VIN reaches open transports, and ended ones keep what they showed', async () => {
  const ended = await arriving('delivered', 'OLD');
  const open = await book({ vehicle_id: ended.vehicle_id });
  await admin.patch(`/vehicles/${ended.vehicle_id}`, { plate: 'NEW' });
  const plates = await Promise.all(
    [ended, open].map(async (job) => (await planner.get(pathOf(job))).vehicle.plate),
  );
  expect(plates).toEqual(['OLD', 'NEW']);
  expect((await undo(ended)).body.vehicle.plate).toBe('NEW');
});
