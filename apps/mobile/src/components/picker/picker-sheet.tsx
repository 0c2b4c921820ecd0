import { useState } from 'react';
import { usePagedQuery } from '../../api/hooks';
import { useServices } from '../../services/context';
import { PagedList } from '../list/paged-list';
import { SearchField } from '../list/search-field';
import { ListRow } from '../rows';
import { Sheet } from '../sheet';
import { EmptyState, type Action } from '../states';
import { OptionRow } from './option-sheet';
import type { PickerItem, PickerSource } from './picker-source';

export interface PickerOptions<Item> {
  source: PickerSource<Item>;
  selectedId?: string | null;
  onSelect: (item: Item) => void;
  /** The row that stands for no selection. */
  clearAction?: Action;
}

export function PickerSheet<Item extends PickerItem>({
  source,
  selectedId,
  onSelect,
  clearAction,
  onCreate,
  onClose,
}: PickerOptions<Item> & { onCreate?: () => void; onClose: () => void }) {
  const services = useServices();
  const [search, setSearch] = useState('');
  const query = usePagedQuery([...source.queryKey, { search }], (cursor) =>
    source.fetchPage(services, { search, cursor }),
  );

  function closeAndRun(action: () => void) {
    onClose();
    action();
  }

  return (
    <Sheet title={`Choose ${source.noun}`} isFullHeight onClose={onClose}>
      <SearchField label="Search" onSearch={setSearch} />
      {onCreate && <ListRow icon="plus" title={`Create new ${source.noun}`} onPress={() => closeAndRun(onCreate)} />}
      {clearAction && search === '' && (
        <OptionRow
          title={clearAction.label}
          isSelected={!selectedId}
          onPress={() => closeAndRun(clearAction.onPress)}
        />
      )}
      <PagedList
        query={query}
        emptyState={<EmptyState icon="magnify" title={search ? 'No matches' : 'Nothing to choose yet'} />}
        renderItem={(item) => (
          <OptionRow
            title={item.name}
            subtitle={source.getSubtitle?.(item)}
            isSelected={item.id === selectedId}
            onPress={() => closeAndRun(() => onSelect(item))}
          />
        )}
      />
    </Sheet>
  );
}
