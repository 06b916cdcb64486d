import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { Page } from '@yardline/domain/fields';
import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import { Platform, RefreshControl, StyleSheet, View } from 'react-native';
import { color, size, space } from '@/constants/theme';
import { useAction } from '@/hooks/use-action';
import { itemsOf } from '@/store/api';
import { failureOf } from '@/store/failure';
import { Button } from './button';
import { Pending, readableData, type QueryResult } from './loaded';
import { Notice } from './notice';
import { Spinner } from './states';

export interface PagedResult<Item> extends QueryResult<{ pages: Page<Item>[] }> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
  /** The items come from the device, so more pages need no connection. */
  isOnDevice?: boolean;
}

interface PagedListProps<Item> {
  query: PagedResult<Item>;
  /** `previous` is the item above, for lists that put a heading where a group starts. */
  renderItem: (item: Item, previous: Item | undefined) => ReactNode;
  empty: ReactNode;
  /** Scrolls with the list. */
  header?: ReactNode;
  /** The current search text. The list scrolls to the top when it changes. */
  search?: string;
  columns?: number;
  gap?: number;
  gutter?: number;
}

export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  header,
  search,
  columns = 1,
  gap = space.md,
  gutter = space.gutter,
}: PagedListProps<Item>): ReactNode {
  const data = readableData(query);
  const items = useMemo(() => itemsOf(data), [data]);
  const [refresh, refreshing] = useAction(async () => query.refetch());
  const list = useRef<FlashListRef<Item>>(null);
  useEffect(() => list.current?.scrollToTop({ animated: false }), [search]);
  const cell = { padding: gap / 2 };
  // Being offline has its own banner.
  const failure = data && query.error ? failureOf(query.error) : undefined;

  return (
    <FlashList
      key={columns}
      ref={list}
      data={items}
      numColumns={columns}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <View style={[styles.cell, cell]}>{renderItem(item, items[index - 1])}</View>
      )}
      ListHeaderComponent={
        <>
          {header ? <View style={[styles.header, cell]}>{header}</View> : null}
          {failure && failure.code !== 'unreachable' && (
            <Notice tone="danger" message={`Not refreshed. ${failure.message}`} />
          )}
        </>
      }
      ListEmptyComponent={<>{data ? empty : <Pending query={query} />}</>}
      ListFooterComponent={query.isFetchingNextPage ? <Spinner /> : <ShowMore query={query} />}
      onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
      onEndReachedThreshold={1}
      // Otherwise a new first row would be added above the visible part of the list.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<RefreshControl refreshing={refreshing} onRefresh={refresh} tintColor={color.accent} />}
      keyboardShouldPersistTaps="handled"
      // A browser takes any scroll for a drag, also the one to the top that follows a new search.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      contentContainerStyle={{
        paddingHorizontal: gutter - gap / 2,
        paddingTop: space.card - gap / 2,
        paddingBottom: size.ring + space.xl,
      }}
    />
  );
}

/** Loads the next page of a list that is part of a longer screen. */
export function ShowMore({ query }: { query: PagedResult<unknown> }): ReactNode {
  if (!query.hasNextPage) return null;
  return (
    <Button
      variant="plain"
      size="small"
      label="Show more"
      needsConnection={!query.isOnDevice}
      busy={query.isFetchingNextPage}
      onPress={query.fetchNextPage}
    />
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1 },
  header: { gap: space.md },
});
