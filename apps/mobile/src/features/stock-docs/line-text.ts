import type { StockDocLine } from '@company-manager/contract';
import { formatUnit, joinDetails, PRICE_SOURCE_LABELS } from '../../formatting/text';
import type { Formatters } from '../../formatting/use-formatters';

export type DescribedLine = Pick<
  StockDocLine,
  | 'productName'
  | 'qty'
  | 'unit'
  | 'unitPriceMinor'
  | 'priceSource'
  | 'discountPercent'
  | 'taxRatePercent'
  | 'totalMinor'
>;

/** Returns text such as `2 × €8.00 per kg · Customer price · 10% off · plus 7% tax`. */
export function describeLine(
  line: DescribedLine,
  { pricesIncludeTax }: { pricesIncludeTax: boolean },
  { formatMoney, formatQty }: Formatters,
): string {
  const qtyText = formatQty(line.qty);
  return joinDetails(
    line.unitPriceMinor === null
      ? joinDetails(`Quantity: ${qtyText}`, formatUnit(line.unit))
      : `${qtyText} × ${formatMoney(line.unitPriceMinor)} per ${line.unit}`,
    line.priceSource && PRICE_SOURCE_LABELS[line.priceSource],
    line.discountPercent > 0 && `${formatQty(line.discountPercent)}% off`,
    !pricesIncludeTax && line.taxRatePercent > 0 && `plus ${formatQty(line.taxRatePercent)}% tax`,
  );
}
