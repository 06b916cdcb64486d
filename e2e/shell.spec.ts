import type { Locator } from '@playwright/test';
import { PASSWORD } from '../server/testing/client';
import { answer, button, field, fill, shown } from './support/controls';
import { pollNow } from './support/poll';
import { expect, signIn, test } from './support/test';

test('a link opened while signed out leads to its record, once', async ({ company, page }) => {
  const { id } = await company.addVehicle({ plate: 'LINKED1' });
  await page.goto(`/app/vehicles/${id}`);
  await fill(page, { 'E-mail': company.admin.user.email, Password: PASSWORD });
  await button(page, 'Sign in').click();
  await expect(shown(page, 'LINKED1').first()).toBeVisible();
  await expect(page).toHaveURL(`/app/vehicles/${id}`);

  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: /^Settings/ }).click();
  await button(page, 'Sign out').click();
  await signIn(page, company.planner.user.email);
  await expect(shown(page, 'Transports today')).toBeVisible();
});

test('a toast stands over an open sheet, and outlasts it', async ({ open, company }) => {
  const { id } = await company.addVehicle();
  await company.planner.post('/subscriptions', { target_type: 'vehicle', target_id: id });
  const page = await open(company.planner, '/fleet');
  await page.getByRole('button', { name: /^Filter/ }).click();
  await company.admin.patch(`/vehicles/${id}`, { status: 'in_stock' });
  await pollNow(page);
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(1);
  await answer(page, 'Close');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('alert')).toBeVisible();
});

test("tabs, selects and dates use the text's font", async ({ open, company }) => {
  const page = await open(company.admin);
  const fontOf = (locator: Locator) => locator.evaluate((element) => getComputedStyle(element).fontFamily);
  const font = await fontOf(shown(page, 'Transports today'));
  expect(await fontOf(page.getByRole('tab').getByText('Fleet'))).toBe(font);
  await page.goto('/app/work-orders/new');
  expect(await fontOf(page.locator('select').first())).toBe(font);
  expect(await fontOf(field(page, 'Due date'))).toBe(font);
});
