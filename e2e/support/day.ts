import type { Page } from '@playwright/test';
import { PASSWORD } from '../../server/testing/client';
import { button, copyLink, fill, shown } from './controls';
import { expect } from './test';

// These navigate by taps only. Opening an address reloads the app, which would hide an out-of-date screen.

async function leaveDetails(page: Page): Promise<void> {
  const more = page.getByRole('tab', { name: 'More' });
  await expect(async () => {
    if (await button(page, 'Back').isVisible()) await button(page, 'Back').click({ timeout: 2000 });
    await expect(more).toBeVisible({ timeout: 500 });
  }).toPass({ intervals: [0], timeout: 30_000 });
}

/** Goes back to the tabs and opens one. Home is a tab for partners and a header button for staff. */
export async function goTo(page: Page, tab: string, menuItem?: string): Promise<void> {
  await leaveDetails(page);
  await page.getByRole('tab', { name: tab }).or(button(page, tab)).first().click();
  if (menuItem) await button(page, menuItem).click();
}

export async function openVehicle(page: Page, plate: string): Promise<void> {
  await goTo(page, 'Fleet');
  await page.getByRole('searchbox').fill(plate);
  await page.getByRole('button', { name: plate }).click();
}

/** The card of the transport, order, quote or invoice that shows this text. */
export const card = (page: Page, text: string) =>
  page
    .getByTestId(/^[A-Z]{1,2}-\d+$/)
    .filter({ hasText: text, visible: true })
    .and(page.locator(':not([aria-hidden="true"] *)'));

export const openCard = (page: Page, text: string) => card(page, text).getByRole('button').first().click();

/** Sends the invite whose sheet is filled in, and accepts it on the invited person's page. */
export async function join(admin: Page, invited: Page, name: string): Promise<void> {
  await button(admin, 'Create invite').click();
  await invited.goto(await copyLink(admin));
  await fill(invited, { 'Your name': name, Password: PASSWORD });
  await button(invited, 'Create account').click();
  await expect(shown(invited, 'Yardline')).toBeVisible();
  await expect(invited.getByRole('tab', { name: 'More' })).toBeVisible();
}
