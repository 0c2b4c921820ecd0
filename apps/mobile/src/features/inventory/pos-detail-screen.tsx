import { useRouteList, useRouteQuery } from '../../api/hooks';
import { usePermission } from '../../api/session-hooks';
import { DetailHeader } from '../../components/detail-screen';
import { PagedList } from '../../components/list/paged-list';
import { DetailRow } from '../../components/rows';
import { Section } from '../../components/section';
import { EmptyState } from '../../components/states';
import { useAppNavigation } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { UnsentSaleRows } from '../sales/unsent-sale-rows';
import { StockDocRow } from '../stock-docs/stock-doc-row';

/** Renders nothing until the POS is loaded, so that unsent sales are visible offline without it. */
function PosSummary({ posId }: { posId: string }) {
  const navigation = useAppNavigation();
  const canOpenWarehouse = usePermission('stock.read');
  const { data: pos } = useRouteQuery('getPosUnit', { params: { id: posId } });
  return (
    pos && (
      <>
        <DetailHeader title={pos.name} caption={pos.branchName} />
        <DetailRow
          label="Warehouse"
          value={pos.warehouseName}
          onPress={canOpenWarehouse ? () => navigation.push('WarehouseDetail', { id: pos.warehouseId }) : undefined}
        />
      </>
    )
  );
}

export function PosDetailScreen({ route }: ScreenProps<'PosDetail'>) {
  const posId = route.params.id;
  const historyQuery = useRouteList('listStockDocs', { query: { posId } });
  return (
    <PagedList
      query={historyQuery}
      header={
        <>
          <PosSummary posId={posId} />
          <Section title="Sales history">
            <UnsentSaleRows posId={posId} storedDocs={historyQuery.data} />
          </Section>
        </>
      }
      emptyState={<EmptyState icon="receipt-text-outline" title="No posted sales yet" />}
      renderItem={(doc) => <StockDocRow doc={doc} />}
    />
  );
}
