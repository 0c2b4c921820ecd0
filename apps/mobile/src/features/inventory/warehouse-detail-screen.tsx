import { useState } from 'react';
import { View } from 'react-native';
import { useRouteList, useRouteQuery } from '../../api/hooks';
import { usePermission } from '../../api/session-hooks';
import { Button } from '../../components/button';
import { DetailHeader, DetailScreen } from '../../components/detail-screen';
import { Toolbar } from '../../components/list/filters';
import { PagedRows } from '../../components/list/paged-rows';
import { SearchField } from '../../components/list/search-field';
import { ListRow } from '../../components/rows';
import { Section } from '../../components/section';
import { formatUnit, joinDetails } from '../../formatting/text';
import { useFormatters } from '../../formatting/use-formatters';
import { useAppNavigation } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { layout } from '../../theme';
import { HistorySection } from '../history/history-section';
import { useExportButton } from '../spreadsheets/use-export-button';
import { useImportAction } from '../spreadsheets/use-import-action';

function StockSection({ warehouseId }: { warehouseId: string }) {
  const navigation = useAppNavigation();
  const { formatMoney, formatQty } = useFormatters();
  const [search, setSearch] = useState('');
  const importStock = useImportAction('opening_stock');
  useExportButton('stock_levels', { warehouseId, search });
  return (
    <>
      <Toolbar>
        <SearchField label="Search stock" onSearch={setSearch} />
      </Toolbar>
      <Section title="Stock" action={importStock && { label: 'Import opening stock', onPress: importStock }}>
        <PagedRows
          query={useRouteList('listStockLevels', { query: { warehouseId, search, limit: 25 } })}
          emptyMessage={search ? 'No matching products.' : 'Post a purchase or an adjustment to add stock.'}
          renderItem={(level) => (
            <ListRow
              key={level.productId}
              title={level.productName}
              subtitle={joinDetails(level.sku, formatUnit(level.unit), `Worth ${formatMoney(level.valueMinor)}`)}
              value={formatQty(level.qty)}
              onPress={() => navigation.push('ProductDetail', { id: level.productId })}
            />
          )}
        />
      </Section>
    </>
  );
}

export function WarehouseDetailScreen({ route: { params } }: ScreenProps<'WarehouseDetail'>) {
  const navigation = useAppNavigation();
  const canManage = usePermission('stock.manage');
  return (
    <DetailScreen query={useRouteQuery('getWarehouse', { params })}>
      {(warehouse) => (
        <>
          <DetailHeader title={warehouse.name} caption={warehouse.branchName} />
          <StockSection warehouseId={warehouse.id} />
          {canManage && (
            <View style={layout.paddedStack}>
              <Button
                label="Rename warehouse"
                variant="secondary"
                onPress={() => navigation.push('WarehouseForm', { warehouse })}
              />
            </View>
          )}
          <HistorySection entity="warehouses" id={warehouse.id} />
        </>
      )}
    </DetailScreen>
  );
}
