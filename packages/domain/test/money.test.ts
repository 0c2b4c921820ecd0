import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  AmountRangeError,
  createMoneyFormatter,
  formatMajorUnits,
  MAX_AMOUNT_MINOR,
  parseMoney,
  scaleMinor,
} from '../src/index.ts';

test.each([
  { amountMinor: 5, factor: 0.5, expectedMinor: 2 },
  { amountMinor: 7, factor: 0.5, expectedMinor: 4 },
  { amountMinor: -5, factor: 0.5, expectedMinor: -2 },
  { amountMinor: 100, factor: 1.015, expectedMinor: 102 },
])('rounds $amountMinor × $factor half-even to $expectedMinor', ({ amountMinor, factor, expectedMinor }) => {
  expect(scaleMinor(amountMinor, factor)).toBe(expectedMinor);
});

test('rejects a product above the maximum amount', () => {
  expect(() => scaleMinor(MAX_AMOUNT_MINOR, 2)).toThrow(AmountRangeError);
});

test.each([
  ['12,5', 'EUR', 1250],
  [' .99 ', 'EUR', 99],
  ['1200', 'JPY', 1200],
  ['1.234', 'KWD', 1234],
  ['1.25', 'MGA', 125],
  ['1,234', 'EUR', null],
  ['1,234.50', 'EUR', null],
  ['1.5', 'JPY', null],
  ['1e3', 'EUR', null],
  ['', 'EUR', null],
])('parses %j in %s as %s', (text, currency, expectedMinor) => {
  expect(parseMoney(text, currency)).toBe(expectedMinor);
});

test('parsing reverses formatting', () => {
  const amounts = fc.integer({ min: -MAX_AMOUNT_MINOR, max: MAX_AMOUNT_MINOR });
  fc.assert(
    fc.property(amounts, fc.constantFrom('JPY', 'EUR', 'KWD'), (amountMinor, currency) => {
      expect(parseMoney(formatMajorUnits(amountMinor, currency), currency)).toBe(amountMinor);
    }),
    { seed: 1 },
  );
});

test.each([
  ['JPY', '¥123,450'],
  ['EUR', '€1,234.50'],
  ['KWD', 'KWD\u00a0123.450'],
])('formats 123450 minor units of %s as %s', (currency, expectedText) => {
  expect(createMoneyFormatter(currency, 'en-US')(123450)).toBe(expectedText);
});
