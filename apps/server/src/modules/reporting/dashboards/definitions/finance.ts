import { CASH_ACCOUNT_BY_METHOD, type SystemKey } from '#modules/core/ledger';
import { matchBranches } from '#platform/access.ts';
import { matchDateRange } from '#platform/database/conditions.ts';
import type { DashboardField } from '@company-manager/contract';
import { sumMinor } from '@company-manager/domain';
import { sql, type RawBuilder } from 'kysely';
import { buildTrendChart } from '../charts.ts';
import type { DashboardContext, DashboardDefinition } from '../dashboard-context.ts';
import { buildMetric, defineField } from '../fields.ts';
import { fetchTable } from '../tables.ts';
import { buildTrendMetric, fetchTrend, mapTrend } from '../trends.ts';

const PROFIT = defineField('profitMinor', 'Profit', 'money');
const INCOME = defineField('incomeMinor', 'Income', 'money');
const EXPENSES = defineField('expensesMinor', 'Expenses', 'money');
const CASH = defineField('cashMinor', 'Cash and bank', 'money');
const RECEIVABLE = defineField('receivableMinor', 'Receivable', 'money');
const PAYABLE = defineField('payableMinor', 'Payable', 'money');

const IS_PROFIT_ACCOUNT = sql`type in ('income', 'expense')`;

/** Builds a FROM item with the daily totals of the matching accounts. An amount on the account's normal side is positive. */
function selectAccountTotals({ branchIds, period }: DashboardContext, accountCondition: RawBuilder<unknown>) {
  return sql`(
    select account_id, type, date,
      case when type in ('asset', 'expense') then 1 else -1 end * (debit_minor - credit_minor) as amount_minor
    from account_daily_totals join accounts on accounts.id = account_id
    where account_id = any(array(select id from accounts where ${accountCondition}))
      and date <= ${period.to} and ${matchBranches('branchId', branchIds)}) as totals`;
}

async function fetchProfitTrend(context: DashboardContext) {
  const trend = await fetchTrend(context, selectAccountTotals(context, IS_PROFIT_ACCOUNT), {
    incomeMinor: sql`sum(amount_minor) filter (where type = 'income')`,
    expensesMinor: sql`sum(amount_minor) filter (where type = 'expense')`,
  });
  return mapTrend(trend, (totals) => ({
    ...totals,
    profitMinor: sumMinor([totals.incomeMinor, -totals.expensesMinor]),
  }));
}

async function getBalanceMetric(context: DashboardContext, field: DashboardField, systemKeys: SystemKey[]) {
  const { rows } = await sql<{ closingMinor: number | null; openingMinor: number | null }>`
    select sum(amount_minor) as closing_minor,
      sum(amount_minor) filter (where date < ${context.period.from}) as opening_minor
    from ${selectAccountTotals(context, sql`system_key = any(${systemKeys})`)}
  `.execute(context.transaction);
  return buildMetric(field, rows[0]?.closingMinor ?? 0, rows[0]?.openingMinor ?? 0);
}

export const financeDashboard: DashboardDefinition = {
  roles: ['owner', 'accountant'],

  async getPrimaryMetric(context) {
    return context.company.financialMode
      ? buildTrendMetric(await fetchProfitTrend(context), PROFIT)
      : buildMetric(PROFIT, null);
  },

  async getContent(context) {
    if (!context.company.financialMode) {
      return { emptyReason: 'financial_mode_off', metrics: [], charts: [], tables: [] };
    }
    const trend = await fetchProfitTrend(context);
    const accounts = await fetchTable(context, {
      key: 'accounts',
      title: 'Income and expense accounts',
      entity: 'accounts',
      nameLabel: 'Account',
      fields: [defineField('amountMinor', 'Amount', 'money'), defineField('type', 'Type', 'text')],
      query: sql`
        select account_id as id, initcap(type) as type, sum(amount_minor) as amount_minor
        from ${selectAccountTotals(context, IS_PROFIT_ACCOUNT)} where ${matchDateRange('date', context.period)}
        group by account_id, totals.type having sum(amount_minor) <> 0`,
      orderBy: sql`type desc, amount_minor desc`,
    });
    return {
      metrics: [
        ...[PROFIT, INCOME, EXPENSES].map((field) => buildTrendMetric(trend, field)),
        await getBalanceMetric(context, RECEIVABLE, ['receivable']),
        await getBalanceMetric(context, PAYABLE, ['payable']),
        await getBalanceMetric(context, CASH, Object.values(CASH_ACCOUNT_BY_METHOD)),
      ],
      charts: [
        buildTrendChart({ key: 'profit', title: 'Profit', kind: 'line' }, trend, [PROFIT]),
        buildTrendChart({ key: 'trend', title: 'Income and expenses', kind: 'column' }, trend, [INCOME, EXPENSES]),
      ],
      tables: [accounts],
    };
  },
};
