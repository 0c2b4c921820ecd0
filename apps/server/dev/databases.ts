import { connectClient } from '#platform/database/connect-client.ts';
import { randomBytes } from 'node:crypto';
import pg from 'pg';

export const DEVELOPMENT_DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/company_manager_dev';

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Returns the URL of another database on the development PostgreSQL server. */
export function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(DEVELOPMENT_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

export async function runMaintenanceQuery<Row extends pg.QueryResultRow>(
  text: string,
  values: string[] = [],
): Promise<Row[]> {
  const client = await connectClient(buildDatabaseUrl('postgres'));
  try {
    return (await client.query<Row>(text, values)).rows;
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfAbsent(databaseUrl: string): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  const rows = await runMaintenanceQuery('select from pg_database where datname = $1', [databaseName]);
  if (rows.length === 0) {
    await runMaintenanceQuery(
      `create database ${pg.escapeIdentifier(databaseName)} template template0 encoding 'UTF8'`,
    );
  }
}

/** Creates a database with a unique name that starts with `prefix`, and returns its URL. */
export async function createTemporaryDatabase(prefix: string, templateName = 'template0'): Promise<string> {
  const databaseName = `${prefix}_${randomBytes(4).toString('hex')}`;
  await runMaintenanceQuery(`create database ${databaseName} template ${templateName} encoding 'UTF8'`);
  return buildDatabaseUrl(databaseName);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runMaintenanceQuery(
    `drop database if exists ${pg.escapeIdentifier(getDatabaseName(databaseUrl))} with (force)`,
  );
}
