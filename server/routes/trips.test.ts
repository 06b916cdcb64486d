import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { fresh, noticesOf, pdfText } from '../testing/handovers';
import { addPhoto, inspectionOf } from '../testing/inspections';
import { hoursFromNow, pathOf, SIGNED, transportsOf, tripPath, windowAt } from '../testing/transports';
import { useServer } from '../testing/use-server';

const server = await useServer();
const company = await server.addCompany();
const { admin, planner, employee, southEmployee, carrier, rivalCarrier, north, south, addVehicle } = company;
const { book, bookTrip, route, vehicleOf } = transportsOf(company);

const read = (trip, user = planner) => user.get(tripPath(trip));
const statusesOf = async (trip) => (await read(trip)).transports.map(({ status }) => status);
const noticesAbout = (user, trip) => noticesOf(user, trip, ...trip.transports);
const cars = async (count) =>
  (await Promise.all(Array.from({ length: count }, () => addVehicle()))).map(({ id }) => ({
    id: randomUUID(),
    vehicle_id: id,
  }));
const atStop = (transports, handover, fields = {}) => {
  const signed_for = transports.map(() => randomUUID());
  const common = { handover, signature: SIGNED, signed_for, performed_at: hoursFromNow(0), ...fields };
  return {
    handovers: transports.map(({ id }, index) => ({ ...common, id: signed_for[index], transport_id: id })),
  };
};

describe('booking', () => {
  it('makes one trip, with each car’s own reference, and tells the carrier once', async () => {
    const [first, ...others] = await cars(3);
    const booking = route({
      vehicles: [{ ...first, reference: 'Lot 12', does_not_run: true }, ...others],
      trip: true,
    });
    const { items } = await planner.post('/transports/batch', booking);
    expect(await planner.post('/transports/batch', booking)).toEqual({ items });
    const trip = await read({ id: items[0].trip_id }, carrier);
    expect(trip).toMatchObject({
      number: expect.stringMatching(/^TRIP-\d{5}$/),
      status: 'requested',
      transports: [{ reference: 'Lot 12', does_not_run: true }, { reference: null }, {}],
      stops: [
        { kind: 'loading', place: 'Kanaalweg 8, Utrecht' },
        { kind: 'delivery', place: 'North Yard' },
      ],
    });
    expect(await noticesAbout(carrier, trip)).toEqual([
      expect.stringContaining(`${trip.number} requested: 3 cars, Kanaalweg`),
    ]);
  });

  it('splits by cars per truck, and leaves a last single car without a trip', async () => {
    const { items } = await planner.post(
      '/transports/batch',
      route({ vehicles: await cars(7), cars_per_truck: 3 }),
    );
    const trips = [...new Set(items.map(({ trip_id }) => trip_id))];
    expect(items.map(({ trip_id }) => trips.indexOf(trip_id))).toEqual([0, 0, 0, 1, 1, 1, 2]);
    expect(trips[2]).toBeNull();
  });

  it('finds pasted VINs and plates, names the rest, and lists free cars first', async () => {
    const [spaced, booked, byVin] = [
      await addVehicle({ plate: 'PS-12-T', make: 'Pasted' }),
      await addVehicle({ plate: 'PS34T', make: 'Pasted' }),
      await addVehicle(),
    ];
    await Promise.all([1, 2].map(() => addVehicle({ plate: 'TWIN' })));
    const job = await book({ vehicle_id: booked.id });
    const text = ` ps 12 t;\r\n\r\n"${byVin.vin.toLowerCase()}"\tps34t NOPE1, twin|PS12T`;
    expect(await planner.post('/vehicles/lookup', { text })).toMatchObject({
      items: [
        { id: spaced.id },
        { id: byVin.id },
        { id: booked.id, open_transports: [{ number: job.number }] },
      ],
      not_found: ['NOPE1'],
      ambiguous: ['twin'],
    });
    expect((await planner.list('/vehicles/bookable?q=pasted')).map(({ id }) => id)).toEqual([
      spaced.id,
      booked.id,
    ]);
    expect((await southEmployee.post('/vehicles/lookup', { text })).items).toEqual([]);
  });
});

