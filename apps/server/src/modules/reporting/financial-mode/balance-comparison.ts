import type { SystemKey } from '#modules/core/ledger';
import type { CompanyContext } from '#platform/context.ts';
import { matchDateRange } from '#platform/database/conditions.ts';
import { CONTROL_ACCOUNT_KEYS } from '@company-manager/contract';
import { sql, type Expression } from 'kysely';

const CASH_AND_TAX_KEYS: SystemKey[] = ['cash', 'card_clearing', 'bank', 'input_tax', 'output_tax'];

/** Debit balances are positive. */
export interface BalanceComparison {
  branchId: string | null;
  systemKey: SystemKey;
  /** The balance that documents, payments and stock imply. */
  operationalMinor: number;
  /** The balance of the ledger's non-manual lines. */
  ledgerMinor: number;
}

/** A query for rows of (branch_id, system_key, amount_minor). */
type BalanceQuery = Expression<unknown>;

function matchInEffect(date: string | undefined): Expression<unknown> {
  return date ? sql`date <= ${date} and (void_date is null or void_date > ${date})` : sql`void_date is null`;
}

function buildControlQueries(date: string | undefined): BalanceQuery[] {
  const isInEffect = matchInEffect(date);
  const stockRows = date ? sql`stock_movements where date <= ${date}` : sql`stock_levels`;
  return [
    sql`select (select branch_id from warehouses where id = warehouse_id), 'inventory', sum(value_minor)
      from ${stockRows} group by warehouse_id`,
    sql`select branch_id, case contact_type when 'customer' then 'receivable' else 'payable' end,
        case contact_type when 'customer' then sum(amount_minor) else -sum(amount_minor) end
      from contact_transactions where ${isInEffect} group by branch_id, contact_type`,
    sql`select branch_id, 'staff_payable', -sum(signed_amount_minor)
      from comp_entries where ${isInEffect} group by branch_id`,
    sql`select side.branch_id, 'inter_branch', side.amount_minor
      from stock_docs, lateral (values (branch_id, cost_minor), (to_branch_id, -cost_minor)) as side (branch_id, amount_minor)
      where type = 'transfer' and posted_at is not null and ${isInEffect}`,
  ];
}

function buildCashAndTaxQueries(date: string | undefined): BalanceQuery[] {
  const isInEffect = matchInEffect(date);
  const cashAccountKey = sql`case method when 'card' then 'card_clearing' else method end`;
  return [
    sql`select branch_id, ${cashAccountKey}, sum(case direction when 'in' then amount_minor else -amount_minor end)
      from payments where ${isInEffect} group by branch_id, method`,
    sql`select branch_id, ${cashAccountKey}, -sum(amount_minor)
      from comp_entries where method is not null and ${isInEffect} group by branch_id, method`,
    sql`select branch_id, case when type in ('sale', 'sale_return') then 'output_tax' else 'input_tax' end,
        case when type in ('purchase', 'sale_return') then sum(tax_minor) else -sum(tax_minor) end
      from stock_docs where posted_at is not null and ${isInEffect} group by branch_id, type`,
  ];
}

async function compareBalances(
  context: CompanyContext,
  systemKeys: readonly SystemKey[],
  queries: BalanceQuery[],
  date: string | undefined,
): Promise<BalanceComparison[]> {
  const { rows } = await sql<BalanceComparison>`
    with operational_balances (branch_id, system_key, amount_minor) as (${sql.join(queries, sql` union all `)}),
    balances as (
      select branch_id, system_key, amount_minor as operational_minor, 0 as ledger_minor from operational_balances
      union all
      select branch_id, system_key, 0, sum(debit_minor - credit_minor)
      from account_daily_totals join accounts on accounts.id = account_id
      where ${matchDateRange('date', { to: date })} and source_type <> 'manual' and system_key = any(${systemKeys})
      group by branch_id, system_key
    )
    select branch_id, system_key, sum(operational_minor) as operational_minor, sum(ledger_minor) as ledger_minor
    from balances
    group by branch_id, system_key
    order by branch_id, system_key
  `.execute(context.transaction);
  return rows;
}

/** Compares each control account with its operational records, per branch, as of now. */
export function compareControlBalances(context: CompanyContext): Promise<BalanceComparison[]> {
  return compareBalances(context, CONTROL_ACCOUNT_KEYS, buildControlQueries(undefined), undefined);
}

/** Compares each asset and liability system account with its operational records, per branch, through `date` or as of now. */
export function compareAllBalances(context: CompanyContext, date?: string): Promise<BalanceComparison[]> {
  const queries = [...buildControlQueries(date), ...buildCashAndTaxQueries(date)];
  return compareBalances(context, [...CONTROL_ACCOUNT_KEYS, ...CASH_AND_TAX_KEYS], queries, date);
}
