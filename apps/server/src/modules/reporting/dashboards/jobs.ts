import { mergeRollup } from '#platform/database/rollups.ts';
import type { Job } from '#platform/jobs/job.ts';
import { sql } from 'kysely';

export const updateDashboardRollupsJob: Job = {
  name: 'update_dashboard_rollups',
  schedule: '* * * * *',
  run: (job) =>
    job.runTransaction(async (context) => {
      await sql`set local statement_timeout = 0`.execute(context.transaction);
      await sql`call roll_up_trade_events()`.execute(context.transaction);
      await sql`call refresh_open_items()`.execute(context.transaction);
      await mergeRollup(context, {
        table: 'shiftDailyTotals',
        keyColumns: ['branchId'],
        sumColumns: [
          'shiftCount',
          'flaggedCount',
          'noLocationCount',
          'durationMinutes',
          'intervalCount',
          'coveredIntervalCount',
          'distanceM',
        ],
      });
    }),
};
