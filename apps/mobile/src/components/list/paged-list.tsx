import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import type { PagedQuery } from '../../api/hooks';
import { Button } from '../button';
import { getVisibleData, QueryView } from '../query-view';
import { ScrollScreen } from '../scroll-screen';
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

/** A virtualised list with infinite scroll and pull to refresh. */
export function PagedList<Item>({ query, renderItem, header, emptyState, onRefresh }: PagedListProps<Item>) {
  const { isRunning, runExclusively } = useExclusiveAction();
  const items = getVisibleData(query);
  if (!items?.length) {
    return (
      <ScrollScreen>
        {header}
        <QueryView query={query}>{() => (query.isPlaceholderData ? <LoadingState /> : emptyState)}</QueryView>
      </ScrollScreen>
    );
  }
  return (
    <FlashList
      data={items}
      renderItem={({ item }) => renderItem(item)}
      ListHeaderComponent={header}
      ListFooterComponent={<ListFooter query={query} />}
      onEndReached={() => query.hasNextPage && !query.isFetchingNextPage && void query.fetchNextPage()}
      refreshing={isRunning}
      onRefresh={() => runExclusively(onRefresh ?? query.refetch)}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}
