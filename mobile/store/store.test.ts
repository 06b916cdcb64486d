import AsyncStorage from '@react-native-async-storage/async-storage';
import { Image } from 'expo-image';
import * as SecureStore from 'expo-secure-store';
import Toast from 'react-native-toast-message';
import { idOf, profileOf } from '@/testing/records';
import { signInAs } from '@/testing/render';
import { page, refusal, standIn } from '@/testing/stand-in';
import { api, pagedQuery } from './api';
import { send } from './base-query';
import { endSession, http, persistor, store } from './store';

const { things } = api.injectEndpoints({
  endpoints: (build) => ({ things: pagedQuery(build, '/things', ['Vehicle']) }),
}).endpoints;

const load = (q, options = {}) =>
  store.dispatch(things.initiate({ q }, { subscribe: false, forceRefetch: true, ...options }));
const cached = (q) => things.select({ q })(store.getState()).data;

async function storedCache() {
  await persistor.flush();
  return AsyncStorage.getItem('yardline.cache');
}

beforeEach(() => signInAs('admin'));
afterEach(() => jest.useRealTimers());

test('the tokens go to the keychain alone, however large the profile is', async () => {
  await signInAs(profileOf('employee', { location_ids: Array.from({ length: 200 }, (_, n) => idOf(n)) }));
  await persistor.flush();
  expect(await SecureStore.getItemAsync('yardline.auth')).toContain('refresh-1');
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(
    'refresh-1',
  );
});

test("a list's first page is stored, and outlives a failed refresh", async () => {
  standIn.on('GET /things', ({ params }) =>
    params.cursor ? page(['second page']) : page(['first page'], { next_cursor: 'more' }),
  );
  await load('');
  await load('', { direction: 'forward' });
  expect(cached('').pages).toHaveLength(2);

  standIn.reachable = false;
  await load('');
  expect(await storedCache()).toContain('first page');
  expect(await storedCache()).not.toContain('second page');
});

test('storage keeps the newest answers that fit', async () => {
  standIn.on('GET /things', ({ params }) => page([`answer ${params.q}`.padEnd(200_000)]));
  for (const q of 'abcdef') {
    await load(q);
    await new Promise((resolve) => setTimeout(resolve, 2));
  }
  expect((await storedCache()).match(/answer \w/g).sort()).toEqual(['answer d', 'answer e', 'answer f']);
});

test('lists that no screen shows stay readable after a change, up to a bound', async () => {
  standIn.emptyLists('/things');
  for (let n = 0; n < 110; n++) await load(`query ${n}`);
  store.dispatch(api.util.invalidateTags(['Vehicle']));
  expect(cached('query 109')).toBeDefined();
  expect(cached('query 0')).toBeUndefined();
});

test('signing out wipes the tokens, the lists and the images, but not the outbox', async () => {
  await AsyncStorage.setItem('yardline.outbox.sample', 'unsent');
  standIn.on('GET /things', page(['private']));
  await load('');
  expect(await storedCache()).toContain('private');
  Image.clearDiskCache.mockClear();

  await endSession({ expired: false });

  expect(await AsyncStorage.getItem('yardline.cache')).not.toContain('private');
  expect(await SecureStore.getItemAsync('yardline.auth')).not.toContain('refresh-1');
  expect(Image.clearDiskCache).toHaveBeenCalled();
  expect(await AsyncStorage.getItem('yardline.outbox.sample')).toBe('unsent');
});

test('after 15 seconds a toast offers a retry, which answers the same caller', async () => {
  jest.useFakeTimers();
  const show = jest.spyOn(Toast, 'show');
  const hide = jest.spyOn(Toast, 'hide');
  standIn.on('GET /things', () => new Promise(() => {}));
  const answer = send(http, { url: '/things' });

  await jest.advanceTimersByTimeAsync(14_999);
  expect(show).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  standIn.on('GET /things', page(['at last']));
  show.mock.calls[0][0].props.action.onPress();

  expect((await answer).items).toEqual(['at last']);
  expect(hide).toHaveBeenCalled();
});

test('a record that is gone counts as deleted only after a try that got no answer', async () => {
  const remove = () => send(http, { url: '/things/1', method: 'DELETE' });
  standIn.on('DELETE /things/1', refusal('not_found', 'Thing not found'));
  await expect(remove()).rejects.toMatchObject({ response: { status: 404 } });

  standIn.reachable = false;
  await expect(remove()).rejects.toThrow('Network Error');
  standIn.reachable = true;
  await expect(remove()).resolves.toBeNull();
});
