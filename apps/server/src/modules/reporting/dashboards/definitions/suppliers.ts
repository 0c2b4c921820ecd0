import type { DateRange } from '@company-manager/domain';
import { sql } from 'kysely';
import { getAgeingFigures } from '../ageing.ts';
import { buildRankingChart } from '../charts.ts';
import type { DashboardContext, DashboardDefinition } from '../dashboard-context.ts';
import { defineField } from '../fields.ts';
import { selectRecordTotals } from '../trade-totals.ts';
import { buildTrendMetric, fetchComparedMetric } from '../trends.ts';
import { fetchPurchaseTrend, fetchSupplierTable, SPEND } from './purchases.ts';

async function countActiveSuppliers(context: DashboardContext, range: DateRange): Promise<number> {
  const totals = selectRecordTotals(context, 'supplier', { purchaseCount: { column: 'itemCount', ...range } });
  const { rows } = await sql`select from ${totals} where purchase_count > 0`.execute(context.transaction);
  return rows.length;
}

function getActiveSupplierMetric(context: DashboardContext) {
  const field = defineField('activeCount', 'Active suppliers', 'number');
  return fetchComparedMetric(context, field, (range) => countActiveSuppliers(context, range));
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
