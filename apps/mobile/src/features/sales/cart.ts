import {
  calculateLineAmounts,
  resolvePrice,
  sumLineAmounts,
  sumQty,
  type LineAmounts,
  type LinePricing,
  type PriceCriteria,
  type PriceSource,
} from '@company-manager/domain';
import { createStore } from 'zustand';
import type { PickerItem } from '../../components/picker/picker-source';
import type { CachedProduct } from '../../offline/sale-data-queries';

export interface LineTerms {
  qty: number;
  discountPercent: number;
  /** A price typed by an Owner or manager. */
  manualPriceMinor: number | null;
}

interface CartLine extends LineTerms {
  product: CachedProduct;
}

export type PricedLine = CartLine &
  LinePricing &
  LineAmounts & { priceSource: PriceSource; productName: string; unit: string };

export interface PricedCart extends LineAmounts {
  lines: PricedLine[];
}

export interface CartState {
  /** The POS that the seller chose last, if any. */
  posId: string | null;
  customer: PickerItem | null;
  /** Null stands for the seller. */
  agent: PickerItem | null;
  lines: CartLine[];
  addProduct: (product: CachedProduct) => void;
  /** A quantity of zero or less removes the line. */
  updateLine: (productId: string, changes: Partial<CartLine>) => void;
  clearCart: () => void;
}

export function createCartStore() {
  return createStore<CartState>((setState, getState) => ({
    posId: null,
    customer: null,
    agent: null,
    lines: [],
    addProduct(product) {
      const { lines, updateLine } = getState();
      const existingLine = lines.find((line) => line.product.id === product.id);
      if (existingLine) {
        updateLine(product.id, { qty: sumQty([existingLine.qty, 1]) });
      } else {
        setState({ lines: [...lines, { product, qty: 1, discountPercent: 0, manualPriceMinor: null }] });
      }
    },
    updateLine(productId, changes) {
      const lines = getState().lines.map((line) => (line.product.id === productId ? { ...line, ...changes } : line));
      setState({ lines: lines.filter((line) => line.qty > 0) });
    },
    clearCart: () => setState({ lines: [], customer: null, agent: null }),
  }));
}

function priceLine(line: CartLine, criteria: PriceCriteria, pricesIncludeTax: boolean): PricedLine {
  const { product, manualPriceMinor } = line;
  const price =
    manualPriceMinor === null
      ? resolvePrice(product, criteria)
      : { unitPriceMinor: manualPriceMinor, priceSource: 'manual' as const };
  const pricing = { ...line, ...price, taxRatePercent: product.taxRatePercent };
  return {
    ...pricing,
    ...calculateLineAmounts(pricing, pricesIncludeTax),
    productName: product.name,
    unit: product.unit,
  };
}

export function priceCart(cartLines: CartLine[], criteria: PriceCriteria, pricesIncludeTax: boolean): PricedCart {
  const lines = cartLines.map((line) => priceLine(line, criteria, pricesIncludeTax));
  return { lines, ...sumLineAmounts(lines) };
}
