import type { ReactNode } from 'react';
import { useAppSelector } from '@/store/hooks';
import { selectProfile } from '@/store/store';

/** Unmounts its screens at sign-out at once, because they need a user and the router leaves them later. */
export function SignedIn({ children }: { children: ReactNode }): ReactNode {
  return useAppSelector((state) => selectProfile(state) !== null) ? children : null;
}
