import type { Company } from '@company-manager/contract';
import { getBusinessDate } from '@company-manager/domain';
import type { Expression, RawBuilder } from 'kysely';
import { sql, type IsolationLevel } from 'kysely';
import { createNotFoundError } from '../access.ts';
import type { CompanyContext, SystemContext } from '../context.ts';
import type { ServerDependencies } from '../module.ts';

/** Bypasses row-level security. Only for sign-in, `/me`, invitations, company creation and actor resolution. */
export function runSystemTransaction<Result>(
  { database, services }: Pick<ServerDependencies, 'database' | 'services'>,
  callback: (context: SystemContext) => Promise<Result>,
  isolationLevel: IsolationLevel = 'read committed',
): Promise<Result> {
  return database
    .transaction()
    .setIsolationLevel(isolationLevel)
    .execute((transaction) => callback({ transaction, services, now: services.getCurrentTime() }));
}

/** Selecting this restricts the rest of the transaction to one company, and sets the actor of its audit events. */
export function buildCompanyEntry(companyId: Expression<unknown>, actorId: Expression<unknown>): RawBuilder<string> {
  return sql`concat(set_config('app.company_id', ${companyId}::text, true),
    set_config('app.actor_id', ${actorId}::text, true), set_config('role', 'pg_database_owner', true))`;
}

export function createCompanyContext(context: SystemContext, company: Company): CompanyContext {
  return { ...context, company, today: getBusinessDate(context.now, company.timeZone) };
}

export async function enterCompany(context: SystemContext, companyId: string, actorId = ''): Promise<CompanyContext> {
  const company = await context.transaction
    .selectFrom('companies')
    .selectAll()
    .select(buildCompanyEntry(sql.ref('id'), sql.val(actorId)).as('entry'))
    .where('id', '=', companyId)
    .executeTakeFirstOrThrow(createNotFoundError);
  return createCompanyContext(context, company);
}

export interface CompanyTransactionOptions {
  companyId: string;
  actorId?: string;
  isolationLevel?: IsolationLevel;
}

/** Opens a company transaction outside a member's request: in a job, or for a signed URL. */
export function runCompanyTransaction<Result>(
  dependencies: ServerDependencies,
  { companyId, actorId, isolationLevel }: CompanyTransactionOptions,
  callback: (context: CompanyContext) => Promise<Result>,
): Promise<Result> {
  return runSystemTransaction(
    dependencies,
    async (context) => callback(await enterCompany(context, companyId, actorId)),
    isolationLevel,
  );
}

/** Serialises the transactions that pass the same `key`, where no row exists to lock. */
export async function acquireAdvisoryLock(context: SystemContext, key: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(context.transaction);
}
