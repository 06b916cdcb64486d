import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { asListed, fresh, noticesOf, pdfText } from '../testing/handovers';
import { addPhoto, inspectionOf, rated } from '../testing/inspections';
import { hoursFromNow, pathOf, SIGNED, transportsOf } from '../testing/transports';
import { useServer } from '../testing/use-server';

const server = await useServer();
const company = await server.addCompany();
const { admin, planner, employee, southEmployee, carrier, rivalCarrier, south, addVehicle } = company;
const { book, hand } = transportsOf(company);

const roofDent = (fields = {}) => fresh({ panel: 'roof', size: 'large', ...fields });
const examine = (job, hours = -3, fields = {}) =>
  hand(job, 'loading', hours, { items: rated(), signature: SIGNED, ...fields });
const inspect = (job, fields = {}, user = employee) =>
  user.post('/inspections', inspectionOf(job.vehicle_id, { repaired_damage_ids: [], ...fields }));
const receive = (job, fields = {}) =>
  inspect(job, { transport_id: job.id, damages: [roofDent()], ...fields });
const isFlagged = async (job, user = planner) => (await user.get(pathOf(job))).flags.includes('damage');
const custodyOf = (job, user = planner) => user.get(pathOf(job, 'handovers'));
const groundsOf = async (job) => (await custodyOf(job)).damage_reports.map(({ ground }) => ground);
const scheduled = (fields = {}) => book({ status: 'scheduled', ...fields });
const settle = (job, body, user = planner) => user.try('POST', pathOf(job, 'settle'), body);

async function flagged() {
  const job = await scheduled();
  await examine(job);
  await receive(job);
  return job;
}

