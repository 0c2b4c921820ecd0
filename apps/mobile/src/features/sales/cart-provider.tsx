import { createContext, use, useEffect, useState, type PropsWithChildren } from 'react';
import { useStore, type StoreApi } from 'zustand';
import { useServices } from '../../services/context';
import { createCartStore, type CartState } from './cart';

const LAST_POS_SETTING = 'lastPosId';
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
