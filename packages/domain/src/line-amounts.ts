import Big from 'big.js';
import { scaleMinor, sumMinor } from './money.ts';

export interface LinePricing {
  qty: number;
  unitPriceMinor: number;
  discountPercent: number;
  taxRatePercent: number;
}

export interface LineAmounts {
  netMinor: number;
  taxMinor: number;
  totalMinor: number;
}

export function calculateLineAmounts(line: LinePricing, pricesIncludeTax: boolean): LineAmounts {
  const amountMinor = scaleMinor(line.unitPriceMinor, new Big(100).minus(line.discountPercent).times(line.qty), 100);
  if (pricesIncludeTax) {
    const netMinor = scaleMinor(amountMinor, 100, new Big(100).plus(line.taxRatePercent));
    return { netMinor, taxMinor: amountMinor - netMinor, totalMinor: amountMinor };
  }
  const taxMinor = scaleMinor(amountMinor, line.taxRatePercent, 100);
  return { netMinor: amountMinor, taxMinor, totalMinor: amountMinor + taxMinor };
}

export function sumLineAmounts(lines: readonly LineAmounts[]): LineAmounts {
  return {
    netMinor: sumMinor(lines.map((line) => line.netMinor)),
    taxMinor: sumMinor(lines.map((line) => line.taxMinor)),
    totalMinor: sumMinor(lines.map((line) => line.totalMinor)),
  };
}
