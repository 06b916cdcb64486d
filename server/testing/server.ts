import assert from 'node:assert';
import { decodeJwt } from 'jose';
import { sql } from 'kysely';
import { startApp, type AppOptions } from '../app';
import { serializeAnswer } from '../http/serialize';
import { inviteOwner } from '../models/accounts/invite';
import { openThrowawayStore } from '../store';
import { onThisThread } from '../threads/tasks';
import { acceptLink, Client } from './client';
import { staffCompany, uniqueEmail, type Member } from './company';
import { scratchDatabase } from './scratch-database';

/** Answers with a 500 when an answer does not match its schema or has an extra field. */
const checkingSerializer: AppOptions['serializer'] =
  ({ schema }) =>
  (answer) => {
    const json = serializeAnswer(answer);
    const sent = json === undefined ? undefined : JSON.parse(json.toString());
    assert.deepStrictEqual(sent, schema.parse(sent));
    return json;
  };

/** The real server on a loopback port, with an empty database and media in memory. */
export async function startTestServer(options: Partial<AppOptions> = {}) {
  const place = await scratchDatabase();
  const store = await openThrowawayStore(place);
  const defaults = { host: '127.0.0.1', port: 0, logLevel: 'error', serializer: checkingSerializer };
  const { app, services, url } = await startApp(store, { ...defaults, tasks: onThisThread, ...options });

  /** The admin of a new, empty owner organisation. */
  async function addOwner({ name = 'Yard Co', timezone = 'Europe/Amsterdam' } = {}) {
    const token = await store.database.asAccounts((db) =>
      inviteOwner(db, { name, timezone, email: uniqueEmail('admin') }),
    );
    return acceptLink(url, services.linkTo(token), { name: 'Admin' });
  }

  return {
    ...store,
    app,
    services,
    url,
    anonymous: new Client(url),
    addOwner,
    /** A new owner with its staff and partners. Each user costs a password hash, so `members` can name fewer. */
    addCompany: async ({ members, ...owner }: Parameters<typeof addOwner>[0] & { members?: Member[] } = {}) =>
      staffCompany(await addOwner(owner), members),
    /** Raw SQL under a user's database role and policies. */
    sqlAs: (client: Client, text: string) =>
      store.database.asUser(decodeJwt(client.session!.access_token).sub!, 'write', async ({ db }) => {
        return (await sql.raw<any>(text).execute(db)).rows;
      }),
    /** Raw SQL that no row policy limits, to prove that a hidden row exists or to backdate one. */
    sql: (text: string, values: unknown[] = []) =>
      store.database.asDatabaseAdmin(async (client) => (await client.query(text, values)).rows),
    async close() {
      const closed = app.close();
      app.server.closeAllConnections();
      await closed;
      await store.database.close();
      await place.drop?.();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
