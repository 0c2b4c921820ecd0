import { buildJournalStatements } from '#modules/core/ledger';
import { lockCompany, type PostingContext } from '#modules/core/organisation';
import {
  calculateAverageValue,
  planStockMovements,
  type MovementRequest,
  type StockMovement,
} from '#modules/trade/inventory';
import { lockOriginalDoc, voidPayments } from '#modules/trade/payments';
import { requirePermission } from '#platform/access.ts';
import type { RequestContext } from '#platform/context.ts';
import { executeStatements } from '#platform/database/statements.ts';
import { ApiError, type StockDoc, type StockDocVoid } from '@company-manager/contract';
import { buildVoidEntries } from './journal-entries.ts';
import { getStockDoc } from './read-stock-docs.ts';
import { getStockDocForUpdate, requireExistingBranches, type StockDocRecord } from './records.ts';

/** Reverses at the original value. An issue that would empty the quantity or use up the value leaves at average cost. */
function buildReversalRequest(movement: StockMovement): MovementRequest {
  return {
    ...movement,
    qty: -movement.qty,
    calculateValue(level, qty) {
      const exhaustsLevel = qty < 0 && (movement.qty === level.qty || movement.valueMinor >= level.valueMinor);
      return exhaustsLevel ? calculateAverageValue(level, qty) : -movement.valueMinor;
    },
  };
}

async function reversePosting(context: PostingContext, doc: StockDocRecord): Promise<void> {
  await requireExistingBranches(context, doc);
  const movements = await context.transaction
    .selectFrom('stockMovements')
    .selectAll()
    .where('docId', '=', doc.id)
    .orderBy('id', 'desc')
    .execute();
  const source = { docId: doc.id, event: 'void', date: context.today } as const;
  const stockPlan = await planStockMovements(context, source, movements.map(buildReversalRequest));
  const entries = buildVoidEntries({ doc, movements, voidMovements: stockPlan.movements });
  await executeStatements(context, [...stockPlan.statements, ...buildJournalStatements(context, entries)]);
}

async function requireNoPostedReturn({ transaction }: PostingContext, docId: string): Promise<void> {
  const postedReturn = await transaction
    .selectFrom('stockDocs')
    .select('id')
    .where('originalDocId', '=', docId)
    .where('status', '=', 'posted')
    .executeTakeFirst();
  if (postedReturn) {
    throw new ApiError('has_returns');
  }
}

export async function voidStockDoc(
  requestContext: RequestContext,
  docId: string,
  { reason, keepPayments }: StockDocVoid,
): Promise<StockDoc> {
  requirePermission(requestContext.actor, 'stock.manage');
  const context = await lockCompany(requestContext);
  await lockOriginalDoc(context, docId);
  const doc = await getStockDocForUpdate(context, docId);
  if (doc.status === 'voided') {
    throw new ApiError('already_voided');
  }
  await requireNoPostedReturn(context, docId);

  const changes = { status: 'voided', voidDate: context.today, voidReason: reason, needsReview: false } as const;
  await context.transaction.updateTable('stockDocs').set(changes).where('id', '=', docId).execute();
  if (doc.status === 'posted') {
    await reversePosting(context, { ...doc, ...changes });
  }
  if (!keepPayments || doc.contactId === null) {
    await voidPayments(context, { docId }, reason);
  }
  return getStockDoc(context, docId);
}
