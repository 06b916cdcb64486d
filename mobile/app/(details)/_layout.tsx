import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { SignedIn } from '@/features/shell/signed-in';

export default function DetailsLayout(): ReactNode {
  return (
    <SignedIn>
      <Stack screenOptions={{ headerShown: false }} />
    </SignedIn>
  );
}
