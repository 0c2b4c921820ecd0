import type { ProductMovement } from '@company-manager/contract';
import { useRouteList } from '../../api/hooks';
import { DetailHeader } from '../../components/detail-screen';
import { ListScreen } from '../../components/list/list-screen';
import { ListRow } from '../../components/rows';
import { formatUnit, joinDetails } from '../../formatting/text';
import { useFormatters } from '../../formatting/use-formatters';
import { useAppNavigation } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { useExportButton } from '../spreadsheets/use-export-button';
import { getDocTitle } from '../stock-docs/doc-text';

function getMovementTitle({ event, docType, docNumber }: ProductMovement): string {
  const docTitle = getDocTitle({ type: docType, number: docNumber });
  return event === 'void' ? `Void: ${docTitle}` : docTitle;
}

export function StockMovementsScreen({ route }: ScreenProps<'StockMovements'>) {
  const { product, warehouseId } = route.params;
  const navigation = useAppNavigation();
  const { formatDate, formatMoney, formatQty } = useFormatters();
  useExportButton('stock_movements', { productId: product.id, warehouseId });

  return (
    <ListScreen
      noun="movement"
      icon="swap-vertical"
      emptyMessage="Every purchase, sale and stock operation of this product appears here."
      query={useRouteList('listStockMovements', { params: { id: product.id }, query: { warehouseId } })}
      header={<DetailHeader title={product.name} caption={joinDetails(product.sku, formatUnit(product.unit))} />}
      renderItem={(movement) => (
        <ListRow
          title={getMovementTitle(movement)}
          subtitle={joinDetails(
            formatDate(movement.date),
            movement.warehouseName,
            `Worth ${formatMoney(Math.abs(movement.valueMinor))}`,
          )}
          value={`${movement.qty > 0 ? '+' : ''}${formatQty(movement.qty)}`}
          onPress={() => navigation.push('StockDocDetail', { id: movement.docId })}
        />
      )}
    />
  );
}
