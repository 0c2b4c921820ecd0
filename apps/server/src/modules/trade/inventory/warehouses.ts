import { getBranch } from '#modules/core/organisation';
import { createNotFoundError, matchBranches, requirePermission } from '#platform/access.ts';
import type { RequestContext } from '#platform/context.ts';
import { matchSearch } from '#platform/database/conditions.ts';
import { fetchPage, sortByName } from '#platform/database/pagination.ts';
import type { ListQuery, Page, Warehouse, WarehouseInput, WithClientId } from '@company-manager/contract';

export function selectWarehouses({ transaction, actor }: RequestContext) {
  return transaction
    .selectFrom('warehouses')
    .innerJoin('branches', 'branches.id', 'warehouses.branchId')
    .selectAll('warehouses')
    .select('branches.name as branchName')
    .where('branches.deletedAt', 'is', null)
    .where(matchBranches('branchId', actor.scopeBranchIds));
}

export function listWarehouses(context: RequestContext, query: ListQuery): Promise<Page<Warehouse>> {
  requirePermission(context.actor, 'stock.read');
  const warehouses = selectWarehouses(context).where(matchSearch('warehouses.searchText', query.search));
  return fetchPage(warehouses, query, sortByName('warehouses'));
}

export function getWarehouse(context: RequestContext, warehouseId: string): Promise<Warehouse> {
  requirePermission(context.actor, 'stock.read');
  return selectWarehouses(context)
    .where('warehouses.id', '=', warehouseId)
    .executeTakeFirstOrThrow(createNotFoundError);
}

export async function createWarehouse(
  context: RequestContext,
  input: WithClientId<WarehouseInput>,
): Promise<Warehouse> {
  requirePermission(context.actor, 'stock.manage');
  const branch = await getBranch(context, input.branchId);
  const warehouse = await context.transaction
    .insertInto('warehouses')
    .values(input)
    .returningAll()
    .executeTakeFirstOrThrow();
  return { ...warehouse, branchName: branch.name };
}

export async function updateWarehouse(
  context: RequestContext,
  warehouseId: string,
  input: { name?: string },
): Promise<Warehouse> {
  requirePermission(context.actor, 'stock.manage');
  const warehouse = await getWarehouse(context, warehouseId);
  const { name = warehouse.name } = input;
  await context.transaction.updateTable('warehouses').set({ name }).where('id', '=', warehouseId).execute();
  return { ...warehouse, name };
}