describe('a change to a trip', () => {
  it('reaches every car, and each person once', async () => {
    const trip = await bookTrip(3);
    const once = async (user, change, text) => {
      const before = (await noticesAbout(user, trip)).length;
      const answer = await change();
      expect((await noticesAbout(user, trip)).slice(before)).toEqual([expect.stringMatching(text)]);
      return answer;
    };
    const eta = hoursFromNow(49);
    const confirmed = await once(
      planner,
      () => carrier.post(tripPath(trip, 'confirm'), { driver_name: 'Sam', truck: '12', eta }),
      /confirmed by Delta Haul: 3 cars$/,
    );
    expect(confirmed).toMatchObject({
      awaits_confirmation: false,
      driver_name: 'Sam',
      stops: [{ eta: null }, { eta }],
    });
    const late = { stop_etas: [{ stop: trip.stops[1].key, eta: hoursFromNow(54) }] };
    expect(
      (
        await once(
          planner,
          () => carrier.patch(tripPath(trip), late),
          /is delayed until .*, 3 h after its window: 3 cars/,
        )
      ).flags,
    ).toEqual(['late']);
    const moved = await once(
      carrier,
      () => planner.patch(tripPath(trip), { move_to_day: '2031-05-02' }),
      /rescheduled: 3 cars, .*Fri 2 May/,
    );
    expect(moved).toMatchObject({ awaits_confirmation: true, flags: [] });
    await planner.patch(tripPath(trip), windowAt(0));
    await once(
      employee,
      () => carrier.patch(tripPath(trip), { status: 'in_transit' }),
      /loaded: 3 cars are on their way/,
    );
    await once(planner, () => carrier.patch(tripPath(trip), { status: 'delivered' }), /delivered: 3 cars$/);
    expect(await carrier.patch(tripPath(trip), { status: 'delivered' })).toMatchObject({
      delivered_count: 3,
      actions: [],
    });
    expect((await planner.try('PATCH', tripPath(trip), windowAt(5))).status).toBe(409);
    expect((await vehicleOf(trip.transports[2])).status).toBe('in_stock');
  });

  it('is made whole or not at all, and not from a stale screen', async () => {
    const trip = await bookTrip(3);
    await book({ vehicle_id: trip.transports[2].vehicle_id, status: 'in_transit', confirm: true });
    expect((await planner.try('PATCH', tripPath(trip), { status: 'in_transit', notes: 'Go' })).status).toBe(
      409,
    );
    expect(await read(trip)).toEqual(trip);
    await planner.patch(pathOf(trip.transports[0]), { notes: 'Changed' });
    expect(
      (await planner.try('PATCH', tripPath(trip), { status: 'cancelled', version: trip.version })).body.code,
    ).toBe('stale_version');
  });

  it('of carrier keeps the trip, and one car’s takes that car off', async () => {
    const trip = await bookTrip(3);
    expect((await planner.patch(pathOf(trip.transports[0]), { carrier_org_id: null })).trip_id).toBeNull();
    expect(await planner.patch(tripPath(trip), { carrier_org_id: rivalCarrier.user.org_id })).toMatchObject({
      car_count: 2,
      carrier_name: 'Rival Freight',
    });
    expect(await noticesOf(carrier, null)).toContain(`Withdrawn: 2 cars of ${trip.number}`);
    expect((await carrier.try('GET', tripPath(trip))).status).toBe(404);
    await rivalCarrier.post(tripPath(trip, 'decline'), { reason: 'No truck' });
    expect(await read(trip)).toMatchObject({ car_count: 2, flags: ['no_carrier'] });
  });

  it('of one car’s ETA holds for its whole stop', async () => {
    const trip = await bookTrip(3);
    await planner.patch(pathOf(trip.transports[2]), { to_location_id: south.id });
    const eta = hoursFromNow(50);
    await carrier.patch(pathOf(trip.transports[0]), { eta });
    expect((await read(trip)).transports.map((car) => car.eta)).toEqual([eta, eta, null]);
    expect(await read(trip, southEmployee)).toMatchObject({ car_count: 1, to: ['South Yard'] });
  });
});

