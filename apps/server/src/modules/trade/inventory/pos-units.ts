import { getBranch, incrementCounter } from '#modules/core/organisation';
import { createNotFoundError, matchBranches, requirePermission } from '#platform/access.ts';
import type { Actor, RequestContext } from '#platform/context.ts';
import { matchSearch, matchValues } from '#platform/database/conditions.ts';
import { fetchPage, sortByName } from '#platform/database/pagination.ts';
import {
  createFieldError,
  type Page,
  type PosUnit,
  type PosUnitInput,
  type PosUnitQuery,
} from '@company-manager/contract';
import { hasPermission } from '@company-manager/domain';
import { sql, type Expression, type SqlBool } from 'kysely';
import { createWarehouse, getWarehouse } from './warehouses.ts';

/** SQL condition: the row of `pos_units` is in the actor's branches or, for a seller, assigned to them. */
export function matchPosScope(actor: Actor): Expression<SqlBool> {
  return hasPermission(actor, 'stock.read')
    ? matchBranches('posUnits.branchId', actor.scopeBranchIds)
    : sql`pos_units.id in (select pos_id from pos_assignments where member_id = ${actor.memberId} and active)`;
}

export function selectPosUnits({ transaction, actor }: RequestContext) {
  return transaction
    .selectFrom('posUnits')
    .innerJoin('branches', 'branches.id', 'posUnits.branchId')
    .innerJoin('warehouses', 'warehouses.id', 'posUnits.warehouseId')
    .selectAll('posUnits')
    .select(['branches.name as branchName', 'warehouses.name as warehouseName'])
    .where(matchPosScope(actor));
}

export function listPosUnits(context: RequestContext, query: PosUnitQuery): Promise<Page<PosUnit>> {
  const posUnits = selectPosUnits(context)
    .where(matchValues({ 'posUnits.active': query.active }))
    .where(matchSearch('posUnits.searchText', query.search));
  return fetchPage(posUnits, query, sortByName('posUnits'));
}

export function getPosUnit(context: RequestContext, posId: string): Promise<PosUnit> {
  return selectPosUnits(context).where('posUnits.id', '=', posId).executeTakeFirstOrThrow(createNotFoundError);
}

export async function createPosUnit(
  context: RequestContext,
  { branchId, name, warehouseId }: PosUnitInput,
): Promise<PosUnit> {
  requirePermission(context.actor, 'stock.manage');
  const branch = await getBranch(context, branchId);
  const warehouse = warehouseId
    ? await getWarehouse(context, warehouseId)
    : await createWarehouse(context, { branchId, name });
  if (warehouse.branchId !== branch.id) {
    throw createFieldError('warehouseId', `Choose a warehouse of ${branch.name}`);
  }

  const numberPrefix = `S${await incrementCounter(context, 'pos_unit')}`;
  const { id } = await context.transaction
    .insertInto('posUnits')
    .values({ branchId, name, warehouseId: warehouse.id, numberPrefix })
    .returning('id')
    .executeTakeFirstOrThrow();
  return getPosUnit(context, id);
}
