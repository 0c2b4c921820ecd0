import { getBusinessDate } from '@company-manager/domain';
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

/** Restricts the rest of the transaction to one company. The audit log attributes its changes to `actorId`. */
export async function enterCompany(context: SystemContext, companyId: string, actorId = ''): Promise<CompanyContext> {
  const company = await context.transaction
    .selectFrom('companies')
    .selectAll()
    .select([
      sql`set_config('app.company_id', id::text, true)`.as('companySetting'),
      sql`set_config('app.actor_id', ${actorId}, true)`.as('actorSetting'),
      sql`set_config('role', 'pg_database_owner', true)`.as('roleSetting'),
    ])
    .where('id', '=', companyId)
    .executeTakeFirstOrThrow(createNotFoundError);
  return { ...context, company, today: getBusinessDate(context.now, company.timeZone) };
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
