import type { Page } from '@yardline/domain/fields';
import {
  fieldError,
  type ErrorRow,
  type ImportJob,
  type ImportQuery,
  type ImportSummary,
  type PreviewRow,
} from '@yardline/domain/import';
import type { ImportChoices, ImportSettings } from '@yardline/domain/import-readers';
import type { CheckedSheet, ValidRow } from '@yardline/domain/import-rows';
import { LIMITS } from '@yardline/domain/limits';
import { DUPLICATE_VIN } from '@yardline/domain/vehicle';
import { sql, type SelectQueryBuilder } from 'kysely';
import { v7 as newId } from 'uuid';
import type { Database } from '../../db/database';
import { isAnyOf, jsonb, mentions } from '../../db/expressions';
import { NEWEST_FIRST, paginate } from '../../db/paging';
import type { DB } from '../../db/tables';
import type { Tx } from '../../db/transaction';
import { found } from '../../api-error';
import { defaultLocationId, holdLocations } from '../accounts/location';
import { readOrganisation } from '../accounts/organisation';
import { demand } from '../accounts/permission';
import { holdStage } from '../vehicles/stage';
import { addVehiclesInBulk } from '../vehicles/vehicle-bulk';

const REFERENCES = ['location_id', 'stage_id', 'customer_org_id'] as const;
const IN_FLEET = fieldError('vin', DUPLICATE_VIN);
const FIRST_ROWS = 5;
/** On the embedded database, every other request waits while this many are added. */
const ROWS_AT_ONCE = 100;

type StoredJob = ImportSummary & Pick<CheckedSheet, 'columns' | 'mileage_unit' | 'error_rows'>;

function summaries({ db }: Tx): SelectQueryBuilder<DB, 'import_job', ImportSummary> {
  return db
    .selectFrom('import_job')
    .select([
      'id',
      'entity',
      'status',
      'file_name',
      'row_count',
      'valid_count',
      'inserted_count',
      'created_at',
    ]);
}

function jobWithId(tx: Tx, id: string): SelectQueryBuilder<DB, 'import_job', StoredJob> {
  return summaries(tx).select(['columns', 'mileage_unit', 'error_rows']).where('id', '=', id);
}

/** The first rows as a commit would store them now, with names in place of ids. */
async function previewOf(tx: Tx, rows: readonly ValidRow[]): Promise<PreviewRow[]> {
  if (rows.length === 0) return [];
  const choices = await importChoices(tx);
  const defaultLocation = await defaultLocationId(tx);
  const nameOf = (field: keyof ImportChoices, id: string | null | undefined): string | null =>
    choices[field].find((choice) => choice.id === id)?.name ?? null;
  return rows.slice(0, FIRST_ROWS).map((row) => ({
    row: row.row,
    vin: row.vin,
    plate: row.plate ?? null,
    make: row.make ?? null,
    model: row.model ?? null,
    year: row.year ?? null,
    mileage_km: row.mileage_km ?? null,
    purchase_price: row.purchase_price ?? null,
    sale_price: row.sale_price ?? null,
    status: row.status ?? 'incoming',
    location_name: nameOf('location_id', row.location_id ?? defaultLocation),
    stage_name: nameOf('stage_id', row.stage_id ?? choices.stage_id[0]?.id),
    customer_name: nameOf('customer_org_id', row.customer_org_id),
  }));
}

function answerFor(job: StoredJob, first_rows: PreviewRow[] = []): ImportJob {
  const error_rows = job.error_rows
    .map((row) => ({ ...row, in_fleet: row.errors[0] === IN_FLEET }))
    .sort((a, b) => a.row - b.row);
  const in_fleet_count = error_rows.filter((row) => row.in_fleet).length;
  return { ...job, first_rows, error_rows, in_fleet_count, error_count: error_rows.length - in_fleet_count };
}

export async function readImport(tx: Tx, id: string): Promise<ImportJob> {
  const { valid_rows, ...job } = found(
    await jobWithId(tx, id).select('valid_rows').executeTakeFirst(),
    'Import',
  );
  return answerFor(job, await previewOf(tx, JSON.parse(valid_rows) as ValidRow[]));
}

export function listImports(tx: Tx, { status, q, ...page }: ImportQuery): Promise<Page<ImportSummary>> {
  demand(tx, 'administer', 'import');
  let query = summaries(tx);
  if (status) query = query.where('status', '=', status);
  if (q) query = query.where(mentions('file_name', q));
  return paginate(query, NEWEST_FIRST, page);
}

async function importChoices(tx: Tx): Promise<ImportChoices> {
  const live = (
    table: 'location' | 'stage',
  ): SelectQueryBuilder<DB, typeof table, { id: string; name: string }> =>
    tx.db.selectFrom(table).select(['id', 'name']).where('deleted_at', 'is', null);
  const customers = tx.db
    .selectFrom('connection')
    .select(['org_b as id', 'name'])
    .where((eb) => eb.and({ type: 'customer', status: 'active' }))
    .$narrowType<{ id: string }>();
  return {
    location_id: await live('location').execute(),
    stage_id: await live('stage').orderBy('position').execute(),
    customer_org_id: await customers.execute(),
  };
}

export async function importSettings(tx: Tx): Promise<ImportSettings> {
  demand(tx, 'administer', 'import');
  const { currency } = await readOrganisation(tx, tx.actor.org_id);
  return { ...(await importChoices(tx)), currency };
}

