import { afterAll } from 'vitest';
import { withClient } from '../db/database';
import { openEmbedded } from '../db/embedded';
import { applyMigrations, migrate, migrationNames, withSchemaLock } from '../db/migrate';

/** A database that held `stored` before migration `first`, and is now up to date. Gives a function that queries it. */
export async function migratedFrom(first: string, stored: string) {
  const embedded = await openEmbedded({});
  afterAll(() => embedded.close());
  await withClient(embedded.poolConfig, async (client) => {
    const earlier = (await migrationNames()).filter((name) => name < first);
    await withSchemaLock(client, () => applyMigrations(client, earlier));
    await client.query(stored);
    await migrate(client);
  });
  return (text: string) =>
    withClient(embedded.poolConfig, async (client) => (await client.query({ text, rowMode: 'array' })).rows);
}
