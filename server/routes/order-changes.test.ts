import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import type { Client } from '../testing/client';
import { dayFromNow, newsAfter, offerOf, ordersOf } from '../testing/orders';
import { useServer } from '../testing/use-server';

const server = await useServer();
const company = await server.addCompany();
const { admin, planner, employee, supplier, rivalSupplier, customer, addVehicle } = company;
const { addOrder, ask, quoteFrom, contest, awarded, share } = ordersOf(company);
const toSupplier = { assignee_org_id: supplier.user.org_id };
const toRival = { assignee_org_id: rivalSupplier.user.org_id };
const change = (user: Client, order: any, patch: object) =>
  user.try('PATCH', `/work-orders/${order.id}`, patch);
const decide = (user: Client, quote: any, status: string, more = {}) =>
  user.try('PATCH', `/quotes/${quote.id}`, { status, ...more });
const statusOf = async (quote: any) => (await admin.get(`/quotes/${quote.id}`)).status;
const reads = async (user: Client, order: any) =>
  (await user.try('GET', `/work-orders/${order.id}`)).status === 200;

describe('giving an order to someone else', () => {
  test('asks first, rejects the approved quote, and tells its supplier once', async () => {
    const { order, quote } = await awarded();
    expect(await change(employee, order, toRival)).toMatchObject({
      status: 403,
      body: { message: expect.stringContaining('has an approved quote') },
    });
    expect((await change(planner, order, { ...toRival, confirm: false })).body).toMatchObject({
      code: 'confirmation_required',
      message: expect.stringContaining(`${quote.number} from Glass Works is approved`),
    });
    expect(await statusOf(quote)).toBe('approved');

    const news = await newsAfter({ supplier, rivalSupplier }, async () => {
      for (let time = 0; time < 2; time++) await change(planner, order, { ...toRival, confirm: true });
    });
    expect(news).toEqual({
      supplier: [
        `${quote.number} was rejected, and ${order.number} is no longer assigned to you: Replace windscreen`,
      ],
      rivalSupplier: [`${order.number} is assigned to you: Replace windscreen`],
    });
    expect(await statusOf(quote)).toBe('rejected');
    expect(await supplier.get(`/work-orders/${order.id}`)).toMatchObject({
      assignee_org_id: null,
      actions: [],
    });
  });

  test('taking the assignee off counts too, and a client that asks for no warning gets none', async () => {
    const { order, quote } = await awarded();
    expect((await change(employee, order, { title: 'Windscreen', confirm: false })).status).toBe(200);
    expect((await change(admin, order, { assignee_org_id: null })).body.status).toBe('open');
    expect(await statusOf(quote)).toBe('rejected');
  });

  test('tells the former assignee, in the words that they knew', async () => {
    const order = await addOrder(toSupplier);
    const news = await newsAfter({ supplier }, () =>
      change(employee, order, { assignee_user_id: planner.user.id, title: 'Secret', confirm: false }),
    );
    expect(news.supplier).toEqual([`${order.number} is no longer assigned to you: Replace windscreen`]);
  });
});

