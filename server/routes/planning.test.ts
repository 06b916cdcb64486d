import { randomUUID } from 'node:crypto';
import { dayIn } from '@yardline/domain/time';
import { describe, expect, it } from 'vitest';
import { fresh } from '../testing/handovers';
import { rated } from '../testing/inspections';
import { hoursFromNow, pathOf, transportsOf, windowAt } from '../testing/transports';
import { useServer } from '../testing/use-server';

const server = await useServer();
const idsOf = (items) => items.map(({ id }) => id);
const dayAt = (hours) => dayIn('Europe/Amsterdam', hoursFromNow(hours));
const on = (day, hour = 8) => ({
  window_start: `${day}T${String(hour).padStart(2, '0')}:00:00Z`,
  window_end: `${day}T20:00:00Z`,
});

describe('the board and the week', async () => {
  const company = await server.addCompany();
  const { planner, carrier, rivalCarrier } = company;
  const { book, bookTrip } = transportsOf(company);
  const early = await book(on('2031-05-05', 6));
  const trip = await bookTrip(3, on('2031-05-05'));
  const between = await book({ ...on('2031-05-06'), carrier_org_id: rivalCarrier.user.org_id });
  await planner.patch(pathOf(trip.transports[2]), on('2031-05-07'));
  const nextWeek = await book({ ...on('2031-05-12'), carrier_org_id: null });
  await book({ ...on('2031-05-06'), status: 'cancelled' });
  await carrier.patch(pathOf(trip.transports[0]), {
    status: 'in_transit',
    driver_name: 'Samira',
    truck: 'Volvo 12',
  });

  async function pages(query) {
    const rows = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await planner.get(`/board?limit=1&${query}${cursor && `&cursor=${cursor}`}`);
      rows.push(...page.items);
      cursor = page.next_cursor;
    }
    return rows;
  }

  it('lists a trip once, in either order and over any pages', async () => {
    const rows = await pages('open=true');
    expect(idsOf(rows)).toEqual(idsOf([early, trip, between, nextWeek]));
    expect(rows[1].trip).toMatchObject({ status: 'in_transit', car_count: 3, loaded_count: 1 });
    expect(idsOf(await pages('open=true&sort=latest'))).toEqual(idsOf([nextWeek, trip, between, early]));
    expect(await planner.get('/transports/counts?open=true')).toMatchObject({
      pills: { open: 6 },
      days: [
        { day: '2031-05-05', count: 4 },
        { day: '2031-05-06', count: 1 },
        { day: '2031-05-12', count: 1 },
      ],
    });
  });

  it('filters by a range of days, and finds a carrier, a driver or a truck', async () => {
    expect(idsOf(await pages('from=2031-05-06&to=2031-05-11'))).toEqual(idsOf([between, trip]));
    expect((await pages('from=2031-05-07'))[0].trip.matching_ids).toEqual([trip.transports[2].id]);
    expect(idsOf(await pages('q=rival fre'))).toEqual([between.id]);
    for (const q of ['samira', 'volvo 12']) expect(idsOf(await pages(`q=${q}`))).toEqual([trip.id]);
    expect(idsOf(await pages('without_carrier=true'))).toEqual([nextWeek.id]);
  });

  it('gives the week in one call, with a trip on the day that it starts', async () => {
    expect(await planner.get('/transports/week?from=2031-05-05')).toMatchObject({
      jobs: [
        { id: early.id, day: '2031-05-05', vehicle: early.vehicle, version: early.version },
        { id: trip.id, day: '2031-05-05', car_count: 3, vehicle: null },
        { id: between.id, day: '2031-05-06', carrier_name: 'Rival Freight' },
      ],
      truncated: false,
    });
  });
});

it('what needs attention comes worst first, with a trip once and by its worst car', async () => {
  const company = await server.addCompany();
  const { planner, carrier, rivalCarrier } = company;
  const { book, bookTrip } = transportsOf(company);
  const [unconfirmed, open, late, later] = [
    await book(windowAt(2)),
    await book({ carrier_org_id: null }),
    await book(windowAt(-9)),
    await book(windowAt(-30)),
  ];
  await book(windowAt(3));
  const trip = await bookTrip(3, windowAt(5));
  await carrier.post(pathOf(trip.transports[1], 'problems'), { kind: 'wont_start' });

  const { items, flags } = await planner.get('/board/attention');
  expect(idsOf(items)).toEqual(idsOf([trip, later, late, open, unconfirmed]));
  expect(items[0].trip).toMatchObject({ flagged: { id: trip.transports[1].id }, flagged_count: 1 });
  expect(flags).toEqual({ problem: 1, damage: 0, late: 2, no_carrier: 1, unconfirmed: 7 });
  expect((await planner.get('/transports/counts?attention=true&flag=late')).flags).toEqual(flags);
  expect(await rivalCarrier.list('/board/attention')).toEqual([]);
});

