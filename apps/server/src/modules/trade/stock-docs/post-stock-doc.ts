import { postJournalEntries } from '#modules/core/ledger';
import { lockCompany, requireOpenDate, type PostingContext } from '#modules/core/organisation';
import { applyStockMovements, type StockMovement } from '#modules/trade/inventory';
import { requirePermission } from '#platform/access.ts';
import type { RequestContext } from '#platform/context.ts';
import { ApiError, type StockDoc } from '@company-manager/contract';
import { addDays, sumMinor } from '@company-manager/domain';
import { buildPostingEntries, type DocPosting } from './journal-entries.ts';
import { buildMovementRequests } from './movement-requests.ts';
import { allocateDocNumber } from './numbers.ts';
import { getStockDoc } from './read-stock-docs.ts';
import { getStockDocForUpdate, requireExistingBranches, type StockDocRecord } from './records.ts';

/** First step of posting a draft. It throws `insufficient_stock` without changing the draft or a stock level. */
export async function moveStock(context: PostingContext, draft: StockDocRecord): Promise<StockMovement[]> {
  return applyStockMovements(
    context,
    { docId: draft.id, event: 'post', date: draft.date },
    await buildMovementRequests(context, draft),
  );
}

function calculateCost(movements: StockMovement[]): number {
  const issues = movements.filter((movement) => movement.qty < 0);
  return Math.abs(sumMinor((issues.length > 0 ? issues : movements).map((movement) => movement.valueMinor)));
}

/** Second step of posting a draft: numbers it, marks it as posted and writes its journal entries. */
export async function completePosting(
  context: PostingContext,
  draft: StockDocRecord,
  effects: { movements: StockMovement[]; salePayments: DocPosting['salePayments'] },
): Promise<void> {
  const changes = {
    status: 'posted' as const,
    date: draft.date,
    number: await allocateDocNumber(context, draft),
    postedAt: context.now.toISOString(),
    costMinor: calculateCost(effects.movements),
    // Posting a draft that was held for review resolves the review.
    needsReview: draft.needsReview && !draft.reviewReasons.includes('insufficient_stock'),
  };
  await context.transaction.updateTable('stockDocs').set(changes).where('id', '=', draft.id).execute();
  await postJournalEntries(context, buildPostingEntries({ doc: { ...draft, ...changes }, ...effects }));
}

/** A held sale cannot be edited, so it moves to the first open date if its own date has been locked. */
function resolvePostingDate({ company: { lockDate } }: PostingContext, draft: StockDocRecord): string {
  return draft.type === 'sale' && lockDate !== null && draft.date <= lockDate ? addDays(lockDate, 1) : draft.date;
}

export async function postStockDoc(requestContext: RequestContext, docId: string): Promise<StockDoc> {
  requirePermission(requestContext.actor, 'stock.manage');
  const context = await lockCompany(requestContext);
  const doc = await getStockDocForUpdate(context, docId);

  if (doc.status === 'voided') {
    throw new ApiError('not_a_draft');
  }
  if (doc.status === 'draft') {
    const draft = { ...doc, date: resolvePostingDate(context, doc) };
    requireOpenDate(context, draft.date);
    await requireExistingBranches(context, draft);
    await completePosting(context, draft, { movements: await moveStock(context, draft), salePayments: [] });
  }
  return getStockDoc(context, docId);
}
