import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { onPoll } from '@/store/poll';

interface Query {
  refetch: () => unknown;
  isUninitialized?: boolean;
  endpointName?: string;
}

/**
 * Refreshes a query at each poll while its screen is in view, and when the screen comes back into view. A
 * screen stays mounted under the next one, so going back would otherwise load nothing.
 */
export function useKeptFresh({ refetch, isUninitialized, endpointName }: Query): void {
  // Absent in an overlay, which is always in view.
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    if (isUninitialized) return undefined;
    const stops = [
      navigation?.addListener('focus', () => void refetch()),
      onPoll((due) => {
        if (due.some((name) => name === endpointName) && (navigation?.isFocused() ?? true)) refetch();
      }),
    ];
    return () => stops.forEach((stop) => stop?.());
  }, [navigation, refetch, isUninitialized, endpointName]);
}
