// Runs random operations through the API and checks the books. SEED and OPERATION_COUNT extend it.
import { addDays } from '@company-manager/domain';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { getClosingBalances, runBackfill } from '../factories/ledger.ts';
import { setUpTestServer } from '../support/test-server.ts';
import { END_DATE, OPERATIONS, runSimulation } from './run-simulation.ts';
import { FISCAL_YEAR_START } from './simulated-company.ts';

const SEED = Number(process.env.SEED ?? 1);
const OPERATION_COUNT = Number(process.env.OPERATION_COUNT ?? 400);
const TIMEOUT_MS = 120_000 + OPERATION_COUNT * 200;
const FISCAL_YEAR_END = addDays(FISCAL_YEAR_START, -1);

const server = setUpTestServer();
const companies = {};

function setClockToEndDate() {
  server.clock.setTime(`${END_DATE}T12:00:00Z`);
}

async function queryRows(text, values = []) {
  return (await server.pool.query(text, values)).rows;
}

async function getCashBalance(owner, to) {
  const { cash = 0, card_clearing = 0, bank = 0 } = await getClosingBalances(owner, { to });
  return cash + card_clearing + bank;
}

beforeAll(async () => {
  Object.assign(companies, await runSimulation(server, { seed: SEED, operationCount: OPERATION_COUNT }));
}, TIMEOUT_MS);
beforeEach(setClockToEndDate);

describe('the operations', () => {
  const listSuccesses = () => companies.switching.outcomes.filter((outcome) => outcome.error === null);

  test('mostly succeed', () => {
    expect(listSuccesses().length).toBeGreaterThan(0.8 * OPERATION_COUNT);
  });

  test('include a success of every kind', () => {
    expect(new Set(listSuccesses().map(({ kind }) => kind))).toEqual(new Set(OPERATIONS.map(({ kind }) => kind)));
  });

  test('have the same outcomes in either mode', () => {
    expect(companies.switching.outcomes).toEqual(companies.alwaysOn.outcomes);
  });
});

describe('the journal', () => {
  test.each(['entry_id', 'branch_id'])('balances for each %s', async (column) => {
    const unbalancedGroups = await queryRows(
      `select ${column} from journal_lines group by company_id, ${column} having sum(debit_minor) <> sum(credit_minor)`,
    );

    expect(unbalancedGroups).toEqual([]);
  });

  test('equals its daily totals', async () => {
    const differences = await queryRows(`
      select account_id, branch_id, date, source_type from (
        select account_id, branch_id, date, source_type, debit_minor, credit_minor from journal_lines
        union all
        select account_id, branch_id, date, source_type, -debit_minor, -credit_minor from account_daily_totals
      ) as amounts
      group by 1, 2, 3, 4 having sum(debit_minor) <> 0 or sum(credit_minor) <> 0`);

    expect(differences).toEqual([]);
  });
});

describe('a stock level', () => {
  test('equals its movements', async () => {
    const differences = await queryRows(`
      select warehouse_id, product_id from (
        select warehouse_id, product_id, qty, value_minor from stock_movements
        union all
        select warehouse_id, product_id, -qty, -value_minor from stock_levels
      ) as amounts
      group by 1, 2 having sum(qty) <> 0 or sum(value_minor) <> 0`);

    expect(differences).toEqual([]);
  });

  test.each([
    ['is never negative', 'qty < 0 or value_minor < 0'],
    ['has no value at zero quantity', 'qty = 0 and value_minor <> 0'],
  ])('%s', async (_name, violation) => {
    const violations = await queryRows(`
      select * from (
        select id, sum(qty) over history as qty, sum(value_minor) over history as value_minor
        from stock_movements window history as (partition by warehouse_id, product_id order by id)
      ) as level_after_movement
      where ${violation}`);

    expect(violations).toEqual([]);
  });
});

describe.each(['switching', 'alwaysOn'])('in the %s company', (companyName) => {
  test.each([FISCAL_YEAR_END, FISCAL_YEAR_START, END_DATE])(
    'assets equal liabilities plus equity on %s',
    async (to) => {
      const { branches, total } = await companies[companyName].owner.callRoute('getAggregatedStatements', {
        query: { to },
      });

      const sheets = [...branches, total].map((column) => column.balanceSheet);
      expect(sheets.map(({ assets }) => assets.totalMinor)).toEqual(
        sheets.map(({ liabilities, equity }) => liabilities.totalMinor + equity.totalMinor),
      );
    },
  );

  test("the year's earnings become retained earnings at the fiscal year end", async () => {
    const { owner } = companies[companyName];

    const closingSheet = await owner.callRoute('getBalanceSheet', { query: { to: FISCAL_YEAR_END } });
    const laterSheet = await owner.callRoute('getBalanceSheet', { query: { to: END_DATE } });

    expect(laterSheet.retainedEarningsMinor).toBe(closingSheet.currentEarningsMinor);
  });

  test('reconciliation never shows a difference', () => {
    const accounts = companies[companyName].reconciliations.flatMap((reconciliation) => reconciliation.accounts);

    expect(accounts.find((account) => !account.isReconciled)).toBeUndefined();
  });

  test('the cash and tax accounts need no opening entry', async () => {
    expect((await companies[companyName].owner.callRoute('previewOpeningEntries')).entries).toEqual([]);
  });

  test('opening cash plus cash flow equals closing cash', async () => {
    const { owner } = companies[companyName];

    const { netMinor } = await owner.callRoute('getCashFlow', { query: { from: FISCAL_YEAR_START, to: END_DATE } });

    expect((await getCashBalance(owner, FISCAL_YEAR_END)) + netMinor).toBe(await getCashBalance(owner, END_DATE));
  });
});

describe('a backfill from the first day', () => {
  async function backfillEverything({ owner }) {
    const { firstEventDate } = await owner.callRoute('getLedgerStatus');
    await runBackfill(server, owner, firstEventDate);
  }

  beforeAll(async () => {
    setClockToEndDate();
    await backfillEverything(companies.switching);
  }, TIMEOUT_MS);

  test('gives the same journal lines as the mode always on', async () => {
    const differences = await queryRows(
      `select entry.date, branches.name, memo, code, debit_minor, credit_minor
      from journal_lines as line
      join journal_entries as entry on entry.id = line.entry_id
      join accounts on accounts.id = line.account_id
      left join branches on branches.id = entry.branch_id
      where entry.source_type <> 'opening'
      group by 1, 2, 3, 4, 5, 6
      having count(*) filter (where line.company_id = $1) <> count(*) filter (where line.company_id = $2)`,
      [companies.switching.id, companies.alwaysOn.id],
    );

    expect(differences).toEqual([]);
  });

  test('cancels every opening entry on its own date', async () => {
    const remainders = await queryRows(`
      select account_id, branch_id, date from journal_lines where source_type = 'opening'
      group by 1, 2, 3 having sum(debit_minor) <> sum(credit_minor)`);

    expect(remainders).toEqual([]);
  });

  test('changes nothing when it runs again', { timeout: TIMEOUT_MS }, async () => {
    const countLines = () => queryRows('select count(*) from journal_lines');
    const countBefore = await countLines();

    await backfillEverything(companies.switching);

    expect(await countLines()).toEqual(countBefore);
  });
});
