import { type PosUnit } from '@company-manager/contract';
import { View } from 'react-native';
import { useRouteList, useRouteMutation, useRouteQuery } from '../../api/hooks';
import { usePermission } from '../../api/session-hooks';
import { ActionButton } from '../../components/action-button';
import { Button } from '../../components/button';
import { DetailHeader } from '../../components/detail-screen';
import { PagedRows } from '../../components/list/paged-rows';
import { DetailRow, ListRow } from '../../components/rows';
import { ScrollScreen } from '../../components/scroll-screen';
import { Section } from '../../components/section';
import { useAppNavigation } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { layout } from '../../theme';
import { HistorySection } from '../history/history-section';
import { PersonLinkRow } from '../people/person-link-row';
import { UnsentSaleRows } from '../sales/unsent-sale-rows';
import { StockDocRow } from '../stock-docs/stock-doc-row';
import { getPosStatus } from './pos-status';

function PosSummary({ pos }: { pos: PosUnit }) {
  const navigation = useAppNavigation();
  const canCollect = usePermission('sales.record') && pos.active;
  const canOpenWarehouse = usePermission('stock.read');
  return (
    <>
      <DetailHeader title={pos.name} caption={pos.branchName} status={getPosStatus(pos)} />
      <DetailRow
        label="Warehouse"
        value={pos.warehouseName}
        onPress={canOpenWarehouse ? () => navigation.push('WarehouseDetail', { id: pos.warehouseId }) : undefined}
      />
      {pos.sellers.map(({ id, name }) => (
        <PersonLinkRow key={id} label="Seller" id={id} name={name} />
      ))}
      {canCollect && (
        <ListRow
          icon="cash-plus"
          title="Collect payment"
          onPress={() => navigation.push('CollectPayment', { posId: pos.id })}
        />
      )}
      <ListRow
        icon="calendar-today"
        title="Daily summary"
        onPress={() => navigation.push('DailySummary', { posId: pos.id })}
      />
    </>
  );
}

function ManagementActions({ pos }: { pos: PosUnit }) {
  const navigation = useAppNavigation();
  const updatePosUnit = useRouteMutation('updatePosUnit');
  const setActive = (active: boolean) => updatePosUnit.mutateAsync({ params: { id: pos.id }, body: { active } });
  return (
    <View style={layout.paddedStack}>
      <Button label="Edit name and sellers" variant="secondary" onPress={() => navigation.push('PosForm', { pos })} />
      {pos.active ? (
        <ActionButton
          label="Deactivate"
          variant="destructive"
          confirmation={{
            title: `Deactivate ${pos.name}?`,
            message: 'No one can sell here until you activate it again. Unsent sales still arrive, marked for review.',
            confirmLabel: 'Deactivate',
          }}
          onPress={() => setActive(false)}
        />
      ) : (
        <ActionButton label="Activate" variant="secondary" onPress={() => setActive(true)} />
      )}
    </View>
  );
}

/** Unlike other detail screens it renders without its record, so that unsent sales are visible offline. */
export function PosDetailScreen({ route: { params } }: ScreenProps<'PosDetail'>) {
  const posId = params.id;
  const navigation = useAppNavigation();
  const canManage = usePermission('stock.manage');
  const { data: pos } = useRouteQuery('getPosUnit', { params });
  const salesQuery = useRouteList('listStockDocs', { query: { posId, limit: 10 } });
  return (
    <ScrollScreen>
      {pos && <PosSummary pos={pos} />}
      <Section
        title="Sales history"
        action={{ label: 'Search', onPress: () => navigation.push('SaleList', { posId }) }}
      >
        <UnsentSaleRows posId={posId} storedDocs={salesQuery.data} />
        <PagedRows
          query={salesQuery}
          emptyMessage="No posted sales yet"
          renderItem={(doc) => <StockDocRow key={doc.id} doc={doc} />}
        />
      </Section>
      {pos && canManage && <ManagementActions pos={pos} />}
      {pos && <HistorySection entity="pos_units" id={posId} />}
    </ScrollScreen>
  );
}
