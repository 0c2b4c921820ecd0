import { useState } from 'react';
import { useRouteList, useRouteQuery } from '../../api/hooks';
import { ListScreen } from '../../components/list/list-screen';
import { ListRow } from '../../components/rows';
import { joinDetails } from '../../formatting/text';
import { useFormatters } from '../../formatting/use-formatters';
import { useScreenTitle } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';

export function WarehouseDetailScreen({ route }: ScreenProps<'WarehouseDetail'>) {
  const { formatMoney, formatQty } = useFormatters();
  const [search, setSearch] = useState('');
  const { data: warehouse } = useRouteQuery('getWarehouse', { params: route.params });
  useScreenTitle(warehouse?.name);

  return (
    <ListScreen
      noun="stock"
      pluralNoun="stock"
      icon="package-variant"
      emptyMessage="Post a purchase or an adjustment to add stock."
      query={useRouteList('listStockLevels', { query: { warehouseId: route.params.id, search } })}
      onSearch={setSearch}
      isFiltered={search !== ''}
      renderItem={(level) => (
        <ListRow
          title={level.productName}
          subtitle={joinDetails(level.sku, `worth ${formatMoney(level.valueMinor)}`)}
          value={formatQty(level.qty, level.unit)}
        />
      )}
    />
  );
}
