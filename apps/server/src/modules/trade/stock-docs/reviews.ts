import type { PostingContext } from '#modules/core/organisation';
import { requirePermission } from '#platform/access.ts';
import type { RequestContext } from '#platform/context.ts';
import { ApiError, type StockDoc } from '@company-manager/contract';
import { getStockDoc } from './read-stock-docs.ts';
import { getStockDocForUpdate, type StockDocRecord } from './records.ts';

/** Leaves a queued sale as a draft until a manager has corrected the stock. */
export async function holdForReview({ transaction }: PostingContext, draft: StockDocRecord): Promise<void> {
  await transaction
    .updateTable('stockDocs')
    .set({ needsReview: true, reviewReasons: [...draft.reviewReasons, 'insufficient_stock'] })
    .where('id', '=', draft.id)
    .execute();
}

/** Ends the review of a posted sale. Its `reviewReasons` stay as a record. A held draft is posted or voided instead. */
export async function acceptSale(context: RequestContext, saleId: string): Promise<StockDoc> {
  requirePermission(context.actor, 'stock.manage');
  const sale = await getStockDocForUpdate(context, saleId);
  if (sale.status !== 'posted') {
    throw new ApiError('not_posted');
  }
  await context.transaction.updateTable('stockDocs').set({ needsReview: false }).where('id', '=', saleId).execute();
  return getStockDoc(context, saleId);
}
