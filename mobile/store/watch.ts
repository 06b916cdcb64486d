import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { getStoredState } from 'redux-persist';
import { reloadPage } from '@/platform/page-exit';
import { onSecretChangedElsewhere } from '@/platform/secret-storage';
import { api } from './api';
import { sessionAdopted } from './auth';
import type { Session } from './http';
import { authStorage, endSession, http, persistor, setOnline, store } from './store';

const PROBE_MS = 3000;

/** The result is not needed: the HTTP client sets the online state after every call. */
function probe(): void {
  http.get('/health', { timeout: 10_000 }).catch(() => undefined);
}

function watchConnection(serverUrl: string): () => void {
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityTest: async (response) => response.ok,
    useNativeReachability: false,
  });
  const stopListening = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    if (isConnected === false) setOnline(false);
    else if (isInternetReachable === false || !store.getState().serverLink.online) probe();
  });
  const timer = setInterval(() => store.getState().serverLink.online || probe(), PROBE_MS);
  return () => {
    stopListening();
    clearInterval(timer);
  };
}

function watchForeground(): () => void {
  const subscription = AppState.addEventListener('change', (state) =>
    store.dispatch(state === 'active' ? api.internalActions.onFocus() : api.internalActions.onFocusLost()),
  );
  return () => subscription.remove();
}

/** Takes over the tokens that another tab has refreshed. The old refresh token no longer works. */
async function followOtherTab(): Promise<void> {
  const theirs = ((await getStoredState(authStorage)) as { session?: Session | null } | undefined)?.session;
  const ours = store.getState().auth.session;
  if (!ours) return;
  if (theirs?.user_id === ours.user_id) return void store.dispatch(sessionAdopted(theirs));
  // Storage now belongs to whoever the other tab has, so this one must not write its own sign-out there.
  persistor.pause();
  await endSession({ expired: false });
  reloadPage();
}

/** Keeps the store in step with the network, the foreground and other tabs, until the result is called. */
export function watchDevice(serverUrl: string): () => void {
  const stops = [
    watchConnection(serverUrl),
    watchForeground(),
    onSecretChangedElsewhere(authStorage.keyPrefix + authStorage.key, () => void followOtherTab()),
  ];
  return () => stops.forEach((stop) => stop());
}
