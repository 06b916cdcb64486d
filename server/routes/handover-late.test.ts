import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { addPartner } from '../testing/company';
import { fresh, noticesOf, pdfText } from '../testing/handovers';
import { addPhoto, inspectionOf, tryPhoto } from '../testing/inspections';
import { hoursFromNow, pathOf, SIGNED, transportsOf } from '../testing/transports';
import { useServer } from '../testing/use-server';

const server = await useServer();
const company = await server.addCompany();
const { admin, planner, employee, carrier, rivalCarrier, north, south, addVehicle } = company;
const { book, timeline, vehicleOf } = transportsOf(company);

const queued = (handover, hours, fields = {}) => ({
  id: randomUUID(),
  handover,
  performed_at: hoursFromNow(hours),
  ...fields,
});
const send = (job, body, user = carrier) => user.post(pathOf(job, 'proofs'), body);
const read = (job, user = planner) => user.get(pathOf(job));
const handoversOf = async (job, user = planner) => (await user.get(pathOf(job, 'handovers'))).handovers;
const giveToRival = (job) => planner.patch(pathOf(job), { carrier_org_id: rivalCarrier.user.org_id });

describe('with nothing in between', () => {
  it('takes the step at the handover’s time, once, and a bare step is no proof', async () => {
    const job = await book({ status: 'scheduled' });
    const loading = queued('loading', -2);
    const answers = await Promise.all([1, 2, 3].map(() => send(job, loading)));
    for (const answer of answers)
      expect(answer).toMatchObject({
        status: 'in_transit',
        loaded_at: loading.performed_at,
        proofs: [],
        receipt: { id: loading.id, standing: 'counts' },
      });
    expect(await handoversOf(job)).toMatchObject([
      { examined: false, has_evidence: false, carrier_name: 'Delta Haul' },
    ]);
    expect((await vehicleOf(job)).status).toBe('in_transport');
    expect((await carrier.try('POST', pathOf(job, 'proofs'), { ...loading, note: 'Other' })).status).toBe(
      409,
    );
  });

  it('takes the same content without an id as a repeat, and a future time as now', async () => {
    const job = await book({ status: 'scheduled' });
    const loading = {
      handover: 'loading',
      performed_at: hoursFromNow(5),
      signature: SIGNED,
      odometer_km: 9,
      damages: [fresh({ id: undefined })],
    };
    const first = await send(job, loading);
    expect(await send(job, loading)).toEqual(first);
    expect(first.loaded_at <= hoursFromNow(0)).toBe(true);
    expect((await vehicleOf(job)).mileage_km).toBeNull();
  });

  it('takes a proof that is sent again under the id that the server gave it as a repeat', async () => {
    const job = await book({ status: 'scheduled' });
    const loading = { handover: 'loading', signature: SIGNED };
    const first = await send(job, loading);
    expect(await send(job, { ...loading, id: first.receipt.id })).toEqual(first);
    const other = { ...loading, id: first.receipt.id, note: 'Other' };
    expect((await carrier.try('POST', pathOf(job, 'proofs'), other)).status).toBe(409);
  });

  it('infers a skipped loading, which the real one then replaces', async () => {
    const job = await book({ status: 'scheduled' });
    expect(await send(job, queued('delivery', -1))).toMatchObject({
      status: 'delivered',
      loading_inferred: true,
    });
    expect(await pdfText(planner, pathOf(job, 'report'))).toContain('Loaded Not recorded');
    const loading = queued('loading', -3);
    expect(await send(job, loading)).toMatchObject({
      status: 'delivered',
      loading_inferred: false,
      loaded_at: loading.performed_at,
    });
  });
});

