// Writes src/platform/database/schema.ts from the migrations. With --verify it fails if that file is out of date.
import { migrateDatabase } from '#platform/database/migrate.ts';
import { Kysely, PostgresDialect as KyselyDialect, sql } from 'kysely';
import { generate, PostgresDialect } from 'kysely-codegen';
import { fileURLToPath } from 'node:url';
import pg from 'pg';
import { createTemporaryDatabase, dropDatabase } from './databases.ts';

/** Maps each text column that a CHECK constraint limits to a list of values to the union of those values. */
async function getUnionTypes(database: Kysely<unknown>): Promise<Record<string, string>> {
  const { rows } = await sql<{ column: string; definition: string }>`
    select conrelid::regclass || '.' || attname as column, pg_get_constraintdef(pg_constraint.oid) as definition
    from pg_constraint join pg_attribute on attrelid = conrelid and conkey = array[attnum]
    where contype = 'c' and pg_get_constraintdef(pg_constraint.oid) ~ '(= ANY \\(|<@ )ARRAY\\['''
  `.execute(database);
  return Object.fromEntries(
    rows.map(({ column, definition }) => {
      const union = definition.match(/'[^']*'/g)?.join(' | ') ?? 'string';
      return [column, definition.includes('<@') ? `(${union})[]` : union];
    }),
  );
}

/** An override replaces a column's whole type, so its nullability and default are added back. */
async function getColumnOverrides(database: Kysely<unknown>): Promise<Record<string, string>> {
  const unionTypes = await getUnionTypes(database);
  const overrides: Record<string, string> = {};
  for (const table of await database.introspection.getTables()) {
    for (const { name, isNullable, hasDefaultValue } of table.columns) {
      const unionType = unionTypes[`${table.name}.${name}`];
      if (unionType) {
        const type = isNullable ? `${unionType} | null` : unionType;
        overrides[`${table.name}.${name}`] = hasDefaultValue ? `Generated<${type}>` : type;
      }
    }
  }
  return overrides;
}

const databaseUrl = await createTemporaryDatabase('company_manager_types');
try {
  await migrateDatabase(databaseUrl);
  const dialect = new PostgresDialect();
  // Dropping the database can reach a connection that is still closing.
  const pool = new pg.Pool({ connectionString: databaseUrl }).on('error', () => undefined);
  await using database = new Kysely<unknown>({ dialect: new KyselyDialect({ pool }) });
  await generate({
    db: database,
    dialect,
    camelCase: true,
    includePattern: 'public.*',
    // These match the type parsers in connection.ts.
    typeMapping: { int8: 'number', numeric: 'number', date: 'string', timestamptz: 'string' },
    overrides: { columns: await getColumnOverrides(database) },
    outFile: fileURLToPath(new URL('../src/platform/database/schema.ts', import.meta.url)),
    verify: process.argv.includes('--verify'),
  });
} finally {
  await dropDatabase(databaseUrl);
}
