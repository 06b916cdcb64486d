import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** A screen stays mounted under the next one, so coming back to it would otherwise load nothing. */
export function useRefetchOnReturn({
  refetch,
  isUninitialized,
}: {
  refetch: () => unknown;
  isUninitialized?: boolean;
}): void {
  const navigation = useNavigation();
  useEffect(
    () => (isUninitialized ? undefined : navigation.addListener('focus', () => void refetch())),
    [navigation, refetch, isUninitialized],
  );
}
