import { useMemo, useState } from 'react';
import type { PagedResult } from '@/components/paged-list';
import { yardSnapshot } from '@/store/yard-snapshot';

const PAGE_ITEMS = 100;

/** Shows items from the device a page at a time, because a list measures every item that it is given. */
export function useDeviceList<Item>(items: Item[]): PagedResult<Item> {
  const [shown, setShown] = useState(PAGE_ITEMS);
  return useMemo(
    () => ({
      currentData: { pages: [{ items: items.slice(0, shown), next_cursor: null }] },
      isOnDevice: true,
      isFetching: false,
      hasNextPage: shown < items.length,
      isFetchingNextPage: false,
      fetchNextPage: () => setShown(shown + PAGE_ITEMS),
      refetch: yardSnapshot.refresh,
    }),
    [items, shown],
  );
}
