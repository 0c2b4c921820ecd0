import type { SellerPos } from '@company-manager/contract';
import { sumQty } from '@company-manager/domain';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { usePagedQuery, type PagedQuery } from '../../api/hooks';
import { useMembership } from '../../api/session-hooks';
import type { PickerSource } from '../../components/picker/picker-source';
import { useFormatters } from '../../formatting/use-formatters';
import { useQueuedCommands } from '../../offline/hooks';
import {
  listProductsByIds,
  searchCustomers,
  searchProducts,
  type CachedCustomer,
  type CachedProduct,
  type ProductScope,
} from '../../offline/sale-data-queries';
import { useServices } from '../../services/context';
import { priceCart, type PricedCart } from './cart';
import { useCart, useCartStore } from './cart-provider';
import type { Receipt } from './receipt';

/** The `localData` of a queued sale. */
export interface QueuedSaleData {
  posId: string;
  warehouseId: string;
  receipt: Receipt;
}

export const cachedCustomerSource: PickerSource<CachedCustomer> = {
  noun: 'customer',
  queryKey: ['cachedCustomers'],
  fetchPage: ({ database }, { search, cursor }) => searchCustomers(database, search, cursor),
  getSubtitle: (customer) => customer.phone,
  creation: {
    permission: 'customers.add',
    routeName: 'createContact',
    openForm: (navigation) => navigation.push('ContactForm', { type: 'customer' }),
  },
};

function useCacheChangeCount(): number {
  return useStore(useServices().saleDataCache.store, (state) => state.changeCount);
}

export function useProductScope({ warehouseId }: SellerPos): ProductScope {
  const { memberId } = useMembership();
  const customerId = useCart((state) => state.customer?.id ?? null);
  const agentId = useCart((state) => state.agent?.id ?? memberId);
  return useMemo(() => ({ warehouseId, customerId, agentId }), [warehouseId, customerId, agentId]);
}

export function useCachedProducts(scope: ProductScope, search: string): PagedQuery<CachedProduct> {
  const { database } = useServices();
  const query = usePagedQuery(['cachedProducts', scope, search], (cursor) =>
    searchProducts(database, scope, search, cursor),
  );
  const changeCount = useCacheChangeCount();
  const { refetch } = query;
  // A refetch keeps the loaded pages and the scroll position, which a new query key would not.
  useEffect(() => void refetch(), [refetch, changeCount]);
  return query;
}

/** Prices the cart, and reloads its products when the customer, the agent or the cache changes. */
export function usePricedCart(pos: SellerPos): PricedCart {
  const { database } = useServices();
  const { pricesIncludeTax } = useMembership().company;
  const { getToday } = useFormatters();
  const store = useCartStore();
  const lines = useCart((state) => state.lines);
  const scope = useProductScope(pos);
  const changeCount = useCacheChangeCount();

  useEffect(() => {
    const { lines: currentLines, updateLine } = store.getState();
    const productIds = currentLines.map((line) => line.product.id);
    void listProductsByIds(database, scope, productIds).then((products) =>
      products.forEach((product) => updateLine(product.id, { product })),
    );
  }, [database, store, scope, changeCount]);

  return priceCart(lines, { ...scope, date: getToday() }, pricesIncludeTax);
}

export function useUnsentSales(): (QueuedSaleData & { rejectionMessage: string | null })[] {
  const commands = useQueuedCommands();
  return useMemo(
    () =>
      commands
        .filter((command) => command.routeName === 'createSale')
        .map(({ localData, rejectionMessage }) => ({ ...(localData as QueuedSaleData), rejectionMessage })),
    [commands],
  );
}

/** Returns, by product id, the quantity that has left the warehouse in sales that the server does not have yet. */
export function useUnsentQuantities(warehouseId: string): Map<string, number> {
  const unsentSales = useUnsentSales();
  return useMemo(() => {
    const qtyByProductId = new Map<string, number>();
    for (const { productId, qty } of unsentSales
      .filter((sale) => sale.warehouseId === warehouseId)
      .flatMap((sale) => sale.receipt.lines)) {
      qtyByProductId.set(productId, sumQty([qtyByProductId.get(productId) ?? 0, qty]));
    }
    return qtyByProductId;
  }, [unsentSales, warehouseId]);
}
