import { matchBranches, requirePermission } from '#platform/access.ts';
import type { RequestContext } from '#platform/context.ts';
import { matchSearch, matchValues } from '#platform/database/conditions.ts';
import { fetchPage } from '#platform/database/pagination.ts';
import type { Page, StockLevel, StockLevelQuery } from '@company-manager/contract';
import { getWarehouse } from './warehouses.ts';

export async function listStockLevels(context: RequestContext, query: StockLevelQuery): Promise<Page<StockLevel>> {
  requirePermission(context.actor, 'stock.read');
  if (query.warehouseId) {
    await getWarehouse(context, query.warehouseId);
  }
  const stockLevels = context.transaction
    .selectFrom('stockLevels')
    .innerJoin('warehouses', 'warehouses.id', 'stockLevels.warehouseId')
    .innerJoin('products', 'products.id', 'stockLevels.productId')
    .selectAll('stockLevels')
    .select(['warehouses.name as warehouseName', 'products.name as productName', 'sku', 'unit'])
    .where(matchBranches('warehouses.branchId', context.actor.scopeBranchIds))
    .where(matchValues({ warehouseId: query.warehouseId, productId: query.productId }))
    .where(matchSearch('products.searchText', query.search));
  return fetchPage(stockLevels, query, {
    columns: ['products.searchText', 'products.id', 'warehouseId'],
    direction: 'asc',
    idColumn: 'products.id',
  });
}
