import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import type { Client } from '../testing/client';
import { nextVin } from '../testing/company';
import { csvBody } from '../testing/imports';
import { noticesAbout, ordersOf } from '../testing/orders';
import { useServer } from '../testing/use-server';

const server = await useServer();
const company = await server.addCompany();
const { admin, planner, employee, southEmployee, supplier, rivalSupplier, customer, south, addVehicle } =
  company;
const { addOrder, ask, contest } = ordersOf(company);
const toSupplier = { assignee_org_id: supplier.user.org_id };
const change = (user: Client, order: any, patch: object) =>
  user.try('PATCH', `/work-orders/${order.id}`, patch);
const sees = async (user: Client, order: any) =>
  (await user.try('GET', `/work-orders/${order.id}`)).status === 200;

describe('creating', () => {
  test('needs only a title, and starts open', async () => {
    expect(await planner.post('/work-orders', { title: 'Sweep the yard' })).toMatchObject({
      number: expect.stringMatching(/^WO-1\d{4}$/),
      status: 'open',
      vehicle: null,
      org_name: 'Yard Co',
      timezone: 'Europe/Amsterdam',
      currency: 'EUR',
      actions: ['edit', 'request_quote'],
    });
  });

  test('with an assignee starts assigned, and tells it and the admins once, even when muted', async () => {
    await supplier.patch(`/users/${supplier.user.id}`, { muted_topics: ['orders'] });
    const body = { id: randomUUID(), title: 'Polish', ...toSupplier };
    const answers = await Promise.all([1, 2, 3].map(() => planner.try('POST', '/work-orders', body)));
    await supplier.patch(`/users/${supplier.user.id}`, { muted_topics: [] });
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 200, 201]);
    const order = answers[0]!.body;
    expect(order).toMatchObject({ status: 'assigned', assignee_name: 'Glass Works' });
    for (const user of [supplier, admin]) {
      expect(await noticesAbout(user, order)).toEqual([`New order ${order.number}: Polish`]);
    }
  });

  test('refuses records and people that are not the caller’s', async () => {
    const other = await server.addOwner();
    const { id: southVehicle } = await addVehicle({ location_id: south.id });
    for (const [user, fields, field] of [
      [other, { vehicle_id: southVehicle }, 'vehicle_id'],
      [other, toSupplier, 'assignee_org_id'],
      [employee, { vehicle_id: southVehicle }, 'vehicle_id'],
      [employee, {}, 'vehicle_id'],
      [admin, { assignee_user_id: other.user.id }, 'assignee_user_id'],
      [admin, { assignee_org_id: customer.user.org_id }, 'assignee_org_id'],
      [admin, { ...toSupplier, assignee_user_id: employee.user.id }, 'assignee_org_id'],
    ] as const) {
      const { status, body } = await user.try('POST', '/work-orders', { title: 'Wash', ...fields });
      expect([status, Object.keys(body.fields)]).toEqual([422, [field]]);
    }
    expect((await supplier.try('POST', '/work-orders', { title: 'Wash' })).status).toBe(403);
  });
});

