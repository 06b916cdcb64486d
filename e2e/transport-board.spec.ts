import { dayIn } from '@yardline/domain/time';
import { transportsOf, windowAt } from '../server/testing/transports';
import { answer, button, field, fromMenu, shown } from './support/controls';
import { pollNow } from './support/poll';
import { DESKTOP } from './support/screens';
import { expect, test } from './support/test';

test.use({ members: ['planner', 'carrier', 'rivalCarrier'] });

const listed = (page) => page.getByTestId(/^TR(IP)?-/).filter({ visible: true });

test('Home’s count opens today, and each flag gives its reason', async ({ company, open }) => {
  const { book } = transportsOf(company);
  const moving = await book({ status: 'in_transit' });
  const late = await book({ ...windowAt(-60), carrier_org_id: null });
  const soon = await book(windowAt(72));
  const page = await open(company.planner);
  await page.getByRole('button', { name: /Transports today/ }).click();
  await expect(listed(page)).toHaveText([new RegExp(moving.number)]);

  await page.getByRole('button', { name: 'Needs attention' }).click();
  await expect(listed(page)).toHaveText([/Late: not loaded.*No carrier yet/]);
  await company.planner.patch(`/transports/${soon.id}`, windowAt(5));
  await company.carrier.post(`/transports/${moving.id}/problems`, { kind: 'other', note: 'Flat tyre' });
  await pollNow(page);
  await expect(listed(page)).toHaveText([/Late/, /Not confirmed/, /Flat tyre/]);

  await page.getByRole('searchbox').filter({ visible: true }).fill(late.number);
  await expect(listed(page)).toHaveCount(1);

  await button(page, 'Home').click();
  await page.getByRole('button', { name: /Transports today/ }).click();
  await expect(page.getByTestId(moving.number)).toBeVisible();
  await expect(page.getByPlaceholder('Car, place, carrier, driver')).toHaveValue('');
});

test('Home has the worst first with its next step, and the board’s view outlasts a reload', async ({
  company,
  open,
}) => {
  const { book, bookTrip } = transportsOf(company);
  const unconfirmed = await book(windowAt(2));
  const late = await book({
    ...windowAt(-9),
    status: 'scheduled',
    from_address: `${'Long road '.repeat(18)}1`,
  });
  const moving = await book({ status: 'in_transit' });
  const trip = await bookTrip(2);
  await company.carrier.post(`/transports/${trip.transports[1].id}/problems`, { kind: 'wont_start' });
  const page = await open(company.planner);
  const urgent = page.getByTestId(/^attention-/);
  await expect(urgent).toHaveText([
    /Won't start.*Resolve/,
    /Late: not loaded.*Reschedule/,
    /Not confirmed.*Confirm/,
  ]);
  await expect(urgent.nth(1).getByText('North Yard', { exact: true })).toBeInViewport({ ratio: 1 });
  await button(page, `Resolve ${trip.number}`).click();
  await button(page, 'Mark resolved').click();
  await button(page, `Confirm ${unconfirmed.number}`).click();
  await expect(urgent).toHaveCount(1);

  await button(page, 'Late 1').click();
  await expect(listed(page)).toHaveText([new RegExp(late.number)]);
  await button(page, 'In transit 1').click();
  await page.getByRole('tab', { name: 'Fleet' }).click();
  await page.getByRole('tab', { name: 'Planning' }).click();
  await page.reload();
  await expect(listed(page)).toHaveText([new RegExp(moving.number)]);
  await expect(button(page, 'In transit 1')).toHaveAttribute('aria-pressed', 'true');
  await expect(button(page, 'In transit 1')).toBeInViewport({ ratio: 1 });

  await page.getByRole('searchbox').fill('Rival Fre');
  await expect(shown(page, 'No transport matches')).toBeVisible();
  await page.getByRole('searchbox').fill('Delta Ha');
  await expect(listed(page)).toHaveCount(1);
});

