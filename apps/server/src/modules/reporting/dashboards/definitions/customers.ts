import { addDays, type DateRange } from '@company-manager/domain';
import { sql, type RawBuilder } from 'kysely';
import { getAgeingFigures, getClosingDate } from '../ageing.ts';
import { buildRankingChart } from '../charts.ts';
import type { DashboardContext, DashboardDefinition } from '../dashboard-context.ts';
import { getRangeThrough } from '../date-ranges.ts';
import { buildMetric, defineField } from '../fields.ts';
import { buildTable, selectTableRows, type TableDefinition, type TableRow } from '../tables.ts';
import { selectRangeTotals } from '../trade-totals.ts';
import { fetchComparedMetric } from '../trends.ts';
import { NET_SALES, SALE_COUNT } from './sales.ts';

const LAPSE_DAY_COUNT = 90;

const CUSTOMER_SALES = defineField('customerSalesMinor', 'Sales to customers', 'money');

/** `query` reads the `history` of `fetchCustomerRows`. */
function defineCustomerTable(key: string, title: string, query: RawBuilder<unknown>): TableDefinition {
  const fields = [NET_SALES, SALE_COUNT];
  return { key, title, query, fields, entity: 'contacts', nameLabel: 'Customer', orderBy: sql`net_sales_minor desc` };
}

const ACTIVE_CUSTOMERS = defineCustomerTable(
  'customers',
  'Active customers',
  sql`select * from history where sale_count > 0`,
);
const NEW_CUSTOMERS = defineCustomerTable(
  'newCustomers',
  'New customers',
  sql`select * from history where sale_count > 0 and earlier_count <= 0`,
);
const LAPSED_CUSTOMERS = defineCustomerTable(
  'lapsedCustomers',
  `No sale for ${LAPSE_DAY_COUNT} days`,
  sql`select id, earlier_minor + net_sales_minor as net_sales_minor, earlier_count + sale_count as sale_count
    from history where recent_count <= 0 and earlier_count + sale_count > 0`,
);

/** Returns the rows of all three tables, so that the totals are grouped by customer only once. */
async function fetchCustomerRows(context: DashboardContext): Promise<TableRow[]> {
  const { period, previousPeriod } = context;
  const rangeByName = {
    period,
    earlier: getRangeThrough(previousPeriod.to),
    recent: { from: addDays(getClosingDate(context), 1 - LAPSE_DAY_COUNT), to: period.to },
  };
  const rangeTotals = Object.entries(rangeByName).map(
    ([name, range]) => sql`select ${sql.lit(name)}::text as range_name, record_id, item_count, amount_minor
      from ${selectRangeTotals(context, 'customer', range)}`,
  );
  const tableRows = [ACTIVE_CUSTOMERS, NEW_CUSTOMERS, LAPSED_CUSTOMERS].map(
    (table) => sql`(${selectTableRows(context, table)})`,
  );
  const { rows } = await sql<TableRow>`
    with history as (
      select record_id as id,
        coalesce(sum(amount_minor) filter (where range_name = 'period'), 0)::bigint as net_sales_minor,
        coalesce(sum(item_count) filter (where range_name = 'period'), 0) as sale_count,
        coalesce(sum(amount_minor) filter (where range_name = 'earlier'), 0)::bigint as earlier_minor,
        coalesce(sum(item_count) filter (where range_name = 'earlier'), 0) as earlier_count,
        coalesce(sum(item_count) filter (where range_name = 'recent'), 0) as recent_count
      from (${sql.join(rangeTotals, sql` union all `)}) as range_totals
      group by record_id
    )
    select * from (${sql.join(tableRows, sql` union all `)}) as table_rows order by net_sales_minor desc, id
  `.execute(context.transaction);
  return rows;
}

async function sumCustomerSales(context: DashboardContext, range: DateRange): Promise<number> {
  const { rows } = await sql<{ amountMinor: number | null }>`
    select sum(amount_minor) as amount_minor from ${selectRangeTotals(context, 'customer', range)}
  `.execute(context.transaction);
  return rows[0]?.amountMinor ?? 0;
}

function getCustomerSalesMetric(context: DashboardContext) {
  return fetchComparedMetric(context, CUSTOMER_SALES, (range) => sumCustomerSales(context, range));
}

export const customersDashboard: DashboardDefinition = {
  roles: ['owner', 'manager', 'accountant'],
  getPrimaryMetric: getCustomerSalesMetric,

  async getContent(context) {
    const ageing = await getAgeingFigures(context, 'customer', 'Receivables');
    const rows = await fetchCustomerRows(context);
    const customers = buildTable(ACTIVE_CUSTOMERS, rows);
    const newCustomers = buildTable(NEW_CUSTOMERS, rows);
    const lapsedCustomers = buildTable(LAPSED_CUSTOMERS, rows);
    return {
      metrics: [
        await getCustomerSalesMetric(context),
        buildMetric(defineField('activeCount', 'Active customers', 'number'), customers.rowCount),
        buildMetric(defineField('newCount', 'New customers', 'number'), newCustomers.rowCount),
        buildMetric(defineField('lapsedCount', 'Lapsed customers', 'number'), lapsedCustomers.rowCount),
        ageing.metric,
      ],
      charts: [buildRankingChart({ key: 'customers', title: 'Top customers' }, customers, NET_SALES), ageing.chart],
      tables: [customers, newCustomers, lapsedCustomers],
    };
  },
};
