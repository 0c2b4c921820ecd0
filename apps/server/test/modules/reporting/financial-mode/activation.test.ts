import { expect, test } from 'vitest';
import { createTestCompany } from '../../../factories/companies.ts';
import { getClosingBalances } from '../../../factories/ledger.ts';
import { buildCashSale, createTestShop } from '../../../factories/trade.ts';
import { setUpTestServer } from '../../../support/test-server.ts';

const server = setUpTestServer();

function setFinancialMode(client, financialMode) {
  return client.callRoute('setFinancialMode', { body: { financialMode } });
}

test('activation in an empty company posts nothing', async () => {
  const { owner } = await createTestCompany(server);

  await setFinancialMode(owner, true);

  expect((await owner.callRoute('listJournalEntries')).items).toEqual([]);
});

test('activation posts the existing balances against Opening equity', async () => {
  const { owner, pos, product } = await createTestShop(server, {
    qty: 10,
    unitCostMinor: 400,
    basePriceMinor: 1000,
    taxRatePercent: 10,
  });
  await owner.callRoute('createSale', buildCashSale({ pos, product, paidMinor: 1100 }));

  await setFinancialMode(owner, true);

  expect(await getClosingBalances(owner)).toEqual({
    cash: 1100,
    inventory: 3600,
    input_tax: 400,
    payable: -4400,
    output_tax: -100,
    opening_equity: -600,
  });
});

test('reactivation posts only what happened while the mode was off', async () => {
  const { owner, pos, product } = await createTestShop(server, {
    settings: { financialMode: true },
    qty: 10,
    unitCostMinor: 400,
    basePriceMinor: 1000,
  });
  await setFinancialMode(owner, false);
  await owner.callRoute('createSale', buildCashSale({ pos, product }));

  await setFinancialMode(owner, true);

  expect(await getClosingBalances(owner)).toEqual({
    cash: 1000,
    inventory: 3600,
    payable: -4000,
    opening_equity: -600,
  });
});
