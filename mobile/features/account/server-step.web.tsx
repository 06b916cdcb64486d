import type { ReactNode } from 'react';

/** A page has no server to choose. Leaving that form out keeps the router out of the first script. */
export function ServerStep({ children }: { children: ReactNode }): ReactNode {
  return children;
}
