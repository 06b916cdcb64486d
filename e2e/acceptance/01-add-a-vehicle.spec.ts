import { button, fill, shown } from '../support/controls';
import { expect, test } from '../support/test';

test('1. a vehicle added to an empty fleet is listed as incoming', async ({ open, server }) => {
  const page = await open(await server.addOwner());
  await page.getByRole('tab', { name: 'Fleet' }).click();
  await expect(shown(page, 'No vehicles yet — add or import')).toBeVisible();

  await button(page, 'Add vehicle').click();
  await fill(page, { VIN: 'WVWZZZ1KZAW123456' });
  await button(page, 'Save').click();
  await expect(button(page, 'Edit')).toBeVisible();
  await button(page, 'Back').click();

  await expect(page.getByRole('button', { name: /WVWZZZ1KZAW123456/ })).toContainText('Incoming');
  await expect(shown(page, 'No vehicles yet — add or import')).toBeHidden();
});
