import { ordersOf } from '../server/testing/orders';
import { shown } from './support/controls';
import { cardOf, fillLine, press, pressAndConfirm, totalOn } from './support/orders';
import { screenshot } from './support/screens';
import { expect, test } from './support/test';

test.use({ members: ['planner', 'employee', 'supplier', 'rivalSupplier', 'customer'] });

test('an employee raises a prefilled order, edits it and works it through', async ({ company, open }) => {
  const { admin, employee, addVehicle } = company;
  const vehicle = await addVehicle({ plate: 'GH905L' });
  await admin.patch(`/vehicles/${vehicle.id}`, { status: 'in_stock' });
  const page = await open(employee, `/work-orders/new?vehicle=${vehicle.id}`);
  await expect(shown(page, /GH905L/)).toBeVisible();
  await page.getByLabel('Description').fill('Dent, left door');
  await press(page, 'Save');
  await expect(shown(page, 'Enter a title')).toBeVisible();
  await page.getByLabel('Title').fill('Repair door');
  await screenshot(page, 'order-form');
  await press(page, 'Save');

  await press(page, 'Edit');
  await page.getByLabel('Assignee').selectOption({ label: 'North employee' });
  await page.getByLabel('Due date').fill('2031-03-04');
  await press(page, 'Save');
  await expect(shown(page, '4 Mar 2031')).toBeVisible();
  await press(page, 'Start work');
  await expect(shown(page, 'In progress')).toBeVisible();
  expect((await admin.get(`/vehicles/${vehicle.id}`)).status).toBe('in_work');
  await screenshot(page, 'order-employee');
  await pressAndConfirm(page, 'Mark done');
  await expect(shown(page, 'Done')).toBeVisible();
});

test('the lists filter by status and assignee', async ({ company, open }) => {
  const { addOrder, contest } = ordersOf(company);
  const { order: unassigned, quote } = await contest();
  const assigned = await addOrder({
    title: 'Polish',
    assignee_user_id: company.employee.user.id,
    due_date: '2031-03-04',
  });
  const page = await open(company.planner, '/orders');
  await expect(cardOf(page, assigned)).toBeVisible();
  await screenshot(page, 'orders');

  await press(page, 'Open');
  await expect(cardOf(page, unassigned)).toBeVisible();
  await expect(cardOf(page, assigned)).toBeHidden();
  await press(page, 'Active');
  await press(page, 'Assignee');
  await page.getByRole('combobox', { name: 'Assignee' }).selectOption({ label: 'North employee' });
  await press(page, 'Apply');
  await expect(cardOf(page, unassigned)).toBeHidden();
  await expect(cardOf(page, assigned)).toBeVisible();

  await page.getByRole('tab', { name: 'Quotes' }).click();
  await expect(cardOf(page, quote)).toContainText('€302.50');
  await screenshot(page, 'quotes');
});

test('a supplier answers a request from Home, with a decimal comma', async ({ company, open }) => {
  const order = await ordersOf(company).addOrder({ description: 'Cracked from the left edge.' });
  const page = await open(company.admin, `/work-orders/${order.id}`);
  await press(page, 'Request quotes');
  await page.getByRole('checkbox', { name: 'Glass Works' }).click();
  await page.getByRole('checkbox', { name: 'Rival Repairs' }).click();
  await screenshot(page, 'quote-request');
  await press(page, 'Send request');
  await expect(page.getByTestId(/^Q-/)).toHaveCount(2);
  await screenshot(page, 'order-admin');

  const theirs = await open(company.supplier);
  await expect(theirs.getByRole('heading', { name: 'Quote requests' })).toBeVisible();
  await screenshot(theirs, 'supplier-home');
  await press(theirs, 'Submit quote');
  await fillLine(theirs, 1, 'Resin', '2', '12,500');
  await press(theirs, 'Submit quote');
  await expect(shown(theirs, 'Use at most 2 decimals')).toBeVisible();
  await fillLine(theirs, 1, 'Resin', '2', '12,50');
  await theirs.getByLabel('VAT rate').fill('0');
  await screenshot(theirs, 'quote-form');
  await press(theirs, 'Submit quote');
  await expect(shown(theirs, '2 × €12.50')).toBeVisible();
  await expect(totalOn(theirs)).toHaveText('€25.00');
});

test('a supplier drafts an invoice from its quote and sends it, and the admin marks it paid', async ({
  company,
  open,
}) => {
  const { order } = await ordersOf(company).awarded();
  const theirs = await open(company.supplier, `/work-orders/${order.id}`);
  await press(theirs, 'New invoice: Invoices');
  await expect(totalOn(theirs)).toHaveText('€302.50');
  await theirs.getByLabel('Invoice number').fill('GW-0042');
  await press(theirs, 'Save draft');
  await expect(theirs.getByRole('heading', { name: 'GW-0042' })).toBeVisible();
  await press(theirs, 'Edit');
  await press(theirs, 'Remove line 2');
  await screenshot(theirs, 'invoice-form');
  await press(theirs, 'Save draft');
  await expect(totalOn(theirs)).toHaveText('€242.00');
  await screenshot(theirs, 'invoice-draft');
  await pressAndConfirm(theirs, 'Share with Yard Co', 'Send');
  await expect(shown(theirs, 'Sent')).toBeVisible();
  await expect(theirs.getByRole('button', { name: 'Edit' })).toBeHidden();

  const page = await open(company.admin, '/orders?segment=invoices');
  await cardOf(page, { number: 'GW-0042' }).getByRole('button').click();
  await pressAndConfirm(page, 'Mark paid');
  await expect(shown(page, 'Paid')).toBeVisible();
});

test('a customer sees a shared order until it is unshared, and none of its quotes', async ({
  company,
  open,
}) => {
  const { order, quote } = await ordersOf(company).contest();
  const page = await open(company.admin, `/work-orders/${order.id}`);
  await press(page, 'Share: Shared with');
  await page.getByLabel('Organisation').selectOption({ label: 'Lease Client' });
  await screenshot(page, 'share');
  await press(page, 'Share');
  await expect(shown(page, 'Shared with Lease Client')).toBeVisible();

  const theirs = await open(company.customer);
  await expect(theirs.getByRole('tab', { name: 'Planning' })).toBeHidden();
  await cardOf(theirs, order).getByRole('button').click();
  await expect(shown(theirs, 'No quotes for you to see.')).toBeVisible();
  await screenshot(theirs, 'order-customer');

  await press(page, 'Unshare with Lease Client');
  await expect(shown(page, 'No longer shared with Lease Client')).toBeVisible();
  await theirs.reload();
  await expect(shown(theirs, 'Not available')).toBeVisible();

  await cardOf(page, quote).getByRole('button').click();
  await expect(page.getByRole('button', { name: 'Approve' })).toBeVisible();
  await screenshot(page, 'quote');
});
