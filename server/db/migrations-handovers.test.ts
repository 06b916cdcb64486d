import { expect, test } from 'vitest';
import { migratedFrom } from '../testing/migrated';

const id = (name: string) => `md5('${name}')::uuid`;
const [owner, yard, car, admin] = ['owner', 'yard', 'car', 'admin'].map(id);
const at = (hour?: number) => (hour ? `'2026-03-01 ${hour}:00Z'` : 'null');

const carrier = (name: string) => `
  insert into organisation values (${id(name)}, '${name}', 'contractor', 'UTC', 'EUR');
  insert into app_user (id, org_id, name, email, role) values (${id(name)}, ${id(name)}, '${name} driver', '${name}', 'external');`;
const pickup = (status: string, by: string, loaded?: number, delivered?: number) =>
  `(${id(status)}, ${owner}, ${car}, '{}', 'pickup', '${status}', '', ${yard}, '', ${at(9)}, ${at(17)}, ${id(by)},
    ${at(loaded)}, ${at(delivered)}, ${admin})`;
const step = (summary: string, by: string, hour: number) =>
  `(gen_random_uuid(), ${owner}, 'transport', ${id('delivered')}, ${id(by)}, '', 'status_changed', '${summary}', '[]',
    null, false, ${id(by)}, ${at(hour)})`;

/** Delta loaded the car and Rival took it over. The yard's phone still named a pickup that had been cancelled. */
const STORED = `
  insert into organisation values (${owner}, 'Owner', 'owner', 'UTC', 'EUR');
  insert into app_user (id, org_id, name, email, role) values (${admin}, ${owner}, 'Admin', 'admin', 'admin');
  ${carrier('Delta')} ${carrier('Rival')}
  insert into location (id, org_id, name) values (${yard}, ${owner}, 'Yard');
  insert into stage values (${id('stage')}, ${owner}, 'Arrival', 0);
  insert into vehicle (id, org_id, vin, stage_id, first_status, first_location_id, status, location_id)
  values (${car}, ${owner}, 'WVWZZZ1KZAW000001', ${id('stage')}, 'incoming', ${yard}, 'in_stock', ${yard});
  insert into transport (id, org_id, vehicle_id, vehicle, type, status, from_address, to_location_id, to_address,
    window_start, window_end, carrier_org_id, loaded_at, delivered_at, booked_by)
  values ${pickup('cancelled', 'Delta')}, ${pickup('delivered', 'Rival', 10, 14)};
  insert into activity values ${step('Loaded', 'Delta', 10)}, ${step('Delivered', 'Rival', 14)};
  insert into transport_proof (
    transport_id, handover, org_id, carrier_org_id, note, photo_ids, recorded_by, recorded_by_name, created_at)
  values (${id('delivered')}, 'loading', ${owner}, ${id('Rival')}, 'Taken over', '{}', ${id('Rival')}, 'Rival driver', ${at(12)});
  insert into inspection (id, org_id, vehicle_id, kind, items, odometer_km, odometer_confirmed, fuel_pct, location_id,
    transport_id, inspector_id, vehicle, inspector_name, location_name, performed_at)
  values (gen_random_uuid(), ${owner}, ${car}, 'receive', '[]', 1, false, 50, ${yard}, ${id('cancelled')}, ${admin},
    '{}', 'Admin', 'Yard', ${at(15)})`;

const rowsOf = await migratedFrom('014', STORED);

test('a second carrier’s proof of loading does not pass for the first one’s', async () => {
  const columns = `kind, carrier_name, note, to_char(performed_at at time zone 'UTC', 'HH24')`;
  expect(
    await rowsOf(`select ${columns} from handover where not is_inspection order by performed_at`),
  ).toEqual([
    ['loading', 'Delta', null, '10'],
    ['loading', 'Rival', 'Taken over', '12'],
    ['delivery', 'Rival', null, '14'],
  ]);
});

test('an inspection received the pickup that brought the car, and not the cancelled one that it names', async () => {
  expect(await rowsOf('select status from transport where received_by is not null')).toEqual([['delivered']]);
});
