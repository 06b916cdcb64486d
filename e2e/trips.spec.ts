import type { Page } from '@playwright/test';
import { plateOrVin } from '@yardline/domain/vehicle';
import { DateTime } from 'luxon';
import type { Client } from '../server/testing/client';
import { addColleague, nextVin } from '../server/testing/company';
import { importCsv } from '../server/testing/imports';
import { pathOf, transportsOf, tripPath, windowAt } from '../server/testing/transports';
import { answer, button, field, fill, fromMenu, shown } from './support/controls';
import { loseNextAnswer } from './support/lost-answer';
import { screenshot } from './support/screens';
import { countTaps } from './support/taps';
import { expect, test } from './support/test';

test.use({ members: ['planner', 'carrier', 'rivalCarrier'] });

const row = (page: Page, label: string) =>
  page.getByRole('button', { name: new RegExp(`^${label}`) }).first();
const dialog = (page: Page) => page.getByRole('dialog').last();

/** Answers the notices that a user gets from now on. */
async function noticesFromNow(user: Client) {
  const all = () => user.list('/notifications?limit=200');
  const before = (await all()).length;
  return async () => (await all()).slice(0, (await all()).length - before).map(({ text }) => text);
}

async function type(page: Page, label: string, text: string) {
  await field(page, label).click();
  await field(page, label).fill(text);
}

test('24 imported cars go onto three trucks in at most 25 taps, with one notice', async ({
  company,
  open,
}) => {
  const rows = Array.from({ length: 24 }, (_, index) => `${nextVin()},YL-${index + 10}-N,Kia,Niro`);
  const { id } = await importCsv(company.admin, ['VIN,Plate,Make,Model', ...rows].join('\n'));
  const page = await open(company.admin, `/imports/${id}`);
  await button(page, 'Book transport').waitFor();
  const taps = await countTaps(page);
  await button(page, 'Book transport').click();
  await type(page, 'Cars per truck', '8');
  await expect(shown(page, 'This makes 3 trips of 8 cars.')).toBeVisible();
  await screenshot(page, 'booking-truckloads');
  await type(page, 'From', 'Auction, Tilburg');
  await button(page, 'Tomorrow morning').click();
  await field(page, 'Carrier').selectOption({ label: 'Delta Haul' });
  await button(page, 'Schedule').click();
  await expect(shown(page, '24 cars scheduled on 3 trucks')).toBeVisible();

  // Opening the list of carriers and choosing one are two taps that the page does not see.
  expect((await taps()) + 2).toBeLessThanOrEqual(25);
  expect((await company.admin.list('/board')).map(({ trip }) => trip.car_count)).toEqual([8, 8, 8]);
  expect(await company.carrier.list('/notifications')).toMatchObject([
    { text: expect.stringContaining('scheduled (one of 3 trucks): 8 cars') },
  ]);
  await page.goto(`/app/transports/new?import=${id}`);
  await expect(shown(page, 'Left out as booked already: 24 cars.')).toBeVisible();
});

