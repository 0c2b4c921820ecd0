import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { createTestCompany } from '../../../factories/companies.ts';
import { postManualEntry } from '../../../factories/ledger.ts';
import { runWorkedExample, WORKED_EXAMPLE_END_TIME } from '../../../fixtures/worked-example.ts';
import { setUpTestServer } from '../../../support/test-server.ts';

const server = setUpTestServer();

describe('in the worked example', () => {
  let owner;

  beforeAll(async () => {
    ({ owner } = await runWorkedExample(server));
  });
  beforeEach(() => server.clock.setTime(WORKED_EXAMPLE_END_TIME));

  test('the balance sheet includes current earnings in equity', async () => {
    expect(await owner.callRoute('getBalanceSheet')).toMatchObject({
      assets: { totalMinor: 243561 },
      liabilities: { totalMinor: 36816 },
      equity: { totalMinor: 206745 },
      currentEarningsMinor: -9427,
    });
  });

  test("the aggregated statements show each branch's profit and their sum", async () => {
    expect(await owner.callRoute('getAggregatedStatements')).toMatchObject({
      branches: [
        { branchName: 'North', profitAndLoss: { profitMinor: 6823 } },
        { branchName: 'South', profitAndLoss: { profitMinor: -16250 } },
      ],
      total: { profitAndLoss: { profitMinor: -9427 } },
    });
  });

  test('profit and loss covers only its period', async () => {
    expect(await owner.callRoute('getProfitAndLoss', { query: { from: '2026-03-31' } })).toMatchObject({
      income: { accounts: [] },
      expenses: { accounts: [{ systemKey: 'wages', amountMinor: 29825 }] },
    });
  });

  test('the cash flow groups movements by source type', async () => {
    expect(await owner.callRoute('getCashFlow', { query: { from: '2026-03-02' } })).toMatchObject({
      openingMinor: 200000,
      flows: [
        { sourceType: 'sale', netMinor: 21481 },
        { sourceType: 'payment', inflowMinor: 25630, outflowMinor: 49748 },
        { sourceType: 'compensation', netMinor: -6000 },
      ],
      closingMinor: 191363,
    });
  });

  test('the tax summary subtracts input tax from output tax', async () => {
    expect(await owner.callRoute('getTaxSummary')).toMatchObject({
      accounts: [
        { systemKey: 'input_tax', closingMinor: 4879 },
        { systemKey: 'output_tax', closingMinor: 5265 },
      ],
      netTaxMinor: 386,
    });
  });

  test.each([
    ['customer', 'Luna', 1548],
    ['supplier', 'Andes', 7726],
  ])('%s ageing lists %s', async (contactType, contactName, balanceMinor) => {
    const { items } = await owner.callRoute('getAgeingReport', { query: { contactType } });

    expect(items).toMatchObject([{ contactName, balanceMinor }]);
  });
});

test('earnings before the fiscal year start are retained earnings', async () => {
  const { owner } = await createTestCompany(server, { financialMode: true, fiscalStart: '2020-03-01' });
  await postManualEntry(owner, { debit: 'Rent', date: '2026-02-28', amountMinor: 10 });
  await postManualEntry(owner, { debit: 'Rent', date: '2026-03-01', amountMinor: 100 });

  expect(await owner.callRoute('getBalanceSheet')).toMatchObject({
    retainedEarningsMinor: -10,
    currentEarningsMinor: -100,
  });
});

test("a tax payment lowers the amount owed and not the period's tax", async () => {
  const { owner } = await createTestCompany(server, { financialMode: true });
  await postManualEntry(owner, { debit: 'Output tax', credit: 'Bank', amountMinor: 100 });

  expect(await owner.callRoute('getTaxSummary')).toMatchObject({ netTaxMinor: 0, owedMinor: -100 });
});