describe('the cars of a trip', () => {
  it('can be grouped, added and taken off', async () => {
    const [one, two, rivals] = [
      await book(),
      await book({ to_location_id: south.id }),
      await book({ carrier_org_id: rivalCarrier.user.org_id }),
    ];
    expect(
      (await planner.try('POST', '/trips', { transport_ids: [one.id, rivals.id] })).body.fields,
    ).toHaveProperty('carrier_org_id');
    const grouping = { id: randomUUID(), transport_ids: [one.id, two.id] };
    const trip = await planner.post('/trips', grouping);
    expect(await planner.post('/trips', grouping)).toEqual(trip);
    expect(trip.stops).toHaveLength(3);
    await carrier.patch(tripPath(trip), { driver_name: 'Sam' });

    const adding = { add_transport_ids: [rivals.id], remove_transport_ids: [one.id] };
    expect((await planner.try('PATCH', tripPath(trip), adding)).body.message).toContain(
      'withdrawn from Rival Freight',
    );
    await planner.patch(tripPath(trip), { ...adding, confirm: true });
    await planner.post('/transports/batch', route({ vehicles: await cars(1), trip_id: trip.id }));
    expect((await read(trip, carrier)).transports).toMatchObject(
      Array(3).fill({ driver_name: 'Sam', carrier_name: 'Delta Haul' }),
    );
    expect(await planner.get(pathOf(one))).toMatchObject({
      trip_id: null,
      driver_name: null,
      carrier_name: 'Delta Haul',
    });
  });

  it('have one driver, whichever car is given one, unless that car is reassigned', async () => {
    const trip = await bookTrip(3);
    await carrier.post(pathOf(trip.transports[1], 'confirm'), { driver_user_id: carrier.user.id });
    await carrier.patch(pathOf(trip.transports[2]), { truck: '12' });
    expect((await read(trip)).transports).toMatchObject(
      Array(3).fill({ driver_user_id: carrier.user.id, truck: '12' }),
    );

    await planner.patch(tripPath(trip), { carrier_org_id: null, driver_user_id: employee.user.id });
    const reassignment = { carrier_org_id: null, driver_user_id: southEmployee.user.id };
    expect(await planner.patch(pathOf(trip.transports[0]), reassignment)).toMatchObject({
      ...reassignment,
      trip_id: null,
    });
    expect(await read(trip)).toMatchObject({ car_count: 2, driver_user_id: employee.user.id });
  });

  it('that join are scheduled with it, and get the ETAs of their own stops', async () => {
    const [trip, eta] = [await bookTrip(2), hoursFromNow(50)];
    await carrier.patch(tripPath(trip), { eta });
    const [here, elsewhere] = [await book(), await book({ to_location_id: south.id })];
    await carrier.patch(pathOf(elsewhere), { eta: hoursFromNow(60) });
    await planner.patch(tripPath(trip), { add_transport_ids: [here.id, elsewhere.id] });
    await planner.post(
      '/transports/batch',
      route({ vehicles: await cars(1), trip_id: trip.id, status: 'scheduled' }),
    );
    expect(await read(trip)).toMatchObject({
      status: 'scheduled',
      transports: [{ eta }, { eta }, { eta }, { eta: null }, { eta }],
    });
  });

  it('that are on the road join only after a warning', async () => {
    const [trip, job] = [
      await bookTrip(2),
      await book({ status: 'in_transit', carrier_org_id: rivalCarrier.user.org_id }),
    ];
    const { body } = await planner.try('PATCH', tripPath(trip), { add_transport_ids: [job.id] });
    expect(body).toMatchObject({
      code: 'confirmation_required',
      message: expect.stringContaining('is on the road'),
    });
  });

  it('that join a declined trip wait for a carrier too', async () => {
    const [trip, job] = [await bookTrip(2), await book({ status: 'scheduled' })];
    await carrier.post(tripPath(trip, 'decline'), { reason: 'No truck' });
    await planner.patch(tripPath(trip), { add_transport_ids: [job.id], confirm: true });
    expect((await read(trip)).transports).toMatchObject(Array(3).fill({ flags: ['no_carrier'] }));
  });

  it('come back from a cancellation to the present driver, or leave a trip that has another carrier', async () => {
    const trip = await bookTrip(3);
    const [first, second] = trip.transports;
    const undo = (car) => planner.post(pathOf(car, 'undo'), { reason: 'Wanted after all' });
    for (const car of [first, second]) await planner.patch(pathOf(car), { status: 'cancelled' });
    await carrier.patch(tripPath(trip), { driver_name: 'Sam' });
    expect(await undo(first)).toMatchObject({ trip_id: trip.id, driver_name: 'Sam' });
    await planner.patch(tripPath(trip), { carrier_org_id: rivalCarrier.user.org_id });
    expect(await undo(second)).toMatchObject({ trip_id: null, carrier_name: 'Delta Haul' });
  });

  it('are counted in a notice, which names no route that only some of them have', async () => {
    const trip = await bookTrip(4);
    const ids = trip.transports.map(({ id }) => id);
    await planner.patch(pathOf(trip.transports[3]), { to_location_id: south.id });
    await planner.patch(tripPath(trip), windowAt(96));
    await planner.patch(tripPath(trip), { remove_transport_ids: ids.slice(0, 2) });
    expect(await noticesAbout(carrier, trip)).toEqual(
      expect.arrayContaining([
        `${trip.number} rescheduled: 4 cars`,
        `Taken off the truck: 2 cars of ${trip.number}`,
      ]),
    );
  });
});

