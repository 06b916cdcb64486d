import { describe, expect, test, vi } from 'vitest';
import { addPartner, nextVin } from '../testing/company';
import { exportedRows, importCsv } from '../testing/imports';
import { inspectionOf, rated } from '../testing/inspections';
import { offerOf, ordersOf } from '../testing/orders';
import { hoursFromNow, transportsOf, windowAt } from '../testing/transports';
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
            stage_changed_at,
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

describe('the other records', async () => {
  const company = await server.addCompany();
  const { admin, employee, supplier, north, addVehicle } = company;
  const vehicle = await addVehicle({ plate: 'KX482P' });
  const identity = { plate: 'KX482P', vin: vehicle.vin };

  test('inspections carry their ratings and readings', async () => {
    await employee.post('/inspections', inspectionOf(vehicle.id, { items: rated({ keys: 'missing' }) }));
    expect(await exportedRows(admin, 'inspections')).toMatchObject([
      {
        ...identity,
        kind: 'receive',
        odometer_km: '1000',
        exterior: 'ok',
        keys: 'missing',
        location_name: 'North Yard',
      },
    ]);
  });

  test('transports carry planned and actual times', async () => {
    const window = { window_start: '2026-07-01T07:00:00Z', window_end: '2026-07-01T10:00:00Z' };
    const transport = await transportsOf(company).book({
      status: 'delivered',
      vehicle_id: vehicle.id,
      ...window,
    });
    const [row] = await exportedRows(admin, 'transports');
    expect(row).toMatchObject({
      ...identity,
      number: transport.number,
      carrier_name: 'Delta Haul',
      window_start: '2026-07-01T09:00:00+02:00',
    });
    expect(Date.parse(transport.delivered_at) - Date.parse(row.delivered_at)).toBeLessThan(1000);
  });

  test('orders, quotes and invoices carry their totals, but a supplier’s draft stays its own', async () => {
    const { awarded, share } = ordersOf(company);
    const { order, quote } = await awarded({ vehicle_id: vehicle.id, title: '@wash' });
    const { lines, vat_pct } = offerOf(order);
    const invoice = await supplier.post('/invoices', { order_id: order.id, number: 'GW-1', lines, vat_pct });
    expect(await exportedRows(admin, 'work-orders')).toMatchObject([
      { ...identity, title: "'@wash", assignee_name: 'Glass Works' },
    ]);
    expect(await exportedRows(admin, 'quotes')).toContainEqual(
      expect.objectContaining({
        number: quote.number,
        total: '302.50',
        lines: '2 × Labour at 100.00\n1 × Sealant at 50.00',
      }),
    );
    expect(await exportedRows(admin, 'invoices')).toEqual([]);
    await share('invoice', invoice, admin, supplier);
    expect(await exportedRows(admin, 'invoices')).toMatchObject([
      { number: 'GW-1', status: 'sent', total: '302.50' },
    ]);
  });

  test('appointments name their employee, location and vehicle', async () => {
    const span = { start: '2026-01-05T08:00:00Z', end: '2026-01-05T09:00:00Z' };
    await admin.post('/appointments', {
      title: 'Handover',
      ...span,
      user_id: employee.user.id,
      location_id: north.id,
      vehicle_id: vehicle.id,
    });
    expect(await exportedRows(admin, 'appointments')).toMatchObject([
      { ...identity, employee: 'North employee', location: 'North Yard', start: '2026-01-05T09:00:00+01:00' },
    ]);
  });
});

describe('records that are moved in time during an export come once each', async () => {
  const company = await server.addCompany();
  const { admin } = company;

  /** Runs `meanwhile` between the first page and the second. */
  async function exportedAround(entity: string, meanwhile: () => Promise<unknown>) {
    const { asUser } = server.database;
    const transactions = vi.spyOn(server.database, 'asUser').mockImplementationOnce(asUser);
    transactions.mockImplementationOnce((...call) => meanwhile().then(() => asUser(...call)));
    return exportedRows(admin, entity).finally(() => transactions.mockRestore());
  }

  test('transports', async () => {
    await importCsv(admin, ['vin', ...Array.from({ length: 150 }, nextVin)].join('\n'));
    const cars = (await admin.list('/vehicles?limit=150')).map(({ id }) => ({ vehicle_id: id }));
    for (const hours of [10, 20, 30]) {
      const booking = { vehicles: cars.splice(0, 50), ...windowAt(hours) };
      await admin.post('/transports/batch', transportsOf(company).route(booking));
    }
    const before = await admin.list('/transports?limit=150');
    const rows = await exportedAround('transports', async () => {
      await admin.patch(`/transports/${before[0].id}`, windowAt(1));
      await admin.patch(`/transports/${before[149].id}`, windowAt(99));
      const [deleted] = before.splice(120, 1);
      await admin.patch(`/transports/${deleted.id}`, { status: 'cancelled' });
      await admin.delete(`/transports/${deleted.id}`);
    });
    expect(rows.map(({ number }) => number)).toEqual(before.map(({ number }) => number));
  });

  test('appointments', async () => {
    const at = (hours: number) => ({ start: hoursFromNow(hours), end: hoursFromNow(hours + 1) });
    const before = [];
    for (let hour = 10; hour < 115; hour++)
      before.push(await admin.post('/appointments', { title: `At ${hour}`, ...at(hour) }));
    const rows = await exportedAround('appointments', async () => {
      await admin.patch(`/appointments/${before[0].id}`, at(200));
      await admin.patch(`/appointments/${before[104].id}`, at(1));
    });
    expect(rows.map(({ title }) => title)).toEqual(before.map(({ title }) => title));
  });
});

test('only admins export, and only what there is', async () => {
  const { admin, planner, employee, carrier, customer } = await server.addCompany();
  for (const user of [planner, employee, carrier, customer]) {
    expect((await user.try('GET', '/export/vehicles')).status).toBe(403);
  }
  expect((await admin.try('GET', '/export/users')).status).toBe(404);
});

test.each(['gzip', 'identity'])(
  'an export that fails halfway does not pass for whole (%s)',
  async (encoding) => {
    const admin = await server.addOwner();
    await importCsv(admin, ['vin', ...Array.from({ length: 2500 }, nextVin)].join('\n'));
    const { asUser } = server.database;
    const transactions = vi.spyOn(server.database, 'asUser');
    for (let count = 0; count < 9; count++) transactions.mockImplementationOnce(asUser);
    transactions.mockRejectedValueOnce(new Error('A late page is lost'));
    await expect(
      admin.try('GET', '/export/vehicles', undefined, { 'accept-encoding': encoding }),
    ).rejects.toThrow();
    expect(transactions).toHaveBeenCalledTimes(10);
    transactions.mockRestore();
  },
);