test('a dispatcher confirms 8 cars with driver, truck and ETA in 7 taps, and a planner moves them to Friday in 5', async ({
  company,
  open,
}) => {
  const { carrier, planner } = company;
  const { book, bookTrip } = transportsOf(company);
  const driver = await addColleague(carrier, 'Dana Driver', 'external');
  const earlier = await book({ status: 'scheduled' });
  await carrier.patch(pathOf(earlier), { driver_user_id: driver.user.id, driver_phone: '555-0100 x204' });
  const trip = await bookTrip(8, {
    ...windowAt(24 * 9),
    from_contact_name: 'Gate office',
    from_contact_phone: '555-0199',
  });
  await planner.patch(pathOf(trip.transports[1]), { reference: 'Lot 4471', does_not_run: true });

  const office = await open(carrier, '/search');
  await office.getByRole('searchbox').fill(trip.number);
  await button(office, 'Clear search').waitFor();
  const [toPlanner, toDriver] = [await noticesFromNow(planner), await noticesFromNow(driver)];
  let taps = await countTaps(office);
  await office.getByTestId(trip.number).getByRole('button').first().click();
  await expect(shown(office, 'Ref. Lot 4471')).toBeVisible();
  await expect(shown(office, 'Does not run')).toBeVisible();
  await button(office, `Confirm ${trip.number}`).click();
  await button(office, 'Dana Driver').click();
  await expect(field(office, "Driver's phone")).toHaveValue('555-0100 x204');
  await type(office, 'Truck', 'Truck 12');
  await office
    .getByRole('button', { name: /^ETA at loading .*:/ })
    .first()
    .click();
  await screenshot(office, 'trip-confirm');
  await button(office, 'Confirm trip').click();
  await expect(shown(office, `${trip.number} confirmed`)).toBeVisible();
  expect(await taps()).toBeLessThanOrEqual(7);
  expect((await planner.get(tripPath(trip))).transports).toMatchObject(
    Array(8).fill({
      awaits_confirmation: false,
      driver_user_id: driver.user.id,
      truck: 'Truck 12',
      loading_eta: trip.window_start,
    }),
  );
  expect([(await toPlanner()).length, (await toDriver()).length]).toEqual([1, 1]);

  const page = await open(planner, '/notifications');
  await page.getByText(`${trip.number} confirmed`).first().waitFor();
  const toCarrier = await noticesFromNow(carrier);
  taps = await countTaps(page);
  await page.getByText(`${trip.number} confirmed`).first().click();
  await expect(page.getByTestId('timeline')).toContainText('Confirmed by Delta Haul · 8 cars');
  await screenshot(page, 'trip');
  await row(page, 'Window').click();
  await expect(dialog(page)).toContainText(
    'A new window clears the ETA, and asks Delta Haul to confirm again.',
  );
  const today = DateTime.now().setZone('Europe/Amsterdam');
  const days = (5 - today.weekday + 7) % 7 || 7;
  const friday = today.plus({ days });
  await answer(
    page,
    days === 1
      ? 'Tomorrow'
      : friday.toFormat(friday.year === today.year ? 'ccc d MMM' : 'd MMM yyyy', { locale: 'en-US' }),
  );
  await screenshot(page, 'trip-reschedule');
  await button(page, 'Save window').click();
  await expect(shown(page, `${trip.number} rescheduled`)).toBeVisible();
  expect(await taps()).toBeLessThanOrEqual(5);
  const moved = await planner.get(tripPath(trip));
  expect(DateTime.fromISO(moved.window_start, { zone: today.zone }).toISODate()).toBe(friday.toISODate());
  expect(moved.transports).toMatchObject(
    Array(8).fill({ window_start: moved.window_start, loading_eta: null }),
  );
  await expect(shown(page, 'Not confirmed yet')).toBeVisible();
  expect(await toCarrier()).toHaveLength(1);
});

