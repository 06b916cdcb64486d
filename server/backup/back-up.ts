import { existsSync, lstatSync } from 'node:fs';
import { dirname } from 'node:path';
import { gzipSync } from 'node:zlib';
import pg from 'pg';
import { withDatabaseAsItIs } from '../db/database';
import { appliedMigrations } from '../db/migrate';
import { thumbnailKey } from '../media/photo-files';
import { diskMedia, type MediaStore } from '../media/store';
import type { StorePlace } from '../store';
import { writeArchive, type Entry } from './archive';
import { listTables, readSequences, type Table } from './catalogue';
import {
  FORMAT,
  MANIFEST_PATH,
  MEDIA_PREFIX,
  rowsPath,
  SESSION_SETTINGS,
  type Manifest,
  type Tally,
} from './format';

const PART_BYTES = 2 ** 21;

async function* fetchAll(client: pg.ClientBase, cursor: string, count: number): AsyncGenerator<string[]> {
  for (;;) {
    const { rows } = await client.query<[string]>({
      text: `fetch ${count} from ${cursor}`,
      rowMode: 'array',
    });
    if (rows.length === 0) break;
    yield rows.flat();
  }
  await client.query(`close ${cursor}`);
}

async function* rowEntries(
  client: pg.ClientBase,
  { name, columns }: Table,
  tally: Tally,
): AsyncGenerator<Entry> {
  const values = Object.keys(columns).map((column) => `${pg.escapeIdentifier(column)}::text`);
  const select = `select to_json(array[${values.join()}])::text as line from ${pg.escapeIdentifier(name)}`;
  // A row may be a few bytes or a whole import, so the widest one sets how many go in a part.
  const { rows } = await client.query<{ widest: number | null }>(
    `select max(octet_length(line)) as widest from (${select}) lines`,
  );
  await client.query(`declare table_rows no scroll cursor for ${select}`);
  let part = 0;
  for await (const lines of fetchAll(client, 'table_rows', Math.ceil(PART_BYTES / (rows[0]?.widest ?? 1)))) {
    tally.rows += lines.length;
    yield { path: rowsPath(name, ++part), bytes: gzipSync(`[${lines.join(',\n')}]`) };
  }
}

async function* entriesOf(client: pg.ClientBase, media: MediaStore, tally: Tally): AsyncGenerator<Entry> {
  await client.query(SESSION_SETTINGS);
  const names = ['migration', ...(await listTables(client)).map(({ name }) => name)];
  await client.query('begin isolation level repeatable read read only');
  // Lock before the snapshot starts: a table that a migration rewrites later would look empty in it.
  await client.query(`lock table ${names.map(pg.escapeIdentifier).join()} in access share mode`);
  const migrations = await appliedMigrations(client);
  const tables = await listTables(client);
  const manifest: Manifest = {
    format: FORMAT,
    created_at: new Date().toISOString(),
    migrations,
    tables: Object.fromEntries(tables.map(({ name, columns }) => [name, Object.keys(columns)])),
    sequences: await readSequences(client),
  };
  yield { path: MANIFEST_PATH, bytes: Buffer.from(JSON.stringify(manifest)) };
  for (const table of tables) yield* rowEntries(client, table, tally);

  // A photo's files are written before its row and never change, so the snapshot needn't stay open for them.
  await client.query('declare photo_keys no scroll cursor with hold for select storage_key from photo');
  await client.query('commit');
  for await (const keys of fetchAll(client, 'photo_keys', 1000)) {
    for (const key of keys.flatMap((photo) => [photo, thumbnailKey(photo)])) {
      const bytes = await media.read(key);
      tally[bytes ? 'files' : 'missing']++;
      if (bytes) yield { path: MEDIA_PREFIX + key, bytes };
    }
  }
}

/** Writes one moment of the store to `file`. It migrates nothing, so it is safe to run before an upgrade. */
export async function backUp(
  { database, mediaDirectory }: StorePlace,
  file: string,
  signal?: AbortSignal,
): Promise<Tally> {
  if (!existsSync(dirname(file))) throw new Error(`The folder ${dirname(file)} does not exist.`);
  // An empty file may be replaced, but not a link, pipe or device, though those have no size either.
  const inTheWay = lstatSync(file, { throwIfNoEntry: false });
  if (inTheWay && (inTheWay.size || !inTheWay.isFile()))
    throw new Error(`${file} exists already. Give a new name.`);
  const nothingThere = new Error(
    'There is no Yardline database to back up. Check DATA_DIR and DATABASE_URL.',
  );
  if (!database.url && !existsSync(database.directory ?? '')) throw nothingThere;

  const tally = { rows: 0, files: 0, missing: 0 };
  await withDatabaseAsItIs(database, async (client) => {
    if (!(await client.query("select where to_regclass('migration') is not null")).rowCount)
      throw nothingThere;
    await writeArchive(file, entriesOf(client, diskMedia(mediaDirectory), tally), signal);
  });
  return tally;
}
