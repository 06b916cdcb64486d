import type { Page } from '@playwright/test';
import { PASSWORD, type Client } from '../server/testing/client';
import { transportsOf } from '../server/testing/transports';
import { storedQueueOf } from './outbox/stored-queue';
import { button, field, shown } from './support/controls';
import { watchFaults } from './support/faults';
import { startGateway, type Gateway } from './support/gateway';
import { enterReadings, queuedBadge, save, storedYard } from './support/inspections';
import { takePhotos } from './support/photos';
import { screenshot } from './support/screens';
import { storeSession } from './support/session';
import { leaveInBrowser } from './support/stored-entries';
import { test as base, expect, signIn } from './support/test';

const test = base.extend<{ gateway: Gateway; visit: (user: Client, route: string) => Promise<Page> }>({
  gateway: async ({ server }, provide) => {
    const gateway = await startGateway(server.url);
    await provide(gateway);
    await gateway.close();
  },
  /** Like `open`, but through the gateway, and it waits until the app is stored. */
  visit: async ({ browser, server, gateway, faults }, provide) => {
    const context = await browser.newContext({ baseURL: gateway.url });
    watchFaults(context, gateway.url, (fault) => faults.push(fault));
    await provide(async ({ user }, route) => {
      const session = await server.anonymous.post('/auth/login', { email: user.email, password: PASSWORD });
      await storeSession(context, gateway.url, session);
      const page = await context.newPage();
      await page.goto(`/app${route}`);
      await page.waitForFunction(() => navigator.serviceWorker.controller);
      return page;
    });
    await context.close();
  },
});

test.use({ members: ['planner', 'employee', 'carrier'], serviceWorkers: 'allow' });

/** Leaves the app nothing but what its service worker holds. */
async function loseNetwork(page: Page, gateway: Gateway): Promise<void> {
  gateway.cut(true);
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
}

const OFFLINE = 'Offline — changes will sync';

test('after one visit the app starts with no network, with its yard, draft and queue', async ({
  company,
  visit,
  gateway,
}) => {
  const first = await company.addVehicle({ plate: 'FIRST1', mileage_km: 1000 });
  const second = await company.addVehicle({ plate: 'SECOND2', mileage_km: 1000 });
  const page = await visit(company.employee, '/');
  await expect.poll(() => storedYard(page)).toBeTruthy();
  await loseNetwork(page, gateway);

  await page.goto(`/app/vehicles/${first.id}`);
  await expect(shown(page, OFFLINE)).toBeVisible();
  await button(page, 'Return').click();
  await button(page, 'Rest is OK').click();
  await enterReadings(page, 1200);
  await button(page, 'Add photos').click();
  await takePhotos(page, 2);
  await button(page, 'Next').click();
  await save(page);

  await page.goto(`/app/vehicles/${second.id}`);
  await button(page, 'Receive').click();
  await button(page, 'Rest is OK').click();
  await enterReadings(page, 4321);
  await page.reload();
  await expect(field(page, 'Odometer (km)')).toHaveValue('4321');

  for (const address of ['/', '/app', '/app/fleet']) {
    await page.goto(address);
    await expect(queuedBadge(page)).toBeVisible();
  }
  await expect(shown(page, 'SECOND2')).toBeVisible();
  await page.goto('/app/settings');
  await expect(shown(page, 'Ready to work offline')).toBeVisible();
  expect(await page.evaluate(() => document.fonts.ready.then(() => [...document.fonts][0]?.status))).toBe(
    'loaded',
  );

  gateway.cut(false);
  await expect.poll(() => company.admin.list(`/vehicles/${first.id}/photos`)).toHaveLength(2);
  const held = await page.evaluate(async () => {
    const requests = await Promise.all(
      (await caches.keys()).map(async (name) => (await caches.open(name)).keys()),
    );
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });
  expect(held).toContain('/app/index.html');
  expect(held.filter((path) => !/^\/app\/.+\.\w+$/.test(path))).toEqual([]);
});

test("a carrier's jobs are there after a start with no network", async ({ company, visit, gateway }) => {
  const { number } = await transportsOf(company).book({ carrier_org_id: company.carrier.user.org_id });
  const page = await visit(company.carrier, '/');
  await page.waitForFunction((text) => localStorage.getItem('yardline.cache')?.includes(text), number);
  await loseNetwork(page, gateway);
  await page.reload();
  await expect(shown(page, OFFLINE)).toBeVisible();
  await expect(page.getByTestId(number)).toBeVisible();
});

