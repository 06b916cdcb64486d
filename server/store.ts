import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { Store } from './app';
import { loadSigningKey, newSigningKey } from './auth/signing-key';
import type { Config } from './config';
import { openDatabase, type DatabasePlace } from './db/database';
import { diskMedia, memoryMedia } from './media/store';
import { publishEvents } from './models/activity/publish';

function logDatabaseFault(error: unknown): void {
  const msg = error instanceof Error ? error.message : String(error);
  console.error(JSON.stringify({ level: 50, time: Date.now(), source: 'database', msg }));
}

export interface StorePlace {
  database: DatabasePlace;
  mediaDirectory: string;
}

export function placeOf({
  dataDirectory,
  databaseUrl,
}: Pick<Config, 'dataDirectory' | 'databaseUrl'>): StorePlace {
  return {
    database: { url: databaseUrl, directory: join(dataDirectory, 'database') },
    mediaDirectory: join(dataDirectory, 'media'),
  };
}

/** Everything that the server keeps: the database, the photos and the signing key. */
export async function openStore(config: Config): Promise<Store> {
  await mkdir(config.dataDirectory, { recursive: true, mode: 0o700 });
  const signingKey = await loadSigningKey(config.dataDirectory);
  const place = placeOf(config);
  const database = await openDatabase(place.database, publishEvents, logDatabaseFault);
  return { database, media: diskMedia(place.mediaDirectory), signingKey };
}

export async function openThrowawayStore(place: DatabasePlace = {}): Promise<Store> {
  const database = await openDatabase(place, publishEvents, logDatabaseFault);
  return { database, media: memoryMedia(), signingKey: newSigningKey() };
}