describe('at a stop', () => {
  it('one signature loads all the cars, once, also when one has moved on', async () => {
    const trip = await bookTrip(4);
    const stop = atStop(trip.transports, 'loading');
    await planner.patch(pathOf(trip.transports[3]), { status: 'cancelled' });
    const before = (await noticesAbout(employee, trip)).length;
    for (let time = 0; time < 2; time++)
      expect(
        (await carrier.post('/transports/proofs', stop)).receipts.map(({ standing }) => standing),
      ).toEqual(['counts', 'counts', 'counts', 'void']);
    const { transport_id, ...alone } = stop.handovers[0];
    expect((await carrier.post(pathOf({ id: transport_id }, 'proofs'), alone)).proofs).toHaveLength(1);

    expect(await statusesOf(trip)).toEqual(['in_transit', 'in_transit', 'in_transit', 'cancelled']);
    expect((await noticesAbout(employee, trip)).slice(before)).toHaveLength(1);
    const [handover] = (await carrier.get(pathOf(trip.transports[0], 'handovers'))).handovers;
    expect(handover.signed_for).toEqual(trip.transports.map(({ vehicle }) => vehicle));
  });

  it('a reader sees only the signed cars that are theirs to see', async () => {
    const trip = await bookTrip(2);
    await planner.patch(pathOf(trip.transports[1]), { to_location_id: south.id });
    await carrier.patch(tripPath(trip), { status: 'in_transit', proof: { signature: SIGNED } });
    const signedFor = async (user) =>
      (await user.get(pathOf(trip.transports[1], 'handovers'))).handovers[0].signed_for;
    expect([(await signedFor(planner)).length, await signedFor(southEmployee)]).toEqual([
      2,
      [trip.transports[1].vehicle],
    ]);
  });

  it('a car is left behind with a photo, and too late that becomes a problem', async () => {
    const trip = await bookTrip(3);
    const [left, loaded] = trip.transports;
    const photo = await addPhoto(carrier, left.vehicle_id, { transport_id: left.id });
    const leaving = { id: randomUUID(), reason: 'No keys', photo_ids: [photo.id] };
    for (let time = 0; time < 2; time++)
      expect((await carrier.post(pathOf(left, 'decline'), leaving)).receipt.standing).toBe('counts');
    expect(await planner.get(pathOf(left))).toMatchObject({
      trip_id: null,
      flags: ['no_carrier'],
      decline_reason: 'No keys',
    });
    expect((await planner.get(pathOf(left, 'handovers'))).problems).toMatchObject([
      { kind: 'left_behind', photo_ids: [photo.id] },
    ]);
    expect((await noticesOf(planner, left)).at(-1)).toContain('left behind by Delta Haul: No keys');

    await planner.patch(pathOf(loaded), { status: 'in_transit' });
    expect((await carrier.try('POST', pathOf(loaded, 'decline'), { reason: 'Full' })).status).toBe(409);
    expect(
      (await carrier.post(pathOf(loaded, 'decline'), { id: randomUUID(), reason: 'Full' })).receipt.standing,
    ).toBe('unfit');
    expect(await planner.get(pathOf(loaded))).toMatchObject({
      status: 'in_transit',
      problem: { kind: 'left_behind' },
    });
  });

  it('one notice counts the cars that are damaged, or whose handover does not fit', async () => {
    const [trip, cancelled] = [await bookTrip(3, windowAt(-1)), await bookTrip(2)];
    const lastNotice = async (about) => (await noticesAbout(planner, about)).at(-1);
    for (const [handover, panel, news] of [
      ['loading', 'boot', 'Damage or missing items found on'],
      ['delivery', 'roof', 'New damage on'],
    ]) {
      const damages = [fresh({ id: undefined, panel })];
      await carrier.post('/transports/proofs', atStop(trip.transports, handover, { damages }));
      expect(await lastNotice(trip)).toBe(`${news} 3 cars of ${trip.number}`);
    }
    await planner.patch(tripPath(cancelled), { status: 'cancelled' });
    await carrier.post('/transports/proofs', atStop(cancelled.transports, 'loading'));
    expect(await lastNotice(cancelled)).toBe(`A handover does not fit for 2 cars of ${cancelled.number}`);
  });

  it('the yard inspects the cars under one signature, and the trip note prints it once', async () => {
    const trip = await bookTrip(3, windowAt(-1));
    await carrier.post(
      '/transports/proofs',
      atStop(trip.transports, 'loading', { damages: [fresh({ id: undefined, panel: 'boot' })] }),
    );
    expect((await employee.get('/yard')).arrivals.filter(({ trip_id }) => trip_id === trip.id)).toHaveLength(
      3,
    );
    const signed_for = trip.transports.map(() => randomUUID());
    const inspections = trip.transports.map(({ id, vehicle_id }, index) =>
      inspectionOf(vehicle_id, {
        id: signed_for[index],
        transport_id: id,
        location_id: north.id,
        repaired_damage_ids: [],
        signed_for,
        signature: { ...SIGNED, name: 'Sam' },
      }),
    );
    const before = (await noticesAbout(planner, trip)).length;
    for (let time = 0; time < 2; time++)
      expect((await employee.post('/inspections/batch', { inspections })).receipts).toHaveLength(3);
    expect((await noticesAbout(planner, trip)).slice(before)).toEqual([`${trip.number} delivered: 3 cars`]);

    for (const reader of [planner, carrier]) {
      const text = await pdfText(reader, tripPath(trip, 'report'));
      for (const { vehicle } of trip.transports) expect(text).toContain(vehicle.vin);
      expect([text.match(/Signed by (Sam|Gate office)/g), text.match(/Boot: medium dent/g)?.length]).toEqual([
        ['Signed by Gate office', 'Signed by Sam'],
        6,
      ]);
    }
  });
});

