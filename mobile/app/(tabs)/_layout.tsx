import type { ReactNode } from 'react';
import { SignedIn } from '@/features/shell/signed-in';
import { AppTabs } from '@/features/shell/tabs';

export { CrashScreen as ErrorBoundary } from '@/features/shell/crash-screen';

export default function SignedInTabs(): ReactNode {
  return (
    <SignedIn>
      <AppTabs />
    </SignedIn>
  );
}
