import type { CompanyContext } from '#platform/context.ts';
import { matchIds, matchSearch } from '#platform/database/conditions.ts';
import { fetchPage, scanForPageIds, type SortOrder } from '#platform/database/pagination.ts';
import type { ContactType, ListQuery, Page } from '@company-manager/contract';
import { sql, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';

const MAX_INDEX_LOOKUP_COUNT = 500;
const MAX_SCANNED_ROW_COUNT = 5000;

/**
 * Returns a page of the rows of `query` whose `contact_id` is a contact that matches the search. The rows of a few
 * contacts are found through their index. With many contacts, the next rows of the list usually fill a page sooner.
 */
export async function searchByContact<Tables, TableName extends keyof Tables, Row>(
  { transaction }: CompanyContext,
  query: SelectQueryBuilder<Tables, TableName, Row>,
  { contactTypes, ...listQuery }: ListQuery & { contactTypes?: ContactType[] },
  sortOrder: SortOrder,
): Promise<Page<Row>> {
  // A subquery hides the number of ids from the planner, which could otherwise choose to scan the whole list.
  const fetchPageByIndex = (contactIds: Expression<unknown>) =>
    fetchPage(query.where(sql<SqlBool>`contact_id = any(array${contactIds})`), listQuery, sortOrder);

  const isMatch = matchSearch('contacts.searchText', listQuery.search);
  const matchingContacts = transaction
    .selectFrom('contacts')
    .select('id')
    .where(isMatch)
    .$if(contactTypes !== undefined, (contacts) => contacts.where(sql<SqlBool>`type = any(${contactTypes})`));
  const contacts = await matchingContacts.limit(MAX_INDEX_LOOKUP_COUNT + 1).execute();
  if (contacts.length <= MAX_INDEX_LOOKUP_COUNT) {
    return fetchPageByIndex(sql`(select unnest(${contacts.map((contact) => contact.id)}::uuid[]))`);
  }

  const rowsWithContact = query.where(sql<SqlBool>`contact_id is not null`);
  const pageIds = await scanForPageIds(transaction, rowsWithContact, listQuery, {
    sortOrder,
    condition: sql`(select ${isMatch} from contacts where contacts.id = contact_id)`,
    maxRowCount: MAX_SCANNED_ROW_COUNT,
  });
  return pageIds
    ? fetchPage(query.where(matchIds('id', pageIds)), listQuery, sortOrder)
    : fetchPageByIndex(matchingContacts);
}
