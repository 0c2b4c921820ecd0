import type { SellerPos } from '@company-manager/contract';
import { createContext, use, useEffect, useState, type PropsWithChildren } from 'react';
import { useStore, type StoreApi } from 'zustand';
import { useMembership } from '../../api/session-hooks';
import { useServices } from '../../services/context';
import { createCartStore, type CartState } from './cart';

const LAST_POS_SETTING = 'lastPosId';
const NO_POS_UNITS: SellerPos[] = [];

const CartContext = createContext<StoreApi<CartState> | null>(null);

/** Shares the cart between the Sale and Checkout screens, and remembers its POS across restarts. */
export function CartProvider({ children }: PropsWithChildren) {
  const { database } = useServices();
  const [store] = useState(createCartStore);

  useEffect(() => {
    void database.getSetting<string>(LAST_POS_SETTING).then((posId) => posId && store.setState({ posId }));
    return store.subscribe(
      ({ posId }, previous) => posId !== previous.posId && void database.setSetting(LAST_POS_SETTING, posId),
    );
  }, [database, store]);

  return <CartContext value={store}>{children}</CartContext>;
}

export function useCartStore(): StoreApi<CartState> {
  const store = use(CartContext);
  if (!store) {
    throw new Error('useCartStore requires a CartProvider');
  }
  return store;
}

export function useCart<Value>(selectValue: (state: CartState) => Value): Value {
  return useStore(useCartStore(), selectValue);
}

/** Returns the POS units where the viewer can sell, and the one in use. */
export function useSellerPos(): { posUnits: SellerPos[]; pos: SellerPos | undefined; isCacheReady: boolean } {
  const { memberId } = useMembership();
  const { store } = useServices().saleDataCache;
  const isCacheReady = useStore(store, (state) => state.memberId === memberId && state.completedGeneration > 0);
  const posUnits = useStore(store, (state) => (isCacheReady ? state.posUnits : NO_POS_UNITS));
  const posId = useCart((state) => state.posId);
  return { posUnits, pos: posUnits.find(({ id }) => id === posId) ?? posUnits[0], isCacheReady };
}
