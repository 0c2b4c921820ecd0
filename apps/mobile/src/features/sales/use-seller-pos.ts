import type { SellerPos } from '@company-manager/contract';
import { useStore } from 'zustand';
import { useMembership } from '../../api/session-hooks';
import { useServices } from '../../services/context';
import { useCart } from './cart-provider';

const NO_POS_UNITS: SellerPos[] = [];

/** Returns the POS units where the viewer can sell, and the one in use. */
export function useSellerPos(): { posUnits: SellerPos[]; pos: SellerPos | undefined; isCacheReady: boolean } {
  const { memberId } = useMembership();
  const { store } = useServices().saleDataCache;
  const isCacheReady = useStore(store, (state) => state.memberId === memberId && state.completedGeneration > 0);
  const posUnits = useStore(store, (state) => (isCacheReady ? state.posUnits : NO_POS_UNITS));
  const posId = useCart((state) => state.posId);
  const pos = posUnits.find(({ id }) => id === posId) ?? posUnits.find(({ isAssigned }) => isAssigned) ?? posUnits[0];
  return { posUnits, pos, isCacheReady };
}
