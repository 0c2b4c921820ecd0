import { sql, type RawBuilder } from 'kysely';
import type { DB } from './schema.ts';

/** Builds a subquery for the name of the `table` row that `idColumn`, qualified by its table, refers to. */
export function selectName(table: keyof DB, idColumn: `${string}.${string}`): RawBuilder<string | null> {
  return sql`(select name from ${sql.table(table)} as named_row where named_row.id = ${sql.ref(idColumn)})`;
}
