import { startApp } from '../../server/app';
import { backUp } from '../../server/backup/back-up';
import { readConfig } from '../../server/config';
import { seedDemo } from '../../server/demo/seed';
import { openStore, placeOf } from '../../server/store';
import { onThisThread } from '../../server/threads/tasks';

/** Fills an empty store with the demo data, runs `more`, and backs the store up to `file`. */
export async function backUpDemo(
  settings: NodeJS.ProcessEnv,
  file: string,
  more?: (url: string) => Promise<void>,
) {
  const config = readConfig({ ...settings, PORT: '0', LOG_LEVEL: 'error' });
  const store = await openStore(config);
  const running = await startApp(store, { ...config, tasks: onThisThread });
  try {
    await seedDemo(running, store);
    await more?.(running.url);
  } finally {
    await running.app.close();
    await store.database.close();
  }
  return backUp(placeOf(config), file);
}
