import { DateTime } from 'luxon';
import { button, field, fill, shown } from './support/controls';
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

test('moving the start moves the end, and the saved appointment is brought into view', async ({
  company,
  open,
}) => {
  const page = await open(company.planner, CALENDAR, { timezoneId: 'Europe/Amsterdam' });
  await button(page, 'New appointment').click();
  await fill(page, { Title: 'Late handover', Start: '2031-03-04T21:00' });
  await expect(field(page, 'End')).toHaveValue('2031-03-04T22:00');
  await button(page, 'Save').click();
  const block = page.getByRole('button', { name: /: Late handover,/ });
  await expect(block).toBeInViewport({ ratio: 0.9 });
  await screenshot(page, 'calendar-new');

  await block.click();
  await fill(page, { End: '2031-03-06T10:00', Start: '2031-03-04T20:00' });
  await button(page, 'Save').click();
  await expect(block).toContainText('From 20:00');
  await button(page, 'Week').click();
  await expect(block).toContainText(['From 20:00', 'All day', 'Until 09:00']);
});

test('a notice opens a booked task, whose car is a plate, and short ones stay readable', async ({
  company,
  open,
}) => {
  const { planner, employee, south } = company;
  const vehicle = await company.addVehicle({ plate: 'SOUTH1', location_id: south.id });
  const minutesPast = (minutes: number) =>
    new Date(Date.parse(todayAt(17)!) + minutes * 60_000).toISOString();
  for (const [index, title] of ['Keys', 'Fuel', 'Wash'].entries()) {
    const span = { start: minutesPast(10 * index), end: minutesPast(10 * index + 10) };
    await planner.post('/appointments', {
      title,
      ...span,
      kind: 'task',
      user_id: employee.user.id,
      vehicle_id: vehicle.id,
    });
  }
  const page = await open(employee, '/notifications');
  await page.getByRole('button', { name: /booked a task for you: Wash/ }).click();
  await expect(field(page, 'Title')).toHaveValue('Wash');
  await expect(button(page, 'Vehicle: SOUTH1 Kia Niro')).toBeVisible();
  await button(page, 'Close').click();
  await expect(page.getByRole('tablist').filter({ visible: true }).last()).toContainText('More');

  const block = (title: string) => page.getByRole('button', { name: new RegExp(`^Task: ${title}, SOUTH1`) });
  await expect(block('Wash')).toBeInViewport({ ratio: 0.9 });
  const boxes = await Promise.all(['Keys', 'Fuel', 'Wash'].map((title) => block(title).boundingBox()));
  for (const [index, box] of boxes.entries()) {
    expect([box!.width >= 170, box!.height >= 44]).toEqual([true, true]);
    if (index > 0) expect(box!.x).toBeGreaterThanOrEqual(boxes[index - 1]!.x + boxes[index - 1]!.width - 1);
  }
  await expect(shown(page, 'SOUTH1')).toHaveCount(3);
  await screenshot(page, 'calendar-short');
});
