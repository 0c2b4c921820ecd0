import { expect, test } from 'vitest';
import { resolvePrice } from '../src/index.ts';

function resolveWithRules(rules) {
  const defaults = { scope: 'customer', scopeId: 'customer-1', validFrom: '2026-01-01', validTo: null };
  const priceRules = rules.map((rule, sequenceNumber) => ({ ...defaults, sequenceNumber, ...rule }));
  return resolvePrice(
    { basePriceMinor: 1000, priceRules },
    { date: '2026-03-15', customerId: 'customer-1', agentId: 'agent-1' },
  );
}

test('a customer rule precedes an agent rule', () => {
  const rules = [{ priceMinor: 800 }, { scope: 'agent', scopeId: 'agent-1', priceMinor: 700 }];

  expect(resolveWithRules(rules)).toEqual({ unitPriceMinor: 800, priceSource: 'customer' });
});

test('an agent rule precedes the base price', () => {
  expect(resolveWithRules([{ scope: 'agent', scopeId: 'agent-1', priceMinor: 700 }])).toEqual({
    unitPriceMinor: 700,
    priceSource: 'agent',
  });
});

test.each([
  [{ validTo: '2026-03-15' }, 'customer'],
  [{ validTo: '2026-03-14' }, 'base'],
  [{ validFrom: '2026-03-16' }, 'base'],
  [{ scopeId: 'customer-2' }, 'base'],
])('on 2026-03-15 a rule with %j gives the %s price', (terms, expectedSource) => {
  expect(resolveWithRules([{ priceMinor: 800, ...terms }]).priceSource).toBe(expectedSource);
});

test('the latest validFrom wins, then the newest rule', () => {
  const rules = [
    { validFrom: '2026-02-01', priceMinor: 1 },
    { validFrom: '2026-02-01', priceMinor: 2 },
    { validFrom: '2026-01-01', priceMinor: 3 },
  ];

  expect(resolveWithRules(rules).unitPriceMinor).toBe(2);
});
