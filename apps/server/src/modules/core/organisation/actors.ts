import { verifySessionToken } from '#modules/core/auth';
import type { Actor, CompanyContext, RequestContext, SystemContext } from '#platform/context.ts';
import { enterCompany } from '#platform/database/transactions.ts';
import type { Credentials } from '#platform/http/register-route.ts';
import { ApiError, createFieldError } from '@company-manager/contract';
import { hasCompanyWideScope } from '@company-manager/domain';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { API_KEY_PREFIX, hashApiKeySecret } from './api-keys.ts';
import { listBranchSubtreeIds } from './branches.ts';

type ActiveMember = Omit<Actor, 'scopeBranchIds'> & { companyId: string };

function selectActiveMembers({ transaction }: SystemContext) {
  return transaction
    .selectFrom('members')
    .select(['members.id as memberId', 'companyId', 'role', 'branchIds'])
    .where('status', '=', 'active');
}

function getApiKeyMember(context: SystemContext, secret: string): Promise<ActiveMember> {
  return selectActiveMembers(context)
    .where('secretHash', '=', hashApiKeySecret(secret))
    .executeTakeFirstOrThrow(() => new ApiError('unauthenticated'));
}

async function listSessionMembers(context: SystemContext, token: string): Promise<ActiveMember[]> {
  const members = selectActiveMembers(context).where('authSubject', '=', sql.ref<string>('sessions.userId'));
  const session = await context.transaction
    .selectFrom('sessions')
    .select(jsonArrayFrom(members).as('members'))
    .where('id', '=', await verifySessionToken(context, token))
    .executeTakeFirstOrThrow(() => new ApiError('unauthenticated'));
  return session.members;
}

async function enterCompanyAsMember(
  context: SystemContext,
  { companyId, ...member }: ActiveMember,
): Promise<RequestContext> {
  const companyContext = await enterCompany(context, companyId, member.memberId);
  const scopeBranchIds = hasCompanyWideScope(member)
    ? null
    : await listBranchSubtreeIds(companyContext, member.branchIds);
  return { ...companyContext, actor: { ...member, scopeBranchIds } };
}

/** Reads role, scope and status from the database, so a change applies to the member's next request. */
export async function resolveActor(context: SystemContext, { token, companyId }: Credentials): Promise<RequestContext> {
  const members = token.startsWith(API_KEY_PREFIX)
    ? [await getApiKeyMember(context, token)]
    : await listSessionMembers(context, token);
  if (!companyId && members.length > 1) {
    throw createFieldError('X-Company-Id', 'This header is required for a user with several companies');
  }
  const member = members.find((candidate) => !companyId || candidate.companyId === companyId);
  if (!member) {
    throw new ApiError('forbidden');
  }
  return enterCompanyAsMember(context, member);
}

/** Lets a job act as a member, with their current role and scope. Throws `forbidden` if the member is not active. */
export async function resolveMemberContext(context: CompanyContext, memberId: string): Promise<RequestContext> {
  const member = await selectActiveMembers(context)
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow(() => new ApiError('forbidden'));
  return enterCompanyAsMember(context, member);
}
