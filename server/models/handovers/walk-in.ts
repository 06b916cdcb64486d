import type { WalkIn, WalkInInput } from '@yardline/domain/walk-in';
import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import { found, invalid } from '../../api-error';
import type { EffectsTx, Tx } from '../../db/transaction';
import { defaultLocationId, demandLocations } from '../accounts/location';
import { demand } from '../accounts/permission';
import type { Named } from '../activity/events';
import { holdStage } from '../vehicles/stage';
import { IDENTITY_COLUMNS } from '../vehicles/vehicle-identity';
import { lockVehicles } from '../vehicles/vehicle-lock';
import { settleVehicle } from '../vehicles/vehicle-state';
import { findAuthor } from './author';
import { locationAt, noLaterThanNow } from './custody';

/** A yard that has closed since the phone had a signal gives way to the caller's usual one. */
async function findYard(tx: Tx, namedId: string | undefined): Promise<Named> {
  const { db, actor } = tx;
  const closed = db.selectFrom('location').select('id').where('deleted_at', 'is not', null);
  const isOpen = namedId && !(await closed.where('id', '=', namedId).executeTakeFirst());
  const id = isOpen ? namedId : await defaultLocationId(tx);
  if (actor.role === 'employee' && !actor.location_ids.includes(id))
    throw invalid('location_id', 'Choose one of your locations');
  const [yard] = await demandLocations(tx, [id], 'location_id');
  return found(yard, 'Location');
}

/** False if the VIN is taken. Of two callers at once, the second waits here for the first. */
async function addIfUnknown(tx: Tx, { vin, plate }: WalkInInput, location_id: string): Promise<boolean> {
  const inserted = await tx.db
    .insertInto('vehicle')
    .values({
      ...{ id: newId(), org_id: tx.actor.org_id, vin, plate: plate || null, location_id },
      stage_id: (await holdStage(tx)).id,
      status: 'incoming',
      first_status: 'incoming',
      first_location_id: location_id,
    })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirstOrThrow();
  return Boolean(inserted.numInsertedOrUpdatedRows);
}

interface Sighting {
  vehicle_id: string;
  location_id: string;
  edited_at: string;
}

/** Without `edited_at`, any earlier walk-in at that yard counts. */
async function wasSighted({ db }: EffectsTx, sighting: Partial<Sighting>): Promise<boolean> {
  const same = db
    .selectFrom('vehicle_edit')
    .select('id')
    .where((eb) => eb.and({ ...sighting, is_walk_in: true }));
  return Boolean(await same.limit(1).executeTakeFirst());
}

/**
 * It is kept even if the car was thought to be there already, so that an earlier walk-in at another yard, which
 * arrives later, does not take the car away.
 */
async function keepSighting({ db, ownerId }: EffectsTx, sighting: Sighting): Promise<void> {
  await db
    .insertInto('vehicle_edit')
    .values({ ...sighting, id: newId(), org_id: ownerId, is_walk_in: true })
    .execute();
}

const OPEN_TRANSPORTS = sql<string[]>`array(
  select number from transport where vehicle_id = vehicle.id and is_open and deleted_at is null order by number)`;

/** Adds the car with this VIN at the caller's yard, or moves it there. A deleted car stays deleted. */
export async function walkIn(tx: Tx, input: WalkInInput): Promise<WalkIn> {
  demand(tx, 'inspect', 'take in a vehicle');
  const place = await findYard(tx, input.location_id);
  const isNew = await addIfUnknown(tx, input, place.id);
  const at = noLaterThanNow(input.performed_at);

  const effects = tx.asEffects(tx.actor.org_id);
  const author = await findAuthor(effects, input.inspector_id, 'inspector_id');
  const withVin = effects.db.selectFrom('vehicle').where('vin', '=', input.vin);
  const { id } = await withVin.select('id').executeTakeFirstOrThrow();
  await lockVehicles(effects, effects.ownerId, [id]);
  const { deleted_at, transports, ...record } = await withVin
    .select(['id', 'org_id', 'deleted_at', ...IDENTITY_COLUMNS, OPEN_TRANSPORTS.as('transports')])
    .executeTakeFirstOrThrow();
  const answer = { id, deleted: deleted_at !== null };

  const formerId = await locationAt(effects, id, at);
  const wasHere = formerId === place.id;
  const here = { vehicle_id: id, location_id: place.id };
  const sighting = { ...here, edited_at: at };
  // A repeat has the same time, unless it gave none or one in the future. Then it finds the car here.
  if (await wasSighted(effects, wasHere && at !== input.performed_at ? here : sighting)) return answer;
  await keepSighting(effects, sighting);
  const { changes } = await settleVehicle(effects, id);
  if (wasHere && !isNew && !deleted_at && transports.length === 0) return answer;

  const former = effects.db.selectFrom('location').select('name').where('id', '=', formerId);
  effects.emit({
    type: 'vehicle.walked_in',
    ...{ record, place, author, at, changes, transports },
    outcome: isNew ? 'added' : deleted_at ? 'deleted' : 'moved',
    formerPlace: (await former.executeTakeFirstOrThrow()).name,
    otherPlate: input.plate && input.plate !== record.plate ? input.plate : null,
  });
  return answer;
}
