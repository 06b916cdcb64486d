import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { acceptLink, Client, PASSWORD, tokenOf } from '../testing/client';
import { addColleague, uniqueEmail } from '../testing/company';
import { useServer } from '../testing/use-server';

const server = await useServer();
const { anonymous, services, url } = server;
const setupLinks = await Promise.all(
  [1, 2].map(async () => services.linkTo((await services.accounts.setupToken())!)),
);
const first = { name: 'Admin', email: 'First@Example.com', org_name: 'Yard Co', timezone: 'Europe/Warsaw' };
const incomplete = await anonymous.try('POST', '/auth/accept-invite', {
  token: tokenOf(setupLinks[0]),
  password: PASSWORD,
  name: 'Admin',
});
const admin = await acceptLink(url, setupLinks[0], first);

const signIn = (email: string, password = PASSWORD) =>
  anonymous.try('POST', '/auth/login', { email, password });
const refresh = (refresh_token: string) => anonymous.try('POST', '/auth/refresh', { refresh_token });
const status = async (user: Client) => (await user.try('GET', '/me')).status;

test('the first link makes an organisation with a location and five stages, once', async () => {
  expect(incomplete.body.fields).toEqual({ email: 'Enter an e-mail address' });
  expect(admin.user).toMatchObject({
    email: 'first@example.com',
    role: 'admin',
    organisation: { name: 'Yard Co', timezone: 'Europe/Warsaw', currency: 'EUR' },
  });
  expect(await admin.list('/locations')).toHaveLength(1);
  expect(await admin.list('/stages')).toHaveLength(5);
  for (const link of setupLinks) {
    await expect(acceptLink(url, link, { ...first, email: 'second@example.com' })).rejects.toThrow(
      'has been used',
    );
  }
  expect(await services.accounts.setupToken()).toBeUndefined();
});

describe('signing in', () => {
  test('an unknown address and a wrong password get the same 401', async () => {
    const [unknown, wrong] = [await signIn('nobody@example.com'), await signIn(first.email, 'wrong')];
    expect([unknown.status, unknown.body]).toEqual([401, wrong.body]);
    expect((await signIn(' FIRST@example.com ')).body.user.id).toBe(admin.user.id);
    expect(await status(anonymous)).toBe(401);
  });

  test('ten failures stop that account for a while, but not a colleague at the same address', async () => {
    const [guessed, colleague] = [
      await addColleague(admin, 'A', 'employee'),
      await addColleague(admin, 'B', 'employee'),
    ];
    const guesses = await Promise.all(Array.from({ length: 12 }, () => signIn(guessed.user.email, 'guess')));
    expect(guesses.filter((guess) => guess.status === 429)).toHaveLength(2);
    expect((await signIn(guessed.user.email)).status).toBe(429);
    expect((await signIn(colleague.user.email)).status).toBe(200);
    await server.sql("update sign_in_attempt set since = since - interval '16 minutes'");
    expect((await signIn(guessed.user.email)).status).toBe(200);
  });

  test('the database holds no password and no token', async () => {
    const stored = JSON.stringify(await server.sql('select * from credential, session'));
    expect(stored).toContain('$argon2id$');
    expect(stored).not.toContain(PASSWORD);
    expect(stored).not.toContain(admin.session!.refresh_token);
  });
});

describe('a session', () => {
  test('has an access token that lapses after 15 minutes', async () => {
    const user = await addColleague(admin, 'Planner', 'planner');
    expect(await status(user)).toBe(200);
    vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 16 * 60_000 });
    onTestFinished(() => void vi.useRealTimers());
    expect(await status(user)).toBe(401);
    expect(await status(new Client(url, (await refresh(user.session!.refresh_token)).body))).toBe(200);
  });

  test('survives a refresh whose answer was lost, and drops a token once its successor is used', async () => {
    const { refresh_token } = (await signIn(first.email)).body;
    const lost = await refresh(refresh_token);
    const again = await refresh(refresh_token);
    expect(again.body.refresh_token).toBe(lost.body.refresh_token);
    expect((await refresh(again.body.refresh_token)).status).toBe(200);
    expect((await refresh(refresh_token)).status).toBe(401);
  });

  test('ends at once on sign-out and on deactivation', async () => {
    const [leaver, dismissed] = [
      await addColleague(admin, 'C', 'planner'),
      await addColleague(admin, 'D', 'planner'),
    ];
    await anonymous.post('/auth/logout', { refresh_token: leaver.session!.refresh_token });
    await admin.patch(`/users/${dismissed.user.id}`, { active: false });
    for (const user of [leaver, dismissed]) {
      expect([await status(user), (await refresh(user.session!.refresh_token)).status]).toEqual([401, 401]);
    }
    expect((await signIn(dismissed.user.email)).status).toBe(401);
  });

  test('is the only one left after its user changes the password', async () => {
    const user = await addColleague(admin, 'E', 'planner');
    const elsewhere = new Client(url, (await signIn(user.user.email)).body);
    const change = (current_password: string) =>
      user.try('POST', '/me/password', { current_password, password: 'a new one' });
    expect((await change('wrong')).body.fields).toHaveProperty('current_password');
    expect((await change(PASSWORD)).status).toBe(204);
    expect([await status(user), await status(elsewhere)]).toEqual([200, 401]);
    expect((await signIn(user.user.email, 'a new one')).status).toBe(200);
  });
});

