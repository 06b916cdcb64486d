import { randomUUID } from 'node:crypto';
import { extractText } from 'unpdf';
import { describe, expect, it } from 'vitest';
import { addPhoto, inspectionOf, rated } from '../testing/inspections';
import { hoursFromNow } from '../testing/transports';
import { useServer } from '../testing/use-server';

const server = await useServer();
const { admin, planner, employee, southEmployee, carrier, customer, north, south, addVehicle } =
  await server.addCompany();
const stranger = await server.addOwner();

const inspect = (car, fields?, user = employee) => user.post('/inspections', inspectionOf(car.id, fields));
const attempt = (car, fields?, user = employee) =>
  user.try('POST', '/inspections', inspectionOf(car.id, fields));
const stateOf = (car) => admin.get(`/vehicles/${car.id}`);
const dent = { panel: 'left_front_door', kind: 'dent', size: 'medium' };

describe('saving an inspection', () => {
  it('sets status, mileage and location', async () => {
    const car = await addVehicle();
    expect(await inspect(car)).toMatchObject({
      inspector_id: employee.user.id,
      location_id: north.id,
      comparison: null,
    });
    expect(await stateOf(car)).toMatchObject({ status: 'in_stock', mileage_km: 1000 });
    await inspect(car, { kind: 'return', odometer_km: 1500, location_id: south.id }, admin);
    expect(await stateOf(car)).toMatchObject({ status: 'returned', mileage_km: 1500, location_id: south.id });
  });

  it('with damage needs one photo that is stored, and names those still to come', async () => {
    const [car, other] = [await addVehicle(), await addVehicle()];
    const [id, first, second] = [randomUUID(), randomUUID(), randomUUID()];
    const items = rated({ exterior: 'damage' });
    for (const photo_ids of [[], [first], [(await addPhoto(employee, other.id)).id]]) {
      expect((await attempt(car, { id, items, photo_ids })).body.fields).toHaveProperty('photo_ids');
    }
    expect((await stateOf(car)).status).toBe('incoming');

    await addPhoto(employee, car.id, { id: first });
    expect((await inspect(car, { id, items, photo_ids: [first, second] })).missing_photo_ids).toEqual([
      second,
    ]);
    await addPhoto(admin, car.id, { id: second, inspection_id: id });
    expect(await planner.get(`/inspections/${id}`)).toMatchObject({
      missing_photo_ids: [],
      photos: [{ id: first }, { id: second }],
    });
    expect((await attempt(car, { items, photo_ids: [first] })).status).toBe(422);
  });

  it('ten times at once leaves one inspection and one activity row', async () => {
    const car = await addVehicle();
    const id = randomUUID();
    const answers = await Promise.all(Array.from({ length: 10 }, () => attempt(car, { id })));
    expect(answers.map(({ status }) => status).sort()).toEqual([...Array(9).fill(200), 201]);
    expect(await admin.list(`/inspections?vehicle_id=${car.id}`)).toHaveLength(1);
    const activity = await admin.list(`/activity?target_type=vehicle&target_id=${car.id}`);
    expect(activity.map(({ action }) => action)).toEqual(['inspected', 'created']);
    expect((await attempt(car, { id, fuel_pct: 75 })).status).toBe(409);
  });

  it.each([
    ['items', { items: rated().slice(1) }],
    ['items', { items: [...rated().slice(1), rated()[1]] }],
    ['fuel_pct', { fuel_pct: 101 }],
    ['odometer_km', { odometer_km: -1 }],
    ['damages.0.panel', { damages: [{ kind: 'dent', size: 'small' }] }],
    ['photo_ids', { photo_ids: Array.from({ length: 31 }, () => randomUUID()) }],
    ['location_id', { location_id: south.id }],
    ['transport_id', { transport_id: randomUUID() }],
  ])('refuses bad %s', async (field, fields) => {
    const { status, body } = await attempt(await addVehicle(), fields);
    expect([status, Object.keys(body.fields)]).toEqual([422, [field]]);
  });

  it('flags a lower reading unless it was confirmed', async () => {
    const car = await addVehicle({ mileage_km: 5000 });
    expect((await inspect(car, { odometer_km: 4000 })).odometer_doubted).toBe(true);
    expect(await stateOf(car)).toMatchObject({ status: 'in_stock', mileage_km: 5000 });
    expect((await inspect(car, { odometer_km: 4100, confirm: true })).odometer_doubted).toBe(false);
    expect((await stateOf(car)).mileage_km).toBe(4100);
  });

  it("credits a queue that an admin sends to its author, and takes the author's copy as a repeat", async () => {
    const car = await addVehicle();
    const queued = { id: randomUUID(), inspector_id: employee.user.id };
    expect(await inspect(car, queued, admin)).toMatchObject({ inspector_name: 'North employee' });
    expect((await attempt(car, { id: queued.id })).status).toBe(200);
    expect((await admin.list(`/activity?target_id=${car.id}`))[0].actor_id).toBe(employee.user.id);
    expect((await attempt(car, { inspector_id: admin.user.id })).status).toBe(403);
    expect((await attempt(car, { inspector_id: carrier.user.id }, admin)).status).toBe(422);
  });
});

