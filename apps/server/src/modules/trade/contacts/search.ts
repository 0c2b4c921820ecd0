import { matchSearch } from '#platform/database/conditions.ts';
import { sql, type Expression, type SqlBool } from 'kysely';

/** SQL condition: the row's `contact_id` refers to a contact that matches `search`. */
export function matchContactSearch(search: string): Expression<SqlBool> {
  return sql`contact_id = any(array(select id from contacts where ${matchSearch('searchText', search)}))`;
}
