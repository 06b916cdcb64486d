import { button, field, fill, shown } from '../support/controls';
import { expect, test } from '../support/test';

test.use({ members: [] });

test('2. a second vehicle with the same VIN is blocked', async ({ open, company }) => {
  const { vin } = await company.addVehicle({ plate: 'KX482P' });
  const page = await open(company.admin, '/fleet');

  await button(page, 'Add vehicle').click();
  await fill(page, { VIN: vin, Plate: 'OTHER1' });
  await button(page, 'Save').click();

  await expect(shown(page, 'Vehicle already exists')).toBeVisible();
  await expect(field(page, 'Plate')).toHaveValue('OTHER1');
  expect(await company.admin.list('/vehicles')).toHaveLength(1);

  await button(page, 'Open that vehicle').click();
  await expect(page.getByRole('heading', { name: 'KX482P' })).toBeVisible();
});
