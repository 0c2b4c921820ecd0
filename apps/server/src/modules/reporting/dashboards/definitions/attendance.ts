import { sql } from 'kysely';
import { buildRankingChart, buildTrendChart } from '../charts.ts';
import type { DashboardDefinition } from '../dashboard-context.ts';
import { buildMetric, defineField } from '../fields.ts';
import { fetchTable } from '../tables.ts';
import { buildTrendMetric } from '../trends.ts';
import { fetchShiftTrend, selectShifts, SHIFT_TABLE } from './shifts.ts';

const HOURS = defineField('hours', 'Hours worked', 'hours');
const SHIFT_COUNT = defineField('shiftCount', 'Shifts', 'number');
const FLAGGED_COUNT = defineField('flaggedCount', 'Flagged shifts', 'number');

export const attendanceDashboard: DashboardDefinition = {
  roles: ['owner', 'manager', 'employee', 'agent'],

  async getPrimaryMetric(context) {
    return buildTrendMetric(await fetchShiftTrend(context), HOURS);
  },

  async getContent(context) {
    const trend = await fetchShiftTrend(context);
    const people = await fetchTable(context, {
      key: 'people',
      title: 'Hours by person',
      entity: 'members',
      nameLabel: 'Person',
      fields: [HOURS, SHIFT_COUNT],
      query: sql`
        select member_id as id, round(coalesce(sum(duration_minutes), 0) / 60.0, 2) as hours, count(*) as shift_count
        from ${selectShifts(context, context.period)} group by member_id`,
      orderBy: sql`hours desc`,
    });
    const openShifts = await fetchTable(context, {
      ...SHIFT_TABLE,
      key: 'openShifts',
      title: 'On shift now',
      query: sql`select id, clock_in from ${selectShifts(context, {})} where clock_out is null`,
    });
    const flaggedShifts = await fetchTable(context, {
      ...SHIFT_TABLE,
      key: 'flaggedShifts',
      title: 'Flagged shifts',
      query: sql`select id, clock_in from ${selectShifts(context, context.period)} where flagged`,
    });
    return {
      metrics: [
        ...[HOURS, SHIFT_COUNT, FLAGGED_COUNT].map((field) => buildTrendMetric(trend, field)),
        buildMetric(defineField('openShiftCount', 'On shift now', 'number'), openShifts.rowCount),
      ],
      charts: [
        buildTrendChart({ key: 'trend', title: 'Hours', kind: 'column' }, trend, [HOURS]),
        context.ownMemberId
          ? buildTrendChart({ key: 'shifts', title: 'Shifts', kind: 'column' }, trend, [SHIFT_COUNT, FLAGGED_COUNT])
          : buildRankingChart({ key: 'people', title: 'Most hours' }, people, HOURS),
      ],
      tables: [people, openShifts, flaggedShifts],
    };
  },
};
