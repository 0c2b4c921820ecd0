import { useState } from 'react';
import { useRouteList } from '../../api/hooks';
import { usePermission } from '../../api/session-hooks';
import { ListScreen } from '../../components/list/list-screen';
import { ListRow } from '../../components/rows';
import { useAppNavigation } from '../../navigation/hooks';
import { useExportButton } from '../spreadsheets/use-export-button';
import { useImportAction } from '../spreadsheets/use-import-action';
import { getPosStatus } from './pos-status';

export function PosListScreen() {
  const navigation = useAppNavigation();
  const [search, setSearch] = useState('');
  const canCreate = usePermission('stock.manage');
  const query = { search };
  useExportButton('pos_units', query);
  return (
    <ListScreen
      noun="point of sale"
      pluralNoun="points of sale"
      icon="storefront-outline"
      emptyMessage="A point of sale is a till or a van that sells from one warehouse."
      query={useRouteList('listPosUnits', { query })}
      onSearch={setSearch}
      isFiltered={search !== ''}
      onCreate={canCreate ? () => navigation.navigate('PosForm') : undefined}
      onImport={useImportAction('pos_units')}
      renderItem={(pos) => (
        <ListRow
          title={pos.name}
          subtitle={pos.branchName}
          status={getPosStatus(pos)}
          onPress={() => navigation.navigate('PosDetail', { id: pos.id })}
        />
      )}
    />
  );
}
