import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { scopeOf, type BoardView } from './board-view';

/** The scope is in the address, where Home's count can set it. Arriving by such a link drops what would hide rows. */
export function useBoardView(): [BoardView, (change: Partial<BoardView>) => void] {
  const scope = scopeOf(useLocalSearchParams<{ filter?: string }>().filter);
  const [view, setView] = useState<BoardView>({ scope, filters: {}, q: '', visit: 0 });
  const [linkedScope, setLinkedScope] = useState(scope);
  if (linkedScope !== scope) {
    setLinkedScope(scope);
    if (view.scope !== scope) setView({ scope, filters: {}, q: '', visit: view.visit + 1 });
  }
  function change(update: Partial<BoardView>): void {
    setView((before) => ({ ...before, ...update }));
    if (update.scope) router.setParams({ filter: update.scope });
  }
  return [view, change];
}
