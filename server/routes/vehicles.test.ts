import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { addColleague, nextVin } from '../testing/company';
import { useServer } from '../testing/use-server';

const server = await useServer();
const company = await server.addCompany();
const { admin, planner, employee, southEmployee, carrier, customer, north, south, addVehicle } = company;
const activityOf = (id: string) => admin.list(`/activity?target_type=vehicle&target_id=${id}`);
const ids = (items: any[]) => items.map(({ id }) => id);

describe('adding', () => {
  test('needs only a VIN, and starts incoming in the first stage at the creator’s location', async () => {
    const vin = nextVin();
    const [arrival] = await admin.list('/stages');
    const answer = await southEmployee.try('POST', '/vehicles', {
      vin: ` ${vin.toLowerCase().replace('1k', ' 1k')}`,
    });
    expect(answer).toMatchObject({
      status: 201,
      body: { vin, plate: null, status: 'incoming', stage_id: arrival.id, location_id: south.id },
    });
  });

  test('stores the plate in capitals without spaces, and money exactly', async () => {
    expect(await addVehicle({ plate: 'ab 12-cd', purchase_price: '12500,5', sale_price: 0 })).toMatchObject({
      plate: 'AB12-CD',
      purchase_price: '12500.50',
      sale_price: '0.00',
    });
  });

  test.each([
    [{ vin: 'SHORT' }, 'vin', 'A VIN has 17 characters; this has 5'],
    [{ vin: 'WVWZZZ1KZ0000000O' }, 'vin', 'A VIN cannot contain I, O or Q'],
    [{ mileage_km: -1 }, 'mileage_km', 'Must be 0 or more'],
    [{ sale_price: -5 }, 'sale_price', 'Must be 0 or more'],
    [{ sale_price: '12,500' }, 'sale_price', 'Use at most 2 decimals'],
    [{ make: 'a\0b' }, 'make', 'Contains a character that cannot be stored'],
    [{ location_id: randomUUID() }, 'location_id', 'Choose one of your locations'],
    [{ customer_org_id: carrier.user.org_id }, 'customer_org_id', 'Choose a connected customer'],
  ])('refuses %j', async (fields, field, message) => {
    const { status, body } = await admin.try('POST', '/vehicles', { vin: nextVin(), ...fields });
    expect([status, body.fields]).toEqual([422, { [field]: message }]);
  });

  test('refuses a second vehicle with the same VIN, and points only at one that the caller can see', async () => {
    const { id, vin } = await addVehicle();
    const fields = { vin: 'Vehicle already exists' };
    expect(await admin.try('POST', '/vehicles', { vin })).toMatchObject({
      status: 422,
      body: { fields, existing: { id, deleted: false } },
    });
    expect((await southEmployee.try('POST', '/vehicles', { vin })).body).toEqual({
      code: 'invalid',
      message: 'Vehicle already exists',
      fields,
    });
    expect((await (await server.addOwner()).post('/vehicles', { vin })).vin).toBe(vin);
  });

  test('sent ten times at once has one effect, and other content under its id is a conflict', async () => {
    const body = { id: randomUUID(), vin: nextVin() };
    const answers = await Promise.all(Array.from({ length: 10 }, () => admin.try('POST', '/vehicles', body)));
    expect(answers.map(({ status }) => status).sort()).toEqual([...Array(9).fill(200), 201]);
    expect(await activityOf(body.id)).toHaveLength(1);
    expect((await admin.try('POST', '/vehicles', { ...body, make: 'Kia' })).status).toBe(409);
  });
});

describe('editing', () => {
  test('a lower mileage needs confirming', async () => {
    const { id } = await addVehicle({ mileage_km: 5000 });
    expect(await employee.try('PATCH', `/vehicles/${id}`, { mileage_km: 4000 })).toMatchObject({
      status: 409,
      body: { code: 'confirmation_required' },
    });
    expect((await employee.patch(`/vehicles/${id}`, { mileage_km: 4000, confirm: true })).mileage_km).toBe(
      4000,
    );
  });

  test('a stale version is refused, and an edit that changes nothing leaves no trace', async () => {
    const { id, version } = await addVehicle();
    expect((await admin.patch(`/vehicles/${id}`, { make: 'Kia', version })).version).toBe(version);
    await admin.patch(`/vehicles/${id}`, { make: 'Opel', version });
    expect((await planner.try('PATCH', `/vehicles/${id}`, { make: 'Ford', version })).body.code).toBe(
      'stale_version',
    );
    expect((await activityOf(id)).map(({ changes }) => changes)).toEqual([
      [{ field: 'make', from: 'Kia', to: 'Opel' }],
      [],
    ]);
  });

  test('only an admin sets a price or a status, and the activity shows no price', async () => {
    const { id } = await addVehicle();
    for (const user of [planner, employee]) {
      expect((await user.try('PATCH', `/vehicles/${id}`, { sale_price: 1 })).status).toBe(403);
      expect((await user.try('PATCH', `/vehicles/${id}`, { status: 'delivered' })).status).toBe(403);
    }
    await admin.patch(`/vehicles/${id}`, { sale_price: 98765.43, status: 'in_stock' });
    const [latest] = await employee.list(`/activity?target_id=${id}`);
    expect(latest.changes).toEqual([{ field: 'status', from: 'incoming', to: 'in_stock' }]);
  });

  test('an employee who moves a car to another yard gets the answer and then loses sight of it', async () => {
    const { id } = await addVehicle({ purchase_price: 100 });
    const moved = await employee.patch(`/vehicles/${id}`, { location_id: south.id });
    expect(moved.location_id).toBe(south.id);
    expect(moved).not.toHaveProperty('purchase_price');
    expect((await employee.try('GET', `/vehicles/${id}`)).status).toBe(404);
    expect((await activityOf(id))[0].changes).toEqual([
      { field: 'location', from: 'North Yard', to: 'South Yard' },
    ]);
  });
});

