// No entry closes a fiscal year: retained and current earnings are computed from the income and expense accounts.
import type { RequestContext } from '#platform/context.ts';
import { matchDateRange } from '#platform/database/conditions.ts';
import {
  convertToNormalSign,
  type Account,
  type AccountType,
  type AggregatedStatements,
  type BalanceSheet,
  type ProfitAndLoss,
  type ReportQuery,
  type ResponseOf,
  type Statements,
  type StatementSection,
} from '@company-manager/contract';
import { getFiscalYearStart, sumMinor } from '@company-manager/domain';
import { sql } from 'kysely';
import { resolveReportFilter, sumField } from './account-totals.ts';
import { groupByBranch } from './branch-groups.ts';

type AmountField = 'periodMinor' | 'fiscalYearMinor' | 'closingMinor';

/** One account in one branch. Debits are positive. */
type BranchTotal = Account & Record<AmountField, number> & { branchId: string | null };

function sumSince(from: string | undefined) {
  return sql<number>`coalesce(sum(debit_minor - credit_minor) filter (where ${matchDateRange('date', { from })}), 0)`;
}

async function listBranchTotals(context: RequestContext, query: ReportQuery): Promise<BranchTotal[]> {
  const fiscalYearStart = getFiscalYearStart(query.to ?? context.today, context.company.fiscalStart);
  const totals = context.transaction
    .selectFrom('accountDailyTotals')
    .select([
      'accountId',
      'branchId',
      sumSince(query.from).as('periodMinor'),
      sumSince(fiscalYearStart).as('fiscalYearMinor'),
      sumSince(undefined).as('closingMinor'),
    ])
    .where(await resolveReportFilter(context, query))
    .groupBy(['accountId', 'branchId']);
  return context.transaction
    .selectFrom('accounts')
    .innerJoin(totals.as('totals'), 'totals.accountId', 'accounts.id')
    .selectAll()
    .orderBy('code')
    .execute();
}

function buildSection(totals: BranchTotal[], type: AccountType, field: AmountField): StatementSection {
  const accountById = new Map<string, StatementSection['accounts'][number]>();
  for (const total of totals.filter((row) => row.type === type)) {
    const subtotalMinor = accountById.get(total.id)?.amountMinor ?? 0;
    accountById.set(total.id, {
      ...total,
      amountMinor: sumMinor([subtotalMinor, convertToNormalSign(type, total[field])]),
    });
  }
  const accounts = [...accountById.values()].filter((account) => account.amountMinor !== 0);
  return { accounts, totalMinor: sumField(accounts, 'amountMinor') };
}

function buildProfitAndLoss(totals: BranchTotal[], field: AmountField): ProfitAndLoss {
  const income = buildSection(totals, 'income', field);
  const expenses = buildSection(totals, 'expense', field);
  return { income, expenses, profitMinor: sumMinor([income.totalMinor, -expenses.totalMinor]) };
}

function buildBalanceSheet(totals: BranchTotal[]): BalanceSheet {
  const earningsMinor = buildProfitAndLoss(totals, 'closingMinor').profitMinor;
  const currentEarningsMinor = buildProfitAndLoss(totals, 'fiscalYearMinor').profitMinor;
  const equity = buildSection(totals, 'equity', 'closingMinor');
  return {
    assets: buildSection(totals, 'asset', 'closingMinor'),
    liabilities: buildSection(totals, 'liability', 'closingMinor'),
    equity: { ...equity, totalMinor: sumMinor([equity.totalMinor, earningsMinor]) },
    retainedEarningsMinor: sumMinor([earningsMinor, -currentEarningsMinor]),
    currentEarningsMinor,
  };
}

function buildStatements(totals: BranchTotal[]): Statements {
  return { profitAndLoss: buildProfitAndLoss(totals, 'periodMinor'), balanceSheet: buildBalanceSheet(totals) };
}

export async function getBalanceSheet(
  context: RequestContext,
  query: ReportQuery,
): Promise<ResponseOf<'getBalanceSheet'>> {
  const totals = await listBranchTotals(context, query);
  return { completeFrom: context.company.ledgerCompleteFrom, ...buildBalanceSheet(totals) };
}

export async function getProfitAndLoss(
  context: RequestContext,
  query: ReportQuery,
): Promise<ResponseOf<'getProfitAndLoss'>> {
  const totals = await listBranchTotals(context, query);
  return { completeFrom: context.company.ledgerCompleteFrom, ...buildProfitAndLoss(totals, 'periodMinor') };
}

export async function getAggregatedStatements(
  context: RequestContext,
  query: ReportQuery,
): Promise<AggregatedStatements> {
  const totals = await listBranchTotals(context, query);
  const groups = await groupByBranch(context, totals);
  return {
    completeFrom: context.company.ledgerCompleteFrom,
    branches: groups.map(({ rows, ...branch }) => ({ ...branch, ...buildStatements(rows) })),
    total: buildStatements(totals),
  };
}
