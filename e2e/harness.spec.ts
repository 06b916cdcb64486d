import { pollNow } from './support/poll';
import { screenshot } from './support/screens';
import { countTaps } from './support/taps';
import { expect, test } from './support/test';

test.use({ members: ['employee', 'carrier'] });

test('each user gets a browser of their own, and stays signed in over a reload', async ({
  open,
  company,
}) => {
  await company.addVehicle({ plate: 'YL-123-N' });
  const north = await open(company.employee, '/fleet');
  const carrier = await open(company.carrier);
  await expect(north.getByText('YL-123-N')).toBeVisible();
  await expect(carrier.getByRole('tab', { name: 'Fleet' })).toBeHidden();
  await screenshot(north, 'fleet');
});

test('taps are counted, by finger or by mouse', async ({ page }) => {
  await page.goto('/app/');
  const taps = await countTaps(page);
  await page.getByLabel('E-mail', { exact: true }).tap();
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  expect(await taps()).toBe(2);
});

test('a 30-second poll can be fired at once, unless it was stopped', async ({ page }) => {
  await page.goto('/health');
  await page.evaluate(() => {
    setInterval(() => (document.title = 'polled'), 30_000);
    clearInterval(setInterval(() => (document.title = 'stopped'), 30_000));
  });
  await pollNow(page);
  await expect(page).toHaveTitle('polled');
});

test('an uncaught error and a request to another host are faults', async ({ page, faults }) => {
  // Answered inside the browser, so nothing is sent.
  await page.route('http://elsewhere.invalid/', (route) => route.fulfill({ body: '' }));
  await page.goto('http://elsewhere.invalid/');
  await page.evaluate(() => void Promise.reject(new Error('Dropped')));
  await expect
    .poll(() => faults)
    .toEqual(['Request to another host: http://elsewhere.invalid/', expect.stringContaining('Dropped')]);
  faults.length = 0;
});
