import { expect, test } from 'vitest';
import type { Client } from '../testing/client';
import { addPartner } from '../testing/company';
import { newsAfter, noticesAbout, offerOf, ordersOf } from '../testing/orders';
import { useServer } from '../testing/use-server';

const server = await useServer();
const company = await server.addCompany();
const { admin, planner, employee, supplier, rivalSupplier, customer } = company;
const { addOrder, awarded, share } = ordersOf(company);
const call = async (user: Client, method: string, invoice: any, body?: object) =>
  (await user.try(method, `/invoices/${invoice.id}`, body)).status;

test('a supplier’s draft starts from its approved quote, is sent by sharing, and then is locked', async () => {
  const { order, quote } = await awarded();
  const invoice = await supplier.post('/invoices', { order_id: order.id });
  expect(invoice).toMatchObject({
    status: 'draft',
    lines: quote.lines,
    total: '302.50',
    recipient_name: 'Yard Co',
  });
  expect(await call(admin, 'GET', invoice)).toBe(404);
  expect(await call(supplier, 'PATCH', invoice, { status: 'paid' })).toBe(409);
  expect((await supplier.patch(`/invoices/${invoice.id}`, { vat_pct: 9 })).total).toBe('272.50');

  expect((await share('invoice', invoice, customer, supplier)).status).toBe(403);
  expect((await share('invoice', invoice, admin, supplier)).status).toBe(201);
  expect((await share('invoice', invoice, admin, supplier)).status).toBe(200);
  expect(await planner.get(`/invoices/${invoice.id}`)).toMatchObject({ status: 'sent', actions: [] });
  expect(await noticesAbout(admin, invoice)).toHaveLength(1);
  expect(await call(employee, 'GET', invoice)).toBe(404);
  expect(await call(supplier, 'PATCH', invoice, { vat_pct: 21 })).toBe(409);
  expect(await call(supplier, 'DELETE', invoice)).toBe(403);
  expect(
    await server.sqlAs(supplier, `update invoice set total = 1 where id = '${invoice.id}' returning id`),
  ).toEqual([]);

  expect(await call(planner, 'PATCH', invoice, { status: 'paid' })).toBe(403);
  expect(await call(admin, 'PATCH', invoice, { status: 'paid' })).toBe(200);
  expect(await noticesAbout(supplier, invoice)).toEqual([`Invoice ${invoice.number} was marked paid`]);
});

test('an admin invoices the vehicle’s customer, who keeps the invoice when the vehicle goes', async () => {
  const { order } = await awarded();
  const invoice = await admin.post('/invoices', { order_id: order.id });
  expect(invoice).toMatchObject({ recipient_name: 'Lease Client', total: '302.50' });
  expect(await call(customer, 'GET', invoice)).toBe(404);
  expect(await call(admin, 'PATCH', invoice, { recipient_org_id: rivalSupplier.user.org_id })).toBe(422);

  await share('invoice', invoice, customer);
  await admin.patch(`/vehicles/${order.vehicle_id}`, { customer_org_id: null });
  expect(await call(customer, 'PATCH', invoice, { status: 'paid' })).toBe(200);
  expect((await share('invoice', invoice, supplier)).status).toBe(422);
  expect((await admin.try('POST', '/invoices', { order_id: order.id })).body.fields).toHaveProperty(
    'recipient_org_id',
  );
});

test('a new assignee’s draft holds nothing of the rival’s quote, and cannot be sent empty', async () => {
  const { order } = await awarded();
  expect((await rivalSupplier.try('POST', '/invoices', { order_id: order.id })).status).toBe(403);
  expect((await planner.try('POST', '/invoices', { order_id: order.id })).status).toBe(403);
  await admin.patch(`/work-orders/${order.id}`, { assignee_org_id: rivalSupplier.user.org_id });
  const invoice = await rivalSupplier.post('/invoices', { order_id: order.id });
  expect(invoice).toMatchObject({ lines: [], total: '0.00' });
  expect((await share('invoice', invoice, admin, rivalSupplier)).status).toBe(422);
  expect(await rivalSupplier.list(`/shares?target_id=${invoice.id}`)).toEqual([]);
  expect(await call(rivalSupplier, 'DELETE', invoice)).toBe(204);
});

