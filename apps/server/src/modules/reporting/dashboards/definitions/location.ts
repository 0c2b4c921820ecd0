import { sql } from 'kysely';
import { buildTrendChart } from '../charts.ts';
import type { DashboardDefinition } from '../dashboard-context.ts';
import { defineField } from '../fields.ts';
import { fetchTable } from '../tables.ts';
import { buildTrendMetric } from '../trends.ts';
import { fetchShiftTrend, selectShifts, SHIFT_TABLE } from './shifts.ts';

const COVERAGE = defineField('coveragePercent', 'Coverage', 'percent');
const DISTANCE = defineField('distanceKm', 'Distance', 'kilometres');
const NO_LOCATION_COUNT = defineField('noLocationCount', 'Shifts with no location', 'number');

// interval_count is null while a shift is open, and such a shift has no coverage yet.
const HAS_NO_LOCATION = sql`interval_count > 0 and covered_interval_count = 0`;
const COVERED_INTERVAL_COUNT = sql`sum(covered_interval_count) filter (where interval_count > 0)`;

export const locationDashboard: DashboardDefinition = {
  roles: ['owner', 'manager'],

  async getPrimaryMetric(context) {
    return buildTrendMetric(await fetchShiftTrend(context), COVERAGE);
  },

  async getContent(context) {
    const trend = await fetchShiftTrend(context);
    const people = await fetchTable(context, {
      key: 'people',
      title: 'Coverage by person',
      entity: 'members',
      nameLabel: 'Person',
      fields: [COVERAGE, DISTANCE],
      query: sql`
        select member_id as id, sum(distance_m) / 1000 as distance_km,
          round(100.0 * ${COVERED_INTERVAL_COUNT} / nullif(sum(interval_count), 0), 1) as coverage_percent
        from ${selectShifts(context, context.period)} group by member_id`,
      orderBy: sql`coverage_percent`,
    });
    const noLocationShifts = await fetchTable(context, {
      ...SHIFT_TABLE,
      key: 'noLocationShifts',
      title: 'Shifts with no location',
      query: sql`select id, clock_in from ${selectShifts(context, context.period)} where ${HAS_NO_LOCATION}`,
    });
    return {
      metrics: [COVERAGE, DISTANCE, NO_LOCATION_COUNT].map((field) => buildTrendMetric(trend, field)),
      charts: [
        buildTrendChart({ key: 'trend', title: 'Coverage', kind: 'column' }, trend, [COVERAGE]),
        buildTrendChart({ key: 'distance', title: 'Distance', kind: 'line' }, trend, [DISTANCE]),
      ],
      tables: [people, noLocationShifts],
    };
  },
};
