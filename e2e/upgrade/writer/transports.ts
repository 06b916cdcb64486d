import { randomUUID } from 'node:crypto';
import type { Company } from './company';
import { FAR_WINDOW, hoursAgo, pastWindow, rated, signedBy } from './parts';
import type { Recorder } from './recorder';

/** Transports in every state, most with something awkward. Each car's plate says what. */
export async function playTransports(recorder: Recorder, company: Company) {
  const { users, create, post, orgOf } = recorder;
  const { admin, planner, carrier, secondCarrier } = users;
  const { north, south, addCar, book, inspect } = company;
  const pathOf = (job, call = '') => `/transports/${job.id}${call}`;
  const step =
    (status: string) =>
    (user: string, job, body = {}) =>
      recorder.send({ user, method: 'PATCH', path: pathOf(job), body: { status, ...body } });
  const [load, deliver] = [step('in_transit'), step('delivered')];
  const photo = (user: string, job) =>
    recorder.addPhoto(user, { id: job.vehicle_id }, { transport_id: job.id });
  const heldPhoto = (user: string, job) =>
    recorder.holdPhoto(user, { id: job.vehicle_id }, { transport_id: job.id }, pathOf(job));

  async function provenAtBothEnds() {
    const car = await addCar('PROVEN');
    const job = await book(car, {
      ...pastWindow(2),
      from_location_id: null,
      from_contact_name: 'Γιώργος',
      from_contact_phone: '+31 6 1234 5678',
      to_address: 'Havenweg 1, Zwolle',
      to_contact_name: 'Gate office',
      to_contact_phone: '038 123 4567',
      notes: 'Keys at the desk.\nRing "twice", then wait.',
      confirm: true,
    });
    const driver = { driver_name: 'Ömer Çelik', driver_phone: '+31 6 8765 4321', truck: 'BX-12-TR' };
    await carrier.post(pathOf(job, '/confirm'), { ...driver, eta: job.window_end });
    const photo_ids = [await photo('carrier', job), await photo('carrier', job)];
    await load('carrier', job, {
      proof: { signature: signedBy('Γιώργος'), odometer_km: 20_100, note: 'Wet and dirty', photo_ids },
    });
    await deliver('carrier', job, {
      proof: {
        signature: signedBy('Gate office'),
        odometer_km: 20_101,
        photo_ids: [await photo('carrier', job), await heldPhoto('carrier', job)],
      },
    });
    // Received after the delivery and not linked to it, with damage that nobody noted on the road.
    await inspect('north', car, {
      odometer_km: 20_101,
      items: rated({ exterior: ['damage'] }),
      damages: [
        { panel: 'roof', kind: 'dent', size: 'small', photo_ids: [await recorder.addPhoto('north', car)] },
      ],
    });
    await admin.patch(`/vehicles/${car.id}`, { plate: 'RENAMED' });
  }

  async function carrierReplacedOnTheRoad(plate: string, isDelivered: boolean) {
    const job = await book(await addCar(plate), pastWindow(3));
    await carrier.post(pathOf(job, '/confirm'), { driver_name: 'First driver' });
    const photo_ids = [await photo('carrier', job), await heldPhoto('carrier', job)];
    await load('carrier', job, { proof: { signature: signedBy('Dealer'), photo_ids } });
    await create('carrier', pathOf(job, '/problems'), { kind: 'other', note: 'The truck broke down' });
    await planner.patch(pathOf(job), { carrier_org_id: orgOf('secondCarrier') });
    await secondCarrier.patch(pathOf(job), { driver_name: 'Иван Петров' });
    await create('secondCarrier', pathOf(job, '/comments'), { note: 'Поех колата' });
    if (!isDelivered) return;
    await planner.post(pathOf(job, '/resolve'), { note: 'Taken over' });
    await deliver('secondCarrier', job, {
      proof: {
        signature: { outcome: 'refused', name: 'Night guard' },
        photo_ids: [await photo('secondCarrier', job)],
      },
    });
  }

  async function completedByInspections() {
    const loadedCar = await addCar('RECEIVED', { location_id: south.id });
    const loaded = await book(loadedCar, { ...pastWindow(4), from_location_id: south.id });
    await load('south', loaded, { proof: { odometer_km: 990 } });
    await inspect('north', loadedCar, { transport_id: loaded.id, signature: signedBy('Ömer Çelik') });

    const car = await addCar('NEVERLOADED');
    await inspect('north', car, { transport_id: (await book(car, pastWindow(5))).id });

    const wrongCar = await addCar('WRONGCAR');
    const mistake = await inspect('north', wrongCar, {
      transport_id: (await book(wrongCar, pastWindow(6))).id,
    });
    await admin.delete(`/inspections/${mistake.id}`);
  }

  async function cancelledAfterLoading() {
    const car = await addCar('CANCELLED');
    const job = await book(car, pastWindow(7));
    await load('carrier', job, {
      proof: { signature: signedBy('Dealer'), photo_ids: [await photo('carrier', job)] },
    });
    await planner.patch(pathOf(job), { status: 'cancelled', reason: 'Wrong car on the truck' });
    const second = await book(car);
    await planner.patch(pathOf(second), { status: 'cancelled' });
    await admin.delete(pathOf(second));
  }

  async function bareStepsByOwnDriver() {
    const car = await addCar('BARE');
    const route = {
      type: 'delivery',
      from_location_id: north.id,
      to_location_id: null,
      to_address: 'Dam 1, Amsterdam',
    };
    const job = await book(car, { ...route, ...pastWindow(8), carrier_org_id: null });
    // Dated more than a week before it was booked.
    await load('planner', job, { occurred_at: job.window_start });
    await deliver('planner', job, { occurred_at: job.window_end });
  }

  async function provenAfterwards() {
    const job = await book(await addCar('LATEPROOF'), pastWindow(9));
    await load('carrier', job);
    await post('north', pathOf(job, '/proofs'), { handover: 'loading', note: 'Told by phone' });
    await deliver('carrier', job);
    await post('carrier', pathOf(job, '/proofs'), {
      handover: 'delivery',
      signature: { outcome: 'nobody_present' },
      odometer_km: 0,
      note: 'Left at the gate',
      photo_ids: [await photo('carrier', job)],
    });
  }

  async function onTheRoadAndRerouted() {
    const job = await book(await addCar('REROUTED'), pastWindow(10));
    await load('carrier', job, { proof: { signature: signedBy('Dealer') } });
    // No proof names this photo.
    await photo('carrier', job);
    await planner.patch(pathOf(job), { to_location_id: south.id });
  }

  async function troubledBeforeLoading() {
    const job = await book(await addCar('PROBLEM'), pastWindow(11));
    await create('carrier', pathOf(job, '/problems'), { kind: 'not_ready' });
    await carrier.post(pathOf(job, '/resolve'));
    await create('carrier', pathOf(job, '/problems'), { kind: 'wont_start', note: 'Flat battery' });
    await create('planner', pathOf(job, '/comments'), { note: 'Bring cables 🔋' });
    await photo('carrier', job);
    await planner.patch(pathOf(job), { vehicle_id: (await addCar('SWAPPEDIN')).id });
  }

  async function bookedTogether() {
    const cars = [await addCar('DECLINED'), await addCar('REVOKED')];
    const { items } = await post('planner', '/transports/batch', {
      type: 'pickup',
      status: 'scheduled',
      from_address: 'Auction, Barneveld',
      to_location_id: north.id,
      carrier_org_id: orgOf('secondCarrier'),
      ...FAR_WINDOW,
      vehicles: cars.map(({ id }) => ({ id: randomUUID(), vehicle_id: id })),
    });
    await secondCarrier.post(pathOf(items[0], '/decline'), { reason: 'No truck that day' });
    await planner.patch(pathOf(items[1]), { carrier_org_id: orgOf('formerCarrier') });
    await load('formerCarrier', items[1], { proof: { signature: signedBy('Auctioneer') } });
    await admin.delete(`/connections/${company.connections.formerCarrier}`);
  }

  /** With the fewest fields that the calls take, so that their defaults count. */
  async function forTheOtherOwner() {
    const car = await create('otherOwner', '/vehicles', { vin: company.nextVin() });
    const route = { type: 'pickup', from_address: '横浜港', to_address: '東京', ...pastWindow(12) };
    const job = await create('otherOwner', '/transports', { vehicle_id: car.id, ...route });
    await users.otherOwner.patch(pathOf(job), { status: 'scheduled', carrier_org_id: orgOf('carrier') });
    await load('carrier', job, { occurred_at: hoursAgo(1), proof: { signature: signedBy('佐藤') } });
    const vehicles = [{ id: randomUUID(), vehicle_id: car.id }];
    await post('otherOwner', '/transports/batch', { ...route, ...FAR_WINDOW, vehicles });
  }

  await provenAtBothEnds();
  await carrierReplacedOnTheRoad('TAKENOVER', true);
  await carrierReplacedOnTheRoad('TAKINGOVER', false);
  await completedByInspections();
  await cancelledAfterLoading();
  await bareStepsByOwnDriver();
  await provenAfterwards();
  await onTheRoadAndRerouted();
  await troubledBeforeLoading();
  await bookedTogether();
  await forTheOtherOwner();
}
