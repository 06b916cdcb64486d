import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/states';
import { api } from '@/store/api';
import { useAppDispatch } from '@/store/hooks';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const dispatch = useAppDispatch();
  function startOver(): Promise<void> {
    // A cached answer may be the cause, and would be again.
    dispatch(api.util.resetApiState());
    return retry();
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      title="This screen stopped working"
      message={`Your inspections and photos are safe. (${error.message})`}
    >
      <Button size="small" label="Try again" onPress={startOver} />
    </EmptyState>
  );
}
