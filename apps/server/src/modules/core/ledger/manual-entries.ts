import { lockCompany, requireOpenDate, resolveRecordBranchId } from '#modules/core/organisation';
import { createNotFoundError } from '#platform/access.ts';
import type { RequestContext } from '#platform/context.ts';
import { matchIds } from '#platform/database/conditions.ts';
import { hashRequest, isRepeatedRequest } from '#platform/idempotency.ts';
import { ApiError, type JournalEntry, type JournalEntryInput } from '@company-manager/contract';
import { sumMinor } from '@company-manager/domain';
import { randomUUID } from 'node:crypto';
import { requireLedgerAccess } from './access.ts';
import type { SystemKey } from './default-accounts.ts';
import { getJournalEntry } from './journal-entries.ts';
import { postJournalEntries } from './post-journal-entries.ts';

// These accounts must equal their operational records, so only documents post to them.
const RESTRICTED_SYSTEM_KEYS: SystemKey[] = ['inventory', 'receivable', 'payable', 'staff_payable', 'inter_branch'];

async function requireManualAccounts({ transaction }: RequestContext, accountIds: string[]): Promise<void> {
  const accounts = await transaction.selectFrom('accounts').selectAll().where(matchIds('id', accountIds)).execute();
  if (accounts.length < new Set(accountIds).size) {
    throw createNotFoundError();
  }
  for (const { name, systemKey, archived } of accounts) {
    if (systemKey && RESTRICTED_SYSTEM_KEYS.includes(systemKey)) {
      throw new ApiError('account_restricted', { name });
    }
    if (archived) {
      throw new ApiError('account_archived', { name });
    }
  }
}

export async function createJournalEntry(
  requestContext: RequestContext,
  input: JournalEntryInput,
): Promise<JournalEntry> {
  const context = await lockCompany(requestContext);
  requireLedgerAccess(context);
  const { id = randomUUID(), date, memo, lines } = input;
  const requestHash = hashRequest(context.actor, input);
  if (await isRepeatedRequest(context, 'journalEntries', id, requestHash)) {
    return getJournalEntry(context, id);
  }

  const debitMinor = sumMinor(lines.map((line) => line.debitMinor));
  const creditMinor = sumMinor(lines.map((line) => line.creditMinor));
  if (debitMinor !== creditMinor) {
    throw new ApiError('unbalanced_entry', { debitMinor, creditMinor });
  }
  requireOpenDate(context, date);
  await requireManualAccounts(
    context,
    lines.map((line) => line.accountId),
  );

  await postJournalEntries(context, [
    {
      id,
      date,
      memo,
      branchId: await resolveRecordBranchId(context, input.branchId),
      sourceType: 'manual',
      sourceId: id,
      event: 'post',
      requestHashHex: requestHash.toString('hex'),
      lines: lines.map((line) => ({ accountId: line.accountId, amountMinor: line.debitMinor - line.creditMinor })),
    },
  ]);
  return getJournalEntry(context, id);
}
