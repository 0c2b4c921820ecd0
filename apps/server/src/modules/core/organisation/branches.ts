import { createNotFoundError, isBranchInScope, matchBranches, requirePermission } from '#platform/access.ts';
import type { CompanyContext, RequestContext } from '#platform/context.ts';
import { matchIds, matchSearch } from '#platform/database/conditions.ts';
import { fetchPage, sortByName } from '#platform/database/pagination.ts';
import {
  ApiError,
  type Branch,
  type BranchInput,
  type ListQuery,
  type Page,
  type WithClientId,
} from '@company-manager/contract';
import { sql } from 'kysely';
import { lockOrganisation } from './organisation-lock.ts';

function selectBranches({ transaction, actor }: RequestContext) {
  return transaction
    .selectFrom('branches')
    .selectAll()
    .where('deletedAt', 'is', null)
    .where(matchBranches('id', actor.scopeBranchIds));
}

export function listBranches(context: RequestContext, query: ListQuery): Promise<Page<Branch>> {
  return fetchPage(
    selectBranches(context).where(matchSearch('searchText', query.search)),
    query,
    sortByName('branches'),
  );
}

export function getBranch(context: RequestContext, branchId: string): Promise<Branch> {
  return selectBranches(context).where('id', '=', branchId).executeTakeFirstOrThrow(createNotFoundError);
}

/** Throws `not_found` unless each of the distinct `branchIds` is in scope and not deleted. */
export async function requireBranches(context: RequestContext, branchIds: string[]): Promise<void> {
  const branches = await selectBranches(context).where(matchIds('id', branchIds)).execute();
  if (branches.length < branchIds.length) {
    throw createNotFoundError();
  }
}

/** Returns `rootIds` and their descendants. */
export async function listBranchSubtreeIds(context: CompanyContext, rootIds: string[]): Promise<string[]> {
  const { branchIds } = await context.transaction
    .selectNoFrom(sql<string[]>`list_branch_subtree_ids(${context.company.id}, ${rootIds})`.as('branchIds'))
    .executeTakeFirstOrThrow();
  return branchIds;
}

/** Combines an optional `branch` filter with the actor's scope. Pass the result to `matchBranches`. */
export async function resolveBranchFilter(
  context: RequestContext,
  branchId: string | undefined,
): Promise<string[] | null> {
  if (!branchId) {
    return context.actor.scopeBranchIds;
  }
  // A deleted branch is accepted, because its history stays readable.
  const subtreeIds = await listBranchSubtreeIds(context, [branchId]);
  if (subtreeIds.length === 0 || !isBranchInScope(context.actor, branchId)) {
    throw createNotFoundError();
  }
  return subtreeIds;
}

export async function createBranch(context: RequestContext, input: WithClientId<BranchInput>): Promise<Branch> {
  requirePermission(context.actor, 'company.manage');
  await lockOrganisation(context);
  if (input.parentId) {
    await getBranch(context, input.parentId);
  }
  return context.transaction.insertInto('branches').values(input).returningAll().executeTakeFirstOrThrow();
}

export async function updateBranch(
  context: RequestContext,
  branchId: string,
  input: Partial<BranchInput>,
): Promise<Branch> {
  requirePermission(context.actor, 'company.manage');
  await lockOrganisation(context);
  const branch = await getBranch(context, branchId);

  if (input.parentId) {
    const parent = await getBranch(context, input.parentId);
    const subtreeIds = await listBranchSubtreeIds(context, [branch.id]);
    if (subtreeIds.includes(parent.id)) {
      throw new ApiError('branch_cycle');
    }
  }
  return context.transaction
    .updateTable('branches')
    .set({ name: branch.name, ...input })
    .where('id', '=', branch.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}
