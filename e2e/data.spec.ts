import { readFile } from 'node:fs/promises';
import { nextVin } from '../server/testing/company';
import { chooseCsv } from './support/files';
import { screenshot } from './support/screens';
import { expect, test } from './support/test';

test.use({ members: [] });

test('an export is downloaded, and importing it again adds nothing twice', async ({ open, company }) => {
  const { vin } = await company.addVehicle({ make: 'Škoda', model: '=1+1' });
  const page = await open(company.admin, '/data');
  const downloading = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export vehicles' }).click();
  const download = await downloading;
  expect(download.suggestedFilename()).toMatch(/^vehicles-[\d-]+\.csv$/);
  const csv = await readFile(await download.path(), 'utf8');
  expect(csv).toContain(`${vin},,Škoda,'=1+1,`);

  await chooseCsv(page, csv);
  await expect(page.getByText('Nothing new to add')).toBeVisible();
  await expect(page.getByText('No errors')).toBeVisible();
  await page.getByRole('button', { name: 'Choose another file' }).click();
  await expect(page.getByRole('button', { name: 'Choose CSV file' })).toBeVisible();
});

test('the preview shows what will be stored, and the admin corrects a column and the unit', async ({
  open,
  company,
}) => {
  const vin = nextVin();
  const page = await open(company.admin, '/data');
  await chooseCsv(
    page,
    `VIN,Tag,Make,Sale price (GBP),Mileage,Purchase price excl. VAT\n${vin},xx 21,Kia,15000,42000,8000`,
  );
  const row = page.getByTestId('import-row');
  await expect(row).toContainText('42,000 km');
  await expect(row).toContainText('€8,000.00');
  await expect(row).not.toContainText('15,000');
  await expect(page.getByText('Ignored: Sale price (GBP), Tag')).toBeInViewport();
  await expect(page.getByText('It is in GBP, and your prices are in EUR')).toBeInViewport();
  await screenshot(page, 'import-preview');

  await page.getByRole('button', { name: 'Choose columns' }).click();
  const sheet = page.getByRole('dialog');
  await sheet.getByLabel('Tag').selectOption('VIN');
  await expect(sheet.getByLabel('VIN', { exact: true })).toHaveValue('');
  await sheet.getByLabel('Tag').selectOption('Plate');
  await expect(sheet.getByText('Choose the column with the VIN')).toBeVisible();
  await sheet.getByLabel('VIN', { exact: true }).selectOption('VIN');
  await sheet.getByRole('radio', { name: 'Miles' }).click();
  await screenshot(page, 'import-columns');
  await sheet.getByRole('button', { name: 'Apply' }).click();
  await expect(row).toContainText('67,592 km');
  await expect(row).toContainText('XX21');
  await expect(page.getByText('Ignored: Sale price (GBP)', { exact: true })).toBeVisible();

  await page.getByRole('button', { name: 'Add 1 vehicle' }).click();
  await expect(page.getByText('1 vehicle added')).toBeVisible();
  expect(await company.admin.list('/vehicles')).toMatchObject([
    { vin, plate: 'XX21', mileage_km: 67592, purchase_price: '8000.00', sale_price: null },
  ]);
});

test('after a reload, choosing columns asks for the file again', async ({ open, company }) => {
  const csv = `VIN,Price\n${nextVin()},900`;
  const page = await open(company.admin, '/data');
  await chooseCsv(page, csv);
  await expect(page.getByText('1 vehicle ready to add')).toBeVisible();
  await page.reload();
  await page.getByRole('button', { name: 'Choose columns' }).click();
  await page.getByRole('dialog').getByLabel('Price').selectOption('Sale price');
  await chooseCsv(page, csv, 'Choose the file and apply');
  await expect(page.getByTestId('import-row')).toContainText('€900.00');
});

test('errors stand apart from cars in the fleet, also one that a colleague adds meanwhile', async ({
  open,
  company,
}) => {
  const present = [await company.addVehicle(), await company.addVehicle()].map(({ vin }) => vin);
  const [crossed, fresh] = [nextVin(), nextVin()];
  const page = await open(company.admin, '/data');
  await chooseCsv(page, ['VIN', ...present, 'BAD1', 'BAD2', 'BAD3', 'BAD4', crossed, fresh].join('\n'));
  await expect(page.getByText('4 rows with errors will be left out')).toBeVisible();
  await expect(page.getByText('2 vehicles already in the fleet, and not changed (rows 2, 3)')).toBeVisible();
  await expect(page.getByTestId('import-error')).toHaveCount(3);
  await screenshot(page, 'import-errors');
  await page.getByRole('button', { name: 'Show all 4 rows with errors' }).click();
  await expect(page.getByTestId('import-error')).toHaveCount(4);

  await company.addVehicle({ vin: crossed });
  await page.getByRole('button', { name: 'Add 2 vehicles' }).click();
  await expect(page.getByText('1 vehicle added')).toBeInViewport();
  await expect(
    page.getByText('3 vehicles already in the fleet, and not changed (rows 2, 3, 8)'),
  ).toBeVisible();
  await screenshot(page, 'import-done');
});

test('an import that is cut short says how many it added, and adds the rest', async ({
  open,
  company,
  server,
}) => {
  const vins = Array.from({ length: 130 }, nextVin);
  const page = await open(company.admin, '/data');
  await chooseCsv(page, ['VIN', ...vins].join('\n'));
  await server.sql(
    `alter table vehicle add constraint breaks_import check (vin <> '${vins[120]}') not valid`,
  );
  await page.getByRole('button', { name: 'Add 130 vehicles' }).click();
  await expect(page.getByText(/^The import stopped after adding some/)).toBeVisible();
  await expect(page.getByText('100 of 130 vehicles added so far')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Choose columns' })).toBeHidden();
  await screenshot(page, 'import-cut-short');

  await server.sql('alter table vehicle drop constraint breaks_import');
  await page.getByRole('button', { name: 'Add 30 more vehicles' }).click();
  await expect(page.getByText('130 vehicles added', { exact: true })).toBeVisible();
  expect(await company.admin.list('/vehicles?limit=200')).toHaveLength(130);
});

test('a preview that expired while open says so, and leads to a new one', async ({
  open,
  company,
  server,
}) => {
  const csv = `VIN\n${nextVin()}`;
  const page = await open(company.admin, '/data');
  await chooseCsv(page, csv);
  await expect(page.getByText('1 vehicle ready to add')).toBeVisible();
  await server.sql('delete from import_job where org_id = $1', [company.orgId]);
  await page.getByRole('button', { name: 'Add 1 vehicle' }).click();
  await expect(page.getByText('This preview has expired')).toBeVisible();
  await screenshot(page, 'import-expired');

  await page.getByRole('button', { name: 'Choose the file again' }).click();
  await chooseCsv(page, csv);
  await page.getByRole('button', { name: 'Add 1 vehicle' }).click();
  await expect(page.getByText('1 vehicle added')).toBeVisible();
});

test('a file that cannot be read gets its reason, and offline nothing can be sent', async ({
  open,
  company,
}) => {
  const page = await open(company.admin, '/data');
  await chooseCsv(page, 'plate,make\nAB12,Kia');
  await expect(page.getByText(/No VIN column found/)).toBeVisible();
  await screenshot(page, 'data');

  await page.context().setOffline(true);
  await expect(page.getByRole('button', { name: 'Choose CSV file' })).toBeDisabled();
  await expect(page.getByRole('button', { name: 'Export vehicles' })).toBeDisabled();
  await screenshot(page, 'data-offline');
});
