import { DateTime } from 'luxon';
import { screenshot } from './support/screens';
import { expect, test } from './support/test';

test.use({ members: ['planner', 'employee'] });

const CALENDAR = '/planning?segment=calendar';
const todayAt = (hour: number) =>
  DateTime.now().setZone('Europe/Amsterdam').startOf('day').set({ hour }).toUTC().toISO();

test('a tapped slot becomes an appointment in the organisation’s zone, to edit and delete', async ({
  company,
  open,
}) => {
  const page = await open(company.planner, CALENDAR, { timezoneId: 'America/New_York' });
  const press = (name: string | RegExp) => page.getByRole('button', { name, exact: true }).click();
  await press('New appointment, North employee, 10:00');
  await page.getByLabel('Title').fill('Valet');
  await screenshot(page, 'appointment');
  await press('Save');
  await press(/^Appointment: Valet/);
  expect(await company.planner.list('/appointments')).toMatchObject([
    { start: todayAt(10), end: todayAt(11), user_id: company.employee.user.id },
  ]);

  await page.getByRole('radio', { name: 'Task' }).click();
  await press('Save');
  await press(/^Task: Valet/);
  await press('Delete');
  await page.getByRole('dialog', { name: 'Delete Valet?' }).getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('Valet')).toHaveCount(0);
});

test('overlapping appointments stand side by side in each view, and a colleague’s is read-only', async ({
  company,
  open,
}) => {
  const shared = { location_id: company.north.id, user_id: company.planner.user.id };
  await company.planner.post('/appointments', {
    ...shared,
    title: 'Handover',
    start: todayAt(9),
    end: todayAt(11),
  });
  await company.planner.post('/appointments', {
    ...shared,
    title: 'Photos',
    kind: 'task',
    start: todayAt(10),
    end: todayAt(12),
  });
  const page = await open(company.employee, CALENDAR);
  const block = (title: string) => page.getByRole('button', { name: new RegExp(`: ${title},`) });

  for (const view of ['Day', 'Week', 'Location']) {
    await page.getByRole('button', { name: view, exact: true }).click();
    const [left, right] = [await block('Handover').boundingBox(), await block('Photos').boundingBox()];
    expect(left!.x + left!.width).toBeLessThanOrEqual(right!.x + 1);
    await screenshot(page, `calendar-${view}`);
  }
  await expect(page.getByRole('heading', { name: 'North Yard' })).toBeVisible();
  await page.getByRole('button', { name: 'Next week' }).click();
  await expect(block('Handover')).toBeHidden();
  await page.getByRole('button', { name: /Choose a day/ }).click();
  await screenshot(page, 'calendar-month');
  await page.getByRole('button', { name: 'Today', exact: true }).click();

  await block('Handover').click();
  await expect(page.getByRole('heading', { name: 'Handover' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Save' })).toBeHidden();
});
