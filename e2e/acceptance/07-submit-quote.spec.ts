import { ordersOf } from '../../server/testing/orders';
import { shown } from '../support/controls';
import { fillLine, press, totalOn } from '../support/orders';
import { expect, test } from '../support/test';

test.use({ members: ['supplier', 'customer'] });

test('a quote of 2 × 100 and 1 × 50 at 21% VAT totals 302.50', async ({ company, open }) => {
  const { admin, supplier } = company;
  const order = await ordersOf(company).addOrder({ assignee_org_id: supplier.user.org_id });
  const page = await open(supplier, `/work-orders/${order.id}`);

  await press(page, 'Submit quote');
  await fillLine(page, 1, 'Labour', '2', '100');
  await press(page, 'Add line');
  await fillLine(page, 2, 'Sealant', '1', '50');
  await page.getByLabel('VAT rate').fill('21');
  await expect(totalOn(page)).toHaveText('€302.50');
  await press(page, 'Submit quote');

  await expect(shown(page, 'Submitted').first()).toBeVisible();
  await expect(totalOn(page)).toHaveText('€302.50');
  expect(await admin.list('/quotes')).toMatchObject([{ status: 'submitted', total: '302.50' }]);
});
