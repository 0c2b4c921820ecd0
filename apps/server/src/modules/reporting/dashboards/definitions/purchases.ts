import { sql } from 'kysely';
import { buildRankingChart, buildTrendChart } from '../charts.ts';
import type { DashboardContext, DashboardDefinition } from '../dashboard-context.ts';
import { defineField } from '../fields.ts';
import { fetchTable } from '../tables.ts';
import { selectDailyTotals, selectRangeTotals } from '../trade-totals.ts';
import { buildTrendMetric, fetchTrend } from '../trends.ts';

export const SPEND = defineField('spendMinor', 'Spend', 'money');
const PURCHASE_COUNT = defineField('purchaseCount', 'Purchases', 'number');
const RETURNS = defineField('returnsMinor', 'Returned', 'money');
const QTY = defineField('qty', 'Quantity', 'number');

export function fetchPurchaseTrend(context: DashboardContext) {
  return fetchTrend(context, selectDailyTotals(context, 'purchase', context.bothPeriods), {
    spendMinor: sql`sum(amount_minor)`,
    purchaseCount: sql`sum(item_count)`,
    returnsMinor: sql`-sum(amount_minor) filter (where category = 'return')`,
  });
}

function selectSpendByRecord(context: DashboardContext, series: 'supplier' | 'purchased_product') {
  return sql`
    select record_id as id, sum(amount_minor) as spend_minor, sum(item_count) as purchase_count, sum(qty) as qty
    from ${selectRangeTotals(context, series)}
    group by record_id having sum(item_count) <> 0 or sum(amount_minor) <> 0`;
}

export function fetchSupplierTable(context: DashboardContext) {
  return fetchTable(context, {
    key: 'suppliers',
    title: 'Spend by supplier',
    entity: 'contacts',
    nameLabel: 'Supplier',
    fields: [SPEND, PURCHASE_COUNT],
    query: selectSpendByRecord(context, 'supplier'),
    orderBy: sql`spend_minor desc`,
  });
}

export const purchasesDashboard: DashboardDefinition = {
  roles: ['owner', 'manager', 'accountant'],

  async getPrimaryMetric(context) {
    return buildTrendMetric(await fetchPurchaseTrend(context), SPEND);
  },

  async getContent(context) {
    const trend = await fetchPurchaseTrend(context);
    const suppliers = await fetchSupplierTable(context);
    const products = await fetchTable(context, {
      key: 'products',
      title: 'Spend by product',
      entity: 'products',
      nameLabel: 'Product',
      fields: [SPEND, QTY],
      query: selectSpendByRecord(context, 'purchased_product'),
      orderBy: sql`spend_minor desc`,
    });
    return {
      metrics: [SPEND, PURCHASE_COUNT, RETURNS].map((field) => buildTrendMetric(trend, field)),
      charts: [
        buildTrendChart({ key: 'trend', title: 'Spend', kind: 'column' }, trend, [SPEND]),
        buildRankingChart({ key: 'products', title: 'Top products' }, products, SPEND),
      ],
      tables: [suppliers, products],
    };
  },
};
