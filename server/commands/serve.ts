import type { FastifyInstance } from 'fastify';
import { startApp } from '../app';
import type { Config } from '../config';
import { seedDemo } from '../demo/seed';
import { startHousekeeping } from '../housekeeping';
import { openStore, openThrowawayStore } from '../store';

const GRACE_MS = 5000;

/** Running requests get a moment to finish. A stalled upload is cut off, and its phone sends it again. */
async function stopListening(app: FastifyInstance): Promise<void> {
  // A connection that falls idle only after the close would otherwise stay open for its keep-alive time.
  const sweep = setInterval(() => app.server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
  await app.close();
  clearInterval(sweep);
  clearTimeout(deadline);
}

export async function serve(config: Config, isDemo: boolean): Promise<void> {
  const store = await (isDemo ? openThrowawayStore() : openStore(config));
  const running = await startApp(store, config).catch(async (error: NodeJS.ErrnoException) => {
    await store.database.close();
    if (error.code !== 'EADDRINUSE') throw error;
    throw new Error(`Port ${config.port} is in use. Stop what listens there, or set PORT to another.`);
  });
  const { app, services, url } = running;
  const stopHousekeeping = startHousekeeping(store, (error) => app.log.error(String(error)));

  async function shutDown(): Promise<void> {
    await stopListening(app);
    await stopHousekeeping();
    await store.database.close();
  }
  let closing: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void (closing ??= shutDown()));

  try {
    const lines = isDemo ? await seedDemo(running, store) : [];
    const token = await services.accounts.setupToken();
    if (token) lines.push(`Create the first admin at ${services.linkTo(token)}`);
    console.log([`Yardline is running at ${url}/app/`, ...lines].join('\n'));
  } catch (error) {
    // Otherwise a start that failed would go on listening.
    await (closing ??= shutDown());
    throw error;
  }
}
