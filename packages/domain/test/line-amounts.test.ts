import { expect, test } from 'vitest';
import { calculateLineAmounts } from '../src/index.ts';

test('adds tax to a price that excludes it', () => {
  const line = { qty: 40.25, unitPriceMinor: 1010, discountPercent: 0, taxRatePercent: 7 };

  expect(calculateLineAmounts(line, false)).toEqual({ netMinor: 40652, taxMinor: 2846, totalMinor: 43498 });
});

test('extracts tax from a discounted price that includes it', () => {
  const line = { qty: 7.125, unitPriceMinor: 1899, discountPercent: 12.5, taxRatePercent: 7 };

  expect(calculateLineAmounts(line, true)).toEqual({ netMinor: 11064, taxMinor: 775, totalMinor: 11839 });
});