describe('who hears', () => {
  test('the creator, of the start, the end and a cancellation', async () => {
    const create = () => planner.post('/work-orders', { title: 'Polish', ...toSupplier });
    const [done, dropped] = [await create(), await create()];
    const news = await newsAfter({ planner, admin, supplier }, async () => {
      for (const status of ['in_progress', 'done', 'done']) await change(supplier, done, { status });
      await change(supplier, dropped, { status: 'cancelled' });
    });
    expect(news).toEqual({
      planner: [
        `${done.number} is in progress: Polish`,
        `${done.number} is done: Polish`,
        `${dropped.number} is cancelled: Polish`,
      ],
      admin: [`${dropped.number} is cancelled: Polish`],
      supplier: [],
    });
  });

  test('the assignee and whoever is quoting, of an edit and of the deletion', async () => {
    const order = await addOrder({ assignee_user_id: employee.user.id });
    await ask(order, supplier);
    await decide(admin, await quoteFrom(order, rivalSupplier), 'rejected');
    const people = { employee, supplier, rivalSupplier };
    const edit = { title: 'Gearbox', due_date: dayFromNow(3) };
    const edited = [`${order.number} was changed (title and due date): Gearbox`];
    expect(
      await newsAfter(people, async () => [
        await change(planner, order, edit),
        await change(planner, order, edit),
      ]),
    ).toEqual({ employee: edited, supplier: edited, rivalSupplier: [] });

    const deleted = [`${order.number} was deleted: Gearbox`];
    expect(await newsAfter(people, () => admin.delete(`/work-orders/${order.id}`))).toEqual({
      employee: deleted,
      supplier: deleted,
      rivalSupplier: [],
    });
  });

  test('the other side, of a deleted quote or invoice, but not of a deleted draft', async () => {
    const { order, quote } = await awarded();
    const draft = (issuer: Client) => issuer.post('/invoices', { order_id: order.id });
    const sent = async (issuer: Client) =>
      issuer.patch(`/invoices/${(await draft(issuer)).id}`, { status: 'sent' });
    const invoices = [await sent(supplier), await sent(admin), await draft(admin)];
    const news = await newsAfter({ supplier, customer }, async () => {
      for (const { id } of invoices) await admin.delete(`/invoices/${id}`);
      await admin.delete(`/quotes/${quote.id}`);
    });
    expect(news).toEqual({
      supplier: [
        `Invoice ${invoices[0].number} was deleted by Yard Co: Replace windscreen`,
        `${quote.number} was deleted: Replace windscreen`,
      ],
      customer: [`Invoice ${invoices[1].number} was deleted by Yard Co: Replace windscreen`],
    });
  });
});

test('approving a second quote says that it replaces the first, without naming a rival’s', async () => {
  const { order, quote } = await awarded();
  const revised = await supplier.post('/quotes', offerOf(order, { vat_pct: 9 }));
  expect((await decide(admin, revised, 'approved', { confirm: false })).body).toMatchObject({
    code: 'confirmation_required',
    message: expect.stringContaining(`replaces the approved ${quote.number} from Glass Works`),
  });
  expect(
    await newsAfter({ supplier }, () =>
      decide(admin, revised, 'approved', { replaces: quote.number, confirm: false }),
    ),
  ).toEqual({
    supplier: [`${revised.number} was approved, and replaces ${quote.number}: Replace windscreen`],
  });

  const cheaper = await quoteFrom(order, rivalSupplier);
  expect(await newsAfter({ supplier, rivalSupplier }, () => decide(admin, cheaper, 'approved'))).toEqual({
    supplier: [
      `${revised.number} was rejected, because another quote replaces it, and ${order.number} is no longer assigned to you: Replace windscreen`,
    ],
    rivalSupplier: [`${cheaper.number} was approved, and replaces an earlier quote: Replace windscreen`],
  });
  expect(JSON.stringify(await rivalSupplier.list('/activity?limit=200'))).not.toContain(revised.number);
});

describe('withdrawing a request', () => {
  test.each(['withdrawn', 'rejected'])(
    'as %s ends the access and the right to quote, until a new one',
    async (status) => {
      const order = await addOrder();
      await decide(admin, await quoteFrom(order, supplier), 'rejected');
      const request = await ask(order, supplier);
      const news = await newsAfter({ supplier }, async () => {
        for (let time = 0; time < 2; time++) expect((await decide(admin, request, status)).status).toBe(200);
      });
      expect(news.supplier).toEqual([`${request.number} is no longer requested: Replace windscreen`]);
      expect(await supplier.get(`/quotes/${request.id}`)).toMatchObject({
        status: 'rejected',
        withdrawn_at: expect.any(String),
        actions: [],
      });
      expect(await reads(supplier, order)).toBe(false);
      expect((await supplier.try('POST', '/quotes', offerOf(order))).status).toBe(404);

      await share('order', order, supplier);
      expect((await supplier.try('POST', '/quotes', offerOf(order))).status).toBe(403);
      expect((await quoteFrom(order, supplier)).status).toBe('submitted');
    },
  );

  test('leaves a quote that stands, and one that has just come in', async () => {
    const order = await addOrder();
    const quote = await quoteFrom(order, supplier);
    expect((await decide(admin, quote, 'withdrawn')).body.message).toContain('has answered this request');
    await decide(admin, await ask(order, supplier), 'withdrawn');
    expect([await statusOf(quote), await reads(supplier, order)]).toEqual(['submitted', true]);
  });
});

