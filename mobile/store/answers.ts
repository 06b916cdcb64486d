import { QueryStatus, type ApiEndpointQuery, type QueryDefinition } from '@reduxjs/toolkit/query';
import { api, type Tag } from './api';
import type { baseQuery } from './base-query';
import { answersDropped } from './cache';
import { isAccessLost } from './failure';
import { mountedQueries, type MountedQuery } from './in-view';
import { store } from './store';

/** Of the answers that no screen shows, this many are fetched again for use offline. Older ones are dropped. */
const MOST_HIDDEN_RECHECKS = 30;

type AnyQuery = QueryDefinition<unknown, typeof baseQuery, Tag, unknown, 'api'>;
type Endpoint = ApiEndpointQuery<AnyQuery, Record<string, AnyQuery>>;
type Entry = NonNullable<ReturnType<typeof api.reducer>['queries'][string]>;

/** One answer in the cache, under its key. */
type Answer = [key: string, entry: Entry];

const endpointOf = (name = ''): Endpoint | undefined => (api.endpoints as Record<string, Endpoint>)[name];

function answers(): Answer[] {
  return Object.entries(store.getState().api.queries).filter((answer): answer is Answer => !!answer[1]);
}

function answersOf(queries: MountedQuery[]): Answer[] {
  const state = store.getState();
  const requests = new Set(
    queries.map(({ endpointName, args }) => endpointOf(endpointName)?.select(args)(state).requestId),
  );
  return answers().filter(([, { requestId }]) => requestId && requests.has(requestId));
}

/** Says whether the server answered. A request that is under way may be older than the change, so it does not count. */
async function fetchAgain([, { endpointName, originalArgs, status }]: Answer): Promise<boolean> {
  const endpoint = endpointOf(endpointName);
  if (!endpoint) return false;
  const { session } = store.getState().auth;
  const fetch = endpoint.initiate(originalArgs, { subscribe: false, forceRefetch: true });
  if (status === QueryStatus.pending) await store.dispatch(fetch);
  if (store.getState().auth.session?.user_id !== session?.user_id) return false;
  const { error } = await store.dispatch(fetch);
  return !error || isAccessLost(error);
}

/** Fetches what the screen in view shows: all of it after a change, and otherwise what failed to load. */
export function refreshInView(hasChanged: boolean): void {
  const inView = answersOf(mountedQueries().filter(({ wantsChanges }) => wantsChanges()));
  for (const answer of inView) {
    const { error, status } = answer[1];
    if (hasChanged || (status === QueryStatus.rejected && !isAccessLost(error))) void fetchAgain(answer);
  }
}

function mentionsAny([key, { data }]: Answer, ids: string[]): boolean {
  const text = key + JSON.stringify(data);
  return ids.some((id) => text.includes(id));
}

/**
 * Asks the server again for every kept answer that names one of these records, or for all of them. So only the server
 * decides what stays, and nothing here knows one kind of record from another. Answers the keys of those that it
 * could not check.
 */
export async function recheckAnswers(ids: string[] | 'all'): Promise<string[]> {
  const shown = new Set(answersOf(mountedQueries()).map(([key]) => key));
  const doubted = answers()
    .filter(([key, { data }]) => data !== undefined || shown.has(key))
    .filter((answer) => ids === 'all' || answer[1].status === QueryStatus.pending || mentionsAny(answer, ids))
    .sort(([, a], [, b]) => (b.fulfilledTimeStamp ?? 0) - (a.fulfilledTimeStamp ?? 0));
  const hidden = doubted.filter(([key]) => !shown.has(key));
  const kept = hidden.filter(([, entry]) => endpointOf(entry.endpointName)).slice(0, MOST_HIDDEN_RECHECKS);
  store.dispatch(answersDropped(hidden.filter((answer) => !kept.includes(answer)).map(([key]) => key)));

  const checked = [...doubted.filter(([key]) => shown.has(key)), ...kept];
  const answered = await Promise.all(checked.map(fetchAgain));
  const unchecked = new Set(checked.filter((_, index) => !answered[index]).map(([key]) => key));
  // One that was doubted only for being under way has ended by now, and may have nothing to do with the loss.
  return answers()
    .filter((answer) => unchecked.has(answer[0]) && (ids === 'all' || mentionsAny(answer, ids)))
    .map(([key]) => key);
}
