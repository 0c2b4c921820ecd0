import { runMigrations } from 'graphile-worker';
import { Kysely, PostgresDialect, sql } from 'kysely';
import { Migrator, type Migration } from 'kysely/migration';
import { readdir, readFile } from 'node:fs/promises';
import pg from 'pg';
import { connectClient } from './connect-client.ts';

const MIGRATIONS_DIRECTORY = new URL('../../../migrations/', import.meta.url);

async function getMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const fileName of await readdir(MIGRATIONS_DIRECTORY)) {
    if (fileName.endsWith('.sql')) {
      migrations[fileName] = {
        async up(database) {
          await sql.raw(await readFile(new URL(fileName, MIGRATIONS_DIRECTORY), 'utf8')).execute(database);
        },
      };
    }
  }
  return migrations;
}

/** Applies pending migrations. It uses its own connection, which has no statement timeout. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = await connectClient(databaseUrl);
  await client.end();

  await runMigrations({ connectionString: databaseUrl });
  await using database = new Kysely({
    dialect: new PostgresDialect({ pool: new pg.Pool({ connectionString: databaseUrl }) }),
  });
  const { error } = await new Migrator({ db: database, provider: { getMigrations } }).migrateToLatest();
  if (error) {
    throw new Error('database migration failed', { cause: error });
  }
}
