import { runCompanyTransaction } from '#platform/database/transactions.ts';
import { enqueueForEachCompany, enqueueJob } from '#platform/jobs/job.ts';
import { createWorkerOptions } from '#platform/jobs/worker-options.ts';
import { runOnce } from 'graphile-worker';
import { expect, test } from 'vitest';
import { createTestCompany } from '../factories/companies.ts';
import { setUpTestServer } from '../support/test-server.ts';

const server = setUpTestServer();

test('a requested job runs before a scheduled job that was enqueued earlier', async () => {
  const { company } = await createTestCompany(server);
  const runOrder = [];
  const jobs = ['scheduled', 'requested'].map((name) => ({ name, run: async () => void runOrder.push(name) }));
  await enqueueForEachCompany(server, { name: 'scheduled' });
  await runCompanyTransaction(server, { companyId: company.id }, (context) =>
    enqueueJob(context, { name: 'requested' }, company.id),
  );

  await runOnce({ ...createWorkerOptions(jobs, server), concurrency: 1 });

  expect(runOrder).toEqual(['requested', 'scheduled']);
});