/** Turns a valid row into an error row when `reasonFor` gives a reason. */
function withRefusals(
  { valid_rows, error_rows }: Pick<CheckedSheet, 'valid_rows' | 'error_rows'>,
  reasonFor: (row: ValidRow) => string | undefined,
): Pick<CheckedSheet, 'valid_rows' | 'error_rows'> {
  const kept: ValidRow[] = [];
  const refused: ErrorRow[] = [];
  for (const valid of valid_rows) {
    const reason = reasonFor(valid);
    if (reason) refused.push({ row: valid.row, vin: valid.vin, errors: [reason] });
    else kept.push(valid);
  }
  return { valid_rows: kept, error_rows: [...error_rows, ...refused] };
}

export async function storePreview(
  tx: Tx,
  sheet: CheckedSheet,
  file_name: string | null,
): Promise<ImportJob> {
  demand(tx, 'administer', 'import');
  const vins = sheet.valid_rows.map(({ vin }) => vin);
  const inFleet = await tx.db
    .selectFrom('vehicle')
    .select(['vin', 'deleted_at'])
    .where(isAnyOf('vin', vins))
    .execute();
  const reasons = new Map(
    inFleet.map(({ vin, deleted_at }) => [
      vin,
      deleted_at ? `${IN_FLEET}. It is deleted, and can be restored` : IN_FLEET,
    ]),
  );
  const { valid_rows, error_rows } = withRefusals(sheet, ({ vin }) => reasons.get(vin));
  const id = newId();
  await tx.db
    .insertInto('import_job')
    .values({
      id,
      org_id: tx.actor.org_id,
      entity: 'vehicles',
      status: 'preview',
      file_name,
      row_count: valid_rows.length + error_rows.length,
      valid_count: valid_rows.length,
      columns: jsonb(sheet.columns),
      mileage_unit: sheet.mileage_unit,
      error_rows: jsonb(error_rows),
      valid_rows: JSON.stringify(valid_rows),
    })
    .execute();
  return answerFor(await jobWithId(tx, id).executeTakeFirstOrThrow(), await previewOf(tx, valid_rows));
}

export async function rowsToCommit(tx: Tx, id: string): Promise<ValidRow[]> {
  const job = tx.db.selectFrom('import_job').select('valid_rows').where('id', '=', id);
  return JSON.parse(found(await job.executeTakeFirst(), 'Import').valid_rows) as ValidRow[];
}

/** Adds those of the rows that are still valid. Answers their ids, and the others as errors. */
async function addRows(tx: Tx, rows: ValidRow[]): Promise<{ ids: string[]; refused: ErrorRow[] }> {
  // Neither a stage nor a location can be deleted from here until the vehicles stand in it.
  const firstStage = await holdStage(tx);
  await holdLocations(tx);
  const choices = await importChoices(tx);
  const known = new Set(REFERENCES.flatMap((field) => choices[field].map((choice) => choice.id)));
  const placed = withRefusals({ valid_rows: rows, error_rows: [] }, (row) => {
    const gone = REFERENCES.find((field) => row[field] && !known.has(row[field]));
    return gone && fieldError(gone, 'Removed since the preview');
  });

  const defaults = { location_id: await defaultLocationId(tx), stage_id: firstStage.id };
  const added = await addVehiclesInBulk(tx, placed.valid_rows, defaults);
  return {
    ids: placed.valid_rows.flatMap(({ vin }) => added.get(vin) ?? []),
    refused: withRefusals(placed, ({ vin }) => (added.has(vin) ? undefined : IN_FLEET)).error_rows,
  };
}

export type CommitProgress = Pick<ImportSummary, 'status' | 'inserted_count'>;

/**
 * Commits the next few of the job's `rows`. The job stays a preview until the last, and its counts say how far it has
 * come, so a commit that is repeated or was cut short goes on from there.
 */
export async function commitNextRows(tx: Tx, id: string, rows: ValidRow[]): Promise<CommitProgress> {
  const job = found(await summaries(tx).where('id', '=', id).forUpdate().executeTakeFirst(), 'Import');
  if (job.status !== 'preview') return job;
  const start = rows.length - (job.valid_count - job.inserted_count);
  const { ids, refused } = await addRows(tx, rows.slice(start, start + ROWS_AT_ONCE));
  const inserted_count = job.inserted_count + ids.length;
  const isLast = start + ROWS_AT_ONCE >= rows.length;
  return tx.db
    .updateTable('import_job')
    .set({
      inserted_count,
      valid_count: job.valid_count - refused.length,
      vehicle_ids: sql`vehicle_ids || ${ids}::uuid[]`,
      ...(refused.length > 0 && { error_rows: sql`error_rows || ${jsonb(refused)}` }),
      ...(isLast && { status: inserted_count > 0 ? 'committed' : 'failed', valid_rows: '[]' }),
    })
    .where('id', '=', id)
    .returning(['status', 'inserted_count'])
    .executeTakeFirstOrThrow();
}

/** A preview that is being committed is locked or has added vehicles, and so is left alone. */
const DELETE_STALE_PREVIEWS = `
  delete from import_job where id = any (array(
    select id from import_job where status = 'preview' and inserted_count = 0
      and created_at < now() - make_interval(hours => $1)
    order by created_at limit 100 for update skip locked))`;

export async function clearStalePreviews(database: Database): Promise<void> {
  await database.asDatabaseAdmin((client) =>
    client.query(DELETE_STALE_PREVIEWS, [LIMITS.importPreviewHours]),
  );
}
