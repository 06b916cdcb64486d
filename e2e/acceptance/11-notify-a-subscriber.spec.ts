import { inspectionOf } from '../../server/testing/inspections';
import { button, shown } from '../support/controls';
import { pollNow } from '../support/poll';
import { expect, test } from '../support/test';

test.use({ members: ['planner', 'employee'] });

test('11. a subscriber is notified when another user changes the vehicle’s status', async ({
  company,
  open,
}) => {
  const { id } = await company.addVehicle({ plate: 'KX482P' });
  const page = await open(company.planner, `/vehicles/${id}`);
  await page.getByRole('switch', { name: 'Subscribe' }).click();
  await expect.poll(() => company.planner.list('/subscriptions')).toHaveLength(1);
  await button(page, 'Back').click();

  await company.employee.post('/inspections', inspectionOf(id));
  await pollNow(page);

  await button(page, 'Notifications, 1 unread').click();
  await page.getByRole('button', { name: /^Unread: KX482P/ }).click();
  await expect(shown(page, 'In stock')).toBeVisible();
  await expect.poll(() => company.planner.list('/notifications?unread=true')).toEqual([]);
});
