import type { Page } from '@playwright/test';
import { addPhoto } from '../server/testing/inspections';
import { transportsOf } from '../server/testing/transports';
import { pollNow } from './support/poll';
import { expect, test } from './support/test';

test.use({ members: ['planner', 'carrier'] });

const openTab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true }).click();

test('screens that were seen before show while the server has not answered', async ({ open, company }) => {
  const { id } = await company.addVehicle({ plate: 'CACHED1' });
  const { number } = await company.planner.post('/transports', {
    type: 'pickup',
    vehicle_id: id,
    from_address: 'Havenkade 1, Breda',
    to_location_id: company.north.id,
    window_start: new Date().toISOString(),
    window_end: new Date(Date.now() + 3_600_000).toISOString(),
  });
  const page = await open(company.planner);
  async function visit() {
    await openTab(page, 'Fleet');
    await expect(page.getByRole('button', { name: /CACHED1/ })).toBeVisible();
    await openTab(page, 'Planning');
    await expect(page.getByTestId(number)).toBeVisible();
  }
  await visit();
  await page.waitForFunction(() => localStorage.getItem('yardline.cache')?.includes('board('));

  const unanswered: string[] = [];
  await page.route(
    ({ pathname }) => !pathname.startsWith('/app/'),
    (route) => void unanswered.push(new URL(route.request().url()).pathname),
  );
  await page.goto('/app/');
  await visit();
  expect(unanswered).toEqual(expect.arrayContaining(['/vehicles', '/board']));
});

test('lists load thumbnails only', async ({ open, company }) => {
  const { id } = await company.addVehicle({ plate: 'PHOTO1' });
  await addPhoto(company.admin, id);
  const page = await open(company.admin);
  const images: string[] = [];
  page.on('request', (request) => images.push(...(/\/photos\/.+/.exec(request.url()) ?? [])));
  await openTab(page, 'Fleet');
  await expect(page.getByRole('button', { name: /PHOTO1/ }).locator('img')).toBeVisible();
  for (const name of ['Pipeline', 'Orders', 'Planning']) await openTab(page, name);
  await page.goto('/app/search?q=PHOTO1');
  await expect(page.getByRole('button', { name: /^PHOTO1/ })).toBeVisible();

  expect(images).not.toEqual([]);
  expect(images.filter((path) => !path.endsWith('/thumbnail'))).toEqual([]);
});

test('a poll leaves hidden screens alone, and they catch up on return', async ({ open, company }) => {
  const transports = transportsOf(company);
  const first = await transports.book();
  const page = await open(company.planner);
  await openTab(page, 'Planning');
  await page.getByTestId(first.number).click({ position: { x: 20, y: 20 } });
  await page.getByRole('button', { name: 'Show every step' }).click();
  await expect(page.getByTestId('timeline').getByText(company.planner.user.name).first()).toBeVisible();
  const second = await transports.book();

  const asked: string[] = [];
  page.on('request', (request) => asked.push(new URL(request.url()).pathname));
  await Promise.all([page.waitForResponse(`**/transports/${first.id}`), pollNow(page)]);
  expect(
    asked.filter((path) => ['/home', '/board', '/board/attention', '/transports/counts'].includes(path)),
  ).toEqual([]);

  await page.goBack();
  await expect(page.getByTestId(second.number)).toBeVisible();
});
