import type { DashboardField, DashboardTable } from '@company-manager/contract';
import { sql, type RawBuilder } from 'kysely';
import type { DashboardContext } from './dashboard-context.ts';
import { defineField } from './fields.ts';

export const TOP_ROW_COUNT = 10;

export interface TableDefinition extends Pick<DashboardTable, 'key' | 'title' | 'entity'> {
  /** Label of the first column, which holds the record's name. */
  nameLabel: string;
  /** The columns after the name. The first is the row's main value. */
  fields: DashboardField[];
  /** Selects `id` and a column for each of `fields`. */
  query: RawBuilder<unknown>;
  orderBy: RawBuilder<unknown>;
}

export type TableRow = Record<string, string | number | null> & { id: string; tableKey: string; rowCount: number };

/** Builds the name of the `entity` record whose id is `all_rows.id`. A shift has its member's name. */
function selectRecordName(entity: DashboardTable['entity']): RawBuilder<string> {
  return entity === 'shifts'
    ? sql`(select name from members where id = (select member_id from shifts where id = all_rows.id))`
    : sql`(select name from ${sql.table(entity)} where id = all_rows.id)`;
}

export function selectTableRows(
  { includesAllRows }: DashboardContext,
  { key, entity, fields, query, orderBy }: TableDefinition,
): RawBuilder<TableRow> {
  return sql`
    select id, ${selectRecordName(entity)} as name, ${sql.join(fields.map((field) => sql.ref(field.key)))},
      ${sql.lit(key)} as table_key, count(*) over () as row_count
    from (${query}) as all_rows
    order by ${orderBy}, id limit ${includesAllRows ? null : TOP_ROW_COUNT}`;
}

/** `rows` may include those of other tables. */
export function buildTable(
  { key, title, entity, nameLabel, fields }: TableDefinition,
  rows: TableRow[],
): DashboardTable {
  const columns = [defineField('name', nameLabel, 'text'), ...fields];
  const tableRows = rows.filter((row) => row.tableKey === key);
  return {
    key,
    title,
    entity,
    columns,
    rows: tableRows.map((row) => ({
      id: row.id,
      values: Object.fromEntries(columns.map((column) => [column.key, row[column.key] ?? null])),
    })),
    rowCount: tableRows[0]?.rowCount ?? 0,
  };
}

export async function fetchTable(context: DashboardContext, definition: TableDefinition): Promise<DashboardTable> {
  const { rows } = await selectTableRows(context, definition).execute(context.transaction);
  return buildTable(definition, rows);
}
