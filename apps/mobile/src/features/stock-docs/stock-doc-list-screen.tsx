import { useState } from 'react';
import { useRouteList } from '../../api/hooks';
import { usePermission } from '../../api/session-hooks';
import { ListScreen } from '../../components/list/list-screen';
import { useAppNavigation } from '../../navigation/hooks';
import { StockDocRow } from './stock-doc-row';

export function StockDocListScreen() {
  const navigation = useAppNavigation();
  const [search, setSearch] = useState('');
  const canCreate = usePermission('stock.manage');
  return (
    <ListScreen
      noun="purchase"
      icon="truck-delivery-outline"
      emptyMessage="A purchase brings stock into a warehouse."
      query={useRouteList('listStockDocs', { query: { type: 'purchase', search } })}
      onSearch={setSearch}
      isFiltered={search !== ''}
      onCreate={canCreate ? () => navigation.navigate('StockDocForm', { type: 'purchase' }) : undefined}
      renderItem={(doc) => <StockDocRow doc={doc} />}
    />
  );
}
