import { requirePermission } from '#platform/access.ts';
import type { RequestContext, UserContext } from '#platform/context.ts';
import {
  ApiError,
  type Company,
  type CompanyInput,
  type CompanyUpdate,
  type SetupProgress,
  type WithClientId,
} from '@company-manager/contract';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';

export function canCreateCompany({ services, user }: UserContext): boolean {
  return services.config.COMPANY_CREATOR_EMAILS.some((email) => email === '*' || email === user.email);
}

export async function createCompany(
  context: UserContext,
  { id = randomUUID(), ownerName, ...settings }: WithClientId<CompanyInput>,
): Promise<Company> {
  const { transaction, user, now } = context;
  if (!canCreateCompany(context)) {
    throw new ApiError('forbidden');
  }

  const ownerId = randomUUID();
  await sql`select set_config('app.actor_id', ${ownerId}, true)`.execute(transaction);
  const company = await transaction
    .insertInto('companies')
    .values({ ...settings, id, createdAt: now.toISOString() })
    .returningAll()
    .executeTakeFirstOrThrow();
  await transaction
    .insertInto('members')
    .values({
      id: ownerId,
      companyId: company.id,
      authSubject: user.id,
      name: ownerName,
      email: user.email,
      role: 'owner',
      status: 'active',
    })
    .execute();
  return company;
}

export function updateCompany({ transaction, actor, company }: RequestContext, input: CompanyUpdate): Promise<Company> {
  requirePermission(actor, 'company.manage');
  return transaction
    .updateTable('companies')
    .set({ name: company.name, ...input })
    .where('id', '=', company.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function getSetupProgress({ transaction, actor }: RequestContext): Promise<SetupProgress> {
  requirePermission(actor, 'company.manage');
  return transaction
    .selectNoFrom([
      sql<boolean>`exists (select from branches where deleted_at is null)`.as('hasBranch'),
      sql<boolean>`exists (select from products)`.as('hasProduct'),
      sql<boolean>`exists (select from pos_units)`.as('hasPos'),
      sql<boolean>`exists (select from stock_levels)`.as('hasStock'),
      sql<boolean>`exists (select from stock_docs where type = 'sale')`.as('hasSale'),
    ])
    .executeTakeFirstOrThrow();
}
