import type { SellerPos } from '@company-manager/contract';
import { resolvePrice, sumQty, type PriceCriteria } from '@company-manager/domain';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { usePermission } from '../../api/session-hooks';
import { Icon } from '../../components/icon';
import { EmptyList } from '../../components/list/empty-list';
import { PagedList } from '../../components/list/paged-list';
import { ListRow } from '../../components/rows';
import { EmptyState } from '../../components/states';
import type { Status } from '../../components/status-chip';
import { joinDetails, PRICE_SOURCE_LABELS } from '../../formatting/text';
import { useFormatters } from '../../formatting/use-formatters';
import { useAppNavigation } from '../../navigation/hooks';
import type { CachedProduct } from '../../offline/sale-data-queries';
import { useServices } from '../../services/context';
import { CORNER_RADIUS, spacing, useAppTheme } from '../../theme';
import { useImportAction } from '../spreadsheets/use-import-action';
import { useCart } from './cart-provider';
import { useCachedProducts, useProductScope, useUnsentQuantities } from './queries';

function getStockWarning(availableQty: number, cartQty: number): Status | undefined {
  if (availableQty <= 0) {
    return { label: 'Out of stock', tone: 'error' };
  }
  return cartQty > availableQty ? { label: 'Low stock', tone: 'warning' } : undefined;
}

function CartBadge({ qty }: { qty: number }) {
  const { colors } = useAppTheme();
  const { formatQty } = useFormatters();
  return (
    <View style={[styles.badge, { backgroundColor: qty > 0 ? colors.primary : colors.primaryContainer }]}>
      {qty > 0 ? (
        <Text variant="titleMedium" style={{ color: colors.onPrimary }}>
          {formatQty(qty)}
        </Text>
      ) : (
        <Icon name="plus" color={colors.primary} />
      )}
    </View>
  );
}

// Only the row subscribes to the cart, so adding a line does not render the list again.
function ProductRow({
  product,
  criteria,
  unsentQty,
}: {
  product: CachedProduct;
  criteria: PriceCriteria;
  unsentQty: number;
}) {
  const { haptics } = useServices().adapters;
  const { formatMoney, formatQty } = useFormatters();
  const cartQty = useCart((state) => state.lines.find((line) => line.product.id === product.id)?.qty ?? 0);
  const addProduct = useCart((state) => state.addProduct);
  const { unitPriceMinor, priceSource } = resolvePrice(product, criteria);
  const availableQty = sumQty([product.stockQty, -unsentQty]);

  function addToCart() {
    haptics.signalSelection();
    addProduct(product);
  }

  return (
    <ListRow
      leading={<CartBadge qty={cartQty} />}
      title={product.name}
      subtitle={joinDetails(
        product.sku,
        `${formatQty(Math.max(availableQty, 0))} in stock`,
        priceSource !== 'base' && PRICE_SOURCE_LABELS[priceSource],
      )}
      value={formatMoney(unitPriceMinor)}
      status={getStockWarning(availableQty, cartQty)}
      onPress={addToCart}
    />
  );
}

function EmptyCatalogue() {
  const navigation = useAppNavigation();
  const canCreate = usePermission('products.add');
  return (
    <EmptyList
      noun="product"
      icon="tag-outline"
      emptyMessage={canCreate ? undefined : 'Ask your manager to add some.'}
      onCreate={canCreate ? () => navigation.navigate('ProductForm') : undefined}
      onImport={useImportAction('products')}
    />
  );
}

export function ProductList({ pos, search }: { pos: SellerPos; search: string }) {
  const { synchroniser } = useServices();
  const scope = useProductScope(pos);
  const criteria = { ...scope, date: useFormatters().getToday() };
  const unsentQuantities = useUnsentQuantities(pos.warehouseId);
  return (
    <PagedList
      query={useCachedProducts(scope, search)}
      onRefresh={() => synchroniser.synchroniseNow()}
      emptyState={search ? <EmptyState icon="magnify" title="No matching products" /> : <EmptyCatalogue />}
      renderItem={(product) => (
        <ProductRow product={product} criteria={criteria} unsentQty={unsentQuantities.get(product.id) ?? 0} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 40,
    minHeight: 40,
    paddingHorizontal: spacing.xs,
    borderRadius: CORNER_RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
