import { formatNumberSuffix, incrementCounter, type PostingContext } from '#modules/core/organisation';
import type { StockDocType } from '@company-manager/contract';
import { sql } from 'kysely';
import type { StockDocRecord } from './records.ts';

const PREFIX_BY_TYPE: Record<Exclude<StockDocType, 'sale'>, string> = {
  purchase: 'PUR',
  transfer: 'TRF',
  adjustment: 'ADJ',
  manufacture: 'MFG',
  sale_return: 'SRT',
  purchase_return: 'PRT',
};

/** Returns the next number, such as `S1-000042`: per POS for a sale, and per type for other documents. */
export async function allocateDocNumber(context: PostingContext, doc: StockDocRecord): Promise<string> {
  const prefix =
    doc.type === 'sale'
      ? sql<string>`(select number_prefix from pos_units where id = ${doc.posId})`
      : PREFIX_BY_TYPE[doc.type];
  const { key, value } = await incrementCounter(context, prefix);
  return key + formatNumberSuffix(value);
}
