import { nextVin } from '../../server/testing/company';
import { chooseCsv } from '../support/files';
import { screenshot } from '../support/screens';
import { expect, test } from '../support/test';

test.use({ members: [] });

test('12: a CSV of 10 rows with 2 invalid VINs lists 2 errors and adds 8 vehicles', async ({
  open,
  company,
}) => {
  const vins = Array.from({ length: 10 }, nextVin).with(2, 'WVWZZZ1K123').with(6, 'WVWZZZ1KZOW000001');
  const rows = vins.map((vin, index) => `${vin},YL-${index}-N,Kia,Niro,12000,9500,Blue`);
  const page = await open(company.admin, '/more');
  await page.getByRole('button', { name: 'Import and export' }).click();
  await chooseCsv(page, ['VIN,Plate,Make,Model,Miles,Price,Colour', ...rows].join('\n'));

  await expect(page.getByText('8 vehicles ready to add')).toBeVisible();
  await expect(page.getByText('Mileage, miles to km')).toBeVisible();
  await expect(page.getByText('Ignored: Price')).toBeVisible();
  await expect(page.getByTestId('import-error')).toHaveText([
    /Row 4.*A VIN has 17 characters; this has 11/,
    /Row 8.*A VIN cannot contain I, O or Q/,
  ]);
  expect(await company.admin.list('/vehicles')).toHaveLength(0);
  await screenshot(page, 'import-preview');

  await page.getByRole('button', { name: 'Add 8 vehicles' }).click();
  await expect(page.getByText('8 vehicles added')).toBeVisible();
  expect(await company.admin.list('/vehicles')).toHaveLength(8);
  await screenshot(page, 'import-done');
  await page.getByRole('button', { name: 'Open fleet' }).click();
  await expect(page.getByText('YL-9-N')).toBeVisible();
});
