import { randomUUID } from 'node:crypto';
import { nextVin, type Company } from '../company';
import { dent } from '../handovers';
import { inspectionOf, photoForm } from '../inspections';
import { transportsOf } from '../transports';
import { AT_NORTH, STAFF } from './cast';
import { appointmentOf } from './records';
import { ADMIN, create, entries } from './calls';

export function fleetWrites(company: Company) {
  const { admin, planner, employee, north, south, addVehicle } = company;
  const vehicle = entries(AT_NORTH, addVehicle);
  const aboutVehicle = entries(undefined, addVehicle);
  const deleted = entries(ADMIN, async () => {
    const { id } = await addVehicle();
    await admin.delete(`/vehicles/${id}`);
    return { id };
  });
  const arrival = entries(undefined, async () => {
    const { id } = await addVehicle({ location_id: south.id });
    return transportsOf(company).book({ vehicle_id: id, from_location_id: south.id });
  });
  const inspection = entries(AT_NORTH, async () =>
    admin.post('/inspections', inspectionOf((await addVehicle()).id)),
  );
  async function dentedCar() {
    const { vehicle_id, damages } = await admin.post(
      '/inspections',
      inspectionOf((await addVehicle()).id, { damages: [dent()] }),
    );
    return { id: vehicle_id, damage_ids: [damages[0].id] };
  }
  const dented = entries(AT_NORTH, dentedCar);
  const repair = entries(AT_NORTH, async () => {
    const { id, damage_ids } = await dentedCar();
    return (await employee.post(`/vehicles/${id}/repairs`, { damage_ids })).repairs[0];
  });
  const plan = (fields: object) => () => planner.post('/appointments', appointmentOf(fields));
  const yardAppointment = entries(AT_NORTH, plan({ location_id: north.id }));
  const ownAppointment = entries(AT_NORTH, plan({ user_id: employee.user.id }));
  const follow = ({ id }) => ({ target_type: 'vehicle', target_id: id });
  const subscription = entries(['employee'], async () =>
    employee.post('/subscriptions', follow(await addVehicle())),
  );
  const atNorth = (fields?: object) => () => ({ vin: nextVin(), location_id: north.id, ...fields });
  const inspectors = ['admin', 'employee'] as const;
  return [
    create('POST /vehicles', AT_NORTH, atNorth()),
    create('POST /vehicles', ADMIN, atNorth({ sale_price: 1 }), 'with a price'),
    create('POST /vehicles/walk-in', inspectors, atNorth()),
    create('POST /vehicles/walk-in', ADMIN, atNorth({ inspector_id: planner.user.id }), 'for another'),
    aboutVehicle(
      'POST /vehicles/walk-in',
      ['admin', 'southEmployee'],
      ({ vin }) => ({ vin, location_id: south.id }),
      'from another yard',
    ),
    vehicle('PATCH /vehicles/{id}', AT_NORTH, { plate: 'AB-12-C', mileage_km: 10 }),
    vehicle(
      'PATCH /vehicles/{id}',
      AT_NORTH,
      async () => ({ stage_id: (await admin.list('/stages'))[1].id }),
      'stage',
    ),
    vehicle('PATCH /vehicles/{id}', ADMIN, { purchase_price: 1 }, 'price'),
    vehicle('PATCH /vehicles/{id}', ADMIN, { status: 'delivered' }, 'status'),
    vehicle('DELETE /vehicles/{id}', ADMIN),
    deleted('POST /vehicles/{id}/restore', ADMIN),
    vehicle('POST /vehicles/{id}/photos', AT_NORTH, () => photoForm()),
    vehicle(
      'POST /vehicles/{id}/photos',
      inspectors,
      () => photoForm({ inspection_id: randomUUID() }),
      'of an inspection',
    ),
    aboutVehicle('POST /inspections', inspectors, ({ id }) => inspectionOf(id)),
    aboutVehicle(
      'POST /inspections',
      ADMIN,
      ({ id }) => inspectionOf(id, { inspector_id: planner.user.id }),
      'for another',
    ),
    arrival(
      'POST /inspections',
      inspectors,
      ({ id, vehicle_id }) => inspectionOf(vehicle_id, { transport_id: id }),
      'an arrival',
    ),
    aboutVehicle('POST /inspections/batch', inspectors, ({ id }) => ({ inspections: [inspectionOf(id)] })),
    inspection('DELETE /inspections/{id}', ADMIN),
    inspection('POST /inspections/{id}/move', ADMIN, async () => ({ vehicle_id: (await addVehicle()).id })),
    dented('POST /vehicles/{id}/repairs', AT_NORTH, ({ damage_ids }) => ({ damage_ids })),
    repair('DELETE /repairs/{id}', inspectors),
    create('POST /appointments', AT_NORTH, appointmentOf({ user_id: employee.user.id })),
    ownAppointment('PATCH /appointments/{id}', AT_NORTH, { title: 'Moved' }, 'the employee’s'),
    ownAppointment('PATCH /appointments/{id}', STAFF, { user_id: planner.user.id }, 'handed on'),
    yardAppointment('PATCH /appointments/{id}', STAFF, { title: 'Moved' }, 'the yard’s'),
    ownAppointment('DELETE /appointments/{id}', AT_NORTH, undefined, 'the employee’s'),
    yardAppointment('DELETE /appointments/{id}', STAFF, undefined, 'the yard’s'),
    aboutVehicle('POST /subscriptions', AT_NORTH, follow),
    subscription('DELETE /subscriptions/{id}', ['employee']),
  ];
}
