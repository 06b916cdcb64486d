import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import type { Client } from '../testing/client';
import { dayFromNow, noticesAbout, offerOf, ordersOf } from '../testing/orders';
import { useServer } from '../testing/use-server';

const server = await useServer();
const company = await server.addCompany();
const { admin, planner, employee, supplier, rivalSupplier, customer } = company;
const { addOrder, ask, contest, awarded, share } = ordersOf(company);
const decide = (quote: any, status: string, user: Client = admin) =>
  user.try('PATCH', `/quotes/${quote.id}`, { status });
const statusOf = async (quote: any) => (await admin.get(`/quotes/${quote.id}`)).status;

describe('requesting and submitting', () => {
  test('an offer fills the request, also when it is sent twice, and a second one is an alternative', async () => {
    const order = await addOrder({ assignee_user_id: employee.user.id });
    const request = await planner.post('/quotes', {
      order_id: order.id,
      supplier_org_id: supplier.user.org_id,
    });
    await expect(ask(order, supplier)).rejects.toThrow('has been asked already');
    expect(await noticesAbout(supplier, request)).toHaveLength(1);

    const offer = offerOf(order, { id: randomUUID() });
    const [first, again] = [
      await supplier.try('POST', '/quotes', offer),
      await supplier.try('POST', '/quotes', offer),
    ];
    expect(first).toMatchObject({
      status: 201,
      body: { id: request.id, status: 'submitted', total: '302.50' },
    });
    expect(again).toMatchObject({ status: 200, body: first.body });
    for (const user of [admin, planner])
      expect((await noticesAbout(user, request))[0]).toContain('New quote');
    expect((await noticesAbout(employee, order))[0]).toContain('New quote');

    const lines = [{ desc: 'Chip', qty: '0,5', unit_price: '2,01' }];
    expect((await supplier.post('/quotes', offerOf(order, { lines, vat_pct: 0 }))).total).toBe('1.01');
    expect(await planner.list(`/quotes?order_id=${order.id}`)).toHaveLength(2);
    expect(await employee.list('/quotes')).toEqual([]);
  });

  test('only the assignee or a supplier that was asked may submit', async () => {
    const order = await addOrder({ assignee_org_id: supplier.user.org_id });
    const submit = async (user: Client) => (await user.try('POST', '/quotes', offerOf(order))).status;
    expect(await submit(rivalSupplier)).toBe(404);
    await share('order', order, rivalSupplier);
    await share('order', order, customer);
    for (const user of [rivalSupplier, customer, admin, employee]) expect(await submit(user)).toBe(403);
    expect(await submit(supplier)).toBe(201);
    await supplier.patch(`/work-orders/${order.id}`, { status: 'in_progress' });
    expect(await submit(supplier)).toBe(409);
  });

  const line = { desc: 'Part', qty: 99999.99, unit_price: '999999999.99' };
  test.each([
    [{ lines: [] }, 'lines'],
    [{ lines: Array(201).fill(line) }, 'lines'],
    [{ lines: [{ ...line, unit_price: -1 }] }, 'lines.0.unit_price'],
    [{ vat_pct: 101 }, 'vat_pct'],
    [{ vat_pct: undefined }, 'vat_pct'],
    [{ valid_until: dayFromNow(-2) }, 'valid_until'],
  ])('refuses bad input %#', async (fields, field) => {
    const order = await addOrder({ assignee_org_id: supplier.user.org_id });
    const { status, body } = await supplier.try('POST', '/quotes', offerOf(order, fields));
    expect([status, Object.keys(body.fields)]).toEqual([422, [field]]);
  });

  test('the largest quote is still exact', async () => {
    const order = await addOrder({ assignee_org_id: supplier.user.org_id });
    const quote = await supplier.post(
      '/quotes',
      offerOf(order, { lines: Array(200).fill(line), vat_pct: 100 }),
    );
    expect(quote.total).toBe('39999995999600000.04');
  });
});

describe('deciding', () => {
  test('approving rejects the others and assigns the order', async () => {
    const { order, quote, rivalQuote } = await contest({ assignee_user_id: employee.user.id });
    const unanswered = await ask(order, company.carrier);
    for (const user of [planner, supplier]) expect((await decide(quote, 'approved', user)).status).toBe(403);
    expect((await decide(unanswered, 'approved')).status).toBe(409);

    expect((await decide(quote, 'approved')).body.status).toBe('approved');
    expect([await statusOf(rivalQuote), await statusOf(unanswered)]).toEqual(['rejected', 'rejected']);
    expect(await admin.get(`/work-orders/${order.id}`)).toMatchObject({
      status: 'assigned',
      assignee_org_id: supplier.user.org_id,
      assignee_user_id: null,
    });
    expect((await noticesAbout(supplier, quote))[0]).toContain('was approved');
    expect((await noticesAbout(rivalSupplier, rivalQuote))[0]).toContain('was rejected');
    expect((await rivalSupplier.try('POST', '/quotes', offerOf(order))).status).toBe(403);
  });

  test('of two approvals at once, one wins', async () => {
    for (const fields of [{}, { vehicle_id: null }, {}, { vehicle_id: null }]) {
      const { order, quote, rivalQuote } = await contest(fields);
      const answers = await Promise.all([decide(quote, 'approved'), decide(rivalQuote, 'approved')]);
      expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
      const { assignee_org_id } = await admin.get(`/work-orders/${order.id}`);
      expect(await admin.list(`/quotes?order_id=${order.id}&status=approved`)).toMatchObject([
        { supplier_org_id: assignee_org_id },
      ]);
    }
  });

  test('a later approval replaces the earlier one', async () => {
    const { order, quote } = await awarded();
    const revised = await supplier.post('/quotes', offerOf(order, { vat_pct: 9 }));
    await decide(revised, 'approved');
    expect([await statusOf(quote), await statusOf(revised)]).toEqual(['rejected', 'approved']);
  });

  test('none is approved once work has started, and none stays pending once the order has ended', async () => {
    const { order, quote, rivalQuote } = await contest({ assignee_org_id: supplier.user.org_id });
    await supplier.patch(`/work-orders/${order.id}`, { status: 'in_progress' });
    expect((await decide(quote, 'approved')).status).toBe(409);
    await supplier.patch(`/work-orders/${order.id}`, { status: 'done' });
    expect(await statusOf(rivalQuote)).toBe('rejected');
    expect(JSON.stringify(await rivalSupplier.list('/activity?limit=200'))).not.toContain('Glass Works');
  });

  // At any hour, at least one of these two is on another day than UTC.
  test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
    'a quote is valid through its last day in %s',
    async (timezone) => {
      const faraway = await server.addCompany({ timezone });
      const { quote } = await ordersOf(faraway).contest();
      const endOn = (days: number) =>
        server.sql('update quote set valid_until = $1 where id = $2', [dayFromNow(days, timezone), quote.id]);

      await endOn(-1);
      expect(await faraway.supplier.list('/quotes?status=expired')).toMatchObject([
        { id: quote.id, status: 'expired' },
      ]);
      expect(await faraway.supplier.list('/quotes?status=submitted')).toEqual([]);
      expect((await faraway.admin.get('/home')).pending_quotes).toBe(1);
      expect((await decide(quote, 'approved', faraway.admin)).body.message).toContain('expired');
      await endOn(0);
      expect((await decide(quote, 'approved', faraway.admin)).status).toBe(200);
    },
  );
});
