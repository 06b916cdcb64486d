import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { nextVin } from '../testing/company';
import { csvBody } from '../testing/imports';
import { ordersOf } from '../testing/orders';
import { transportsOf } from '../testing/transports';
import { useServer } from '../testing/use-server';

const server = await useServer();
const company = await server.addCompany();
const { admin, supplier, addVehicle } = company;
const AS_JSON = { 'content-type': 'application/json' };

test('a call without a body may still name the JSON type', async () => {
  const { id } = await addVehicle();
  const job = await admin.post('/imports', csvBody(`vin\n${nextVin()}`));
  const transport = await transportsOf(company).book();
  for (const [method, path, status] of [
    ['DELETE', `/vehicles/${id}`, 204],
    ['POST', `/vehicles/${id}/restore`, 200],
    ['POST', `/imports/${job.id}/commit`, 200],
    ['POST', `/transports/${transport.id}/confirm`, 200],
    ['POST', '/notifications/read', 204],
    ['POST', '/vehicles', 422],
  ] as const) {
    expect((await admin.try(method, path, undefined, AS_JSON)).status, path).toBe(status);
  }
});

test('a PATCH that names nothing changes nothing', async () => {
  const { north, employee, orgId } = company;
  for (const path of [`/users/${employee.user.id}`, `/locations/${north.id}`, `/organisations/${orgId}`]) {
    const before = await admin.get(path);
    expect(await admin.patch(path, {})).toEqual(before);
  }
});

test('edits of different fields at the same moment all hold', async () => {
  for (let round = 0; round < 5; round += 1) {
    const name = randomUUID();
    const location = await admin.post('/locations', { name: `Before ${name}` });
    for (const [path, other] of [
      [`/users/${company.southEmployee.user.id}`, { active: round % 2 === 1 }],
      [`/locations/${location.id}`, { address: 'Dijk 2' }],
      [`/organisations/${company.orgId}`, { currency: round % 2 ? 'EUR' : 'CHF' }],
    ] as const) {
      await Promise.all([admin.patch(path, other), admin.patch(path, { name })]);
      expect(await admin.get(path)).toMatchObject({ name, ...other });
    }
  }
});

test('a list that is filtered by a field holds only the records with that value', async () => {
  async function addRecords() {
    const { order, quote } = await ordersOf(company).awarded();
    const invoice = await admin.post('/invoices', { order_id: order.id });
    return { order, quote, invoice, transport: await transportsOf(company).book() };
  }
  const { order, quote, invoice, transport } = await addRecords();
  await addRecords();
  for (const [path, record, ...fields] of [
    ['/transports', transport, 'number'],
    ['/work-orders', order, 'number'],
    ['/quotes', quote, 'number', 'vehicle_id'],
    ['/invoices', invoice, 'number', 'vehicle_id'],
    ['/users', company.planner.user, 'email'],
    ['/connections', { org_b: supplier.user.org_id }, 'org_b'],
  ]) {
    for (const field of fields) {
      const items = await admin.list(`${path}?${new URLSearchParams({ [field]: record[field] })}`);
      expect(new Set(items.map((item) => item[field])), `${path} ${field}`).toEqual(new Set([record[field]]));
    }
  }
});

test('a listed record reads as it does alone, whatever its text holds', async () => {
  const text = 'Š "a" \\ {b}, \u2028 🚗';
  const window_start = new Date(Math.round(Date.now() / 1000) * 1000 + 3_600_000).toISOString();
  const vehicle = await addVehicle({ model: text, purchase_price: '1200.5' });
  const { proofs, ...transport } = await transportsOf(company).book({
    vehicle_id: vehicle.id,
    notes: `${text}\n}`,
    window_start,
  });
  expect(vehicle).toMatchObject({ model: text, purchase_price: '1200.50', sale_price: null });
  expect({ ...transport, proofs }).toMatchObject({
    notes: `${text}\n}`,
    window_start,
    eta: null,
    proofs: [],
  });
  expect(await admin.list(`/vehicles?vin=${vehicle.vin}`)).toEqual([
    await admin.get(`/vehicles/${vehicle.id}`),
  ]);
  expect(await company.planner.list(`/transports?vehicle_id=${vehicle.id}`)).toEqual([transport]);
});

test('a user reads back their own push token', async () => {
  await supplier.patch('/me', { push_token: 'device-1' });
  expect((await supplier.get('/me')).push_token).toBe('device-1');
});

// PostgreSQL does not know the first, and takes the second for Israel.
test.each(['US/Pacific-New', 'IST'])('the board counts days in the zone %s', async (timezone) => {
  const abroad = await server.addCompany({ timezone });
  await transportsOf(abroad).book({
    window_start: '2030-01-01T19:00:00Z',
    window_end: '2030-01-01T20:00:00Z',
  });
  const day = timezone === 'IST' ? '2030-01-02' : '2030-01-01';
  expect((await abroad.admin.get('/transports/counts')).days).toEqual([{ day, count: 1 }]);
});
