import { dayBounds } from '@yardline/domain/time';
import { describe, expect, test } from 'vitest';
import { startHousekeeping } from './housekeeping';
import { expireQuotes } from './models/orders/quote-expiry';
import { nextVin } from './testing/company';
import { csvBody } from './testing/imports';
import { dayFromNow, noticesAbout, offerOf, ordersOf } from './testing/orders';
import { useServer } from './testing/use-server';

const server = await useServer();
const company = await server.addCompany();
const { admin, employee, supplier, rivalSupplier } = company;

async function round() {
  const errors: unknown[] = [];
  await startHousekeeping(server, (error) => errors.push(error))();
  expect(errors).toEqual([]);
}
const endOn = (quote: { id: string }, day: string) =>
  server.sql('update quote set valid_until = $2 where id = $1', [quote.id, day]);
const expiries = async (quote: { id: string }, reader = admin) =>
  (await reader.list(`/activity?target_id=${quote.id}`)).filter(({ summary }) => summary === 'Expired');

describe('a quote whose last day has passed', () => {
  test('gets one Activity row and one notice each, however many servers see to it', async () => {
    const { order, quote, rivalQuote } = await ordersOf(company).contest();
    const lastDay = dayFromNow(-2);
    await endOn(quote, lastDay);
    const listed = async (filter: string) =>
      (await admin.list(`/quotes?order_id=${order.id}&${filter}`)).map(({ id }) => id);
    const reads = async () => ({
      status: (await supplier.get(`/quotes/${quote.id}`)).status,
      expired: await listed('status=expired'),
      submitted: await listed('status=submitted'),
      pending: await listed('pending=true'),
      approval: (await admin.try('PATCH', `/quotes/${quote.id}`, { status: 'approved' })).status,
    });
    const due = {
      status: 'expired',
      expired: [quote.id],
      submitted: [rivalQuote.id],
      pending: [rivalQuote.id],
      approval: 409,
    };
    expect(await reads()).toEqual(due);

    await Promise.all([round(), round(), round()]);
    await round();

    expect(await reads()).toEqual(due);
    expect(await expiries(quote, supplier)).toMatchObject([
      {
        action: 'status_changed',
        actor_name: 'Yardline',
        occurred_at: dayBounds('Europe/Amsterdam', lastDay).end,
      },
    ]);
    for (const user of [admin, supplier]) {
      expect((await noticesAbout(user, quote)).filter((text) => text.includes('expired'))).toEqual([
        `${quote.number} has expired: Replace windscreen`,
      ]);
    }
    expect(await noticesAbout(rivalSupplier, quote)).toEqual([]);

    await admin.patch(`/quotes/${rivalQuote.id}`, { status: 'approved' });
    expect((await admin.get(`/quotes/${quote.id}`)).status).toBe('expired');
  });

  test('can be followed by a new one, though the order has an assignee', async () => {
    const { order, quote } = await ordersOf(company).contest({ assignee_user_id: employee.user.id });
    await endOn(quote, dayFromNow(-2));
    const actions = async () => (await supplier.get(`/work-orders/${order.id}`)).actions;
    expect(await actions()).toEqual(['submit_quote']);
    await round();
    expect(await actions()).toEqual(['submit_quote']);
    expect((await supplier.post('/quotes', offerOf(order))).status).toBe('submitted');
  });

  test('cannot be followed by a new one once a rival has won, until its supplier is asked again', async () => {
    const { contest, ask } = ordersOf(company);
    const { order, quote, rivalQuote } = await contest();
    await endOn(quote, dayFromNow(-2));
    await admin.patch(`/quotes/${rivalQuote.id}`, { status: 'approved' });
    expect((await supplier.get(`/work-orders/${order.id}`)).actions).toEqual([]);
    await round();
    expect((await supplier.try('POST', '/quotes', offerOf(order))).status).toBe(403);
    await ask(order, supplier);
    expect((await supplier.post('/quotes', offerOf(order))).status).toBe('submitted');
  });

  test('lets the event loop turn before the next one', async () => {
    const { quote, rivalQuote } = await ordersOf(company).contest();
    for (const lapsed of [quote, rivalQuote]) await endOn(lapsed, dayFromNow(-2));
    const events: string[] = [];
    await expireQuotes({
      ...server.database,
      asServer(ownerId, work) {
        events.push('transaction');
        setImmediate(() => events.push('turn'));
        return server.database.asServer(ownerId, work);
      },
    });
    expect(events.slice(0, 5)).toEqual(['transaction', 'turn', 'transaction', 'turn', 'transaction']);
  });

  test('stays as it is once approved or rejected', async () => {
    const { quote, rivalQuote } = await ordersOf(company).awarded();
    for (const decided of [quote, rivalQuote]) await endOn(decided, dayFromNow(-2));
    await round();
    expect((await admin.get(`/quotes/${quote.id}`)).status).toBe('approved');
    expect((await admin.get(`/quotes/${rivalQuote.id}`)).status).toBe('rejected');
  });

  test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
    'is told by the calendar of %s',
    async (timezone) => {
      const faraway = await server.addCompany({ timezone });
      const { quote, rivalQuote } = await ordersOf(faraway).contest();
      await endOn(quote, dayFromNow(-1, timezone));
      await endOn(rivalQuote, dayFromNow(0, timezone));
      await round();
      expect(await expiries(quote, faraway.admin)).toHaveLength(1);
      expect(await expiries(rivalQuote, faraway.admin)).toEqual([]);
    },
  );
});

test('an import that was not committed within a day is deleted', async () => {
  async function previewed(hoursAgo: number) {
    const job = await admin.post('/imports', csvBody(`vin\n${nextVin()}`));
    await server.sql('update import_job set created_at = now() - make_interval(hours => $2) where id = $1', [
      job.id,
      hoursAgo,
    ]);
    return job.id;
  }
  const [stale, fresh, committed] = [await previewed(25), await previewed(23), await previewed(26)];
  await admin.post(`/imports/${committed}/commit`);
  await round();
  expect((await admin.list('/imports')).map(({ id }) => id)).toEqual([fresh, committed]);
  expect((await admin.try('POST', `/imports/${stale}/commit`)).status).toBe(404);
});
