import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { scopeOf, type BoardView } from './board-view';

/** The scope is in the URL, so that Home can link to it. Such a link also clears the filters and the search. */
export function useBoardView(): [BoardView, (change: Partial<BoardView>) => void] {
  const scope = scopeOf(useLocalSearchParams<{ filter?: string }>().filter);
  const [view, setView] = useState<BoardView>({ scope, filters: {}, q: '', resetCount: 0 });
  const [linkedScope, setLinkedScope] = useState(scope);
  if (linkedScope !== scope) {
    setLinkedScope(scope);
    if (view.scope !== scope) setView({ scope, filters: {}, q: '', resetCount: view.resetCount + 1 });
  }
  function change(update: Partial<BoardView>): void {
    setView((before) => ({ ...before, ...update }));
    if (update.scope) router.setParams({ filter: update.scope });
  }
  return [view, change];
}
