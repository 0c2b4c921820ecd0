import { type Product } from '@company-manager/contract';
import { View } from 'react-native';
import { useRouteList, useRouteMutation, useRouteQuery } from '../../api/hooks';
import { useMembership, usePermission } from '../../api/session-hooks';
import { ArchiveButton } from '../../components/archive-button';
import { getArchiveStatus } from '../../components/archive-status';
import { Button } from '../../components/button';
import { DetailHeader, DetailScreen } from '../../components/detail-screen';
import { PagedRows } from '../../components/list/paged-rows';
import { DetailRow, ListRow } from '../../components/rows';
import { Section } from '../../components/section';
import { formatUnit, joinDetails } from '../../formatting/text';
import { useFormatters } from '../../formatting/use-formatters';
import { useAppNavigation } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { layout } from '../../theme';
import { HistorySection } from '../history/history-section';
import { PriceRuleSection } from './price-rule-section';

function StockSection({ product }: { product: Product }) {
  const navigation = useAppNavigation();
  const { formatMoney, formatQty } = useFormatters();
  return (
    <Section
      title="Stock"
      action={{ label: 'Movements', onPress: () => navigation.push('StockMovements', { product }) }}
    >
      <PagedRows
        query={useRouteList('listStockLevels', { query: { productId: product.id, limit: 10 } })}
        emptyMessage="No stock yet."
        renderItem={({ warehouseId, warehouseName, qty, valueMinor }) => (
          <ListRow
            key={warehouseId}
            title={warehouseName}
            subtitle={joinDetails(formatUnit(product.unit), `Worth ${formatMoney(valueMinor)}`)}
            value={formatQty(qty)}
            onPress={() => navigation.push('StockMovements', { product, warehouseId })}
          />
        )}
      />
    </Section>
  );
}

function BomSection({ product }: { product: Product }) {
  const navigation = useAppNavigation();
  const { formatQty } = useFormatters();
  const canManage = usePermission('catalogue.manage');
  const { data: bom } = useRouteQuery('getBom', { params: { id: product.id } });
  if (!bom) {
    return null;
  }
  const openEditor = () => navigation.push('BomForm', { product, bom });
  if (!product.isManufactured) {
    return (
      canManage && (
        <Section>
          <ListRow icon="factory" title="Make this from components" onPress={openEditor} />
        </Section>
      )
    );
  }
  return (
    <Section
      title={`Components per ${product.unit}`}
      action={canManage ? { label: 'Edit components', onPress: openEditor } : undefined}
    >
      {bom.lines.map(({ componentId: id, name, sku, qty, unit }) => (
        <ListRow
          key={id}
          title={name}
          subtitle={joinDetails(sku, formatUnit(unit))}
          value={formatQty(qty)}
          onPress={() => navigation.push('ProductDetail', { id })}
        />
      ))}
    </Section>
  );
}

export function ProductDetailScreen({ route: { params } }: ScreenProps<'ProductDetail'>) {
  const navigation = useAppNavigation();
  const { formatMoney, formatQty } = useFormatters();
  const { pricesIncludeTax } = useMembership().company;
  const canManage = usePermission('catalogue.manage');
  const updateProduct = useRouteMutation('updateProduct');

  return (
    <DetailScreen query={useRouteQuery('getProduct', { params })}>
      {(product) => (
        <>
          <DetailHeader
            title={product.name}
            figure={formatMoney(product.basePriceMinor)}
            caption={`Per ${product.unit}, ${pricesIncludeTax ? 'including' : 'excluding'} tax`}
            status={getArchiveStatus(product)}
          />
          <DetailRow label="SKU" value={product.sku} />
          <DetailRow label="Barcode" value={product.barcode} />
          <DetailRow label="Usual cost" value={formatMoney(product.costMinor)} />
          <DetailRow label="Tax rate" value={`${formatQty(product.taxRatePercent)}%`} />
          <StockSection product={product} />
          <PriceRuleSection title="Price rules" productId={product.id} />
          <BomSection product={product} />
          {canManage && (
            <View style={layout.paddedStack}>
              <Button
                label="Edit product"
                variant="secondary"
                onPress={() => navigation.push('ProductForm', { product })}
              />
              <ArchiveButton
                record={product}
                consequence="It can no longer be sold. Its stock and history stay."
                onChange={(archived) => updateProduct.mutateAsync({ params, body: { archived } })}
              />
            </View>
          )}
          <HistorySection entity="products" id={product.id} />
        </>
      )}
    </DetailScreen>
  );
}
