import { once } from 'node:events';
import { existsSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { expect, test, vi } from 'vitest';
import { acceptLink, Client, PASSWORD, tokenOf } from '../server/testing/client';
import {
  embeddedStore,
  emptyStore,
  linkIn,
  scratchFolder,
  serve,
  sqlOn,
  storeWithoutFolder,
  yardline,
} from './processes/yardline';

const failure = (words: string) => ({ code: 1, output: expect.stringContaining(words) });
const ADD_ORG = ['add-org', '--name', 'Second Co', '--email', 'second@example.com'];

test('serve prints the first link once, keeps its key to itself, and logs no secret', async () => {
  const store = { ...(await storeWithoutFolder()), LOG_LEVEL: 'debug' };
  const server = await serve(store);
  const admin = await server.firstAdmin();
  const { url: invite } = await admin.post('/invites', { email: 'planner@example.com', role: 'planner' });
  await server.anonymous.post('/auth/inspect-invite', { token: tokenOf(invite) });
  await server.anonymous.try('POST', '/auth/login', {
    email: 'admin@example.com',
    password: 'a wrong password',
  });
  await server.anonymous.try(
    'POST',
    '/auth/login',
    new Blob([`{"password":"${PASSWORD}`], { type: 'application/json' }),
  );
  const refreshed = await server.anonymous.post('/auth/refresh', {
    refresh_token: admin.session!.refresh_token,
  });
  for (const path of ['/vehicles', '/nothing', '/app/invite', '/%zz'])
    await admin.try('GET', `${path}?token=${tokenOf(invite)}`);
  const { code, output } = await server.stop();
  expect(code).toBe(0);

  const key = join(store.DATA_DIR, 'signing.key');
  expect([store.DATA_DIR, key].map((path) => statSync(path).mode & 0o777)).toEqual([0o700, 0o600]);
  const log = output.replace(/^Create the first admin at .*$/m, '');
  expect(log).toContain('"path":"/auth/login","status":401');
  const tokens = [admin.session!, refreshed].flatMap((session) => [
    session.access_token,
    session.refresh_token,
  ]);
  const secrets = [PASSWORD, 'a wrong password', tokenOf(invite), tokenOf(linkIn(output)!), ...tokens];
  for (const secret of [...secrets, readFileSync(key, 'hex')]) expect(log).not.toContain(secret);

  const again = await serve(store);
  expect(linkIn(again.output())).toBeUndefined();
  expect(await again.as(admin).list('/users')).toHaveLength(1);
  await again.stop();
  writeFileSync(key, '');
  expect(await yardline(store, 'serve')).toEqual(failure('too short to be safe'));
});

test('add-org and reset-link print links that work', async () => {
  const store = await emptyStore();
  const added = await yardline(
    { ...store, PUBLIC_URL: 'https://yard.example/' },
    ...ADD_ORG,
    '--currency',
    'CHF',
  );
  expect(added.output).toMatch(/^https:\/\/yard\.example\/app\/invite#token=\S+\n$/);
  const server = await serve(store);
  const { user } = await acceptLink(server.url, linkIn(added.output)!, { name: 'Admin' });
  expect(user).toMatchObject({ role: 'admin', organisation: { name: 'Second Co', currency: 'CHF' } });
  await server.stop();

  expect(await yardline(store, 'reset-link', 'nobody@example.com')).toEqual(
    failure('No account has the address'),
  );
  const reset = await yardline(store, 'reset-link', 'second@example.com');
  const { url, anonymous } = await serve(store);
  const password = 'another long password';
  await acceptLink(url, linkIn(reset.output)!, { password });
  expect((await anonymous.post('/auth/login', { email: 'second@example.com', password })).user.id).toBe(
    user.id,
  );
});

test('a running server keeps its embedded database and its port from every other process', async () => {
  const store = embeddedStore();
  const server = await serve(store);
  const backup = join(scratchFolder(), 'backup.tar');
  const stored = join(import.meta.dirname, 'fixtures/data-0.1.tar');
  for (const command of [
    ['serve'],
    ADD_ORG,
    ['reset-link', 'a@example.com'],
    ['backup', backup],
    ['restore', stored],
  ])
    expect(await yardline(store, ...command)).toEqual(failure('The server must be stopped'));
  expect(existsSync(backup)).toBe(false);

  const { port } = new URL(server.url);
  expect(await yardline({ ...(await emptyStore()), PORT: port }, 'serve')).toEqual(
    failure(`Port ${port} is in use`),
  );
  expect((await server.firstAdmin()).user.role).toBe('admin');
});

test('the demo touches neither DATA_DIR nor DATABASE_URL', async () => {
  const store = await storeWithoutFolder();
  const server = await serve(store, '--demo');
  const [, password] = /Every password is (\S+)/.exec(server.output())!;
  const session = await server.anonymous.post('/auth/login', { email: 'admin@demo.example', password });
  expect(await new Client(server.url, session).list('/vehicles')).not.toEqual([]);
  expect(await server.stop('SIGINT')).toMatchObject({ code: 0 });
  expect(existsSync(store.DATA_DIR)).toBe(false);
  expect(await sqlOn(store, "select from pg_tables where schemaname = 'public'")).toEqual([]);
});

test('a shutdown lets a request in hand finish, and does not wait for a stalled one', async () => {
  const store = await emptyStore();
  const server = await serve(store);
  const { session } = await server.firstAdmin();
  async function begin() {
    const headers = {
      authorization: `Bearer ${session!.access_token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    };
    const call = request(`${server.url}/vehicles`, { method: 'POST', headers });
    await once(call, 'continue');
    return call;
  }
  const [inHand, stalled] = [await begin(), await begin()];
  const cutOff = once(stalled, 'error');

  const stopped = server.stop();
  await vi.waitFor(() => expect(fetch(`${server.url}/health`)).rejects.toThrow(), 10_000);
  const [answer] = await once(inHand.end('{"vin":"WVWZZZ1KZAW000001"}'), 'response');
  expect(answer.statusCode).toBe(201);
  await cutOff;
  expect(await stopped).toMatchObject({ code: 0 });
  expect(await sqlOn(store, 'select vin from vehicle')).toEqual([{ vin: 'WVWZZZ1KZAW000001' }]);
});

test.for([
  [{}, ['frobnicate'], 'Unknown command'],
  [{}, ['backup'], 'Name the file'],
  [{}, ['restore', 'absent.tar'], 'absent.tar'],
  [{}, ['add-org', '--email', 'a@example.com'], 'Give the name'],
  [{}, ['reset-link'], 'Give the address'],
  [{ PORT: 'http' }, ['serve'], 'PORT'],
  [{ TRUST_PROXY: 'true' }, ['serve'], 'TRUST_PROXY'],
  [{ DATABASE_URL: 'yardline' }, ['serve'], 'DATABASE_URL'],
] as const)('%j %j is refused before anything is written', async ([settings, command, words]) => {
  const store = embeddedStore();
  expect(await yardline({ ...store, ...settings }, ...command)).toEqual(failure(words));
  expect(existsSync(store.DATA_DIR)).toBe(false);
});
