import { randomUUID } from 'node:crypto';
import type { Company } from './company';
import { hoursAgo, pastWindow, rated, signedBy } from './parts';
import type { Recorder } from './recorder';

/** Cars whose inspections make an awkward history. Each car's plate says what. */
export async function playInspections(recorder: Recorder, { north, addCar, book, inspect }: Company) {
  const { admin, planner, north: employee, leaver } = recorder.users;
  const photo = (car, fields?: object) => recorder.addPhoto('north', car, fields);
  const mark = (panel: string, kind: string, size: string, more = {}) => ({ panel, kind, size, ...more });

  async function repairedAndWorsened() {
    const car = await addCar('DAMAGED');
    const first = await photo(car);
    await inspect('north', car, {
      performed_at: hoursAgo(72),
      items: rated({ exterior: ['damage'] }),
      damages: [
        mark('bonnet', 'scratch', 'small', { photo_ids: [first] }),
        mark('left_front_door', 'dent', 'medium'),
        mark('windscreen', 'chip', 'medium'),
        { area: 'interior', kind: 'stain', size: 'large', note: 'Кофе on the back seat' },
      ],
      signature: signedBy('李雷'),
    });

    // The scratch is worse, the dent repaired, the chip listed twice, and one photo is still on the phone.
    const id = randomUUID();
    const worse = await photo(car, { inspection_id: id, taken_at: hoursAgo(25) });
    const held = await recorder.holdPhoto('north', car, { inspection_id: id }, `/inspections/${id}`);
    await inspect('north', car, {
      id,
      kind: 'return',
      items: rated({ exterior: ['damage', 'See the marks'] }).reverse(),
      odometer_km: 1400,
      fuel_pct: 0,
      photo_ids: [held],
      damages: [
        mark('bonnet', 'scratch', 'large', {
          area: 'exterior',
          note: 'Down to the metal',
          photo_ids: [worse],
          earlier_photo_ids: [first],
        }),
        mark('windscreen', 'chip', 'medium'),
        mark('windscreen', 'chip', 'small'),
        { area: 'interior', panel: null, kind: 'stain', size: 'large' },
      ],
      signature: { outcome: 'refused', name: 'Customer' },
      transport_id: null,
      location_id: north.id,
      performed_at: hoursAgo(24),
      confirm: false,
      inspector_id: employee.user.id,
    });

    // The repaired door is dented again, and the scratch is listed smaller than before.
    const last = await inspect('north', car, {
      odometer_km: 1500,
      damages: [mark('bonnet', 'scratch', 'medium'), mark('left_front_door', 'dent', 'small')],
      signature: signedBy('Zoë Brontë'),
    });
    // Added after the signature, and not on the inspection's list.
    await photo(car, { inspection_id: last.id });

    // It arrives last and belongs second, which changes what the signed Return is compared with.
    await inspect('admin', car, {
      performed_at: hoursAgo(48),
      odometer_km: 1200,
      inspector_id: leaver.user.id,
      damages: [
        mark('bonnet', 'scratch', 'small'),
        mark('left_front_door', 'dent', 'medium'),
        mark('windscreen', 'chip', 'medium'),
      ],
    });
  }

  async function ratedWithoutMarks() {
    const car = await addCar('UNMARKED', { mileage_km: 5000 });
    const items = rated({ interior: ['damage', 'Torn seat'], keys: ['missing', 'Spare key'] });
    await inspect('north', car, { odometer_km: 5100, items, photo_ids: [await photo(car)] });
    // A lower reading that nobody vouched for, then one that the inspector did.
    await inspect('north', car, {
      kind: 'return',
      odometer_km: 510,
      items: rated({ interior: ['damage', 'Torn seat'], tyres: ['damage'], documents: ['missing'] }),
      photo_ids: [await photo(car)],
      signature: { outcome: 'nobody_present' },
    });
    await inspect('leaver', car, {
      odometer_km: 400,
      confirm: true,
      items: rated({ documents: ['missing'] }),
    });
    await photo(car);
    // Its inspection never arrives.
    await photo(car, { inspection_id: randomUUID() });
  }

  async function finderDeleted() {
    const car = await addCar('FINDERGONE');
    const found = await photo(car);
    const finder = await inspect('north', car, {
      items: rated({ tyres: ['damage'] }),
      damages: [mark('left_rear_wheel', 'scratch', 'medium', { photo_ids: [found] })],
    });
    await inspect('north', car, {
      kind: 'return',
      damages: [mark('left_rear_wheel', 'scratch', 'medium', { earlier_photo_ids: [found] })],
      signature: signedBy('Customer'),
    });
    await admin.delete(`/inspections/${finder.id}`);
  }

  async function deletedWithItsHistory() {
    const car = await addCar('DELETED');
    const job = await book(car, pastWindow(13));
    await planner.patch(`/transports/${job.id}`, {
      status: 'in_transit',
      proof: { signature: signedBy('Dealer') },
    });
    await inspect('north', car, { transport_id: job.id, photo_ids: [await photo(car)] });
    await admin.delete(`/vehicles/${car.id}`);
  }

  await repairedAndWorsened();
  await ratedWithoutMarks();
  await finderDeleted();
  await deletedWithItsHistory();
  await admin.delete(`/users/${leaver.user.id}`);
}
