import { matchDateRange } from '#platform/database/conditions.ts';
import { sql } from 'kysely';
import { buildCategoryChart, buildTrendChart, fillCategories, type ChartPoint } from '../charts.ts';
import type { DashboardContext, DashboardDefinition } from '../dashboard-context.ts';
import { defineField } from '../fields.ts';
import { fetchTable } from '../tables.ts';
import { selectDailyTotals, selectRecordTotals } from '../trade-totals.ts';
import { buildTrendMetric } from '../trends.ts';
import { AVERAGE_SALE, fetchSalesTrend, NET_SALES, SALE_COUNT } from './sales.ts';

const RETURNS = defineField('returnsMinor', 'Returns', 'money');
const VOIDS = defineField('voidsMinor', 'Voids', 'money');
const TOTAL = defineField('totalMinor', 'Total with tax', 'money');
const METHOD_LABELS = { cash: 'Cash', card: 'Card', bank: 'Bank', account: 'On account' };

async function sumByCategory(context: DashboardContext, series: 'hour' | 'payment_method') {
  const { rows } = await sql<{ category: string; value: number }>`
    select category, sum(amount_minor) as value from ${selectDailyTotals(context, series)}
    where ${matchDateRange('date', context.period)} group by category
  `.execute(context.transaction);
  return rows;
}

async function listHourlySales(context: DashboardContext): Promise<ChartPoint[]> {
  const rows = await sumByCategory(context, 'hour');
  return Array.from({ length: 24 }, (_, hour) => ({
    label: `${String(hour).padStart(2, '0')}:00`,
    value: rows.find((row) => Number(row.category) === hour)?.value ?? 0,
  }));
}

function selectSalesByPos(context: DashboardContext) {
  const totals = selectRecordTotals(context, 'pos', {
    amountMinor: { column: 'amountMinor', ...context.period },
    itemCount: { column: 'itemCount', ...context.period },
  });
  return sql`
    select id, sum(amount_minor) as net_sales_minor, sum(item_count) as sale_count,
      coalesce(-sum(amount_minor) filter (where category = 'return'), 0) as returns_minor,
      coalesce(-sum(amount_minor) filter (where category = 'void'), 0) as voids_minor
    from ${totals} where item_count <> 0 or amount_minor <> 0
    group by id`;
}

export const posDashboard: DashboardDefinition = {
  roles: ['owner', 'manager', 'accountant'],

  async getPrimaryMetric(context) {
    return buildTrendMetric(await fetchSalesTrend(context), SALE_COUNT);
  },

  async getContent(context) {
    const trend = await fetchSalesTrend(context);
    const hours = await listHourlySales(context);
    const methods = fillCategories(METHOD_LABELS, await sumByCategory(context, 'payment_method'));
    const posUnits = await fetchTable(context, {
      key: 'posUnits',
      title: 'Sales by point of sale',
      entity: 'pos_units',
      nameLabel: 'Point of sale',
      fields: [NET_SALES, SALE_COUNT, RETURNS, VOIDS],
      query: selectSalesByPos(context),
      orderBy: sql`net_sales_minor desc`,
    });
    return {
      metrics: [SALE_COUNT, NET_SALES, AVERAGE_SALE, RETURNS, VOIDS].map((field) => buildTrendMetric(trend, field)),
      charts: [
        buildCategoryChart({ key: 'hours', title: 'Net sales by hour', kind: 'column' }, NET_SALES, hours),
        buildCategoryChart({ key: 'methods', title: 'Payment methods, with tax' }, TOTAL, methods),
        buildTrendChart({ key: 'reversals', title: 'Returns and voids', kind: 'column' }, trend, [RETURNS, VOIDS]),
      ],
      tables: [posUnits],
    };
  },
};