describe('after someone else has recorded the step', () => {
  it('is stored beside theirs, and the earliest time counts', async () => {
    const job = await book({ status: 'delivered' });
    const [loading, delivery] = [
      queued('loading', -3, { signature: SIGNED }),
      queued('delivery', -1, { note: 'Bay 4' }),
    ];
    await send(job, loading);
    await send(job, delivery);
    await send(job, queued('delivery', -0.5), employee);
    expect(await read(job)).toMatchObject({
      status: 'delivered',
      loaded_at: loading.performed_at,
      delivered_at: delivery.performed_at,
      flags: [],
    });
    expect(await handoversOf(job)).toHaveLength(5);
  });

  it('leaves the car as the yard received it', async () => {
    const job = await book({ status: 'in_transit' });
    await employee.post('/inspections', inspectionOf(job.vehicle_id, { kind: 'return' }));
    await send(job, queued('delivery', 0));
    expect([(await read(job)).status, (await vehicleOf(job)).status]).toEqual(['delivered', 'returned']);
  });

  it('cannot pass for the loading of the carrier that had the job before', async () => {
    const job = await book({ status: 'scheduled' });
    const first = queued('loading', -0.5);
    await send(job, first);
    await giveToRival(job);
    const { proofs } = await send(job, queued('loading', -5, { signature: SIGNED }), rivalCarrier);
    expect(proofs[0].performed_at > hoursFromNow(-0.1)).toBe(true);
    expect(await read(job)).toMatchObject({
      loaded_at: first.performed_at,
      proofs: [{ carrier_name: 'Rival Freight' }],
    });
    expect(await pdfText(planner, pathOf(job, 'report'))).toMatch(
      /Loading .* for Delta Haul .*Loading .* for Rival Freight/,
    );
    const early = await rivalCarrier.try('PATCH', pathOf(job), {
      status: 'delivered',
      occurred_at: hoursFromNow(-0.2),
    });
    expect(early.body.fields.occurred_at).toContain('before you were given the job');
  });
});

describe('after a takeover', () => {
  it('a carrier that gets the job back dates nothing in the other one’s time', async () => {
    const job = await book({ status: 'scheduled' });
    await giveToRival(job);
    const performed_at = hoursFromNow(0);
    const { loaded_at } = await rivalCarrier.patch(pathOf(job), { status: 'in_transit' });
    await planner.patch(pathOf(job), { carrier_org_id: carrier.user.org_id });
    expect(await send(job, queued('loading', 0, { performed_at }))).toMatchObject({ loaded_at });
  });

  it('a problem is of the carrier of its moment', async () => {
    const job = await book({ status: 'scheduled' });
    const problem = { kind: 'other', note: 'The driver came late', performed_at: hoursFromNow(-1) };
    await giveToRival(job);
    await employee.post(pathOf(job, 'problems'), problem);
    expect((await read(job, rivalCarrier)).problem).toBeNull();
    const answer = await rivalCarrier.post(pathOf(job, 'problems'), problem);
    expect(answer.problem.reported_at > hoursFromNow(-0.1)).toBe(true);
  });

  it('the former carrier’s proof without a time does not get the next one’s', async () => {
    const job = await book({ status: 'scheduled' });
    await giveToRival(job);
    const { loaded_at } = await rivalCarrier.patch(pathOf(job), { status: 'in_transit' });
    await send(job, { handover: 'loading', signature: SIGNED });
    expect((await read(job)).proofs[0].performed_at > loaded_at).toBe(true);
  });

  it('the former carrier’s stray photos leave room for the next one’s', async () => {
    const job = await book({ status: 'scheduled' });
    for (let count = 0; count < 30; count++)
      await addPhoto(carrier, job.vehicle_id, { transport_id: job.id });
    await giveToRival(job);
    expect((await tryPhoto(rivalCarrier, job.vehicle_id, { transport_id: job.id })).status).toBe(201);
  });
});

