import type { PostingContext } from '#modules/core/organisation';
import type { StockDocLines, StockDocs } from '#platform/database/schema.ts';
import { buildInsert, executeStatements, type Statement } from '#platform/database/statements.ts';
import { sumLineAmounts } from '@company-manager/domain';
import type { Insertable } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { StockDocRecord } from './records.ts';

export type DraftHeader = Omit<Insertable<StockDocs>, 'netMinor' | 'taxMinor' | 'totalMinor' | 'createdBy'>;
export type DraftLine = Omit<Insertable<StockDocLines>, 'docId' | 'lineIndex'>;

const HEADER_DEFAULTS = {
  status: 'draft',
  number: null,
  toBranchId: null,
  posId: null,
  fromWarehouseId: null,
  toWarehouseId: null,
  contactId: null,
  agentId: null,
  originalDocId: null,
  isOpening: false,
  isOffline: false,
  pricesIncludeTax: false,
  costMinor: 0,
  note: null,
  needsReview: false,
  postedAt: null,
  voidDate: null,
  voidReason: null,
} as const;

const LINE_DEFAULTS = {
  unitPriceMinor: null,
  priceSource: null,
  discountPercent: 0,
  taxRatePercent: 0,
  reason: null,
  originalLineId: null,
  isAddedByEdit: false,
};

/** Builds a draft in memory. `insertDraft` stores it as it is, and `postNewDoc` stores it as posted. */
export function buildDraft(
  { actor, company }: PostingContext,
  header: DraftHeader,
  draftLines: DraftLine[],
): StockDocRecord {
  const companyId = company.id;
  const lines = draftLines.map((line, lineIndex) => ({
    ...LINE_DEFAULTS,
    ...line,
    id: randomUUID(),
    companyId,
    docId: header.id,
    lineIndex,
  }));
  return {
    ...HEADER_DEFAULTS,
    reviewReasons: [],
    ...header,
    ...sumLineAmounts(lines),
    companyId,
    createdBy: actor.memberId,
    lines,
  };
}

export function buildDocInserts({ lines, ...doc }: StockDocRecord): Statement[] {
  return [...buildInsert('stockDocs', [doc]), ...buildInsert('stockDocLines', lines)];
}

export function insertDraft(context: PostingContext, draft: StockDocRecord): Promise<void> {
  return executeStatements(context, buildDocInserts(draft));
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
      draftLines.map((line, lineIndex) => ({
        ...line,
        id: draft.lines[lineIndex]?.id,
        docId: draft.id,
        lineIndex,
        isAddedByEdit: true,
      })),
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
