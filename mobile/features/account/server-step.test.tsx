import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import queue from '../../../e2e/fixtures/phone-queue-0.1.json';
import { signedIn } from '@/store/auth';
import { serverChosen } from '@/store/server-link';
import { store } from '@/store/store';
import { press } from '@/testing/controls';
import { profileOf, signInOf } from '@/testing/records';
import { openApp, renderApp, signInAs } from '@/testing/render';
import { refusal, standIn } from '@/testing/stand-in';
import { serverAddressInput } from './server-address';
import { signOut } from './session';

jest.mock('@/platform/api-url', () => ({ FIXED_API_URL: null, DEFAULT_API_URL: null }));

beforeEach(async () => {
  await signInAs(null);
  await AsyncStorage.clear();
  store.dispatch(serverChosen(null));
  standIn.on('GET /health', { status: 'ok' });
  standIn.on('POST /auth/logout', {});
});

async function nameServer(address) {
  fireEvent.changeText(await screen.findByLabelText('Server address or invite link'), address);
  await press('Continue');
}

async function signIn(profile) {
  standIn.on('POST /auth/login', signInOf(profile));
  standIn.on('GET /me', profile);
  fireEvent.changeText(await screen.findByLabelText('E-mail'), profile.email);
  fireEvent.changeText(screen.getByLabelText('Password'), 'secret');
  await press('Sign in');
}

async function moveTo(address) {
  await act(signOut);
  await press('Change server');
  await nameServer(address);
}

const serversCalled = () => [...new Set(standIn.calls.map(({ server }) => server))];

test.each([
  [' Yard.Example.com ', 'https://yard.example.com', null],
  ['yard.example.com:8443/app/', 'https://yard.example.com:8443', null],
  ['http://localhost:4000/app/fleet', 'http://localhost:4000', null],
  ['Join us: https://yard.example.com/app/invite#token=a-B_1.', 'https://yard.example.com', 'a-B_1'],
])('%j names a server', (address, url, inviteToken) => {
  expect(serverAddressInput.parse({ address }).address).toEqual({ url, inviteToken });
});

test.each(['', 'my yard', 'anna@yard.example.com', 'ftp://yard.example.com', 'https://'])(
  '%j names none',
  (address) => expect(serverAddressInput.safeParse({ address }).success).toBe(false),
);

test('a build without a server calls none until it is told one, and then only that one', async () => {
  await openApp('/', null);
  await screen.findByLabelText('Server address or invite link');
  expect(standIn.calls).toEqual([]);

  await nameServer('yard.example.com');
  standIn.on('GET /home', ({ token }) =>
    token === 'renewed' ? { transports_today: 77 } : refusal('unauthenticated', 'Sign in'),
  );
  standIn.on('POST /auth/refresh', { ...signInOf(profileOf('admin')), access_token: 'renewed' });
  await signIn(profileOf('admin'));
  expect(await screen.findByText('77')).toBeOnTheScreen();
  expect(serversCalled()).toEqual(['https://yard.example.com']);
  expect(await AsyncStorage.getItem('yardline.serverLink')).toContain('https://yard.example.com');
});

test('an address at which something else answers is not kept', async () => {
  standIn.on('GET /health', '<html>');
  await openApp('/', null);
  await nameServer('shop.example.com');
  expect(await screen.findByText(/No Yardline server answers at https:..shop/)).toBeOnTheScreen();
  expect(store.getState().serverLink.chosenUrl).toBeNull();
});

test('a pasted invite link names the server and opens the invite', async () => {
  standIn.on('POST /auth/inspect-invite', { kind: 'user', email: 'new@example.test', org_name: 'Yard Co' });
  await openApp('/', null);
  await nameServer('https://yard.example.com/app/invite#token=abc');
  expect(await screen.findByText('Join Yard Co')).toBeOnTheScreen();
  expect(standIn.callsTo('POST /auth/inspect-invite')).toMatchObject([
    { server: 'https://yard.example.com', body: { token: 'abc' } },
  ]);
});

test('the session of a build that had its own server reaches no other', async () => {
  store.dispatch(signedIn(signInOf(profileOf('admin'))));
  await renderApp('/');
  await nameServer('other.example.com');
  await screen.findByLabelText('E-mail');
  expect(standIn.calls).toMatchObject([{ route: 'GET /health', token: undefined }]);
});

describe('a queue that release 0.1 left', () => {
  const entries = Object.entries(queue.storage).map(([key, entry]) => [key, JSON.stringify(entry)]);
  const author = { ...profileOf('employee'), id: queue.ids.author, org_id: queue.ids.organisation };
  const sent = () => standIn.calls.filter(({ route }) => /^POST \/(inspections|vehicles)/.test(route));

  beforeEach(async () => {
    await openApp('/', null);
    await nameServer('yard.example.com');
    await signIn(author);
    await screen.findByText('Transports today');
    await moveTo('other.example.com');
    await AsyncStorage.multiSet(entries);
  });

  test('is not sent to another server', async () => {
    await signIn({ ...profileOf('admin'), id: crypto.randomUUID(), org_id: crypto.randomUUID() });
    await screen.findByText('Transports today');
    await waitFor(() => expect(store.getState().outbox.ready).toBe(true));
    expect(store.getState().outbox).toMatchObject({ drafts: [], queue: [], leftByColleagues: [] });
    expect(sent()).toEqual([]);
    expect(await AsyncStorage.multiGet(entries.map(([key]) => key))).toEqual(entries);
  });

  test('goes to a copy of its server only if the user says that the server has moved', async () => {
    await signIn(author);
    await press('Cancel');
    expect(await screen.findByText(/Sign in at https:..yard.example.com first/)).toBeOnTheScreen();
    expect(sent()).toEqual([]);

    await press('Sign in');
    await screen.findByText('Has your server moved?');
    standIn.reachable = false;
    await press('It has moved');
    expect(await screen.findByRole('button', { name: /Waiting to sync/ })).toBeOnTheScreen();
  });
});
