import { createNotFoundError, matchBranches, requirePermission } from '#platform/access.ts';
import type { RequestContext } from '#platform/context.ts';
import { matchSearch } from '#platform/database/conditions.ts';
import { fetchPage, sortByName } from '#platform/database/pagination.ts';
import type { ListQuery, Page, TransferTarget } from '@company-manager/contract';
import { sql } from 'kysely';

/** A manager may transfer to any warehouse of the company, and sees only the name of one outside their scope. */
function selectTransferTargets({ transaction, actor }: RequestContext) {
  const isInScope = matchBranches('branchId', actor.scopeBranchIds);
  return transaction
    .selectFrom('warehouses')
    .innerJoin('branches', 'branches.id', 'warehouses.branchId')
    .selectAll('warehouses')
    .select(sql<string | null>`case when ${isInScope} then branches.name end`.as('branchName'))
    .where('branches.deletedAt', 'is', null);
}

export function listTransferTargets(context: RequestContext, query: ListQuery): Promise<Page<TransferTarget>> {
  requirePermission(context.actor, 'stock.manage');
  const targets = selectTransferTargets(context).where(matchSearch('warehouses.searchText', query.search));
  return fetchPage(targets, query, sortByName('warehouses'));
}

export function getTransferTarget(
  context: RequestContext,
  warehouseId: string,
): Promise<TransferTarget & { branchId: string }> {
  requirePermission(context.actor, 'stock.manage');
  return selectTransferTargets(context)
    .where('warehouses.id', '=', warehouseId)
    .executeTakeFirstOrThrow(createNotFoundError);
}
