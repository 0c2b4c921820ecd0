import { expect, test } from 'vitest';
import { createTestCompany } from '../../../factories/companies.ts';
import { getClosingBalances, setFinancialMode } from '../../../factories/ledger.ts';
import { buildCashSale, createTestShop } from '../../../factories/trade.ts';
import { setUpTestServer } from '../../../support/test-server.ts';

const server = setUpTestServer();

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

test('the preview lists the opening lines before the chart of accounts exists', async () => {
  const { owner } = await createTestShop(server, { qty: 10, unitCostMinor: 400 });

  const { entries } = await owner.callRoute('previewOpeningEntries');

  expect(entries).toMatchObject([
    {
      branchName: 'North',
      lines: [
        { accountName: 'Inventory', debitMinor: 4000 },
        { accountName: 'Payable', creditMinor: 4000 },
      ],
    },
  ]);
});

test('after activation on a day with activity, the ledger is complete from the next day', async () => {
  const { owner } = await createTestShop(server);

  expect(await setFinancialMode(owner, true)).toMatchObject({ ledgerCompleteFrom: '2026-03-16' });
});

test('activation while sales are being posted leaves reconciliation exact', async () => {
  const { owner, pos, product } = await createTestShop(server, { qty: 10_000 });
  let isSelling = true;
  async function sellContinuously() {
    while (isSelling) {
      await owner.callRoute('createSale', buildCashSale({ pos, product }));
    }
  }
  const sellers = Array.from({ length: 4 }, sellContinuously);

  const results = [];
  for (let round = 0; round < 5; round++) {
    await setFinancialMode(owner, false);
    await owner.callRoute('createSale', buildCashSale({ pos, product }));
    await setFinancialMode(owner, true);
    await owner.callRoute('createSale', buildCashSale({ pos, product }));
    results.push((await owner.callRoute('getReconciliation')).isReconciled);
  }
  isSelling = false;
  await Promise.all(sellers);

  expect(results).toEqual([true, true, true, true, true]);
});
