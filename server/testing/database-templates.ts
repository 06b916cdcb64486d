// Creating an embedded database takes seconds, and copying one does not. Tests copy these two, kept in .cache/.
import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { withClient } from '../db/database';
import { openEmbedded } from '../db/embedded';
import { migrate, migrationNames } from '../db/migrate';

const ROOT = join(import.meta.dirname, '../..');
const CACHE = join(ROOT, '.cache');

/** The path of what `create` makes, which it makes again only when one of the `sources` has changed. */
async function cached(name: string, sources: string[], create: (path: string) => Promise<void>) {
  const hash = createHash('sha256');
  for (const source of sources) hash.update(await readFile(join(ROOT, source)));
  const path = join(CACHE, `${name}-${hash.digest('hex').slice(0, 16)}`);
  if (existsSync(path)) return path;

  const draft = `${path}.${randomUUID()}`;
  await mkdir(CACHE, { recursive: true });
  try {
    await create(draft);
    await rename(draft, path);
  } catch (error) {
    // Another test runner may have made the same folder in the meantime.
    if (!existsSync(path)) throw error;
  } finally {
    await rm(draft, { recursive: true, force: true });
  }
  return path;
}

/** The folder of a database without tables. */
export const blankDatabaseFolder = () =>
  cached('blank-database', ['package-lock.json', 'server/db/embedded-disk.ts'], async (directory) => {
    await (await openEmbedded({ directory })).close();
  });

/** The snapshot file of a database with every migration applied. */
export async function migratedDatabaseFile() {
  const migrations = (await migrationNames()).map((name) => `server/migrations/${name}`);
  const sources = ['package-lock.json', 'server/db/roles.ts', ...migrations];
  return cached('migrated-database', sources, async (file) => {
    const embedded = await openEmbedded({});
    await withClient(embedded.poolConfig, migrate);
    await writeFile(file, Buffer.from(await (await embedded.snapshot()).arrayBuffer()));
    await embedded.close();
  });
}
