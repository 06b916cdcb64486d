import type { Database } from '../db/database';
import { removePhotoFiles } from './photo-files';
import type { MediaStore } from './store';

/** Marking comes first, so that an upload which is still running can no longer commit. */
const ABANDON = `
  update photo_upload set abandoned = true
  where storage_key in (select storage_key from photo_upload where created_at < now() - interval '15 minutes' limit 2000)
  returning storage_key`;

/** Removes the files of uploads that a crash or a refusal kept from becoming photos. */
export async function clearOrphans(database: Database, media: MediaStore): Promise<void> {
  const { rows } = await database.asDatabaseAdmin((client) => client.query<{ storage_key: string }>(ABANDON));
  const keys = rows.map(({ storage_key }) => storage_key);
  if (keys.length === 0) return;
  for (const key of keys) await removePhotoFiles(media, key);
  await database.asDatabaseAdmin((client) =>
    client.query('delete from photo_upload where storage_key = any($1)', [keys]),
  );
}
