import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { transportsOf, windowAt } from '../server/testing/transports';
import { answer, button, field, shown } from './support/controls';
import { centreOf, touchDown } from './support/drag';
import { afterFirstPoll } from './support/poll';
import { DESKTOP } from './support/screens';
import { expect, test } from './support/test';

test.use({ members: ['planner', 'carrier', 'rivalCarrier'] });

const [MONDAY, WEDNESDAY, FRIDAY] = ['2031-05-05', '2031-05-07', '2031-05-09'];
const WEEK = `/planning?segment=week&day=${MONDAY}`;
const on = (day: string) => ({ window_start: `${day}T07:00:00.000Z`, window_end: `${day}T10:00:00.000Z` });

const cell = (page: Page, lane: string, day: string) => page.getByTestId(`cell-${lane}-${day}`);

async function drag(page: Page, number: string, lane: string, day: string): Promise<void> {
  await page.getByTestId(number).getByRole('button').hover();
  const { x, y } = await centreOf(cell(page, lane, day));
  await page.mouse.down();
  await page.mouse.move(x, y, { steps: 12 });
  await page.mouse.up();
}

test('at a desk, a drag gives a job another day or carrier, and asks before anyone loses it', async ({
  company,
  open,
}) => {
  const { planner, carrier, admin } = company;
  const { book, bookTrip } = transportsOf(company);
  const trip = await bookTrip(3, on(MONDAY));
  const single = await book({ ...on(MONDAY), carrier_org_id: null });
  const page = await open(planner, WEEK, DESKTOP);
  await expect(cell(page, 'Delta Haul', MONDAY)).toContainText('3 cars');
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.filter(({ impact }) => impact === 'serious' || impact === 'critical')).toEqual([]);

  await drag(page, single.number, 'Rival Freight', WEDNESDAY);
  await expect(shown(page, /moved to .*Rival Freight/)).toBeVisible();
  await expect(cell(page, 'Rival Freight', WEDNESDAY).getByTestId(single.number)).toBeVisible();
  expect(await planner.get(`/transports/${single.id}`)).toMatchObject({
    ...on(WEDNESDAY),
    status: 'scheduled',
    carrier_name: 'Rival Freight',
  });

  await drag(page, trip.number, 'Rival Freight', FRIDAY);
  await expect(page.getByRole('dialog').last()).toContainText('Delta Haul is told that the job is withdrawn');
  await answer(page, 'Cancel');
  await expect(cell(page, 'Delta Haul', MONDAY).getByTestId(trip.number)).toBeVisible();

  await carrier.post(`/trips/${trip.id}/confirm`, {});
  await drag(page, trip.number, 'Delta Haul', FRIDAY);
  await expect(shown(page, /has just been changed/)).toBeVisible();
  await expect(cell(page, 'Delta Haul', MONDAY).getByTestId(trip.number)).toBeVisible();
  await page.reload();
  await drag(page, trip.number, 'Delta Haul', FRIDAY);
  await expect(page.getByRole('dialog').last()).toContainText('Delta Haul has to confirm it again');
  await answer(page, 'Move');
  await expect(shown(page, new RegExp(`${trip.number} moved to`))).toBeVisible();
  expect(await planner.get(`/trips/${trip.id}`)).toMatchObject({
    ...on(FRIDAY),
    car_count: 3,
    awaits_confirmation: true,
  });

  await button(page, 'Show all carriers and own drivers').click();
  await drag(page, single.number, admin.user.name, WEDNESDAY);
  await answer(page, 'Move');
  await expect
    .poll(() => planner.get(`/transports/${single.id}`))
    .toMatchObject({ carrier_org_id: null, driver_user_id: admin.user.id, flags: [] });

  await button(page, 'Book for Delta Haul, Wed 7 May').click();
  await expect(field(page, 'Carrier')).toHaveValue(carrier.user.org_id);
  await expect(field(page, 'Earliest')).toHaveValue(new RegExp(`^${WEDNESDAY}`));
});

