import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/button';
import { Screen } from '@/components/screen';
import { EmptyState } from '@/components/states';
import { useAppSelector } from '@/store/hooks';
import { selectProfile } from '@/store/store';

export function NotFoundScreen(): ReactNode {
  if (!useAppSelector(selectProfile)) return <Redirect href="/sign-in" />;
  return (
    <Screen title="Not found">
      <EmptyState icon="compass-outline" title="There is nothing at this address">
        <Button size="small" label="Go to Home" onPress={() => router.replace('/')} />
      </EmptyState>
    </Screen>
  );
}
