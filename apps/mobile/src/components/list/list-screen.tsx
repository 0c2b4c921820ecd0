import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../../theme';
import { BottomBar } from '../bottom-bar';
import { Button } from '../button';
import { EmptyState } from '../states';
import { EmptyList, type EmptyListProps } from './empty-list';
import { FilterRow, Toolbar } from './filters';
import { PagedList, type PagedListProps } from './paged-list';
import { SearchField } from './search-field';

interface ListScreenProps<Item> extends Omit<PagedListProps<Item>, 'emptyState'>, EmptyListProps {
  /** True while a search or filter is active, so that an empty result does not read as an empty company. */
  isFiltered?: boolean;
  onSearch?: (search: string) => void;
  /** A `TabStrip`. */
  tabs?: ReactNode;
  /** Filter chips. */
  filters?: ReactNode;
}

export function ListScreen<Item>({
  noun,
  pluralNoun = `${noun}s`,
  icon,
  emptyMessage,
  isFiltered = false,
  onSearch,
  tabs,
  filters,
  onCreate,
  onImport,
  ...listProps
}: ListScreenProps<Item>) {
  const emptyState = isFiltered ? (
    <EmptyState icon="magnify" title={`No matching ${pluralNoun}`} message="Change the search or the filters." />
  ) : (
    <EmptyList
      noun={noun}
      pluralNoun={pluralNoun}
      icon={icon}
      emptyMessage={emptyMessage}
      onCreate={onCreate}
      onImport={onImport}
    />
  );
  const hasCreateBar = isFiltered || Boolean(listProps.query.data?.length);

  return (
    <View style={layout.fill}>
      {tabs}
      {(onSearch ?? filters) && (
        <Toolbar>
          {onSearch && <SearchField label={`Search ${pluralNoun}`} onSearch={onSearch} />}
          {filters && <FilterRow>{filters}</FilterRow>}
        </Toolbar>
      )}
      <PagedList {...listProps} emptyState={emptyState} />
      {onCreate && hasCreateBar && (
        <BottomBar>
          <Button label={`New ${noun}`} icon="plus" onPress={onCreate} />
        </BottomBar>
      )}
    </View>
  );
}
