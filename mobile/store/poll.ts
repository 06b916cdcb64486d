import { AppState } from 'react-native';
import { api, type Tag } from './api';
import { store } from './store';

const POLL_MS = 30_000;

/** Data that can change without a notification to this user. */
const POLLED_ON_SCREEN: Tag[] = ['Transport', 'Home', 'Activity', 'User', 'Connection'];
const POLLED_ALWAYS: Tag[] = ['Me', 'Yard'];

const listeners = new Set<(endpointNames: string[]) => void>();

/** Tells at each poll which endpoints are due, until the result is called. */
export function onPoll(listener: (endpointNames: string[]) => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Invalidating a screen's tags would also refetch every screen hidden underneath, so each screen is asked. */
function poll(): void {
  if (AppState.currentState === 'background' || !store.getState().serverLink.online) return;
  store.dispatch(api.util.invalidateTags(POLLED_ALWAYS));
  const due = api.util.selectInvalidatedBy(store.getState(), POLLED_ON_SCREEN);
  const endpointNames = due.map(({ endpointName }) => endpointName);
  listeners.forEach((listener) => listener(endpointNames));
}

/** Keeps what is on screen current, until the result is called. */
export function startPolling(): () => void {
  const timer = setInterval(poll, POLL_MS);
  return () => clearInterval(timer);
}
