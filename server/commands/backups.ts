import { backUp } from '../backup/back-up';
import { restoreBackup } from '../backup/restore';
import type { Config } from '../config';
import { placeOf } from '../store';

/** Lets the command clear away what it has half written. A second signal ends it at once. */
function interruption(): AbortSignal {
  const controller = new AbortController();
  for (const name of ['SIGINT', 'SIGTERM'])
    process.once(name, () => controller.abort(new Error('Interrupted. Nothing was kept.')));
  return controller.signal;
}

export async function backup(config: Config, file: string | undefined): Promise<void> {
  if (!file) throw new Error('Name the file to write: yardline backup FILE');
  const place = placeOf(config);
  const { rows, files, missing } = await backUp(place, file, interruption());
  console.log(`Wrote ${rows} rows and ${files} photo files to ${file}`);
  // One lost photo must not stop every later backup. But a wrong DATA_DIR must not look like a success.
  if (missing)
    throw new Error(`The backup lacks ${missing} photo files that are not in ${place.mediaDirectory}.`);
}

export async function restore(config: Config, file: string | undefined): Promise<void> {
  if (!file) throw new Error('Name the file to read: yardline restore FILE');
  const { rows, files, missing, skipped } = await restoreBackup(placeOf(config), file, interruption());
  console.log(`Restored ${rows} rows and ${files} photo files from ${file}`);
  if (skipped.length) console.log(`Left out tables that are not Yardline's: ${skipped.join(', ')}`);
  if (missing) throw new Error(`The backup lacks ${missing} photo files. All else is restored.`);
}
