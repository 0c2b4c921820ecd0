import { sql } from 'kysely';
import { buildRankingChart, buildTrendChart } from '../charts.ts';
import type { DashboardContext, DashboardDefinition } from '../dashboard-context.ts';
import { defineField } from '../fields.ts';
import { fetchTable } from '../tables.ts';
import { selectDailyTotals, selectRecordTotals } from '../trade-totals.ts';
import { buildTrendMetric, fetchTrend } from '../trends.ts';

export const SPEND = defineField('spendMinor', 'Spend', 'money');
const PURCHASE_COUNT = defineField('purchaseCount', 'Purchases', 'number');
const RETURNS = defineField('returnsMinor', 'Returned', 'money');
const QTY = defineField('qty', 'Quantity', 'number');

export function fetchPurchaseTrend(context: DashboardContext) {
  return fetchTrend(context, selectDailyTotals(context, 'purchase'), {
    spendMinor: sql`sum(amount_minor)`,
    purchaseCount: sql`sum(item_count)`,
    returnsMinor: sql`-sum(amount_minor) filter (where category = 'return')`,
  });
}

function selectSpendByRecord(context: DashboardContext, series: 'supplier' | 'purchased_product') {
  const { period } = context;
  const totals = selectRecordTotals(context, series, {
    spendMinor: { column: 'amountMinor', ...period },
    purchaseCount: { column: 'itemCount', ...period },
    qty: { column: 'qty', ...period },
  });
  return sql`select * from ${totals} where purchase_count <> 0 or spend_minor <> 0`;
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
