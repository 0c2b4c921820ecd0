import { getProduct } from '#modules/trade/catalogue';
import { matchBranches, requirePermission } from '#platform/access.ts';
import type { RequestContext } from '#platform/context.ts';
import { matchValues } from '#platform/database/conditions.ts';
import { fetchPage } from '#platform/database/pagination.ts';
import type { Page, ProductMovement, StockMovementQuery } from '@company-manager/contract';

export async function listStockMovements(
  context: RequestContext,
  productId: string,
  query: StockMovementQuery,
): Promise<Page<ProductMovement>> {
  requirePermission(context.actor, 'stock.read');
  await getProduct(context, productId);
  const movements = context.transaction
    .selectFrom('stockMovements')
    .innerJoin('warehouses', 'warehouses.id', 'stockMovements.warehouseId')
    .innerJoin('stockDocs', 'stockDocs.id', 'stockMovements.docId')
    .selectAll('stockMovements')
    .select(['warehouses.name as warehouseName', 'stockDocs.type as docType', 'stockDocs.number as docNumber'])
    .where(matchValues({ productId, warehouseId: query.warehouseId }))
    .where(matchBranches('warehouses.branchId', context.actor.scopeBranchIds));
  return fetchPage(movements, query, { columns: ['stockMovements.id'], direction: 'desc' });
}
