import * as v from 'valibot';
import { reportQuerySchema } from '../fields.ts';
import type { RouteTable } from '../route.ts';

export const DASHBOARD_KEYS = [
  'sales',
  'purchases',
  'stock',
  'pos',
  'customers',
  'suppliers',
  'attendance',
  'location',
  'compensation',
  'assets',
  'finance',
] as const;
export type DashboardKey = (typeof DASHBOARD_KEYS)[number];
export const dashboardKeySchema = v.picklist(DASHBOARD_KEYS);

export const DASHBOARD_TITLES: Record<DashboardKey, string> = {
  sales: 'Sales',
  purchases: 'Purchases',
  stock: 'Stock',
  pos: 'POS performance',
  customers: 'Customers',
  suppliers: 'Suppliers',
  attendance: 'Attendance',
  location: 'Workforce location coverage',
  compensation: 'Compensation',
  assets: 'Assets',
  finance: 'Finance',
};

const valueTypeSchema = v.pipe(
  v.picklist(['money', 'number', 'percent', 'hours', 'kilometres', 'text', 'instant']),
  v.description('`money` is in minor units. `text` and `instant` are strings, and the other types are numbers'),
);
export type DashboardValueType = v.InferOutput<typeof valueTypeSchema>;

const fieldSchema = v.object({ key: v.string(), label: v.string(), valueType: valueTypeSchema });
export type DashboardField = v.InferOutput<typeof fieldSchema>;

const metricSchema = v.object({
  ...fieldSchema.entries,
  value: v.pipe(v.nullable(v.number()), v.description('Null if undefined, such as an average of no sales')),
  previousValue: v.pipe(v.nullable(v.number()), v.description('Null if there is nothing to compare with')),
});
export type DashboardMetric = v.InferOutput<typeof metricSchema>;

const chartSchema = v.object({
  key: v.string(),
  title: v.string(),
  kind: v.pipe(v.picklist(['line', 'column', 'bar']), v.description('Columns are vertical and bars horizontal')),
  valueType: valueTypeSchema,
  interval: v.pipe(
    v.nullable(v.picklist(['day', 'week', 'month'])),
    v.description('If set, each label is the first date of an interval within the period'),
  ),
  labels: v.array(v.string()),
  series: v.array(v.object({ label: v.string(), values: v.array(v.nullable(v.number())) })),
});
export type DashboardChart = v.InferOutput<typeof chartSchema>;

const tableSchema = v.object({
  key: v.string(),
  title: v.string(),
  entity: v.pipe(
    v.picklist(['products', 'contacts', 'members', 'warehouses', 'pos_units', 'shifts', 'assets', 'accounts']),
    v.description("The kind of record that each row's id refers to"),
  ),
  columns: v.array(fieldSchema),
  rows: v.array(
    v.object({
      id: v.string(),
      values: v.pipe(
        v.record(v.string(), v.nullable(v.union([v.string(), v.number()]))),
        v.description('By column key'),
      ),
    }),
  ),
  rowCount: v.pipe(v.number(), v.description('Includes the rows after the first 10, which are not returned')),
});
export type DashboardTable = v.InferOutput<typeof tableSchema>;

const dateRangeSchema = v.object({ from: v.string(), to: v.string() });

const dashboardSchema = v.object({
  key: dashboardKeySchema,
  title: v.string(),
  period: dateRangeSchema,
  previousPeriod: dateRangeSchema,
  emptyReason: v.optional(v.literal('financial_mode_off')),
  metrics: v.array(metricSchema),
  charts: v.array(chartSchema),
  tables: v.array(tableSchema),
});
export type Dashboard = v.InferOutput<typeof dashboardSchema>;

const dashboardListSchema = v.object({
  period: dateRangeSchema,
  previousPeriod: dateRangeSchema,
  items: v.array(v.object({ key: dashboardKeySchema, title: v.string(), primaryMetric: metricSchema })),
  attention: v.object({
    salesToReviewCount: v.number(),
    flaggedShiftCount: v.pipe(v.number(), v.description('Shifts of the last 7 days')),
    documentsToSignCount: v.number(),
    expiringDocumentCount: v.number(),
  }),
});
export type DashboardList = v.InferOutput<typeof dashboardListSchema>;

export const dashboardRoutes = {
  listDashboards: {
    method: 'GET',
    path: '/dashboards',
    summary: "List the caller's dashboards with their headline figures, and count what needs attention",
    query: reportQuerySchema,
    response: dashboardListSchema,
  },
  getDashboard: {
    method: 'GET',
    path: '/dashboards/:key',
    summary: 'Read a dashboard, by default for the last 30 days',
    params: v.object({ key: dashboardKeySchema }),
    query: reportQuerySchema,
    response: dashboardSchema,
  },
} satisfies RouteTable;