describe('that cannot fit', () => {
  const cases = {
    'the car is in transit on another transport': async () => {
      const job = await book({ status: 'scheduled' });
      await book({
        vehicle_id: job.vehicle_id,
        status: 'in_transit',
        carrier_org_id: rivalCarrier.user.org_id,
        confirm: true,
      });
      return [job, queued('loading', 0)];
    },
    'that is after the delivery': async () => {
      const job = await book({ status: 'scheduled' });
      await send(job, queued('delivery', -2));
      return [job, queued('loading', -1)];
    },
    'that is before the loading': async () => [await book({ status: 'in_transit' }), queued('delivery', -1)],
    'more than 7 days before': async () => [await book({ status: 'scheduled' }), queued('loading', -24 * 8)],
    'the route was changed': async () => {
      const job = await book({ status: 'in_transit' });
      await planner.patch(pathOf(job), { to_location_id: south.id });
      return [job, queued('delivery', 0, { location_id: north.id })];
    },
  };

  it.each(Object.keys(cases))('because %s moves nothing, and offers the planner the step', async (cause) => {
    const [job, body] = await cases[cause]();
    const { status, loaded_at, delivered_at } = await read(job);
    const answer = await send(job, body);
    expect(answer.receipt).toMatchObject({ standing: 'unfit', reason: expect.stringContaining(cause) });
    expect(answer.actions).not.toContain('resolve_problem');
    expect(await read(job)).toMatchObject({
      status,
      loaded_at,
      delivered_at,
      problem: { kind: 'handover', offered_step: { kind: body.handover } },
    });
    expect((await carrier.try('POST', pathOf(job, 'resolve'))).status).toBe(403);
    expect((await planner.post(pathOf(job, 'resolve'))).problem).toBeNull();
  });

  it('keeps the place where it was made, when the route was changed', async () => {
    const [job, body] = await cases['the route was changed']();
    await send(job, body);
    expect((await handoversOf(job)).find(({ id }) => id === body.id).place_name).toBe('North Yard');
  });

  it('is refused by PATCH when it is past the 7 days', async () => {
    const job = await book({ status: 'scheduled' });
    const answer = await planner.try('PATCH', pathOf(job), {
      status: 'in_transit',
      occurred_at: hoursFromNow(-24 * 365),
    });
    expect(answer.body.fields.occurred_at).toContain('more than 7 days');
  });
});

describe('for a job that has moved on', () => {
  const changes = {
    'the job was cancelled': (job) => planner.patch(pathOf(job), { status: 'cancelled' }),
    'the job was no longer Delta Haul’s': giveToRival,
    'the job was given another car': async (job) =>
      planner.patch(pathOf(job), { vehicle_id: (await addVehicle()).id }),
  };

  it.each(Object.keys(changes))('is stored, photos first, and counts for nothing when %s', async (cause) => {
    const { id: vehicle_id } = await addVehicle({ plate: 'AB123C' });
    const job = await book({ status: 'scheduled', vehicle_id });
    const { status } = await changes[cause](job);
    const photo = await addPhoto(carrier, vehicle_id, { transport_id: job.id });
    const loading = queued('loading', -1, {
      vehicle_id,
      damages: [fresh({ photo_ids: [photo.id] })],
      signature: SIGNED,
    });
    for (let time = 0; time < 2; time++)
      expect((await send(job, loading)).receipt).toMatchObject({
        id: loading.id,
        standing: 'void',
        missing_photo_ids: [],
      });

    const text = expect.stringMatching(
      new RegExp(`Delta Haul loaded AB123C at \\d\\d:\\d\\d .*, but ${cause}$`),
    );
    expect(await read(job)).toMatchObject({
      status,
      problem: { note: text, offered_step: null },
      proofs: [{ vehicle_id, carrier_name: 'Delta Haul' }],
    });
    expect(await noticesOf(admin, job)).toEqual([text]);
    expect((await admin.get(`/vehicles/${vehicle_id}/condition`)).damages).toEqual([]);
    expect((await vehicleOf(job)).status).toBe('incoming');
  });

  it('shows the next carrier nothing of it, and the last one nothing of the next', async () => {
    const job = await book({ status: 'scheduled' });
    await giveToRival(job);
    const photo = await addPhoto(carrier, job.vehicle_id, { transport_id: job.id });
    const problem = { id: randomUUID(), kind: 'other', note: 'Delta note', photo_ids: [photo.id] };
    const answers = [
      await send(job, queued('loading', -1, { signature: SIGNED })),
      await carrier.post(pathOf(job, 'problems'), problem),
    ];
    await send(
      job,
      queued('loading', -1, { signature: SIGNED, carrier_org_id: carrier.user.org_id }),
      employee,
    );
    expect(answers.map(Object.keys)).toEqual([['receipt'], ['receipt']]);
    expect((await planner.get(pathOf(job, 'handovers'))).problems).toHaveLength(3);

    const paths = [pathOf(job), pathOf(job, 'handovers'), '/notifications', `/activity?target_id=${job.id}`];
    const seen = JSON.stringify(await Promise.all(paths.map((path) => rivalCarrier.get(path))));
    expect(seen).not.toMatch(/Delta|Gate office/);
    expect(await read(job, rivalCarrier)).toMatchObject({ status: 'scheduled', problem: null, proofs: [] });
    expect((await rivalCarrier.try('GET', `/photos/${photo.id}`)).status).toBe(404);
  });

  it('is refused from a sender that never had it, a car that it never had, or a revoked connection', async () => {
    const former = await addPartner(admin, 'Gone Haul', 'contractor');
    const job = await book({ status: 'scheduled', carrier_org_id: former.user.org_id });
    const attempt = (user, fields?) => user.try('POST', pathOf(job, 'proofs'), queued('loading', 0, fields));
    expect((await attempt(former, { vehicle_id: (await addVehicle()).id })).status).toBe(422);
    await admin.delete(`/connections/${former.connectionId}`);
    for (const user of [former, rivalCarrier]) {
      expect((await attempt(user)).status).toBe(404);
      expect((await tryPhoto(user, job.vehicle_id, { transport_id: job.id })).status).toBe(404);
    }
  });

  it('takes a queued problem with its time and photo after the delivery', async () => {
    const job = await book({ status: 'delivered' });
    const problem = {
      id: randomUUID(),
      kind: 'wont_start',
      performed_at: hoursFromNow(-2),
      photo_ids: [randomUUID()],
    };
    expect((await carrier.post(pathOf(job, 'problems'), problem)).receipt.missing_photo_ids).toEqual(
      problem.photo_ids,
    );
    expect((await read(job)).problem).toMatchObject({
      reported_at: problem.performed_at,
      photo_ids: problem.photo_ids,
    });
    expect((await timeline(job)).at(-1)).toMatchObject({
      action: 'problem_reported',
      occurred_at: problem.performed_at,
    });
  });
});

