import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../../theme';
import { BottomBar } from '../bottom-bar';
import { Button } from '../button';
import type { IconName } from '../icon';
import { EmptyState, type Action } from '../states';
import { FilterRow, Toolbar } from './filters';
import { PagedList, type PagedListProps } from './paged-list';
import { SearchField } from './search-field';

interface ListScreenProps<Item> extends Omit<PagedListProps<Item>, 'emptyState'> {
  /** Lowercase and singular, as in "Create first product". */
  noun: string;
  pluralNoun?: string;
  icon: IconName;
  /** Explains what the list will hold. */
  emptyMessage?: string;
  /** True while a search or filter is active, so that an empty result does not read as an empty company. */
  isFiltered?: boolean;
  onSearch?: (search: string) => void;
  /** Filter chips. */
  filters?: ReactNode;
  /** Omit these for a role that may not create or import. */
  onCreate?: () => void;
  onImport?: () => void;
}

export function ListScreen<Item>({
  noun,
  pluralNoun = `${noun}s`,
  icon,
  emptyMessage,
  isFiltered = false,
  onSearch,
  filters,
  onCreate,
  onImport,
  ...listProps
}: ListScreenProps<Item>) {
  const emptyActions: Action[] = [
    ...(onCreate ? [{ label: `Create first ${noun}`, onPress: onCreate }] : []),
    ...(onImport ? [{ label: 'Import from Excel', onPress: onImport }] : []),
  ];
  const emptyState = isFiltered ? (
    <EmptyState icon="magnify" title={`No matching ${pluralNoun}`} message="Change the search or the filters." />
  ) : (
    <EmptyState icon={icon} title={`No ${pluralNoun} yet`} message={emptyMessage} actions={emptyActions} />
  );
  const hasCreateBar = isFiltered || Boolean(listProps.query.data?.length);

  return (
    <View style={layout.fill}>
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
