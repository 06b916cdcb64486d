import { shown } from '../support/controls';
import { cardOf, press } from '../support/orders';
import { pollNow } from '../support/poll';
import { expect, test } from '../support/test';

test.use({ members: ['supplier'] });

test('a supplier is notified of an order assigned to it, and sees the order', async ({ company, open }) => {
  const { admin, supplier, addVehicle } = company;
  const vehicle = await addVehicle({ plate: 'KX482P' });
  const theirs = await open(supplier);

  const page = await open(admin, `/vehicles/${vehicle.id}`);
  await press(page, 'New order');
  await page.getByLabel('Title').fill('Replace windscreen');
  await page.getByLabel('Assignee').selectOption({ label: 'Glass Works (supplier)' });
  await press(page, 'Save');
  await expect(shown(page, 'Assigned')).toBeVisible();
  const [order] = await admin.list('/work-orders');
  await press(page, 'Back');
  await expect(cardOf(page, order)).toContainText('Glass Works');

  await pollNow(theirs);
  await expect(cardOf(theirs, order)).toContainText('KX482P');
  await shown(theirs, `New order ${order.number}: Replace windscreen`).first().click();
  await expect(theirs.getByRole('heading', { name: order.number })).toBeVisible();
  await expect(theirs.getByRole('button', { name: 'Submit quote' })).toBeVisible();
});
