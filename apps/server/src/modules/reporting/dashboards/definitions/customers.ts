import { addDays } from '@company-manager/domain';
import { sql, type RawBuilder } from 'kysely';
import { getAgeingFigures, getClosingDate } from '../ageing.ts';
import { buildRankingChart } from '../charts.ts';
import type { DashboardContext, DashboardDefinition } from '../dashboard-context.ts';
import { buildMetric, defineField } from '../fields.ts';
import { buildTable, selectTableRows, type TableDefinition, type TableRow } from '../tables.ts';
import { selectDailyTotals, selectRecordTotals } from '../trade-totals.ts';
import { buildTrendMetric, fetchTrend } from '../trends.ts';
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

/** Returns the rows of all three tables, so that each customer's totals are calculated only once. */
async function fetchCustomerRows(context: DashboardContext): Promise<TableRow[]> {
  const { period, previousPeriod } = context;
  const history = selectRecordTotals(context, 'customer', {
    netSalesMinor: { column: 'amountMinor', ...period },
    saleCount: { column: 'itemCount', ...period },
    earlierMinor: { column: 'amountMinor', to: previousPeriod.to },
    earlierCount: { column: 'itemCount', to: previousPeriod.to },
    recentCount: { column: 'itemCount', from: addDays(getClosingDate(context), 1 - LAPSE_DAY_COUNT), to: period.to },
  });
  const tableRows = [ACTIVE_CUSTOMERS, NEW_CUSTOMERS, LAPSED_CUSTOMERS].map(
    (table) => sql`(${selectTableRows(context, table)})`,
  );
  const { rows } = await sql<TableRow>`
    with history as (select * from ${history})
    select * from (${sql.join(tableRows, sql` union all `)}) as table_rows order by net_sales_minor desc, id
  `.execute(context.transaction);
  return rows;
}

async function getCustomerSalesMetric(context: DashboardContext) {
  const totals = selectDailyTotals(context, 'customer');
  return buildTrendMetric(
    await fetchTrend(context, totals, { customerSalesMinor: sql`sum(amount_minor)` }),
    CUSTOMER_SALES,
  );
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
