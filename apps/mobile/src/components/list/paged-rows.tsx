import type { ReactNode } from 'react';
import type { PagedQuery } from '../../api/hooks';
import { layout } from '../../theme';
import { Button } from '../button';
import { QueryView } from '../query-view';
import { RowFrame } from '../rows';
import { SecondaryText } from '../text';

interface PagedRowsProps<Item> {
  query: PagedQuery<Item>;
  emptyMessage: string;
  /** Returns a row with a `key`. */
  renderItem: (item: Item) => ReactNode;
}

/** The rows of a list inside a scrolling screen, with a button that loads the next page. */
export function PagedRows<Item>({ query, emptyMessage, renderItem }: PagedRowsProps<Item>) {
  return (
    <QueryView query={query} isCompact>
      {(items) => (
        <>
          {items.map(renderItem)}
          {query.hasNextPage ? (
            <Button
              label="Show more"
              variant="text"
              isLoading={query.isFetchingNextPage}
              onPress={() => void query.fetchNextPage()}
            />
          ) : (
            items.length === 0 && (
              <RowFrame>
                <SecondaryText style={layout.fill}>{emptyMessage}</SecondaryText>
              </RowFrame>
            )
          )}
        </>
      )}
    </QueryView>
  );
}
