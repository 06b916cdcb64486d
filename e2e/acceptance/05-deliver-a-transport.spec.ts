import { button, field, shown } from '../support/controls';
import { expect, test } from '../support/test';

test.use({ members: [] });

test('5. a delivery that is scheduled and moved to delivered makes the vehicle delivered', async ({
  company,
  open,
}) => {
  const { id } = await company.addVehicle({ plate: 'KX482P' });
  const page = await open(company.admin, `/vehicles/${id}`);
  await button(page, 'Arrange transport').click();
  await page.getByRole('radio', { name: 'Delivery' }).click();
  await field(page, 'To').fill('Veldweg 12, Breda');
  await button(page, 'Tomorrow morning').click();
  await button(page, 'Schedule').click();

  await page
    .getByRole('button', { name: /Veldweg 12, Breda/ })
    .first()
    .click();
  for (const step of ['loaded', 'delivered']) {
    await page.getByRole('button', { name: `Mark ${step}` }).click();
    await button(page, `Yes, ${step}`).click();
    await expect(shown(page, new RegExp(`^TR-\\d+ ${step}$`))).toBeVisible();
  }

  await button(page, 'Back').click();
  await expect(shown(page, 'In transport')).toHaveCount(0);
  await expect(shown(page, 'Delivered').first()).toBeVisible();
  expect((await company.admin.get(`/vehicles/${id}`)).status).toBe('delivered');
});
