import type { Page } from '@playwright/test';

/** The next POST to this path reaches the server, and its answer never comes back. */
export async function loseNextAnswer(page: Page, path: string): Promise<void> {
  let isLost = false;
  await page.route(
    ({ pathname }) => pathname === path,
    async (route) => {
      if (isLost || route.request().method() !== 'POST') return route.fallback();
      isLost = true;
      await route.fetch();
      await route.abort();
    },
  );
}