test('a number is unique for its issuer only', async () => {
  const { id: order_id } = await addOrder({ assignee_org_id: supplier.user.org_id });
  const draft = (user: Client) => user.try('POST', '/invoices', { order_id, number: '2027-001' });
  expect([(await draft(supplier)).status, (await draft(admin)).status]).toEqual([201, 201]);
  expect((await draft(supplier)).body.fields).toEqual({ number: 'You have used this invoice number before' });
  expect(await admin.list('/invoices?q=2027001')).toMatchObject([{ issuer_name: 'Yard Co' }]);
});

test('only the issuer takes back a “paid”, and a late repeat of the sending does not', async () => {
  const { order } = await awarded();
  const invoice = await supplier.post('/invoices', { order_id: order.id });
  await call(supplier, 'PATCH', invoice, { status: 'sent' });
  await call(admin, 'PATCH', invoice, { status: 'paid' });
  expect(await call(supplier, 'PATCH', invoice, { status: 'sent' })).toBe(409);
  expect(await call(admin, 'PATCH', invoice, { status: 'sent', confirm: true })).toBe(403);

  const news = await newsAfter({ admin }, async () => {
    for (let time = 0; time < 2; time++)
      await call(supplier, 'PATCH', invoice, { status: 'sent', confirm: true });
  });
  expect(news.admin).toEqual([`Invoice ${invoice.number} was marked unpaid by Glass Works`]);
  expect(await admin.get(`/invoices/${invoice.id}`)).toMatchObject({ status: 'sent', paid_at: null });
});

test('it warns of another customer than the vehicle’s, and of a second invoice from one issuer', async () => {
  const { order } = await awarded();
  const other = { recipient_org_id: (await addPartner(admin, 'Other Client', 'customer')).user.org_id };
  const draft = async (user: Client, fields = {}) =>
    (await user.try('POST', '/invoices', { order_id: order.id, confirm: false, ...fields })).body;
  const otherCustomer = 'This vehicle’s customer is Lease Client, not Other Client.';
  expect(await draft(admin, other)).toEqual({ code: 'confirmation_required', message: otherCustomer });

  const first = await draft(admin);
  expect((await draft(supplier)).status).toBe('draft');
  expect((await draft(admin)).message).toBe(
    `${order.number} already has your invoice ${first.number} to Lease Client.`,
  );
  expect((await draft(admin, { ...other, confirm: true })).recipient_name).toBe('Other Client');
  const edit = await admin.try('PATCH', `/invoices/${first.id}`, { ...other, confirm: false });
  expect(edit.body.message).toBe(otherCustomer);
});

test('given numbers follow on for each issuer, and skip those that were typed', async () => {
  const fresh = await server.addCompany({ members: ['supplier', 'customer'] });
  const order = await ordersOf(fresh).addOrder({ assignee_org_id: fresh.supplier.user.org_id });
  const draft = (user: Client, number?: string) => user.post('/invoices', { ...offerOf(order), number });
  const next = async (user: Client) => (await draft(user)).number;
  expect([await next(fresh.supplier), await next(fresh.admin)]).toEqual(['INV-10001', 'INV-10001']);
  for (const typed of ['inv-10003', 'INV-20000']) await draft(fresh.supplier, typed);
  const atOnce = await Promise.all([1, 2, 3].map(() => next(fresh.supplier)));
  expect(atOnce.sort()).toEqual(['INV-10002', 'INV-10004', 'INV-10005']);

  // A deleted draft gives its number back. One that was sent does not.
  await fresh.supplier.delete(`/invoices/${(await draft(fresh.supplier)).id}`);
  const sent = await fresh.supplier.patch(`/invoices/${(await draft(fresh.supplier)).id}`, {
    status: 'sent',
  });
  await fresh.admin.delete(`/invoices/${sent.id}`);
  expect([sent.number, await next(fresh.supplier)]).toEqual(['INV-10006', 'INV-10007']);
});
