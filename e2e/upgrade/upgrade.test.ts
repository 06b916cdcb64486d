import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pLimit from 'p-limit';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { Client } from '../../server/testing/client';
import { scratchPostgres } from '../../server/testing/scratch-database';
import { breaksBetween, callsOf } from './api-breaks';
import { answerTo, send, signInAll } from './calls';
import { lostLines, withNewActions } from './changed-on-purpose';
import { runCommand, startServer } from '../processes/program';
import { filesIn, folderOf, readJson, RELEASES, unpackFolder } from './release-files';

describe.for(RELEASES)('release %s', (release) => {
  const files = filesIn(folderOf(release));
  const answers = readJson(files.answers);
  const openapi = readJson(files.openapi);
  const { accounts, session, sent, unsentPhotos } = readJson(files.phones);

  /** One server for the tests of a `describe`, on the store that `fill` makes. Those that write come last. */
  function useServer(fill, postgresUrl?: string) {
    const server: any = {};
    let place, database, running;
    beforeAll(async () => {
      database = postgresUrl ? await scratchPostgres(postgresUrl) : undefined;
      place = { DATA_DIR: mkdtempSync(join(tmpdir(), 'yardline-')), DATABASE_URL: database?.url };
      await fill(place);
      running = await startServer(place);
      server.anonymous = new Client(running.url);
      server.users = await signInAll(running.url, accounts);
    });
    afterAll(async () => {
      await running?.stop();
      await database?.drop();
      if (place) rmSync(place.DATA_DIR, { recursive: true });
    });
    return server;
  }

  /** New fields are allowed. Every old one keeps its value, and every list its length and order. */
  async function expectSameAnswers({ users }) {
    await pLimit(4).map(answers, async ({ user, path, ...answer }) => {
      const [now, name] = [await answerTo(users[user], path), `GET ${path} as ${user}`];
      if (release !== '0.1') expect.soft(now, name).toMatchObject(answer);
      else if (answer.body.pages) expect.soft(lostLines(answer.body.pages, now.body.pages), name).toEqual([]);
      else expect.soft(now, name).toMatchObject(withNewActions(answer, users[user].user));
    });
  }

  describe('its backup, restored', () => {
    const server = useServer(
      (place) => runCommand(place, 'restore', files.backup),
      process.env.TEST_DATABASE_URL,
    );

    test('gives every user the same answers', () => expectSameAnswers(server));

    test('is served by an API that breaks no client of that release', async () => {
      expect(breaksBetween(openapi, await server.anonymous.get('/openapi.json'))).toEqual([]);
    });

    test('keeps as signed the changes that each inspection showed, and every step as a handover', async () => {
      const { admin } = server.users;
      const listed = (path) => answers.find((each) => each.user === 'admin' && each.path === path).body.items;
      const compared = listed('/inspections').filter(({ comparison }) => comparison);
      expect(compared.length).toBeGreaterThan(3);
      for (const { id, comparison, as_signed = comparison } of compared)
        expect((await admin.get(`/inspections/${id}`)).as_signed).toMatchObject(as_signed);

      for (const { id, loaded_at } of listed('/transports')) {
        const { loading_inferred, proofs } = await admin.get(`/transports/${id}`);
        const { handovers } = await admin.get(`/transports/${id}/handovers`);
        const loadings = handovers.filter(
          ({ kind, standing }) => kind === 'loading' && standing === 'counts',
        );
        expect(loadings[0]?.performed_at ?? null).toBe(loading_inferred ? null : loaded_at);
        expect(handovers.map((each) => each.id)).toEqual(
          expect.arrayContaining(proofs.map((each) => each.id)),
        );
      }
    });

    test('takes each request again as a repeat, which changes nothing', async () => {
      const records = answers.filter(({ user, path }) => user === 'admin' && !/^\/photos|report$/.test(path));
      const readRecords = () => Promise.all(records.map(({ path }) => answerTo(server.users.admin, path)));
      const before = await readRecords();

      for (const request of sent) {
        const { status, body } = await send(server.users[request.user], request);
        const name = `${request.method} ${request.path} ${JSON.stringify(request.body)}`;
        expect.soft({ status, id: body.id }, name).toEqual({ status: 200, id: request.answeredId });
      }

      expect(await readRecords()).toEqual(before);
    });

    test('takes the photos that were still on a phone', async () => {
      const { admin } = server.users;
      const missingFrom = async (path) => {
        const record = await admin.get(path);
        return (record.proofs ?? [record]).flatMap(({ missing_photo_ids }) => missing_photo_ids);
      };
      expect(unsentPhotos).not.toEqual([]);
      for (const { awaitedBy, ...request } of unsentPhotos) {
        expect(await missingFrom(awaitedBy)).toContain(request.body.id);
        expect(await send(server.users[request.user], request)).toMatchObject({ status: 201 });
        expect(await missingFrom(awaitedBy)).not.toContain(request.body.id);
        expect((await admin.get(`/photos/${request.body.id}`)).readUInt16BE()).toBe(0xffd8);
      }
    });
  });

  describe('its embedded data folder', () => {
    const server = useServer(({ DATA_DIR }) => unpackFolder(files.dataFolder, DATA_DIR));

    test('gives every user the same answers', () => expectSameAnswers(server));

    test('keeps a phone signed in, even one that lost the answer to its last refresh', async () => {
      const signIn = await server.anonymous.post('/auth/refresh', { refresh_token: session.refreshToken });

      // The next token is derived from the signing key, so this also proves that the key was kept.
      expect(signIn.refresh_token).toBe(session.nextRefreshToken);
      expect(await new Client(server.anonymous.url, signIn).get('/me')).toMatchObject({
        email: accounts[session.user].email,
      });
    });
  });

  test('its stored requests cover every call that takes a client id', () => {
    const covered = sent.map(({ method, path }) => `${method} ${path.replace(/[\da-f-]{36}/g, '{}')}`);
    const takesId = ({ requestBody }) =>
      Object.values<any>(requestBody?.content ?? {}).some(({ schema }) => schema.properties?.id);
    const calls = [...callsOf(openapi)].filter(([, call]) => takesId(call)).map(([name]) => name);

    expect(calls).toContain('POST /inspections');
    expect(calls.filter((name) => !covered.includes(name))).toEqual([]);
  });
});
