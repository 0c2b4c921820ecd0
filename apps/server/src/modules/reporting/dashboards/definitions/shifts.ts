// The parts that the Attendance and location coverage dashboards share.
import { matchBranches } from '#platform/access.ts';
import { matchDateRange, matchValues } from '#platform/database/conditions.ts';
import type { DateRange } from '@company-manager/domain';
import { sql, type RawBuilder } from 'kysely';
import type { DashboardContext } from '../dashboard-context.ts';
import { defineField } from '../fields.ts';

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
