import { centreOf, touchDown } from '../support/drag';
import { expect, test } from '../support/test';

test.use({ members: [] });

test('10. dragging a vehicle to the next column changes its stage and writes Activity', async ({
  company,
  open,
}) => {
  const { id } = await company.addVehicle({ plate: 'KX482P' });
  const page = await open(company.admin, '/pipeline');

  const finger = await touchDown(page, await centreOf(page.getByTestId('drag-handle')));
  await finger.slideTo(320);
  await finger.lift();

  await expect(page.getByText('KX482P moved to Inspection')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Inspection' }).getByText('KX482P')).toBeVisible();
  const [, inspection] = await company.admin.list('/stages');
  expect((await company.admin.get(`/vehicles/${id}`)).stage_id).toBe(inspection.id);
  await page.goto(`/app/vehicles/${id}`);
  await expect(page.getByText('Moved to Inspection')).toBeVisible();
});
