import type { Page } from '@yardline/domain/fields';
import { may } from '@yardline/domain/permissions';
import type { Vehicle, VehicleQuery } from '@yardline/domain/vehicle';
import { sql, type SelectQueryBuilder } from 'kysely';
import { oftenTrue, onlyIf } from '../db/expressions';
import { finderById } from '../db/by-id';
import { gatheredIfFew } from '../db/few-records';
import { paginate } from '../db/paging';
import { searchCondition } from '../db/search';
import type { DB } from '../db/tables';
import type { Tx } from '../db/transaction';
import { found } from '../problem';

const COLUMNS = [
  'vehicle.id',
  'vehicle.org_id',
  'plate',
  'vin',
  'make',
  'model',
  'year',
  'mileage_km',
  'location_id',
  'stage_id',
  'customer_org_id',
  'status',
  'cover_photo_id',
  'version',
  'created_at',
  'updated_at',
  'deleted_at',
] as const;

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

function vehicles({ db, actor }: Tx): SelectQueryBuilder<DB, 'vehicle', Vehicle> {
  const query = db.selectFrom('vehicle').select(COLUMNS);
  if (!may(actor.role, 'readPrices')) return query;
  return query
    .leftJoin('vehicle_price', 'vehicle_price.vehicle_id', 'vehicle.id')
    .select(['purchase_price', 'sale_price']) as SelectQueryBuilder<DB, 'vehicle', Vehicle>;
}

const findVehicle = finderById<Vehicle>((tx, id) => vehicles(tx).where('vehicle.id', '=', id));

/** For an admin, this includes a deleted vehicle. */
export async function readVehicle(tx: Tx, id: string): Promise<Vehicle> {
  return found(await findVehicle(tx, id), 'Vehicle');
}

export async function openVehicle(tx: Tx, id: string, evenIfDeleted = false): Promise<Vehicle> {
  const vehicle = await readVehicle(tx, id);
  return found(vehicle.deleted_at && !evenIfDeleted ? null : vehicle, 'Vehicle');
}

export async function listVehicles(tx: Tx, filters: VehicleQuery): Promise<Page<Vehicle>> {
  const { make, model, year_from, year_to, deleted, q } = filters;
  let query = vehicles(tx).where('deleted_at', deleted ? 'is not' : 'is', null);
  query = query.where(onlyIf(tx.actor.role !== 'external'));
  if (!deleted) query = query.where(await gatheredIfFew(tx, 'vehicle', filters.location_id));
  for (const field of EXACT_FILTERS) {
    const value = filters[field];
    if (value !== undefined) query = query.where(field, '=', value);
  }
  if (make) query = query.where('make_key', '=', sql<string>`(select fold(${make}))`);
  if (model) query = query.where(oftenTrue(sql`fold(model) = (select fold(${model}))`));
  if (year_from !== undefined) query = query.where(oftenTrue(sql`year >= ${year_from}`));
  if (year_to !== undefined) query = query.where(oftenTrue(sql`year <= ${year_to}`));
  for (const phrase of [q, filters.plate, model]) {
    if (phrase) query = query.where(await searchCondition(tx, 'vehicle', phrase));
  }
  return paginate(query, { by: ['vehicle.created_at', 'vehicle.id'], direction: 'desc' }, filters);
}

/** Hops along the index from one make to the next, rather than reading every vehicle. */
export async function listMakes(tx: Tx): Promise<string[]> {
  const { db, actor } = tx;
  const { rows } = await sql<{ make: string }>`
    with recursive makes (key, make) as (
      select '', null::text
      union all
      select following.* from makes, lateral (
        select make_key, make from vehicle
        where ${onlyIf(actor.role !== 'external')} and ${await gatheredIfFew(tx, 'vehicle')}
          and make_key > makes.key and deleted_at is null
        order by make_key limit 1
      ) following
    )
    select make from makes where make is not null limit ${sql.lit(MOST_MAKES)}`.execute(db);
  return rows.map(({ make }) => make);
}