describe('the flag', () => {
  it('is raised by new damage on arrival after an examined loading, and told once to each', async () => {
    const job = await scheduled({ vehicle_id: (await addVehicle({ plate: 'ROOF' })).id });
    await examine(job);
    await receive(job);
    expect(await groundsOf(job)).toEqual(['loading_examined']);
    expect((await planner.list('/transports?attention=true&limit=200')).map(({ id }) => id)).toContain(
      job.id,
    );
    for (const user of [carrier, planner, admin]) {
      const notices = await noticesOf(user, job, { id: job.vehicle_id });
      expect(notices.filter((text) => /damage/i.test(text))).toEqual([
        `New damage on ROOF, carried on ${job.number}. Roof: large dent`,
      ]);
    }
  });

  it('is raised in either order of arrival, and once for a dent that both sides mark', async () => {
    const job = await scheduled();
    await receive(job);
    expect(await isFlagged(job)).toBe(false);
    await examine(job);
    await hand(job, 'delivery', -0.1, { damages: [roofDent()] });
    expect(await groundsOf(job)).toEqual(['loading_examined']);
  });

  it('is raised when the car left our yard inspected, or the inspector says so', async () => {
    const { id: vehicle_id } = await addVehicle({ location_id: south.id });
    const [move, ticked] = [await scheduled({ vehicle_id, from_location_id: south.id }), await scheduled()];
    await inspect(move, { performed_at: hoursFromNow(-5) }, southEmployee);
    await receive(move);
    await receive(ticked, { happened_in_transport: true });
    expect([await groundsOf(move), await groundsOf(ticked)]).toEqual([['inspected_before'], ['ticked']]);
    expect((await custodyOf(move, southEmployee)).arrival.is_excerpt).toBe(true);
  });

  it('is not raised after a loading that was not examined, which the transport says', async () => {
    const job = await scheduled();
    await hand(job, 'loading', -3, { signature: SIGNED });
    await receive(job);
    expect(await isFlagged(job)).toBe(false);
    const text = await pdfText(planner, pathOf(job, 'report'));
    expect(text).toMatch(/Not examined Receive .* New damage: Roof: large dent/);
    expect(text).not.toContain('None on record');
  });

  it('is not raised by a dent that the driver marked at loading, unless unsigned and late', async () => {
    const [signed, prompt, late] = [await scheduled(), await scheduled(), await scheduled()];
    await examine(signed, -3, { damages: [roofDent()] });
    await examine(prompt, -0.5, { damages: [roofDent()], signature: null });
    await examine(late, -3, { damages: [roofDent()], signature: { outcome: 'nobody_present' } });
    for (const job of [signed, prompt, late]) await receive(job);
    expect(await Promise.all([signed, prompt, late].map(groundsOf))).toEqual([[], [], ['reported_late']]);
    expect((await admin.get(`/vehicles/${signed.vehicle_id}/condition`)).damages).toMatchObject([
      { first_found: { kind: 'loading' } },
    ]);
  });

  it('outlasts a loading that arrives afterwards, a deleted inspection and an undo', async () => {
    const job = await scheduled();
    const arrival = await receive(job, { happened_in_transport: true });
    await examine(job, -3, { damages: [roofDent()] });
    await admin.delete(`/inspections/${arrival.id}?undo_pickup=true`);
    expect([await isFlagged(job), (await planner.get(pathOf(job))).status]).toEqual([true, 'in_transit']);
  });

  it('is raised although the driver has twice listed the dent as known, which nobody had found', async () => {
    const [job, damages] = [await scheduled(), [roofDent({ known: true })]];
    await examine(job, -3, { damages });
    await hand(job, 'delivery', -1, { damages });
    await receive(job);
    expect(await groundsOf(job)).toEqual(['loading_examined']);
  });

  it('is not raised by a dent that the driver marked too, when its first finder is deleted', async () => {
    const job = await scheduled();
    const first = await inspect(job, { performed_at: hoursFromNow(-9), damages: [roofDent()] });
    await examine(job, -3, { damages: [roofDent({ known: undefined })] });
    await admin.delete(`/inspections/${first.id}`);
    await receive(job);
    expect(await isFlagged(job)).toBe(false);
  });

  it('is not raised by a driver who lists a known dent and rates its area Damage', async () => {
    const job = await scheduled();
    const items = rated({ exterior: 'damage' });
    const { damages } = await inspect(job, {
      performed_at: hoursFromNow(-9),
      items: items.map((item) => ({ ...item, note: 'A note that no carrier sees' })),
      damages: [fresh({ photo_ids: [(await addPhoto(employee, job.vehicle_id)).id] })],
    });
    await examine(job, -3, { items, damages: damages.map(asListed), signature: null });
    expect(await isFlagged(job)).toBe(false);
    expect((await admin.get(`/vehicles/${job.vehicle_id}/condition`)).damages).toHaveLength(1);
  });

  it('does not rest on a loading that was examined after the damage was found', async () => {
    const job = await scheduled();
    await receive(job, { performed_at: hoursFromNow(-2) });
    await examine(job, -1);
    await inspect(job, { performed_at: hoursFromNow(-9) });
    expect(await isFlagged(job)).toBe(false);
  });

  it('takes a loading before an arrival of the same moment', async () => {
    const job = await scheduled();
    await receive(job, { id: `0000${randomUUID().slice(4)}` });
    await carrier.post(pathOf(job, 'proofs'), { handover: 'loading', damages: [roofDent()] });
    expect(await isFlagged(job)).toBe(false);
    expect((await admin.get(`/vehicles/${job.vehicle_id}/condition`)).damages).toMatchObject([
      { first_found: { kind: 'loading' } },
    ]);
  });

  it('is not laid on a carrier whose loading was undone', async () => {
    const job = await scheduled();
    await examine(job);
    await planner.post(pathOf(job, 'undo'), { reason: 'It never left' });
    await planner.patch(pathOf(job), { carrier_org_id: rivalCarrier.user.org_id });
    await hand(job, 'loading', 0, { damages: [roofDent()], signature: SIGNED }, rivalCarrier);
    expect(await isFlagged(job)).toBe(false);
  });

  it('is raised by an unsigned, late report at a takeover too', async () => {
    const job = await scheduled();
    await hand(job, 'loading', -5);
    await planner.patch(pathOf(job), { carrier_org_id: rivalCarrier.user.org_id });
    await server.sql(`update transport_past set ended_at = $2 where transport_id = $1`, [
      job.id,
      hoursFromNow(-4),
    ]);
    await hand(job, 'loading', -3, { damages: [roofDent()] }, rivalCarrier);
    expect(await groundsOf(job)).toEqual(['reported_late']);
  });

  it('for damage found at a takeover is not the new carrier’s to see', async () => {
    const job = await scheduled();
    await examine(job);
    await planner.patch(pathOf(job), { carrier_org_id: rivalCarrier.user.org_id });
    await hand(job, 'loading', 0, { damages: [roofDent()], signature: SIGNED }, rivalCarrier);
    expect([await isFlagged(job), await isFlagged(job, rivalCarrier)]).toEqual([true, false]);
    expect((await custodyOf(job, rivalCarrier)).damage_reports).toEqual([]);
  });
});

