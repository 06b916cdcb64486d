import { expect, test } from 'vitest';
import { acceptLink } from '../testing/client';
import { nextVin, uniqueEmail } from '../testing/company';
import { inspectionOf } from '../testing/inspections';
import { transportsOf } from '../testing/transports';
import { useServer } from '../testing/use-server';

const server = await useServer();
const { admin, planner, southEmployee, north, south, addVehicle } = await server.addCompany();

test('only admins add locations, and no two read the same', async () => {
  expect((await planner.try('POST', '/locations', { name: 'Dock' })).status).toBe(403);
  expect((await admin.try('POST', '/locations', { name: 'north  yard' })).body.fields).toHaveProperty('name');
});

test('a location that is deleted leaves its open invites too', async () => {
  const dock = await admin.post('/locations', { name: 'Dock' });
  const { url } = await admin.post('/invites', {
    email: uniqueEmail('new'),
    role: 'employee',
    location_ids: [dock.id, north.id],
  });
  await admin.delete(`/locations/${dock.id}`);
  expect((await acceptLink(server.url, url, { name: 'New' })).user.location_ids).toEqual([north.id]);
});

test('of parking a vehicle at a location and deleting it at the same moment, one fails', async () => {
  for (let round = 0; round < 10; round += 1) {
    const { id } = await admin.post('/locations', { name: `Overflow ${round}` });
    const [parked, deleted] = await Promise.all([
      admin.try('POST', '/vehicles', { vin: nextVin(), location_id: id }),
      admin.try('DELETE', `/locations/${id}`),
    ]);
    expect([parked.status, deleted.status]).toBeOneOf([
      [201, 409],
      [422, 204],
    ]);
    if (parked.status === 201) {
      await admin.delete(`/vehicles/${parked.body.id}`);
      await admin.delete(`/locations/${id}`);
    }
  }
});

test('undoing an inspection does not send a vehicle back to a deleted location', async () => {
  const dock = await admin.post('/locations', { name: 'Old dock' });
  const { id } = await addVehicle({ location_id: dock.id });
  const inspection = await admin.post('/inspections', inspectionOf(id, { location_id: north.id }));
  await admin.delete(`/locations/${dock.id}`);
  await admin.delete(`/inspections/${inspection.id}`);
  expect(await admin.get(`/vehicles/${id}`)).toMatchObject({ status: 'incoming', location_id: north.id });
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

test('deleting a location names the employees and open transports that depend on it', async () => {
  const fresh = await server.addCompany({ members: ['planner', 'employee', 'southEmployee', 'carrier'] });
  await fresh.admin.patch(`/users/${fresh.employee.user.id}`, {
    location_ids: [fresh.north.id, fresh.south.id],
  });
  const { book } = transportsOf(fresh);
  const arriving = await book({ to_location_id: fresh.south.id });
  const leaving = await book({ from_location_id: fresh.south.id });
  const path = `/locations/${fresh.south.id}`;
  expect(await fresh.admin.get(`${path}/dependents`)).toEqual({
    employees: [
      { name: 'North employee', has_other_location: true },
      { name: 'South employee', has_other_location: false },
    ],
    arriving: [arriving.number],
    leaving: [leaving.number],
  });
  expect((await fresh.admin.try('DELETE', path)).body.message).toContain(
    `Finish or cancel ${arriving.number} first`,
  );
});
