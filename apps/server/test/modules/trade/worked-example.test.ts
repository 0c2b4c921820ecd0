import { beforeAll, beforeEach, expect, test } from 'vitest';
import { getClosingBalances } from '../../factories/ledger.ts';
import { getContactBalance } from '../../factories/trade.ts';
import { CLOSING_BALANCES } from '../../fixtures/worked-example-balances.ts';
import { runWorkedExample, WORKED_EXAMPLE_END_TIME } from '../../fixtures/worked-example.ts';
import { setUpTestServer } from '../../support/test-server.ts';

const server = setUpTestServer();
let example;

beforeAll(async () => {
  example = await runWorkedExample(server);
});
beforeEach(() => server.clock.setTime(WORKED_EXAMPLE_END_TIME));

test.each([
  ['openingStock', { costMinor: 11662 }],
  ['northPurchase', { totalMinor: 58670, taxMinor: 5268 }],
  ['manufacture', { costMinor: 11826 }],
  ['lunaSale', { totalMinor: 20904, taxMinor: 2222, costMinor: 9431 }],
  ['splitSale', { totalMinor: 6733, taxMinor: 806, costMinor: 2502 }],
  ['cashSale', { totalMinor: 4748, taxMinor: 311, costMinor: 2479 }],
  ['southPurchase', { totalMinor: 12887, taxMinor: 843 }],
  ['heldSale', { status: 'draft', reviewReasons: ['insufficient_stock'] }],
  ['secondTransfer', { costMinor: 1690 }],
  ['queuedSale', { totalMinor: 18130, taxMinor: 2895, costMinor: 4730 }],
  ['saleReturn', { totalMinor: 6329, taxMinor: 658, costMinor: 2907 }],
  ['purchaseReturn', { totalMinor: 5944, taxMinor: 389, costMinor: 5455 }],
])('%s has %o', (docName, expectedFields) => {
  expect(example.docs[docName]).toMatchObject(expectedFields);
});

test.each([
  ['post', 'firstTransfer', 'beans', 15248],
  ['post', 'firstTransfer', 'gift', 5406],
  ['post', 'loss', 'beans', -355],
  ['post', 'gain', 'tin', 273],
  ['void', 'cashSale', 'beans', 2479],
  ['void', 'southPurchase', 'beans', -12044],
])('the %s event of %s moves %s worth %i', async (event, docName, productName, valueMinor) => {
  const { items } = await example.owner.callRoute('listStockMovements', { params: { id: example[productName].id } });

  expect(items).toContainEqual(expect.objectContaining({ docId: example.docs[docName].id, event, valueMinor }));
});

test.each(['north', 'south'])('the ledger of %s has its closing balances', async (posName) => {
  const balances = await getClosingBalances(example.owner, { branch: example[posName].branchId });

  expect(balances).toEqual(CLOSING_BALANCES[posName]);
});

test.each([
  ['north', { BEANS: [18.075, 17925], GIFT: [9, 3041], TIN: [118, 10048] }],
  ['south', { BEANS: [13.5417, 13405], GIFT: [4, 1352] }],
])('the warehouse of %s has its closing quantities and values', async (posName, expectedLevels) => {
  const { items } = await example.owner.callRoute('listStockLevels', {
    query: { warehouseId: example[posName].warehouseId },
  });

  expect(Object.fromEntries(items.map((level) => [level.sku, [level.qty, level.valueMinor]]))).toEqual(expectedLevels);
});

test.each([
  ['luna', 1548],
  ['andes', 7726],
])('the balance of %s is %i', async (contactName, expectedBalanceMinor) => {
  expect(await getContactBalance(example.owner, example[contactName].id)).toBe(expectedBalanceMinor);
});

test('activation after the month in operational mode derives the balances that live posting gives', async () => {
  const { owner, north } = await runWorkedExample(server, { financialMode: false });
  const { receivable, inventory, input_tax, inter_branch, payable, output_tax } = CLOSING_BALANCES.north;

  await owner.callRoute('setFinancialMode', { body: { financialMode: true } });

  expect(await getClosingBalances(owner, { branch: north.branchId })).toMatchObject({
    receivable,
    inventory,
    input_tax,
    inter_branch,
    payable,
    output_tax,
  });
});