test('ticked and pasted cars make a trip, and what is changed after a lost answer is applied', async ({
  company,
  open,
}) => {
  const { planner, addVehicle } = company;
  for (const plate of ['AA-111-A', 'BB-222-B', 'CC-333-C', 'DD-444-D']) await addVehicle({ plate });
  const page = await open(planner, '/fleet');
  await button(page, 'Select cars to book').click();
  for (const name of [/AA-111-A/, /BB-222-B/]) await page.getByRole('checkbox', { name }).click();
  await screenshot(page, 'fleet-ticked');
  await button(page, 'Book 2 cars').click();
  await button(page, 'Paste a list').click();
  await fill(page, { 'VINs or plates': 'cc333c;\n\nZZ-999-Z, aa-111-a' });
  await button(page, 'Find these cars').click();
  await expect(shown(page, 'Not found: ZZ-999-Z')).toBeVisible();
  await expect(shown(page, 'Vehicles (3)')).toBeVisible();
  await button(page, 'Reference and condition of AA-111-A').click();
  await fill(page, { Reference: 'Lot 7', From: 'Auction, Tilburg' });
  await screenshot(page, 'booking-pasted');
  await button(page, 'Tomorrow morning').click();
  await loseNextAnswer(page, '/transports/batch');
  await button(page, 'Request').click();
  await expect(page.getByText('The server cannot be reached')).toBeVisible();

  const [first] = await planner.list('/transports?q=BB-222-B');
  await fill(page, { Reference: 'Lot 8', From: 'Auction, Breda' });
  await page.getByRole('checkbox', { name: 'Does not run' }).click();
  await button(page, 'Remove BB-222-B').click();
  await button(page, 'Add vehicles to this route').click();
  await expect(page.getByRole('checkbox', { name: /CC-333-C/ })).toContainText('Booked on TR-');
  await screenshot(page, 'booking-picker');
  await page.getByRole('checkbox', { name: /DD-444-D/ }).click();
  await button(page, 'Done (3)').click();
  await loseNextAnswer(page, '/transports/batch');
  await button(page, 'Schedule').click();
  await expect(
    page.getByText(/^Your earlier save is booked: TR-.* does not have all your changes yet/),
  ).toBeVisible();
  await button(page, 'Remove CC-333-C').click();
  await button(page, 'Schedule').click();
  await expect(
    page.getByText(/scheduled: 2 cars\. It had arrived already.* Cancelled: TR-\d+\.$/),
  ).toBeVisible();
  const booked = await planner.list('/transports?open=true');
  const onTrip = {
    status: 'scheduled',
    from_address: 'Auction, Breda',
    trip_id: first.trip_id ?? 'a trip',
  };
  expect(booked.sort((a, b) => a.vehicle.plate.localeCompare(b.vehicle.plate))).toMatchObject([
    { ...onTrip, vehicle: { plate: 'AA-111-A' }, reference: 'Lot 8', does_not_run: true },

    { ...onTrip, vehicle: { plate: 'DD-444-D' } },
  ]);
});

