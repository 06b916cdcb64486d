import { randomUUID } from 'node:crypto';
import type { Company } from './company';
import { hoursAgo, rated, signedBy } from './parts';
import type { Recorder } from './recorder';

/** Cars that come unannounced, are mistaken for another, or are repaired. Each car's plate says which. */
export async function playGate(recorder: Recorder, { north, nextVin, addCar, inspect }: Company) {
  const { users, create, post, orgOf } = recorder;
  const { admin, supplier } = users;
  const photo = (car) => recorder.addPhoto('north', car);
  const mark = async (car, panel: string) => ({
    ...{ id: randomUUID(), panel, kind: 'dent', size: 'medium', known: false },
    photo_ids: [await photo(car)],
  });

  async function walkedIn() {
    const car = await post('north', '/vehicles/walk-in', {
      vin: nextVin(),
      plate: 'WALKIN',
      location_id: north.id,
    });
    await inspect('north', car, {
      odometer_mi: 1250,
      odometer_km: 2012,
      views: { front_left: await photo(car), dashboard: await photo(car) },
      shown: { since: null, distance_km: null, newly_missing: [], without_history: true },
      signature: { ...signedBy('Kim de Vries'), statement: 'I confirm that WALKIN was received as listed.' },
    });
  }

  async function mistakenForAnother() {
    const [wrong, right] = [await addCar('MOVEDFROM'), await addCar('MOVEDTO')];
    const { id } = await inspect('north', wrong, {
      items: rated({ exterior: ['damage'] }),
      damages: [await mark(wrong, 'roof')],
      signature: signedBy('Customer'),
    });
    await admin.post(`/inspections/${id}/move`, { vehicle_id: right.id });
  }

  async function repairedOnOrder() {
    const car = await addCar('REPAIRED');
    const [bonnet, boot] = [await mark(car, 'bonnet'), await mark(car, 'boot')];
    await inspect('north', car, {
      performed_at: hoursAgo(5),
      items: rated({ exterior: ['damage'] }),
      damages: [bonnet, boot],
    });
    const order = await create('admin', '/work-orders', {
      title: 'Push out the bonnet',
      vehicle_id: car.id,
      damage_ids: [bonnet.id],
      assignee_org_id: orgOf('supplier'),
    });
    for (const status of ['in_progress', 'done'])
      await supplier.patch(`/work-orders/${order.id}`, { status });
    await create('north', `/vehicles/${car.id}/repairs`, { damage_ids: [bonnet.id], note: 'Wie neu' });
    const mistake = randomUUID();
    await admin.post(`/vehicles/${car.id}/repairs`, { id: mistake, damage_ids: [boot.id] });
    await admin.delete(`/repairs/${mistake}`);
  }

  await walkedIn();
  await mistakenForAnother();
  await repairedOnOrder();
}
