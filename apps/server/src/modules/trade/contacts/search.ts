import type { CompanyContext } from '#platform/context.ts';
import { matchIds, matchSearch } from '#platform/database/conditions.ts';
import { sql, type Expression, type SqlBool } from 'kysely';

const MAX_INDEX_LOOKUP_COUNT = 300;

/**
 * SQL condition: the row's `contact_id` is a contact that matches `search`. The rows of a few contacts are found through
 * their index. With many contacts, reading the newest rows fills a page sooner.
 */
export async function resolveContactSearch(
  { transaction }: CompanyContext,
  search: string,
): Promise<Expression<SqlBool>> {
  const matchingIds = transaction.selectFrom('contacts').select('id').where(matchSearch('searchText', search));
  const contacts = await matchingIds.limit(MAX_INDEX_LOOKUP_COUNT + 1).execute();
  if (contacts.length <= MAX_INDEX_LOOKUP_COUNT) {
    const contactIds = contacts.map((contact) => contact.id);
    return matchIds('contactId', contactIds);
  }
  // IS TRUE keeps the subquery a hashed filter. As a join it would lose the list's order.
  return sql`(contact_id in ${matchingIds}) is true`;
}
