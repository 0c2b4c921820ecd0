import { hasPermission, ROLES, scaleMinor } from '@company-manager/domain';
import { sql } from 'kysely';
import { buildRankingChart, buildTrendChart } from '../charts.ts';
import type { DashboardContext, DashboardDefinition } from '../dashboard-context.ts';
import { calculatePercent, defineField } from '../fields.ts';
import { fetchRankingTable } from '../rankings.ts';
import { selectDailyTotals } from '../trade-totals.ts';
import { buildTrendMetric, fetchTrend, mapTrend } from '../trends.ts';

export const NET_SALES = defineField('netSalesMinor', 'Net sales', 'money');
export const SALE_COUNT = defineField('saleCount', 'Sales made', 'number');
export const AVERAGE_SALE = defineField('averageSaleMinor', 'Average sale', 'money');
const MARGIN = defineField('marginMinor', 'Margin', 'money');
const MARGIN_RATE = defineField('marginPercent', 'Margin rate', 'percent');
const QTY = defineField('qty', 'Quantity', 'number');

const RANKING_COLUMNS = sql`amount_minor as net_sales_minor, item_count as sale_count, qty,
  amount_minor - cost_minor as margin_minor`;

export async function fetchSalesTrend(context: DashboardContext) {
  const trend = await fetchTrend(context, selectDailyTotals(context, 'pos'), {
    netSalesMinor: sql`sum(amount_minor)`,
    saleCount: sql`sum(item_count)`,
    marginMinor: sql`sum(amount_minor - cost_minor)`,
    returnsMinor: sql`-sum(amount_minor) filter (where category = 'return')`,
    voidsMinor: sql`-sum(amount_minor) filter (where category = 'void')`,
  });
  return mapTrend(trend, (totals) => ({
    ...totals,
    averageSaleMinor: totals.saleCount > 0 ? scaleMinor(totals.netSalesMinor, 1, totals.saleCount) : null,
    marginPercent: calculatePercent(totals.marginMinor, totals.netSalesMinor),
  }));
}

export const salesDashboard: DashboardDefinition = {
  roles: ROLES,

  async getPrimaryMetric(context) {
    return buildTrendMetric(await fetchSalesTrend(context), NET_SALES);
  },

  async getContent(context) {
    const canReadCost = hasPermission(context.actor, 'stock.read');
    const trend = await fetchSalesTrend(context);
    const products = await fetchRankingTable(context, {
      key: 'products',
      title: 'Sales by product',
      entity: 'products',
      nameLabel: 'Product',
      fields: canReadCost ? [NET_SALES, QTY, MARGIN] : [NET_SALES, QTY],
      series: 'sold_product',
      columns: RANKING_COLUMNS,
    });
    const metrics = [NET_SALES, SALE_COUNT, AVERAGE_SALE].map((field) => buildTrendMetric(trend, field));
    const charts = [
      buildTrendChart({ key: 'trend', title: 'Net sales', kind: 'line' }, trend, [NET_SALES]),
      buildRankingChart({ key: 'products', title: 'Top products' }, products, NET_SALES),
    ];
    if (!canReadCost) {
      return { metrics, charts, tables: [products] };
    }

    const agents = await fetchRankingTable(context, {
      key: 'agents',
      title: 'Sales by agent',
      entity: 'members',
      nameLabel: 'Agent',
      fields: [NET_SALES, SALE_COUNT, MARGIN],
      series: 'agent',
      columns: RANKING_COLUMNS,
    });
    const marginMetrics = [MARGIN, MARGIN_RATE].map((field) => buildTrendMetric(trend, field));
    return { metrics: [...metrics, ...marginMetrics], charts, tables: [products, agents] };
  },
};
