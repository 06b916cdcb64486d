import { randomUUID } from 'node:crypto';
import { extractText } from 'unpdf';
import { describe, expect, it } from 'vitest';
import { asListed, dent, fresh, noticesOf, pdfText } from '../testing/handovers';
import { addPhoto, inspectionOf, rated } from '../testing/inspections';
import { hoursFromNow, SIGNED } from '../testing/transports';
import { useServer } from '../testing/use-server';

const server = await useServer();
const { admin, planner, employee, south, addVehicle } = await server.addCompany();

/** As the form sends it. */
const inspect = (car, fields = {}, user = employee) =>
  user.post('/inspections', inspectionOf(car.id, { repaired_damage_ids: [], ...fields }));
const inspectWithoutIds = (car, fields = {}) => employee.post('/inspections', inspectionOf(car.id, fields));
const conditionOf = (car, user = planner) => user.get(`/vehicles/${car.id}/condition`);
const reportOf = ({ id }) => pdfText(planner, `/inspections/${id}/report`);
const aboveSignature = async (inspection) => (await reportOf(inspection)).split('Signed by')[0];
const noted = (area, rating, note) =>
  rated().map((item) => (item.area === area ? { area, rating, note } : item));

describe('new or known', () => {
  it('a second scratch on one bumper is new, and the admins hear of it', async () => {
    const car = await addVehicle({ plate: 'TWO' });
    const scratch = { panel: 'front_bumper', kind: 'scratch', size: 'small' };
    const [first] = (await inspect(car, { damages: [fresh(scratch)] })).damages;
    const second = fresh(scratch);
    const saved = await inspect(car, { damages: [asListed(first), second] });

    expect(saved.comparison).toMatchObject({
      known_damages: [{ id: first.id }],
      new_damages: [{ id: second.id }],
    });
    expect(await reportOf(saved)).toContain('New damage Front bumper: small scratch');
    expect((await noticesOf(admin, car)).at(-1)).toBe('New damage found on TWO at North Yard');
  });

  it('a client without ids gets them filled in, and its list is complete', async () => {
    const car = await addVehicle();
    const [first] = (await inspectWithoutIds(car, { damages: [dent()] })).damages;
    const two = await inspectWithoutIds(car, { damages: [dent(), dent()] });
    expect(two.damages).toMatchObject([{ id: first.id, known: true }, { known: false }]);
    expect(JSON.stringify(two)).not.toContain('own_id');
    const copied = await inspectWithoutIds(car, { damages: two.damages });
    expect(copied.as_signed.new_damages).toEqual([]);
    expect((await inspectWithoutIds(car)).comparison.repaired_damages).toHaveLength(2);
    expect((await conditionOf(car)).damages).toEqual([]);
  });

  it('a rating with a new note is new damage, also beside an old dent', async () => {
    const car = await addVehicle();
    const [old] = (await inspect(car, { damages: [fresh()] })).damages;
    const saved = await inspect(car, {
      items: noted('exterior', 'damage', 'long scratch on the boot'),
      damages: [asListed(old)],
      photo_ids: [(await addPhoto(employee, car.id)).id],
    });
    expect([saved.comparison.newly_damaged, saved.as_signed.newly_damaged]).toEqual([
      ['exterior'],
      ['exterior'],
    ]);
    expect((await conditionOf(car)).damages).toMatchObject([
      { id: old.id },
      { size: null, note: 'long scratch on the boot' },
    ]);
  });

  it('a phone that never heard of a dent leaves it open, with a remark', async () => {
    const car = await addVehicle();
    await inspect(car, { damages: [fresh()], performed_at: hoursFromNow(-2) }, admin);
    const saved = await inspect(car, { signature: SIGNED });
    expect(saved.comparison.repaired_damages).toEqual([]);
    expect(saved.remarks).toMatchObject([
      { text: expect.stringContaining('medium dent was on record, and is not listed') },
    ]);
    expect((await conditionOf(car)).damages).toHaveLength(1);
  });

  it('what only a rating noted is in the yard snapshot, and a newly missing item tells the admins once', async () => {
    const car = await addVehicle({ plate: 'KEYS' });
    await inspect(car);
    const items = noted('keys', 'missing', 'Spare key');
    await inspect(car, { items });
    items[1] = { area: 'interior', rating: 'damage', note: 'Torn seat' };
    await inspect(car, { items, photo_ids: [(await addPhoto(employee, car.id)).id] });
    const { condition } = (await employee.get('/yard')).vehicles.find(({ id }) => id === car.id);
    expect(condition).toMatchObject({
      damages: [{ note: 'Torn seat' }],
      missing: [{ area: 'keys', note: 'Spare key' }],
    });

    const next = await inspect(car, {
      items: noted('keys', 'missing', ''),
      damages: condition.damages.map(asListed),
    });
    expect(next.comparison).toMatchObject({
      known_damages: [{ area: 'interior' }],
      newly_damaged: [],
      newly_missing: [],
    });
    expect(await noticesOf(admin, car)).toEqual([
      'Missing on KEYS at North Yard: Keys',
      'New damage found on KEYS at North Yard',
    ]);
  });

  it('another damage under an open one’s id gets its own, so that the next form can list both', async () => {
    const car = await addVehicle();
    const [first] = (await inspect(car, { damages: [fresh()] })).damages;
    await inspect(car, { damages: [{ ...asListed(first), kind: 'scratch' }] });
    const { damages } = await conditionOf(car);
    const next = await inspect(car, { damages: damages.map(asListed) });
    expect(next.comparison).toMatchObject({ new_damages: [], known_damages: [{}, {}] });
    const left = await planner.post(`/vehicles/${car.id}/repairs`, { damage_ids: [damages[1].id] });
    expect(left.damages).toMatchObject([{ id: first.id, kind: 'dent' }]);
  });

  it('refuses one damage listed twice', async () => {
    const mark = fresh();
    const answer = await employee.try(
      'POST',
      '/inspections',
      inspectionOf((await addVehicle()).id, { damages: [mark, mark] }),
    );
    expect(answer.body.fields).toEqual({ damages: 'A damage is listed twice' });
  });
});