it('a trip is found by search, and named in the export', async () => {
  const trip = await bookTrip(2);
  expect((await carrier.get(`/search?q=${trip.number}`)).trips).toMatchObject([
    { id: trip.id, car_count: 2 },
  ]);
  expect((await admin.get('/export/transports')).toString()).toContain(trip.number);
});

it('gives the timelines of a trip’s cars as its own, to those who may read them', async () => {
  const [trip] = [await bookTrip(2), await book()];
  await carrier.post(tripPath(trip, 'confirm'), {});
  const timelineFor = (user) => user.list(`/activity?target_type=trip&target_id=${trip.id}`);
  const lines = await timelineFor(planner);
  expect(new Set(lines.map(({ target_id }) => target_id))).toEqual(
    new Set(trip.transports.map(({ id }) => id)),
  );
  expect(lines.filter(({ action }) => action === 'confirmed')).toHaveLength(2);
  expect(await timelineFor(rivalCarrier)).toEqual([]);
});

it('keeps a car’s time on the trip in its timeline, and nothing from before or after', async () => {
  const [trip, later] = [await bookTrip(3), await book()];
  const [removed, declined] = trip.transports;
  await planner.patch(pathOf(later), { notes: 'Before' });
  await planner.patch(tripPath(trip), { add_transport_ids: [later.id], remove_transport_ids: [removed.id] });
  await planner.patch(pathOf(removed), { notes: 'After' });
  await carrier.post(pathOf(declined, 'decline'), { reason: 'No room' });
  const lines = await planner.list(`/activity?target_type=trip&target_id=${trip.id}`);
  const linesOf = ({ id }) => lines.filter(({ target_id }) => target_id === id);
  expect(linesOf(removed)[0]).toMatchObject({
    summary: `Taken off ${trip.number}`,
    vehicle: removed.vehicle,
  });
  expect(linesOf(declined)[0].summary).toBe('Declined by Delta Haul');
  expect(linesOf(later).map(({ summary }) => summary)).toEqual(['Scheduled', `Added to ${trip.number}`]);
});
