import { expect, test } from 'vitest';
import type { Client } from '../testing/client';
import { noticesAbout, ordersOf } from '../testing/orders';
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

test('a new assignee’s draft holds nothing of the approved rival’s quote, and cannot be sent empty', async () => {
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
