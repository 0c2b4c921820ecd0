import type { SystemKey } from '#modules/core/ledger';
import type { CompanyContext } from '#platform/context.ts';
import { sql } from 'kysely';

/** Debit balances are positive. */
interface BalanceComparison {
  branchId: string | null;
  systemKey: SystemKey;
  /** The balance that documents, payments and stock movements imply. */
  operationalMinor: number;
  /** The balance of the ledger's non-manual lines. */
  ledgerMinor: number;
}

/** Compares each asset and liability system account with its operational records, per branch, through `date`. */
export async function compareBalances(context: CompanyContext, date: string): Promise<BalanceComparison[]> {
  const isInEffect = sql`date <= ${date} and (void_date is null or void_date > ${date})`;
  const { rows } = await sql<BalanceComparison>`
    with operational_balances (branch_id, system_key, amount_minor) as (
      select branch_id, case method when 'card' then 'card_clearing' else method end,
        sum(case direction when 'in' then amount_minor else -amount_minor end)
      from payments where ${isInEffect} group by branch_id, method
      union all
      select branch_id, case contact_type when 'customer' then 'receivable' else 'payable' end,
        sum(case contact_type when 'customer' then amount_minor else -amount_minor end)
      from contact_transactions where ${isInEffect} group by branch_id, contact_type
      union all
      select branch_id, 'staff_payable', -sum(signed_amount_minor)
      from comp_entries where ${isInEffect} group by branch_id
      union all
      select branch_id, case method when 'card' then 'card_clearing' else method end, -sum(amount_minor)
      from comp_entries where method is not null and ${isInEffect} group by branch_id, method
      union all
      select (select branch_id from warehouses where id = warehouse_id), 'inventory', sum(value_minor)
      from stock_movements where date <= ${date} group by warehouse_id
      union all
      select branch_id, case when type in ('sale', 'sale_return') then 'output_tax' else 'input_tax' end,
        sum(case when type in ('purchase', 'sale_return') then tax_minor else -tax_minor end)
      from stock_docs where posted_at is not null and ${isInEffect} group by branch_id, type
      union all
      select side.branch_id, 'inter_branch', side.amount_minor
      from stock_docs, lateral (values (branch_id, cost_minor), (to_branch_id, -cost_minor)) as side (branch_id, amount_minor)
      where type = 'transfer' and posted_at is not null and ${isInEffect}
    ), balances as (
      select branch_id, system_key, amount_minor as operational_minor, 0 as ledger_minor from operational_balances
      union all
      select branch_id, system_key, 0, debit_minor - credit_minor
      from account_daily_totals join accounts on accounts.id = account_id
      where date <= ${date} and source_type <> 'manual' and system_key is not null and type in ('asset', 'liability')
    )
    select branch_id, system_key, sum(operational_minor) as operational_minor, sum(ledger_minor) as ledger_minor
    from balances
    group by branch_id, system_key
    order by branch_id, system_key
  `.execute(context.transaction);
  return rows;
}
