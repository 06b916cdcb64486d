import { LIMITS } from '@yardline/domain/limits';
import { describe, expect, test, vi } from 'vitest';
import { clearStalePreviews } from '../models/overview/import-job';
import { nextVin } from '../testing/company';
import { csvBody, importCsv } from '../testing/imports';
import { useServer } from '../testing/use-server';

const server = await useServer();
const { admin, planner, employee, supplier, north, south, addVehicle } = await server.addCompany();
const vins = (count: number) => Array.from({ length: count }, nextVin);
const preview = (lines: string[], query = '') => admin.post(`/imports${query}`, csvBody(lines.join('\n')));
const withVin = (vin: string) => admin.list(`/vehicles?vin=${vin}`);

function multipart(content: string | Buffer, name = 'fleet.csv') {
  const form = new FormData();
  form.append('file', csvBody(content), name);
  return form;
}

describe('preview and commit', () => {
  test('ten rows with two invalid VINs list two errors and add eight vehicles', async () => {
    const owner = await server.addOwner();
    const rows = vins(8).toSpliced(2, 0, 'TOOSHORT').concat('WVWZZZ1KZOW000001');
    const answer = await owner.try('POST', '/imports', multipart(['vin', ...rows].join('\n')));
    expect(answer).toMatchObject({
      status: 201,
      body: {
        status: 'preview',
        file_name: 'fleet.csv',
        row_count: 10,
        valid_count: 8,
        error_rows: [{ row: 4 }, { row: 11 }],
      },
    });
    expect(await owner.list('/vehicles')).toEqual([]);

    const job = await owner.post(`/imports/${answer.body.id}/commit`);
    expect(job).toMatchObject({ status: 'committed', inserted_count: 8 });
    expect(await owner.list('/vehicles?status=incoming')).toHaveLength(8);
    expect(await owner.get(`/imports/${job.id}`)).toEqual(job);
    expect(await owner.list('/imports?q=fleet&status=committed')).toMatchObject([{ id: job.id }]);
  });

  test.each([
    ['Fleet%20M%C3%A4rz.csv', 'Fleet März.csv'],
    ['März 100% done.csv', 'März 100% done.csv'],
    ['a%00b.csv', 'a b.csv'],
  ])('a file sent as %s is called %s', async (sent, file_name) => {
    expect(await admin.post('/imports', multipart(`vin\n${nextVin()}`, sent))).toMatchObject({ file_name });
  });

  test('stores every field, with activity, and the values outlive an edit', async () => {
    const [full, bare] = vins(2);
    await importCsv(
      admin,
      `vin;plate;make;year;km;location;status;purchase price\n${full};ab 12;Kia;2020;1.200;south yard;in stock;€ 9.500,50\n${bare}`,
    );
    const [vehicle] = await withVin(full);
    const stored = {
      plate: 'AB12',
      year: 2020,
      mileage_km: 1200,
      location_id: south.id,
      status: 'in_stock',
      purchase_price: '9500.50',
    };
    expect(vehicle).toMatchObject(stored);
    expect(await admin.list(`/activity?target_type=vehicle&target_id=${vehicle.id}`)).toMatchObject([
      { action: 'created', actor_id: admin.user.id },
    ]);
    expect(await admin.patch(`/vehicles/${vehicle.id}`, { model: 'Rio' })).toMatchObject(stored);
    const [arrival] = await admin.list('/stages');
    expect(await withVin(bare)).toMatchObject([
      { location_id: north.id, stage_id: arrival.id, sale_price: null },
    ]);
  });

  test('the first rows are shown as they are then stored', async () => {
    const [present, cars] = [await addVehicle(), vins(7)];
    const job = await preview([
      'vin,plate,miles,location,sale price,colour',
      present.vin,
      'SHORT',
      `${cars[0]},ab 12,100,south yard,"9,500.5",Red`,
      ...cars.slice(1),
    ]);
    const stored = {
      vin: cars[0],
      plate: 'AB12',
      mileage_km: 161,
      sale_price: '9500.50',
      status: 'incoming',
    };
    const [arrival] = await admin.list('/stages');
    expect(job.first_rows).toHaveLength(5);
    expect(job.first_rows.slice(0, 2)).toMatchObject([
      { ...stored, row: 4, location_name: south.name, stage_name: arrival.name },
      { row: 5, plate: null, location_name: north.name },
    ]);
    expect(job.columns.at(-1)).toEqual({ header: 'colour', field: null, note: null, example: 'Red' });
    expect(await admin.get(`/imports/${job.id}`)).toEqual(job);

    expect((await admin.post(`/imports/${job.id}/commit`)).first_rows).toEqual([]);
    expect(await withVin(cars[0])).toMatchObject([
      { ...stored, location_id: south.id, stage_id: arrival.id },
    ]);
  });

  test('cars that are in the fleet are counted apart from errors, and a deleted one is an error', async () => {
    const [present, deleted] = [await addVehicle(), await addVehicle()];
    await admin.delete(`/vehicles/${deleted.id}`);
    expect(await preview(['vin', present.vin, deleted.vin, 'SHORT', nextVin()])).toMatchObject({
      row_count: 4,
      valid_count: 1,
      in_fleet_count: 1,
      error_count: 2,
      error_rows: [
        { row: 2, in_fleet: true, errors: ['VIN: Vehicle already exists'] },
        { row: 3, in_fleet: false, errors: [expect.stringMatching(/already exists.*restored/)] },
        { row: 4, in_fleet: false },
      ],
    });
  });

  test('a mended file adds only the mended row, and a third time nothing', async () => {
    const cars = vins(3);
    const file = (year: string) => ['vin,year', `${cars[0]},2020`, `${cars[1]},${year}`, cars[2]].join('\n');
    expect([
      await importCsv(admin, file('soon')),
      await importCsv(admin, file('2021')),
      await importCsv(admin, file('2022')),
    ]).toMatchObject([
      { inserted_count: 2, in_fleet_count: 0, error_count: 1 },
      { inserted_count: 1, in_fleet_count: 2, error_count: 0 },
      { inserted_count: 0, in_fleet_count: 3, error_count: 0 },
    ]);
    expect(await withVin(cars[1])).toMatchObject([{ year: 2021 }]);
  });

  test('what changed after the preview becomes row errors', async () => {
    const [taken, homeless, fine] = vins(3);
    const yard = await admin.post('/locations', { name: 'Overflow' });
    const { id } = await preview([
      'vin,location,sale price',
      `${taken},,1`,
      `${homeless},Overflow,`,
      `${fine},,`,
    ]);
    await addVehicle({ vin: taken, sale_price: 7 });
    await admin.delete(`/locations/${yard.id}`);
    expect(await admin.post(`/imports/${id}/commit`)).toMatchObject({
      status: 'committed',
      inserted_count: 1,
      in_fleet_count: 1,
      error_count: 1,
      error_rows: [
        { row: 2, errors: ['VIN: Vehicle already exists'] },
        { row: 3, errors: ['Location: Removed since the preview'] },
      ],
    });
    expect(await withVin(taken)).toMatchObject([{ sale_price: '7.00' }]);
  });

  test('a job commits once, however often it is sent', async () => {
    const { id } = await preview(['vin', ...vins(3)]);
    const answers = await Promise.all([1, 2, 3, 4].map(() => admin.post(`/imports/${id}/commit`)));
    expect(answers).toMatchObject(Array(4).fill({ status: 'committed', inserted_count: 3, error_rows: [] }));
  });

  test('two jobs with the same vehicles add them once between them', async () => {
    const same = vins(300);
    const jobs = [await preview(['vin', ...same]), await preview(['vin', ...same.toReversed()])];
    const answers = await Promise.all(jobs.map(({ id }) => admin.post(`/imports/${id}/commit`)));
    expect(answers[0].inserted_count + answers[1].inserted_count).toBe(300);
    for (const job of answers) expect(job.inserted_count + job.in_fleet_count).toBe(300);
  });

  test('a commit that is cut short says so, outlives the clearing of previews, and goes on when sent again', async () => {
    const all = vins(350);
    const { id } = await preview(['vin', ...all, 'short']);
    for (const vin of [all[5], all[320]]) await admin.post('/vehicles', { vin });
    const { asUser } = server.database;
    const transactions = vi.spyOn(server.database, 'asUser');
    for (let count = 0; count < 3; count++) transactions.mockImplementationOnce(asUser);
    transactions.mockRejectedValueOnce(Object.assign(new Error('no space'), { code: 'ENOSPC' }));
    const cut = await admin.try('POST', `/imports/${id}/commit`);
    transactions.mockRestore();
    expect([cut.status, cut.body.message]).toEqual([503, expect.stringContaining('after adding some')]);

    await server.sql("update import_job set created_at = now() - interval '2 days' where id = $1", [id]);
    await clearStalePreviews(server.database);
    expect(await admin.get(`/imports/${id}`)).toMatchObject({ status: 'preview', inserted_count: 199 });
    const answers = await Promise.all([1, 2].map(() => admin.post(`/imports/${id}/commit`)));
    const error_rows = [{ row: 7 }, { row: 322 }, { row: 352 }];
    expect(answers).toMatchObject(Array(2).fill({ status: 'committed', inserted_count: 348, error_rows }));
    const added =
      'select vin from import_job job, unnest(vehicle_ids) with ordinality added (id, place) join vehicle using (id) where job.id = $1 order by place';
    expect((await server.sql(added, [id])).map(({ vin }) => vin)).toEqual(
      all.filter((_, index) => index !== 5 && index !== 320),
    );
  });

  test('characters that the database cannot hold are a row error', async () => {
    const { error_rows } = await preview(['vin,make,\0', `${nextVin()},K\0ia,`, `\0${'x'.repeat(58)}🚗,,`]);
    expect(error_rows.map(({ row }) => row)).toEqual([2, 3]);
  });
});

