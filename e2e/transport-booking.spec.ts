import { DateTime } from 'luxon';
import { transportsOf, windowAt } from '../server/testing/transports';
import { answer, button, field, fill, fromMenu, shown } from './support/controls';
import { screenshot } from './support/screens';
import { countTaps } from './support/taps';
import { expect, test } from './support/test';

test.use({ members: ['planner', 'carrier'] });

test('booking and scheduling from Planning takes at most 9 taps, in the owner’s zone', async ({
  company,
  open,
}) => {
  await company.addVehicle({ plate: 'KX482P' });
  const page = await open(company.planner, '/planning', { timezoneId: 'Pacific/Auckland' });
  await button(page, 'Book a transport').waitFor();
  const taps = await countTaps(page);
  await button(page, 'Book a transport').click();
  await button(page, 'Choose a vehicle').click();
  await page.getByRole('button', { name: /KX482P/ }).click();
  await field(page, 'From').click();
  await field(page, 'From').fill('Kanaalweg 8, Utrecht');
  await button(page, 'Tomorrow morning').click();
  await field(page, 'Carrier').selectOption({ label: 'Delta Haul' });
  await button(page, 'Schedule').click();

  await expect(page.getByRole('heading', { name: /Tomorrow.*Amsterdam time/ })).toBeVisible();
  // Opening the list of carriers and choosing one are two taps that the page does not see.
  expect((await taps()) + 2).toBeLessThanOrEqual(9);
  const tomorrow = DateTime.now().setZone('Europe/Amsterdam').plus({ days: 1 }).startOf('day');
  expect(await company.planner.list('/transports')).toMatchObject([
    {
      status: 'scheduled',
      type: 'pickup',
      to_location_id: company.north.id,
      carrier_name: 'Delta Haul',
      window_end: tomorrow.set({ hour: 12 }).toUTC().toISO(),
    },
  ]);
});

test('an empty form names every gap, and an overlap is booked for all vehicles once confirmed', async ({
  company,
  open,
}) => {
  const busy = await transportsOf(company).book({ ...windowAt(0, 72), from_contact_name: 'Gate office' });
  await company.admin.patch(`/vehicles/${busy.vehicle_id}`, { plate: 'KX482P' });
  await company.addVehicle({ plate: 'R771TD' });
  const page = await open(company.planner, '/transports/new');
  await button(page, 'Request').click();
  await expect(shown(page, 'Choose a location or enter an address')).toHaveCount(2);
  await expect(shown(page, 'Choose a window, or enter when it starts')).toBeVisible();

  await button(page, 'Choose a vehicle').click();
  await page.getByRole('button', { name: /R771TD/ }).click();
  await button(page, 'Add vehicles to this route').click();
  await page.getByRole('checkbox', { name: /KX482P/ }).click();
  await button(page, 'Done (2)').click();
  await button(page, 'From Kanaalweg 8, Utrecht').click();
  await expect(field(page, 'Contact at loading')).toHaveValue('Gate office');
  await button(page, 'Tomorrow afternoon').click();
  await button(page, 'Request').click();
  await expect(page.getByRole('dialog').getByText(busy.number)).toBeVisible();
  expect(await company.planner.list('/transports')).toHaveLength(1);
  await answer(page, 'Book anyway');
  await expect(shown(page, /^TRIP-\d+ requested: 2 cars$/)).toBeVisible();
  expect(await company.planner.list('/transports')).toHaveLength(3);
});

test('the return trip turns the route round, and a duplicate keeps it', async ({ company, open }) => {
  const { id, window_start } = await transportsOf(company).book({ status: 'delivered' });
  const page = await open(company.planner, `/transports/${id}`);
  await fromMenu(page, 'Book return trip');
  await button(page, 'Tomorrow morning').click();
  await button(page, 'Request').click();
  await expect(page.getByRole('heading', { name: /· Delivery/ })).toBeVisible();
  await button(page, 'Back').click();
  await fromMenu(page, 'Duplicate');
  await button(page, 'Request').click();
  await expect
    .poll(() => company.planner.list('/transports?open=true'))
    .toMatchObject([
      { type: 'delivery', from_location_id: company.north.id, to_address: 'Kanaalweg 8, Utrecht' },
      { type: 'pickup', to_location_id: company.north.id, window_start },
    ]);
});

test('a stale edit is refused, shows what changed and keeps what was typed', async ({ company, open }) => {
  const { id } = await transportsOf(company).book();
  const page = await open(company.planner, `/transports/${id}/edit`);
  await fill(page, { 'Notes for the driver': 'Ring twice' });
  await company.admin.patch(`/transports/${id}`, { from_address: 'Markt 1, Delft' });
  await button(page, 'Save').click();

  await expect(page.getByText(/Changed meanwhile.*Kanaalweg 8, Utrecht → Markt 1, Delft/s)).toBeVisible();
  await expect(field(page, 'Notes for the driver')).toHaveValue('Ring twice');
  await button(page, 'Save').click();
  await expect
    .poll(() => company.planner.get(`/transports/${id}`))
    .toMatchObject({
      notes: 'Ring twice',
      from_address: 'Markt 1, Delft',
    });
});

test('the type follows the route, and a booking that cannot work as planned is asked about', async ({
  company,
  open,
}) => {
  const car = await company.addVehicle({ plate: 'KX482P' });
  const carrierId = company.carrier.user.org_id;
  const page = await open(company.planner, `/transports/new?day=2026-03-02&carrier_org_id=${carrierId}`);
  await expect(field(page, 'Carrier')).toHaveValue(carrierId);
  await fill(page, { Earliest: '2026-03-03T10:00' });
  await expect(field(page, 'Latest')).toHaveValue('2026-03-03T19:00');
  await button(page, 'From South Yard').click();
  await expect(page.getByRole('radio', { name: 'Delivery' })).toBeChecked();
  await fill(page, { To: 'Markt 1, Delft' });
  await button(page, 'Add contact at delivery').click();
  await fill(page, { 'Phone at delivery': '\u202a555\u20110100 x204\u202c' });
  await button(page, 'Choose a vehicle').click();
  await page.getByRole('button', { name: /KX482P/ }).click();
  await button(page, 'Schedule').click();

  await expect(page.getByRole('dialog')).toContainText(
    /KX482P is at North Yard, with no transport to South Yard before this one\.\s+The window ended \d+ days ago/,
  );
  expect(await company.planner.list('/transports')).toEqual([]);
  await answer(page, 'Book anyway');
  await expect(shown(page, /^TR-\d+ scheduled$/)).toBeVisible();
  const booked = await company.planner.list('/transports');
  expect(booked).toMatchObject([{ vehicle_id: car.id, type: 'delivery', to_contact_phone: '555-0100 x204' }]);
  await page.goto(`/app/transports/${booked[0].id}`);
  await button(page, 'Call 555-0100 x204').waitFor();
  await screenshot(page, 'transport');
  await button(page, 'More actions').click();
  await screenshot(page, 'transport-menu');
});
