import type { PostingContext } from '#modules/core/organisation';
import type { StockDocLines, StockDocs } from '#platform/database/schema.ts';
import { acquireAdvisoryLock } from '#platform/database/transactions.ts';
import { requireSameRequest } from '#platform/idempotency.ts';
import type { StockDoc } from '@company-manager/contract';
import { sumLineAmounts } from '@company-manager/domain';
import type { Insertable } from 'kysely';
import { getStockDoc } from './read-stock-docs.ts';
import type { StockDocRecord } from './records.ts';

type DraftHeader = Omit<Insertable<StockDocs>, 'netMinor' | 'taxMinor' | 'totalMinor' | 'createdBy'>;
export type DraftLine = Omit<Insertable<StockDocLines>, 'docId' | 'lineIndex'>;

/**
 * Locks the client's id and returns the document that an earlier copy of the request created, if any. Call it before
 * validation: a retry must succeed even if a price or a setting has changed since.
 */
export async function findRepeatedDoc(
  context: PostingContext,
  docId: string,
  requestHash: Buffer,
): Promise<StockDoc | undefined> {
  await acquireAdvisoryLock(context, `stock-doc:${context.company.id}:${docId}`);
  const storedDoc = await context.transaction
    .selectFrom('stockDocs')
    .select('requestHash')
    .where('id', '=', docId)
    .executeTakeFirst();
  if (!storedDoc) {
    return undefined;
  }
  requireSameRequest(storedDoc.requestHash, requestHash);
  return getStockDoc(context, docId);
}

export async function insertDraft(
  { transaction, actor }: PostingContext,
  header: DraftHeader,
  draftLines: DraftLine[],
): Promise<StockDocRecord> {
  const doc = await transaction
    .insertInto('stockDocs')
    .values({ ...header, ...sumLineAmounts(draftLines), createdBy: actor.memberId })
    .returningAll()
    .executeTakeFirstOrThrow();
  const lines = await transaction
    .insertInto('stockDocLines')
    .values(draftLines.map((line, lineIndex) => ({ ...line, docId: doc.id, lineIndex })))
    .returningAll()
    .execute();
  return { ...doc, lines };
}
