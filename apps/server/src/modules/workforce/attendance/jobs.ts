import type { CompanyContext } from '#platform/context.ts';
import type { Job } from '#platform/jobs/job.ts';
import { MAX_SHIFT_DURATION_MS } from '@company-manager/domain';
import { sql, type SqlBool } from 'kysely';

async function flagLongShifts({ transaction, now }: CompanyContext): Promise<void> {
  await transaction
    .updateTable('shifts')
    .set({ flagReasons: sql`array_append(flag_reasons, 'open_too_long')` })
    .where('clockOut', 'is', null)
    .where('clockIn', '<', new Date(now.getTime() - MAX_SHIFT_DURATION_MS).toISOString())
    .where(sql<SqlBool>`'open_too_long' <> all(flag_reasons)`)
    .execute();
}

export const flagLongShiftsJob: Job = {
  name: 'flag_long_shifts',
  schedule: '*/5 * * * *',
  run: (job) => job.runTransaction(flagLongShifts),
};
