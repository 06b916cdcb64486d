import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { PASSWORD, type Client } from '../../server/testing/client';
import type { Company } from '../../server/testing/company';
import { startTestServer, type TestServer } from '../../server/testing/server';
import { watchFaults } from './faults';
import { watchPolls } from './poll';

interface Fixtures {
  /** A new organisation with an empty fleet, its staff and its partners, each an API client. */
  company: Company;
  /** Signs a user in, in a browser of their own, and goes to a route of the app such as `/fleet`. */
  open: (user: Client, route?: string, options?: BrowserContextOptions) => Promise<Page>;
  /** A browser of its own with nobody signed in. The `page` fixture is one too. */
  newPage: (options?: BrowserContextOptions) => Promise<Page>;
  /** Whatever is in here when a test ends fails it. */
  faults: string[];
}

export async function signIn(page: Page, email: string, password = PASSWORD): Promise<void> {
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(page.getByRole('tablist').first()).toBeVisible();
}

export const test = base.extend<Fixtures, { server: TestServer }>({
  server: [
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.close();
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  baseURL: ({ server }, provide) => provide(server.url),

  company: async ({ server }, provide) => provide(await server.addCompany()),

  faults: async ({}, provide) => {
    const faults: string[] = [];
    await provide(faults);
    expect(faults).toEqual([]);
  },

  newPage: async ({ browser, server, faults }, provide) => {
    await provide(async (options) => {
      const context = await browser.newContext(options);
      watchFaults(context, server.url, (fault) => faults.push(fault));
      await watchPolls(context);
      return context.newPage();
    });
    await Promise.all(browser.contexts().map((context) => context.close()));
  },

  page: async ({ newPage }, provide) => provide(await newPage()),

  context: ({ page }, provide) => provide(page.context()),

  open: ({ newPage }, provide) =>
    provide(async ({ user }, route, options) => {
      const page = await newPage(options);
      await page.goto('/app/');
      await signIn(page, user.email);
      if (route) await page.goto(`/app${route}`);
      return page;
    }),
});

export { expect };
