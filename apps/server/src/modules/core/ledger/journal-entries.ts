import { resolveBranchFilter } from '#modules/core/organisation';
import { createNotFoundError, matchBranches } from '#platform/access.ts';
import type { RequestContext } from '#platform/context.ts';
import { matchDateRange, matchSearch, matchValues } from '#platform/database/conditions.ts';
import { fetchPage } from '#platform/database/pagination.ts';
import type { JournalEntry, JournalQuery, Page } from '@company-manager/contract';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { requireLedgerAccess } from './access.ts';

function selectJournalEntries({ transaction }: RequestContext) {
  return transaction
    .selectFrom('journalEntries')
    .leftJoin('branches', 'branches.id', 'journalEntries.branchId')
    .selectAll('journalEntries')
    .select((builder) => [
      'branches.name as branchName',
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
    .where(matchSearch('journalEntries.searchText', query.search));
  return fetchPage(entries, query, { columns: ['date', 'sequenceNumber'], direction: 'desc' });
}

export function getJournalEntry(context: RequestContext, entryId: string): Promise<JournalEntry> {
  requireLedgerAccess(context);
  return selectJournalEntries(context)
    .where('journalEntries.id', '=', entryId)
    .executeTakeFirstOrThrow(createNotFoundError);
}
