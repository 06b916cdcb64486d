import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { screenLayout } from '@/features/shell/screen-layout';
import { SignedIn } from '@/features/shell/signed-in';
import { STACK_OPTIONS } from '@/features/shell/stack-options';

export { CrashScreen as ErrorBoundary } from '@/features/shell/crash-screen';

export default function SignedInStack(): ReactNode {
  return (
    <SignedIn>
      <Stack screenOptions={STACK_OPTIONS} screenLayout={screenLayout} />
    </SignedIn>
  );
}