describe('links', () => {
  const invite = async (from: Client, email = uniqueEmail('new')) =>
    (await from.post('/invites', { email, role: 'employee' })).url;

  test('an invite is bound to its address and lasts seven days', async () => {
    const email = uniqueEmail('bound');
    const user = await acceptLink(url, await invite(admin, email), { name: 'F', email: 'other@example.com' });
    expect(user.user.email).toBe(email);
    await expect(invite(admin, email)).rejects.toThrow('already has an account');

    const old = await invite(admin);
    await server.sql("update invite set expires_at = expires_at - interval '7 days'");
    await expect(acceptLink(url, old, { name: 'G' })).rejects.toThrow('has expired');
  });

  test('an invite never takes over an account, and dies with its author’s rights', async () => {
    const email = uniqueEmail('wanted');
    const fromStranger = await invite(await server.addOwner(), email);
    await acceptLink(url, await invite(admin, email), { name: 'H' });
    await expect(acceptLink(url, fromStranger, { name: 'I' })).rejects.toThrow('already has an account');

    const deputy = await addColleague(admin, 'Deputy', 'admin');
    const link = await invite(deputy);
    await admin.patch(`/users/${deputy.user.id}`, { role: 'planner' });
    await expect(acceptLink(url, link, { name: 'J' })).rejects.toThrow('withdrawn');
  });

  test('a reset sets a new password and ends the old sessions', async () => {
    const user = await addColleague(admin, 'K', 'employee');
    const link = await admin.post(`/users/${user.user.id}/reset-link`);
    expect((await acceptLink(url, link.url, { password: 'remembered now' })).user.name).toBe('K');
    expect([await status(user), (await signIn(user.user.email)).status]).toEqual([401, 401]);
  });
});

test('of two admins who demote each other at once, one remains', async () => {
  const one = await server.addOwner();
  const other = await addColleague(one, 'Other', 'admin');
  await Promise.all([
    one.try('PATCH', `/users/${other.user.id}`, { role: 'planner' }),
    other.try('PATCH', `/users/${one.user.id}`, { role: 'planner' }),
  ]);
  const [remaining, ...rest] = await one.list('/users?role=admin');
  expect(rest).toEqual([]);
  const last = remaining.id === one.user.id ? one : other;
  expect((await last.try('PATCH', `/users/${remaining.id}`, { active: false })).status).toBe(409);
});

test('a reset link dies when its user changes the password or is deactivated', async () => {
  const user = await addColleague(admin, 'Forgetful', 'planner');
  const path = `/users/${user.user.id}`;
  for (const overtake of [
    () => user.post('/me/password', { current_password: PASSWORD, password: 'remembered after all' }),
    () => admin.patch(path, { active: false }).then(() => admin.patch(path, { active: true })),
  ]) {
    const link = (await admin.post(`${path}/reset-link`)).url;
    await overtake();
    await expect(acceptLink(url, link, {})).rejects.toThrow('withdrawn');
  }
});

test('the first read after a change of role already answers for the new role', async () => {
  const { id } = await admin.post('/vehicles', { vin: 'WVWZZZ1KZAW000001', purchase_price: 100 });
  const [location] = await admin.list('/locations');
  const user = await addColleague(admin, 'Moved', 'planner', [location.id]);
  const prices = [];
  for (const role of ['planner', 'employee', 'planner']) {
    await admin.patch(`/users/${user.user.id}`, { role });
    prices.push((await user.get(`/vehicles/${id}`)).purchase_price);
  }
  expect(prices).toEqual(['100.00', undefined, '100.00']);
});
