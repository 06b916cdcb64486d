import { expect, test } from 'vitest';
import { useServer } from '../testing/use-server';

const server = await useServer();
const { admin, planner, southEmployee, north, south, addVehicle } = await server.addCompany();

test('only admins add locations, and no two read the same', async () => {
  expect((await planner.try('POST', '/locations', { name: 'Dock' })).status).toBe(403);
  expect((await admin.try('POST', '/locations', { name: 'north  yard' })).body.fields).toHaveProperty('name');
});

test('a location goes once it is empty, and leaves its employees; the last one stays', async () => {
  const { id } = await addVehicle({ location_id: south.id });
  expect((await admin.try('DELETE', `/locations/${south.id}`)).body.message).toContain('still has vehicles');
  await admin.delete(`/vehicles/${id}`);
  await admin.delete(`/locations/${south.id}`);
  expect((await southEmployee.get('/me')).location_ids).toEqual([]);
  expect((await admin.try('DELETE', `/locations/${north.id}`)).body.message).toContain('last location');
  expect((await admin.post(`/vehicles/${id}/restore`)).location_id).toBe(north.id);
});
