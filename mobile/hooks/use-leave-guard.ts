import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { confirmDiscard } from '@/components/dialog';
import { warnBeforePageExit } from '@/platform/page-exit';

/** Asks before the screen is left while it holds unsaved input. */
export function useLeaveGuard(unsaved: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(unsaved, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
  useEffect(() => (unsaved ? warnBeforePageExit() : undefined), [unsaved]);
}