describe("a vehicle's condition", () => {
  it('says who first found each damage, and when the car was last seen without it', async () => {
    const car = await addVehicle();
    const clean = await inspect(car, { performed_at: hoursFromNow(-9) });
    const finder = await inspect(
      car,
      { performed_at: hoursFromNow(-5), damages: [fresh({ size: 'small' })] },
      admin,
    );
    const worse = await inspect(car, {
      damages: [{ ...asListed(finder.damages[0]), size: 'large', known: false }],
    });
    expect(await conditionOf(car)).toMatchObject({
      damages: [
        {
          size: 'large',
          first_found: { id: finder.id, recorded_by_name: admin.user.name },
          last_clear: { id: clean.id },
          worsened: { id: worse.id },
        },
      ],
      handovers: [
        { id: worse.id, new_damages: [{ size: 'large' }] },
        { id: finder.id },
        { id: clean.id, examined: true },
      ],
    });
  });

  it('loses a damage to a repair, once however often it is sent, until that is taken back', async () => {
    const car = await addVehicle();
    const [{ id }] = (await inspect(car, { damages: [fresh()] })).damages;
    const tagBefore = (await employee.try('GET', '/yard')).headers.get('etag');
    const repair = { id: randomUUID(), damage_ids: [id], note: 'New door' };
    const path = `/vehicles/${car.id}/repairs`;
    expect((await planner.post(path, repair)).damages).toEqual([]);
    await planner.post(path, repair);
    expect((await employee.post(path, { damage_ids: [id] })).repairs).toMatchObject([
      { id: repair.id, note: 'New door' },
    ]);
    expect((await employee.try('GET', '/yard')).headers.get('etag')).not.toBe(tagBefore);
    expect((await planner.try('POST', path, { damage_ids: [randomUUID()] })).status).toBe(422);

    expect((await inspect(car, { damages: [fresh()] })).comparison.new_damages).toHaveLength(1);
    expect((await employee.try('DELETE', `/repairs/${repair.id}`)).status).toBe(403);
    await planner.delete(`/repairs/${repair.id}`);
    expect(await conditionOf(car)).toMatchObject({ damages: [{ id }], repairs: [] });
  });
});

