import type { Page } from '@yardline/domain/fields';
import { may } from '@yardline/domain/permissions';
import { vehicleSchema, type Vehicle, type VehicleQuery } from '@yardline/domain/vehicle';
import { sql, type SelectQueryBuilder } from 'kysely';
import { ownRecords } from '../../db/own-records';
import { jsonColumn, JsonRecord, parseJson, type JsonText } from '../../db/json-record';
import { paginate } from '../../db/paging';
import { searchCondition } from '../../db/search';
import type { DB } from '../../db/tables';
import type { Tx } from '../../db/transaction';
import { found } from '../../api-error';

const WITHOUT_PRICES = jsonColumn(
  'vehicle',
  vehicleSchema.omit({ purchase_price: true, sale_price: true }),
  {},
);
const WITH_PRICES = jsonColumn('vehicle', vehicleSchema, {
  purchase_price: sql`purchase_price::text`,
  sale_price: sql`sale_price::text`,
});

const EXACT_FILTERS = [
  'status',
  'location_id',
  'stage_id',
  'customer_org_id',
  'vin',
  'plate',
  'year',
] as const;
const MOST_MAKES = 500;

function vehicles({ db, actor }: Tx): SelectQueryBuilder<DB, 'vehicle', { json: JsonText<Vehicle> }> {
  const query = db.selectFrom('vehicle');
  if (!may(actor.role, 'readPrices')) return query.select(WITHOUT_PRICES);
  const priced = query.leftJoin('vehicle_price', 'vehicle_price.vehicle_id', 'vehicle.id') as typeof query;
  return priced.select(WITH_PRICES);
}

/** For an admin, this includes a deleted vehicle. */
export async function readVehicle(tx: Tx, id: string): Promise<Vehicle> {
  const row = await vehicles(tx).where('vehicle.id', '=', id).executeTakeFirst();
  return parseJson(found(row, 'Vehicle').json);
}

export async function openVehicle(tx: Tx, id: string, evenIfDeleted = false): Promise<Vehicle> {
  const vehicle = await readVehicle(tx, id);
  return found(vehicle.deleted_at && !evenIfDeleted ? null : vehicle, 'Vehicle');
}

export async function listVehicles(tx: Tx, filters: VehicleQuery): Promise<Page<JsonRecord<Vehicle>>> {
  const { make, model, year_from, year_to, deleted, q } = filters;
  let query = vehicles(tx).where('deleted_at', deleted ? 'is not' : 'is', null);
  query = query.where(ownRecords(tx.actor, 'vehicle'));
  for (const field of EXACT_FILTERS) {
    const value = filters[field];
    if (value !== undefined) query = query.where(field, '=', value);
  }
  if (make) query = query.where('make_key', '=', sql<string>`fold(${make})`);
  if (model) query = query.where(sql<boolean>`fold(model) = (select fold(${model}))`);
  if (year_from !== undefined) query = query.where('year', '>=', year_from);
  if (year_to !== undefined) query = query.where('year', '<=', year_to);
  // The plate and the model have no index of their own, so the search index finds them.
  for (const phrase of [q, filters.plate, model]) {
    if (phrase) query = query.where(await searchCondition(tx, 'vehicle', phrase));
  }
  const page = await paginate(
    query,
    { by: [filters.sort ?? 'created_at', 'id'], direction: 'desc' },
    filters,
  );
  return { ...page, items: page.items.map(({ json }) => new JsonRecord(json)) };
}

/** Asks the index for one make after another, so that it need not read every vehicle. */
export async function listMakes({ db, actor }: Tx): Promise<string[]> {
  const { rows } = await sql<{ make: string }>`
    with recursive makes (key, make) as (
      select '', null::text
      union all
      select following.* from makes, lateral (
        select make_key, make from vehicle
        where ${ownRecords(actor, 'vehicle')} and make_key > makes.key and deleted_at is null
        order by make_key limit 1
      ) following
    )
    select make from makes where make is not null limit ${sql.lit(MOST_MAKES)}`.execute(db);
  return rows.map(({ make }) => make);
}
