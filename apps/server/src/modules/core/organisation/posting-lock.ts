import type { CompanyContext, RequestContext } from '#platform/context.ts';
import { buildClientIdLock, isRepeatedRequest } from '#platform/idempotency.ts';
import { ApiError, type Company } from '@company-manager/contract';
import { sql } from 'kysely';
import { rejectFutureDate } from './future-date.ts';

/** A context whose `company.financialMode` and `company.lockDate` cannot change before the transaction ends. */
export interface PostingContext extends RequestContext {
  isCompanyLocked: true;
}

type LockMode = 'shared' | 'exclusive';
type AuditedPostingTable = 'stockDocs' | 'payments' | 'balanceAdjustments' | 'compEntries' | 'journalEntries';
type LockedSettings = Pick<Company, 'financialMode' | 'lockDate'>;

function selectLockedSettings({ transaction }: RequestContext, mode: LockMode) {
  return transaction.selectFrom(sql<LockedSettings>`lock_company(${mode === 'exclusive'})`.as('settings')).selectAll();
}

function createPostingContext(context: RequestContext, settings: LockedSettings): PostingContext {
  return { ...context, company: { ...context.company, ...settings }, isCompanyLocked: true };
}

/**
 * Takes the first lock of a transaction that moves money or stock. A change of financial mode or lock date takes it
 * exclusively. The remaining order is: client id, original document, contact, stock levels, number counter.
 */
export async function lockCompany(context: RequestContext, mode: LockMode = 'shared'): Promise<PostingContext> {
  return createPostingContext(context, await selectLockedSettings(context, mode).executeTakeFirstOrThrow());
}

/** Does the work of `lockCompany` and then of `isRepeatedRequest`, in one round trip if `id` is new. */
export async function lockCompanyAndClientId(
  context: RequestContext,
  table: AuditedPostingTable,
  id: string,
  requestHash: Buffer,
): Promise<{ context: PostingContext; isRepeated: boolean }> {
  const { isIdUsed, ...settings } = await selectLockedSettings(context, 'shared')
    .select(buildClientIdLock(id).as('isIdUsed'))
    .executeTakeFirstOrThrow();
  const isRepeated = isIdUsed && (await isRepeatedRequest(context, table, id, requestHash));
  return { context: createPostingContext(context, settings), isRepeated };
}

/** Refuses a business date that is in the future or not after the lock date. */
export function requireOpenDate(context: PostingContext, date: string): void {
  precheckOpenDate(context, date);
}

/** Like `requireOpenDate`, for a preview. Without the company lock, the result can change before a posting. */
export function precheckOpenDate(context: CompanyContext, date: string): void {
  rejectFutureDate(context, date);
  const { company } = context;
  if (company.lockDate !== null && date <= company.lockDate) {
    throw new ApiError('period_locked', { lockDate: company.lockDate });
  }
}

/** Changes the settings that the company lock protects. The caller must hold it exclusively. */
export function updateLedgerSettings(
  { transaction, company }: PostingContext,
  settings: Partial<Pick<Company, 'financialMode' | 'lockDate' | 'ledgerCompleteFrom'>>,
): Promise<Company> {
  return transaction
    .updateTable('companies')
    .set(settings)
    .where('id', '=', company.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Moves `ledgerCompleteFrom` back to `date`. No posting depends on it, so this needs no company lock. */
export async function extendLedgerCompleteness({ transaction, company }: CompanyContext, date: string): Promise<void> {
  await transaction
    .updateTable('companies')
    .set({ ledgerCompleteFrom: sql`least(ledger_complete_from, ${date})` })
    .where('id', '=', company.id)
    .execute();
}
