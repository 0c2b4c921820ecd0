import { INITIAL_TENDER, settleTender, suggestCashAmounts } from '../../../src/features/sales/settlement';

test.each([
  { tender: {}, expected: { payments: [{ method: 'cash', amountMinor: 1000 }], changeMinor: 0 } },
  { tender: { cash: 400 }, expected: { payments: [{ method: 'cash', amountMinor: 400 }], unpaidMinor: 600 } },
  { tender: { mode: 'bank' }, expected: { payments: [{ method: 'bank', amountMinor: 1000 }] } },
  {
    tender: { mode: 'split', card: 1001 },
    expected: { problem: 'Card and bank payments cannot be more than the total.' },
  },
  { tender: { cash: Number.NaN }, expected: { problem: 'Enter a valid amount.' } },
])('settles 1000 with the tender $tender', ({ tender, expected }) => {
  expect(settleTender({ ...INITIAL_TENDER, ...tender }, 1000, true)).toMatchObject(expected);
});

test.each([
  { totalMinor: 3490, expected: [3500, 4000, 5000] },
  { totalMinor: 9870, expected: [10_000] },
  { totalMinor: 5000, expected: [] },
  { totalMinor: 3, expected: [5, 10, 50] },
  { totalMinor: 0, expected: [] },
])('suggests the cash amounts $expected for $totalMinor', ({ totalMinor, expected }) => {
  expect(suggestCashAmounts(totalMinor)).toEqual(expected);
});
