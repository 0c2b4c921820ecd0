import { verifySessionToken } from '#modules/core/auth';
import type { Actor, CompanyContext, RequestContext, SystemContext } from '#platform/context.ts';
import { buildCompanyEntry, createCompanyContext } from '#platform/database/transactions.ts';
import type { Credentials } from '#platform/http/register-route.ts';
import { ApiError, createFieldError, type Company } from '@company-manager/contract';
import { hasCompanyWideScope, ROLES } from '@company-manager/domain';
import { sql, type Expression } from 'kysely';
import { API_KEY_PREFIX, hashApiKeySecret } from './api-keys.ts';

const BRANCH_SCOPED_ROLES = ROLES.filter((role) => !hasCompanyWideScope({ role }));

/**
 * Returns a context for each active member that matches `condition`. Every request runs this, so one statement also
 * reads the scope and enters the company. The transaction is usable only if exactly one member matches.
 */
async function enterCompanyAsMember(context: SystemContext, condition: Expression<unknown>): Promise<RequestContext[]> {
  const { rows } = await sql<{ company: Company; actor: Actor }>`
    select to_json(companies) as company, ${buildCompanyEntry(sql`companies.id`, sql`members.id`)},
      json_build_object('member_id', members.id, 'name', members.name, 'role', role, 'branch_ids', branch_ids,
        'scope_branch_ids', case when role = any(${BRANCH_SCOPED_ROLES}) then list_branch_subtree_ids(company_id, branch_ids) end) as actor
    from members join companies on companies.id = company_id
    where status = 'active' and ${condition}
  `.execute(context.transaction);
  return rows.map(({ company, actor }) => ({ ...createCompanyContext(context, company), actor }));
}

/** Returns the SQL conditions that the token is still valid, and that the row of `members` belongs to it. */
async function buildTokenConditions(context: SystemContext, token: string) {
  if (token.startsWith(API_KEY_PREFIX)) {
    const isTokenMember = sql`secret_hash = ${hashApiKeySecret(token)}`;
    return { isTokenMember, isValid: sql`exists (select from members where status = 'active' and ${isTokenMember})` };
  }
  const sessionUserId = sql`(select user_id from sessions where id = ${await verifySessionToken(context, token)})`;
  return { isTokenMember: sql`auth_subject = ${sessionUserId}`, isValid: sql`exists ${sessionUserId}` };
}

/** Reads role, scope and status from the database, so a change applies to the member's next request. */
export async function resolveActor(context: SystemContext, { token, companyId }: Credentials): Promise<RequestContext> {
  const { isTokenMember, isValid } = await buildTokenConditions(context, token);
  const condition = companyId ? sql`${isTokenMember} and company_id::text = ${companyId}` : isTokenMember;
  const [requestContext, secondContext] = await enterCompanyAsMember(context, condition);
  if (secondContext) {
    throw createFieldError('X-Company-Id', 'This header is required for a user with several companies');
  }
  if (!requestContext) {
    const { rows } = await sql`select where ${isValid}`.execute(context.transaction);
    throw new ApiError(rows.length > 0 ? 'forbidden' : 'unauthenticated');
  }
  return requestContext;
}

/** Lets a job act as a member, with their current role and scope. Throws `forbidden` if the member is not active. */
export async function resolveMemberContext(context: CompanyContext, memberId: string): Promise<RequestContext> {
  const [requestContext] = await enterCompanyAsMember(context, sql`members.id = ${memberId}`);
  if (!requestContext) {
    throw new ApiError('forbidden');
  }
  return requestContext;
}