test('lost orders and dead requests leave a supplier’s Home and counts', async () => {
  const fresh = await server.addCompany({ members: ['supplier', 'rivalSupplier', 'customer'] });
  const orders = ordersOf(fresh);
  const lost = await orders.contest();
  const started = await orders.addOrder({ assignee_org_id: fresh.supplier.user.org_id });
  const late = await orders.quoteFrom(started, fresh.rivalSupplier);
  await orders.ask(started, fresh.rivalSupplier);
  const homeOf = async (user: Client) => ({
    ...(await user.get('/home')),
    listed: (await user.list('/work-orders?open=true')).length,
    requests: (await user.list('/quotes?status=requested')).length,
  });
  expect(await homeOf(fresh.rivalSupplier)).toMatchObject({
    open_orders: 2,
    listed: 2,
    pending_quotes: 3,
    requests: 1,
  });

  await decide(fresh.admin, lost.quote, 'approved');
  await change(fresh.supplier, started, { status: 'in_progress' });
  expect(await homeOf(fresh.rivalSupplier)).toMatchObject({
    open_orders: 0,
    listed: 0,
    pending_quotes: 0,
    requests: 0,
  });
  expect(await homeOf(fresh.supplier)).toMatchObject({ open_orders: 2, listed: 2 });
  expect(await fresh.rivalSupplier.list('/work-orders?open=false')).toMatchObject([
    { id: started.id },
    { id: lost.order.id },
  ]);
  expect(await fresh.rivalSupplier.list('/quotes?pending=true')).toEqual([]);
  // The start of the work has decided nothing for the owner.
  expect(await fresh.admin.list('/quotes?pending=true')).toMatchObject([
    { status: 'requested' },
    { id: late.id, status: 'submitted' },
  ]);
});

test('a request that an approval closes leaves the order readable, with no right to quote', async () => {
  const order = await addOrder();
  await ask(order, rivalSupplier);
  await decide(admin, await quoteFrom(order, supplier), 'approved');
  expect(await rivalSupplier.get(`/work-orders/${order.id}`)).toMatchObject({ actions: [] });
});

test('a share that no longer works says why', async () => {
  const fresh = await server.addCompany({ members: ['planner', 'supplier', 'customer'] });
  const orders = ordersOf(fresh);
  const order = await orders.addOrder();
  for (const partner of [fresh.supplier, fresh.customer]) await orders.share('order', order, partner);
  const blocks = async () => (await fresh.planner.list('/shares')).map(({ blocked_by }) => blocked_by);
  expect(await blocks()).toEqual([null, null]);
  await fresh.admin.patch(`/vehicles/${order.vehicle_id}`, { customer_org_id: null });
  await fresh.admin.delete(`/connections/${fresh.supplier.connectionId}`);
  expect(await blocks()).toEqual(['customer_changed', 'connection_revoked']);
});

