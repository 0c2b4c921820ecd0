import type { Services } from '#platform/context.ts';
import { closeDatabases, openDatabases } from '#platform/database/connection.ts';
import { migrateDatabase } from '#platform/database/migrate.ts';
import { createWorkerOptions } from '#platform/jobs/worker-options.ts';
import { StartupError } from '#platform/startup-error.ts';
import { run as runWorker } from 'graphile-worker';
import { createServer } from './create-server.ts';
import { serverJobs } from './modules/index.ts';

export interface RunningServer {
  url: string;
  /** Waits for the requests and jobs in progress, then closes the database connections. */
  stop(): Promise<void>;
}

/** Migrates the database, then starts the HTTP server and the job worker. */
export async function startServer(services: Services): Promise<RunningServer> {
  const { DATABASE_URL, HOST, PORT } = services.config;
  await migrateDatabase(DATABASE_URL);

  const dependencies = { services, ...openDatabases(DATABASE_URL, services.logger) };
  const server = await createServer(dependencies);
  await server.ready();
  const url = await server.listen({ host: HOST, port: PORT }).catch((error: Error) => {
    throw new StartupError(`Cannot listen on port ${PORT} (${error.message}). Free the port, or change PORT or HOST.`);
  });
  const worker = await runWorker(createWorkerOptions(serverJobs, dependencies));

  return {
    url,
    async stop() {
      // close() ends only the idle connections. This ends the others after their response. 0 would mean no timeout.
      server.server.keepAliveTimeout = 1;
      await Promise.all([server.close(), worker.stop()]);
      await closeDatabases(dependencies);
    },
  };
}