describe('status', () => {
  test('the assignee works it through, and the vehicle is in work meanwhile', async () => {
    const order = await addOrder(toSupplier);
    const vehicle = `/vehicles/${order.vehicle_id}`;
    await admin.patch(vehicle, { status: 'in_stock' });
    await planner.post('/subscriptions', { target_type: 'order', target_id: order.id });

    expect((await change(supplier, order, { status: 'done' })).status).toBe(409);
    expect((await change(supplier, order, { status: 'in_progress' })).body.actions).toEqual([
      'finish',
      'cancel',
      'invoice',
    ]);
    expect((await admin.get(vehicle)).status).toBe('in_work');
    expect((await admin.try('DELETE', vehicle)).body.message).toContain(order.number);
    await change(supplier, order, { status: 'done' });
    await change(supplier, order, { status: 'done' });
    expect((await admin.get(vehicle)).status).toBe('in_stock');

    expect((await change(admin, order, { status: 'cancelled' })).status).toBe(409);
    expect((await change(admin, order, { title: 'Other' })).status).toBe(409);
    expect(await noticesAbout(planner, order)).toEqual([
      `${order.number} is done: Replace windscreen`,
      `${order.number} is in progress: Replace windscreen`,
    ]);
    const activity = await admin.list(`/activity?target_id=${order.id}`);
    expect(activity.map(({ summary }) => summary)).toEqual([
      'Work finished',
      'Work started',
      'Assigned to Glass Works',
      'Order created',
    ]);
  });

  test('a vehicle that was imported as In work leaves that status when its last order is done', async () => {
    const vin = nextVin();
    await admin.post(
      `/imports/${(await admin.post('/imports', csvBody(`vin,status\n${vin},In work`))).id}/commit`,
    );
    const [{ id: vehicle_id }] = await admin.list(`/vehicles?vin=${vin}`);
    const [first, second] = [
      await addOrder({ vehicle_id, ...toSupplier }),
      await addOrder({ vehicle_id, ...toSupplier }),
    ];
    const statuses = [];
    for (const [order, status] of [
      [first, 'in_progress'],
      [second, 'in_progress'],
      [first, 'done'],
      [second, 'done'],
    ]) {
      await change(supplier, order, { status });
      statuses.push((await admin.get(`/vehicles/${vehicle_id}`)).status);
    }
    expect(statuses).toEqual(['in_work', 'in_work', 'in_work', 'in_stock']);
    expect((await admin.patch(`/vehicles/${vehicle_id}`, { status: 'in_work' })).status).toBe('in_work');
  });

  test('a correction that a running order overrules says so, and holds once the work has ended', async () => {
    const order = await addOrder(toSupplier);
    const vehicle = `/vehicles/${order.vehicle_id}`;
    await admin.patch(vehicle, { status: 'in_stock', mileage_km: 900 });
    await change(supplier, order, { status: 'in_progress' });
    const correction = { status: 'returned', mileage_km: 800 };
    const reason = expect.stringContaining(`${order.number} is in progress`);
    expect((await admin.try('PATCH', vehicle, correction)).body).toEqual({
      code: 'confirmation_required',
      message: reason,
      fields: { status: reason, mileage_km: expect.stringContaining('lower') },
    });
    expect((await admin.patch(vehicle, { ...correction, confirm: true })).status).toBe('in_work');
    expect((await admin.list(`/activity?target_id=${order.vehicle_id}`))[0].note).toEqual(reason);
    await change(supplier, order, { status: 'done' });
    expect((await admin.get(vehicle)).status).toBe('returned');
  });

  test('only the assignee or an admin changes it', async () => {
    const order = await addOrder({ assignee_user_id: southEmployee.user.id });
    for (const user of [planner, employee])
      expect((await change(user, order, { status: 'cancelled' })).status).toBe(403);
    expect((await change(southEmployee, order, { title: 'Mine now' })).status).toBe(403);
    expect((await change(southEmployee, order, { status: 'in_progress' })).status).toBe(200);
    expect((await change(admin, order, { status: 'cancelled' })).body.status).toBe('cancelled');
  });

  test('follows the assignee until work starts', async () => {
    const order = await addOrder();
    expect((await change(admin, order, { status: 'assigned' })).status).toBe(422);
    expect((await change(planner, order, toSupplier)).body.status).toBe('assigned');
    expect((await change(supplier, order, { assignee_org_id: rivalSupplier.user.org_id })).status).toBe(403);
    expect((await change(planner, order, { assignee_user_id: employee.user.id })).body).toMatchObject({
      assignee_org_id: null,
      assignee_name: 'North employee',
    });
    expect(await sees(supplier, order)).toBe(false);
    expect(await supplier.list(`/work-orders?q=${order.number}`)).toEqual([]);
    expect((await change(planner, order, { assignee_user_id: null })).body.status).toBe('open');

    await change(admin, order, { ...toSupplier, status: 'in_progress' });
    expect((await change(admin, order, { assignee_org_id: null })).status).toBe(409);
    expect((await change(admin, order, { vehicle_id: null })).status).toBe(409);
    expect((await change(admin, order, { title: 'Late', version: 1 })).body.code).toBe('stale_version');
  });
});