describe('a paper that was sent', () => {
  test('keeps its heading, vehicle and currency, while a request and a draft follow', async () => {
    const fresh = await server.addCompany({ members: ['supplier', 'rivalSupplier', 'customer'] });
    const { admin: owner, supplier: glass } = fresh;
    const orders = ordersOf(fresh);
    const car = await fresh.addVehicle({ plate: 'OLD1', customer_org_id: fresh.customer.user.org_id });
    const order = await orders.addOrder({
      title: 'Tyres',
      vehicle_id: car.id,
      assignee_org_id: glass.user.org_id,
    });
    const quote = await orders.quoteFrom(order, glass);
    const request = await orders.ask(order, fresh.rivalSupplier);
    const draft = () => glass.post('/invoices', { order_id: order.id, lines: quote.lines });
    const [sent, unsent] = [await draft(), await draft()];
    await glass.patch(`/invoices/${sent.id}`, { status: 'sent' });
    await orders.share('quote', quote, fresh.customer);
    const words = async () => {
      const papers = [`quotes/${quote.id}`, `invoices/${sent.id}`, `invoices/${unsent.id}`];
      const read = [...papers.map((path) => glass.get(`/${path}`)), owner.get(`/quotes/${request.id}`)];
      return (await Promise.all(read)).map(
        (paper) => `${paper.order_title} ${paper.vehicle.plate} ${paper.currency}`,
      );
    };

    await owner.patch(`/vehicles/${car.id}`, { plate: 'NEW1' });
    await owner.patch(`/organisations/${fresh.orgId}`, { currency: 'GBP' });
    expect(await words()).toEqual(['Tyres OLD1 EUR', 'Tyres OLD1 EUR', 'Tyres NEW1 GBP', 'Tyres NEW1 GBP']);
    await change(owner, order, {
      title: 'Gearbox',
      vehicle_id: (await fresh.addVehicle({ plate: 'OTHER' })).id,
    });
    expect(await words()).toEqual([
      'Tyres OLD1 EUR',
      'Tyres OLD1 EUR',
      'Gearbox OTHER GBP',
      'Gearbox OTHER GBP',
    ]);
    // The share is about the quote's own car, which is still this customer's.
    expect(await fresh.customer.list('/quotes')).toMatchObject([{ id: quote.id }]);

    expect((await decide(owner, quote, 'approved', { confirm: false })).body.message).toContain(
      'now “Gearbox” on OTHER',
    );
    await decide(owner, quote, 'approved', { confirm: true });
    expect(await glass.post('/invoices', { order_id: order.id })).toMatchObject({
      total: '302.50',
      currency: 'EUR',
    });
  });

  test('is not submitted under a heading that its supplier has not seen', async () => {
    const order = await addOrder(toSupplier);
    await change(admin, order, { title: 'Gearbox' });
    const late = await supplier.try('POST', '/quotes', offerOf(order, { order_version: order.version }));
    expect(late.body.code).toBe('stale_version');
    await supplier.post('/quotes', offerOf(order, { order_version: order.version + 1 }));
  });
});

describe('a supplier', () => {
  const actionsOn = async (quote: any, user = supplier) => (await user.get(`/quotes/${quote.id}`)).actions;

  test('withdraws its quote once, and may make another, but not one that was approved', async () => {
    const order = await addOrder({ assignee_user_id: employee.user.id });
    await planner.post('/quotes', { order_id: order.id, supplier_org_id: supplier.user.org_id });
    const quote = await supplier.post('/quotes', offerOf(order));
    const news = await newsAfter({ admin, planner }, async () => {
      for (let time = 0; time < 2; time++)
        expect((await decide(supplier, quote, 'withdrawn')).status).toBe(200);
    });
    const told = [`${quote.number} was withdrawn by Glass Works: Replace windscreen`];
    expect(news).toEqual({ admin: told, planner: told });
    expect((await decide(admin, quote, 'approved')).body.message).toContain('is withdrawn');
    expect(await actionsOn(quote)).toEqual(['renew']);

    const second = await supplier.post('/quotes', offerOf(order));
    await decide(admin, second, 'approved');
    expect((await decide(supplier, second, 'withdrawn')).body.message).toContain('is approved');
  });

  test('may renew an expired quote until it has done so, or another has won', async () => {
    const { order, quote, rivalQuote } = await contest();
    await server.sql('update quote set valid_until = $1 where order_id = $2', [dayFromNow(-2), order.id]);
    expect([await actionsOn(quote), await actionsOn(rivalQuote, rivalSupplier)]).toEqual([
      ['renew'],
      ['renew'],
    ]);
    const renewed = await supplier.post('/quotes', offerOf(order, { lines: quote.lines }));
    expect(await actionsOn(quote)).toEqual([]);
    await decide(admin, renewed, 'approved');
    expect(await actionsOn(rivalQuote, rivalSupplier)).toEqual([]);
  });
});

test('a create that is sent again with other details says that it was saved, and where', async () => {
  const order = await addOrder(toSupplier);
  const request = await ask(order, supplier);
  const id = randomUUID();
  await supplier.post('/quotes', offerOf(order, { id }));
  expect((await supplier.try('POST', '/quotes', offerOf(order, { id, vat_pct: 9 }))).body).toEqual({
    code: 'conflict',
    message: 'This quote was already saved, with other details. Open it to change them.',
    existing: { id: request.id, deleted: false },
  });

  const vehicle = await addVehicle({ id: randomUUID() });
  const { body } = await (
    await server.addOwner()
  ).try('POST', '/vehicles', { id: vehicle.id, vin: vehicle.vin });
  expect(body).toEqual({ code: 'conflict', message: expect.stringContaining('that you cannot open') });
});
