// A round trip to PostgreSQL costs more than a small insert, so a posting collects its writes and sends them together.
import { sql, type Insertable, type RawBuilder } from 'kysely';
import pg from 'pg';
import type { SystemContext } from '../context.ts';
import type { DB } from './schema.ts';

/** An INSERT, UPDATE or DELETE that has not been executed. */
export type Statement = RawBuilder<unknown>;

const snakeCaseByName = new Map<string, string>();

export function convertToSnakeCase(name: string): string {
  let snakeCaseName = snakeCaseByName.get(name);
  if (!snakeCaseName) {
    snakeCaseName = name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
    snakeCaseByName.set(name, snakeCaseName);
  }
  return snakeCaseName;
}

function encodeValue(value: unknown): unknown {
  return Buffer.isBuffer(value) ? `\\x${value.toString('hex')}` : value;
}

/**
 * Returns the statement that inserts `rows`, or none for no rows. Its text does not depend on the row count. A column
 * that only some rows set is null in the others.
 */
export function buildInsert<Table extends keyof DB>(table: Table, rows: Insertable<DB[Table]>[]): Statement[] {
  const columnNames = new Set<string>();
  const records = rows.map((row) => {
    const record: Record<string, unknown> = {};
    for (const [key, value] of Object.entries(row)) {
      if (value !== undefined) {
        const column = convertToSnakeCase(key);
        columnNames.add(column);
        record[column] = encodeValue(value);
      }
    }
    return record;
  });
  if (records.length === 0) {
    return [];
  }
  const columns = sql.raw([...columnNames].map(pg.escapeIdentifier).join());
  const source = sql`json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(records)})`;
  return [sql`insert into ${sql.table(table)} (${columns}) select ${columns} from ${source}`];
}

/** Executes `statements` as one. They do not see each other's rows, but foreign keys and AFTER triggers see them all. */
export async function executeStatements({ transaction }: SystemContext, statements: Statement[]): Promise<void> {
  if (statements.length > 0) {
    const steps = statements.map((statement, index) => sql`${sql.raw(`step_${index}`)} as (${statement})`);
    await sql`with ${sql.join(steps)} select`.execute(transaction);
  }
}
