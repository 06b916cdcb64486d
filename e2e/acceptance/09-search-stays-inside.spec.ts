import { ordersOf } from '../../server/testing/orders';
import { expect, test } from '../support/test';

test.use({ members: ['customer'] });

test('9: an unconnected organisation finds nothing under another’s order number', async ({
  open,
  company,
  server,
}) => {
  const order = await ordersOf(company).addOrder();

  const owner = await open(company.admin, `/search?q=${order.number}`);
  await expect(owner.getByText(order.title)).toBeVisible();

  const stranger = await open(await server.addOwner({ name: 'Other Co' }));
  await stranger.getByRole('button', { name: 'Search', exact: true }).click();
  await stranger.getByRole('searchbox').fill(order.number);
  await expect(stranger.getByText('No results')).toBeVisible();
  await expect(stranger.getByText(order.title)).toBeHidden();
});
