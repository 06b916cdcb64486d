import { describe, expect, test } from 'vitest';
import { addColleague, nextVin } from '../testing/company';
import { importCsv } from '../testing/imports';
import { useServer } from '../testing/use-server';

const server = await useServer();

async function pagesOf(user, path: string): Promise<any[][]> {
  const pages = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await user.get(cursor ? `${path}&cursor=${cursor}` : path);
    pages.push(page.items);
    cursor = page.next_cursor;
  }
  return pages;
}

test('a yard lists all of its vehicles and no others, whether it has few or many', async () => {
  const { admin, employee, southEmployee, north, south, addVehicle } = await server.addCompany();
  const [first, other] = [await addVehicle(), await addVehicle({ location_id: south.id })];
  const vinsOf = async (user, filter = '') =>
    (await pagesOf(user, `/vehicles?limit=200${filter}`))
      .flat()
      .map(({ vin }) => vin)
      .sort();
  expect(await vinsOf(employee)).toEqual([first.vin]);

  const vins = Array.from({ length: 1100 }, nextVin);
  await importCsv(admin, ['vin,location', ...vins.map((vin) => `${vin},North Yard`)].join('\n'));
  const colleague = await addColleague(admin, 'Second employee', 'employee', [north.id, south.id]);
  expect(await vinsOf(employee)).toEqual([first.vin, ...vins]);
  expect(await vinsOf(admin, `&location_id=${north.id}`)).toEqual([first.vin, ...vins]);
  expect(await vinsOf(colleague)).toEqual([first.vin, other.vin, ...vins]);
  expect(await vinsOf(colleague, `&location_id=${south.id}`)).toEqual([other.vin]);
  expect(await vinsOf(southEmployee, `&location_id=${north.id}`)).toEqual([]);
});

test('a search finds every match, whether its phrase is rare, common or common only for others', async () => {
  const [large, small] = [await server.addOwner(), await server.addOwner()];
  const plates = Array.from({ length: 1300 }, (_, index) => `QK${1000 + index}`);
  for (const [owner, own] of [
    [large, plates],
    [small, plates.slice(-2)],
  ] as const) {
    await importCsv(owner, ['vin,plate', ...own.map((plate) => `${nextVin()},${plate}`)].join('\n'));
    for (const q of ['qk', 'k2', 'qk1', 'qk22', 'qk229', 'qk2299', 'qk3']) {
      const found = (await pagesOf(owner, `/vehicles?limit=200&q=${q}`)).flat().map(({ plate }) => plate);
      expect(found.sort(), q).toEqual(own.filter((plate) => plate.toLowerCase().includes(q)));
    }
  }
});

describe('a history of several weeks', async () => {
  const { admin, planner, employee, orgId, addVehicle } = await server.addCompany();
  const ids = [];
  for (const daysAgo of [0, 1, 2, 8, 23]) {
    const { id } = await addVehicle({ plate: `DAY${daysAgo}` });
    await planner.post('/subscriptions', { target_type: 'vehicle', target_id: id });
    await admin.patch(`/vehicles/${id}`, { status: 'in_stock' });
    for (const table of ['activity', 'notification']) {
      const backdate = `update ${table} set created_at = created_at - make_interval(days => $2) where target_id = $1`;
      await server.sql(backdate, [id, daysAgo]);
    }
    ids.push(id);
  }
  await server.sql("update organisation set created_at = now() - interval '24 days' where id = $1", [orgId]);

  test('is an employee’s activity to its start, in full pages', async () => {
    const pages = await pagesOf(employee, '/activity?limit=4');
    expect(pages.map(({ length }) => length)).toEqual([4, 4, 2]);
    expect(pages.flat()).toEqual(await admin.list('/activity'));
  });

  test('can be searched to its start', async () => {
    const targetsOf = async (path) => (await pagesOf(planner, path)).flat().map(({ target_id }) => target_id);
    expect(await targetsOf('/notifications?q=in stock')).toEqual(ids);
    expect(await targetsOf('/notifications?q=day23')).toEqual([ids[4]]);
  });

  test.each([
    ['/activity?limit=4&target_type=vehicle', [4, 4, 2]],
    ['/activity?limit=2&q=added', [2, 2, 1]],
    ['/activity?limit=2&q=nowhere', [0]],
    ['/notifications?limit=2&q=in stock', [2, 2, 1]],
    ['/notifications?limit=2&q=day23', [1]],
  ])('has no short or empty page before the end of %s', async (path, lengths) => {
    expect((await pagesOf(planner, path)).map(({ length }) => length)).toEqual(lengths);
  });

  test('refuses a cursor that names no time', async () => {
    const cursor = Buffer.from(JSON.stringify(['soon', ids[0]])).toString('base64url');
    expect((await employee.try('GET', `/activity?cursor=${cursor}`)).body.fields).toHaveProperty('cursor');
  });
});
