import type { ReactNode } from 'react';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/states';
import { useMay } from '@/store/hooks';
import type { BoardView, Scope } from './board-view';

const TITLES: Record<Scope, string> = {
  attention: 'Nothing needs attention',
  today: 'No transports today',
  open: 'No open transports',
  all: 'No transports yet',
};

export function EmptyBoard({ view, onShowAll }: { view: BoardView; onShowAll: () => void }): ReactNode {
  const mayBook = useMay('requestTransports');
  const { scope, filters, q } = view;
  const isFiltered = Object.values(filters).some(Boolean);
  const showAllButton = (scope !== 'all' || isFiltered) && (
    <Button
      size="small"
      variant="outlined"
      label={q ? 'Search all transports' : 'Show all transports'}
      onPress={onShowAll}
    />
  );
  if (q || isFiltered) {
    return (
      <EmptyState
        icon="search"
        title="No transport matches"
        message="Search finds a number, car, place, carrier, driver or truck."
      >
        {showAllButton}
      </EmptyState>
    );
  }
  const next = mayBook ? 'Book one with the + button.' : 'Transports that are assigned to you appear here.';
  return scope === 'attention' ? (
    <EmptyState
      icon="checkmark-done"
      title={TITLES[scope]}
      message="Problems, damage, and transports that are late, unconfirmed or without a carrier gather here."
    />
  ) : (
    <EmptyState icon="trail-sign-outline" title={TITLES[scope]} message={next}>
      {showAllButton}
    </EmptyState>
  );
}
