import { parseConfig } from '#platform/config.ts';
import { closeDatabases, createTypeParsers, openDatabases } from '#platform/database/connection.ts';
import { enqueueForEachCompany } from '#platform/jobs/job.ts';
import { createWorkerOptions } from '#platform/jobs/worker-options.ts';
import { runOnce } from 'graphile-worker';
import pg from 'pg';
import { pino } from 'pino';
import { afterAll, afterEach, beforeAll, inject } from 'vitest';
import { ApiClient, createInjectTransport } from '../../dev/api-client.ts';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.ts';
import { RecordingMailer } from '../../dev/recording-mailer.ts';
import { createServer } from '../../src/create-server.ts';
import { serverJobs } from '../../src/modules/index.ts';
import { FakeClock } from '../fakes/fake-clock.ts';
import { InMemoryFileStorage } from '../fakes/in-memory-file-storage.ts';
import { TEST_ENVIRONMENT } from './environment.ts';

export const INITIAL_TIME = '2026-03-15T12:00:00.000Z';

async function createTestServer(environment) {
  const databaseUrl = await createTemporaryDatabase('company_manager_test', inject('templateDatabaseName'));
  const clock = new FakeClock(INITIAL_TIME);
  const services = {
    config: parseConfig({ ...TEST_ENVIRONMENT, DATABASE_URL: databaseUrl, ...environment }),
    logger: pino({ level: 'error' }),
    mailer: new RecordingMailer(),
    fileStorage: new InMemoryFileStorage(),
    getCurrentTime: () => clock.getTime(),
  };
  // For a test's own SQL. Dropping the database ends its connections.
  const pool = new pg.Pool({ connectionString: databaseUrl, types: createTypeParsers() }).on('error', () => {});
  const dependencies = { services, ...openDatabases(databaseUrl, services.logger) };
  const fastify = await createServer(dependencies);
  let clientCount = 0;

  const runPendingJobs = () => runOnce(createWorkerOptions(serverJobs, dependencies));
  return {
    ...services,
    ...dependencies,
    databaseUrl,
    fastify,
    pool,
    clock,
    /** Each client has its own address, and so its own rate limit. */
    createClient: () =>
      new ApiClient(createInjectTransport(fastify, `127.1.${++clientCount >> 8}.${clientCount & 255}`)),
    runPendingJobs,
    async runScheduledJob(name) {
      await enqueueForEachCompany(dependencies, { name });
      await runPendingJobs();
    },
  };
}

/**
 * Gives the calling test file a server with its own database. The returned object is filled in before the first test.
 * The clock returns to `INITIAL_TIME` after each test.
 */
export function setUpTestServer(environment = {}) {
  const server = {} as Awaited<ReturnType<typeof createTestServer>>;
  beforeAll(async () => {
    Object.assign(server, await createTestServer(environment));
  });
  afterEach(() => server.clock.setTime(INITIAL_TIME));
  afterAll(async () => {
    await server.fastify.close();
    await Promise.all([server.pool.end(), closeDatabases(server)]);
    await dropDatabase(server.databaseUrl);
  });
  return server;
}
