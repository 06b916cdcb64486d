import { PASSWORD } from '../server/testing/client';
import { nextVin, uniqueEmail } from '../server/testing/company';
import { ordersOf } from '../server/testing/orders';
import { transportsOf } from '../server/testing/transports';
import { answer, button, field, fill, shown } from './support/controls';
import { loseNextAnswer } from './support/lost-answer';
import { fillLine, press, totalOn } from './support/orders';
import { screenshot } from './support/screens';
import { expect, test } from './support/test';

test.use({ members: ['supplier', 'carrier', 'customer'] });

/** Saves, loses the answer, changes something and saves again. */
async function saveTwice(page, path: string, label: string, change: Record<string, string>) {
  await loseNextAnswer(page, path);
  await press(page, label);
  await expect(shown(page, /^The server cannot be reached/)).toBeVisible();
  await fill(page, change);
  await press(page, label);
}

test('a change after a lost answer is kept, and the user learns that the record was saved', async ({
  company,
  open,
}) => {
  const { admin } = company;
  const page = await open(admin, '/vehicles/new');
  await fill(page, { VIN: nextVin(), Make: 'Kia', 'Purchase price (EUR)': '16,000.00' });
  await saveTwice(page, '/vehicles', 'Save', { Plate: 'LATE1' });
  await expect(shown(page, 'This vehicle was already saved. Your change is saved too.')).toBeVisible();
  await expect(shown(page, '€16,000.00')).toBeVisible();
  expect(await admin.list('/vehicles')).toMatchObject([{ plate: 'LATE1', make: 'Kia' }]);

  await page.goto('/app/work-orders/new');
  await fill(page, { Title: 'Wash' });
  await saveTwice(page, '/work-orders', 'Save', { Title: 'Wash and wax' });
  await expect(shown(page, /^This order was already saved. Your/)).toBeVisible();
  expect(await admin.list('/work-orders')).toMatchObject([{ title: 'Wash and wax' }]);

  await page.goto('/app/planning?segment=calendar');
  await press(page, 'New appointment');
  await fill(page, { Title: 'Valet' });
  await saveTwice(page, '/appointments', 'Save', { Title: 'Full valet' });
  await expect(shown(page, /^This appointment was already saved. Your/)).toBeVisible();
  expect(await admin.list('/appointments')).toMatchObject([{ title: 'Full valet' }]);
});

test('a comment or quote that arrived unseen is followed by the changed one, after a question', async ({
  company,
  open,
}) => {
  const { admin, supplier } = company;
  const transport = await transportsOf({ ...company, planner: admin }).book();
  const page = await open(admin, `/transports/${transport.id}`);
  await press(page, 'Comment');
  await fill(page, { 'Your comment': 'Gate 3' });
  await saveTwice(page, `/transports/${transport.id}/comments`, 'Send', { 'Your comment': 'Gate 4' });
  await expect(shown(page, 'Your comment was already sent')).toBeVisible();
  await answer(page, 'Send it too');
  await expect(shown(page, 'Comment added')).toBeVisible();
  const notes = (await admin.list(`/activity?target_id=${transport.id}`)).flatMap(({ note }) => note ?? []);
  expect(notes).toEqual(['Gate 4', 'Gate 3']);

  const order = await ordersOf(company).addOrder({ assignee_org_id: supplier.user.org_id });
  const theirs = await open(supplier, `/quotes/new?order=${order.id}`);
  await fillLine(theirs, 1, 'Tyre', '1', '80');
  await fill(theirs, { 'VAT rate (%)': '9' });
  await saveTwice(theirs, '/quotes', 'Submit quote', { 'VAT rate (%)': '21' });
  await answer(theirs, 'Replace it');
  await expect(button(theirs, 'Withdraw quote')).toBeVisible();
  await expect(totalOn(theirs)).toHaveText('€96.80');
  expect(await admin.list('/quotes')).toMatchObject([
    { total: '96.80', status: 'submitted' },
    { total: '87.20', withdrawn_at: expect.any(String) },
  ]);
});

test('an error out of sight is brought into view, and one without a field is spelled out', async ({
  company,
  open,
  page,
}) => {
  const { admin } = company;
  const form = await open(
    admin,
    `/invoices/new?order=${(await ordersOf(company).addOrder({ vehicle_id: null })).id}`,
  );
  await press(form, 'Save draft');
  await expect(shown(form, 'A price is required')).toBeVisible();
  for (const position of [1, 2, 3]) {
    if (position > 1) await press(form, 'Add line');
    await fillLine(form, position, 'Part', '1', '10');
  }
  await fill(form, { 'VAT rate (%)': '21' });
  await expect(field(form, 'Customer')).not.toBeInViewport();
  await press(form, 'Save draft');
  await expect(shown(form, 'Choose the customer to invoice')).toBeInViewport();
  await expect(field(form, 'Customer')).toBeInViewport();
  await screenshot(form, 'error-in-view');

  await page.goto((await admin.post('/invites', { email: uniqueEmail('late'), role: 'planner' })).url);
  await fill(page, { 'Your name': 'Late', Password: PASSWORD });
  await admin.delete(`/invites/${(await admin.list('/invites'))[0].id}`);
  await press(page, 'Create account');
  await expect(shown(page, /^This link has been used, has been withdrawn or has expired/)).toBeVisible();
  await expect(page.getByText('Check the marked fields')).toBeHidden();
});