test('a trip gains and loses cars, shares its status, and warns of a car that was loaded meanwhile', async ({
  company,
  open,
}) => {
  const { planner, carrier, addVehicle } = company;
  const { book, bookTrip } = transportsOf(company);
  const trip = await bookTrip(3, {
    to_location_id: null,
    to_address: 'Markt 1, Delft',
    from_location_id: company.north.id,
    type: 'delivery',
  });
  const loose = await book({
    vehicle_id: (await addVehicle({ plate: 'LOOSE1' })).id,
    carrier_org_id: company.rivalCarrier.user.org_id,
  });
  await addVehicle({ plate: 'FRESH1' });
  const page = await open(planner, tripPath(trip));
  await button(page, 'Add a car: Cars').click();
  await dialog(page)
    .getByRole('button', { name: /LOOSE1/ })
    .waitFor();
  await screenshot(page, 'trip-add-car');
  await dialog(page)
    .getByRole('button', { name: /LOOSE1/ })
    .click();
  await expect(page.getByText(`${loose.number} will be withdrawn from Rival Freight.`)).toBeVisible();
  await answer(page, 'Add it');
  await button(page, 'Take off LOOSE1').click();
  await answer(page, 'Take off');
  await expect(shown(page, `LOOSE1 taken off ${trip.number}`)).toBeVisible();
  await button(page, 'Add a car: Cars').click();
  await answer(page, 'Book a car onto this trip');
  await button(page, 'Choose a vehicle').click();
  await page.getByRole('button', { name: /FRESH1/ }).click();
  await button(page, 'Add to trip').click();
  await expect(page.getByTestId('trip-progress')).toContainText('4 cars');

  await fromMenu(page, 'Edit');
  await fill(page, { 'Notes for the driver': 'Ring twice' });
  await button(page, 'Save').click();
  await expect(shown(page, `${trip.number} saved`)).toBeVisible();
  expect((await planner.get(tripPath(trip))).transports).toMatchObject(
    Array(4).fill({ notes: 'Ring twice' }),
  );

  await fromMenu(page, 'Share status');
  await expect(page.getByText('Status copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
    /Kia Niro FRESH1 are booked to go to Markt 1, Delft\. Window: .* Carrier: Delta Haul\.$/,
  );
  const download = page.waitForEvent('download');
  await fromMenu(page, 'Share trip note');
  expect((await download).suggestedFilename()).toBe(`${trip.number}.pdf`);

  await fromMenu(page, 'Cancel trip');
  await carrier.patch(pathOf(trip.transports[0]), { status: 'in_transit' });
  await answer(page, `Cancel ${trip.number}`);
  await expect(dialog(page)).toContainText(/is on the road.*Not cancelled: .* loaded meanwhile/);
  await screenshot(page, 'trip-cancel');
  await answer(page, 'Close');
  await expect(page.getByTestId('trip-progress')).toContainText('1 of 4 loaded');
  await screenshot(page, 'trip-loading');
  await row(page, 'Carrier').click();
  await expect(dialog(page)).toContainText('is on the road. Another carrier');
  await field(page, 'Carrier').selectOption({ label: 'Own driver' });
  await field(page, 'Own driver').selectOption({ label: 'Planner' });
  await answer(page, 'Assign');
  await expect(shown(page, `${trip.number} goes to your own driver`)).toBeVisible();
  expect(await planner.get(tripPath(trip))).toMatchObject({
    carrier_org_id: null,
    driver_name: 'Planner',
    car_count: 4,
  });
  await fromMenu(page, 'Cancel trip');
  await answer(page, `Cancel ${trip.number}`);
  await expect(page.getByTestId('trip-progress')).toContainText('Cancelled');
});

test('a carrier marks a colleague as only driving, who then sets an ETA but cannot choose the driver', async ({
  company,
  open,
}) => {
  const { carrier } = company;
  const driver = await addColleague(carrier, 'Dana Driver', 'external');
  const trip = await transportsOf(company).bookTrip(2);
  await carrier.post(tripPath(trip, 'confirm'), { driver_user_id: driver.user.id });
  const office = await open(carrier, '/users');
  await office.getByRole('button', { name: /^Edit.*Dana Driver/ }).click();
  await office.getByRole('switch', { name: 'Drives only' }).click();
  await answer(office, 'Save');
  await expect.poll(() => carrier.get(`/users/${driver.user.id}`)).toMatchObject({ drives_only: true });

  const page = await open(driver, tripPath(trip));
  await row(page, 'Driver').waitFor();
  await screenshot(page, 'trip-driver');
  await row(page, 'Driver').click();
  await expect(field(page, 'Truck')).toBeVisible();
  await expect(field(page, 'Driver')).toHaveCount(0);
  await dialog(page)
    .getByRole('button', { name: /^ETA (?!at loading).*:/ })
    .last()
    .click();
  await answer(page, 'Save');
  await expect(shown(page, `${trip.number} updated`)).toBeVisible();
  expect((await carrier.get(tripPath(trip))).stops).toMatchObject([
    { eta: null },
    { eta: expect.any(String) },
  ]);
});

test('a booking offers the latest carrier first, and a trip stays readable offline but cannot be changed', async ({
  company,
  open,
}) => {
  const { planner, rivalCarrier } = company;
  const { book, bookTrip } = transportsOf(company);
  await book();
  const trip = await bookTrip(3, { carrier_org_id: rivalCarrier.user.org_id });
  const [gone, kept] = trip.transports;
  await planner.patch(tripPath(trip), { remove_transport_ids: [gone.id] });
  const page = await open(planner, '/transports/new');
  await expect(field(page, 'Carrier').getByRole('option')).toHaveText([
    /^None/,
    'Rival Freight',
    'Delta Haul',
  ]);

  await page.goto(`/app/trips/${trip.id}`);
  await expect(page.getByTestId('timeline')).toContainText(
    `Taken off ${trip.number} · ${plateOrVin(gone.vehicle)}`,
  );
  await page.context().setOffline(true);
  await expect(button(page, `Take off ${plateOrVin(kept.vehicle)}`)).toBeDisabled();
  await expect(page.getByTestId('stops')).toContainText('Kanaalweg 8, Utrecht');
  await expect(page.getByText('Change', { exact: true })).toHaveCount(0);
  await page.context().setOffline(false);
  await expect(row(page, 'Window')).toContainText('Change');
});
