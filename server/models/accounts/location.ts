import type { Page, PageQuery } from '@yardline/domain/fields';
import { LIMITS } from '@yardline/domain/limits';
import type {
  Location,
  LocationDependents,
  LocationInput,
  LocationPatch,
} from '@yardline/domain/organisation';
import { listInWords } from '@yardline/domain/words';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Db } from '../../db/connection';
import { createOnce, type Created } from '../../db/create-once';
import { isAnyOf, mentions } from '../../db/expressions';
import { ownRecords } from '../../db/own-records';
import { paginate } from '../../db/paging';
import type { DB } from '../../db/tables';
import type { Tx } from '../../db/transaction';
import { found, invalid, ApiError } from '../../api-error';
import { demand } from './permission';

function locations({ db }: Tx): SelectQueryBuilder<DB, 'location', Location> {
  return db
    .selectFrom('location')
    .select(['id', 'org_id', 'name', 'address'])
    .where('deleted_at', 'is', null);
}

export async function readLocation(tx: Tx, id: string): Promise<Location> {
  return found(await locations(tx).where('id', '=', id).executeTakeFirst(), 'Location');
}

export function listLocations(tx: Tx, { q, ...page }: PageQuery): Promise<Page<Location>> {
  const query = q ? locations(tx).where(mentions(['name', 'address'], q)) : locations(tx);
  return paginate(query, { by: ['name', 'id'], direction: 'asc' }, page);
}

/** Keeps locations from being deleted until the transaction ends. An employee has no right to lock their rows. */
export async function holdLocations({ db }: Tx): Promise<void> {
  await sql`select pg_advisory_xact_lock_shared(hashtext('locations ' || my_org()))`.execute(db);
}

/** Holds the organisation's locations with these ids, else gives an error on `field`. */
export async function demandLocations(tx: Tx, ids: readonly string[], field: string): Promise<Location[]> {
  if (ids.length === 0) return [];
  await holdLocations(tx);
  const rows = await locations(tx).where(isAnyOf('id', ids)).execute();
  if (rows.length < new Set(ids).size) throw invalid(field, 'Choose one of your locations');
  return rows;
}

/** Where a new vehicle stands unless told: the user's first location, else the organisation's. */
export async function defaultLocationId(tx: Tx): Promise<string> {
  const { id } = await locations(tx)
    .orderBy(sql`array_position(my_locations(), id)`)
    .orderBy('created_at')
    .orderBy('id')
    .limit(1)
    .executeTakeFirstOrThrow();
  return id;
}

async function demandFreeName(tx: Tx, name: string, id: string): Promise<void> {
  const sameName = locations(tx).where(sql<boolean>`fold(name) = fold(${name})`);
  if (await sameName.where('id', '<>', id).executeTakeFirst())
    throw invalid('name', 'A location has this name already');
}

export function addLocation(tx: Tx, input: LocationInput): Promise<Created<Location>> {
  demand(tx, 'administer', 'add locations');
  return createOnce(tx, {
    kind: 'location',
    input,
    read: (id) => readLocation(tx, id),
    async insert(id) {
      await demandFreeName(tx, input.name, id);
      await tx.db
        .insertInto('location')
        .values({ ...input, id, org_id: tx.actor.org_id })
        .execute();
    },
  });
}

export async function editLocation(tx: Tx, id: string, patch: LocationPatch): Promise<Location> {
  await readLocation(tx, id);
  demand(tx, 'administer', 'change locations');
  if (patch.name) await demandFreeName(tx, patch.name, id);
  if (Object.keys(patch).length)
    await tx.db.updateTable('location').set(patch).where('id', '=', id).execute();
  return readLocation(tx, id);
}

async function openTransportsAt(
  { db }: Tx,
  end: 'from_location_id' | 'to_location_id',
  id: string,
): Promise<string[]> {
  const transports = await db
    .selectFrom('transport')
    .select('number')
    .where(end, '=', id)
    .where('deleted_at', 'is', null)
    .where('is_open', '=', sql.lit(true))
    .limit(LIMITS.pageItems)
    .execute();
  return transports.map(({ number }) => number).sort();
}

export async function readLocationDependents(tx: Tx, id: string): Promise<LocationDependents> {
  await readLocation(tx, id);
  demand(tx, 'administer', 'delete locations');
  const employees = await tx.db
    .selectFrom('app_user')
    .select([
      'name',
      sql<boolean>`cardinality(array_remove(location_ids, ${id})) > 0`.as('has_other_location'),
    ])
    .where((eb) => eb.and({ role: 'employee', active: true }))
    .where(sql<boolean>`${id} = any(location_ids)`)
    .orderBy('name')
    .execute();
  return {
    employees,
    arriving: await openTransportsAt(tx, 'to_location_id', id),
    leaving: await openTransportsAt(tx, 'from_location_id', id),
  };
}

export async function deleteLocation(tx: Tx, id: string): Promise<void> {
  const { db } = tx;
  const { name } = await readLocation(tx, id);
  demand(tx, 'administer', 'delete locations');
  await sql`select pg_advisory_xact_lock(hashtext('locations ' || my_org()))`.execute(db);
  if (!(await locations(tx).where('id', '<>', id).limit(1).executeTakeFirst())) {
    throw new ApiError('conflict', 'The last location cannot be deleted');
  }
  const parked = db
    .selectFrom('vehicle')
    .select('id')
    .where(ownRecords(tx.actor, 'vehicle'))
    .where('location_id', '=', id)
    .where('deleted_at', 'is', null);
  if (await parked.limit(1).executeTakeFirst()) {
    throw new ApiError('conflict', `${name} still has vehicles. Move them first.`);
  }
  const arriving = await openTransportsAt(tx, 'to_location_id', id);
  if (arriving.length > 0) {
    throw new ApiError(
      'conflict',
      `A transport is still bound for ${name}. Finish or cancel ${listInWords(arriving, 5)} first.`,
    );
  }
  await db
    .updateTable('location')
    .set({ deleted_at: sql`now()` })
    .where('id', '=', id)
    .execute();
  const unassign = (rights: Db, table: 'app_user' | 'invite'): Promise<unknown> =>
    rights
      .updateTable(table)
      .set({ location_ids: sql`array_remove(location_ids, ${id})` })
      .where(sql<boolean>`${id} = any(location_ids)`)
      .execute();
  // Invites first, so that one being accepted now has become a user by the second statement.
  await unassign(tx.asAccounts(), 'invite');
  await unassign(db, 'app_user');
}
