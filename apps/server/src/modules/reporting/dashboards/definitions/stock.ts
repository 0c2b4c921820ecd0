import { matchBranches } from '#platform/access.ts';
import { matchIds } from '#platform/database/conditions.ts';
import { sumMinor } from '@company-manager/domain';
import { sql } from 'kysely';
import { buildRankingChart, buildTrendChart } from '../charts.ts';
import type { DashboardContext, DashboardDefinition } from '../dashboard-context.ts';
import { getRangeThrough } from '../date-ranges.ts';
import { buildMetric, defineField } from '../fields.ts';
import { fetchTable } from '../tables.ts';
import { selectDailyTotals, selectRangeTotals } from '../trade-totals.ts';
import { buildTrendMetric, fetchComparedMetric, fetchTrend } from '../trends.ts';

const VALUE = defineField('valueMinor', 'Stock value', 'money');
const STOCK_IN = defineField('inMinor', 'Stock in', 'money');
const STOCK_OUT = defineField('outMinor', 'Stock out', 'money');

function selectWarehouseValues(context: DashboardContext, date: string) {
  return sql<{ valueMinor: number }>`
    select record_id as id, sum(amount_minor) as value_minor
    from ${selectRangeTotals(context, 'warehouse', getRangeThrough(date))}
    group by record_id having sum(amount_minor) <> 0`;
}

async function getStockValue(context: DashboardContext, date: string): Promise<number> {
  const { rows } = await selectWarehouseValues(context, date).execute(context.transaction);
  return sumMinor(rows.map((row) => row.valueMinor));
}

function getValueMetric(context: DashboardContext) {
  return fetchComparedMetric(context, VALUE, ({ to }) => getStockValue(context, to));
}

function matchWarehouses({ branchIds }: DashboardContext) {
  return sql`warehouse_id in (
    select warehouses.id from warehouses join branches on branches.id = branch_id
    where deleted_at is null and ${matchBranches('branchId', branchIds)})`;
}

function fetchOutOfStockTable(context: DashboardContext) {
  return fetchTable(context, {
    key: 'outOfStock',
    title: 'Out of stock now',
    entity: 'products',
    nameLabel: 'Product',
    fields: [defineField('warehouseName', 'Warehouse', 'text')],
    query: sql`
      select products.id, products.search_text, warehouses.name as warehouse_name
      from stock_levels join products on products.id = product_id join warehouses on warehouses.id = warehouse_id
      where is_empty and not archived and ${matchWarehouses(context)}`,
    orderBy: sql`search_text, warehouse_name`,
  });
}

async function listUnusedProductIds(context: DashboardContext): Promise<string[]> {
  const candidates = context.branchIds
    ? sql`(select product_id as id from stock_levels where ${matchWarehouses(context)}) as stocked_products`
    : sql`products`;
  const { rows } = await sql<{ ids: string[] }>`
    select array(
      select id from (
        select id, 0 as item_count from ${candidates}
        union all select record_id, item_count from ${selectRangeTotals(context, 'sold_product')}
        union all select record_id, item_count from ${selectRangeTotals(context, 'consumed_product')}
      ) as uses
      group by id having sum(item_count) <= 0) as ids
  `.execute(context.transaction);
  return rows[0]?.ids ?? [];
}

async function fetchNotMovingTable(context: DashboardContext) {
  // With the ids as a parameter, the planner knows whether to use the index or to scan every stock level.
  const productIds = await listUnusedProductIds(context);
  return fetchTable(context, {
    key: 'notMoving',
    title: 'Not moving',
    entity: 'products',
    nameLabel: 'Product',
    fields: [VALUE, defineField('qty', 'On hand', 'number')],
    query: sql`
      select product_id as id, sum(value_minor) as value_minor, sum(qty) as qty
      from stock_levels
      where ${matchWarehouses(context)} and ${matchIds('productId', productIds)}
      group by product_id having sum(qty) > 0`,
    orderBy: sql`value_minor desc`,
  });
}

export const stockDashboard: DashboardDefinition = {
  roles: ['owner', 'manager', 'accountant'],
  getPrimaryMetric: getValueMetric,

  async getContent(context) {
    const trend = await fetchTrend(context, selectDailyTotals(context, 'warehouse', context.bothPeriods), {
      inMinor: sql`sum(amount_minor) filter (where category = 'in')`,
      outMinor: sql`-sum(amount_minor) filter (where category = 'out')`,
    });
    const warehouses = await fetchTable(context, {
      key: 'warehouses',
      title: 'Value by warehouse',
      entity: 'warehouses',
      nameLabel: 'Warehouse',
      fields: [VALUE],
      query: selectWarehouseValues(context, context.period.to),
      orderBy: sql`value_minor desc`,
    });
    const outOfStock = await fetchOutOfStockTable(context);
    const notMoving = await fetchNotMovingTable(context);
    return {
      metrics: [
        await getValueMetric(context),
        buildTrendMetric(trend, STOCK_IN),
        buildTrendMetric(trend, STOCK_OUT),
        buildMetric(defineField('outOfStockCount', 'Out of stock now', 'number'), outOfStock.rowCount),
        buildMetric(defineField('notMovingCount', 'Not moving', 'number'), notMoving.rowCount),
      ],
      charts: [
        buildTrendChart({ key: 'trend', title: 'Stock in and out', kind: 'column' }, trend, [STOCK_IN, STOCK_OUT]),
        buildRankingChart({ key: 'warehouses', title: 'Top warehouses' }, warehouses, VALUE),
      ],
      tables: [outOfStock, notMoving, warehouses],
    };
  },
};
