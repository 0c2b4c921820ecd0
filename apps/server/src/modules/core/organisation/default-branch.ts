import { isBranchInScope, requirePermission } from '#platform/access.ts';
import type { RequestContext } from '#platform/context.ts';
import { getBranch } from './branches.ts';

/**
 * Returns the branch of a record that does not need one: `requestedId` if given, else the first of `member`'s branches
 * in the actor's scope, else the company's only branch, else null.
 */
export async function resolveRecordBranchId(
  context: RequestContext,
  requestedId: string | null | undefined,
  member: { branchIds: string[] } = context.actor,
): Promise<string | null> {
  if (requestedId) {
    return (await getBranch(context, requestedId)).id;
  }
  const memberBranchId = member.branchIds.find((branchId) => isBranchInScope(context.actor, branchId));
  if (memberBranchId) {
    return memberBranchId;
  }
  const [firstBranch, secondBranch] = await context.transaction
    .selectFrom('branches')
    .select('id')
    .where('deletedAt', 'is', null)
    .limit(2)
    .execute();
  return firstBranch && !secondBranch ? firstBranch.id : null;
}

/** Like `resolveRecordBranchId`, but an explicit null keeps the record out of every branch if the actor can see it there. */
export async function resolveOwningBranchId(
  context: RequestContext,
  requestedId: string | null | undefined,
): Promise<string | null> {
  return requestedId === null && isBranchInScope(context.actor, null)
    ? null
    : resolveRecordBranchId(context, requestedId);
}

/** Returns the branch of such a record after an edit. Undefined keeps `currentId`, and null moves it to the company. */
export async function resolveChangedBranchId(
  context: RequestContext,
  currentId: string | null,
  requestedId: string | null | undefined,
): Promise<string | null> {
  if (requestedId === undefined || requestedId === currentId) {
    return currentId;
  }
  if (requestedId === null) {
    requirePermission(context.actor, 'company.manage');
    return null;
  }
  return (await getBranch(context, requestedId)).id;
}
