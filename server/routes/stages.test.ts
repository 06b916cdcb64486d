import { expect, test } from 'vitest';
import { useServer } from '../testing/use-server';

const server = await useServer();
const order = async (admin) =>
  (await admin.list('/stages')).map(({ position, name }) => `${position} ${name}`);

test('positions stay unique and without gaps through adding, moving and deleting', async () => {
  const admin = await server.addOwner();
  const [, inspection] = await admin.list('/stages');
  expect((await admin.try('POST', '/stages', { name: 'Twin', position: 1 })).body.fields).toHaveProperty(
    'position',
  );
  const [photos] = await Promise.all(['Photos', 'Sold'].map((name) => admin.post('/stages', { name })));
  await admin.patch(`/stages/${photos.id}`, { position: 3, name: 'Studio' });
  await admin.delete(`/stages/${inspection.id}`);
  expect(await order(admin)).toEqual([
    '0 Arrival',
    '1 Preparation',
    '2 Studio',
    '3 Ready',
    '4 Delivery',
    '5 Sold',
  ]);
});

test('a stage that holds vehicles cannot be deleted, and a deleted vehicle comes back in the first', async () => {
  const { admin, planner, addVehicle } = await server.addCompany();
  const [arrival, inspection] = await admin.list('/stages');
  const { id } = await addVehicle({ stage_id: inspection.id });
  expect((await planner.try('DELETE', `/stages/${arrival.id}`)).status).toBe(403);
  expect(await admin.try('DELETE', `/stages/${inspection.id}`)).toMatchObject({
    status: 409,
    body: { message: 'Inspection still holds vehicles. Move them first.' },
  });
  await admin.delete(`/vehicles/${id}`);
  await admin.delete(`/stages/${inspection.id}`);
  expect((await admin.post(`/vehicles/${id}/restore`)).stage_id).toBe(arrival.id);
});

test('a move writes activity and leaves the status, and counts follow what each user can see', async () => {
  const { admin, employee, south, addVehicle } = await server.addCompany();
  const [, inspection] = await admin.list('/stages');
  const { id } = await addVehicle();
  await addVehicle({ location_id: south.id });
  expect((await employee.patch(`/vehicles/${id}`, { stage_id: inspection.id })).status).toBe('incoming');
  expect((await admin.list(`/activity?target_id=${id}`))[0]).toMatchObject({
    action: 'stage_changed',
    changes: [{ field: 'stage', from: 'Arrival', to: 'Inspection' }],
  });
  const counts = async (user) => (await user.list('/stages')).map(({ vehicle_count }) => vehicle_count);
  expect(await counts(admin)).toEqual([1, 1, 0, 0, 0]);
  expect(await counts(employee)).toEqual([0, 1, 0, 0, 0]);
});

test('two stages cannot be given one name, also at the same moment', async () => {
  const admin = await server.addOwner();
  const [arrival] = await admin.list('/stages');
  const fields = { name: 'A stage has this name already' };
  expect((await admin.try('PATCH', `/stages/${arrival.id}`, { name: ' READY' })).body.fields).toEqual(fields);
  expect((await admin.patch(`/stages/${arrival.id}`, { name: 'ARRIVAL' })).name).toBe('ARRIVAL');
  const answers = await Promise.all(
    ['Photos', 'photos'].map((name) => admin.try('POST', '/stages', { name })),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([201, 422]);
});

test('a stage can list its latest arrival first', async () => {
  const { admin, addVehicle } = await server.addCompany({ members: [] });
  const [, { id: stage_id }] = await admin.list('/stages');
  const [oldest, newer] = [await addVehicle(), await addVehicle({ stage_id })];
  await admin.patch(`/vehicles/${oldest.id}`, { stage_id });
  await admin.patch(`/vehicles/${newer.id}`, { plate: 'EDITED' });
  const path = `/vehicles?stage_id=${stage_id}&sort=stage_changed_at&limit=1`;
  const first = await admin.get(path);
  expect(first.items).toMatchObject([{ id: oldest.id }]);
  expect(await admin.list(`${path}&cursor=${first.next_cursor}`)).toMatchObject([{ id: newer.id }]);
});
