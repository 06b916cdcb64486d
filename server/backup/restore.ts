import { gunzipSync } from 'node:zlib';
import pg from 'pg';
import { withDatabaseAsItIs } from '../db/database';
import { appliedMigrations, applyMigrations, migrationNames, withSchemaLock } from '../db/migrate';
import { diskMedia, type MediaStore } from '../media/store';
import type { StorePlace } from '../store';
import { damaged, notABackup, readArchive, type Entry } from './archive';
import { listTables, withoutForeignKeys } from './catalogue';
import {
  FORMAT,
  MANIFEST_PATH,
  manifestSchema,
  MEDIA_PREFIX,
  SESSION_SETTINGS,
  tableOfPath,
  type Manifest,
  type Tally,
} from './format';

/** What a server writes before anyone has set it up. */
const DISPOSABLE_TABLES = ['invite', 'sign_in_attempt'];
const USE_AN_EMPTY_STORE = 'Restore into a new DATA_DIR and, on PostgreSQL, a new database.';

export interface RestoreTally extends Tally {
  /** Tables that someone added to the database by hand. No migration makes them, so their rows stay in the file. */
  skipped: string[];
}

interface Backup {
  file: string;
  manifest: Manifest;
  entries: AsyncIterable<Entry>;
}

function decoded<Value>(decode: () => Value, refusal: Error): Value {
  try {
    return decode();
  } catch {
    throw refusal;
  }
}

function parseManifest(file: string, bytes: Buffer | undefined, known: string[]): Manifest {
  const newer = new Error(`${file} was written by a newer Yardline. Upgrade before restoring it.`);
  const json = decoded<Partial<Manifest> | null>(() => JSON.parse(String(bytes)), notABackup(file));
  if (Number(json?.format) > FORMAT) throw newer;
  const manifest = decoded(() => manifestSchema.parse(json), notABackup(file));
  if (manifest.migrations.some((name) => !known.includes(name))) throw newer;
  return manifest;
}

async function demandEmpty(
  client: pg.ClientBase,
  media: MediaStore,
  { migrations }: Manifest,
): Promise<void> {
  for (const { name } of await listTables(client)) {
    const table = pg.escapeIdentifier(name);
    // A server that runs on this database can still be read, but writes nothing until the restore has ended.
    await client.query(`lock table ${table} in share mode`);
    if (!DISPOSABLE_TABLES.includes(name) && (await client.query(`select from ${table} limit 1`)).rowCount)
      throw new Error(`The database already holds data. ${USE_AN_EMPTY_STORE}`);
  }
  for await (const { key } of media.list())
    throw new Error(`The media folder already holds data (${key}). ${USE_AN_EMPTY_STORE}`);
  if ((await appliedMigrations(client)).some((name) => !migrations.includes(name)))
    throw new Error(`The database was set up by a later release than the backup's. ${USE_AN_EMPTY_STORE}`);
}

/** For each of our tables in the backup, the statement that stores one part of its rows. */
async function insertsFor(client: pg.ClientBase, { file, manifest }: Backup): Promise<Map<string, string>> {
  const tables = await listTables(client);
  const inserts = Object.entries(manifest.tables).flatMap(([table, columns]): [string, string][] => {
    const types = tables.find(({ name }) => name === table)?.columns;
    if (!types) return [];
    const values = columns.map((column, index) => {
      if (!Object.hasOwn(types, column))
        throw new Error(`${file} holds ${table}.${column}, which Yardline does not know.`);
      return `(line ->> ${index})::${types[column]}`;
    });
    return [
      [
        table,
        `insert into ${pg.escapeIdentifier(table)} (${columns.map(pg.escapeIdentifier).join()}) overriding system value
       select ${values.join()} from jsonb_array_elements($1::jsonb) line`,
      ],
    ];
  });
  return new Map(inserts);
}

async function load(
  client: pg.ClientBase,
  media: MediaStore,
  backup: Backup,
  tally: RestoreTally,
): Promise<void> {
  const { file, manifest, entries } = backup;
  const inserts = await insertsFor(client, backup);
  tally.skipped = Object.keys(manifest.tables).filter((table) => !inserts.has(table));
  await withoutForeignKeys(client, async () => {
    for (const table of inserts.keys()) await client.query(`delete from ${pg.escapeIdentifier(table)}`);
    for await (const { path, bytes } of entries) {
      if (path.startsWith(MEDIA_PREFIX)) {
        await media.write(path.slice(MEDIA_PREFIX.length), bytes);
        tally.files++;
        continue;
      }
      if (tally.skipped.includes(tableOfPath(path))) continue;
      const insert = inserts.get(tableOfPath(path));
      if (!insert) throw damaged(file);
      const rows = decoded(() => gunzipSync(bytes).toString(), damaged(file));
      tally.rows += (await client.query(insert, [rows])).rowCount ?? 0;
    }
  });
  for (const [name, value] of Object.entries(manifest.sequences))
    await client.query('select setval(to_regclass($1), $2)', [pg.escapeIdentifier(name), value]);
  const { rows } = await client.query<{ files: number }>('select 2 * count(*)::integer as files from photo');
  tally.missing = (rows[0]?.files ?? 0) - tally.files;
}

/** Builds the schema of the backup's own release, fills it, and migrates it, all in one transaction. */
export async function restoreBackup(
  { database, mediaDirectory }: StorePlace,
  file: string,
  signal?: AbortSignal,
): Promise<RestoreTally> {
  const known = await migrationNames();
  const media = diskMedia(mediaDirectory);
  const tally: RestoreTally = { rows: 0, files: 0, missing: 0, skipped: [] };
  const entries = readArchive(file, MANIFEST_PATH, signal);
  try {
    const manifest = parseManifest(file, (await entries.next()).value?.bytes, known);
    await withDatabaseAsItIs(database, async (client) => {
      await client.query(SESSION_SETTINGS);
      await withSchemaLock(client, async () => {
        await demandEmpty(client, media, manifest);
        try {
          await applyMigrations(
            client,
            known.filter((name) => manifest.migrations.includes(name)),
          );
          await load(client, media, { file, manifest, entries }, tally);
          await applyMigrations(client, known);
          await client.query('truncate change_log');
          for (const { name } of await listTables(client))
            await client.query(`analyze ${pg.escapeIdentifier(name)}`);
        } catch (error) {
          for await (const { key } of media.list()) await media.remove(key);
          throw error;
        }
      });
    });
  } finally {
    await entries.return();
  }
  return tally;
}