it('proofs by PATCH and by POST do not wait for each other on a job that has had two cars', async () => {
  const [former, present] = [await addVehicle(), await addVehicle()];
  const job = await book({ status: 'scheduled', vehicle_id: former.id });
  await planner.patch(pathOf(job), { vehicle_id: present.id, status: 'in_transit' });
  const answers = await Promise.all(
    ['A', 'B', 'C', 'D'].flatMap((note) => [
      carrier.try('PATCH', pathOf(job), { status: 'in_transit', proof: { note } }),
      carrier.try('POST', pathOf(job, 'proofs'), { handover: 'loading', note }),
    ]),
  );
  expect(answers.filter(({ status }) => status !== 200)).toEqual([]);
  expect((await read(job)).proofs).toHaveLength(4);
});

it('a loading by our own people shows the carrier no note of an earlier record', async () => {
  const job = await book({ status: 'scheduled' });
  const { known, ...damage } = fresh({ note: 'Secret' });
  await employee.post('/inspections', inspectionOf(job.vehicle_id, { damages: [damage] }));
  await send(job, queued('loading', 0, { damages: [damage] }), employee);
  expect(JSON.stringify(await read(job, carrier))).not.toContain('Secret');
});

it('an admin sends a colleague’s queue, which stays the colleague’s', async () => {
  const job = await book({ status: 'scheduled' });
  const loading = queued('loading', -1, { recorded_by: employee.user.id });
  expect((await planner.try('POST', pathOf(job, 'proofs'), loading)).status).toBe(403);
  await send(job, loading, admin);
  await send(job, loading, employee);
  expect(await handoversOf(job)).toMatchObject([{ recorded_by_name: 'North employee' }]);
});

it('a carrier’s jobs hold the place, kind and size of open damage, and nothing more of it', async () => {
  const car = await addVehicle();
  const photo = await addPhoto(employee, car.id);
  await employee.post(
    '/inspections',
    inspectionOf(car.id, { damages: [fresh({ note: 'Secret', photo_ids: [photo.id] })] }),
  );
  const job = await book({ vehicle_id: car.id, notes: 'Gate 2' });
  const { body, headers } = await carrier.try('GET', '/jobs');
  const listed = body.items.find(({ id }) => id === job.id);
  expect(listed).toMatchObject({
    notes: 'Gate 2',
    vehicle: { vin: car.vin },
    condition: { damages: [{ panel: 'left_front_door', note: '', photo_ids: [] }] },
  });
  const again = () => carrier.try('GET', '/jobs', undefined, { 'if-none-match': headers.get('etag')! });
  expect((await again()).status).toBe(304);
  await planner.post(`/vehicles/${car.id}/repairs`, { damage_ids: [listed.condition.damages[0].id] });
  expect((await again()).status).toBe(200);
});
