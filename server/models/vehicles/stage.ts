import type { Page, PageQuery } from '@yardline/domain/fields';
import { MOST_STAGES, type Stage, type StageInput, type StagePatch } from '@yardline/domain/stage';
import { sql, type SelectQueryBuilder } from 'kysely';
import { createOnce, type Created } from '../../db/create-once';
import { cappedCount, isAnyOf, mentions } from '../../db/expressions';
import { ownRecords } from '../../db/own-records';
import { paginate } from '../../db/paging';
import type { DB } from '../../db/tables';
import type { Tx } from '../../db/transaction';
import { found, invalid, ApiError } from '../../api-error';
import { demand } from '../accounts/permission';

function liveStages({ db }: Tx): SelectQueryBuilder<DB, 'stage', Pick<Stage, 'id' | 'name'>> {
  return db.selectFrom('stage').select(['id', 'name']).where('stage.deleted_at', 'is', null);
}

function stages(tx: Tx): SelectQueryBuilder<DB, 'stage', Stage> {
  return liveStages(tx).select((eb) => {
    const vehicles = eb
      .selectFrom('vehicle')
      .where(ownRecords(tx.actor, 'vehicle'))
      .where('vehicle.deleted_at', 'is', null)
      .whereRef('stage_id', '=', 'stage.id');
    return ['org_id', 'position', cappedCount(vehicles).as('vehicle_count')];
  });
}

export async function readStage(tx: Tx, id: string): Promise<Stage> {
  return found(await stages(tx).where('id', '=', id).executeTakeFirst(), 'Stage');
}

export function listStages(tx: Tx, { q, ...page }: PageQuery): Promise<Page<Stage>> {
  const all = stages(tx);
  const query = q ? all.where(mentions('name', q)) : all;
  return paginate(query, { by: ['position'], direction: 'asc' }, page);
}

/** The stage with this id, or without one the first. It cannot be deleted until the transaction ends. */
export async function holdStage(tx: Tx, id?: string): Promise<Pick<Stage, 'id' | 'name'>> {
  await sql`select pg_advisory_xact_lock_shared(hashtext('stages ' || my_org()))`.execute(tx.db);
  const query = id ? liveStages(tx).where('id', '=', id) : liveStages(tx).orderBy('position').limit(1);
  const stage = await query.executeTakeFirst();
  if (!stage) throw invalid('stage_id', 'This stage no longer exists');
  return stage;
}

/** The stages' ids in order. Until the transaction ends, nobody else can change a stage or move a vehicle into one. */
async function lockStages(tx: Tx): Promise<string[]> {
  demand(tx, 'administer', 'change stages');
  await sql`select pg_advisory_xact_lock(hashtext('stages ' || my_org()))`.execute(tx.db);
  return (await liveStages(tx).orderBy('position').execute()).map(({ id }) => id);
}

async function renumber({ db }: Tx, ids: string[]): Promise<void> {
  await db
    .updateTable('stage')
    .set({ position: sql`array_position(${ids}::uuid[], id) - 1` })
    .where(isAnyOf('id', ids))
    .execute();
}

/** Compared as an import compares them, which names a stage by its words. */
async function demandFreeName(tx: Tx, name: string, id: string): Promise<void> {
  const sameName = liveStages(tx).where(sql<boolean>`fold(name) = fold(${name})`);
  if (await sameName.where('id', '<>', id).executeTakeFirst())
    throw invalid('name', 'A stage has this name already');
}

export async function addStage(tx: Tx, input: StageInput): Promise<Created<Stage>> {
  const { length: position } = await lockStages(tx);
  return createOnce(tx, {
    kind: 'stage',
    input,
    read: (id) => readStage(tx, id),
    async insert(id) {
      if (position >= MOST_STAGES)
        throw new ApiError('conflict', `A pipeline has at most ${MOST_STAGES} stages`);
      if ((input.position ?? position) < position)
        throw invalid('position', 'Another stage has this position');
      await demandFreeName(tx, input.name, id);
      await tx.db
        .insertInto('stage')
        .values({ id, org_id: tx.actor.org_id, name: input.name, position })
        .execute();
    },
  });
}

export async function editStage(tx: Tx, id: string, { name, position }: StagePatch): Promise<Stage> {
  const before = await readStage(tx, id);
  const others = (await lockStages(tx)).filter((other) => other !== id);
  if (name && name !== before.name) await demandFreeName(tx, name, id);
  if (name) await tx.db.updateTable('stage').set({ name }).where('id', '=', id).execute();
  if (position !== undefined) await renumber(tx, others.toSpliced(position, 0, id));
  return readStage(tx, id);
}

export async function deleteStage(tx: Tx, id: string): Promise<void> {
  await readStage(tx, id);
  const others = (await lockStages(tx)).filter((other) => other !== id);
  const { name, vehicle_count } = await readStage(tx, id);
  if (vehicle_count) throw new ApiError('conflict', `${name} still holds vehicles. Move them first.`);
  if (!others.length) throw new ApiError('conflict', 'The last stage cannot be deleted');
  await tx.db
    .updateTable('stage')
    .set({ deleted_at: sql`now()` })
    .where('id', '=', id)
    .execute();
  await renumber(tx, others);
}
