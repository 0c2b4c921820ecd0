import { resolveBranchFilter } from '#modules/core/organisation';
import { createNotFoundError, matchBranches } from '#platform/access.ts';
import type { CompanyContext, RequestContext } from '#platform/context.ts';
import { matchDateRange, matchValues } from '#platform/database/conditions.ts';
import { fetchPage } from '#platform/database/pagination.ts';
import type { JournalEntry, JournalQuery, Page } from '@company-manager/contract';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { requireLedgerAccess } from './access.ts';
import { resolveJournalSearch } from './journal-search.ts';
import { buildReversalEntry, type JournalEntryDraft, type JournalLineDraft } from './post-journal-entries.ts';

export function selectJournalEntries({ transaction }: CompanyContext) {
  return transaction
    .selectFrom('journalEntries')
    .leftJoin('branches', 'branches.id', 'journalEntries.branchId')
    .selectAll('journalEntries')
    .select((builder) => [
      'branches.name as branchName',
      builder
        .selectFrom('journalEntries as counterpart')
        .select('counterpart.id')
        .whereRef('counterpart.sourceId', '=', 'journalEntries.sourceId')
        .whereRef('counterpart.sourceType', '=', 'journalEntries.sourceType')
        .whereRef('counterpart.event', '<>', 'journalEntries.event')
        .whereRef('counterpart.branchId', 'is not distinct from', 'journalEntries.branchId')
        .as('counterpartId'),
      jsonArrayFrom(
        builder
          .selectFrom('journalLines')
          .innerJoin('accounts', 'accounts.id', 'journalLines.accountId')
          .select(['journalLines.id', 'accountId', 'debitMinor', 'creditMinor'])
          .select(['accounts.code as accountCode', 'accounts.name as accountName', 'systemKey'])
          .whereRef('entryId', '=', 'journalEntries.id')
          .orderBy('journalLines.id'),
      ).as('lines'),
    ]);
}

export async function listJournalEntries(context: RequestContext, query: JournalQuery): Promise<Page<JournalEntry>> {
  requireLedgerAccess(context);
  const entries = selectJournalEntries(context)
    .where(matchBranches('branchId', await resolveBranchFilter(context, query.branch)))
    .where(matchDateRange('date', query))
    .where(matchValues({ sourceType: query.sourceType, sourceId: query.sourceId }))
    .where(await resolveJournalSearch(context, query.search));
  return fetchPage(entries, query, { columns: ['date', 'sequenceNumber'], direction: 'desc' });
}

export function getJournalEntry(context: RequestContext, entryId: string): Promise<JournalEntry> {
  requireLedgerAccess(context);
  return selectJournalEntries(context)
    .where('journalEntries.id', '=', entryId)
    .executeTakeFirstOrThrow(createNotFoundError);
}

export function convertToLineDraft(line: {
  accountId: string;
  debitMinor: number;
  creditMinor: number;
}): JournalLineDraft {
  return { accountId: line.accountId, amountMinor: line.debitMinor - line.creditMinor };
}

/** Builds the reversal of a manual or opening entry, whose lines no other record implies. */
export function buildStoredReversal(entry: JournalEntry, date: string): JournalEntryDraft {
  const reversal = buildReversalEntry({ ...entry, lines: entry.lines.map(convertToLineDraft) }, date);
  return { ...reversal, memo: `Reversal: ${entry.memo}` };
}
