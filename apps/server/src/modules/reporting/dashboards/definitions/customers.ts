import { addDays, type DateRange } from '@company-manager/domain';
import { sql } from 'kysely';
import { buildRankingChart } from '../charts.ts';
import type { DashboardContext, DashboardDefinition } from '../dashboard-context.ts';
import { getRangeThrough } from '../date-ranges.ts';
import { buildMetric, defineField } from '../fields.ts';
import { fetchTable } from '../tables.ts';
import { selectRangeTotals } from '../trade-totals.ts';
import { getActiveContactMetric, getAgeingFigures, getClosingDate } from './contacts.ts';
import { NET_SALES, SALE_COUNT, selectSalesByRecord } from './sales.ts';

const LAPSE_DAY_COUNT = 90;

const CUSTOMER_TABLE = {
  entity: 'contacts' as const,
  nameLabel: 'Customer',
  fields: [NET_SALES, SALE_COUNT],
  orderBy: sql`net_sales_minor desc`,
};

/** Selects the sales in `activeRange` of the customers who bought then, and did not buy in `inactiveRange`. */
function selectCustomersActiveOnlyIn(context: DashboardContext, activeRange: DateRange, inactiveRange: DateRange) {
  return sql`
    select record_id as id, sum(amount_minor) as net_sales_minor, sum(item_count) as sale_count
    from (
      select record_id, amount_minor, item_count, 0 as other_count
      from ${selectRangeTotals(context, 'customer', activeRange)}
      union all
      select record_id, 0::bigint, 0, item_count from ${selectRangeTotals(context, 'customer', inactiveRange)}
    ) as both_ranges
    group by record_id having sum(item_count) > 0 and sum(other_count) <= 0`;
}

export const customersDashboard: DashboardDefinition = {
  roles: ['owner', 'manager', 'accountant'],
  getPrimaryMetric: (context) => getActiveContactMetric(context, 'customer'),

  async getContent(context) {
    const { period, previousPeriod } = context;
    const lapseDate = addDays(getClosingDate(context), -LAPSE_DAY_COUNT);
    const recentRange = { from: addDays(lapseDate, 1), to: period.to };
    const ageing = await getAgeingFigures(context, 'customer', 'Receivables');
    const customers = await fetchTable(context, {
      ...CUSTOMER_TABLE,
      key: 'customers',
      title: 'Sales by customer',
      query: selectSalesByRecord(context, 'customer'),
    });
    const newCustomers = await fetchTable(context, {
      ...CUSTOMER_TABLE,
      key: 'newCustomers',
      title: 'New customers',
      query: selectCustomersActiveOnlyIn(context, period, getRangeThrough(previousPeriod.to)),
    });
    const lapsedCustomers = await fetchTable(context, {
      ...CUSTOMER_TABLE,
      key: 'lapsedCustomers',
      title: `Lapsed for ${LAPSE_DAY_COUNT} days`,
      query: selectCustomersActiveOnlyIn(context, getRangeThrough(lapseDate), recentRange),
    });
    return {
      metrics: [
        await getActiveContactMetric(context, 'customer'),
        buildMetric(defineField('newCount', 'New customers', 'number'), newCustomers.rowCount),
        buildMetric(defineField('lapsedCount', 'Lapsed customers', 'number'), lapsedCustomers.rowCount),
        ageing.metric,
      ],
      charts: [buildRankingChart({ key: 'customers', title: 'Top customers' }, customers, NET_SALES), ageing.chart],
      tables: [customers, newCustomers, lapsedCustomers],
    };
  },
};
