import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';

interface Query {
  refetch: () => unknown;
  isUninitialized?: boolean;
}

/** @deprecated Every query hook does this by itself, and follows the poll too. See store/in-view.ts. */
export function useKeptFresh({ refetch, isUninitialized }: Query): void {
  const navigation = useContext(NavigationContext);
  useEffect(
    () => (isUninitialized ? undefined : navigation?.addListener('focus', () => void refetch())),
    [navigation, refetch, isUninitialized],
  );
}
