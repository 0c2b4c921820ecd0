import { matchSearch } from '#platform/database/conditions.ts';
import { sql, type Expression, type SqlBool } from 'kysely';

const DOC_NUMBER = /^[A-Z]+\d*-\d{6,}$/;
// The characters of a sale's memo, such as "Void: Sale S1-000042".
const SALE_MEMO_TEXT = 'void: sale';
const SALE_NUMBER_PART = /^s?[\d-]+$/;

function canMatchSaleMemo(search: string): boolean {
  const words = search.toLowerCase().split(/\s+/);
  return words.every((word) => SALE_MEMO_TEXT.includes(word) || SALE_NUMBER_PART.test(word));
}

/** SQL condition: the entry's memo contains `search`. Most entries are sales, so it avoids scanning them where it can. */
export function matchJournalSearch(search: string | undefined): Expression<SqlBool> {
  const matchesMemo = matchSearch('journalEntries.searchText', search);
  if (search && DOC_NUMBER.test(search.toUpperCase())) {
    return sql`${matchesMemo} and source_id = any(array(
      select id from stock_docs where number = ${search.toUpperCase()}
      union all
      select source_id from journal_entries where source_type = 'manual' and ${matchesMemo}))`;
  }
  return search && !canMatchSaleMemo(search) ? sql`source_type <> 'sale' and ${matchesMemo}` : matchesMemo;
}
