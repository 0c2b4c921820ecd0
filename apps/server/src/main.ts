import { parseConfig } from '#platform/config.ts';
import { createSmtpMailer } from '#platform/mailer.ts';
import { exitOnStartupError } from '#platform/startup-error.ts';
import { openDiskFileStorage } from '#platform/storage/disk-file-storage.ts';
import closeWithGrace from 'close-with-grace';
import { pino } from 'pino';
import { startServer } from './start-server.ts';

const SHUTDOWN_TIMEOUT_MS = 20_000;

async function runProductionServer(): Promise<void> {
  const config = parseConfig(process.env);
  const logger = pino();
  const server = await startServer({
    config,
    logger,
    mailer: createSmtpMailer(config),
    fileStorage: await openDiskFileStorage(config.STORAGE_DIRECTORY),
    getCurrentTime: () => new Date(),
  });
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ signal, err }) => {
    logger[err ? 'error' : 'info']({ signal, stack: err?.stack }, 'shutting down');
    await server.stop();
  });
  logger.info({ url: server.url }, 'server started');
}

await runProductionServer().catch(exitOnStartupError);
