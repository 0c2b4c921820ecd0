import type { PostingContext } from '#modules/core/organisation';
import type { StockDocRecord } from './records.ts';

/** Leaves a queued sale as a draft until a manager has corrected the stock. */
export async function holdForReview({ transaction }: PostingContext, draft: StockDocRecord): Promise<void> {
  await transaction
    .updateTable('stockDocs')
    .set({ needsReview: true, reviewReasons: [...draft.reviewReasons, 'insufficient_stock'] })
    .where('id', '=', draft.id)
    .execute();
}
