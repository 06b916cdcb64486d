import { nextVin } from '../server/testing/company';
import { csvBody } from '../server/testing/imports';
import { shown } from './support/controls';
import { centreOf, touchDown } from './support/drag';
import { DESKTOP, screenshot } from './support/screens';
import { expect, test } from './support/test';

test.use({ members: ['planner', 'employee'] });

const column = (page, name: string) => page.getByRole('group', { name });

test('a mouse drags the whole card, and a click still opens it', async ({ company, open }) => {
  for (const plate of ['KX482P', 'R771TD', 'GH905L']) await company.addVehicle({ plate });
  const page = await open(company.planner, '/pipeline', DESKTOP);
  await page.getByText('KX482P').hover();
  await page.mouse.down();
  const ready = await centreOf(column(page, 'Ready'));
  await page.mouse.move(ready.x, ready.y, { steps: 10 });
  await page.mouse.up();
  await expect(page.getByText('KX482P moved to Ready')).toBeVisible();
  await screenshot(page, 'pipeline');
  await column(page, 'Ready').getByText('KX482P').click();
  await expect(page).toHaveURL(/\/vehicles\//);
});

test('a card held at the edge scrolls the board, and a finger on its body only scrolls', async ({
  company,
  open,
}) => {
  await company.addVehicle({ plate: 'KX482P' });
  const page = await open(company.employee, '/pipeline');
  const finger = await touchDown(page, await centreOf(page.getByTestId('drag-handle')));
  await finger.slideTo(380);
  await expect(column(page, 'Delivery')).toBeInViewport({ ratio: 0.95 });
  await finger.lift();
  await expect(page.getByText('KX482P moved to Delivery')).toBeVisible();

  const swipe = await touchDown(page, await centreOf(column(page, 'Delivery').getByText('KX482P')));
  await swipe.slideTo(380);
  await swipe.lift();
  await expect(column(page, 'Delivery')).not.toBeInViewport({ ratio: 0.9 });
  await expect(column(page, 'Delivery').getByText('KX482P')).toBeAttached();
});

test('a refused move snaps back and says why', async ({ company, open }) => {
  await company.addVehicle({ plate: 'KX482P' });
  const page = await open(company.planner, '/pipeline');
  await page.getByRole('button', { name: 'Move KX482P to…' }).click();
  const [, inspection] = await company.admin.list('/stages');
  await company.admin.delete(`/stages/${inspection.id}`);
  await page.getByRole('button', { name: 'Inspection' }).click();
  await expect(page.getByText('KX482P was not moved. This stage no longer exists')).toBeVisible();
  await expect(column(page, 'Arrival').getByText('KX482P')).toBeVisible();
});

test('a stale card does not undo a colleague’s move, though it passes their edit', async ({
  company,
  open,
}) => {
  const [moved, edited] = [
    await company.addVehicle({ plate: 'KX482P' }),
    await company.addVehicle({ plate: 'R771TD' }),
  ];
  const ready = (await company.admin.list('/stages')).find(({ name }) => name === 'Ready');
  const page = await open(company.planner, '/pipeline', DESKTOP);
  await page.getByRole('button', { name: 'Move KX482P to…' }).click();
  await company.admin.patch(`/vehicles/${moved.id}`, { stage_id: ready.id });
  await page.getByRole('button', { name: 'Inspection' }).click();
  await expect(page.getByText('KX482P was not moved. Someone else has moved it to Ready.')).toBeVisible();
  await expect(column(page, 'Ready').getByText('KX482P')).toBeVisible();

  await page.getByRole('button', { name: 'Move R771TD to…' }).click();
  await company.admin.patch(`/vehicles/${edited.id}`, { model: 'Ceed' });
  await page.getByRole('button', { name: 'Inspection' }).click();
  await expect(page.getByText('R771TD moved to Inspection')).toBeVisible();
});

test('an admin adds, renames, reorders and deletes stages', async ({ company, open }) => {
  await company.addVehicle();
  const page = await open(company.admin, '/stages');
  const press = (name: string) => page.getByRole('button', { name, exact: true }).click();
  for (const [button, name] of [
    ['Add stage', 'Photos'],
    ['Rename Ready', 'For sale'],
  ]) {
    await press(button);
    await page.getByLabel('Name', { exact: true }).fill(name);
    await press('Save');
  }
  await press('Move Photos up');
  await press('Delete Arrival');
  await press('Delete');
  await expect(page.getByText('Arrival still holds vehicles')).toBeVisible();
  await press('Delete Inspection');
  await press('Delete');
  await expect(page.getByText('Inspection', { exact: true })).toBeHidden();
  await screenshot(page, 'stages');
  expect((await company.admin.list('/stages')).map(({ name }) => name)).toEqual([
    'Arrival',
    'Preparation',
    'For sale',
    'Photos',
    'Delivery',
  ]);
});

test('a moved card stays in sight in a full column, and its page shows the stage', async ({
  company,
  open,
}) => {
  const { admin, employee } = company;
  await company.addVehicle({ plate: 'OLDEST' });
  const rows = Array.from({ length: 25 }, () => `${nextVin()},Ready`);
  await admin.post(
    `/imports/${(await admin.post('/imports', csvBody(`vin,stage\n${rows.join('\n')}`))).id}/commit`,
  );
  const page = await open(employee, '/pipeline');
  await page.getByRole('button', { name: 'Move OLDEST to…' }).click();
  await page.getByRole('button', { name: 'Ready' }).click();
  await expect(column(page, 'Ready').getByText('26', { exact: true })).toBeVisible();
  await page.waitForLoadState('networkidle');
  await expect(column(page, 'Ready').getByTestId('card-OLDEST')).toBeInViewport({ ratio: 0.95 });
  await screenshot(page, 'pipeline-moved');
  await column(page, 'Ready').getByText('OLDEST').click();
  await expect(shown(page, 'Stage').locator('..')).toHaveText('StageReady');

  await page.goto('/app/stages');
  await expect(shown(page, '26 vehicles')).toBeVisible();
  await expect(page.getByRole('button', { name: /stage|Ready/ })).toHaveCount(0);
});
