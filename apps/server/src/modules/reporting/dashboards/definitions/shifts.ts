// The parts that the Attendance and location coverage dashboards share.
import { matchBranches } from '#platform/access.ts';
import { matchDateRange, matchValues } from '#platform/database/conditions.ts';
import type { DateRange } from '@company-manager/domain';
import { sql, type RawBuilder } from 'kysely';
import type { DashboardContext } from '../dashboard-context.ts';
import { calculatePercent, defineField } from '../fields.ts';
import { fetchTrend, mapTrend } from '../trends.ts';

export const SHIFT_TABLE = {
  entity: 'shifts' as const,
  nameLabel: 'Person',
  fields: [defineField('clockIn', 'Clocked in', 'instant')],
  orderBy: sql`clock_in desc`,
};

/** Builds a FROM item with the dashboard's shifts that started in `range`. */
export function selectShifts(
  { branchIds, ownMemberId }: DashboardContext,
  range: Partial<DateRange>,
): RawBuilder<unknown> {
  return sql`(
    select * from shifts
    where ${matchBranches('branchId', branchIds)} and ${matchValues({ memberId: ownMemberId })}
      and ${matchDateRange('date', range)}) as shifts`;
}

/** The rollup has no member, so a member's own totals come from their shifts. */
function selectShiftTotals({ branchIds, ownMemberId }: DashboardContext): RawBuilder<unknown> {
  const source = ownMemberId
    ? sql`(select totals.* from shifts, calculate_shift_totals(shifts, 1) as totals where member_id = ${ownMemberId})`
    : sql`shift_daily_totals`;
  return sql`(select * from ${source} as source where ${matchBranches('branchId', branchIds)}) as totals`;
}

export async function fetchShiftTrend(context: DashboardContext) {
  const trend = await fetchTrend(context, selectShiftTotals(context), {
    shiftCount: sql`sum(shift_count)`,
    flaggedCount: sql`sum(flagged_count)`,
    noLocationCount: sql`sum(no_location_count)`,
    durationMinutes: sql`sum(duration_minutes)`,
    intervalCount: sql`sum(interval_count)`,
    coveredIntervalCount: sql`sum(covered_interval_count)`,
    distanceM: sql`sum(distance_m)`,
  });
  return mapTrend(trend, (totals) => ({
    ...totals,
    hours: Math.round((100 * totals.durationMinutes) / 60) / 100,
    coveragePercent: calculatePercent(totals.coveredIntervalCount, totals.intervalCount),
    distanceKm: totals.distanceM / 1000,
  }));
}
