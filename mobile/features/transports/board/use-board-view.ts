import type { NavigationProp } from '@react-navigation/native';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { paramsOf, viewOf, type BoardParams, type BoardView } from './board-view';

/** The whole view is in the address, so a reload keeps it and a link gives exactly its own list. */
export function useBoardView(): [BoardView, (change: Partial<BoardView>) => void] {
  const view = viewOf(useLocalSearchParams<Record<string, string>>());
  // Not the router: a search can end after another screen has opened.
  const navigation = useNavigation<NavigationProp<{ planning: BoardParams }, 'planning'>>();
  return [view, (change) => navigation.setParams(paramsOf({ ...view, ...change }))];
}
