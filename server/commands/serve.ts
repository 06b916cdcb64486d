import { startApp } from '../app';
import type { Config } from '../config';
import { seedDemo } from '../demo/seed';
import { keepClearingOrphans } from '../media/orphans';
import { openStore, openThrowawayStore } from '../store';

export async function serve(config: Config, isDemo: boolean): Promise<void> {
  const store = await (isDemo ? openThrowawayStore() : openStore(config));
  const running = await startApp(store, config).catch(async (error: unknown) => {
    await store.database.close();
    throw error;
  });
  const { app, services, url } = running;
  const stopClearing = keepClearingOrphans(store.database, store.media, (error) =>
    app.log.error(String(error)),
  );

  async function shutDown(): Promise<void> {
    await app.close();
    await stopClearing();
    await store.database.close();
  }
  let closing: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void (closing ??= shutDown()));

  const lines = isDemo ? await seedDemo(running, store) : [];
  const token = await services.accounts.setupToken();
  if (token) lines.push(`Create the first admin at ${services.linkTo(token)}`);
  console.log([`Yardline is running at ${url}/app/`, ...lines].join('\n'));
}
