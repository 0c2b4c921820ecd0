import type { UserContext } from '#platform/context.ts';
import type { CurrentUser } from '@company-manager/contract';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { canCreateCompany } from './companies.ts';

export async function getCurrentUser(context: UserContext): Promise<CurrentUser> {
  const { transaction, user } = context;
  const memberships = await transaction
    .selectFrom('members')
    .select(['id as memberId', 'companyId', 'name', 'role', 'branchIds', 'locationConsent'])
    .select((builder) =>
      jsonObjectFrom(builder.selectFrom('companies').selectAll().whereRef('companies.id', '=', 'members.companyId'))
        .$notNull()
        .as('company'),
    )
    .where('authSubject', '=', user.id)
    .where('status', '=', 'active')
    .orderBy('createdAt')
    .execute();
  const invitations = await transaction
    .selectFrom('members')
    .innerJoin('companies', 'companies.id', 'members.companyId')
    .select(['members.id as memberId', 'companyId', 'companies.name as companyName', 'role'])
    .where('email', '=', user.email)
    .where('status', '=', 'invited')
    .orderBy('members.createdAt')
    .execute();
  return { ...user, canCreateCompany: canCreateCompany(context), memberships, invitations };
}
