import { expect, test } from 'vitest';
import { multiplyQty, parseQty, sumQty } from '../src/index.ts';

test('sums quantities without floating-point error', () => {
  expect(sumQty([0.1, 0.2])).toBe(0.3);
});

test.each([
  { qty: 0.0005, expectedQty: 0.0002 },
  { qty: 0.0007, expectedQty: 0.0004 },
])('rounds half of $qty half-even to $expectedQty', ({ qty, expectedQty }) => {
  expect(multiplyQty(qty, 0.5)).toBe(expectedQty);
});

test.each([
  ['1,5', 1.5],
  ['-.0001', -0.0001],
  ['0.00001', null],
  ['-', null],
])('parses %j as %s', (text, expectedQty) => {
  expect(parseQty(text)).toBe(expectedQty);
});
