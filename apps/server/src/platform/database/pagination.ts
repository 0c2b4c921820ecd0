import { createFieldError, type Page } from '@company-manager/contract';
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
}

/** Orders `query` and returns the rows after `cursor`, so the cost does not depend on the page's depth. */
export async function fetchPage<Tables, TableName extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, TableName, Row>,
  { cursor, limit }: { cursor?: string; limit: number },
  { columns, direction }: SortOrder,
): Promise<Page<Row>> {
  const columnRefs = columns.map((column) => sql.ref(column));
  let pageQuery = query
    .select(sql`array[${sql.join(columnRefs.map((columnRef) => sql`${columnRef}::text`))}]`.as('sortKey'))
    .$castTo<Row & { sortKey: string[] }>()
    .limit(limit + 1);
  for (const columnRef of columnRefs) {
    pageQuery = pageQuery.orderBy(columnRef, direction);
  }
  if (cursor) {
    const sortKey = decodeCursor(cursor, v.pipe(v.array(v.string()), v.length(columns.length)));
    const operator = sql.raw(direction === 'asc' ? '>' : '<');
    pageQuery = pageQuery.where(sql<SqlBool>`(${sql.join(columnRefs)}) ${operator} (${sql.join(sortKey)})`);
  }

  const rows: (Row & { sortKey: string[] })[] = await pageQuery.execute().catch((error: unknown) => {
    // SQLSTATE class 22 is a value that its column's type cannot parse.
    throw cursor && error instanceof pg.DatabaseError && error.code?.startsWith('22') ? createCursorError() : error;
  });
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? encodeCursor(items.at(-1)?.sortKey) : null };
}

/** Alphabetical order for a table whose `search_text` starts with its name. */
export function sortByName(tableName: string): SortOrder {
  return { columns: [`${tableName}.searchText`, `${tableName}.id`], direction: 'asc' };
}
