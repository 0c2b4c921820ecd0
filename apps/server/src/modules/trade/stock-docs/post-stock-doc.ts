import { buildJournalStatements } from '#modules/core/ledger';
import { lockCompany, requireOpenDate, type PostingContext } from '#modules/core/organisation';
import { planStockMovements, type StockMovement } from '#modules/trade/inventory';
import { buildPaymentInserts, type NewPayment } from '#modules/trade/payments';
import { requirePermission } from '#platform/access.ts';
import type { RequestContext } from '#platform/context.ts';
import { executeStatements } from '#platform/database/statements.ts';
import { ApiError, type StockDoc } from '@company-manager/contract';
import { addDays, sumMinor } from '@company-manager/domain';
import { buildDocInserts } from './drafts.ts';
import { buildPostingEntries } from './journal-entries.ts';
import { buildMovementRequests } from './movement-requests.ts';
import { allocateDocNumber } from './numbers.ts';
import { getStockDoc } from './read-stock-docs.ts';
import { getStockDocForUpdate, requireExistingBranches, type StockDocRecord } from './records.ts';

function calculateCost(movements: StockMovement[]): number {
  const issues = movements.filter((movement) => movement.qty < 0);
  return Math.abs(sumMinor((issues.length > 0 ? issues : movements).map((movement) => movement.valueMinor)));
}

/** Costs and numbers `draft`. Returns its changed columns, and the statements that write its stock and journal. */
async function planPosting(context: PostingContext, draft: StockDocRecord, salePayments: NewPayment[]) {
  const source = { docId: draft.id, event: 'post', date: draft.date } as const;
  const { movements, statements } = await planStockMovements(
    context,
    source,
    await buildMovementRequests(context, draft),
  );
  const changes = {
    status: 'posted' as const,
    date: draft.date,
    number: await allocateDocNumber(context, draft),
    postedAt: context.now.toISOString(),
    costMinor: calculateCost(movements),
    // Posting a draft that was held for review resolves the review.
    needsReview: draft.needsReview && !draft.reviewReasons.includes('insufficient_stock'),
  };
  const entries = buildPostingEntries({ doc: { ...draft, ...changes }, movements, salePayments });
  return { changes, statements: [...statements, ...buildJournalStatements(context, entries)] };
}

/** Stores a draft from `buildDraft` as posted. If it throws `insufficient_stock`, it has stored nothing. */
export async function postNewDoc(
  context: PostingContext,
  draft: StockDocRecord,
  salePayments: NewPayment[] = [],
): Promise<StockDocRecord> {
  const { changes, statements } = await planPosting(context, draft, salePayments);
  const doc = { ...draft, ...changes };
  await executeStatements(context, [
    ...buildDocInserts(doc),
    ...buildPaymentInserts(context, salePayments),
    ...statements,
  ]);
  return doc;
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
    const { changes, statements } = await planPosting(context, draft, []);
    await context.transaction.updateTable('stockDocs').set(changes).where('id', '=', draft.id).execute();
    await executeStatements(context, statements);
  }
  return getStockDoc(context, docId);
}