describe('the comparison', () => {
  it('is with the latest earlier inspection, also one that arrives later or is deleted', async () => {
    const car = await addVehicle();
    const latest = await inspect(car, {
      odometer_km: 1800,
      damages: [dent],
      items: rated({ keys: 'missing' }),
    });
    const comparison = async () => (await employee.get(`/inspections/${latest.id}`)).comparison;
    await inspect(car, { performed_at: hoursFromNow(-9) });
    expect(await comparison()).toMatchObject({
      distance_km: 800,
      new_damages: [dent],
      newly_missing: ['keys'],
    });
    const between = await inspect(car, {
      performed_at: hoursFromNow(-5),
      odometer_km: 1700,
      damages: [dent],
    });
    expect(await comparison()).toMatchObject({ distance_km: 100, new_damages: [], known_damages: [dent] });
    await admin.delete(`/inspections/${between.id}`);
    expect(await comparison()).toMatchObject({ distance_km: 800, new_damages: [dent] });
  });

  it('tells the admins of new damage, and not of known', async () => {
    const car = await addVehicle({ plate: 'AB-12-CD' });
    await inspect(car);
    await inspect(car, { damages: [dent] });
    await inspect(car, { damages: [dent] });
    const notices = (await admin.list('/notifications')).filter(({ target_id }) => target_id === car.id);
    expect(notices.map(({ text }) => text)).toEqual(['New damage found on AB-12-CD at North Yard']);
  });
});

describe('access', () => {
  it('is for staff and the yard that has the vehicle', async () => {
    const car = await addVehicle();
    const { id } = await inspect(car);
    expect((await attempt(car, {}, planner)).status).toBe(403);
    for (const user of [planner, employee]) {
      expect(await user.list(`/inspections?location_id=${north.id}&limit=1`)).toMatchObject([{ id }]);
      expect(await user.list(`/inspections?q=${car.vin}`)).toMatchObject([{ id }]);
      expect((await user.try('DELETE', `/inspections/${id}`)).status).toBe(403);
    }
    for (const user of [southEmployee, carrier, customer, stranger]) {
      expect((await attempt(car, {}, user)).status).toBe(404);
      for (const path of [id, `${id}/report`])
        expect((await user.try('GET', `/inspections/${path}`)).status).toBe(404);
      expect((await user.try('DELETE', `/inspections/${id}`)).status).toBe(404);
      expect(await server.sqlAs(user, `select id from handover where id = '${id}'`)).toEqual([]);
    }
  });

  it('gives nobody a way to change one', async () => {
    const { id } = await inspect(await addVehicle());
    await expect(server.sqlAs(admin, `update handover set fuel_pct = 1 where id = '${id}'`)).rejects.toThrow(
      'permission denied',
    );
  });
});

it('deleting undoes its effects, and a repeat does not bring it back', async () => {
  const car = await addVehicle({ mileage_km: 10 });
  const photo = await addPhoto(employee, car.id);
  const wrong = { id: randomUUID(), photo_ids: [photo.id], location_id: south.id };
  await inspect(car, wrong, admin);
  await admin.delete(`/inspections/${wrong.id}`);
  expect(await inspect(car, wrong, admin)).toEqual({ id: wrong.id, missing_photo_ids: [] });
  expect(await stateOf(car)).toMatchObject({
    status: 'incoming',
    mileage_km: 10,
    location_id: north.id,
    cover_photo_id: null,
  });
  expect(await admin.list(`/inspections?vehicle_id=${car.id}`)).toEqual([]);
  expect((await admin.try('GET', `/photos/${photo.id}`)).status).toBe(404);
});

describe('the report', () => {
  async function reportText(id) {
    const { body, headers } = await planner.try('GET', `/inspections/${id}/report`);
    expect(headers.get('content-type')).toBe('application/pdf');
    return (await extractText(new Uint8Array(body), { mergePages: true })).text.replace(/\s+/g, ' ');
  }

  it('holds the handover as it was, and says when photos are still to come', async () => {
    const yard = await admin.post('/locations', { name: 'Łódź' });
    const car = await addVehicle({ make: 'Škoda', plate: 'EŁ"1/2', location_id: yard.id });
    await inspect(car, {}, admin);
    const [photo, late] = [await addPhoto(admin, car.id), randomUUID()];
    const saved = await inspect(
      car,
      {
        kind: 'return',
        odometer_km: 13_500,
        photo_ids: [late],
        items: rated({ exterior: 'damage' }),
        damages: [{ ...dent, note: 'Trolley', photo_ids: [photo.id] }],
        signature: {
          outcome: 'signed',
          name: 'Żaneta',
          strokes: [
            [
              [5, 5],
              [90, 70],
            ],
          ],
        },
      },
      admin,
    );
    await admin.patch(`/vehicles/${car.id}`, { make: 'Renamed' });

    const text = await reportText(saved.id);
    const expected = [
      'Škoda',
      'Łódź',
      car.vin,
      'New damage Left front door: medium dent',
      'Trolley',
      '12,500 km',
      'Signed by Żaneta',
    ];
    for (const words of [...expected, saved.photos[0].sha256, '1 photo is still to come'])
      expect(text).toContain(words);
    await addPhoto(admin, car.id, { id: late });
    expect(await reportText(saved.id)).not.toContain('still to come');
  });

  it('breaks a hundred damages with long notes over pages', async () => {
    const damages = Array.from({ length: 100 }, (_, index) => ({
      ...dent,
      note: `${'long words '.repeat(20)}end${index}.`,
    }));
    const text = await reportText((await inspect(await addVehicle(), { damages })).id);
    expect(text.match(/end\d+\./g)).toHaveLength(100);
  });
});
