import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { withClient, type DatabasePlace } from '../db/database';
import { migratedDatabaseFile } from './database-templates';

/** An empty database on the PostgreSQL server at `serverUrl`. */
export async function scratchPostgres(serverUrl: string) {
  const name = `yardline_test_${randomUUID().replaceAll('-', '')}`;
  const run = (statement: string) =>
    withClient({ connectionString: serverUrl }, (client) => client.query(statement));
  await run(`create database ${name}`);
  const url = Object.assign(new URL(serverUrl), { pathname: `/${name}` }).href;
  return { url, drop: async () => void (await run(`drop database ${name}`)) };
}

/** On PostgreSQL when TEST_DATABASE_URL is set, else embedded and in memory. */
export async function scratchDatabase(): Promise<DatabasePlace & { drop?: () => Promise<void> }> {
  const serverUrl = process.env.TEST_DATABASE_URL;
  if (serverUrl) return scratchPostgres(serverUrl);
  return { snapshot: new Blob([await readFile(await migratedDatabaseFile())]) };
}
