import { expect, test } from 'vitest';
import { useServer } from '../testing/use-server';

const server = await useServer();
const texts = async (user) => (await user.list('/notifications')).map(({ text }) => text);

test('subscribers hear of a new status once, unless they caused or muted it', async () => {
  const { admin, planner, employee, addVehicle } = await server.addCompany();
  const { id } = await addVehicle({ plate: 'KX482P' });
  const [, inspection] = await admin.list('/stages');
  for (const user of [admin, planner, planner, employee]) {
    await user.post('/subscriptions', { target_type: 'vehicle', target_id: id });
  }
  await employee.patch('/me', { muted_topics: ['vehicles'] });
  await admin.patch(`/vehicles/${id}`, { status: 'in_stock', stage_id: inspection.id });
  expect(await Promise.all([planner, admin, employee].map(texts))).toEqual([
    ['KX482P is now in stock'],
    [],
    [],
  ]);

  const [subscription] = await planner.list(`/subscriptions?target_id=${id}`);
  await planner.delete(`/subscriptions/${subscription.id}`);
  await admin.patch(`/vehicles/${id}`, { status: 'returned' });
  expect((await planner.get('/notifications')).unread_count).toBe(1);
  await planner.post('/notifications/read', {});
  expect(await planner.get('/notifications?unread=true')).toMatchObject({ items: [], unread_count: 0 });
});

test('a notice is hidden while its record is, and a hidden record cannot be subscribed to', async () => {
  const { admin, employee, southEmployee, south, addVehicle } = await server.addCompany();
  const { id } = await addVehicle();
  const target = { target_type: 'vehicle', target_id: id };
  expect((await southEmployee.try('POST', '/subscriptions', target)).status).toBe(404);
  await employee.post('/subscriptions', target);
  await admin.patch(`/vehicles/${id}`, { status: 'in_stock', location_id: south.id });
  expect(await server.sql('select 1 from notification where user_id = $1', [employee.user.id])).toHaveLength(
    1,
  );
  expect(await employee.get('/notifications')).toMatchObject({ items: [], unread_count: 0 });
});
