import { runCompanyTransaction } from '#platform/database/transactions.ts';
import { enqueueForEachCompany, enqueueJob } from '#platform/jobs/job.ts';
import { createWorkerOptions } from '#platform/jobs/worker-options.ts';
import { runOnce } from 'graphile-worker';
import { randomUUID } from 'node:crypto';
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

test('a job runs for each of two companies whose records have the same id', async () => {
  const companyIds = [(await createTestCompany(server)).company.id, (await createTestCompany(server)).company.id];
  const recordId = randomUUID();
  const runCompanyIds = [];
  const job = {
    name: 'record_company',
    run: (jobContext) => jobContext.runTransaction(async ({ company }) => void runCompanyIds.push(company.id)),
  };
  for (const companyId of companyIds) {
    await runCompanyTransaction(server, { companyId }, (context) => enqueueJob(context, job, recordId));
  }

  await runOnce(createWorkerOptions([job], server));

  expect(runCompanyIds.toSorted()).toEqual(companyIds.toSorted());
});
