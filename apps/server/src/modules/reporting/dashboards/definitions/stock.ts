import { matchBranches } from '#platform/access.ts';
import { sumMinor } from '@company-manager/domain';
import { sql } from 'kysely';
import { buildRankingChart, buildTrendChart } from '../charts.ts';
import type { DashboardContext, DashboardDefinition } from '../dashboard-context.ts';
import { buildMetric, defineField } from '../fields.ts';
import { fetchTable } from '../tables.ts';
import { selectDailyTotals, selectRecordTotals } from '../trade-totals.ts';
import { buildTrendMetric, fetchComparedMetric, fetchTrend } from '../trends.ts';

const VALUE = defineField('valueMinor', 'Stock value', 'money');
const STOCK_IN = defineField('inMinor', 'Stock in', 'money');
const STOCK_OUT = defineField('outMinor', 'Stock out', 'money');

function selectWarehouseValues(context: DashboardContext, date: string) {
  const totals = selectRecordTotals(context, 'warehouse', { valueMinor: { column: 'amountMinor', to: date } });
  return sql<{ valueMinor: number }>`
    select id, sum(value_minor) as value_minor from ${totals} group by id having sum(value_minor) <> 0`;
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

function fetchNotMovingTable(context: DashboardContext) {
  const totals = selectRecordTotals(context, 'stocked_product', {
    useCount: { column: 'itemCount', ...context.period },
    valueMinor: { column: 'amountMinor' },
    qty: { column: 'qty' },
  });
  return fetchTable(context, {
    key: 'notMoving',
    title: 'Not moving',
    entity: 'products',
    nameLabel: 'Product',
    fields: [VALUE, defineField('qty', 'On hand', 'number')],
    query: sql`select * from ${totals} where use_count <= 0 and qty > 0`,
    orderBy: sql`value_minor desc`,
  });
}

export const stockDashboard: DashboardDefinition = {
  roles: ['owner', 'manager', 'accountant'],
  getPrimaryMetric: getValueMetric,

  async getContent(context) {
    const trend = await fetchTrend(context, selectDailyTotals(context, 'warehouse'), {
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
