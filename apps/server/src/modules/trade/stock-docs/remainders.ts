import { getDocSettlement } from '#modules/trade/payments';
import { createNotFoundError } from '#platform/access.ts';
import type { CompanyContext, RequestContext } from '#platform/context.ts';
import type { StockDocRemainder } from '@company-manager/contract';
import { sql } from 'kysely';
import { getStockDoc } from './read-stock-docs.ts';
import type { StockDocRecord } from './records.ts';

type LineTerms = Pick<
  StockDocRecord['lines'][number],
  'productId' | 'unitPriceMinor' | 'priceSource' | 'discountPercent' | 'taxRatePercent'
>;

/** A line less its posted returns. */
export interface LineRemainder extends LineTerms {
  lineId: string;
  qty: number;
  totalMinor: number;
  taxMinor: number;
  /** For a sale line, the stock value that was issued and has not been restocked. */
  costMinor: number;
}

export async function listLineRemainders(
  { transaction }: CompanyContext,
  docId: string | null,
): Promise<LineRemainder[]> {
  const { rows } = await sql<LineRemainder>`
    with docs as (
      select id, case when original_doc_id = ${docId} then -1 else 1 end as sign
      from stock_docs where id = ${docId} or (original_doc_id = ${docId} and status = 'posted')
    ), line_costs as (
      select line_id, -sum(value_minor) as cost_minor
      from stock_movements where doc_id in (select id from docs) group by line_id
    ), remainders as (
      select coalesce(original_line_id, lines.id) as line_id, sum(sign * qty) as qty,
        sum(sign * total_minor) as total_minor, sum(sign * tax_minor) as tax_minor,
        coalesce(sum(cost_minor), 0) as cost_minor
      from docs
      join stock_doc_lines as lines on lines.doc_id = docs.id
      left join line_costs on line_costs.line_id = lines.id
      group by 1
    )
    select remainders.*, product_id, unit_price_minor, price_source, discount_percent, tax_rate_percent
    from remainders join stock_doc_lines on doc_id = ${docId} and id = line_id
    order by line_index
  `.execute(transaction);
  return rows;
}

export function getLineRemainder(remainders: LineRemainder[], lineId: string | null): LineRemainder {
  const remainder = remainders.find((candidate) => candidate.lineId === lineId);
  if (!remainder) {
    throw createNotFoundError();
  }
  return remainder;
}

/** For a return, this is the remainder of its original. */
export async function getStockDocRemainder(context: RequestContext, docId: string): Promise<StockDocRemainder> {
  const doc = await getStockDoc(context, docId);
  const originalDocId = doc.originalDocId ?? doc.id;
  const { dueMinor } = await getDocSettlement(context, originalDocId);
  return { dueMinor, lines: await listLineRemainders(context, originalDocId) };
}
