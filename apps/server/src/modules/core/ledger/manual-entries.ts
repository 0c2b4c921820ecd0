import {
  lockCompany,
  lockCompanyAndClientId,
  requireOpenDate,
  resolveRecordBranchId,
} from '#modules/core/organisation';
import { createNotFoundError } from '#platform/access.ts';
import type { RequestContext } from '#platform/context.ts';
import { matchIds } from '#platform/database/conditions.ts';
import { acquireAdvisoryLock } from '#platform/database/transactions.ts';
import { hashRequest } from '#platform/idempotency.ts';
import { generateRecordId } from '#platform/record-ids.ts';
import {
  ApiError,
  createFieldError,
  isControlAccount,
  type JournalEntry,
  type JournalEntryInput,
} from '@company-manager/contract';
import { sumMinor } from '@company-manager/domain';
import { requireLedgerAccess } from './access.ts';
import { buildStoredReversal, convertToLineDraft, getJournalEntry } from './journal-entries.ts';
import { postJournalEntries } from './post-journal-entries.ts';

async function requireManualAccounts({ transaction }: RequestContext, accountIds: string[]): Promise<void> {
  const accounts = await transaction.selectFrom('accounts').selectAll().where(matchIds('id', accountIds)).execute();
  if (accounts.length < new Set(accountIds).size) {
    throw createNotFoundError();
  }
  for (const { name, systemKey, archived } of accounts) {
    if (isControlAccount({ systemKey })) {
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
  const { id = generateRecordId(), date, memo, lines } = input;
  const requestHash = hashRequest(requestContext.actor, input);
  const { context, isRepeated } = await lockCompanyAndClientId(requestContext, 'journalEntries', id, requestHash);
  requireLedgerAccess(context);
  if (isRepeated) {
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
      lines: lines.map(convertToLineDraft),
    },
  ]);
  return getJournalEntry(context, id);
}

export async function reverseJournalEntry(
  requestContext: RequestContext,
  entryId: string,
  date = requestContext.today,
): Promise<JournalEntry> {
  const context = await lockCompany(requestContext);
  await acquireAdvisoryLock(context, `journal-reversal:${context.company.id}:${entryId}`);
  const entry = await getJournalEntry(context, entryId);
  if (entry.sourceType !== 'manual' || entry.event !== 'post') {
    throw new ApiError('entry_not_reversible');
  }
  if (entry.counterpartId !== null) {
    throw new ApiError('already_reversed');
  }
  if (date < entry.date) {
    throw createFieldError('date', "Choose the entry's date or a later one");
  }
  requireOpenDate(context, date);

  const id = generateRecordId();
  await postJournalEntries(context, [{ ...buildStoredReversal(entry, date), id }]);
  return getJournalEntry(context, id);
}
