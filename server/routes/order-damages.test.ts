import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { follow } from '../testing/changes';
import { dent, fresh } from '../testing/handovers';
import { addPhoto, inspectionOf } from '../testing/inspections';
import { noticesAbout, ordersOf } from '../testing/orders';
import { useServer } from '../testing/use-server';

const server = await useServer();
const company = await server.addCompany();
const { admin, employee, southEmployee, supplier, rivalSupplier, customer, carrier, addVehicle } = company;
const { addOrder, ask, share } = ordersOf(company);

/** A car with a photo of its roof dent, one of its scratch, and one of neither. */
async function damagedCar() {
  const car = await addVehicle({ customer_org_id: customer.user.org_id });
  const id = randomUUID();
  const photos = [
    await addPhoto(employee, car.id, { inspection_id: id }),
    await addPhoto(employee, car.id, { inspection_id: id }),
    await addPhoto(employee, car.id, { inspection_id: id }),
  ];
  const roof = fresh({ ...dent(), panel: 'roof', photo_ids: [photos[0].id] });
  const scratch = fresh({ panel: 'front_bumper', kind: 'scratch', size: 'small', photo_ids: [photos[1].id] });
  const fields = { damages: [roof, scratch], photo_ids: photos.map(({ id }) => id), repaired_damage_ids: [] };
  const inspection = await employee.post('/inspections', inspectionOf(car.id, { id, ...fields }));
  const sees = (user) =>
    Promise.all(photos.map(async ({ id }) => (await user.try('GET', `/photos/${id}`)).status === 200));
  return { car, roof, scratch, inspection, sees };
}

test('whoever may read the order sees the photos of its damages, and no others', async () => {
  const { car, roof, sees } = await damagedCar();
  const order = await addOrder({
    vehicle_id: car.id,
    damage_ids: [roof.id],
    assignee_user_id: southEmployee.user.id,
  });
  await ask(order, supplier);
  const shared = await share('order', order, customer);

  expect(await sees(admin)).toEqual([true, true, true]);
  for (const reader of [supplier, customer, southEmployee]) {
    expect((await reader.get(`/work-orders/${order.id}`)).damages).toMatchObject([
      { panel: 'roof', photo_ids: roof.photo_ids },
    ]);
    expect(await sees(reader)).toEqual([true, false, false]);
    expect((await reader.try('GET', `/vehicles/${car.id}/photos`)).status).toBe(404);
  }
  for (const outsider of [rivalSupplier, carrier])
    expect(await sees(outsider)).toEqual([false, false, false]);

  await admin.delete(`/shares/${shared.body.id}`);
  expect(await sees(customer)).toEqual([false, false, false]);
  await admin.delete(`/work-orders/${order.id}`);
  expect(await sees(supplier)).toEqual([false, false, false]);
});

test('the photos follow a change of the damages, of which the supplier hears once', async () => {
  const { car, roof, scratch, sees } = await damagedCar();
  const order = await addOrder({
    vehicle_id: car.id,
    damage_ids: [roof.id],
    assignee_org_id: supplier.user.org_id,
  });
  const path = `/work-orders/${order.id}`;
  expect((await supplier.try('PATCH', path, { damage_ids: [scratch.id] })).status).toBe(403);

  const { version } = await admin.patch(path, { damage_ids: [scratch.id] });
  expect(await admin.patch(path, { damage_ids: [scratch.id] })).toMatchObject({ version });
  expect(await sees(supplier)).toEqual([false, true, false]);
  expect(
    (await noticesAbout(supplier, order)).filter((text) => text.includes('(damage to repair)')),
  ).toHaveLength(1);

  expect((await admin.patch(path, { vehicle_id: (await addVehicle()).id })).damages).toEqual([]);
  expect(await sees(supplier)).toEqual([false, false, false]);
});

test('an order keeps a damage that is repaired, and takes none that is repaired or another car’s', async () => {
  const { car, roof, scratch } = await damagedCar();
  const order = await addOrder({ vehicle_id: car.id, damage_ids: [roof.id] });
  await admin.post(`/vehicles/${car.id}/repairs`, { damage_ids: [roof.id] });
  const edited = await admin.patch(`/work-orders/${order.id}`, { damage_ids: [roof.id, scratch.id] });
  expect(edited.damages.map(({ id }) => id)).toEqual([roof.id, scratch.id]);

  for (const [vehicle_id, id] of [
    [car.id, roof.id],
    [(await addVehicle()).id, scratch.id],
  ]) {
    const refused = await admin.try('POST', '/work-orders', {
      title: 'Repair',
      vehicle_id,
      damage_ids: [id],
    });
    expect(refused.status).toBe(422);
    expect(JSON.stringify(refused.body)).toContain('has been repaired, or is not on this car');
  }
});

test('the photos of a deleted inspection leave the order too', async () => {
  const { car, roof, inspection, sees } = await damagedCar();
  await addOrder({ vehicle_id: car.id, damage_ids: [roof.id], assignee_org_id: supplier.user.org_id });
  await admin.delete(`/inspections/${inspection.id}`);
  expect(await sees(supplier)).toEqual([false, false, false]);
});

test('a phone is told of each photo that an order no longer opens to it', async () => {
  const { car, roof, scratch, inspection } = await damagedCar();
  const order = await addOrder({
    vehicle_id: car.id,
    damage_ids: [roof.id, scratch.id],
    assignee_user_id: southEmployee.user.id,
  });
  await ask(order, supplier);
  const shared = await share('order', order, customer);
  const polls = await Promise.all(
    [supplier, southEmployee, customer, employee, rivalSupplier].map((user) => follow(user)),
  );
  const lost = () =>
    Promise.all(polls.map((poll) => poll().then(({ lost_photos, lost_ids }) => lost_photos && lost_ids)));

  await admin.patch(`/work-orders/${order.id}`, { damage_ids: [scratch.id] });
  expect(await lost()).toEqual([roof.photo_ids, roof.photo_ids, roof.photo_ids, false, false]);

  await admin.delete(`/shares/${shared.body.id}`);
  expect(await lost()).toEqual([false, false, expect.arrayContaining([order.id]), false, false]);

  await admin.post(`/inspections/${inspection.id}/move`, { vehicle_id: (await addVehicle()).id });
  expect(await lost()).toEqual([scratch.photo_ids, scratch.photo_ids, false, false, false]);
});