describe("the admin's choices", () => {
  test('a price in another currency is stored only when chosen, and the mileage can be miles', async () => {
    const vin = nextVin();
    const file = ['VIN,Sale price (GBP),Mileage', `${vin},15000,42000`];
    expect(await preview(file)).toMatchObject({
      columns: [{}, { field: null, note: 'It is in GBP, and your prices are in EUR' }, {}],
      first_rows: [{ sale_price: null, mileage_km: 42000 }],
    });
    expect(await preview(file, '?mileage_unit=miles')).toMatchObject({
      mileage_unit: 'miles',
      first_rows: [{ sale_price: null, mileage_km: 67592 }],
    });

    const job = await preview(file, '?columns=A:vin,B:sale_price,C:mileage_km&mileage_unit=miles');
    expect(job.columns[1].note).toBe('Amounts in GBP are stored as EUR, without converting');
    await admin.post(`/imports/${job.id}/commit`);
    expect(await withVin(vin)).toMatchObject([{ sale_price: '15000.00', mileage_km: 67592 }]);
  });

  test('only the listed columns are read, whatever their headers say', async () => {
    const job = await preview(
      ['Tag,VIN,Price,Make,Status', `ab1,${nextVin()},900,Kia,Sold`],
      '?columns=A:plate,B:vin,C:purchase_price',
    );
    expect(job.columns.map(({ field }) => field)).toEqual(['plate', 'vin', 'purchase_price', null, null]);
    expect(job.first_rows).toMatchObject([{ plate: 'AB1', purchase_price: '900.00', make: null }]);
  });

  test('a chosen column that cannot be read gives row errors', async () => {
    const job = await preview(['VIN,Status', `${nextVin()},Sold`], '?columns=A:vin,B:status');
    expect(job.error_rows).toMatchObject([{ errors: ['Status: “Sold” is not a Yardline status'] }]);
  });

  test('two previews of one file add its cars once, as the committed one showed them', async () => {
    const vin = nextVin();
    const file = ['VIN,Mileage', `${vin},100`];
    const [inKm, inMiles] = [await preview(file), await preview(file, '?mileage_unit=miles')];
    await admin.post(`/imports/${inMiles.id}/commit`);
    expect(await admin.post(`/imports/${inKm.id}/commit`)).toMatchObject({
      inserted_count: 0,
      in_fleet_count: 1,
    });
    expect(await withVin(vin)).toMatchObject([{ mileage_km: 161 }]);
  });

  test.each([
    ['columns=B:plate', /column with the VIN/],
    ['columns=A:vin,B:vin', /each field one column/],
    ['columns=A:vin,A:plate', /each column one field/],
    ['columns=A:vin,C:plate', /no column C/],
    ['columns=A:vin,B:colour', /as in A:vin/],
    ['mileage_unit=leagues', /miles/],
  ])('%s is refused with its cause', async (query, message) => {
    const { status, body } = await admin.try(
      'POST',
      `/imports?${query}`,
      csvBody(`vin,plate\n${nextVin()},A`),
    );
    expect(status).toBe(422);
    expect(JSON.stringify(body.fields)).toMatch(message);
  });
});

