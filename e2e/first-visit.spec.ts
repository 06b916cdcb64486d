import { gzipSync } from 'node:zlib';
import { PASSWORD } from '../server/testing/client';
import { button, fill, shown } from './support/controls';
import { screenshot } from './support/screens';
import { expect, test } from './support/test';

test.use({ members: [] });

const SCREENS_SCRIPT = '**/router-*.js';

test('our mark shows before any script has come', async ({ page }) => {
  await page.route('**/*.js', () => undefined);
  await page.goto('/app/', { waitUntil: 'commit' });
  await expect(page.getByRole('progressbar', { name: 'Loading Yardline' })).toBeVisible();
});

test('the sign-in needs only a small script, and the screens follow it', async ({ page, company }) => {
  const scripts: Promise<Buffer>[] = [];
  page.on('response', (response) => response.url().endsWith('.js') && scripts.push(response.body()));
  let release = () => {};
  const held = new Promise<void>((resolve) => (release = resolve));
  await page.route(SCREENS_SCRIPT, (route) => held.then(() => route.continue()));
  await page.goto('/app/', { waitUntil: 'commit' });
  await fill(page, { 'E-mail': company.admin.user.email, Password: PASSWORD });
  await expect(page.getByRole('progressbar')).toBeHidden();
  await screenshot(page, 'first-sign-in');
  // One import of the router, a picker or a sheet from the sign-in or the store would break this.
  expect(gzipSync(Buffer.concat(await Promise.all(scripts))).length).toBeLessThan(400_000);

  await button(page, 'Sign in').click();
  await expect(page.getByRole('progressbar', { name: 'Loading Yardline' })).toBeVisible();
  await screenshot(page, 'splash');
  release();
  await expect(shown(page, 'Transports today')).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading Yardline' })).toBeHidden();
});

test('a first visit that loses its signal says so, and goes on afterwards', async ({ page, company }) => {
  await page.route(SCREENS_SCRIPT, (route) => route.abort());
  await page.goto('/app/');
  await fill(page, { 'E-mail': company.admin.user.email, Password: PASSWORD });
  await button(page, 'Sign in').click();
  await expect(shown(page, 'Yardline did not finish loading')).toBeVisible();
  await page.unroute(SCREENS_SCRIPT);
  await button(page, 'Try again').click();
  await expect(shown(page, 'Transports today')).toBeVisible();
});
