import { createNotFoundError } from '#platform/access.ts';
import type { RequestContext } from '#platform/context.ts';
import { matchSearch } from '#platform/database/conditions.ts';
import { fetchPage } from '#platform/database/pagination.ts';
import type { Account, ListQuery, Page } from '@company-manager/contract';
import { requireLedgerAccess } from './access.ts';

export function listAccounts(context: RequestContext, query: ListQuery): Promise<Page<Account>> {
  requireLedgerAccess(context);
  const accounts = context.transaction
    .selectFrom('accounts')
    .selectAll()
    .where(matchSearch('searchText', query.search));
  return fetchPage(accounts, query, { columns: ['code'], direction: 'asc' });
}

export function getAccount(context: RequestContext, accountId: string): Promise<Account> {
  requireLedgerAccess(context);
  return context.transaction
    .selectFrom('accounts')
    .selectAll()
    .where('id', '=', accountId)
    .executeTakeFirstOrThrow(createNotFoundError);
}
