import { createFieldError, type ListQuery, type Page } from '@company-manager/contract';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import pg from 'pg';
import * as v from 'valibot';

function createCursorError(): Error {
  return createFieldError('cursor', 'Pass the cursor of the previous response unchanged');
}

export function encodeCursor(value: unknown): string {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

export function decodeCursor<Value>(cursor: string, schema: v.GenericSchema<unknown, Value>): Value {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), Buffer.from(cursor, 'base64url').toString());
  if (!result.success) {
    throw createCursorError();
  }
  return result.output;
}

interface SortOrder {
  /** Non-null columns that together identify a row. */
  columns: string[];
  direction: 'asc' | 'desc';
  /** If set, a search first selects only this column, so that it can scan an index without reading the table. */
  idColumn?: string;
}

/** Orders `query` and returns the rows after `cursor`, so the cost does not depend on the page's depth. */
export async function fetchPage<Tables, TableName extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, TableName, Row>,
  { cursor, limit, search }: ListQuery,
  { columns, direction, idColumn }: SortOrder,
): Promise<Page<Row>> {
  const columnRefs = columns.map((column) => sql.ref(column));
  let orderedQuery = query.limit(limit + 1);
  for (const columnRef of columnRefs) {
    orderedQuery = orderedQuery.orderBy(columnRef, direction);
  }
  if (cursor) {
    const sortKey = decodeCursor(cursor, v.pipe(v.array(v.string()), v.length(columns.length)));
    const operator = sql.raw(direction === 'asc' ? '>' : '<');
    orderedQuery = orderedQuery
      .where(sql<SqlBool>`(${sql.join(columnRefs)}) ${operator} (${sql.join(sortKey)})`)
      // An index cannot serve the row comparison if its columns come from several tables.
      .where(sql<SqlBool>`${columnRefs[0]} ${operator}= ${sortKey[0]}`);
  }
  if (search && idColumn) {
    const pageIds = orderedQuery.clearSelect().select(sql.ref(idColumn).as('id'));
    orderedQuery = orderedQuery.where(sql<SqlBool>`${sql.ref(idColumn)} = any(array${pageIds})`);
  }
  const pageQuery = orderedQuery
    .select(sql`array[${sql.join(columnRefs.map((columnRef) => sql`${columnRef}::text`))}]`.as('sortKey'))
    .$castTo<Row & { sortKey: string[] }>();

  const rows: (Row & { sortKey: string[] })[] = await pageQuery.execute().catch((error: unknown) => {
    // SQLSTATE class 22 is a value that its column's type cannot parse.
    throw cursor && error instanceof pg.DatabaseError && error.code?.startsWith('22') ? createCursorError() : error;
  });
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? encodeCursor(items.at(-1)?.sortKey) : null };
}

/** Alphabetical order for a table whose `search_text` starts with its name. */
export function sortByName(tableName: string): SortOrder {
  return { columns: [`${tableName}.searchText`, `${tableName}.id`], direction: 'asc', idColumn: `${tableName}.id` };
}