test('a deleted vehicle is hidden, keeps its VIN, and can be restored by an admin', async () => {
  const { id, vin } = await addVehicle();
  expect((await planner.try('DELETE', `/vehicles/${id}`)).status).toBe(403);
  await admin.delete(`/vehicles/${id}`);
  expect(await admin.list(`/vehicles?q=${vin}`)).toEqual([]);
  expect((await planner.try('GET', `/vehicles/${id}`)).status).toBe(404);
  expect(await planner.list('/vehicles?deleted=true')).toEqual([]);
  expect((await admin.try('GET', `/vehicles/${id}`)).status).toBe(404);
  expect((await planner.try('GET', `/vehicles/${id}?deleted=true`)).status).toBe(404);
  expect((await admin.get(`/vehicles/${id}?deleted=true`)).deleted_at).not.toBeNull();
  expect((await admin.try('POST', '/vehicles', { vin })).body.existing).toEqual({ id, deleted: true });
  await admin.post(`/vehicles/${id}/restore`);
  expect((await planner.get(`/vehicles/${id}`)).deleted_at).toBeNull();
});

describe('the list', async () => {
  const owner = await server.addOwner();
  const add = (fields: object) => owner.post('/vehicles', { vin: nextVin(), ...fields });
  const skoda = await add({ plate: 'R-771-TD', make: 'Škoda', model: 'Octavia', year: 2019 });
  const golf = await add({ plate: 'GH905L', make: 'VW', model: 'Golf 100%', year: 2023 });
  const bare = await add({});

  test.each([
    ['q=771 td', [skoda]],
    ['q=skoda oct', [skoda]],
    [`q=${golf.vin.slice(-8)}`, [golf]],
    ['q=gh', [golf]],
    ['q=%25', [golf]],
    ['q=___', []],
    ["q=' or 1=1", []],
    ['make=SKODA', [skoda]],
    ['plate=gh905l', [golf]],
    ['year_from=2020&year_to=2024', [golf]],
    ['status=incoming', [bare, golf, skoda]],
    ['status=returned', []],
  ])('filters by %s', async (query, expected) => {
    expect(ids(await owner.list(`/vehicles?${query}`))).toEqual(ids(expected));
  });

  test('pages without gaps, and names what is wrong with a bad page', async () => {
    const first = await owner.get('/vehicles?limit=2');
    const second = await owner.get(`/vehicles?limit=2&cursor=${first.next_cursor}`);
    expect(ids([...first.items, ...second.items])).toEqual(ids([bare, golf, skoda]));
    expect(second.next_cursor).toBeNull();
    expect((await owner.try('GET', '/vehicles?limit=201')).body.message).toBe(
      'A page holds at most 200 items',
    );
    for (const cursor of ['junk', Buffer.from('["x","y"]').toString('base64url')]) {
      expect((await owner.try('GET', `/vehicles?cursor=${cursor}`)).body.fields).toHaveProperty('cursor');
    }
  });

  test('offers each make once', async () => {
    expect(await owner.get('/vehicles/makes')).toEqual({ makes: ['Škoda', 'VW'] });
  });
});

describe('row policies, by raw SQL', async () => {
  const here = await addVehicle({ purchase_price: 9000 });
  const elsewhere = await addVehicle({ location_id: south.id, customer_org_id: customer.user.org_id });
  const both = `select id from vehicle where id in ('${here.id}', '${elsewhere.id}') order by created_at`;

  test('an employee reads only the vehicles at their locations, and no prices', async () => {
    expect(ids(await server.sqlAs(planner, both))).toEqual([here.id, elsewhere.id]);
    expect(ids(await server.sqlAs(employee, both))).toEqual([here.id]);
    expect(await server.sqlAs(await addColleague(admin, 'Unplaced', 'employee'), both)).toEqual([]);
    await expect(server.sqlAs(employee, 'select * from vehicle_price')).rejects.toThrow('permission denied');
    expect((await planner.get(`/vehicles/${here.id}`)).purchase_price).toBe('9000.00');
    expect(await employee.get(`/vehicles/${here.id}`)).not.toHaveProperty('purchase_price');
  });

  test('partners and other owners read nothing', async () => {
    const stranger = await server.addOwner();
    for (const user of [stranger, carrier, customer]) {
      expect(await server.sqlAs(user, 'select id from vehicle union all select id from activity')).toEqual(
        [],
      );
    }
    expect(await server.sqlAs(stranger, 'select * from vehicle_price')).toEqual([]);
  });

  test('a change of locations holds from the next request', async () => {
    const mover = await addColleague(admin, 'Mover', 'employee', [north.id]);
    await admin.patch(`/users/${mover.user.id}`, { location_ids: [south.id] });
    expect(ids(await server.sqlAs(mover, both))).toEqual([elsewhere.id]);
  });
});
