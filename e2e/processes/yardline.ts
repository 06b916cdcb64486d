import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { withDatabaseAsItIs } from '../../server/db/database';
import { placeOf } from '../../server/store';
import { acceptLink, Client } from '../../server/testing/client';
import { staffCompany } from '../../server/testing/company';
import { blankDatabaseFolder } from '../../server/testing/database-templates';
import { scratchPostgres } from '../../server/testing/scratch-database';
import { addressOf, startProgram, type Settings } from './program';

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

/** Starts a command, which is ended with the test at the latest. */
export function launch(settings: Settings, args: string[]) {
  const program = startProgram(settings, args);
  onTestFinished(async () => void (await program.stop('SIGKILL')));
  return program;
}

/** Runs one command to its end. */
export const yardline = (settings: Settings, ...args: string[]) => launch(settings, args).ended;

export const linkIn = (output: string) => /http\S+#token=\S+/.exec(output)?.[0];

/** `yardline serve` as a process of its own, on a loopback port. */
export async function serve(settings: Settings, ...args: string[]) {
  const program = launch(settings, ['serve', ...args]);
  const { stop, output } = program;
  const url = await addressOf(program);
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
