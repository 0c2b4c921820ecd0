import { isBranchInScope, matchBranches } from '#platform/access.ts';
import type { Actor, RequestContext } from '#platform/context.ts';
import { ApiError, createFieldError, type MemberUpdate } from '@company-manager/contract';
import { canManageMember } from '@company-manager/domain';
import { listBranchSubtreeIds, requireBranches } from './branches.ts';
import type { MemberRecord } from './member-scope.ts';
import { getStaffGroup } from './staff-groups.ts';

type Assignment = Pick<MemberRecord, 'branchIds' | 'departmentId'>;

/**
 * A status applies to the whole company, so a manager needs all of the member's branches in scope. Only an Owner
 * restores the access of a former member.
 */
export function canChangeStatus(actor: Actor, member: MemberRecord): boolean {
  const isFormerMember = member.status === 'left' && member.authSubject !== null;
  if (isFormerMember) {
    return actor.role === 'owner';
  }
  return canManageMember(actor, member) && member.branchIds.every((branchId) => isBranchInScope(actor, branchId));
}

/** Refuses an API key, so that a leaked key can neither create keys nor change who is an Owner. */
export async function requirePersonActor({ transaction, actor }: RequestContext): Promise<void> {
  await transaction
    .selectFrom('members')
    .select('id')
    .where('id', '=', actor.memberId)
    .where('kind', '=', 'person')
    .executeTakeFirstOrThrow(() => new ApiError('forbidden'));
}

/** Checks that an active Owner remains without `member`. The caller must hold the organisation lock. */
export async function requireRemainingOwner(context: RequestContext, member: MemberRecord): Promise<void> {
  if (member.role !== 'owner') {
    return;
  }
  await requirePersonActor(context);
  await context.transaction
    .selectFrom('members')
    .select('id')
    .where((builder) => builder.and({ kind: 'person', role: 'owner', status: 'active' }))
    .where('id', '<>', member.id)
    .executeTakeFirstOrThrow(() => new ApiError('last_owner'));
}

async function resolveBranchIds(
  context: RequestContext,
  currentIds: string[],
  requestedIds: string[],
): Promise<string[]> {
  const { actor } = context;
  if (requestedIds.length === 0 && actor.scopeBranchIds !== null) {
    throw createFieldError('branchIds', 'Choose at least one of your branches');
  }
  await requireBranches(context, requestedIds);
  // The existing order is kept, because the first branch is the default for the member's records.
  const keptIds = currentIds.filter((id) => requestedIds.includes(id) || !isBranchInScope(actor, id));
  return [...new Set([...keptIds, ...requestedIds])];
}

/**
 * Returns the branches and department that result from `input`. Branches outside the actor's scope are kept, and a
 * department is cleared when its branch is removed.
 */
export async function resolveAssignment(
  context: RequestContext,
  current: Assignment,
  input: MemberUpdate,
): Promise<Assignment> {
  const branchIds = input.branchIds
    ? await resolveBranchIds(context, current.branchIds, input.branchIds)
    : current.branchIds;
  const departmentId = input.departmentId === undefined ? current.departmentId : input.departmentId;
  if (departmentId === null) {
    return { branchIds, departmentId };
  }

  const matchingDepartment = await context.transaction
    .selectFrom('departments')
    .select('id')
    .where('id', '=', departmentId)
    .where(matchBranches('branchId', await listBranchSubtreeIds(context, branchIds)))
    .executeTakeFirst();
  if (input.departmentId) {
    const { branchName } = await getStaffGroup(context, 'departments', input.departmentId);
    if (!matchingDepartment) {
      throw createFieldError('departmentId', `This department is in ${branchName}. Add that branch, or choose another`);
    }
  }
  return { branchIds, departmentId: matchingDepartment?.id ?? null };
}
