import type { CompanyContext } from './context.ts';
import { acquireAdvisoryLock } from './database/transactions.ts';
import { requireSameRequest } from './idempotency.ts';

type IdempotentTable = 'stockDocs' | 'payments' | 'balanceAdjustments' | 'journalEntries';

/**
 * Locks the client's `id` and returns whether an earlier copy of the request created the row. Call it before
 * validation: a retry must succeed even if a price or a setting has changed since.
 */
export async function isRepeatedRequest(
  context: CompanyContext,
  table: IdempotentTable,
  id: string,
  requestHash: Buffer,
): Promise<boolean> {
  await acquireAdvisoryLock(context, `${table}:${context.company.id}:${id}`);
  const storedRow = await context.transaction
    .selectFrom(table)
    .select('requestHash')
    .where('id', '=', id)
    .executeTakeFirst();
  if (storedRow) {
    requireSameRequest(storedRow.requestHash, requestHash);
  }
  return storedRow !== undefined;
}
