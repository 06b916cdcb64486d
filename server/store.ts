import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { Store } from './app';
import { loadSigningKey, newSigningKey } from './auth/signing-key';
import type { Config } from './config';
import { openDatabase, type DatabasePlace } from './db/database';
import { diskMedia, memoryMedia } from './media/store';

function logDatabaseFault(error: unknown): void {
  const msg = error instanceof Error ? error.message : String(error);
  console.error(JSON.stringify({ level: 50, time: Date.now(), source: 'database', msg }));
}

/** Everything that the server keeps: the database, the photos and the signing key. */
export async function openStore({ dataDirectory, databaseUrl }: Config): Promise<Store> {
  await mkdir(dataDirectory, { recursive: true, mode: 0o700 });
  const signingKey = await loadSigningKey(dataDirectory);
  const place = { url: databaseUrl, directory: join(dataDirectory, 'database') };
  const database = await openDatabase(place, logDatabaseFault);
  return { database, media: diskMedia(join(dataDirectory, 'media')), signingKey };
}

export async function openThrowawayStore(place: DatabasePlace = {}): Promise<Store> {
  const database = await openDatabase(place, logDatabaseFault);
  return { database, media: memoryMedia(), signingKey: newSigningKey() };
}
