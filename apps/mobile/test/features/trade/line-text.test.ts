import { describeLine } from '../../../src/features/stock-docs/line-text';

const formatters = { formatMoney: String, formatQty: String };

test.each([
  { pricesIncludeTax: false, taxRatePercent: 7, expected: '2 × 800 per kg · plus 7% tax' },
  { pricesIncludeTax: false, taxRatePercent: 0, expected: '2 × 800 per kg' },
  { pricesIncludeTax: true, taxRatePercent: 7, expected: '2 × 800 per kg' },
])(
  'pricesIncludeTax $pricesIncludeTax and taxRatePercent $taxRatePercent give $expected',
  ({ pricesIncludeTax, taxRatePercent, expected }) => {
    const line = { qty: 2, unit: 'kg', unitPriceMinor: 800, priceSource: null, discountPercent: 0, taxRatePercent };

    expect(describeLine(line, { pricesIncludeTax }, formatters)).toBe(expected);
  },
);
