import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { fresh, noticesOf } from '../testing/handovers';
import { inspectionOf, rated, tryPhoto } from '../testing/inspections';
import { newsAfter, ordersOf } from '../testing/orders';
import { hoursFromNow, pathOf, SIGNED, transportsOf, windowAt } from '../testing/transports';
import { useServer } from '../testing/use-server';

// What a settlement, an undo, a move or a wrong time does to the records around it.

const server = await useServer();
const company = await server.addCompany({
  members: ['planner', 'employee', 'carrier', 'rivalCarrier', 'supplier'],
});
const { admin, planner, employee, carrier, rivalCarrier, supplier, south, addVehicle } = company;
const { book, bookTrip, hand, vehicleOf } = transportsOf(company);
const { addOrder } = ordersOf(company);

const TODAY = { status: 'scheduled', ...windowAt(-9, 12) };
const inspect = (vehicleId, fields) =>
  employee.post('/inspections', inspectionOf(vehicleId, { repaired_damage_ids: [], ...fields }));
const custodyOf = (job) => planner.get(pathOf(job, 'handovers'));

describe('damage on a job that two carriers had', () => {
  async function damagedTwice() {
    const job = await book(TODAY);
    await hand(job, 'loading', -3, { items: rated(), signature: SIGNED });
    await planner.patch(pathOf(job), { carrier_org_id: rivalCarrier.user.org_id });
    await hand(job, 'loading', 0, { damages: [fresh()], signature: SIGNED }, rivalCarrier);
    await inspect(job.vehicle_id, { transport_id: job.id, damages: [fresh({ panel: 'roof' })] });
    const settle = async (body) => (await planner.try('POST', pathOf(job, 'settle'), body)).body;
    return { job, settle, reports: (await custodyOf(job)).damage_reports };
  }

  async function damagedCounts() {
    const [from, to] = [-48, 48].map((hours) => hoursFromNow(hours).slice(0, 10));
    const { items } = await planner.get(`/transports/punctuality?from=${from}&to=${to}`);
    return Object.fromEntries(items.map(({ carrier_name, damaged }) => [carrier_name, damaged]));
  }

  it('is settled for each carrier by itself, and the former one hears what counts against it', async () => {
    const { job, settle, reports } = await damagedTwice();
    const blame = { outcome: 'carrier', note: 'Rival saw it first', report_ids: [reports[0].id] };
    const news = await newsAfter({ carrier, rivalCarrier }, async () => {
      for (let time = 0; time < 2; time++) expect((await settle(blame)).flags).toEqual(['damage']);
    });
    expect(reports.map(({ carrier_name }) => carrier_name)).toEqual(['Delta Haul', 'Rival Freight']);
    expect(news.carrier).toEqual([expect.stringMatching(`^${job.number} .*The carrier’s damage$`)]);
    expect(news.rivalCarrier).toEqual([]);
    expect((await settle({ outcome: 'ours', report_ids: [reports[1].id] })).flags).toEqual([]);
    expect(await damagedCounts()).toEqual({ 'Delta Haul': 1, 'Rival Freight': 0 });

    await settle({ outcome: 'no_claim', report_ids: [reports[0].id], confirm: true });
    expect((await noticesOf(carrier, null)).at(-1)).toContain('No claim');
    expect((await custodyOf(job)).damage_reports).toMatchObject([
      { outcome: 'no_claim' },
      { outcome: 'ours' },
    ]);
  });

  it('counts against both only after a question that names them', async () => {
    const { settle } = await damagedTwice();
    expect(await settle({ outcome: 'carrier' })).toMatchObject({
      code: 'confirmation_required',
      message: expect.stringContaining('Delta Haul and Rival Freight'),
    });
    expect((await settle({ outcome: 'carrier', confirm: true })).flags).toEqual([]);
  });
});

it('a transport with unsettled damage is not deleted in silence', async () => {
  const job = await book(TODAY);
  await inspect(job.vehicle_id, { transport_id: job.id, damages: [fresh()], happened_in_transport: true });
  expect((await admin.get(pathOf(job))).flags).toEqual(['damage']);
  await admin.delete(pathOf(job));
  expect((await noticesOf(planner, null)).at(-1)).toMatch(new RegExp(`^${job.number} .*not settled`));
});

describe('a loading that is dated before the car’s last journey', () => {
  async function nextJob() {
    const first = await book(TODAY);
    await hand(first, 'loading', -4);
    await hand(first, 'delivery', -2);
    return book({ ...TODAY, vehicle_id: first.vehicle_id, confirm: true });
  }

  it('moves nothing, and offers the planner the step', async () => {
    const job = await nextJob();
    expect(await hand(job, 'loading', -5)).toMatchObject({
      status: 'scheduled',
      receipt: { standing: 'unfit', reason: expect.stringContaining('on another transport since') },
      problem: { offered_step: { kind: 'loading' } },
    });
    expect((await vehicleOf(job)).status).toBe('in_stock');
  });

  it('does not take the car off its truck as a second record of the step', async () => {
    const job = await nextJob();
    const { loaded_at } = await hand(job, 'loading', -3);
    expect(await hand(job, 'loading', -5, {}, employee)).toMatchObject({
      loaded_at,
      receipt: { standing: 'unfit' },
    });
    expect((await vehicleOf(job)).status).toBe('in_transport');
  });

  it('can be entered by a planner, for a journey that was forgotten', async () => {
    const job = await nextJob();
    await planner.patch(pathOf(job), { status: 'in_transit', occurred_at: hoursFromNow(-7) });
    await planner.patch(pathOf(job), { status: 'delivered', occurred_at: hoursFromNow(-6) });
    expect((await vehicleOf(job)).status).toBe('in_stock');
  });
});