describe('refusals', () => {
  const huge = Buffer.alloc(LIMITS.importBytes + 1, 'a');
  const broken = new Blob(['--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nvin'], {
    type: 'multipart/form-data; boundary=x',
  });

  test.each([
    ['no VIN column', csvBody('plate\nAB12'), 422, /No VIN column/],
    ['5,001 rows', csvBody(['vin', ...vins(5001)].join('\n')), 413, /5,000 rows/],
    ['a body past the size limit', csvBody(huge), 413, /20 MB/],
    ['a file past the size limit', multipart(huge), 413, /20 MB/],
    ['a form without a file', new FormData(), 422, /multipart field/],
    ['a form that breaks off', broken, 422, /broke off/],
    ['JSON', { vin: 'x' }, 422, /text\/csv/],
  ])('%s gets one message', async (_, body, status, message) => {
    expect(await admin.try('POST', '/imports', body)).toMatchObject({
      status,
      body: { message: expect.stringMatching(message) },
    });
  });

  test('only the admins of its organisation reach a job', async () => {
    const { id } = await preview(['vin', nextVin()]);
    for (const user of [planner, employee, supplier]) {
      expect((await user.try('POST', '/imports', csvBody('vin'))).status).toBe(403);
      expect((await user.try('GET', '/imports')).status).toBe(403);
    }
    for (const user of [planner, employee, supplier, await server.addOwner()]) {
      expect((await user.try('GET', `/imports/${id}`)).status).toBe(404);
      expect((await user.try('POST', `/imports/${id}/commit`)).status).toBe(404);
      expect(await server.sqlAs(user, 'select id from import_job')).toEqual([]);
    }
    expect((await admin.get(`/imports/${id}`)).status).toBe('preview');
  });
});
