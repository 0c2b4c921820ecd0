import { matchBranches } from '#platform/access.ts';
import { matchDateRange } from '#platform/database/conditions.ts';
import { ASSET_STATUS_LABELS } from '@company-manager/contract';
import { sql } from 'kysely';
import { buildCategoryChart, buildTrendChart, fillCategories } from '../charts.ts';
import type { DashboardContext, DashboardDefinition } from '../dashboard-context.ts';
import { buildMetric, defineField } from '../fields.ts';
import { fetchTable } from '../tables.ts';
import { buildTrendMetric, fetchTrend, mapTrend } from '../trends.ts';

const MAX_CATEGORY_COUNT = 8;

const ASSET_COUNT = defineField('assetCount', 'Assets in service', 'number');
const COST = defineField('costMinor', 'Purchase cost', 'money');
const USAGE = defineField('usageHours', 'Usage', 'hours');

const TOTALS = [
  sql<number>`count(*)`.as('assetCount'),
  sql<number>`coalesce(sum(purchase_cost_minor), 0)`.as('costMinor'),
] as const;

function selectAssets({ transaction, branchIds }: DashboardContext) {
  return transaction.selectFrom('assets').where(matchBranches('assets.branchId', branchIds));
}

function selectAssetsInService(context: DashboardContext, date: string) {
  return selectAssets(context).where('purchaseDate', '<=', date).where('status', '<>', 'retired');
}

/** Usage belongs to the asset's current branch, as access to the asset does. */
function selectUsages(context: DashboardContext) {
  return sql`(select * from asset_usages where asset_id in ${selectAssets(context).select('id')}) as usages`;
}

async function getRegisterMetrics(context: DashboardContext) {
  const getTotals = (date: string) => selectAssetsInService(context, date).select(TOTALS).executeTakeFirstOrThrow();
  const current = await getTotals(context.period.to);
  const previous = await getTotals(context.previousPeriod.to);
  return {
    countMetric: buildMetric(ASSET_COUNT, current.assetCount, previous.assetCount),
    costMetric: buildMetric(COST, current.costMinor, previous.costMinor),
  };
}

async function listRegisterCharts(context: DashboardContext) {
  const statuses = await selectAssets(context)
    .select(['status', ...TOTALS])
    .where('purchaseDate', '<=', context.period.to)
    .groupBy('status')
    .execute();
  const categories = await selectAssetsInService(context, context.period.to)
    .select(['category', ...TOTALS])
    .groupBy('category')
    .orderBy('costMinor', 'desc')
    .orderBy('category')
    .limit(MAX_CATEGORY_COUNT)
    .execute();
  return [{ ...ASSET_COUNT, label: 'Assets' }, COST].flatMap((field) => {
    const statusValues = statuses.map((row) => ({ category: row.status, value: row[field.key] }));
    const statusPoints = fillCategories(ASSET_STATUS_LABELS, statusValues);
    const categoryPoints = categories.map((row) => ({ label: row.category, value: row[field.key] }));
    return [
      buildCategoryChart({ key: `${field.key}ByStatus`, title: `${field.label} by status` }, field, statusPoints),
      buildCategoryChart({ key: `${field.key}ByCategory`, title: `${field.label} by category` }, field, categoryPoints),
    ];
  });
}

export const assetsDashboard: DashboardDefinition = {
  roles: ['owner', 'manager', 'accountant'],

  async getPrimaryMetric(context) {
    return (await getRegisterMetrics(context)).countMetric;
  },

  async getContent(context) {
    const isInPeriod = matchDateRange('date', context.period);
    const { countMetric, costMetric } = await getRegisterMetrics(context);
    const trend = mapTrend(
      await fetchTrend(context, selectUsages(context), { hourHundredths: sql`100 * sum(hours)` }),
      ({ hourHundredths }) => ({ usageHours: hourHundredths / 100 }),
    );
    const usage = await fetchTable(context, {
      key: 'usage',
      title: 'Usage by asset',
      entity: 'assets',
      nameLabel: 'Asset',
      fields: [USAGE, defineField('entryCount', 'Log entries', 'number')],
      query: sql`
        select asset_id as id, coalesce(sum(hours), 0) as usage_hours, count(*) as entry_count
        from ${selectUsages(context)} where ${isInPeriod} group by asset_id`,
      orderBy: sql`usage_hours desc`,
    });
    const idleAssets = await fetchTable(context, {
      key: 'idleAssets',
      title: 'Idle assets',
      entity: 'assets',
      nameLabel: 'Asset',
      fields: [COST, defineField('tag', 'Tag', 'text')],
      query: sql`${selectAssetsInService(context, context.period.to)
        .select(['id', 'tag', 'purchaseCostMinor as costMinor'])
        .where('status', '<>', 'maintenance')
        .where(sql<boolean>`not exists (select from asset_usages where asset_id = assets.id and ${isInPeriod})`)}`,
      orderBy: sql`cost_minor desc`,
    });
    return {
      metrics: [
        countMetric,
        costMetric,
        buildTrendMetric(trend, USAGE),
        buildMetric(defineField('idleCount', 'Idle assets', 'number'), idleAssets.rowCount),
      ],
      charts: [
        buildTrendChart({ key: 'trend', title: 'Usage', kind: 'column' }, trend, [USAGE]),
        ...(await listRegisterCharts(context)),
      ],
      tables: [usage, idleAssets],
    };
  },
};
