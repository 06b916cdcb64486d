import { expect, test } from 'vitest';
import { newsAfter } from '../testing/orders';
import { useServer } from '../testing/use-server';

const server = await useServer();
const { planner, employee, southEmployee, carrier, north, south, addVehicle } = await server.addCompany();
const at = (day: number, hour: number) => new Date(Date.UTC(2027, 2, day, hour)).toISOString();
const plan = (title: string, day: number, fields = {}) =>
  planner.post('/appointments', { title, start: at(day, 9), end: at(day, 10), ...fields });
const titles = async (user, from: string, to: string) =>
  (await user.list(`/appointments?from=${from}&to=${to}`)).map(({ title }) => title);

test('a period finds what overlaps it, not what only touches it', async () => {
  await plan('Long', 1, { end: at(3, 12) });
  await plan('Before', 2, { end: at(3, 0) });
  await plan('Inside', 3);
  await plan('After', 4, { start: at(4, 0) });
  expect(await titles(planner, at(3, 0), at(4, 0))).toEqual(['Long', 'Inside']);
});

test('the end must be after the start, also when only one of them is changed', async () => {
  const { id } = await plan('Valet', 5);
  const fields = { end: 'The end must be after the start' };
  expect((await planner.try('PATCH', `/appointments/${id}`, { start: at(5, 11) })).body.fields).toEqual(
    fields,
  );
  await expect(plan('Backwards', 5, { end: at(5, 9) })).rejects.toThrow(fields.end);
});

test('an employee reads their yards and their own, and edits only their own', async () => {
  const atYard = await plan('At the yard', 10, { location_id: north.id });
  const own = await plan('Own, elsewhere', 11, { user_id: employee.user.id, location_id: south.id });
  const hidden = await plan('Other yard', 12, { user_id: southEmployee.user.id, location_id: south.id });
  expect(await titles(employee, at(10, 0), at(13, 0))).toEqual(['At the yard', 'Own, elsewhere']);
  expect(await titles(carrier, at(10, 0), at(13, 0))).toEqual([]);

  const edit = async ({ id }, patch) => (await employee.try('PATCH', `/appointments/${id}`, patch)).status;
  expect(await edit(atYard, { title: 'Mine now' })).toBe(403);
  expect(await edit(hidden, { title: 'Mine now' })).toBe(404);
  expect(await edit(own, { user_id: southEmployee.user.id })).toBe(403);
  expect(await edit(own, { title: 'Renamed' })).toBe(200);
  await employee.delete(`/appointments/${own.id}`);
  expect(await titles(planner, at(10, 0), at(13, 0))).toEqual(['At the yard', 'Other yard']);
});

test('another organisation’s people and vehicles cannot be named', async () => {
  const stranger = await server.addOwner();
  const { id } = await stranger.post('/vehicles', { vin: 'WVWZZZ1KZAW000001' });
  await expect(plan('Theirs', 20, { vehicle_id: id })).rejects.toThrow('Choose one of your vehicles');
  await expect(plan('Theirs', 20, { user_id: stranger.user.id })).rejects.toThrow(
    'Choose one of your colleagues',
  );
});

test('a person hears of what others book, change or delete for them, once', async () => {
  const news = await newsAfter({ employee, southEmployee, planner }, async () => {
    const fields = { id: crypto.randomUUID(), kind: 'task', user_id: employee.user.id };
    const { id } = await plan('Valet', 22, fields);
    await plan('Valet', 22, fields);
    expect((await employee.list('/notifications'))[0]).toMatchObject({
      text: 'Planner booked a task for you: Valet, Mon 22 Mar 10:00–11:00',
      target_type: 'appointment',
      target_id: id,
    });
    await employee.patch(`/appointments/${id}`, { title: 'Wash' });
    for (let time = 0; time < 2; time++) await planner.patch(`/appointments/${id}`, { end: at(22, 11) });
    expect((await employee.list('/notifications')).slice(0, 2)).toMatchObject([
      { text: 'Planner changed your task: Wash, Mon 22 Mar 10:00–12:00' },
      { text: expect.stringContaining('booked') },
    ]);
    await planner.patch(`/appointments/${id}`, { user_id: southEmployee.user.id });
    await planner.delete(`/appointments/${id}`);
  });
  // A notice that would open the appointment goes with it.
  expect(news).toEqual({
    employee: ['Planner took you off this task: Wash, Mon 22 Mar 10:00–12:00'],
    southEmployee: ['Planner deleted your task: Wash, Mon 22 Mar 10:00–12:00'],
    planner: [],
  });
});

test('it names its vehicle, also to an employee who cannot open that', async () => {
  const vehicle = await addVehicle({ plate: 'SOUTH1', location_id: south.id });
  const { id } = await plan('Fetch', 25, { user_id: employee.user.id, vehicle_id: vehicle.id });
  expect((await employee.try('GET', `/vehicles/${vehicle.id}`)).status).toBe(404);
  expect((await employee.get(`/appointments/${id}`)).vehicle).toEqual({
    plate: 'SOUTH1',
    vin: vehicle.vin,
    make: 'Kia',
    model: 'Niro',
  });
});
