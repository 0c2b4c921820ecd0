import { incrementCounter, type PostingContext } from '#modules/core/organisation';
import type { StockDocType } from '@company-manager/contract';
import type { StockDocRecord } from './records.ts';

const PREFIX_BY_TYPE: Record<Exclude<StockDocType, 'sale'>, string> = {
  purchase: 'PUR',
  transfer: 'TRF',
  adjustment: 'ADJ',
  manufacture: 'MFG',
  sale_return: 'SRT',
  purchase_return: 'PRT',
};

async function getNumberPrefix({ transaction }: PostingContext, doc: StockDocRecord): Promise<string> {
  if (doc.type !== 'sale') {
    return PREFIX_BY_TYPE[doc.type];
  }
  const pos = await transaction
    .selectFrom('posUnits')
    .select('numberPrefix')
    .where('id', '=', doc.posId)
    .executeTakeFirstOrThrow();
  return pos.numberPrefix;
}

/** Returns the next number, such as `S1-000042`: per POS for a sale, and per type for other documents. */
export async function allocateDocNumber(context: PostingContext, doc: StockDocRecord): Promise<string> {
  const prefix = await getNumberPrefix(context, doc);
  return `${prefix}-${String(await incrementCounter(context, prefix)).padStart(6, '0')}`;
}
