import { ordersOf } from '../../server/testing/orders';
import { shown } from '../support/controls';
import { cardOf, press, pressAndConfirm } from '../support/orders';
import { expect, test } from '../support/test';

test.use({ members: ['supplier', 'rivalSupplier', 'customer'] });

test('approving one of two quotes rejects the other and assigns the order', async ({ company, open }) => {
  const { order, quote, rivalQuote } = await ordersOf(company).contest();
  const page = await open(company.admin, `/work-orders/${order.id}`);
  await expect(cardOf(page, rivalQuote)).toContainText('Submitted');

  await cardOf(page, quote).getByRole('button').click();
  await pressAndConfirm(page, 'Approve');
  await expect(shown(page, 'Approved').first()).toBeVisible();
  await press(page, 'Back');

  await expect(cardOf(page, quote)).toContainText('Approved');
  await expect(cardOf(page, rivalQuote)).toContainText('Rejected');
  await expect(shown(page, 'Assigned')).toBeVisible();
  await expect(shown(page, 'Assigned to Glass Works')).toBeVisible();
});
