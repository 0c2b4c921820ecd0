import { sumMinor } from '@company-manager/domain';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { createTestCompany } from '../../../factories/companies.ts';
import { postManualEntry } from '../../../factories/ledger.ts';
import { runWorkedExample, WORKED_EXAMPLE_END_TIME } from '../../../fixtures/worked-example.ts';
import { setUpTestServer } from '../../../support/test-server.ts';

const PAGE_SIZE = 3;

const server = setUpTestServer();

/** Returns the amounts of the lines on all pages. */
async function listLineAmounts(client, query) {
  const amounts = [];
  let cursor;
  do {
    const page = await client.callRoute('listFigureLines', { query: { ...query, cursor, limit: PAGE_SIZE } });
    amounts.push(...page.items.map((line) => line.amountMinor));
    cursor = page.nextCursor;
  } while (cursor);
  return amounts;
}

describe('in the worked example', () => {
  let owner;
  const sumLines = async (query) => sumMinor(await listLineAmounts(owner, query));

  beforeAll(async () => {
    ({ owner } = await runWorkedExample(server));
  });
  beforeEach(() => server.clock.setTime(WORKED_EXAMPLE_END_TIME));

  describe.each([
    ['debits', 'getTrialBalance', (report) => report.totalDebitMinor],
    ['credits', 'getTrialBalance', (report) => report.totalCreditMinor],
    ['income', 'getProfitAndLoss', (report) => report.income.totalMinor],
    ['expenses', 'getProfitAndLoss', (report) => report.expenses.totalMinor],
    ['profit', 'getProfitAndLoss', (report) => report.profitMinor],
    ['assets', 'getBalanceSheet', (report) => report.assets.totalMinor],
    ['liabilities', 'getBalanceSheet', (report) => report.liabilities.totalMinor],
    ['equity', 'getBalanceSheet', (report) => report.equity.totalMinor],
    ['liabilities_and_equity', 'getBalanceSheet', (report) => report.liabilities.totalMinor + report.equity.totalMinor],
    ['cash', 'getCashFlow', (report) => report.closingMinor],
    ['net_tax', 'getTaxSummary', (report) => report.netTaxMinor],
    ['tax_owed', 'getTaxSummary', (report) => report.owedMinor],
    ['tax_to_reclaim', 'getTaxSummary', (report) => -report.owedMinor],
  ])('the figure %s of %s', (figure, routeName, getReportedMinor) => {
    test('equals the sum of its lines', async () => {
      expect(await sumLines({ figure })).toBe(getReportedMinor(await owner.callRoute(routeName)));
    });

    test('equals the total of its first page', async () => {
      const { totalMinor } = await owner.callRoute('listFigureLines', { query: { figure, limit: 1 } });

      expect(totalMinor).toBe(getReportedMinor(await owner.callRoute(routeName)));
    });
  });

  test.each([
    ['opening cash', { figure: 'cash', to: '2026-03-01' }, 200000],
    ['net cash flow', { figure: 'cash', from: '2026-03-02' }, -8637],
    ['money in from payments', { figure: 'cash_in', sourceType: 'payment' }, 25630],
    ['money out for payments', { figure: 'cash_out', sourceType: 'payment' }, -49748],
  ])('the lines of %s add up to it', async (_name, query, expectedMinor) => {
    expect(await sumLines(query)).toBe(expectedMinor);
  });

  test("the lines of a branch's profit add up to its column of the aggregated statements", async () => {
    const [, south] = (await owner.callRoute('getAggregatedStatements')).branches;

    expect(await sumLines({ figure: 'profit', exactBranch: south.branchId })).toBe(south.profitAndLoss.profitMinor);
  });
});

test('pages list each line once, by date and then by posting order, newest first', async () => {
  const { owner } = await createTestCompany(server, { financialMode: true });
  await postManualEntry(owner, { debit: 'Rent', date: '2026-03-02', amountMinor: 4 });
  await postManualEntry(owner, { debit: 'Rent', date: '2026-03-01', amountMinor: 1 });
  await postManualEntry(owner, { debit: 'Rent', date: '2026-03-01', amountMinor: 2 });
  await postManualEntry(owner, { debit: 'Rent', date: '2026-03-01', amountMinor: 3 });

  expect(await listLineAmounts(owner, { figure: 'expenses' })).toEqual([4, 3, 2, 1]);
});

test.each([
  ['tax_owed', [-100]],
  ['net_tax', []],
])('after a tax payment, the lines of %s are %j', async (figure, expectedAmounts) => {
  const { owner } = await createTestCompany(server, { financialMode: true });
  await postManualEntry(owner, { debit: 'Output tax', credit: 'Bank', amountMinor: 100 });

  expect(await listLineAmounts(owner, { figure })).toEqual(expectedAmounts);
});
