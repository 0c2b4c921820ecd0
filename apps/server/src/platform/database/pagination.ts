import { createFieldError, type ListQuery, type Page } from '@company-manager/contract';
import { sql, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';
import pg from 'pg';
import * as v from 'valibot';
import type { Transaction } from './connection.ts';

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

export interface SortOrder {
  /** Non-null columns that together identify a row. */
  columns: string[];
  direction: 'asc' | 'desc';
  /** If set, a search first selects only this column, so that it can scan an index without reading the table. */
  idColumn?: string;
}

function orderAfterCursor<Tables, TableName extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, TableName, Row>,
  cursor: string | undefined,
  { columns, direction }: SortOrder,
): SelectQueryBuilder<Tables, TableName, Row> {
  const columnRefs = columns.map((column) => sql.ref(column));
  let orderedQuery = query;
  for (const columnRef of columnRefs) {
    orderedQuery = orderedQuery.orderBy(columnRef, direction);
  }
  if (!cursor) {
    return orderedQuery;
  }
  const sortKey = decodeCursor(cursor, v.pipe(v.array(v.string()), v.length(columns.length)));
  const operator = sql.raw(direction === 'asc' ? '>' : '<');
  return (
    orderedQuery
      .where(sql<SqlBool>`(${sql.join(columnRefs)}) ${operator} (${sql.join(sortKey)})`)
      // An index cannot serve the row comparison if its columns come from several tables.
      .where(sql<SqlBool>`${columnRefs[0]} ${operator}= ${sortKey[0]}`)
  );
}

function rethrowQueryError(error: unknown, cursor: string | undefined): never {
  // SQLSTATE class 22 is a value that its column's type cannot parse.
  throw cursor && error instanceof pg.DatabaseError && error.code?.startsWith('22') ? createCursorError() : error;
}

/** Orders `query` and returns the rows after `cursor`, so the cost does not depend on the page's depth. */
export async function fetchPage<Tables, TableName extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, TableName, Row>,
  { cursor, limit, search }: ListQuery,
  sortOrder: SortOrder,
): Promise<Page<Row>> {
  const { columns, idColumn } = sortOrder;
  let orderedQuery = orderAfterCursor(query, cursor, sortOrder).limit(limit + 1);
  if (search && idColumn) {
    const pageIds = orderedQuery.clearSelect().select(sql.ref(idColumn).as('id'));
    orderedQuery = orderedQuery.where(sql<SqlBool>`${sql.ref(idColumn)} = any(array${pageIds})`);
  }
  const pageQuery = orderedQuery
    .select(sql`array[${sql.join(columns.map((column) => sql`${sql.ref(column)}::text`))}]`.as('sortKey'))
    .$castTo<Row & { sortKey: string[] }>();

  const rows: (Row & { sortKey: string[] })[] = await pageQuery
    .execute()
    .catch((error) => rethrowQueryError(error, cursor));
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? encodeCursor(items.at(-1)?.sortKey) : null };
}

/**
 * Returns the ids of the rows that `fetchPage` would read for `query` with `condition`. It tests at most `maxRowCount`
 * rows in the list's order, and returns undefined if the page needs more.
 */
export async function scanForPageIds<Tables, TableName extends keyof Tables, Row>(
  transaction: Transaction,
  query: SelectQueryBuilder<Tables, TableName, Row>,
  { cursor, limit }: ListQuery,
  { sortOrder, condition, maxRowCount }: { sortOrder: SortOrder; condition: Expression<SqlBool>; maxRowCount: number },
): Promise<string[] | undefined> {
  const orderedRows = orderAfterCursor(query.clearSelect().selectAll(), cursor, sortOrder).limit(maxRowCount);
  const { rows } = await sql<{ id: string; rowNumber: number }>`
    select id, row_number from (select *, row_number() over () from ${orderedRows} as ordered_rows) as numbered_rows
    where ${condition} or row_number = ${maxRowCount} limit ${limit + 1}
  `
    .execute(transaction)
    .catch((error) => rethrowQueryError(error, cursor));
  return rows.at(-1)?.rowNumber === maxRowCount ? undefined : rows.map((row) => row.id);
}

/** Alphabetical order for a table whose `search_text` starts with its name. */
export function sortByName(tableName: string): SortOrder {
  return { columns: [`${tableName}.searchText`, `${tableName}.id`], direction: 'asc', idColumn: `${tableName}.id` };
}
