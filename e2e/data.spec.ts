import { readFile } from 'node:fs/promises';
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
  await expect(page.getByText('No row can be added')).toBeVisible();
  await page.getByRole('button', { name: 'Choose another file' }).click();
  await expect(page.getByRole('button', { name: 'Choose CSV file' })).toBeVisible();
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
