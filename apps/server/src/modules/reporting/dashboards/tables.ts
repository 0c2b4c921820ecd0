import type { DashboardField, DashboardTable } from '@company-manager/contract';
import { sql, type RawBuilder } from 'kysely';
import type { DashboardContext } from './dashboard-context.ts';
import { defineField } from './fields.ts';

const TOP_ROW_COUNT = 10;

interface TableDefinition extends Pick<DashboardTable, 'key' | 'title' | 'entity'> {
  /** Label of the first column, which holds the record's name. */
  nameLabel: string;
  /** The columns after the name. The first is the row's main value. */
  fields: DashboardField[];
  /** Selects `id` and a column for each of `fields`. */
  query: RawBuilder<unknown>;
  orderBy: RawBuilder<unknown>;
}

/** Builds the name of the `entity` record whose id is `top_rows.id`. A shift has its member's name. */
function selectRecordName(entity: DashboardTable['entity']): RawBuilder<string> {
  return entity === 'shifts'
    ? sql`(select name from members where id = (select member_id from shifts where id = top_rows.id))`
    : sql`(select name from ${sql.table(entity)} where id = top_rows.id)`;
}

export async function fetchTable(
  { transaction, includesAllRows }: DashboardContext,
  { nameLabel, fields, query, orderBy, ...heading }: TableDefinition,
): Promise<DashboardTable> {
  const { rows } = await sql<Record<string, string | number | null> & { id: string; rowCount: number }>`
    select *, ${selectRecordName(heading.entity)} as name
    from (
      select *, count(*) over () as row_count from (${query}) as all_rows
      order by ${orderBy}, id limit ${includesAllRows ? null : TOP_ROW_COUNT}
    ) as top_rows
    order by ${orderBy}, id
  `.execute(transaction);
  const columns = [defineField('name', nameLabel, 'text'), ...fields];
  return {
    ...heading,
    columns,
    rows: rows.map((row) => ({
      id: row.id,
      values: Object.fromEntries(columns.map(({ key }) => [key, row[key] ?? null])),
    })),
    rowCount: rows[0]?.rowCount ?? 0,
  };
}
