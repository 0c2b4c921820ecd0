import { requirePermission } from '#platform/access.ts';
import type { RequestContext } from '#platform/context.ts';
import { ApiError, type StockDoc } from '@company-manager/contract';
import { getStockDoc } from './read-stock-docs.ts';
import { getStockDocForUpdate } from './records.ts';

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
