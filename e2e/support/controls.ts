import type { Locator, Page } from '@playwright/test';

// Earlier screens stay hidden in the page, so these look only at what is visible.

export const button = (scope: Page | Locator, name: string) =>
  scope.getByRole('button', { name, exact: true });

export const field = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });

export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

export async function fill(page: Page, values: Record<string, string>): Promise<void> {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
}

/** Presses a button in the dialog that is open. */
export async function answer(page: Page, name: string): Promise<void> {
  await button(page.getByRole('dialog').last(), name).click();
}

/** Copies the link that the app has just made, as its sender would. */
export async function copyLink(page: Page): Promise<string> {
  await button(page, 'Copy').click();
  await button(page, 'Copied').waitFor();
  const link = await page.evaluate(() => navigator.clipboard.readText());
  await button(page, 'Close').click();
  return link;
}

/** Chooses from the menu of a transport's or trip's screen. */
export async function fromMenu(page: Page, name: string): Promise<void> {
  await button(page, 'More actions').click();
  await answer(page, name);
}