test('transports are grouped into a trip, which is one row and changes as one', async ({ company, open }) => {
  const { book } = transportsOf(company);
  const cars = [await book({ status: 'scheduled' }), await book({ status: 'scheduled' })];
  const rivals = await book({ status: 'scheduled', carrier_org_id: company.rivalCarrier.user.org_id });
  const page = await open(company.planner, '/planning', DESKTOP);
  const tick = ({ number }) => page.getByRole('checkbox', { name: `Select ${number}` });
  for (const car of cars) await tick(car).click();
  await button(page, 'Make a trip').click();
  await button(page, 'Group 2 transports').click();
  await expect(listed(page)).toHaveText([/TRIP-\d+2 cars/, new RegExp(rivals.number)]);
  const [{ trip }] = await company.planner.list('/board?open=true');

  for (const job of [trip, rivals]) await tick(job).click();
  await button(page, 'Add to trip').click();
  await button(page, 'Add 1 transport').click();
  await expect(page.getByRole('dialog').last()).toContainText('withdrawn from Rival Freight');
  await answer(page, 'Group anyway');
  await expect(listed(page)).toHaveText([/3 cars/]);

  await button(page, `Show cars of ${trip.number}`).click();
  await tick(cars[0]).click();
  await expect(tick(trip)).toHaveAttribute('aria-checked', 'mixed');
  await button(page, 'Load selected').click();
  await button(page, 'Load 1 transport').click();
  await button(page, 'Done').click();
  await expect(page.getByTestId(trip.number)).toContainText('1 of 3 loaded');

  for (const car of [...cars, rivals]) await tick(car).click();
  await expect(shown(page, '1 trip selected')).toBeVisible();
  await button(page, 'Cancel selected').click();
  await expect(shown(page, /1 vehicle on the road/)).toBeVisible();
  await company.carrier.patch(`/transports/${cars[1].id}`, { status: 'in_transit' });
  await button(page, 'Cancel 1 trip').click();
  await expect(page.getByTestId(`result-${trip.number}`)).toContainText('Skipped');
  await button(page, 'Done').click();
  await button(page, 'Cancel selected').click();
  await expect(shown(page, /2 vehicles on the road/)).toBeVisible();
  await button(page, 'Cancel 1 trip').click();
  await expect(page.getByRole('heading', { name: 'Cancelled 1 of 1' })).toBeVisible();
  expect(await company.planner.list('/transports?open=true')).toEqual([]);
});

test('a change to several says what it left as it was, and asks about an overlap', async ({
  company,
  open,
}) => {
  const { book } = transportsOf(company);
  const [declined, requested, loaded] = [
    await book({ status: 'scheduled' }),
    await book(),
    await book({ status: 'in_transit' }),
  ];
  await company.carrier.post(`/transports/${declined.id}/decline`, { reason: 'No truck' });
  const other = await book({ vehicle_id: requested.vehicle_id, ...windowAt(96) });
  const page = await open(company.planner, '/planning', DESKTOP);
  const result = ({ number }) => page.getByTestId(`result-${number}`);
  async function change(
    deed: string,
    jobs: { number: string }[],
    choose = async (): Promise<unknown> => undefined,
  ) {
    for (const { number } of jobs) await page.getByRole('checkbox', { name: `Select ${number}` }).click();
    await button(page, `${deed} selected`).click();
    await choose();
    await button(page, `${deed} 2 transports`).click();
    await expect(page.getByRole('heading', { name: / 1 of 2$/ })).toBeVisible();
  }

  await change('Schedule', [declined, requested]);
  await expect(result(declined)).toContainText('Not changed: it still needs a carrier');
  await button(page, 'Done').click();
  await change('Load', [loaded, requested]);
  await expect(result(loaded)).toContainText(/Already loaded.*That time stays/);
  await button(page, 'Done').click();
  const day = dayIn(other.timezone, other.window_start);
  await change('Reschedule', [declined, requested], () => field(page, 'Day').fill(day));
  await expect(result(requested)).toContainText(`already booked on ${other.number}`);
  await button(page, 'Reschedule 1 transport anyway').click();
  await expect(page.getByRole('heading', { name: 'Rescheduled 2 of 2' })).toBeVisible();
  const moved = await company.planner.get(`/transports/${requested.id}`);
  expect(dayIn(moved.timezone, moved.window_start)).toBe(day);
});

test('the filter sheet narrows the board', async ({ company, open }) => {
  const { book } = transportsOf(company);
  await book();
  const theirs = await book({ carrier_org_id: company.rivalCarrier.user.org_id });
  const page = await open(company.planner, '/planning');
  await button(page, 'Filter').click();
  await field(page, 'Carrier').selectOption({ label: 'Rival Freight' });
  await button(page, 'Apply').click();
  await expect(listed(page)).toHaveText([new RegExp(theirs.number)]);
  await button(page, 'Remove Rival Freight').click();
  await expect(listed(page)).toHaveCount(2);
});

test('several are loaded at once, with a result for each', async ({ company, open }) => {
  const { book } = transportsOf(company);
  const [ready, unscheduled] = [await book({ status: 'scheduled' }), await book()];
  const page = await open(company.planner, '/planning', DESKTOP);
  for (const { number } of [ready, unscheduled])
    await page.getByRole('checkbox', { name: `Select ${number}` }).click();
  await button(page, 'Load selected').click();
  await button(page, 'Load 2 transports').click();

  await expect(page.getByRole('heading', { name: 'Loaded 1 of 2' })).toBeVisible();
  await expect(page.getByTestId(`result-${unscheduled.number}`)).toContainText('requested');
  await button(page, 'Done').click();
  await expect(page.getByTestId(ready.number)).toContainText('In transit');
  await expect(page.getByRole('checkbox', { name: `Select ${unscheduled.number}` })).toBeChecked();
});

