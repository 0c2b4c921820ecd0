import { spawn, type ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { text as readText } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import manifest from '../../../package.json' with { type: 'json' };
import { ApiClient, createFetchTransport } from './api-client.ts';
import { createTemporaryDatabase, dropDatabase } from './databases.ts';
import { RecordingMailer } from './recording-mailer.ts';

const HEAP_OPTIONS = manifest.scripts.start.split(' ').filter((argument) => /^--(max|heap)-/.test(argument));
const MAIN_PATH = path.resolve(import.meta.dirname, '../src/main.ts');

async function findFreePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

function createSmtpServer(mailer: RecordingMailer): SMTPServer {
  return new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      void readText(stream).then(async (source) => {
        const { subject = '', text = '' } = await PostalMime.parse(source);
        await mailer.sendMail({ to: session.envelope.rcptTo[0]?.address ?? '', subject, text });
        callback();
      });
    },
  });
}

export interface ServerProcess {
  url: string;
  childProcess: ChildProcess;
  client: ApiClient;
}

/** A temporary database, storage directory and SMTP server, on which production server processes can be started. */
export interface TemporaryInstallation {
  databaseUrl: string;
  /** Holds what the SMTP server has received. */
  mailer: RecordingMailer;
  startProcess(options?: { port?: number; onLogLine?: (line: string) => void }): Promise<ServerProcess>;
  /** Stops the processes and deletes the data. */
  dispose(): Promise<void>;
}

/** `existingDatabaseUrl` names a database to use and keep, instead of a temporary one. */
export async function createTemporaryInstallation(existingDatabaseUrl?: string): Promise<TemporaryInstallation> {
  const databaseUrl = existingDatabaseUrl ?? (await createTemporaryDatabase('company_manager_temporary'));
  const mailer = new RecordingMailer();
  const smtpServer = createSmtpServer(mailer).listen(0, '127.0.0.1');
  await once(smtpServer, 'listening');
  const environment = {
    DATABASE_URL: databaseUrl,
    JWT_SECRET: randomBytes(32).toString('hex'),
    SMTP_URL: `smtp://127.0.0.1:${(smtpServer.address() as AddressInfo).port}`,
    MAIL_FROM: 'no-reply@example.com',
    STORAGE_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'company-manager-')),
    COMPANY_CREATOR_EMAILS: '*',
  };
  const runningProcesses = new Set<ChildProcess>();

  return {
    databaseUrl,
    mailer,
    async startProcess({ port, onLogLine } = {}) {
      const url = new URL(`http://127.0.0.1:${port ?? (await findFreePort())}`);
      const childProcess = spawn(process.execPath, [...HEAP_OPTIONS, MAIN_PATH], {
        env: { ...process.env, ...environment, HOST: url.hostname, PORT: url.port, PUBLIC_URL: url.origin },
        stdio: ['ignore', 'pipe', 'inherit'],
      });
      runningProcesses.add(childProcess);
      await new Promise<void>((resolve, reject) => {
        childProcess.once('exit', (exitCode) => {
          runningProcesses.delete(childProcess);
          reject(new Error(`server process exited with code ${exitCode} before listening`));
        });
        createInterface(childProcess.stdout).on('line', (line) => {
          onLogLine?.(line);
          if (line.includes('server started')) {
            resolve();
          }
        });
      });
      return { url: url.origin, childProcess, client: new ApiClient(createFetchTransport(url.origin)) };
    },
    async dispose() {
      for (const childProcess of runningProcesses) {
        childProcess.kill('SIGKILL');
        await once(childProcess, 'exit');
      }
      smtpServer.close();
      if (!existingDatabaseUrl) {
        await dropDatabase(databaseUrl);
      }
      await rm(environment.STORAGE_DIRECTORY, { recursive: true });
    },
  };
}
