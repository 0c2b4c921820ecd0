import { resolveBranchFilter } from '#modules/core/organisation';
import { createNotFoundError, matchBranches } from '#platform/access.ts';
import type { Actor, RequestContext } from '#platform/context.ts';
import { matchDateRange, matchSearch, matchValues } from '#platform/database/conditions.ts';
import { selectName } from '#platform/database/names.ts';
import { fetchPage } from '#platform/database/pagination.ts';
import type { ListQuery, Page, Shift, ShiftFilter, ShiftTotals } from '@company-manager/contract';
import { hasPermission } from '@company-manager/domain';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { ShiftRecord } from './shift-records.ts';

/** Every member reads their own shifts. Owners and managers also read those of their branches. */
function matchShiftScope(actor: Actor): Expression<SqlBool> {
  const isOwnShift = sql<SqlBool>`shifts.member_id = ${actor.memberId}`;
  return hasPermission(actor, 'people.manage')
    ? sql`(${matchBranches('shifts.branchId', actor.scopeBranchIds)} or ${isOwnShift})`
    : isOwnShift;
}

/** Selects the shifts that the actor may read, joined with `members`. */
export function selectShifts({ transaction, actor }: RequestContext) {
  return transaction
    .selectFrom('shifts')
    .innerJoin('members', 'members.id', 'shifts.memberId')
    .selectAll('shifts')
    .select(['members.name as memberName', 'members.role as memberRole'])
    .select(selectName('branches', 'shifts.branchId').as('branchName'))
    .where(matchShiftScope(actor));
}

function selectMatchingShifts(context: RequestContext, filter: ShiftFilter, branchIds: string[] | null) {
  const shifts = selectShifts(context)
    .where(matchValues({ 'shifts.memberId': filter.memberId, flagged: filter.flagged }))
    .where(matchDateRange('shifts.date', filter))
    .where(matchBranches('shifts.branchId', branchIds))
    .where(matchSearch('members.searchText', filter.search));
  return filter.isOpen === undefined ? shifts : shifts.where('clockOut', filter.isOpen ? 'is' : 'is not', null);
}

export async function listShifts(context: RequestContext, query: ListQuery & ShiftFilter): Promise<Page<Shift>> {
  const branchIds = query.branch ? await resolveBranchFilter(context, query.branch) : null;
  return fetchPage(selectMatchingShifts(context, query, branchIds), query, {
    columns: ['shifts.date', 'shifts.clockIn', 'shifts.id'],
    direction: 'desc',
  });
}

export async function getShiftTotals(context: RequestContext, filter: ShiftFilter): Promise<ShiftTotals> {
  const branchIds = filter.branch ? await resolveBranchFilter(context, filter.branch) : null;
  return selectMatchingShifts(context, filter, branchIds)
    .clearSelect()
    .select([
      sql<number>`count(*)`.as('shiftCount'),
      sql<number>`count(*) filter (where flagged)`.as('flaggedCount'),
      sql<number>`coalesce(sum(duration_minutes), 0)`.as('durationMinutes'),
    ])
    .executeTakeFirstOrThrow();
}

export function getShift(context: RequestContext, shiftId: string): Promise<Shift & ShiftRecord> {
  return selectShifts(context).where('shifts.id', '=', shiftId).executeTakeFirstOrThrow(createNotFoundError);
}
