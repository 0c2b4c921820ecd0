import { createNotFoundError } from '#platform/access.ts';
import type { Actor, RequestContext } from '#platform/context.ts';
import type { Members } from '#platform/database/schema.ts';
import { ApiError } from '@company-manager/contract';
import { canManageMember, hasPermission } from '@company-manager/domain';
import { sql, type Expression, type Selectable, type SqlBool } from 'kysely';

export type MemberRecord = Selectable<Members>;

/** SQL condition: the row of `members` is the actor, or a person who shares a branch with the actor's scope. */
export function matchMemberScope(actor: Actor): Expression<SqlBool> {
  if (actor.scopeBranchIds === null) {
    return sql`members.kind = 'person'`;
  }
  const branchIds = hasPermission(actor, 'people.readNames') ? actor.scopeBranchIds : [];
  return sql`(members.kind = 'person' and (members.id = ${actor.memberId} or members.branch_ids && ${branchIds}))`;
}

export function selectMembers({ transaction, actor }: RequestContext) {
  return transaction.selectFrom('members').selectAll('members').where(matchMemberScope(actor));
}

export function getMemberInScope(context: RequestContext, memberId: string): Promise<MemberRecord> {
  return selectMembers(context).where('members.id', '=', memberId).executeTakeFirstOrThrow(createNotFoundError);
}

/** Returns a member whom the actor manages. */
export async function getManagedMember(context: RequestContext, memberId: string): Promise<MemberRecord> {
  const member = await getMemberInScope(context, memberId);
  if (!canManageMember(context.actor, member)) {
    throw new ApiError('forbidden');
  }
  return member;
}