test('a new version waits for the user, and the draft outlasts it', async ({ company, visit, gateway }) => {
  const { id } = await company.addVehicle({ plate: 'DRAFT1' });
  const page = await visit(company.employee, `/vehicles/${id}`);
  await button(page, 'Receive').click();
  await button(page, 'Rest is OK').click();
  await enterReadings(page, 4321);
  const form = page.url();
  const otherTab = await page.context().newPage();
  await otherTab.goto('/app/');
  await expect(otherTab.getByRole('tablist')).toBeVisible();
  await expect(button(otherTab, 'Update')).toBeHidden();
  let loads = 0;
  page.on('load', () => loads++);

  gateway.edit('/app/index.html', (html) => html.replace('<html', '<html data-version="next"'));
  gateway.edit('/app/sw.js', (script) => script.replace(/index\.html",revision:"/, '$&next'));
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(shown(otherTab, 'A new version is ready')).toBeVisible();
  await screenshot(otherTab, 'new-version');
  await button(otherTab, 'Update').click();
  await expect(otherTab.locator('html')).toHaveAttribute('data-version', 'next');
  await expect(otherTab.getByRole('tablist')).toBeVisible();
  await expect(button(otherTab, 'Update')).toBeHidden();

  await expect(button(page, 'Update')).toBeHidden();
  await field(page, 'Odometer (km)').fill('4322');
  expect(loads).toBe(0);
  await loseNetwork(page, gateway);
  await page.goto(form);
  await expect(page.locator('html')).toHaveAttribute('data-version', 'next');
  await expect(field(page, 'Odometer (km)')).toHaveValue('4322');
});

test('a new version that arrives in part leaves the old one whole', async ({ company, visit, gateway }) => {
  const page = await visit(company.employee, '/');
  await expect.poll(() => storedYard(page)).toBeTruthy();
  gateway.edit('/app/sw.js', (script) => script.replace('icons/192.png', 'icons/gone.png'));
  const outcome = await page.evaluate(async () => {
    const registration = await navigator.serviceWorker.ready;
    await registration.update();
    const worker = registration.installing!;
    await new Promise((resolve) => worker.addEventListener('statechange', resolve));
    return worker.state;
  });
  expect(outcome).toBe('redundant');
  await loseNetwork(page, gateway);
  await page.goto('/app/settings');
  await expect(shown(page, 'Ready to work offline')).toBeVisible();
});

test('Chromium finds the app installable, and Settings passes its offer on', async ({ company, visit }) => {
  const page = await visit(company.carrier, '/settings');
  const devtools = await page.context().newCDPSession(page);
  const { installabilityErrors } = await devtools.send('Page.getInstallabilityErrors');
  // Every test runs in a private window.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  const { errors, data } = await devtools.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  for (const { src } of JSON.parse(data!).icons) await expect(await page.request.get(src)).toBeOK();

  await expect(shown(page, 'Ready to work offline')).toBeVisible();
  await expect(shown(page, /Add to Home Screen/)).toBeVisible();
  await screenshot(page, 'settings-device');
  await page.evaluate(() => {
    const prompt = async () => dispatchEvent(new Event('appinstalled'));
    dispatchEvent(Object.assign(new Event('beforeinstallprompt'), { prompt }));
  });
  await button(page, 'Install').click();
  await expect(shown(page, 'Install Yardline')).toBeHidden();
});

test('Settings says when the app could not be stored, until it is', async ({ company, browser, gateway }) => {
  gateway.edit('/app/sw.js', (script) => script.replace('icons/192.png', 'icons/gone.png'));
  const page = await browser.newPage({ baseURL: gateway.url });
  await page.goto('/app/');
  await signIn(page, company.carrier.user.email);
  await page.goto('/app/settings');
  await expect(shown(page, /Yardline could not be stored/)).toBeVisible();

  gateway.edit('/app/sw.js', (script) => script);
  await page.evaluate(() => dispatchEvent(new Event('online')));
  await expect(shown(page, 'Ready to work offline')).toBeVisible();
  await page.close();
});

test('Settings says that plain HTTP is why the app needs signal', async ({ company, browser, server }) => {
  const page = await browser.newPage({ baseURL: 'http://yard.test' });
  // Browsers trust the loopback address, so the test's server answers under another name.
  await page.route('**', async (route) => {
    const url = route.request().url().replace('http://yard.test', server.url);
    await route.fulfill({ response: await route.fetch({ url }) });
  });
  await page.goto('/app/');
  await signIn(page, company.employee.user.email);
  await page.goto('/app/settings');
  await expect(shown(page, 'Not ready to work offline')).toBeVisible();
  await expect(shown(page, /uses plain HTTP/)).toBeVisible();
  await screenshot(page, 'settings-plain-http');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.close();
});

test("photos that release 0.1 stored arrive from a browser with Safari's fault", async ({
  company,
  page,
}) => {
  // WebKit bug 319985: a file that comes straight from IndexedDB is sent without its bytes.
  await page.addInitScript(() => {
    const fromDatabase = new WeakSet();
    const result = Object.getOwnPropertyDescriptor(IDBRequest.prototype, 'result')!.get!;
    Object.defineProperty(IDBRequest.prototype, 'result', {
      get() {
        const value = result.call(this);
        if (value instanceof Blob) fromDatabase.add(value);
        return value;
      },
    });
    const { append } = FormData.prototype;
    FormData.prototype.append = function (name: string, value: any) {
      append.call(this, name, fromDatabase.has(value) ? new Blob() : value);
    };
  });
  const { texts, photoIds, vehicleId } = await storedQueueOf(company);
  await page.goto('/app/');
  await leaveInBrowser(page, { texts, photoIds });
  await signIn(page, company.employee.user.email);
  await expect
    .poll(async () => (await company.admin.list(`/vehicles/${vehicleId}/photos`)).length)
    .toBeGreaterThan(0);
});
