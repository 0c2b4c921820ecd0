import { useState } from 'react';
import { useRouteList } from '../../api/hooks';
import { usePermission } from '../../api/session-hooks';
import { ListScreen } from '../../components/list/list-screen';
import { ListRow } from '../../components/rows';
import { useAppNavigation } from '../../navigation/hooks';
import { useImportAction } from '../spreadsheets/use-import-action';

export function WarehouseListScreen() {
  const navigation = useAppNavigation();
  const openImport = useImportAction();
  const [search, setSearch] = useState('');
  const canCreate = usePermission('stock.manage');
  return (
    <ListScreen
      noun="warehouse"
      icon="warehouse"
      emptyMessage="A warehouse holds the stock of a shop, store room or van."
      query={useRouteList('listWarehouses', { query: { search } })}
      onSearch={setSearch}
      isFiltered={search !== ''}
      onCreate={canCreate ? () => navigation.navigate('WarehouseForm') : undefined}
      onImport={openImport}
      renderItem={({ id, name, branchName }) => (
        <ListRow title={name} subtitle={branchName} onPress={() => navigation.navigate('WarehouseDetail', { id })} />
      )}
    />
  );
}
