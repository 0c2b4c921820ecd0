// Entry of `npm run dev`: the API with a terminal mailer, Metro for the phone, and the browser preview.
import { parseConfig } from '#platform/config.ts';
import type { Services } from '#platform/context.ts';
import { migrateDatabase } from '#platform/database/migrate.ts';
import type { Mailer } from '#platform/mailer.ts';
import { exitOnStartupError, StartupError } from '#platform/startup-error.ts';
import { openDiskFileStorage } from '#platform/storage/disk-file-storage.ts';
import { concurrently } from 'concurrently';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { pino } from 'pino';
import { startServer } from '../src/start-server.ts';
import { createDatabaseIfAbsent, DEVELOPMENT_DATABASE_URL } from './databases.ts';
import { DEMO_OWNER_EMAIL } from './demo/demo-data.ts';
import { seedDemoCompany } from './demo/seed-demo-company.ts';

const APPS_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const DATA_DIRECTORY = path.resolve(APPS_DIRECTORY, '../.dev');
const { PORT = '3000', METRO_PORT = '8081', PREVIEW_PORT = '8082' } = process.env;

const terminalMailer: Mailer = {
  sendMail({ to, subject, text }) {
    console.log(`\nEmail to ${to}: ${subject}\n${text}\n`);
    return Promise.resolve();
  },
};

async function requireFreePort(variableName: string, port: string): Promise<void> {
  const probe = createServer().listen(Number(port));
  await once(probe, 'listening').catch(() => {
    throw new StartupError(`Port ${port} is in use. Stop the program that uses it, or set ${variableName}.`);
  });
  await once(probe.close(), 'close');
}

function getLanAddress(): string {
  const interfaces = Object.values(networkInterfaces()).flat();
  return interfaces.find((candidate) => candidate?.family === 'IPv4' && !candidate.internal)?.address ?? 'localhost';
}

// The API listens on the network, so its secret is random. It is kept so that a restart signs nobody out.
function readOrCreateSecret(): string {
  const secretPath = path.join(DATA_DIRECTORY, 'jwt-secret');
  if (!existsSync(secretPath)) {
    mkdirSync(DATA_DIRECTORY, { recursive: true });
    writeFileSync(secretPath, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return readFileSync(secretPath, 'utf8');
}

async function createDevelopmentServices(): Promise<Services> {
  const config = parseConfig({
    DATABASE_URL: DEVELOPMENT_DATABASE_URL,
    JWT_SECRET: readOrCreateSecret(),
    SMTP_URL: 'smtp://unused.invalid',
    MAIL_FROM: 'dev@demo.example',
    PUBLIC_URL: `http://${getLanAddress()}:${PORT}`,
    STORAGE_DIRECTORY: path.join(DATA_DIRECTORY, 'files'),
    COMPANY_CREATOR_EMAILS: '*',
    HOST: '0.0.0.0',
    PORT,
  });
  return {
    config,
    logger: pino({ level: 'warn' }),
    mailer: terminalMailer,
    fileStorage: await openDiskFileStorage(config.STORAGE_DIRECTORY),
    getCurrentTime: () => new Date(),
  };
}

/** Resolves when Ctrl-C or the exit of one bundler has stopped both. */
async function runBundlers(phoneServerUrl: string): Promise<void> {
  const createCommand = (name: string, options: string, serverUrl: string) => ({
    name,
    command: `expo start --offline ${options}`,
    cwd: path.join(APPS_DIRECTORY, name),
    env: { EXPO_PUBLIC_SERVER_URL: serverUrl, EXPO_NO_TELEMETRY: '1' },
  });
  const { result } = concurrently(
    [
      createCommand('mobile', `--dev-client --port ${METRO_PORT}`, phoneServerUrl),
      createCommand('preview', `--port ${PREVIEW_PORT}`, `http://localhost:${PORT}`),
    ],
    { killOthersOn: ['success', 'failure'] },
  );
  await result.catch(() => {
    process.exitCode = 1;
  });
}

async function runDevelopmentServer(): Promise<void> {
  for (const [variableName, port] of Object.entries({ PORT, METRO_PORT, PREVIEW_PORT })) {
    await requireFreePort(variableName, port);
  }
  const services = await createDevelopmentServices();
  await createDatabaseIfAbsent(DEVELOPMENT_DATABASE_URL);
  console.log('Preparing the database. The first start also creates the demo company.');
  await migrateDatabase(DEVELOPMENT_DATABASE_URL);
  await seedDemoCompany(services);
  const server = await startServer(services);

  console.log(`
  Browser preview   http://localhost:${PREVIEW_PORT}
  API               ${services.config.PUBLIC_URL}
  Phone             open http://${getLanAddress()}:${METRO_PORT} in the development build

  Sign in as ${DEMO_OWNER_EMAIL} for the demo company, or with any address for a new one.
  The demo also has manager@, accountant@, employee@ and agent@demo.example.
  The sign-in code appears in this terminal. Ctrl-C stops everything.
`);
  await runBundlers(services.config.PUBLIC_URL);
  await server.stop();
}

await runDevelopmentServer().catch(exitOnStartupError);
