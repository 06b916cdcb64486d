import { addPartner } from '../server/testing/company';
import { dayFromNow, offerOf, ordersOf } from '../server/testing/orders';
import { answer, button, field, shown } from './support/controls';
import { cardOf, press, pressAndConfirm, totalOn } from './support/orders';
import { pollNow } from './support/poll';
import { screenshot } from './support/screens';
import { expect, test } from './support/test';

test.use({ members: ['supplier', 'rivalSupplier', 'customer'] });

const question = (page) => page.getByRole('dialog').last();

test('replacing an approved quote, and then its supplier, each ask first, and the supplier sees it', async ({
  company,
  open,
}) => {
  const { admin, supplier } = company;
  const { order, quote } = await ordersOf(company).awarded({ due_date: dayFromNow(-1) });
  const revised = await supplier.post('/quotes', offerOf(order, { vat_pct: 9 }));
  const page = await open(admin, `/quotes/${revised.id}`);
  await page.waitForLoadState('networkidle');
  await press(page, 'Approve');
  await expect(question(page)).toContainText(`replaces the approved ${quote.number} from Glass Works`);
  await screenshot(page, 'replace-quote');
  await answer(page, 'Approve');
  await expect(shown(page, `Replaces ${quote.number}`)).toBeVisible();

  const theirs = await open(supplier);
  await expect(cardOf(theirs, order)).toContainText('Overdue');
  await screenshot(theirs, 'overdue');
  await page.goto(`/app/work-orders/${order.id}/edit`);
  await field(page, 'Assignee').selectOption({ label: 'Rival Repairs (supplier)' });
  await press(page, 'Save');
  await expect(question(page)).toContainText(`${revised.number} from Glass Works is approved`);
  await answer(page, 'Reject quote');
  await expect(cardOf(page, revised)).toContainText('Rejected');

  await pollNow(theirs);
  await theirs.getByRole('link', { name: /^Open: .* is no longer assigned to you/ }).waitFor();
  await expect(cardOf(theirs, order)).toBeHidden();
  await theirs.getByRole('link', { name: /^Open: / }).click();
  await expect(theirs.getByRole('heading', { name: revised.number })).toBeVisible();
  await theirs
    .getByRole('button', { name: order.number })
    .filter({ hasText: /^Order/ })
    .click();
  await expect(shown(theirs, 'Not assigned to you')).toBeVisible();
  await screenshot(theirs, 'lost-order');
});

test('a supplier renews an expired quote with its lines and withdraws it, and an admin withdraws a request', async ({
  company,
  open,
  server,
}) => {
  const { admin, supplier, rivalSupplier } = company;
  const { addOrder, ask, quoteFrom } = ordersOf(company);
  const order = await addOrder();
  const lines = [
    { desc: 'Resin', qty: 0.5, unit_price: '2.01' },
    { desc: 'Labour', qty: 1.5, unit_price: '45.55' },
  ];
  const expired = await quoteFrom(order, supplier, { lines, vat_pct: 0 });
  await server.sql('update quote set valid_until = $1 where id = $2', [dayFromNow(-2), expired.id]);
  const theirs = await open(supplier, `/quotes/${expired.id}`);
  await expect(shown(theirs, 'Rounding')).toBeVisible();
  await expect(shown(theirs, '-€0.01')).toBeVisible();
  await screenshot(theirs, 'quote-expired');
  await press(theirs, 'Renew quote');
  await press(theirs, 'Submit quote');
  await pressAndConfirm(theirs, 'Withdraw quote', 'Withdraw');
  await expect(button(theirs, 'Renew quote')).toBeVisible();
  await expect(totalOn(theirs)).toHaveText('€69.33');

  const request = await ask(order, rivalSupplier);
  const page = await open(admin, `/quotes/${request.id}`);
  await pressAndConfirm(page, 'Withdraw request', 'Withdraw');
  await expect(shown(page, 'Withdrawn')).toBeVisible();
  expect(await rivalSupplier.list('/work-orders')).toEqual([]);
});

test('a second invoice asks first, a “paid” is taken back, and a dead share says so', async ({
  company,
  open,
}) => {
  const { admin, customer } = company;
  const { awarded, share } = ordersOf(company);
  const { order } = await awarded();
  const invoice = await admin.post('/invoices', { order_id: order.id });
  for (const status of ['sent', 'paid']) await admin.patch(`/invoices/${invoice.id}`, { status });
  const page = await open(admin, `/invoices/${invoice.id}`);
  await pressAndConfirm(page, 'Mark unpaid');
  await expect(button(page, 'Mark paid')).toBeVisible();

  await page.goto(`/app/invoices/new?order=${order.id}`);
  await press(page, 'Save draft');
  await expect(question(page)).toContainText(`already has your invoice ${invoice.number}`);
  await answer(page, 'Save anyway');
  await expect(page.getByRole('heading', { name: 'INV-10002' })).toBeVisible();

  await share('order', order, customer);
  await admin.patch(`/vehicles/${order.vehicle_id}`, { customer_org_id: null });
  await page.goto(`/app/work-orders/${order.id}`);
  await expect(shown(page, 'Not working: the vehicle is no longer theirs')).toBeVisible();
});

test('sending a draft says that its order has moved to another customer’s vehicle', async ({
  company,
  open,
}) => {
  const { admin, addVehicle } = company;
  const order = await ordersOf(company).addOrder();
  const draft = await admin.post('/invoices', { order_id: order.id, lines: offerOf(order).lines });
  const other = await addPartner(admin, 'Other Client', 'customer');
  const vehicle = await addVehicle({ customer_org_id: other.user.org_id });
  await admin.patch(`/work-orders/${order.id}`, { vehicle_id: vehicle.id });
  const page = await open(admin, `/invoices/${draft.id}`);
  await press(page, 'Share with Lease Client');
  await expect(question(page)).toContainText('Lease Client is not this vehicle’s customer');
});
