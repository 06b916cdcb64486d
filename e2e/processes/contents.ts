import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { withDatabaseAsItIs } from '../../server/db/database';
import type { Settings } from './program';
import { placeOfStore } from './yardline';

const sha256 = (bytes: Buffer) => createHash('sha256').update(bytes).digest('hex');

/** The digest of each file in the media folder, by key. */
export function filesOf(store: Settings) {
  const { mediaDirectory } = placeOfStore(store);
  const entries = existsSync(mediaDirectory)
    ? readdirSync(mediaDirectory, { recursive: true, withFileTypes: true })
    : [];
  const paths = entries
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => join(parentPath, name));
  return Object.fromEntries(
    paths.map((path) => [relative(mediaDirectory, path), sha256(readFileSync(path))]),
  );
}

/** Every row, generated columns too, and every sequence, foreign key and file. It shares no code with the backup. */
export function contentsOf(store: Settings) {
  return withDatabaseAsItIs(placeOfStore(store).database, async (client) => {
    const linesOf = async (text: string) =>
      (await client.query({ text, rowMode: 'array' })).rows.map(([line]) => line as string).sort();
    await client.query("set timezone = 'UTC'");
    const tables: Record<string, string[]> = {};
    // A backup leaves out the log that phones follow.
    const names = "select tablename from pg_tables where schemaname = 'public' and tablename <> 'change_log'";
    for (const table of await linesOf(names))
      tables[table] = await linesOf(`select whole::text from "${table}" whole`);
    return {
      tables,
      sequences: await linesOf("select concat(sequencename, '=', last_value) from pg_sequences"),
      foreignKeys: await linesOf("select conname from pg_constraint where contype = 'f' and convalidated"),
      files: filesOf(store),
    };
  });
}
