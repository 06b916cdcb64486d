import {
  createAction,
  createNextState,
  isRejectedWithValue,
  type Middleware,
  type Reducer,
} from '@reduxjs/toolkit';
import { QueryStatus } from '@reduxjs/toolkit/query';
import { createMigrate, createTransform, type PersistedState } from 'redux-persist';
import { api } from './api';
import { isAccessLost } from './failure';

type Cache = ReturnType<typeof api.reducer>;
type Queries = Cache['queries'];

/** Android's storage takes about 2 MB a key, and the text is escaped once more on its way there. */
const STORED_CHARACTERS = 700_000;
const KEPT_UNUSED_QUERIES = 100;

function firstPageOf(data: unknown): unknown {
  const { pages, pageParams } = (data ?? {}) as { pages?: unknown[]; pageParams?: unknown[] };
  return pages && pageParams ? { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) } : data;
}

/** The newest answers that fit in storage, each as last loaded even if its latest refresh failed. */
function storableQueries(queries: Queries): Queries {
  const answered = Object.entries(queries)
    .filter(([, query]) => query?.data !== undefined)
    .sort(([, a], [, b]) => (b?.fulfilledTimeStamp ?? 0) - (a?.fulfilledTimeStamp ?? 0));
  const stored: Record<string, unknown> = {};
  let room = STORED_CHARACTERS;
  for (const [key, query] of answered) {
    const entry = {
      ...query,
      status: QueryStatus.fulfilled,
      error: undefined,
      direction: undefined,
      data: firstPageOf(query?.data),
    };
    const length = JSON.stringify(entry).length;
    if (length > room) continue;
    room -= length;
    stored[key] = entry;
  }
  return stored as Queries;
}

export const boundedCache = createTransform<Queries, Queries>(storableQueries, null, {
  whitelist: ['queries'],
});

function withoutAnswersOf(...endpoints: string[]): (state: PersistedState) => PersistedState {
  return (state) => {
    const { queries = {} } = (state ?? {}) as { queries?: Queries };
    const kept = Object.entries(queries).filter(
      ([, query]) => !endpoints.includes(query?.endpointName ?? ''),
    );
    return state && { ...state, queries: Object.fromEntries(kept) };
  };
}

/** Stored answers outlive an update. A release whose screens need a new field drops the answers that lack it. */
export const cacheUpgrades = {
  version: 2,
  migrate: createMigrate({ 2: withoutAnswersOf('inspection', 'inspections', 'searchEverything') }),
};

const keyOf = (action: unknown): string | undefined =>
  (action as { meta?: { arg?: { queryCacheKey?: string } } }).meta?.arg?.queryCacheKey;

/**
 * RTK Query drops an answer that no screen shows as soon as it may be stale, which would leave nothing to read
 * offline. This keeps the most recent ones; a screen that shows one again refreshes it anyway.
 */
export const keepUnusedAnswers: Middleware = () => (next) => {
  const unused = new Map<string, unknown>();
  return (action) => {
    if (api.internalActions.removeQueryResult.match(action)) {
      unused.set(action.payload.queryCacheKey, action);
      const [oldest] = unused;
      if (!oldest || unused.size <= KEPT_UNUSED_QUERIES) return action;
      unused.delete(oldest[0]);
      return next(oldest[1]);
    }
    const usedKey = keyOf(action);
    if (usedKey) unused.delete(usedKey);
    return next(action);
  };
};

/** Takes the data of these answers, by their keys, off the screen and out of storage. */
export const answersDropped = createAction<string[]>('cache/answersDropped');

export const cursorReached = createAction<string>('cache/cursorReached');

/**
 * The cursor says how far the answers have been cleared of what their user has lost. The two are stored in one write,
 * or a tab that is behind could leave its answers under another tab's cursor, where no poll would report them.
 */
export type CacheWithCursor = Cache & { cursor?: string };

export const cacheReducer: Reducer<CacheWithCursor> = (held, action) => {
  if (!held) return api.reducer(held, action);
  if (cursorReached.match(action)) return { ...held, cursor: action.payload };
  if (answersDropped.match(action))
    return createNextState(held, ({ queries }) => action.payload.forEach((key) => delete queries[key]?.data));
  const { cursor, ...cache } = held;
  const next = api.reducer(cache, action);
  if (api.util.resetApiState.match(action)) return next;
  return next === cache ? held : { ...next, cursor };
};

const accessListeners = new Set<() => void>();

/** Tells when the server refuses what it had answered before, until the result is called. */
export function onAccessLost(listener: () => void): () => void {
  accessListeners.add(listener);
  return () => accessListeners.delete(listener);
}

/** RTK Query keeps an answer's data after any error, and would show it again once the next try finds no signal. */
export const dropRefusedAnswers: Middleware<object, { api: Cache }> = (store) => (next) => (action) => {
  const result = next(action);
  const key = isRejectedWithValue(action) && isAccessLost(action.payload) && keyOf(action);
  if (key && store.getState().api.queries[key]?.data !== undefined) {
    store.dispatch(answersDropped([key]));
    accessListeners.forEach((listener) => listener());
  }
  return result;
};
