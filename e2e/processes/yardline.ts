import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';
import { withDatabaseAsItIs } from '../../server/db/database';
import { placeOf } from '../../server/store';
import { acceptLink, Client } from '../../server/testing/client';
import { staffCompany } from '../../server/testing/company';
import { blankDatabaseFolder } from '../../server/testing/database-templates';
import { scratchPostgres } from '../../server/testing/scratch-database';

// Optimising the embedded engine's WebAssembly takes V8 longer than these short-lived processes gain from it.
const BUILT = [
  process.execPath,
  '--liftoff-only',
  fileURLToPath(new URL('../../dist/cli.js', import.meta.url)),
];

export interface Settings {
  DATA_DIR: string;
  DATABASE_URL?: string;
  /** An installed `yardline`, to run in place of this checkout's build. */
  PROGRAM?: string;
  [name: string]: string | undefined;
}

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'yardline-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export const embeddedStore = (): Settings => ({ DATA_DIR: join(scratchFolder(), 'data') });

export async function postgresStore(serverUrl = process.env.TEST_DATABASE_URL): Promise<Settings> {
  if (!serverUrl) throw new Error('This test needs PostgreSQL: set TEST_DATABASE_URL');
  const { url, drop } = await scratchPostgres(serverUrl);
  onTestFinished(drop);
  return { ...embeddedStore(), DATABASE_URL: url };
}

/**
 * A store whose data folder does not exist yet, for tests of the very first start.
 * On PostgreSQL when TEST_DATABASE_URL is set, else embedded. It lasts until the test ends.
 */
export const storeWithoutFolder = async () =>
  process.env.TEST_DATABASE_URL ? postgresStore() : embeddedStore();

/** The same, but an embedded database is already there, without tables. That saves seconds at the first start. */
export async function emptyStore() {
  const store = await storeWithoutFolder();
  if (!store.DATABASE_URL)
    cpSync(await blankDatabaseFolder(), placeOfStore(store).database.directory!, { recursive: true });
  return store;
}

export const placeOfStore = ({ DATA_DIR, DATABASE_URL }: Settings) =>
  placeOf({ dataDirectory: DATA_DIR, databaseUrl: DATABASE_URL });

/** Runs SQL as the database's admin, whom no row policy limits. On the embedded database, the server must be stopped. */
export const sqlOn = (store: Settings, text: string) =>
  withDatabaseAsItIs(placeOfStore(store).database, async (client) => (await client.query(text)).rows);

export function launch({ PROGRAM, ...settings }: Settings, args: string[]) {
  // No setting of the developer's own may reach the process.
  const env = { PATH: process.env.PATH, HOST: '127.0.0.1', PORT: '0', ...settings };
  const [program, ...first] = PROGRAM ? [PROGRAM] : BUILT;
  const child = spawn(program!, [...first, ...args], { env, stdio: ['ignore', 'pipe', 'pipe'] });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  const ended = once(child, 'close').then(([code]) => ({ code, output }));
  const stop = (signal: NodeJS.Signals = 'SIGTERM') => {
    child.kill(signal);
    return ended;
  };
  onTestFinished(async () => void (await stop('SIGKILL')));
  return { child, ended, stop, output: () => output };
}

/** Runs one command to its end. */
export const yardline = (settings: Settings, ...args: string[]) => launch(settings, args).ended;

export const linkIn = (output: string) => /http\S+#token=\S+/.exec(output)?.[0];

/** `yardline serve` as a process of its own, on a loopback port. */
export async function serve(settings: Settings, ...args: string[]) {
  const { child, ended, stop, output } = launch(settings, ['serve', ...args]);
  const url = await new Promise<string>((resolve, reject) => {
    const watch = () => {
      const address = /running at (\S+)\/app\//.exec(output())?.[1];
      if (!address) return;
      child.stdout.off('data', watch);
      resolve(address);
    };
    child.stdout.on('data', watch);
    void ended.then(() => reject(new Error(`The server ended before it listened:\n${output()}`)));
  });
  const firstAdmin = () =>
    acceptLink(url, linkIn(output())!, {
      name: 'Admin',
      email: 'admin@example.com',
      org_name: 'Yard Co',
      timezone: 'Europe/Amsterdam',
    });
  return {
    url,
    stop,
    output,
    firstAdmin,
    anonymous: new Client(url),
    firstCompany: async () => staffCompany(await firstAdmin()),
    /** The same session, at this server. */
    as: (user: Client) => new Client(url, user.session),
  };
}
