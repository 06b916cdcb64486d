import { describe, expect, test } from 'vitest';
import { addPartner, nextVin } from '../testing/company';
import { exportedRows, importCsv } from '../testing/imports';
import { useServer } from '../testing/use-server';

const server = await useServer();

describe('vehicles', () => {
  test('import into a new organisation with the same locations as the same vehicles', async () => {
    const { admin, south, customer, addVehicle } = await server.addCompany();
    const ready = (await admin.list('/stages')).find(({ name }) => name === 'Ready');
    await addVehicle({
      model: '=1+1',
      plate: '+AB12',
      year: 2020,
      mileage_km: 0,
      purchase_price: '1.25',
      sale_price: 18500,
    });
    await addVehicle({
      make: 'NULL',
      model: `'@Škoda "RS"; estate,\nblue`,
      location_id: south.id,
      stage_id: ready.id,
    });
    const sold = await addVehicle({ make: null, model: null, customer_org_id: customer.user.org_id });
    await admin.patch(`/vehicles/${sold.id}`, { status: 'delivered' });

    const copy = await server.addOwner();
    for (const name of ['North Yard', 'South Yard']) await copy.post('/locations', { name });
    await addPartner(copy, 'Lease Client', 'customer');
    expect(await importCsv(copy, await admin.get('/export/vehicles'))).toMatchObject({
      inserted_count: 3,
      error_rows: [],
    });

    const fleetOf = async (owner) => {
      const lists = await Promise.all(['/locations', '/stages', '/organisations'].map(owner.list));
      const name = (wanted) => lists.flat().find(({ id }) => id === wanted)?.name;
      return (await owner.list('/vehicles'))
        .map(
          ({
            id,
            org_id,
            version,
            created_at,
            updated_at,
            location_id,
            stage_id,
            customer_org_id,
            ...rest
          }) => ({
            ...rest,
            names: [location_id, stage_id, customer_org_id].map(name),
          }),
        )
        .sort((a, b) => a.vin.localeCompare(b.vin));
    };
    expect(await fleetOf(copy)).toEqual(await fleetOf(admin));
  });

  test('are a CSV download in which no cell is a formula', async () => {
    const admin = await server.addOwner({ timezone: 'Asia/Tokyo' });
    await admin.post('/vehicles', { vin: nextVin(), model: '=1+1', plate: '+AB12' });
    const { headers, body } = await admin.try('GET', '/export/vehicles');
    expect(headers.get('content-type')).toBe('text/csv; charset=utf-8');
    expect(headers.get('content-disposition')).toMatch(
      /^attachment; filename="vehicles-\d{4}-\d\d-\d\d\.csv"$/,
    );
    expect(body.toString()).toMatch(/^\uFEFFvin,plate,/);
    expect(await exportedRows(admin, 'vehicles')).toMatchObject([
      { model: "'=1+1", plate: "'+AB12", created_at: expect.stringMatching(/:\d\d\+09:00$/) },
    ]);
  });

  test('come once each over many pages, without the deleted or those of others', async () => {
    const admin = await server.addOwner();
    const vins = Array.from({ length: 601 }, nextVin);
    await importCsv(admin, ['vin', ...vins].join('\n'));
    const [deleted] = await admin.list(`/vehicles?vin=${vins.pop()}`);
    await admin.delete(`/vehicles/${deleted.id}`);
    expect((await exportedRows(admin, 'vehicles')).map(({ vin }) => vin).sort()).toEqual(vins);
  });
});

test('only admins export, and only what there is', async () => {
  const { admin, planner, employee, carrier, customer } = await server.addCompany();
  for (const user of [planner, employee, carrier, customer]) {
    expect((await user.try('GET', '/export/vehicles')).status).toBe(403);
  }
  expect((await admin.try('GET', '/export/users')).status).toBe(404);
});
