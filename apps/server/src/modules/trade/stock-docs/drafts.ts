import type { PostingContext } from '#modules/core/organisation';
import type { StockDocLines, StockDocs } from '#platform/database/schema.ts';
import { isRepeatedRequest } from '#platform/repeated-requests.ts';
import type { StockDoc } from '@company-manager/contract';
import { sumLineAmounts } from '@company-manager/domain';
import type { Insertable } from 'kysely';
import { getStockDoc } from './read-stock-docs.ts';
import type { StockDocRecord } from './records.ts';

export type DraftHeader = Omit<Insertable<StockDocs>, 'netMinor' | 'taxMinor' | 'totalMinor' | 'createdBy'>;
export type DraftLine = Omit<Insertable<StockDocLines>, 'docId' | 'lineIndex'>;

/** Locks the client's id and returns the document that an earlier copy of the request created, if any. */
export async function findRepeatedDoc(
  context: PostingContext,
  docId: string,
  requestHash: Buffer,
): Promise<StockDoc | undefined> {
  const isRepeated = await isRepeatedRequest(context, 'stockDocs', docId, requestHash);
  return isRepeated ? getStockDoc(context, docId) : undefined;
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

/** Lines are updated in place by index, so that the audit log shows what changed in each. */
export async function replaceDraft(
  { transaction }: PostingContext,
  draft: StockDocRecord,
  header: Partial<DraftHeader>,
  draftLines: DraftLine[],
): Promise<void> {
  await transaction
    .updateTable('stockDocs')
    .set({ ...header, ...sumLineAmounts(draftLines) })
    .where('id', '=', draft.id)
    .execute();
  await transaction
    .deleteFrom('stockDocLines')
    .where('docId', '=', draft.id)
    .where('lineIndex', '>=', draftLines.length)
    .execute();
  await transaction
    .insertInto('stockDocLines')
    .values(
      draftLines.map((line, lineIndex) => ({ ...line, id: draft.lines[lineIndex]?.id, docId: draft.id, lineIndex })),
    )
    .onConflict((conflict) =>
      conflict.columns(['docId', 'id']).doUpdateSet((builder) => ({
        productId: builder.ref('excluded.productId'),
        qty: builder.ref('excluded.qty'),
        unitPriceMinor: builder.ref('excluded.unitPriceMinor'),
        taxRatePercent: builder.ref('excluded.taxRatePercent'),
        netMinor: builder.ref('excluded.netMinor'),
        taxMinor: builder.ref('excluded.taxMinor'),
        totalMinor: builder.ref('excluded.totalMinor'),
        reason: builder.ref('excluded.reason'),
      })),
    )
    .execute();
}
