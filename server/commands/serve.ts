import { startApp } from '../app';
import type { Config } from '../config';
import { keepClearingOrphans } from '../media/orphans';
import { openStore } from '../store';

export async function serve(config: Config): Promise<void> {
  const store = await openStore(config);
  const { app, services, url } = await startApp(store, config).catch(async (error: unknown) => {
    await store.database.close();
    throw error;
  });
  const stopClearing = keepClearingOrphans(store.database, store.media, (error) =>
    app.log.error(String(error)),
  );
  let closing: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(
      signal,
      () =>
        void (closing ??= app
          .close()
          .then(stopClearing)
          .then(() => store.database.close())),
    );
  }

  console.log(`Yardline is running at ${url}/app/`);
  const token = await services.accounts.setupToken();
  if (token) console.log(`Create the first admin at ${services.linkTo(token)}`);
}
