import type { RequestContext } from '#platform/context.ts';
import {
  ApiError,
  DASHBOARD_KEYS,
  DASHBOARD_TITLES,
  type Dashboard,
  type DashboardKey,
  type DashboardList,
  type ReportQuery,
} from '@company-manager/contract';
import { getAttentionCounts } from './attention.ts';
import { createDashboardContext, type DashboardDefinition } from './dashboard-context.ts';
import { assetsDashboard } from './definitions/assets.ts';
import { attendanceDashboard } from './definitions/attendance.ts';
import { compensationDashboard } from './definitions/compensation.ts';
import { customersDashboard } from './definitions/customers.ts';
import { financeDashboard } from './definitions/finance.ts';
import { locationDashboard } from './definitions/location.ts';
import { posDashboard } from './definitions/pos.ts';
import { purchasesDashboard } from './definitions/purchases.ts';
import { salesDashboard } from './definitions/sales.ts';
import { stockDashboard } from './definitions/stock.ts';
import { suppliersDashboard } from './definitions/suppliers.ts';

const DEFINITIONS: Record<DashboardKey, DashboardDefinition> = {
  sales: salesDashboard,
  purchases: purchasesDashboard,
  stock: stockDashboard,
  pos: posDashboard,
  customers: customersDashboard,
  suppliers: suppliersDashboard,
  attendance: attendanceDashboard,
  location: locationDashboard,
  compensation: compensationDashboard,
  assets: assetsDashboard,
  finance: financeDashboard,
};

export async function listDashboards(requestContext: RequestContext, query: ReportQuery): Promise<DashboardList> {
  const context = await createDashboardContext(requestContext, query);
  const allowedKeys = DASHBOARD_KEYS.filter((key) => DEFINITIONS[key].roles.includes(context.actor.role));
  const items: DashboardList['items'] = [];
  for (const key of allowedKeys) {
    items.push({ key, title: DASHBOARD_TITLES[key], primaryMetric: await DEFINITIONS[key].getPrimaryMetric(context) });
  }
  const { period, previousPeriod } = context;
  return { period, previousPeriod, items, attention: await getAttentionCounts(context) };
}

/** Each table has its first 10 rows, or every row with `includesAllRows`. */
export async function getDashboard(
  requestContext: RequestContext,
  key: DashboardKey,
  query: ReportQuery,
  { includesAllRows = false } = {},
): Promise<Dashboard> {
  const definition = DEFINITIONS[key];
  if (!definition.roles.includes(requestContext.actor.role)) {
    throw new ApiError('forbidden');
  }
  const context = await createDashboardContext(requestContext, query, includesAllRows);
  const { period, previousPeriod } = context;
  return { key, title: DASHBOARD_TITLES[key], period, previousPeriod, ...(await definition.getContent(context)) };
}
