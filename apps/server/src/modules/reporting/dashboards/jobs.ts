import type { Job } from '#platform/jobs/job.ts';
import { sql } from 'kysely';

export const rollUpTradeEventsJob: Job = {
  name: 'roll_up_trade_events',
  schedule: '* * * * *',
  run: (job) =>
    job.runTransaction(async ({ transaction }) => {
      await sql`set local statement_timeout = 0`.execute(transaction);
      await sql`call roll_up_trade_events()`.execute(transaction);
    }),
};
