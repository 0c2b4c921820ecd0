import { AmountRangeError } from '@company-manager/domain';
import { CamelCasePlugin, Kysely, PostgresDialect, type Transaction as KyselyTransaction } from 'kysely';
import pg from 'pg';
import Cursor from 'pg-cursor';
import type { Logger } from 'pino';
import { PreparingClient } from './preparing-client.ts';
import type { DB } from './schema.ts';

export type Database = Kysely<DB>;
export type Transaction = KyselyTransaction<DB>;

const POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 5000;
// A new connection has no cached plans, which makes its first sale several times slower.
const IDLE_TIMEOUT_MS = 10 * 60_000;
// Shorter than the time after which a firewall forgets an idle connection.
const KEEP_ALIVE_DELAY_MS = 60_000;
const LOCK_TIMEOUT_MS = 5000;
const STATEMENT_TIMEOUT_MS = 15_000;

function parseNumber(text: string): number {
  const value = Number(text);
  if (Math.abs(value) > Number.MAX_SAFE_INTEGER) {
    throw new AmountRangeError(`column value must be within the safe integer range, received ${text}`);
  }
  return value;
}

export function createTypeParsers(): pg.CustomTypesConfig {
  const { builtins } = pg.types;
  const parseTimestamp = pg.types.getTypeParser(builtins.TIMESTAMPTZ) as (text: string) => Date;
  const typeParsers = new pg.TypeOverrides();
  typeParsers.setTypeParser(builtins.INT8, parseNumber);
  typeParsers.setTypeParser(builtins.NUMERIC, parseNumber);
  typeParsers.setTypeParser(builtins.DATE, (text) => text);
  typeParsers.setTypeParser(builtins.TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
  return typeParsers;
}

function createPool(databaseUrl: string, logger: Logger, Client: typeof pg.Client): pg.Pool {
  const pool = new pg.Pool({
    Client,
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    lock_timeout: LOCK_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    // JIT compilation takes longer than the report queries that trigger it.
    options: '-c jit=off -c TimeZone=UTC -c DateStyle=ISO',
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    types: createTypeParsers(),
  });
  // An error event without a listener ends the process. The pool listens to idle clients only.
  const logConnectionError = (error: Error) => logger.warn({ reason: error.message }, 'database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

function createDatabase(pool: pg.Pool): Database {
  return new Kysely<DB>({ dialect: new PostgresDialect({ pool, cursor: Cursor }), plugins: [new CamelCasePlugin()] });
}

export interface Databases {
  /** For reads and jobs. Each statement is planned for its own parameters, which filters and reports need. */
  database: Database;
  /** For requests that write. It reuses plans, and slow reports cannot take its connections. */
  writeDatabase: Database;
}

export function openDatabases(databaseUrl: string, logger: Logger): Databases {
  return {
    database: createDatabase(createPool(databaseUrl, logger, pg.Client)),
    writeDatabase: createDatabase(createPool(databaseUrl, logger, PreparingClient)),
  };
}

export async function closeDatabases({ database, writeDatabase }: Databases): Promise<void> {
  await Promise.all([database.destroy(), writeDatabase.destroy()]);
}
