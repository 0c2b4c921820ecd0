import type { CompanyContext } from '#platform/context.ts';
import type { Job } from '#platform/jobs/job.ts';
import { DAY_MS } from '@company-manager/domain';
import { getStorageKey } from './files.ts';

async function deleteUnconfirmedFiles({ transaction, services, now }: CompanyContext): Promise<void> {
  const files = await transaction
    .deleteFrom('files')
    .where('isConfirmed', '=', false)
    .where('createdAt', '<', new Date(now.getTime() - DAY_MS).toISOString())
    .returning(['companyId', 'id'])
    .execute();
  // A storage failure rolls the rows back, so that the retry finds them again.
  for (const file of files) {
    await services.fileStorage.deleteFile(getStorageKey(file));
  }
}

export const deleteUnconfirmedFilesJob: Job = {
  name: 'delete_unconfirmed_files',
  schedule: '40 * * * *',
  run: (job) => job.runTransaction(deleteUnconfirmedFiles),
};