describe('reading', () => {
  test('an employee sees the orders of the vehicles at their yards, as these move', async () => {
    const order = await addOrder();
    expect([await sees(employee, order), await sees(southEmployee, order)]).toEqual([true, false]);
    await admin.patch(`/vehicles/${order.vehicle_id}`, { location_id: south.id });
    expect([await sees(employee, order), await sees(southEmployee, order)]).toEqual([false, true]);
  });

  test('a new title or plate reaches the order’s requests, and search', async () => {
    const order = await addOrder();
    const quote = await ask(order, supplier);
    await admin.patch(`/vehicles/${order.vehicle_id}`, { plate: 'ZZ-91-QX' });
    await change(admin, order, { title: 'Café sticker' });
    expect(await supplier.list('/quotes?q=zz91q')).toMatchObject([
      { id: quote.id, order_title: 'Café sticker' },
    ]);
    for (const q of [order.number, 'cafe stick', '91qx']) {
      expect(await supplier.list(`/work-orders?q=${q}`)).toMatchObject([{ id: order.id }]);
    }
    expect(await (await server.addOwner()).list(`/work-orders?q=${order.number}`)).toEqual([]);
  });

  test('filters, pages and Home’s counts', async () => {
    const fresh = await server.addCompany();
    const orders = ordersOf(fresh);
    const { order } = await orders.contest();
    const assigned = await orders.addOrder({ assignee_user_id: fresh.planner.user.id });
    await change(fresh.admin, await orders.addOrder(), { status: 'cancelled' });

    const first = await fresh.admin.get('/work-orders?open=true&limit=1');
    expect(first.items).toMatchObject([{ id: assigned.id }]);
    expect(await fresh.admin.list(`/work-orders?open=true&cursor=${first.next_cursor}`)).toMatchObject([
      { id: order.id },
    ]);
    expect(await fresh.admin.list(`/work-orders?assignee_user_id=${fresh.planner.user.id}`)).toHaveLength(1);
    expect(await fresh.admin.list('/work-orders?status=cancelled')).toHaveLength(1);
    expect(await fresh.admin.get('/home')).toMatchObject({ open_orders: 2, pending_quotes: 2 });
    expect(await fresh.employee.get('/home')).toMatchObject({ open_orders: 2, pending_quotes: null });
    expect(await fresh.supplier.get('/home')).toMatchObject({ open_orders: 1, pending_quotes: 1 });
    expect(await fresh.customer.get('/home')).toMatchObject({ open_orders: 0, pending_quotes: 0 });
  });
});

test('an admin deletes an order with its quotes, which frees the vehicle', async () => {
  const { order, quote } = await contest(toSupplier);
  await admin.patch(`/vehicles/${order.vehicle_id}`, { status: 'in_stock' });
  await change(supplier, order, { status: 'in_progress' });
  expect((await planner.try('DELETE', `/work-orders/${order.id}`)).status).toBe(403);
  await admin.delete(`/work-orders/${order.id}`);

  expect([await sees(admin, order), await sees(supplier, order)]).toEqual([false, false]);
  expect((await admin.try('GET', `/quotes/${quote.id}`)).status).toBe(404);
  expect(await server.sql('select id from work_order where id = $1', [order.id])).toHaveLength(1);
  expect((await admin.get(`/vehicles/${order.vehicle_id}`)).status).toBe('in_stock');
  await admin.delete(`/vehicles/${order.vehicle_id}`);
});
