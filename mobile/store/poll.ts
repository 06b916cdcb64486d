import { api, type Tag } from './api';
import { store } from './store';

/** What other people, and the clock, change without this user being told. */
const POLLED_ON_SCREEN: Tag[] = ['Transport', 'Home', 'Activity', 'User', 'Connection'];
const POLLED_ALWAYS: Tag[] = ['Me', 'Yard'];

const listeners = new Set<(endpointNames: string[]) => void>();

/** Tells at each poll which endpoints are due, until the result is called. */
export function onPoll(listener: (endpointNames: string[]) => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Invalidating a screen's tags would also refetch every screen hidden underneath, so each screen is asked. */
export function poll(): void {
  store.dispatch(api.util.invalidateTags(POLLED_ALWAYS));
  const due = api.util.selectInvalidatedBy(store.getState(), POLLED_ON_SCREEN);
  const endpointNames = due.map(({ endpointName }) => endpointName);
  listeners.forEach((listener) => listener(endpointNames));
}
