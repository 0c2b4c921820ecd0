import type { CompanyContext } from '#platform/context.ts';
import { matchValues } from '#platform/database/conditions.ts';
import { sql } from 'kysely';

const DOC_NUMBER_PATTERN = /^(?:([A-Z]+\d*)-)?(\d{1,9})$/;

/** Returns the part of a document number that follows its counter's key, such as `-000042`. */
export function formatNumberSuffix(counterValue: number): string {
  return `-${String(counterValue).padStart(6, '0')}`;
}

/** Finds `S1-000042` from that text or from `s1-42`. The text `42` finds that number of every POS and type. */
export async function listDocIdsByNumber({ transaction }: CompanyContext, text: string): Promise<string[]> {
  const [, key, digits] = DOC_NUMBER_PATTERN.exec(text.toUpperCase()) ?? [];
  if (!digits) {
    return [];
  }
  const { rows } = await sql<{ id: string }>`
    select id from stock_docs
    where number = any(array(select key || ${formatNumberSuffix(Number(digits))} from counters where ${matchValues({ key })}))
  `.execute(transaction);
  return rows.map((doc) => doc.id);
}
