import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { SignedIn } from '@/features/shell/signed-in';

export { CrashScreen as ErrorBoundary } from '@/features/shell/crash-screen';

export default function SignedInStack(): ReactNode {
  return (
    <SignedIn>
      <Stack screenOptions={{ headerShown: false }} />
    </SignedIn>
  );
}
