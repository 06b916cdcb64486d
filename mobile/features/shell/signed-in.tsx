import type { ReactNode } from 'react';
import { useAppSelector } from '@/store/hooks';
import { selectProfile } from '@/store/store';

/** Takes its screens down the moment that the user goes, before the router has led away from them. */
export function SignedIn({ children }: { children: ReactNode }): ReactNode {
  return useAppSelector((state) => selectProfile(state) !== null) ? children : null;
}
