import { createNotFoundError } from '#platform/access.ts';
import type { RequestContext, UserContext } from '#platform/context.ts';
import { enterCompany } from '#platform/database/transactions.ts';
import { enqueueJob } from '#platform/jobs/job.ts';
import { ApiError, type Member, type MemberInput, type Membership, type WithClientId } from '@company-manager/contract';
import { canManageMember, type Role } from '@company-manager/domain';
import { resolveRecordBranchId } from './default-branch.ts';
import { sendInvitationJob } from './jobs.ts';
import { canChangeStatus, requirePersonActor, resolveAssignment } from './member-rules.ts';
import { selectMembers } from './member-scope.ts';
import { lockOrganisation } from './organisation-lock.ts';
import { getMember } from './read-members.ts';
import { getMemberForStatusChange, updateMember, writeMember } from './update-member.ts';

async function requireInvitableRole(context: RequestContext, role: Role): Promise<void> {
  if (!canManageMember(context.actor, { role })) {
    throw new ApiError('forbidden');
  }
  if (role === 'owner') {
    await requirePersonActor(context);
  }
}

async function listDefaultBranchIds(context: RequestContext): Promise<string[]> {
  const branchId = await resolveRecordBranchId(context, undefined);
  return branchId ? [branchId] : [];
}

/** The address of a person who has left reuses their record, so that their history stays in one place. */
export async function inviteMember(context: RequestContext, input: WithClientId<MemberInput>): Promise<Member> {
  await requireInvitableRole(context, input.role);
  await lockOrganisation(context);
  // The client does not choose the member's id, because an invitation is looked up by that id in all companies.
  const values = { ...input, id: undefined, branchIds: input.branchIds ?? (await listDefaultBranchIds(context)) };

  const existingMember = await selectMembers(context).where('email', '=', input.email).executeTakeFirst();
  if (existingMember?.status === 'left' && canChangeStatus(context.actor, existingMember)) {
    await updateMember(context, existingMember.id, values);
    return resendInvitation(context, existingMember.id);
  }

  const assignment = await resolveAssignment(context, { branchIds: [], departmentId: null }, values);
  const { id } = await context.transaction
    .insertInto('members')
    .values({ ...values, ...assignment, status: 'invited', invitedAt: context.now.toISOString() })
    .returning('id')
    .executeTakeFirstOrThrow();
  await enqueueJob(context, sendInvitationJob, id);
  return getMember(context, id);
}

export async function resendInvitation(context: RequestContext, memberId: string): Promise<Member> {
  const member = await getMemberForStatusChange(context, memberId);
  await requireInvitableRole(context, member.role);
  if (member.status === 'active') {
    throw new ApiError('invitation_not_pending');
  }

  // The profile omits the branches that were deleted after the person left.
  const { branchIds } = await getMember(context, memberId);
  await writeMember(context, memberId, { status: 'invited', invitedAt: context.now.toISOString(), branchIds });
  await enqueueJob(context, sendInvitationJob, memberId);
  return getMember(context, memberId);
}

export async function revokeInvitation(context: RequestContext, memberId: string): Promise<Member> {
  const member = await getMemberForStatusChange(context, memberId);
  if (member.status !== 'invited') {
    throw new ApiError('invitation_not_pending');
  }
  await writeMember(context, memberId, { status: 'left' });
  return getMember(context, memberId);
}

/** Enters the company of an invitation to the user's address, and reads the member under the organisation lock. */
async function enterInvitingCompany(context: UserContext, memberId: string) {
  const memberQuery = context.transaction
    .selectFrom('members')
    .selectAll()
    .where('id', '=', memberId)
    .where('email', '=', context.user.email);
  const { companyId } = await memberQuery.executeTakeFirstOrThrow(createNotFoundError);
  const companyContext = await enterCompany(context, companyId, memberId);
  await lockOrganisation(companyContext);
  return { companyContext, member: await memberQuery.executeTakeFirstOrThrow() };
}

export async function acceptInvitation(context: UserContext, memberId: string): Promise<Membership> {
  const { companyContext, member } = await enterInvitingCompany(context, memberId);
  if (member.status === 'left') {
    throw new ApiError('invitation_not_pending');
  }
  await writeMember(companyContext, memberId, { status: 'active', authSubject: context.user.id });
  return { ...member, memberId, company: companyContext.company };
}

export async function declineInvitation(context: UserContext, memberId: string): Promise<void> {
  const { companyContext, member } = await enterInvitingCompany(context, memberId);
  if (member.status === 'active') {
    throw new ApiError('invitation_not_pending');
  }
  await writeMember(companyContext, memberId, { status: 'left' });
}
