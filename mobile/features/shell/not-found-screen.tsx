import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/button';
import { Screen } from '@/components/screen';
import { EmptyState } from '@/components/states';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen title="Not found">
      <EmptyState icon="compass-outline" title="There is nothing at this address">
        <Button size="small" label="Go to Home" onPress={() => router.replace('/')} />
      </EmptyState>
    </Screen>
  );
}
