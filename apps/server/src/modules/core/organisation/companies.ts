import { requirePermission } from '#platform/access.ts';
import type { RequestContext, SystemContext, UserContext } from '#platform/context.ts';
import { buildCompanyEntry } from '#platform/database/transactions.ts';
import { generateRecordId } from '#platform/record-ids.ts';
import {
  ApiError,
  createFieldError,
  type Company,
  type CompanyInput,
  type CompanyUpdate,
  type SetupProgress,
  type WithClientId,
} from '@company-manager/contract';
import { sql } from 'kysely';
import pg from 'pg';

const INVALID_PARAMETER_VALUE = '22023';

export function canCreateCompany({ services, user }: UserContext): boolean {
  return services.config.COMPANY_CREATOR_EMAILS.some((email) => email === '*' || email === user.email);
}

/** The schema checks `timeZone` against Node's time zone data, which can have names that PostgreSQL's lacks. */
async function requireDatabaseTimeZone({ transaction }: SystemContext, timeZone: string): Promise<void> {
  try {
    await sql`select now() at time zone ${timeZone}`.execute(transaction);
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.code === INVALID_PARAMETER_VALUE) {
      throw createFieldError(
        'timeZone',
        'This server does not know that name. Choose another city in the same time zone',
      );
    }
    throw error;
  }
}

export async function createCompany(
  context: UserContext,
  { id = generateRecordId(), ownerName, ...settings }: WithClientId<CompanyInput>,
): Promise<Company> {
  const { transaction, user, now } = context;
  if (!canCreateCompany(context)) {
    throw new ApiError('forbidden');
  }
  await requireDatabaseTimeZone(context, settings.timeZone);

  const ownerId = generateRecordId();
  // Entering the company first makes its Owner the actor of the events that create it.
  await sql`select ${buildCompanyEntry(sql.val(id), sql.val(ownerId))}`.execute(transaction);
  const company = await transaction
    .insertInto('companies')
    .values({ ...settings, id, createdAt: now.toISOString() })
    .returningAll()
    .executeTakeFirstOrThrow();
  await transaction
    .insertInto('members')
    .values({
      id: ownerId,
      authSubject: user.id,
      name: ownerName,
      email: user.email,
      role: 'owner',
      status: 'active',
    })
    .execute();
  return company;
}

export async function updateCompany(context: RequestContext, input: CompanyUpdate): Promise<Company> {
  const { transaction, actor, company } = context;
  requirePermission(actor, 'company.manage');
  if (input.timeZone) {
    await requireDatabaseTimeZone(context, input.timeZone);
  }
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