describe('the inspection that received a pickup', () => {
  it('is the first at its destination, and until then the car is to inspect', async () => {
    const [job, leaving] = [await scheduled(), await book({ status: 'delivered' })];
    await examine(job);
    await hand(job, 'delivery', -1);
    const waiting = async () =>
      (await employee.get('/yard')).to_inspect.map(({ transport_id }) => transport_id);
    expect(await waiting()).toEqual(expect.arrayContaining([job.id, leaving.id]));
    const first = await inspect(job, { damages: [roofDent()] });
    await inspect(job);
    await book({ vehicle_id: leaving.vehicle_id, status: 'in_transit' });
    expect((await custodyOf(job)).arrival).toMatchObject({ id: first.id, is_excerpt: false });
    expect(await isFlagged(job)).toBe(true);
    expect((await waiting()).filter((id) => [job.id, leaving.id].includes(id))).toEqual([]);
  });

  it('is that of the job that brought the car, when a phone still names a cancelled one', async () => {
    const cancelled = await book({ status: 'cancelled' });
    const job = await scheduled({
      vehicle_id: cancelled.vehicle_id,
      carrier_org_id: rivalCarrier.user.org_id,
    });
    await hand(job, 'loading', -3, { items: rated() }, rivalCarrier);
    const arrival = await receive(cancelled, {
      ...{ kind: 'return', performed_at: hoursFromNow(-1), happened_in_transport: true },
    });
    await hand(job, 'delivery', 0, {}, rivalCarrier);

    expect(await custodyOf(cancelled, carrier)).toMatchObject({ arrival: null, damage_reports: [] });
    const seen = await custodyOf(job, rivalCarrier);
    expect(seen).toMatchObject({ arrival: { id: arrival.id }, damage_reports: [{}] });
    expect(JSON.stringify(seen)).not.toMatch(new RegExp(`${cancelled.id}|${cancelled.number}`));
    expect((await admin.get(`/vehicles/${job.vehicle_id}`)).status).toBe('returned');
  });

  it('stands in the way of undoing the cancellation of the pickup that it names', async () => {
    const job = await book({ status: 'cancelled' });
    await receive(job, { performed_at: hoursFromNow(-1) });
    const undo = await planner.try('POST', pathOf(job, 'undo'), { reason: 'Oops' });
    expect(undo.body.message).toContain('was received at North Yard');
  });

  it('moves nothing when it is dated long before the plan, and offers the planner the step', async () => {
    const job = await book({ status: 'in_transit' });
    await receive(job, { performed_at: hoursFromNow(-24 * 365), damages: [] });
    expect(await planner.get(pathOf(job))).toMatchObject({
      status: 'in_transit',
      loaded_at: job.loaded_at,
      problem: { note: expect.stringContaining('more than 7 days'), offered_step: { kind: 'delivery' } },
    });
    await planner.patch(pathOf(job), { status: 'delivered' });
    expect((await admin.get(`/vehicles/${job.vehicle_id}`)).status).toBe('in_stock');
  });

  it('is none after 7 days', async () => {
    const job = await scheduled({ window_start: hoursFromNow(-24 * 9), window_end: hoursFromNow(-24 * 8) });
    await examine(job, -24 * 9);
    await hand(job, 'delivery', -24 * 8);
    expect((await employee.get('/yard')).to_inspect.map(({ transport_id }) => transport_id)).not.toContain(
      job.id,
    );
    await inspect(job, { damages: [roofDent()] });
    expect([(await custodyOf(job)).arrival, await isFlagged(job)]).toEqual([null, false]);
  });

  it('shows the carrier its new damage, those photos and the sign-off, and nothing else', async () => {
    const job = await scheduled();
    const photo = async () => (await addPhoto(employee, job.vehicle_id)).id;
    const [before, overview, closeUp] = [await photo(), await photo(), randomUUID()];
    const old = await inspect(job, {
      performed_at: hoursFromNow(-9),
      damages: [fresh({ note: 'Secret', photo_ids: [before] })],
    });
    await examine(job, -3, { damages: old.damages.map(asListed) });
    const arrival = await receive(job, {
      items: rated().map((item) => ({ ...item, note: 'Secret' })),
      damages: [
        { ...asListed(old.damages[0]), note: 'Secret' },
        roofDent({ photo_ids: [closeUp], earlier_photo_ids: [before] }),
      ],
      ...{ photo_ids: [overview], odometer_km: 77_123, signature: SIGNED },
    });
    await addPhoto(employee, job.vehicle_id, { id: closeUp, inspection_id: arrival.id });

    const seen = await custodyOf(job, carrier);
    expect(seen.arrival).toMatchObject({
      damages: [{ panel: 'roof' }],
      photo_ids: [closeUp],
      signature: SIGNED,
      is_excerpt: true,
    });
    const everything = JSON.stringify(seen) + (await pdfText(carrier, pathOf(job, 'report')));
    expect(everything).not.toMatch(new RegExp(`Secret|77,?123|${before}|${overview}`));
    const statusOf = async (user, id) => (await user.try('GET', `/photos/${id}`)).status;
    expect(await Promise.all([closeUp, overview, before].map((id) => statusOf(carrier, id)))).toEqual([
      200, 404, 404,
    ]);
    expect([
      await statusOf(rivalCarrier, closeUp),
      (await carrier.try('GET', `/inspections/${arrival.id}`)).status,
    ]).toEqual([404, 404]);
  });
});

