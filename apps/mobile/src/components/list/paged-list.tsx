import { FlashList } from '@shopify/flash-list';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { PagedQuery } from '../../api/hooks';
import { Button } from '../button';
import { getVisibleData, QueryView } from '../query-view';
import { LoadingState } from '../states';
import { useExclusiveAction } from '../use-exclusive-action';

export interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  renderItem: (item: Item) => ReactElement;
  /** Scrolls with the rows. */
  header?: ReactElement;
  emptyState: ReactElement | null;
  /** Replaces the refetch on pull to refresh. */
  onRefresh?: () => Promise<unknown>;
}

function ListFooter({ query }: { query: PagedQuery<unknown> }) {
  if (query.isFetchingNextPage) {
    return <LoadingState />;
  }
  return (
    query.isFetchNextPageError && (
      <Button label="Could not load more. Retry" variant="text" onPress={() => void query.fetchNextPage()} />
    )
  );
}

/**
 * A virtualised list with infinite scroll and pull to refresh. The loading, failure and empty states render inside the
 * list, so that `header` stays mounted, and keeps a touch or an open sheet, when the rows arrive.
 */
export function PagedList<Item>({ query, renderItem, header, emptyState, onRefresh }: PagedListProps<Item>) {
  const queryClient = useQueryClient();
  const { isRunning, runExclusively } = useExclusiveAction();
  const items = getVisibleData(query) ?? [];
  // The header may show figures from other queries.
  const refreshQueries = onRefresh ?? (() => queryClient.invalidateQueries());
  return (
    <FlashList
      data={items}
      renderItem={({ item }) => renderItem(item)}
      contentContainerStyle={items.length === 0 ? styles.emptyContent : undefined}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <QueryView query={query}>{() => (query.isPlaceholderData ? <LoadingState /> : emptyState)}</QueryView>
      }
      ListFooterComponent={<ListFooter query={query} />}
      onEndReached={() => query.hasNextPage && !query.isFetchingNextPage && void query.fetchNextPage()}
      refreshing={isRunning}
      onRefresh={() => runExclusively(refreshQueries)}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}

const styles = StyleSheet.create({ emptyContent: { flexGrow: 1 } });
