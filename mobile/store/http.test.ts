import { profileOf, signInOf } from '@/testing/records';
import { signInAs } from '@/testing/render';
import { refusal, standIn } from '@/testing/stand-in';
import { signedIn } from './auth';
import { failureOf } from './failure';
import { http, selectProfile, serverNow, store } from './store';

const admin = profileOf('admin');
const expired = refusal('unauthenticated', 'Sign in');
const onlyFreshToken = ({ token }) => (token === 'access-2' ? { ok: true } : expired);
const isSignedIn = () => selectProfile(store.getState()) !== null;
const isOnline = () => store.getState().serverLink.online;
const failure = (call) => call.then(() => undefined, failureOf);

beforeEach(() => signInAs(admin));

test('parallel calls that meet a 401 share one refresh, and are each sent again', async () => {
  standIn.on('POST /things', onlyFreshToken);
  standIn.on('POST /auth/refresh', signInOf(admin, 2));

  const answers = await Promise.all([1, 2, 3].map((n) => http.post('/things', { n })));

  expect(answers.map(({ data }) => data.ok)).toEqual([true, true, true]);
  expect(standIn.callsTo('POST /auth/refresh').map(({ body }) => body)).toEqual([
    { refresh_token: 'refresh-1' },
  ]);
  expect(standIn.callsTo('POST /things').map(({ body }) => body.n)).toEqual([1, 2, 3, 1, 2, 3]);
});

test('a 401 that arrives after the refresh uses the new token without another', async () => {
  let answerSlowCall;
  standIn.on('GET /slow', (call) =>
    call.token === 'access-1' ? new Promise((resolve) => (answerSlowCall = resolve)) : { ok: true },
  );
  standIn.on('GET /things', onlyFreshToken);
  standIn.on('POST /auth/refresh', signInOf(admin, 2));

  const slow = http.get('/slow');
  await http.get('/things');
  answerSlowCall(expired);

  expect((await slow).data.ok).toBe(true);
  expect(standIn.callsTo('POST /auth/refresh')).toHaveLength(1);
});

test('a refused refresh signs the user out', async () => {
  standIn.on('GET /things', expired);
  standIn.on('POST /auth/refresh', expired);
  expect(await failure(http.get('/things'))).toMatchObject({ status: 401 });
  expect(isSignedIn()).toBe(false);
});

test.each([
  ['gets no answer', () => (standIn.reachable = false)],
  ['meets a server fault', () => standIn.on('POST /auth/refresh', refusal('internal', 'Broken'))],
  ['is answered by a captive portal', () => standIn.on('POST /auth/refresh', { captive: true })],
  ['is throttled', () => standIn.on('POST /auth/refresh', refusal('too_often', 'Wait'))],
])('a refresh that %s signs nobody out', async (_, spoilRefresh) => {
  standIn.on('GET /things', () => (spoilRefresh(), expired));
  expect((await failure(http.get('/things'))).code).not.toBe('unauthenticated');
  expect(isSignedIn()).toBe(true);
});

test("one user's call is not sent again as the next user", async () => {
  standIn.on('POST /things', () => (store.dispatch(signedIn(signInOf(profileOf('planner'), 2))), expired));
  expect(await failure(http.post('/things', {}))).toMatchObject({ status: 401 });
  expect(standIn.callsTo('POST /things')).toHaveLength(1);
  expect(selectProfile(store.getState()).role).toBe('planner');
});

test("a captive portal's page counts as no answer, and the next real one ends the offline state", async () => {
  standIn.on('POST /things', '<html>Accept the terms</html>');
  standIn.headers = { 'content-type': 'text/html' };
  expect(await failure(http.post('/things', {}))).toMatchObject({ code: 'unreachable' });
  expect(isOnline()).toBe(false);

  standIn.headers = {};
  standIn.on('GET /health', {});
  await http.get('/health');
  expect(isOnline()).toBe(true);
});

test("the server's clock is remembered", async () => {
  const anHourAhead = Date.now() + 3_600_000;
  standIn.headers = { date: new Date(anHourAhead).toUTCString() };
  standIn.on('GET /health', {});
  await http.get('/health');
  expect(Math.abs(serverNow().getTime() - anHourAhead)).toBeLessThan(60_000);
});

test('the stand-in fails a test that makes a call it has no answer for', async () => {
  await expect(http.get('/mistyped')).rejects.toThrow('no answer for GET /mistyped');
  expect(() => standIn.failOnUnknownCalls()).toThrow('GET /mistyped');
});