describe('settling', () => {
  it('ends the flag once, tells the carrier, and asks before it changes a colleague’s outcome', async () => {
    const job = await flagged();
    await carrier.post(pathOf(job, 'comments'), { note: 'It was like that' });
    for (let time = 0; time < 2; time++)
      expect((await settle(job, { outcome: 'carrier', note: 'Claim 7' })).body.flags).toEqual([]);
    expect((await noticesOf(carrier, job)).filter((text) => text.includes('settled'))).toHaveLength(1);
    expect((await settle(job, { outcome: 'ours' }, admin)).body).toMatchObject({
      code: 'confirmation_required',
      message: expect.stringContaining('Planner'),
    });
    await settle(job, { outcome: 'ours', confirm: true }, admin);
    await inspect(job, { performed_at: hoursFromNow(-9) });
    expect((await custodyOf(job, carrier)).damage_reports).toMatchObject([{ outcome: 'ours' }]);
    expect((await settle(await scheduled(), { outcome: 'ours' })).status).toBe(409);
  });

  it('tells the present carrier, also when a report of the one before is settled with its own', async () => {
    const job = await scheduled();
    await examine(job);
    await planner.patch(pathOf(job), { carrier_org_id: rivalCarrier.user.org_id });
    await hand(job, 'loading', 0, { damages: [fresh()], signature: SIGNED }, rivalCarrier);
    await receive(job);
    await settle(job, { outcome: 'no_claim' });
    expect((await noticesOf(rivalCarrier, job)).at(-1)).toContain('damage settled');
  });

  it('does not cover damage that was found after the planner looked', async () => {
    const job = await flagged();
    const report_ids = (await custodyOf(job)).damage_reports.map(({ id }) => id);
    await hand(job, 'delivery', -0.1, { damages: [fresh()] });
    expect((await settle(job, { outcome: 'no_claim', report_ids })).body.code).toBe('stale_version');
    expect(await isFlagged(job)).toBe(true);
  });
});
