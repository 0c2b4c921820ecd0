import { sql } from 'kysely';
import type { CompanyContext } from '../context.ts';
import type { DB } from './schema.ts';

interface Rollup<Table extends keyof DB> {
  /** A table of delta rows, with `date` and `is_merged` columns. */
  table: Table;
  /** The key, apart from `date`. */
  keyColumns: (keyof DB[Table] & string)[];
  sumColumns: (keyof DB[Table] & string)[];
}

/** Replaces the rows of each date that has new delta rows with one row per key. Sums are unchanged. */
export async function mergeRollup<Table extends keyof DB>(
  context: CompanyContext,
  rollup: Rollup<Table>,
): Promise<void> {
  const table = sql.table(rollup.table);
  const keyColumns = sql.join(['date', ...rollup.keyColumns].map((column) => sql.ref(column)));
  const sumColumns = rollup.sumColumns.map((column) => sql.ref(column));
  await sql`set local statement_timeout = 0`.execute(context.transaction);
  await sql`
    with deleted_rows as (
      delete from ${table} where date = any(array(select distinct date from ${table} where not is_merged)) returning *
    )
    insert into ${table} (${keyColumns}, ${sql.join(sumColumns)}, is_merged)
    select ${keyColumns}, ${sql.join(sumColumns.map((column) => sql`sum(${column})`))}, true
    from deleted_rows
    group by ${keyColumns}
    order by date
  `.execute(context.transaction);
}