it('punctuality counts each carrier’s deliveries, and each count opens its list', async () => {
  const company = await server.addCompany();
  const { planner, carrier, rivalCarrier } = company;
  const { book } = transportsOf(company);
  const [early, late, damaged] = [
    await book({ status: 'delivered' }),
    await book({ status: 'delivered', ...windowAt(-9) }),
    await book({ status: 'scheduled' }),
  ];
  await book({ status: 'delivered', carrier_org_id: null });
  await carrier.post(pathOf(damaged, 'proofs'), { handover: 'loading', items: rated() });
  await carrier.post(pathOf(damaged, 'proofs'), {
    id: randomUUID(),
    handover: 'delivery',
    damages: [fresh()],
  });
  await planner.post(pathOf(damaged, 'settle'), { outcome: 'carrier' });

  const path = `/transports/punctuality?from=${dayAt(-24)}&to=${dayAt(24)}`;
  expect(await planner.list(path)).toEqual([
    {
      carrier_org_id: carrier.user.org_id,
      carrier_name: 'Delta Haul',
      delivered: 3,
      on_time: 2,
      late: 1,
      damaged: 1,
    },
    { carrier_org_id: null, carrier_name: null, delivered: 1, on_time: 1, late: 0, damaged: 0 },
  ]);
  const listed = async (outcome) =>
    idsOf(
      await planner.list(
        `/transports?delivered_from=${dayAt(-24)}&carrier_org_id=${carrier.user.org_id}&outcome=${outcome}&sort=earliest`,
      ),
    );
  expect(await Promise.all(['on_time', 'late', 'damaged'].map(listed))).toEqual([
    idsOf([early, damaged]),
    [late.id],
    [damaged.id],
  ]);
  expect([
    await rivalCarrier.list(path),
    await planner.list('/transports/punctuality?from=2020-01-01&to=2020-01-31'),
  ]).toEqual([[], []]);
  expect((await planner.try('GET', '/transports/punctuality?from=2020-02-01&to=2020-01-31')).status).toBe(
    422,
  );
});

describe('booking without traps', async () => {
  const company = await server.addCompany();
  const { planner, carrier, north, south, addVehicle } = company;
  const { book, route } = transportsOf(company);

  it.each([
    [
      { type: 'pickup', from_location_id: north.id, to_location_id: null, to_address: 'Markt 1' },
      'like a delivery',
    ],
    [{ type: 'delivery', to_location_id: south.id }, 'like a pickup'],
  ])('asks about a type that does not follow the route', async (fields, cause) => {
    const booking = route({ ...fields, vehicle_id: (await addVehicle()).id });
    const asked = { code: 'confirmation_required', fields: { type: expect.stringContaining(cause) } };
    expect((await planner.try('POST', '/transports', booking)).body).toMatchObject(asked);
    expect((await planner.try('PATCH', pathOf(await book()), fields)).body).toMatchObject(asked);
    expect((await planner.post('/transports', { ...booking, confirm: true })).type).toBe(fields.type);
  });

  it.each([{ from_address: 'Elsewhere 2' }, windowAt(96)])(
    'clears confirmation and ETA until the loading, and not after: %o',
    async (change) => {
      const [waiting, loaded] = [await book(), await book()];
      const eta = hoursFromNow(49);
      for (const job of [waiting, loaded]) await carrier.post(pathOf(job, 'confirm'), { eta });
      await carrier.patch(pathOf(loaded), { status: 'in_transit' });
      expect(await planner.patch(pathOf(waiting), { ...change, eta })).toMatchObject({
        confirmed_at: null,
        eta: null,
      });
      expect(await planner.patch(pathOf(loaded), change)).toMatchObject({
        confirmed_at: expect.any(String),
        eta,
      });
    },
  );

  it('says which transports a bulk change left as they were, and moves each to a day at its own time', async () => {
    const jobs = [
      await book({ status: 'scheduled', ...on('2031-03-28', 9) }),
      await book(on('2031-03-27', 12)),
    ];
    const bulk = async (change) =>
      (await planner.post('/transports/bulk', { transports: jobs.map(({ id }) => ({ id })), ...change }))
        .results;
    expect((await bulk({ status: 'scheduled' })).map(({ changed }) => changed)).toEqual([false, true]);
    // Summer time begins in between.
    expect(
      (await bulk({ move_to_day: '2031-03-31' })).map(({ transport }) => transport.window_start),
    ).toEqual(['2031-03-31T08:00:00.000Z', '2031-03-31T11:00:00.000Z']);
  });

  it.each([
    ['555-0100 x204', '555-0100 x204'],
    ['\u202a+31 6 1234\u20115678\u202c', '+31 6 1234-5678'],
  ])('takes the phone number %s', async (typed, stored) => {
    expect((await book({ from_contact_phone: typed })).from_contact_phone).toBe(stored);
  });
});
