import { afterEach, describe, expect, test, vi } from 'vitest';
import { tokenOf } from '../testing/client';
import { addColleague } from '../testing/company';
import { hoursFromNow, pathOf, transportsOf, windowAt } from '../testing/transports';
import { useServer } from '../testing/use-server';

const server = await useServer();
const ids = (items) => items.map(({ id }) => id);

describe('the board', async () => {
  const company = await server.addCompany();
  const { admin, planner, employee, southEmployee, carrier, rivalCarrier, customer, north, south } = company;
  const { book } = transportsOf(company);
  const skoda = await company.addVehicle({ plate: 'R-771-TD', make: 'Škoda', model: 'Octavia' });
  const jobs = {
    done: await book({ status: 'delivered', ...windowAt(-200) }),
    overdue: await book({ status: 'in_transit', ...windowAt(-100) }),
    unconfirmed: await book({ status: 'scheduled', ...windowAt(23.9) }),
    farOff: await book({ status: 'scheduled', vehicle_id: skoda.id, ...windowAt(24.1) }),
    unassigned: await book({ carrier_org_id: null, from_address: 'Łódź, Piotrkowska 5', ...windowAt(50) }),
    ownDriver: await book({
      carrier_org_id: null,
      status: 'scheduled',
      from_location_id: south.id,
      ...windowAt(60),
    }),
    slow: await book({
      type: 'delivery',
      from_location_id: south.id,
      to_location_id: null,
      to_address: 'Markt 1, Gouda',
      carrier_org_id: rivalCarrier.user.org_id,
      ...windowAt(70),
    }),
    dropped: await book({ status: 'cancelled', ...windowAt(300) }),
  };
  await rivalCarrier.patch(pathOf(jobs.slow), { eta: hoursFromNow(74) });
  const nameOf = ({ id }) => Object.keys(jobs).find((name) => jobs[name].id === id);
  const names = async (query, user = planner) =>
    (await user.list(`/transports?${query}`)).map(nameOf).join(' ');

  test('gathers the flagged transports under attention', async () => {
    const flagged = await planner.list('/transports?attention=true');
    expect(flagged.map((job) => [nameOf(job), ...job.flags])).toEqual([
      ['overdue', 'late'],
      ['unconfirmed', 'unconfirmed'],
      ['unassigned', 'no_carrier'],
      ['slow', 'late'],
    ]);
    expect((await planner.list('/transports?attention=false')).map(({ flags }) => flags)).toEqual([
      [],
      [],
      [],
      [],
    ]);
  });

  test.each([
    ['status', 'status=scheduled', 'unconfirmed farOff ownDriver'],
    ['status, latest first', 'status=scheduled&sort=latest', 'ownDriver farOff unconfirmed'],
    ['having ended', 'open=false', 'dropped done'],
    ['flag', 'flag=late', 'overdue slow'],
    ['waiting for the carrier', 'to_confirm=true', 'unconfirmed farOff slow'],
    ['not waiting for one', 'to_confirm=false', 'dropped ownDriver unassigned overdue done'],
    ['type', 'type=delivery', 'slow'],
    ['either end', `location_id=${south.id}`, 'slow ownDriver'],
    ['two things', `location_id=${north.id}&status=requested`, 'unassigned'],
    ['carrier', `carrier_org_id=${rivalCarrier.user.org_id}`, 'slow'],
    ['vehicle', `vehicle_id=${skoda.id}`, 'farOff'],
    ['number', `q=${jobs.done.number.toLowerCase()}`, 'done'],
    ['plate', 'q=771 td', 'farOff'],
    ['VIN', `q=${skoda.vin.slice(-9)}`, 'farOff'],
    ['make', 'q=skoda', 'farOff'],
    ['address', 'q=lodz', 'unassigned'],
    ['a wildcard, as text', 'q=%25%25%25', ''],
  ])('filters by %s', async (_, query, expected) => {
    expect(await names(query)).toBe(expected);
  });

  test('shows each user their own part', async () => {
    expect(await names('', southEmployee)).toBe('slow ownDriver');
    expect(await names('', employee)).toBe('dropped ownDriver unassigned farOff unconfirmed overdue done');
    expect(await names('', carrier)).toBe('dropped farOff unconfirmed overdue done');
    expect(await names('to_confirm=true', carrier)).toBe('unconfirmed farOff');
    const unplaced = await addColleague(admin, 'No yard', 'employee');
    for (const user of [customer, unplaced, await server.addOwner()]) expect(await names('', user)).toBe('');
    expect((await customer.get('/home')).transports_today).toBeNull();
  });

  test.each(['earliest', 'latest'])('pages %s first without a gap or a repeat', async (sort) => {
    for (const user of [planner, employee]) {
      const seen = [];
      for (let cursor = ''; cursor !== null;) {
        const page = await user.get(`/transports?sort=${sort}&limit=3${cursor && `&cursor=${cursor}`}`);
        seen.push(...page.items);
        cursor = page.next_cursor;
      }
      expect(ids(seen)).toEqual(ids(await user.list(`/transports?sort=${sort}`)));
    }
  });

  test('counts what each pill lists, whichever pill is chosen', async () => {
    for (const user of [planner, southEmployee, carrier]) {
      const { pills, days } = await user.get('/transports/counts?status=scheduled');
      for (const [pill, count] of Object.entries(pills)) {
        const query = ['attention', 'today', 'open'].includes(pill) ? `${pill}=true` : `status=${pill}`;
        expect(await user.list(`/transports?${query}`), pill).toHaveLength(count);
      }
      expect(days.reduce((sum, { count }) => sum + count, 0)).toBe(pills.scheduled);
    }
    expect((await planner.get('/transports/counts?type=delivery')).pills).toMatchObject({
      open: 1,
      attention: 1,
      scheduled: 0,
    });
  });
});

