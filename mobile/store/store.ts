import AsyncStorage from '@react-native-async-storage/async-storage';
import { combineReducers, configureStore } from '@reduxjs/toolkit';
import type { Profile } from '@yardline/domain/account';
import { persistReducer, persistStore } from 'redux-persist';
import { DEFAULT_API_URL, FIXED_API_URL } from '@/platform/api-url';
import { forgetImages } from '@/platform/image-source';
import { secretStorage } from '@/platform/secret-storage';
import { forgetSharedFiles } from '@/platform/share';
import { smallCopyFiles } from '@/platform/small-copies';
import { jobsFile, yardFile } from '@/platform/yard-file';
import { api } from './api';
import { accountReducer, authReducer, signedIn, signedOut } from './auth';
import {
  boundedCache,
  cacheReducer,
  cacheUpgrades,
  dropRefusedAnswers,
  keepUnusedAnswers,
  type CacheWithCursor,
} from './cache';
import { createHttp } from './http';
import { outboxReducer } from './outbox';
import { forgetReads } from './revalidate';
import { clockOffsetSeen, onlineChanged, serverLinkReducer } from './server-link';
import { toast } from './toast';

/** The Date header counts whole seconds and spends time on the way, so smaller differences are noise. */
const CLOCK_NOISE_MS = 3000;

const stored = {
  storage: AsyncStorage,
  // The keychain refuses the default prefix's colon.
  keyPrefix: 'yardline.',
  // By default a slow read counts as empty storage, and a failed write passes in silence.
  timeout: 0,
  writeFailHandler: (): void => toast.error('This device is out of storage. Free some space.'),
};
export const authStorage = { ...stored, key: 'auth', storage: secretStorage, whitelist: ['session'] };

const reducer = combineReducers({
  auth: persistReducer(authStorage, authReducer),
  account: persistReducer({ ...stored, key: 'account' }, accountReducer),
  serverLink: persistReducer(
    { ...stored, key: 'serverLink', whitelist: ['clockOffsetMs', 'chosenUrl', 'urlByOrg'] },
    serverLinkReducer,
  ),
  outbox: outboxReducer,
  api: persistReducer<CacheWithCursor>(
    {
      ...stored,
      ...cacheUpgrades,
      key: 'cache',
      whitelist: ['queries', 'cursor'],
      transforms: [boundedCache],
      throttle: 500,
    },
    cacheReducer,
  ),
});
export type RootState = ReturnType<typeof reducer>;

export const http = createHttp({
  baseUrl: FIXED_API_URL ?? '',
  getSession: () => currentState().auth.session,
  onRefreshed: (signIn): void => void store.dispatch(signedIn(signIn)),
  onExpired: (): void => void endSession({ expired: true }),
  onReachable: setOnline,
  onServerTime: (epochMs): void => {
    const offset = epochMs - Date.now();
    if (Math.abs(offset - currentState().serverLink.clockOffsetMs) < CLOCK_NOISE_MS) return;
    store.dispatch(clockOffsetSeen(Math.abs(offset) < CLOCK_NOISE_MS ? 0 : offset));
  },
});

export const store = configureStore({
  reducer,
  middleware: (defaults) =>
    defaults({ thunk: { extraArgument: { http } }, serializableCheck: false, immutableCheck: false }).concat(
      keepUnusedAnswers,
      dropRefusedAnswers,
      api.middleware,
    ),
});
export type AppDispatch = typeof store.dispatch;

if (!FIXED_API_URL) store.subscribe(() => (http.defaults.baseURL = selectServerUrl(currentState()) ?? ''));

export const persistor = persistStore(store);

function currentState(): RootState {
  return store.getState();
}

/** Null until the user has named a server, in a build that has none of its own. */
export function selectServerUrl({ serverLink }: RootState): string | null {
  return FIXED_API_URL ?? serverLink.chosenUrl ?? DEFAULT_API_URL;
}

/** The signed-in user, or null. */
export function selectProfile(state: RootState): Profile | null {
  const { auth, account } = state;
  const isSignedIn = selectServerUrl(state) && auth.session && auth.session.user_id === account.profile?.id;
  return isSignedIn ? account.profile : null;
}

export function setOnline(online: boolean): void {
  if (online === currentState().serverLink.online) return;
  store.dispatch(onlineChanged(online));
  store.dispatch(online ? api.internalActions.onOnline() : api.internalActions.onOffline());
}

/** Now by the server's clock, as far as this phone knows it. */
export function serverNow(): Date {
  return new Date(Date.now() + currentState().serverLink.clockOffsetMs);
}

/** Forgets the user and all that was loaded for them. The outbox is not touched. */
export async function endSession({ expired }: { expired: boolean }): Promise<void> {
  store.dispatch(signedOut({ expired }));
  store.dispatch(api.util.resetApiState());
  forgetReads();
  forgetSharedFiles();
  await Promise.all([
    persistor.flush(),
    forgetImages(),
    smallCopyFiles.removeAll(),
    yardFile.remove(),
    jobsFile.remove(),
  ]);
}
