import { sql } from 'kysely';
import { buildRankingChart, buildTrendChart } from '../charts.ts';
import type { DashboardContext, DashboardDefinition } from '../dashboard-context.ts';
import { defineField } from '../fields.ts';
import { fetchRankingTable } from '../rankings.ts';
import { selectDailyTotals } from '../trade-totals.ts';
import { buildTrendMetric, fetchTrend } from '../trends.ts';

export const SPEND = defineField('spendMinor', 'Spend', 'money');
const PURCHASE_COUNT = defineField('purchaseCount', 'Purchases', 'number');
const RETURNS = defineField('returnsMinor', 'Returned', 'money');
const QTY = defineField('qty', 'Quantity', 'number');

const RANKING_COLUMNS = sql`amount_minor as spend_minor, item_count as purchase_count, qty`;

export function fetchPurchaseTrend(context: DashboardContext) {
  return fetchTrend(context, selectDailyTotals(context, 'purchase'), {
    spendMinor: sql`sum(amount_minor)`,
    purchaseCount: sql`sum(item_count)`,
    returnsMinor: sql`-sum(amount_minor) filter (where category = 'return')`,
  });
}

export function fetchSupplierTable(context: DashboardContext) {
  return fetchRankingTable(context, {
    key: 'suppliers',
    title: 'Spend by supplier',
    entity: 'contacts',
    nameLabel: 'Supplier',
    fields: [SPEND, PURCHASE_COUNT],
    series: 'supplier',
    columns: RANKING_COLUMNS,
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
    const products = await fetchRankingTable(context, {
      key: 'products',
      title: 'Spend by product',
      entity: 'products',
      nameLabel: 'Product',
      fields: [SPEND, QTY],
      series: 'purchased_product',
      columns: RANKING_COLUMNS,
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
