import { getBranch, incrementCounter, matchMemberScope } from '#modules/core/organisation';
import { createNotFoundError, matchBranches, requirePermission } from '#platform/access.ts';
import type { Actor, RequestContext } from '#platform/context.ts';
import { matchSearch, matchValues } from '#platform/database/conditions.ts';
import { fetchPage, sortByName } from '#platform/database/pagination.ts';
import { generateRecordId } from '#platform/record-ids.ts';
import {
  createFieldError,
  type Page,
  type PosUnit,
  type PosUnitInput,
  type PosUnitQuery,
  type PosUnitUpdate,
  type WithClientId,
} from '@company-manager/contract';
import { hasPermission } from '@company-manager/domain';
import { sql, type Expression, type SqlBool } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { replaceSellers } from './pos-assignments.ts';
import { createWarehouse, getWarehouse } from './warehouses.ts';

function matchAssignedPos(actor: Actor) {
  return sql<boolean>`pos_units.id in (select pos_id from pos_assignments where member_id = ${actor.memberId} and active)`;
}

/** SQL condition: the row of `pos_units` is in the actor's branches or, for a seller, assigned to them. */
export function matchPosScope(actor: Actor): Expression<SqlBool> {
  return hasPermission(actor, 'stock.read')
    ? matchBranches('posUnits.branchId', actor.scopeBranchIds)
    : matchAssignedPos(actor);
}

export function selectPosUnits({ transaction, actor }: RequestContext) {
  return transaction
    .selectFrom('posUnits')
    .innerJoin('branches', 'branches.id', 'posUnits.branchId')
    .innerJoin('warehouses', 'warehouses.id', 'posUnits.warehouseId')
    .selectAll('posUnits')
    .select([
      'branches.name as branchName',
      'warehouses.name as warehouseName',
      matchAssignedPos(actor).as('isAssigned'),
    ])
    .where(matchPosScope(actor));
}

export function selectPosUnitsWithSellers(context: RequestContext) {
  return selectPosUnits(context).select((builder) =>
    jsonArrayFrom(
      builder
        .selectFrom('posAssignments')
        .innerJoin('members', 'members.id', 'posAssignments.memberId')
        .select(['members.id', 'members.name'])
        .whereRef('posId', '=', 'posUnits.id')
        .where('posAssignments.active', '=', true)
        .where('members.status', '<>', 'left')
        .where(matchMemberScope(context.actor))
        .orderBy('members.searchText'),
    ).as('sellers'),
  );
}

export function listPosUnits(context: RequestContext, query: PosUnitQuery): Promise<Page<PosUnit>> {
  const posUnits = selectPosUnitsWithSellers(context)
    .where(matchValues({ 'posUnits.active': query.active }))
    .where(matchSearch('posUnits.searchText', query.search));
  return fetchPage(posUnits, query, sortByName('posUnits'));
}

export function getPosUnit(context: RequestContext, posId: string): Promise<PosUnit> {
  return selectPosUnitsWithSellers(context)
    .where('posUnits.id', '=', posId)
    .executeTakeFirstOrThrow(createNotFoundError);
}

export async function createPosUnit(
  context: RequestContext,
  { id = generateRecordId(), branchId, name, warehouseId, memberIds = [] }: WithClientId<PosUnitInput>,
): Promise<PosUnit> {
  requirePermission(context.actor, 'stock.manage');
  const branch = await getBranch(context, branchId);
  const warehouse = warehouseId
    ? await getWarehouse(context, warehouseId)
    : await createWarehouse(context, { branchId, name });
  if (warehouse.branchId !== branch.id) {
    throw createFieldError('warehouseId', `Choose a warehouse of ${branch.name}`);
  }

  const posCounter = await incrementCounter(context, 'pos_unit');
  const numberPrefix = `S${posCounter.value}`;
  await context.transaction
    .insertInto('posUnits')
    .values({ id, branchId, name, warehouseId: warehouse.id, numberPrefix })
    .execute();
  await replaceSellers(context, id, memberIds);
  return getPosUnit(context, id);
}

export async function updatePosUnit(context: RequestContext, posId: string, input: PosUnitUpdate): Promise<PosUnit> {
  requirePermission(context.actor, 'stock.manage');
  const { memberIds, ...changes } = input;
  if (input.active) {
    // Refuses a deleted branch.
    await getBranch(context, (await getPosUnit(context, posId)).branchId);
  }
  await context.transaction
    .updateTable('posUnits')
    .set((builder) => ({ name: builder.ref('name'), ...changes }))
    .where('id', '=', posId)
    .where(matchPosScope(context.actor))
    .returning('id')
    .executeTakeFirstOrThrow(createNotFoundError);
  if (memberIds) {
    await replaceSellers(context, posId, memberIds);
  }
  return getPosUnit(context, posId);
}
