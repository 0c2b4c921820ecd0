import { buildRankingChart } from '../charts.ts';
import type { DashboardDefinition } from '../dashboard-context.ts';
import { buildTrendMetric } from '../trends.ts';
import { getActiveContactMetric, getAgeingFigures } from './contacts.ts';
import { fetchPurchaseTrend, fetchSupplierTable, SPEND } from './purchases.ts';

export const suppliersDashboard: DashboardDefinition = {
  roles: ['owner', 'manager', 'accountant'],
  getPrimaryMetric: (context) => getActiveContactMetric(context, 'supplier'),

  async getContent(context) {
    const trend = await fetchPurchaseTrend(context);
    const suppliers = await fetchSupplierTable(context);
    const ageing = await getAgeingFigures(context, 'supplier', 'Payables');
    return {
      metrics: [await getActiveContactMetric(context, 'supplier'), buildTrendMetric(trend, SPEND), ageing.metric],
      charts: [buildRankingChart({ key: 'suppliers', title: 'Top suppliers' }, suppliers, SPEND), ageing.chart],
      tables: [suppliers],
    };
  },
};
