// SQL conditions for optional list filters. Each matches every row when its filter is absent.
import { sql, type Expression, type SqlBool } from 'kysely';

function matchAll(conditions: Expression<unknown>[]): Expression<SqlBool> {
  return conditions.length === 0 ? sql`true` : sql`(${sql.join(conditions, sql` and `)})`;
}

/** Each word of `search` occurs in `column`, which holds the output of `normalize_search_text`. */
export function matchSearch(column: string, search: string | undefined): Expression<SqlBool> {
  const words = search?.split(/\s+/) ?? [];
  return matchAll(words.map((word) => sql`strpos(${sql.ref(column)}, normalize_search_text(${word})) > 0`));
}

export function matchDateRange(column: string, { from, to }: { from?: string; to?: string }): Expression<SqlBool> {
  return matchAll([
    ...(from ? [sql`${sql.ref(column)} >= ${from}`] : []),
    ...(to ? [sql`${sql.ref(column)} <= ${to}`] : []),
  ]);
}

/** Each column equals its value. Undefined values are skipped. */
export function matchValues(valueByColumn: Record<string, string | boolean | undefined>): Expression<SqlBool> {
  return matchAll(
    Object.entries(valueByColumn)
      .filter(([, value]) => value !== undefined)
      .map(([column, value]) => sql`${sql.ref(column)} = ${value}`),
  );
}

/** `column` is one of `ids`. Unlike `IN`, it accepts an empty list and binds one parameter. */
export function matchIds(column: string, ids: readonly string[]): Expression<SqlBool> {
  return sql`${sql.ref(column)} = any(${ids}::uuid[])`;
}

/** Builds an array whose length the planner cannot see. Otherwise it plans each execution of a prepared statement again. */
export function hideIdCount(ids: readonly string[] | Expression<string[]>): Expression<string[]> {
  return sql`(select ${ids}::uuid[])::uuid[]`;
}