describe('undoing a cancellation', () => {
  const cancel = (job) => planner.patch(pathOf(job), { status: 'cancelled' });
  const undo = (job, id = randomUUID()) => planner.post(pathOf(job, 'undo'), { id, reason: 'Wrong job' });

  it('takes the steps that were void for it, with their findings, and ends their problems', async () => {
    const [job, id] = [await book(TODAY), randomUUID()];
    await cancel(job);
    const loaded_at = hoursFromNow(-3);
    await hand(job, 'delivery', -1, { damages: [fresh()] });
    await hand(job, 'loading', 0, { performed_at: loaded_at, items: rated(), signature: SIGNED });
    for (let time = 0; time < 2; time++)
      expect(await undo(job, id)).toMatchObject({
        ...{ status: 'delivered', loaded_at, loading_inferred: false, problem: null, flags: ['damage'] },
        proofs: [{ standing: 'counts' }, { standing: 'counts' }],
      });
    expect((await vehicleOf(job)).status).toBe('in_stock');
    expect((await admin.get(`/vehicles/${job.vehicle_id}/condition`)).damages).toHaveLength(1);
  });

  it('offers a step that still does not fit, with today’s cause', async () => {
    const job = await book(TODAY);
    await cancel(job);
    await hand(job, 'loading', -1, { location_id: south.id, signature: SIGNED });
    expect(await undo(job)).toMatchObject({ status: 'scheduled', proofs: [{ standing: 'unfit' }] });
    expect((await custodyOf(job)).problems.filter(({ resolved_at }) => !resolved_at)).toMatchObject([
      { note: expect.stringMatching(/^Delta Haul loaded .* route was changed/), offered_step: {} },
    ]);
  });

  it('leaves a former carrier’s record, and a withdrawn one, without effect', async () => {
    const job = await book(TODAY);
    await planner.patch(pathOf(job), { carrier_org_id: rivalCarrier.user.org_id });
    await cancel(job);
    await hand(job, 'loading', -1, { signature: SIGNED });
    const { receipt } = await hand(job, 'loading', 0, { signature: SIGNED }, rivalCarrier);
    await admin.post(`/handovers/${receipt.id}/withdraw`, { reason: 'Wrong car' });
    expect(await undo(job)).toMatchObject({
      status: 'scheduled',
      proofs: [{ standing: 'void' }],
      problem: { note: expect.stringContaining('no longer Delta Haul’s') },
    });
  });
});

it('a damage that moves to another car leaves the open orders, and their supplier hears once', async () => {
  const [wrong, right] = [await addVehicle(), await addVehicle()];
  const [own, moving, foundTwice] = [fresh({ panel: 'roof' }), fresh(), fresh({ kind: 'scratch' })];
  await inspect(wrong.id, { damages: [own], performed_at: hoursFromNow(-2) });
  const mistake = await inspect(wrong.id, { damages: [moving, foundTwice], performed_at: hoursFromNow(-1) });
  await inspect(wrong.id, { damages: [fresh({ kind: 'scratch' })] });
  const damage_ids = [own.id, moving.id, foundTwice.id];
  const fields = { vehicle_id: wrong.id, damage_ids, assignee_org_id: supplier.user.org_id };
  const [open, done] = [await addOrder(fields), await addOrder(fields)];
  await supplier.patch(`/work-orders/${open.id}`, { status: 'in_progress' });
  for (const status of ['in_progress', 'done']) await supplier.patch(`/work-orders/${done.id}`, { status });

  const news = await newsAfter({ supplier }, async () => {
    for (let time = 0; time < 2; time++)
      await admin.post(`/inspections/${mistake.id}/move`, { vehicle_id: right.id });
  });
  const idsOn = async (order) => (await supplier.get(`/work-orders/${order.id}`)).damages.map(({ id }) => id);
  expect([await idsOn(open), await idsOn(done)]).toEqual([[own.id, foundTwice.id], damage_ids]);
  expect(news.supplier).toEqual([expect.stringContaining(`${open.number} was changed (damage to repair)`)]);
});

it('a signature whose list names no proof still covers its own car', async () => {
  const { transports } = await bookTrip(2, TODAY);
  const signed_for = transports.map(({ id }) => id);
  const proof = { handover: 'loading', signature: SIGNED, signed_for };
  const handovers = signed_for.map((transport_id) => ({ ...proof, id: randomUUID(), transport_id }));
  await carrier.post('/transports/proofs', { handovers });
  for (const job of transports) expect((await custodyOf(job)).handovers[0].signed_for).toEqual([job.vehicle]);
});

it('a carrier’s photo without a transport is told what it lacks, whether or not the car exists', async () => {
  const job = await book(TODAY);
  const answers = [
    await tryPhoto(carrier, job.vehicle_id),
    await tryPhoto(rivalCarrier, job.vehicle_id),
    await tryPhoto(rivalCarrier, randomUUID()),
  ];
  expect(answers[0].body.message).toContain('transport_id');
  for (const { status, body } of answers) expect([status, body]).toEqual([404, answers[0].body]);
});
