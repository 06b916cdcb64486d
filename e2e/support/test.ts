import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { PASSWORD, type Client } from '../../server/testing/client';
import { ALL_MEMBERS, type Company, type Member } from '../../server/testing/company';
import { startTestServer, type TestServer } from '../../server/testing/server';
import { watchFaults } from './faults';
import { watchPolls } from './poll';
import { storeSession } from './session';

interface Fixtures {
  /** The users that `company` has besides its admin. A file names those it needs with `test.use({ members })`. */
  members: Member[];
  /** A new organisation with an empty fleet, its staff and its partners, each an API client. */
  company: Company;
  /** Signs a user in through the API, in a browser of their own, and goes to a route of the app such as `/fleet`. */
  open: (user: Client, route?: string, options?: BrowserContextOptions) => Promise<Page>;
  /** A browser of its own with nobody signed in. The `page` fixture is one too. */
  newPage: (options?: BrowserContextOptions) => Promise<Page>;
  /** Whatever is in here when a test ends fails it. */
  faults: string[];
}

/** Signs in on the sign-in screen. Tests of other screens use `open`, which is quicker. */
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

  members: [ALL_MEMBERS, { option: true }],

  company: async ({ server, members }, provide) => provide(await server.addCompany({ members })),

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

  open: ({ newPage, server }, provide) =>
    provide(async ({ user }, route, options) => {
      const page = await newPage(options);
      const session = await server.anonymous.post('/auth/login', { email: user.email, password: PASSWORD });
      await storeSession(page.context(), server.url, session);
      await page.goto(`/app${route ?? '/'}`);
      if (!route) await expect(page.getByRole('tablist').first()).toBeVisible();
      return page;
    }),
});

export { expect };