test('a change to several spares the one that a colleague has just edited', async ({ company, open }) => {
  const { book } = transportsOf(company);
  const [confirmed, edited] = [await book({ status: 'scheduled' }), await book()];
  const page = await open(company.planner, '/planning', DESKTOP);
  async function reassign(count: string, meanwhile = async () => {}) {
    await button(page, 'Reassign selected').click();
    await field(page, 'Carrier').selectOption({ label: 'Own driver' });
    await meanwhile();
    await button(page, `Reassign ${count}`).click();
  }
  for (const { number } of [confirmed, edited])
    await page.getByRole('checkbox', { name: `Select ${number}` }).click();
  await reassign('2 transports', async () => {
    await company.carrier.post(`/transports/${confirmed.id}/confirm`);
    await company.admin.patch(`/transports/${edited.id}`, {
      carrier_org_id: company.rivalCarrier.user.org_id,
    });
    await pollNow(page);
    await expect(page.getByTestId(edited.number)).toContainText('Rival Freight');
  });

  await expect(page.getByRole('heading', { name: 'Reassigned 1 of 2' })).toBeVisible();
  await expect(page.getByTestId(`result-${edited.number}`)).toContainText('Delta Haul → Rival Freight');
  expect((await company.planner.get(`/transports/${edited.id}`)).carrier_name).toBe('Rival Freight');
  await button(page, 'Done').click();
  await reassign('1 transport');
  await expect(page.getByRole('heading', { name: 'Reassigned 1 of 1' })).toBeVisible();
});

test('a change to several counts as made when it is sent again after its answer was lost', async ({
  company,
  open,
}) => {
  const { book } = transportsOf(company);
  const both = [await book({ status: 'scheduled' }), await book({ status: 'scheduled' })];
  const page = await open(company.planner, '/planning', DESKTOP);
  async function sendTwice(deed: string, choose = async (): Promise<unknown> => undefined) {
    for (const { number } of both) await page.getByRole('checkbox', { name: `Select ${number}` }).click();
    await button(page, `${deed} selected`).click();
    await choose();
    await page.route('**/transports/bulk', (route) => route.fetch().then(() => route.abort()), { times: 1 });
    await button(page, `${deed} 2 transports`).click();
    await expect(shown(page, /cannot be reached/)).toBeVisible();
    await button(page, `${deed} 2 transports`).click();
  }

  await sendTwice('Reassign', () => field(page, 'Carrier').selectOption({ label: 'Rival Freight' }));
  await expect(page.getByRole('heading', { name: 'Reassigned 2 of 2' })).toBeVisible();
  await button(page, 'Done').click();
  await sendTwice('Load');
  await expect(page.getByRole('heading', { name: 'Loaded 2 of 2' })).toBeVisible();

  const trip = await transportsOf(company).bookTrip(2);
  await page.reload();
  await page.getByRole('checkbox', { name: `Select ${trip.number}` }).click();
  await button(page, 'Reschedule selected').click();
  await field(page, 'Day').fill('2020-06-01');
  await expect(shown(page, /^The window ended .* ago/)).toBeVisible();
  await button(page, 'Tomorrow').click();
  await page.route(
    `**/trips/${trip.id}`,
    async (route) => {
      await route.fetch();
      await route.continue();
    },
    { times: 1 },
  );
  await button(page, 'Reschedule 1 trip').click();
  await expect(page.getByTestId(`result-${trip.number}`)).toContainText('Already planned');
});

test('at a desk, nothing floats over the rows, and a mouse reaches the recent places', async ({
  company,
  open,
}) => {
  const { book } = transportsOf(company);
  for (const street of ['Stationsplein 3, Arnhem', 'Industrieweg 77, Deventer', 'Kerkstraat 5, Apeldoorn'])
    await book({ from_address: street });
  const page = await open(company.planner, '/planning', DESKTOP);
  const row = (await listed(page).first().boundingBox())!;
  expect((await button(page, 'Book a transport').boundingBox())!.y).toBeLessThan(row.y);
  await button(page, 'Book a transport').click();
  await expect(page.getByRole('button', { name: /Stationsplein/ }).first()).toBeInViewport({ ratio: 1 });
});

test('a planner reschedules and cancels, and an admin deletes what has ended', async ({ company, open }) => {
  const { id, number } = await transportsOf(company).book({ status: 'scheduled' });
  const page = await open(company.admin, `/transports/${id}`);
  await page.getByRole('button', { name: /^Window/ }).click();
  await button(page, 'Tomorrow morning').click();
  await button(page, 'Save window').click();
  await expect(page.getByTestId('timeline')).toContainText(/Window: .* → /);

  await fromMenu(page, 'Cancel transport');
  await field(page, 'Reason (optional)').fill('Sold elsewhere');
  await button(page, `Cancel ${number}`).click();
  await expect(page.getByTestId('progress')).toContainText('Sold elsewhere');
  await fromMenu(page, 'Delete');
  await answer(page, 'Delete');
  await expect(shown(page, `${number} deleted`)).toBeVisible();
  expect(await company.planner.list('/transports')).toEqual([]);
});
