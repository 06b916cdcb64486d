import { skipToken, type Module } from '@reduxjs/toolkit/query';
import { createContext, useContext, useEffect } from 'react';

/** The part of a screen's `navigation` that tells whether the screen is in view. */
export interface ScreenFocus {
  isFocused(): boolean;
  addListener(event: 'focus', listener: () => void): () => void;
}

/** Null outside a screen, as in an overlay, which is always in view. */
export const ScreenFocusContext = createContext<ScreenFocus | null>(null);

/** An endpoint's `extraOptions`. */
export interface FollowOptions {
  /** Something else keeps this answer current, so it is not fetched again at every change. */
  followsChanges?: false;
}

/** A query that a mounted component uses. */
export interface MountedQuery {
  endpointName: string;
  args: unknown;
  wantsChanges: () => boolean;
}

const mounted = new Set<MountedQuery>();

export const mountedQueries = (): MountedQuery[] => [...mounted];

type QueryHook = (args: unknown, options?: { skip?: boolean }) => { refetch: () => unknown };

function following(useQuery: QueryHook, endpointName: string, follows: boolean): QueryHook {
  return function useFollowedQuery(args, options) {
    const result = useQuery(args, options);
    const screen = useContext(ScreenFocusContext);
    const isSkipped = args === skipToken || options?.skip;
    // `args` is often a new object at each render, so this effect is kept to what is cheap.
    useEffect(() => {
      if (isSkipped) return undefined;
      const query = { endpointName, args, wantsChanges: () => follows && (screen?.isFocused() ?? true) };
      mounted.add(query);
      return () => void mounted.delete(query);
    }, [args, isSkipped, screen]);
    // A screen stays mounted under the next one, where it follows nothing.
    const { refetch } = result;
    useEffect(
      () => (follows && !isSkipped ? screen?.addListener('focus', () => void refetch()) : undefined),
      [isSkipped, refetch, screen],
    );
    return result;
  };
}

const IN_VIEW = Symbol('in view');

declare module '@reduxjs/toolkit/query' {
  // eslint-disable-next-line @typescript-eslint/no-unused-vars -- TypeScript wants the library's own parameters.
  interface ApiModules<BaseQuery, Definitions, ReducerPath, TagTypes> {
    [IN_VIEW]: object;
  }
}

/** Makes every query hook tell the poll what it shows and whether that is in view, so no screen has to. */
export const inViewModule: Module<typeof IN_VIEW> = {
  name: IN_VIEW,
  init: (api) => ({
    injectEndpoint(name, { extraOptions }) {
      const hooks = api as unknown as Record<string, QueryHook | undefined>;
      const follows = (extraOptions as FollowOptions | undefined)?.followsChanges ?? true;
      for (const kind of ['Query', 'InfiniteQuery']) {
        const hookName = `use${name.charAt(0).toUpperCase()}${name.slice(1)}${kind}`;
        const hook = hooks[hookName];
        if (hook) hooks[hookName] = following(hook, name, follows);
      }
    },
  }),
};
