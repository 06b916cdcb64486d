import { expect, test } from 'vitest';
import type { Client } from '../testing/client';
import { noticesAbout, ordersOf } from '../testing/orders';
import { useServer } from '../testing/use-server';

const server = await useServer();
const LISTS = ['/work-orders', '/quotes', '/invoices', '/shares', '/activity', '/notifications'];
const TABLES = ['work_order', 'quote', 'invoice', 'share', 'activity', 'notification'];
const everythingFor = (user: Client) => Promise.all(LISTS.map((path) => user.list(`${path}?limit=200`)));
const rowsFor = async (user: Client) =>
  (await Promise.all(TABLES.map((table) => server.sqlAs(user, `select id from ${table}`)))).flat();

/** The supplier has won, done and invoiced an order that its rival lost and still follows. */
async function finishedJob() {
  const company = await server.addCompany();
  const { admin, supplier, rivalSupplier } = company;
  const orders = ordersOf(company);
  const { order, quote, rivalQuote } = await orders.contest({ assignee_org_id: rivalSupplier.user.org_id });
  await rivalSupplier.post('/subscriptions', { target_type: 'order', target_id: order.id });
  await admin.patch(`/quotes/${quote.id}`, { status: 'approved' });
  for (const status of ['in_progress', 'done']) await supplier.patch(`/work-orders/${order.id}`, { status });
  const invoice = await supplier.post('/invoices', { order_id: order.id });
  await orders.share('invoice', invoice, admin, supplier);
  return { ...company, ...orders, order, quote, rivalQuote, invoice };
}

test('rivals find no trace of each other', async () => {
  const { admin, supplier, rivalSupplier, order, quote, rivalQuote, invoice, share } = await finishedJob();
  await share('order', order, supplier);
  expect(await rivalSupplier.list('/work-orders')).toMatchObject([{ id: order.id, assignee_org_id: null }]);
  for (const [reader, rival, records] of [
    [rivalSupplier, supplier, [quote, invoice]],
    [supplier, rivalSupplier, [rivalQuote]],
  ] as const) {
    const traces = [rival.user.org_id, rival.user.id, rival === supplier ? 'Glass Works' : 'Rival Repairs'];
    const [seen, all] = [
      JSON.stringify(await everythingFor(reader)),
      JSON.stringify(await everythingFor(admin)),
    ];
    expect(seen).toContain(order.number);
    for (const trace of [...traces, ...records.flatMap(({ id, number }) => [id, number])]) {
      expect(all).toContain(trace);
      expect(seen).not.toContain(trace);
    }
    expect(await reader.list(`/work-orders?assignee_org_id=${rival.user.org_id}`)).toEqual([]);
    expect(await server.sqlAs(reader, 'select id from quote')).toHaveLength(1);
  }
  expect((await share('quote', quote, rivalSupplier)).status).toBe(422);
  expect((await share('invoice', invoice, rivalSupplier)).status).toBe(422);
});

test('a share opens one record, read-only, until it is taken back', async () => {
  const { admin, planner, supplier, customer, order, quote, share } = await finishedJob();
  expect(await rowsFor(customer)).toEqual([]);
  for (const user of [planner, supplier])
    expect((await share('order', order, customer, user)).status).toBe(403);
  expect((await share('order', order, await server.addOwner())).status).toBe(422);

  const { body: shared } = await share('order', order, customer);
  expect(await customer.list('/work-orders')).toMatchObject([
    { id: order.id, assignee_name: null, actions: [] },
  ]);
  expect(await noticesAbout(customer, order)).toHaveLength(1);
  expect([await customer.list('/quotes'), await customer.list('/invoices')]).toEqual([[], []]);
  expect((await customer.try('PATCH', `/work-orders/${order.id}`, { title: 'Free' })).status).toBe(403);
  expect((await customer.try('DELETE', `/shares/${shared.id}`)).status).toBe(403);

  await admin.delete(`/shares/${shared.id}`);
  await share('quote', quote, customer);
  expect(await customer.list('/work-orders')).toEqual([]);
  expect(await customer.list('/quotes')).toMatchObject([
    { id: quote.id, order_number: order.number, actions: [] },
  ]);
});

test('a customer’s share holds only while the vehicle is theirs', async () => {
  const { admin, customer, order, quote, invoice, share } = await finishedJob();
  for (const [type, record] of Object.entries({ order, quote, invoice })) await share(type, record, customer);
  expect(await customer.list('/invoices')).toMatchObject([{ id: invoice.id, actions: [] }]);
  expect((await customer.try('PATCH', `/invoices/${invoice.id}`, { status: 'paid' })).status).toBe(403);

  await admin.patch(`/vehicles/${order.vehicle_id}`, { customer_org_id: null });
  expect(await rowsFor(customer)).toEqual([]);
  const other = await admin.post('/work-orders', { title: 'Wash', vehicle_id: order.vehicle_id });
  expect((await share('order', other, customer)).status).toBe(422);
});

test('a revoked partner sees nothing, and its quote cannot be approved', async () => {
  const { admin, supplier, customer, order, share, contest } = await finishedJob();
  const { quote } = await contest();
  await share('order', order, customer);
  for (const partner of [supplier, customer]) {
    expect(await rowsFor(partner)).not.toEqual([]);
    await admin.patch(`/connections/${partner.connectionId}`, { status: 'revoked' });
    expect(await rowsFor(partner)).toEqual([]);
    expect((await everythingFor(partner)).flat()).toEqual([]);
    expect(await partner.get('/home')).toMatchObject({ open_orders: 0, pending_quotes: 0 });
  }
  expect((await admin.try('PATCH', `/quotes/${quote.id}`, { status: 'approved' })).status).toBe(409);
});
