import { sql, type Expression, type SqlBool } from 'kysely';
import { removeUnstorableCharacters } from '../columns/cell-error.ts';
import { INVISIBLE_CHARACTERS, normalizeText } from '../workbook/sheet.ts';

export type OptionalText = string | null | undefined;

// Whitespace, and the marks that `normalizeText` removes.
const IGNORED_CHARACTERS = ` \t\n${INVISIBLE_CHARACTERS}`;

/** Ignores letter case, and compatibility forms such as full-width letters. */
export function normalizeKey(text: string): string {
  return normalizeText(text).normalize('NFKC').toLowerCase();
}

/** SQL condition that selects at least the rows that a `RecordIndex` on `column` would find for `texts`. */
export function matchTexts(column: string, texts: OptionalText[]): Expression<SqlBool> {
  const distinctTexts = [...new Set(texts.flatMap((text) => (text ? removeUnstorableCharacters(text) : [])))];
  const buildKey = (text: Expression<unknown>) =>
    sql`translate(normalize_search_text(${text}), ${IGNORED_CHARACTERS}, '')`;
  return distinctTexts.length === 0
    ? sql`false`
    : sql`${buildKey(sql.ref(column))} in (select ${buildKey(sql`text`)} from unnest(${distinctTexts}::text[]) as text)`;
}
