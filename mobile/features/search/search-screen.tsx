import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Loaded } from '@/components/loaded';
import { Screen } from '@/components/screen';
import { SearchBox } from '@/components/search-box';
import { EmptyState } from '@/components/states';
import { useSearchEverythingQuery } from './api';
import { ResultGroups } from './result-groups';

function Results({ q }: { q: string }): ReactNode {
  return (
    <Loaded query={useSearchEverythingQuery(q)}>
      {(results) =>
        Object.values(results).some((group) => group.length > 0) ? (
          <ResultGroups results={results} />
        ) : (
          <EmptyState
            icon="search-outline"
            title="No results"
            message={`Nothing matches “${q}”. Try a part of it.`}
          />
        )
      }
    </Loaded>
  );
}

export function SearchScreen(): ReactNode {
  // In the address, so that a reload or a link keeps the search.
  const { q = '' } = useLocalSearchParams<{ q?: string }>();
  return (
    <Screen
      title="Search"
      top={
        <SearchBox
          placeholder="Plate, VIN or number"
          initial={q}
          autoFocus={q === ''}
          onSearch={(typed) => router.setParams({ q: typed })}
        />
      }
    >
      {q === '' ? (
        <EmptyState
          icon="search-outline"
          title="Search everything"
          message="Any part of a plate, VIN or number finds vehicles, transports, orders, quotes and invoices."
        />
      ) : (
        <Results q={q} />
      )}
    </Screen>
  );
}
