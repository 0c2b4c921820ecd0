// No index can find a part of a word, so a search first narrows the journal to the entries whose memo could match.
// Apart from manual and opening entries, a memo is a label, with "Void: " before it for a void and a document's number
// after it.
import { listDocIdsByNumber } from '#modules/core/organisation';
import type { CompanyContext } from '#platform/context.ts';
import { matchIds, matchSearch } from '#platform/database/conditions.ts';
import {
  BALANCE_ADJUSTMENT_LABELS,
  COMP_ENTRY_KIND_LABELS,
  PAYMENT_LABELS,
  STOCK_DOC_TYPE_LABELS,
  STOCK_DOC_TYPES,
} from '@company-manager/contract';
import { sql, type Expression, type SqlBool } from 'kysely';
import { VOID_MEMO_PREFIX } from './post-journal-entries.ts';

const UNNUMBERED_MEMOS = [
  PAYMENT_LABELS.customer,
  PAYMENT_LABELS.supplier,
  BALANCE_ADJUSTMENT_LABELS,
  COMP_ENTRY_KIND_LABELS,
].flatMap((labels) => Object.values(labels));

function matchCandidates(words: string[]): Expression<SqlBool> {
  const containsWords = (label: string) => words.every((word) => label.toLowerCase().includes(word));
  const docTypes = STOCK_DOC_TYPES.filter((type) => containsWords(STOCK_DOC_TYPE_LABELS[type]));
  const memos = UNNUMBERED_MEMOS.filter(containsWords);

  const conditions = [sql`source_type = any(${[...docTypes, 'manual', 'opening']})`];
  if (memos.length > 0) {
    conditions.push(sql`(source_type not in ('sale', 'manual') and memo = any(${memos}))`);
  }
  if (words.some((word) => VOID_MEMO_PREFIX.toLowerCase().includes(word))) {
    conditions.push(sql`event = 'void'`);
  }
  return sql`(${sql.join(conditions, sql` or `)})`;
}

/** SQL condition: each word of `search` occurs in the entry's memo, or is the number of its document. */
export async function resolveJournalSearch(
  context: CompanyContext,
  search: string | undefined,
): Promise<Expression<SqlBool>> {
  if (!search) {
    return sql`true`;
  }
  const words = search.toLowerCase().split(/\s+/);
  const matchesMemo = sql<SqlBool>`${matchCandidates(words)} and ${matchSearch('journalEntries.searchText', search)}`;
  const numberWord = words.find((word) => /\d$/.test(word));
  if (!numberWord) {
    return matchesMemo;
  }
  const matchesNumber = matchIds('sourceId', await listDocIdsByNumber(context, numberWord));
  const otherWords = words.filter((word) => word !== numberWord).join(' ');
  return sql`(${matchesMemo} or ${matchesNumber} and ${matchSearch('journalEntries.searchText', otherWords)})`;
}
