import { createNotFoundError } from '#platform/access.ts';
import type { RequestContext } from '#platform/context.ts';
import { matchSearch, matchValues } from '#platform/database/conditions.ts';
import { fetchPage } from '#platform/database/pagination.ts';
import {
  ApiError,
  CONTROL_ACCOUNT_KEYS,
  type Account,
  type AccountBalance,
  type AccountInput,
  type AccountQuery,
  type AccountUpdate,
  type Page,
  type WithClientId,
} from '@company-manager/contract';
import { sql } from 'kysely';
import { requireLedgerAccess } from './access.ts';

const BALANCE = sql<number>`
  coalesce((select balance_minor from account_merged_balances where account_id = accounts.id), 0)
  + (select coalesce(sum(debit_minor - credit_minor), 0) from account_daily_totals
    where account_id = accounts.id and not is_merged)`;

export function listAccounts(context: RequestContext, query: AccountQuery): Promise<Page<AccountBalance>> {
  requireLedgerAccess(context);
  let accounts = context.transaction
    .selectFrom('accounts')
    .selectAll()
    .select(BALANCE.as('balanceMinor'))
    .where(matchValues({ type: query.type, archived: query.archived }))
    .where(matchSearch('searchText', query.search));
  if (query.isControl !== undefined) {
    accounts = accounts.where(sql`coalesce(system_key = any(${CONTROL_ACCOUNT_KEYS}), false)`, '=', query.isControl);
  }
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

export function createAccount(context: RequestContext, input: WithClientId<AccountInput>): Promise<Account> {
  requireLedgerAccess(context);
  return context.transaction.insertInto('accounts').values(input).returningAll().executeTakeFirstOrThrow();
}

async function hasJournalLines({ transaction }: RequestContext, accountId: string): Promise<boolean> {
  const total = await transaction
    .selectFrom('accountDailyTotals')
    .select('date')
    .where('accountId', '=', accountId)
    .limit(1)
    .executeTakeFirst();
  return total !== undefined;
}

export function requireAllowedAccountChange(account: Account & { hasEntries: boolean }, changes: AccountUpdate): void {
  const isRetyped = changes.type !== undefined && changes.type !== account.type;
  if (account.systemKey !== null && (isRetyped || changes.archived)) {
    throw new ApiError('system_account');
  }
  // A new type would change the statements of past periods.
  if (isRetyped && account.hasEntries) {
    throw new ApiError('account_has_entries');
  }
}

export async function updateAccount(
  context: RequestContext,
  accountId: string,
  changes: AccountUpdate,
): Promise<Account> {
  const account = await getAccount(context, accountId);
  requireAllowedAccountChange({ ...account, hasEntries: await hasJournalLines(context, accountId) }, changes);
  return context.transaction
    .updateTable('accounts')
    .set({ name: account.name, ...changes })
    .where('id', '=', accountId)
    .returningAll()
    .executeTakeFirstOrThrow();
}
