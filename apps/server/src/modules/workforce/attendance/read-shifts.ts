import { resolveBranchFilter } from '#modules/core/organisation';
import { createNotFoundError, matchBranches } from '#platform/access.ts';
import type { Actor, RequestContext } from '#platform/context.ts';
import { matchDateRange, matchIds, matchSearch, matchValues } from '#platform/database/conditions.ts';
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

async function listMatchingMemberIds({ transaction }: RequestContext, search: string): Promise<string[]> {
  const members = await transaction
    .selectFrom('members')
    .select('id')
    .where(matchSearch('searchText', search))
    .execute();
  return members.map((member) => member.id);
}

async function buildFilterCondition(context: RequestContext, filter: ShiftFilter): Promise<Expression<SqlBool>> {
  const conditions = [
    matchValues({ 'shifts.memberId': filter.memberId, flagged: filter.flagged }),
    matchDateRange('shifts.date', filter),
  ];
  if (filter.branch) {
    conditions.push(matchBranches('shifts.branchId', await resolveBranchFilter(context, filter.branch)));
  }
  if (filter.search) {
    // With a condition on the joined name, the planner scans every shift when few members match.
    conditions.push(matchIds('shifts.memberId', await listMatchingMemberIds(context, filter.search)));
  }
  if (filter.isOpen !== undefined) {
    conditions.push(filter.isOpen ? sql`clock_out is null` : sql`clock_out is not null`);
  }
  return sql`${sql.join(conditions, sql` and `)}`;
}

export async function listShifts(context: RequestContext, query: ListQuery & ShiftFilter): Promise<Page<Shift>> {
  return fetchPage(selectShifts(context).where(await buildFilterCondition(context, query)), query, {
    columns: ['shifts.date', 'shifts.clockIn', 'shifts.id'],
    direction: 'desc',
  });
}

export async function getShiftTotals(context: RequestContext, filter: ShiftFilter): Promise<ShiftTotals> {
  return selectShifts(context)
    .where(await buildFilterCondition(context, filter))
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