test('on a tablet, a finger drags a job sideways, and moves none by scrolling', async ({ company, open }) => {
  const job = await transportsOf(company).book({ ...on(MONDAY), carrier_org_id: null });
  const page = await open(company.planner, WEEK, { ...DESKTOP, hasTouch: true });
  const chip = page.getByTestId(job.number);
  const start = await centreOf(chip);
  const target = await centreOf(cell(page, 'Delta Haul', WEDNESDAY));

  const scroll = await touchDown(page, start);
  await scroll.slideTo(start.x, target.y);
  await scroll.lift();

  const finger = await touchDown(page, start);
  await finger.slideTo(target.x);
  await finger.slideTo(target.x, target.y);
  await finger.lift();
  await expect(shown(page, /moved to .*Delta Haul/)).toBeVisible();
  expect(await company.planner.get(`/transports/${job.id}`)).toMatchObject({
    ...on(WEDNESDAY),
    version: job.version + 1,
  });

  await expect(cell(page, 'Delta Haul', WEDNESDAY).getByTestId(job.number)).toBeVisible();
  const press = await touchDown(page, await centreOf(chip));
  await expect(button(page, '9 May 2031')).toBeVisible();
  await press.lift();
  await button(page, '9 May 2031').click();
  await button(page, 'Move').click();
  await expect(cell(page, 'Delta Haul', FRIDAY).getByTestId(job.number)).toBeVisible();
});

test('a full week loads in one call and fits a desk, with the flagged jobs in front', async ({
  company,
  open,
}) => {
  const { book } = transportsOf(company);
  const jobs = await Promise.all(Array.from({ length: 14 }, () => book(on(MONDAY))));
  const troubled = await book({ ...on(MONDAY), window_start: `${MONDAY}T09:00:00Z` });
  await company.carrier.post(`/transports/${troubled.id}/problems`, { kind: 'wont_start' });
  const page = await open(company.planner, '/more', DESKTOP);
  await afterFirstPoll(page);
  const asked: string[] = [];
  page.on('request', (request) => asked.push(new URL(request.url()).pathname));
  await page.goto(`/app${WEEK}`);
  const monday = cell(page, 'Delta Haul', MONDAY);
  await expect(monday.getByTestId(troubled.number)).toBeVisible();
  await monday.getByRole('button', { name: /15 cars · Show \d+ more/ }).click();
  await expect(monday.getByTestId(/^TR-/)).toHaveCount(jobs.length + 1);
  expect(await page.getByTestId('week-grid').evaluate((grid) => grid.scrollWidth - grid.clientWidth)).toBe(0);
  expect(asked.filter((path) => /^\/(board|trips|transports(?!\/places))/.test(path))).toEqual([
    '/transports/week',
  ]);

  await monday.getByTestId(troubled.number).click();
  await expect(page).toHaveURL(new RegExp(troubled.id));
});

test('on a phone, "Move to…" takes a trip to Friday in three taps', async ({ company, open }) => {
  const trip = await transportsOf(company).bookTrip(2, on(MONDAY));
  const page = await open(company.planner, WEEK);
  await button(page, `Move ${trip.number} to…`).click();
  await button(page, '9 May 2031').click();
  await button(page, 'Move').click();
  await expect(shown(page, 'Nothing starts on Monday')).toBeVisible();
  await page.getByRole('tab', { name: 'Friday 9 May · 2 cars' }).click();
  await expect(page.getByTestId(trip.number)).toBeVisible();
  expect(await company.planner.get(`/trips/${trip.id}`)).toMatchObject(on(FRIDAY));
});

test('each figure of punctuality opens its list, where a late delivery says by how much', async ({
  company,
  open,
}) => {
  const { book } = transportsOf(company);
  const [early, late] = [
    await book({ status: 'delivered' }),
    await book({ status: 'delivered', ...windowAt(-6) }),
  ];
  const own = await book({ status: 'delivered', carrier_org_id: null });
  const page = await open(company.planner, '/planning?segment=punctuality');
  const listed = page.getByTestId(/^TR-/).filter({ visible: true });
  await button(page, 'Last 7 days').click();
  await expect(page.getByTestId('punctuality-Delta Haul')).toContainText('50% on time');

  for (const [figure, text] of [
    ['Delta Haul: 1 late', `Delivered late.*${late.number}.*Arrived 3 h late`],
    ['Delta Haul: 1 on time', `Delivered(?! late).*${early.number}`],
    ['Own drivers: 1 delivered', own.number],
  ]) {
    await button(page, figure).click();
    await expect(listed).toHaveText([new RegExp(text)]);
    await page.getByRole('tab', { name: 'Punctuality' }).click();
    await expect(button(page, 'Last 7 days')).toHaveAttribute('aria-pressed', 'true');
  }
});
