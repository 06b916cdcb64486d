import { dayIn } from '@yardline/domain/time';
import type { Client } from './client';
import type { Company } from './company';

export const dayFromNow = (days: number, zone = 'Europe/Amsterdam') =>
  dayIn(zone, new Date(Date.now() + days * 86_400_000));

/** 250 before VAT, 302.50 with it. */
export const offerOf = (order: { id: string }, fields: object = {}) => ({
  order_id: order.id,
  lines: [
    { desc: 'Labour', qty: 2, unit_price: 100 },
    { desc: 'Sealant', qty: 1, unit_price: 50 },
  ],
  vat_pct: 21,
  valid_until: dayFromNow(14),
  ...fields,
});

export function ordersOf({ admin, supplier, rivalSupplier, customer, addVehicle }: Company) {
  /** An order on a new vehicle of the customer's, at North Yard. */
  async function addOrder(fields: object = {}) {
    const vehicle_id =
      'vehicle_id' in fields ? undefined : (await addVehicle({ customer_org_id: customer.user.org_id })).id;
    return admin.post('/work-orders', { title: 'Replace windscreen', vehicle_id, ...fields });
  }
  const ask = (order: { id: string }, partner: Client) =>
    admin.post('/quotes', { order_id: order.id, supplier_org_id: partner.user.org_id });
  async function quoteFrom(order: { id: string }, partner: Client, fields: object = {}) {
    await ask(order, partner);
    return partner.post('/quotes', offerOf(order, fields));
  }
  /** An open order with a submitted quote from each of two rivals. */
  async function contest(fields: object = {}) {
    const order = await addOrder(fields);
    const quote = await quoteFrom(order, supplier);
    const rivalQuote = await quoteFrom(order, rivalSupplier, {
      lines: [{ desc: 'All in', qty: 1, unit_price: 400 }],
    });
    return { order, quote, rivalQuote };
  }
  /** The same, after the supplier's quote was approved. */
  async function awarded(fields: object = {}) {
    const records = await contest(fields);
    await admin.patch(`/quotes/${records.quote.id}`, { status: 'approved' });
    return records;
  }
  const share = (target_type: string, record: { id: string }, partner: Client, by = admin) =>
    by.try('POST', '/shares', { target_type, target_id: record.id, org_id: partner.user.org_id });
  return { addOrder, ask, quoteFrom, contest, awarded, share };
}

export const noticesAbout = async (user: Client, record: { id: string }) =>
  (await user.list('/notifications?limit=200'))
    .filter(({ target_id }) => target_id === record.id)
    .map(({ text }) => text);

/** The notices that each user gets while `act` runs, oldest first. */
export async function newsAfter<Name extends string>(
  users: Record<Name, Client>,
  act: () => Promise<unknown>,
) {
  const entries = Object.entries<Client>(users);
  const read = () => Promise.all(entries.map(([, user]) => user.list('/notifications?limit=200')));
  const known = new Set((await read()).flat().map(({ id }) => id));
  await act();
  const news = (await read()).map((all) => all.filter(({ id }) => !known.has(id)).map(({ text }) => text));
  return Object.fromEntries(entries.map(([name], index) => [name, news[index].reverse()])) as Record<
    Name,
    string[]
  >;
}
