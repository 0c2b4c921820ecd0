import { AmountRangeError } from '@company-manager/domain';
import { CamelCasePlugin, Kysely, PostgresDialect, type Transaction as KyselyTransaction } from 'kysely';
import pg from 'pg';
import Cursor from 'pg-cursor';
import type { Logger } from 'pino';
import type { DB } from './schema.ts';

export type Database = Kysely<DB>;
export type Transaction = KyselyTransaction<DB>;

const POOL_SIZE = 16;
const CONNECTION_TIMEOUT_MS = 5000;
const LOCK_TIMEOUT_MS = 5000;
const STATEMENT_TIMEOUT_MS = 15_000;

function parseNumber(text: string): number {
  const value = Number(text);
  if (Math.abs(value) > Number.MAX_SAFE_INTEGER) {
    throw new AmountRangeError(`column value must be within the safe integer range, received ${text}`);
  }
  return value;
}

function createTypeParsers(): pg.CustomTypesConfig {
  const { builtins } = pg.types;
  const parseTimestamp = pg.types.getTypeParser(builtins.TIMESTAMPTZ) as (text: string) => Date;
  const typeParsers = new pg.TypeOverrides();
  typeParsers.setTypeParser(builtins.INT8, parseNumber);
  typeParsers.setTypeParser(builtins.NUMERIC, parseNumber);
  typeParsers.setTypeParser(builtins.DATE, (text) => text);
  typeParsers.setTypeParser(builtins.TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
  return typeParsers;
}

export function createPool(databaseUrl: string, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    lock_timeout: LOCK_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    // JIT compilation takes longer than the report queries that trigger it.
    options: '-c jit=off -c TimeZone=UTC -c DateStyle=ISO',
    keepAlive: true,
    types: createTypeParsers(),
  });
  // An error event without a listener ends the process. The pool listens to idle clients only.
  const logConnectionError = (error: Error) => logger.warn({ reason: error.message }, 'database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<DB>({ dialect: new PostgresDialect({ pool, cursor: Cursor }), plugins: [new CamelCasePlugin()] });
}
