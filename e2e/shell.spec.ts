import type { Locator } from '@playwright/test';
import { PASSWORD } from '../server/testing/client';
import { answer, button, field, fill, shown } from './support/controls';
import { pollNow } from './support/poll';
import { expect, signIn, test } from './support/test';

test.use({ members: ['planner'] });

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

test('a link opened with a session that has run out leads to its record too', async ({
  company,
  open,
  server,
}) => {
  const { id } = await company.addVehicle({ plate: 'LINKED2' });
  const { user } = company.planner;
  const page = await open(company.planner);
  await page.goto('about:blank');
  await server.sql('delete from session where user_id = $1', [user.id]);
  await page.goto(`/app/transports/new?vehicle=${id}`);
  await expect(shown(page, /You were signed out/)).toBeVisible();
  await fill(page, { 'E-mail': user.email, Password: PASSWORD });
  await button(page, 'Sign in').click();
  await expect(shown(page, 'LINKED2').first()).toBeVisible();
  await expect(page).toHaveURL(`/app/transports/new?vehicle=${id}`);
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

test('a toast covers neither the content nor the way back', async ({ open, company }) => {
  const { id } = await company.addVehicle();
  await company.planner.post('/subscriptions', { target_type: 'vehicle', target_id: id });
  const page = await open(company.planner, '/fleet');
  const search = (await page.getByRole('searchbox').boundingBox())!;
  const home = (await button(page, 'Home').boundingBox())!;
  await company.admin.patch(`/vehicles/${id}`, { status: 'in_stock' });
  await pollNow(page);
  const toast = (await page.getByRole('alert').boundingBox())!;
  expect(toast.y + toast.height).toBeLessThanOrEqual(search.y + 2);
  expect(toast.x).toBeGreaterThanOrEqual(home.x + home.width);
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
