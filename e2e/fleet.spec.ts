import { nextVin } from '../server/testing/company';
import { answer, button, field, fill, shown } from './support/controls';
import { loseSignal } from './support/inspections';
import { pollNow } from './support/poll';
import { expect, test } from './support/test';

test.use({ members: ['planner', 'employee', 'customer'] });

test('a vehicle is checked, tidied and saved, and a lower mileage needs confirming', async ({
  open,
  company,
}) => {
  const page = await open(company.admin, '/vehicles/new');
  await fill(page, { VIN: 'WVWZZZ1KZAW12345O', 'Mileage (km)': '-5', 'Purchase price (EUR)': '-1' });
  await button(page, 'Save').click();
  await expect(shown(page, 'A VIN cannot contain I, O or Q')).toBeVisible();
  await expect(shown(page, 'Must be 0 or more')).toHaveCount(2);

  await fill(page, {
    VIN: nextVin().toLowerCase(),
    Plate: 'kx 482 p',
    'Mileage (km)': '41.200',
    'Purchase price (EUR)': '18500,5',
  });
  await field(page, 'Location').selectOption('South Yard');
  await field(page, 'Customer').selectOption('Lease Client');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'KX482P' })).toBeVisible();
  for (const fact of ['41,200 km', '€18,500.50', 'South Yard', 'Lease Client'])
    await expect(shown(page, fact)).toBeVisible();

  await button(page, 'Edit').click();
  await fill(page, { 'Mileage (km)': '40000' });
  await button(page, 'Save').click();
  await answer(page, 'Cancel');
  expect((await company.admin.list('/vehicles'))[0].mileage_km).toBe(41200);
  await button(page, 'Save').click();
  await answer(page, 'Save anyway');
  await expect(shown(page, '40,000 km')).toBeVisible();
});

test("an edit keeps another user's change, and asks before replacing one", async ({ open, company }) => {
  const { id } = await company.addVehicle();
  const page = await open(company.employee, `/vehicles/${id}/edit`);
  await fill(page, { Model: 'Ceed' });
  await company.planner.patch(`/vehicles/${id}`, { year: 2021 });
  await button(page, 'Save').click();
  await expect(shown(page, 'Kia Ceed')).toBeVisible();
  await expect(shown(page, '2021')).toBeVisible();
  await expect(shown(page, 'Purchase price')).toBeHidden();

  await button(page, 'Edit').click();
  await fill(page, { Model: 'Rio' });
  await company.planner.patch(`/vehicles/${id}`, { model: 'Soul' });
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText('while you were editing: Model');
  await answer(page, 'Replace');
  await expect(shown(page, 'Kia Rio')).toBeVisible();
});

test('leaving a form asks first, by either Back', async ({ open, company }) => {
  const page = await open(company.admin, '/fleet');
  await button(page, 'Add vehicle').click();
  await fill(page, { Plate: 'KX482P' });
  await page.evaluate(() => history.back());
  await answer(page, 'Keep editing');
  await expect(field(page, 'Plate')).toHaveValue('KX482P');
  await button(page, 'Back').click();
  await answer(page, 'Discard');
  await expect(page.getByRole('heading', { name: 'Fleet' })).toBeVisible();
});

test('the list pages, searches and filters', async ({ open, company }) => {
  await company.addVehicle({ plate: 'OLD-1', make: 'Škoda', year: 2015, location_id: company.south.id });
  for (let n = 0; n < 55; n++) await company.addVehicle({ plate: `NEW-${n}`, year: 2024 });
  const page = await open(company.planner, '/fleet');
  await shown(page, 'NEW-54').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(shown(page, 'OLD-1')).toBeInViewport({ timeout: 500 });
  }).toPass();

  await page.getByRole('searchbox').fill('new 7');
  await expect(shown(page, 'NEW-7')).toBeInViewport();
  await expect(shown(page, 'OLD-1')).toBeHidden();
  await button(page, 'Clear search').click();

  await button(page, 'Filter').click();
  await field(page, 'Location').selectOption('South Yard');
  await field(page, 'Make').selectOption('Škoda');
  await fill(page, { 'Year to': '2014' });
  await button(page, 'Apply').click();
  await expect(shown(page, 'No vehicle matches')).toBeVisible();
  await button(page, 'Remove To 2014').click();
  await expect(shown(page, /^(OLD|NEW)-/)).toHaveText(['OLD-1']);
});

