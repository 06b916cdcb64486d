import type { ReactNode } from 'react';
import { isAccessLost } from '@/store/failure';
import type { HeaderProps } from './header';
import { Screen } from './screen';
import { FailedState, Spinner } from './states';

/** The part of a query hook's result that the shared components read. */
export interface QueryResult<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  isUninitialized?: boolean;
  refetch: () => unknown;
}

/** The last loaded data. It stays on screen after a failed refresh, unless the user has lost access to it. */
export function readableData<Data>({ currentData, error }: QueryResult<Data>): Data | undefined {
  return isAccessLost(error) ? undefined : currentData;
}

export function Pending({ query }: { query: QueryResult<unknown> }): ReactNode {
  return query.error && !query.isFetching ? (
    <FailedState error={query.error} onRetry={query.refetch} />
  ) : (
    <Spinner />
  );
}

interface LoadedProps<Data> {
  query: QueryResult<Data>;
  /** Give this when the child is a whole screen, so that the loading and failed states have a header too. */
  screen?: HeaderProps;
  children: (data: Data) => ReactNode;
}

export function Loaded<Data>({ query, screen, children }: LoadedProps<Data>): ReactNode {
  const data = readableData(query);
  if (data !== undefined) return children(data);
  const pending = <Pending query={query} />;
  return screen ? <Screen {...screen}>{pending}</Screen> : pending;
}
