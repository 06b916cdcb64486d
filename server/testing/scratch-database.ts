import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { withClient, type DatabasePlace } from '../db/database';
import { openEmbedded } from '../db/embedded';
import { migrate, migrationNames } from '../db/migrate';
import { MIGRATIONS_DIRECTORY } from '../paths';

const ROOT = join(MIGRATIONS_DIRECTORY, '../..');

/** A migrated embedded database opens in a fraction of the time that a new one takes. */
async function migratedSnapshot() {
  const sources = (await migrationNames()).map((name) => join(MIGRATIONS_DIRECTORY, name));
  const hash = createHash('sha256');
  for (const file of [...sources, join(ROOT, 'server/db/roles.ts'), join(ROOT, 'package-lock.json')]) {
    hash.update(await readFile(file));
  }
  const path = join(ROOT, '.cache', `database-${hash.digest('hex').slice(0, 16)}.tar`);
  if (!existsSync(path)) {
    const embedded = await openEmbedded({});
    await withClient(embedded.poolConfig, migrate);
    const draft = `${path}.${randomUUID()}`;
    await mkdir(join(ROOT, '.cache'), { recursive: true });
    await writeFile(draft, Buffer.from(await (await embedded.snapshot()).arrayBuffer()));
    await rename(draft, path);
    await embedded.close();
  }
  return new Blob([await readFile(path)]);
}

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
  return serverUrl ? scratchPostgres(serverUrl) : { snapshot: await migratedSnapshot() };
}
