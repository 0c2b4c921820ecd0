import { createNotFoundError, matchBranches, requirePermission } from '#platform/access.ts';
import type { Actor, RequestContext } from '#platform/context.ts';
import { matchSearch, matchValues } from '#platform/database/conditions.ts';
import { fetchPage, sortByName } from '#platform/database/pagination.ts';
import type { Member, MemberQuery, Page } from '@company-manager/contract';
import { hasPermission } from '@company-manager/domain';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { resolveBranchFilter } from './branches.ts';
import { canChangeStatus } from './member-rules.ts';
import { selectMembers, type MemberRecord } from './member-scope.ts';
import { getStaffGroup, matchPositionHolders } from './staff-groups.ts';

/** Builds the list of the `members` row's branches that are in the actor's scope and not deleted. */
export function selectMemberBranches(actor: Actor): RawBuilder<Member['branches']> {
  return sql`(
    select coalesce(json_agg(json_build_object('id', id, 'name', name) order by array_position(members.branch_ids, id)), '[]')
    from branches
    where id = any(members.branch_ids) and deleted_at is null and ${matchBranches('branches.id', actor.scopeBranchIds)})`;
}

function selectProfiles(context: RequestContext) {
  const { actor } = context;
  return selectMembers(context)
    .leftJoin('departments', (join) =>
      join
        .onRef('departments.id', '=', 'members.departmentId')
        .on(matchBranches('departments.branchId', actor.scopeBranchIds)),
    )
    .select(['departments.name as departmentName', selectMemberBranches(actor).as('branches')]);
}

function buildMember(actor: Actor, row: MemberRecord & Pick<Member, 'branches' | 'departmentName'>): Member {
  const { id, name, role, status, branches, email, departmentName, position, locationConsent, invitedAt } = row;
  const summary = {
    id,
    name,
    role,
    status,
    branches,
    branchIds: branches.map((branch) => branch.id),
    hasJoined: row.authSubject !== null,
    canChangeStatus: canChangeStatus(actor, row),
  };
  if (id !== actor.memberId && !hasPermission(actor, 'people.manage')) {
    return summary;
  }
  const departmentId = departmentName ? row.departmentId : null;
  return { ...summary, email, departmentId, departmentName, position, locationConsent, invitedAt };
}

export async function listMembers(context: RequestContext, query: MemberQuery): Promise<Page<Member>> {
  const { role, status, departmentId, positionId, branch, excludeLeft, excludeSelf, search } = query;
  if (departmentId || positionId) {
    requirePermission(context.actor, 'people.manage');
  }
  let members = selectProfiles(context)
    .where(matchValues({ role, status, 'departments.id': departmentId }))
    .where(matchSearch('members.searchText', search));
  if (branch) {
    members = members.where(sql<SqlBool>`members.branch_ids && ${await resolveBranchFilter(context, branch)}`);
  }
  if (positionId) {
    members = members.where(matchPositionHolders(await getStaffGroup(context, 'positions', positionId)));
  }
  if (excludeLeft) {
    members = members.where('status', '<>', 'left');
  }
  if (excludeSelf) {
    members = members.where('members.id', '<>', context.actor.memberId);
  }
  const page = await fetchPage(members, query, sortByName('members'));
  return { ...page, items: page.items.map((row) => buildMember(context.actor, row)) };
}

export async function getMember(context: RequestContext, memberId: string): Promise<Member> {
  const row = await selectProfiles(context)
    .where('members.id', '=', memberId)
    .executeTakeFirstOrThrow(createNotFoundError);
  return buildMember(context.actor, row);
}