describe('today', async () => {
  const company = await server.addCompany({ timezone: 'Europe/Amsterdam' });
  const { planner, carrier } = company;
  const { book } = transportsOf(company);
  const job = (notes, window_start, window_end, more = {}) =>
    book({ notes, window_start, window_end, ...more });
  // In Amsterdam 27 October 2024 had 25 hours, and 31 March 2024 had 23.
  await job('week', '2024-10-21T08:00:00+02:00', '2024-10-27T00:00:01+02:00');
  await job('eve', '2024-10-26T22:00:00+02:00', '2024-10-27T00:00:00+02:00');
  await job('dawn', '2024-10-27T00:00:00+02:00', '2024-10-27T00:30:00+02:00');
  await job('cancelled', '2024-10-27T12:00:00+01:00', '2024-10-27T13:00:00+01:00', { status: 'cancelled' });
  await job('last-hour', '2024-10-27T23:30:00+01:00', '2024-10-28T00:30:00+01:00');
  await job('next', '2024-10-28T00:00:00+01:00', '2024-10-28T01:00:00+01:00');
  await job('spring', '2024-03-31T23:00:00+02:00', '2024-04-01T00:00:00+02:00');
  await job('april', '2024-04-01T00:00:00+02:00', '2024-04-01T00:30:00+02:00');
  await job('moving', '2024-01-01T08:00:00Z', '2024-01-01T09:00:00Z', { status: 'in_transit' });
  const notes = async (user, query) =>
    (await user.list(`/transports?${query}`)).map((each) => each.notes).join(' ');

  /** Sets the server's clock and zone. */
  function at(moment) {
    vi.stubEnv('TZ', 'Pacific/Auckland');
    vi.useFakeTimers({ toFake: ['Date'], now: new Date(moment) });
  }
  afterEach(() => {
    vi.useRealTimers();
    vi.unstubAllEnvs();
  });

  test.each([
    ['2024-10-26T23:59:59+02:00', 'moving week eve'],
    ['2024-10-27T00:00:00+02:00', 'moving week dawn last-hour'],
    ['2024-10-27T23:59:59+01:00', 'moving week dawn last-hour'],
    ['2024-10-28T00:00:00+01:00', 'moving last-hour next'],
    ['2024-03-31T23:59:59+02:00', 'moving spring'],
    ['2024-04-01T00:00:00+02:00', 'moving april'],
  ])('at %s is %s, for a carrier in another zone too', async (moment, expected) => {
    await server.sql("update organisation set timezone = 'America/Los_Angeles' where id = $1", [
      carrier.user.org_id,
    ]);
    at(moment);
    for (const user of [planner, company.employee, carrier]) {
      expect(await notes(user, 'today=true')).toBe(expected);
      expect((await user.get('/home')).transports_today).toBe(expected.split(' ').length);
    }
  });

  test('and any other day are counted by the owner’s calendar', async () => {
    expect(await notes(carrier, 'day=2024-10-27')).toBe('week dawn last-hour');
    expect(await notes(carrier, 'day=2024-10-27&status=cancelled')).toBe('cancelled');
    expect((await carrier.get('/transports/counts?day=2024-10-27')).days).toEqual([
      { day: '2024-10-21', count: 1 },
      { day: '2024-10-27', count: 2 },
    ]);
  });

  test('takes a window from a phone in any zone as the same moment', async () => {
    const sent = await job('phone', '2023-06-01T15:30:00-07:00', '2023-06-02T04:45:00+05:45');
    expect(sent).toMatchObject({
      window_start: '2023-06-01T22:30:00.000Z',
      window_end: '2023-06-01T23:00:00.000Z',
    });
    expect([await notes(planner, 'day=2023-06-01'), await notes(planner, 'day=2023-06-02')]).toEqual([
      '',
      'phone',
    ]);
  });

  test('is each owner’s own for a carrier that drives for two', async () => {
    const tokyo = await server.addOwner({ name: 'Tokyo Cars', timezone: 'Asia/Tokyo' });
    const { url } = await tokyo.post('/connections', {
      email: carrier.user.email,
      name: 'Delta Haul',
      type: 'contractor',
    });
    await carrier.post('/connections/accept', { token: tokenOf(url) });
    await tokyo.post('/transports', {
      vehicle_id: (await tokyo.post('/vehicles', { vin: 'JTDKB20U093123456' })).id,
      type: 'delivery',
      from_address: 'Minato',
      to_address: 'Chiba',
      carrier_org_id: carrier.user.org_id,
      notes: 'tokyo',
      window_start: '2024-10-27T20:00:00+09:00',
      window_end: '2024-10-27T21:00:00+09:00',
    });
    at('2024-10-26T23:00:00+02:00');
    expect(await notes(carrier, 'today=true')).toBe('moving week eve tokyo');
  });
});
