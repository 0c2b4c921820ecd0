import { getMemberInScope, matchMemberScope } from '#modules/core/organisation';
import { requirePermission } from '#platform/access.ts';
import type { RequestContext } from '#platform/context.ts';
import { matchSearch } from '#platform/database/conditions.ts';
import { fetchPage, sortByName } from '#platform/database/pagination.ts';
import { ApiError, type CompBalance, type Compensation, type ListQuery, type Page } from '@company-manager/contract';
import { canReadCompensation } from '@company-manager/domain';
import { sql } from 'kysely';
import { selectCompEntries } from './comp-entries.ts';
import { matchCompEntryScope, matchReadableMember } from './scope.ts';

const POSTED_AMOUNT_SUM = sql`sum(signed_amount_minor) filter (where comp_entries.status = 'posted')`;

function selectBalances({ transaction, actor }: RequestContext) {
  return transaction
    .selectFrom('members')
    .select([
      'members.id as memberId',
      'members.name as memberName',
      'members.role as memberRole',
      sql<boolean>`members.status = 'left'`.as('hasLeft'),
      sql<number>`(select coalesce(${POSTED_AMOUNT_SUM}, 0) from comp_entries
        where member_id = members.id and ${matchCompEntryScope(actor)})`.as('balanceMinor'),
    ])
    .where(matchMemberScope(actor))
    .where(matchReadableMember(actor));
}

export function listCompBalances(context: RequestContext, query: ListQuery): Promise<Page<CompBalance>> {
  requirePermission(context.actor, 'compensation.manage');
  const balances = selectBalances(context).where(matchSearch('members.searchText', query.search));
  return fetchPage(balances, query, sortByName('members'));
}

/** For a manager, the entries and balances of another member cover only the manager's branches. */
export async function getCompensation(
  context: RequestContext,
  memberId: string,
  query: ListQuery,
): Promise<Compensation> {
  if (!canReadCompensation(context.actor, await getMemberInScope(context, memberId))) {
    throw new ApiError('forbidden');
  }

  const { balanceMinor } = await selectBalances(context).where('members.id', '=', memberId).executeTakeFirstOrThrow();
  const ledger = selectCompEntries(context)
    .selectAll('compEntries')
    // The cursor removes only later entries, so the window still sums from the first one.
    .select(
      sql<number>`coalesce(${POSTED_AMOUNT_SUM} over (order by date, sequence_number), 0)`.as('runningBalanceMinor'),
    )
    .where('memberId', '=', memberId);
  const page = await fetchPage(ledger, query, { columns: ['date', 'sequenceNumber'], direction: 'desc' });
  return { balanceMinor, ...page };
}
