import { requirePermission } from '#platform/access.ts';
import type { CompanyContext, RequestContext } from '#platform/context.ts';
import type { Members } from '#platform/database/schema.ts';
import { ApiError, type Member, type MemberUpdate } from '@company-manager/contract';
import type { Updateable } from 'kysely';
import { canChangeStatus, requirePersonActor, requireRemainingOwner, resolveAssignment } from './member-rules.ts';
import { getManagedMember, getMemberInScope, type MemberRecord } from './member-scope.ts';
import { lockOrganisation } from './organisation-lock.ts';
import { getMember } from './read-members.ts';

export async function writeMember(
  context: CompanyContext,
  memberId: string,
  values: Updateable<Members>,
): Promise<void> {
  await context.transaction.updateTable('members').set(values).where('id', '=', memberId).execute();
}

/** Every member may change their own name. Only an Owner changes a role. */
export async function updateMember(context: RequestContext, memberId: string, input: MemberUpdate): Promise<Member> {
  await lockOrganisation(context);
  const isOwnRename = memberId === context.actor.memberId && Object.keys(input).every((field) => field === 'name');
  const member = isOwnRename ? await getMemberInScope(context, memberId) : await getManagedMember(context, memberId);

  const { name, role, position } = input;
  if (role && role !== member.role) {
    requirePermission(context.actor, 'company.manage');
    await requireRemainingOwner(context, member);
    if (role === 'owner') {
      await requirePersonActor(context);
    }
  }
  await writeMember(context, member.id, { name, role, position, ...(await resolveAssignment(context, member, input)) });
  return getMember(context, member.id);
}

export async function getMemberForStatusChange(context: RequestContext, memberId: string): Promise<MemberRecord> {
  await lockOrganisation(context);
  const member = await getMemberInScope(context, memberId);
  if (!canChangeStatus(context.actor, member)) {
    throw new ApiError('forbidden');
  }
  return member;
}

export async function markMemberAsLeft(context: RequestContext, memberId: string): Promise<Member> {
  const member = await getMemberForStatusChange(context, memberId);
  await requireRemainingOwner(context, member);
  await writeMember(context, member.id, { status: 'left', locationConsent: false });
  return getMember(context, member.id);
}