describe('what is signed', () => {
  it('stands when the inspection that found its dent is deleted', async () => {
    const car = await addVehicle();
    const finder = await inspect(car, { damages: [fresh()], performed_at: hoursFromNow(-2) });
    const signed = await inspect(car, {
      damages: finder.damages.map(asListed),
      signature: SIGNED,
      odometer_km: 1200,
    });
    const before = await aboveSignature(signed);
    await admin.delete(`/inspections/${finder.id}`);

    expect(await aboveSignature(signed)).toBe(before);
    expect(before).toContain('New damage None');
    expect((await reportOf(signed)).split('Signed by')[1]).toContain('Its origin is unknown');
    expect(await planner.get(`/inspections/${signed.id}`)).toMatchObject({
      as_signed: signed.as_signed,
      comparison: { new_damages: [] },
    });
    expect((await conditionOf(car)).damages).toMatchObject([{ first_found: null, last_clear: null }]);
  });

  it('stands when an earlier inspection, a doubt and more photos arrive', async () => {
    const car = await addVehicle();
    const awaited = randomUUID();
    const shown = { since: null, distance_km: null, newly_missing: [] };
    const signed = await inspect(car, { damages: [fresh()], signature: SIGNED, photo_ids: [awaited], shown });
    const before = await aboveSignature(signed);
    await inspect(car, { damages: [fresh()], performed_at: hoursFromNow(-2), odometer_km: 1500 }, admin);
    await addPhoto(employee, car.id, { id: awaited, inspection_id: signed.id });
    await addPhoto(employee, car.id, { inspection_id: signed.id });

    const [above, below] = (await reportOf(signed)).split('Signed by');
    expect(above).toBe(before);
    expect(below).toMatch(
      /was shown as new, but was on record.*odometer reading does not fit.*Photos \(1\).*Photos added later/,
    );
    expect(await planner.get(`/inspections/${signed.id}`)).toMatchObject({
      damages: [{ known: false }],
      comparison: { new_damages: [], known_damages: [{ known: true }] },
    });
  });

  it('has its one damage and its signature on the first page', async () => {
    const car = await addVehicle({ plate: 'PAGE1' });
    await inspect(car, { performed_at: hoursFromNow(-2) });
    const saved = await inspect(car, {
      damages: [fresh({ note: 'Trolley' })],
      signature: SIGNED,
      photo_ids: [(await addPhoto(employee, car.id)).id],
    });
    const { text } = await extractText(new Uint8Array(await planner.get(`/inspections/${saved.id}/report`)));
    expect(text[0]).toMatch(/medium dent.*Trolley.*Signed by Gate office/s);
  });
});

describe('a date in the past', () => {
  it('does not let a late outlier become the mileage', async () => {
    const car = await addVehicle();
    const trueOne = await inspect(car, { odometer_km: 50_000 });
    const outlier = await inspect(car, { odometer_km: 900_000, performed_at: hoursFromNow(-30) });
    expect([
      outlier.odometer_doubted,
      (await planner.get(`/inspections/${trueOne.id}`)).odometer_doubted,
    ]).toEqual([true, false]);
    expect((await planner.get(`/vehicles/${car.id}`)).mileage_km).toBe(50_000);
  });

  it('does not open a car that was not in the fleet then', async () => {
    const car = await addVehicle();
    await admin.patch(`/vehicles/${car.id}`, { location_id: south.id });
    const answer = await employee.try(
      'POST',
      '/inspections',
      inspectionOf(car.id, { performed_at: '2020-01-01T10:00:00Z' }),
    );
    expect(answer).toMatchObject({
      status: 404,
      body: { message: 'This vehicle was not in the fleet at that time' },
    });
  });
});
