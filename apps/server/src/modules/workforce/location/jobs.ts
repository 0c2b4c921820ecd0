import { expireShiftLocations } from '#modules/workforce/attendance';
import type { CompanyContext } from '#platform/context.ts';
import type { Job } from '#platform/jobs/job.ts';
import { getRetentionCutoff } from '@company-manager/domain';
import { sql } from 'kysely';

// Keeps each statement within the statement timeout, whatever the backlog.
const BATCH_ROW_COUNT = 10_000;

/** Processes one batch, and returns the number of affected rows. */
async function deleteExpiredLocations(context: CompanyContext): Promise<number> {
  const cutoff = getRetentionCutoff(context.now);
  // Shifts expire first, so that no coverage is recalculated from a partly deleted trail.
  const shiftCount = await expireShiftLocations(context, cutoff, BATCH_ROW_COUNT);
  if (shiftCount > 0) {
    return shiftCount;
  }
  const { numAffectedRows } = await sql`
    delete from location_points
    where ctid = any(array(select ctid from location_points where recorded_at < ${cutoff} limit ${BATCH_ROW_COUNT}))
  `.execute(context.transaction);
  return Number(numAffectedRows);
}

export const deleteExpiredLocationsJob: Job = {
  name: 'delete_expired_locations',
  schedule: '20 * * * *',
  async run(job) {
    let rowCount: number;
    do {
      rowCount = await job.runTransaction(deleteExpiredLocations);
    } while (rowCount > 0);
  },
};