test('a yard of more than a page scrolls to its end offline, and a search starts at its best match', async ({
  open,
  company,
}) => {
  await company.addVehicle({ plate: 'OLDEST1' });
  for (let added = 0; added < 120; added++) await company.addVehicle();
  await company.addVehicle({ plate: 'KI100A' });
  const page = await open(company.employee);
  await loseSignal(page);
  async function scrollThenSearch() {
    await page.mouse.move(200, 600);
    await expect(async () => {
      await page.mouse.wheel(0, 4000);
      await expect(shown(page, 'OLDEST1')).toBeInViewport({ timeout: 300 });
    }).toPass({ intervals: [100], timeout: 30_000 });
    // All the others match too, as Kias.
    await page.getByRole('searchbox').fill('ki');
    await expect(shown(page, 'KI100A')).toBeInViewport();
  }

  await button(page, 'Return').click();
  await scrollThenSearch();
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Fleet' }).click();
  await scrollThenSearch();
});

test('an admin deletes a vehicle, and restores it when its VIN comes back', async ({ open, company }) => {
  const { id, vin } = await company.addVehicle({ plate: 'KX482P' });
  const page = await open(company.admin, `/vehicles/${id}`);
  await button(page, 'Delete vehicle').click();
  await answer(page, 'Delete');
  await expect(shown(page, 'No vehicles yet — add or import')).toBeVisible();

  await button(page, 'Add vehicle').click();
  await fill(page, { VIN: vin });
  await button(page, 'Save').click();
  await button(page, 'Restore vehicle').click();
  await expect(button(page, 'Delete vehicle')).toBeVisible();
});

test('what was loaded stays readable while the server is away, over a reload too', async ({
  open,
  company,
}) => {
  await company.addVehicle({ plate: 'KX482P' });
  const page = await open(company.admin, '/fleet');
  await expect(shown(page, 'KX482P')).toBeVisible();
  await page.waitForFunction(() => localStorage.getItem('yardline.cache')?.includes('KX482P'));

  await page.route(
    (url) => !url.pathname.startsWith('/app'),
    (route) => route.abort(),
  );
  await page.reload();
  await expect(shown(page, 'Offline — changes will sync')).toBeVisible();
  await expect(shown(page, 'KX482P')).toBeVisible();
  await expect(button(page, 'Add vehicle')).toBeDisabled();

  await company.addVehicle({ plate: 'R771TD' });
  await page.unrouteAll();
  await expect(shown(page, 'R771TD')).toBeVisible();
  await expect(shown(page, 'Offline — changes will sync')).toBeHidden();
});

test('a notice raises the badge, and opening it marks it read', async ({ open, company }) => {
  const { id } = await company.addVehicle({ plate: 'KX482P' });
  const page = await open(company.planner, `/vehicles/${id}`);
  await page.getByRole('switch', { name: 'Subscribe' }).click();
  await expect(page.getByRole('switch', { name: 'Subscribe' })).toBeChecked();
  await button(page, 'Back').click();

  await company.admin.patch(`/vehicles/${id}`, { status: 'in_stock' });
  await pollNow(page);
  await expect(page.getByRole('button', { name: /KX482P/ })).toContainText('In stock');
  await button(page, 'Notifications, 1 unread').click();
  await page.getByRole('button', { name: /^Unread: KX482P/ }).click();
  await expect(page.getByRole('heading', { name: 'KX482P' })).toBeVisible();
  await expect.poll(() => company.planner.list('/notifications?unread=true')).toEqual([]);
});
