import type { DateRange } from '@company-manager/domain';
import { sql } from 'kysely';
import { getAgeingFigures } from '../ageing.ts';
import { buildRankingChart } from '../charts.ts';
import type { DashboardContext, DashboardDefinition } from '../dashboard-context.ts';
import { buildMetric, defineField } from '../fields.ts';
import { selectRangeTotals } from '../trade-totals.ts';
import { buildTrendMetric } from '../trends.ts';
import { fetchPurchaseTrend, fetchSupplierTable, SPEND } from './purchases.ts';

async function countActiveSuppliers(context: DashboardContext, range: DateRange): Promise<number> {
  const { rows } = await sql`
    select from ${selectRangeTotals(context, 'supplier', range)} group by record_id having sum(item_count) > 0
  `.execute(context.transaction);
  return rows.length;
}

async function getActiveSupplierMetric(context: DashboardContext) {
  return buildMetric(
    defineField('activeCount', 'Active suppliers', 'number'),
    await countActiveSuppliers(context, context.period),
    await countActiveSuppliers(context, context.previousPeriod),
  );
}

export const suppliersDashboard: DashboardDefinition = {
  roles: ['owner', 'manager', 'accountant'],
  getPrimaryMetric: getActiveSupplierMetric,

  async getContent(context) {
    const trend = await fetchPurchaseTrend(context);
    const suppliers = await fetchSupplierTable(context);
    const ageing = await getAgeingFigures(context, 'supplier', 'Payables');
    return {
      metrics: [await getActiveSupplierMetric(context), buildTrendMetric(trend, SPEND), ageing.metric],
      charts: [buildRankingChart({ key: 'suppliers', title: 'Top suppliers' }, suppliers, SPEND), ageing.chart],
      tables: [suppliers],
    };
  },
};
