import { postJournalEntries } from '#modules/core/ledger';
import { lockCompanyAndClientId, type PostingContext } from '#modules/core/organisation';
import { buildPaymentEntry, getDocSettlement, insertPayments } from '#modules/trade/payments';
import { requirePermission } from '#platform/access.ts';
import type { RequestContext } from '#platform/context.ts';
import { hashRequest } from '#platform/idempotency.ts';
import { generateRecordId } from '#platform/record-ids.ts';
import { ApiError, type PaymentMethod, type StockDoc, type StockReturnInput } from '@company-manager/contract';
import { calculateRefund, scaleMinor } from '@company-manager/domain';
import { buildDraft, type DraftLine } from './drafts.ts';
import { postNewDoc } from './post-stock-doc.ts';
import { getStockDoc } from './read-stock-docs.ts';
import { getStockDocForUpdate, requireExistingBranches, type StockDocRecord } from './records.ts';
import { getLineRemainder, listLineRemainders, type LineRemainder } from './remainders.ts';

/** Prorates what remains of the line, so that its returns sum exactly to its amounts. */
function buildReturnLine(remainder: LineRemainder, qty: number): DraftLine {
  const { lineId, productId, unitPriceMinor, priceSource, discountPercent, taxRatePercent } = remainder;
  if (qty > remainder.qty) {
    throw new ApiError('return_exceeds_remaining', { lineId, remainingQty: remainder.qty });
  }
  const totalMinor = scaleMinor(remainder.totalMinor, qty, remainder.qty);
  const taxMinor = scaleMinor(remainder.taxMinor, qty, remainder.qty);
  const terms = { productId, unitPriceMinor, priceSource, discountPercent, taxRatePercent };
  return { ...terms, originalLineId: lineId, qty, totalMinor, taxMinor, netMinor: totalMinor - taxMinor };
}

async function findLargestPaymentMethod(
  { transaction }: PostingContext,
  docId: string,
): Promise<PaymentMethod | undefined> {
  const payment = await transaction
    .selectFrom('payments')
    .select('method')
    .where('docId', '=', docId)
    .orderBy('amountMinor', 'desc')
    .orderBy('method', 'desc')
    .executeTakeFirst();
  return payment?.method;
}

/** Refunds the smaller of the return's total and what the original is now overpaid. */
async function recordRefund(
  context: PostingContext,
  original: StockDocRecord,
  returnDoc: StockDocRecord,
  method: PaymentMethod,
): Promise<void> {
  const { dueMinor } = await getDocSettlement(context, original.id);
  const dueBeforeReturnMinor = dueMinor + returnDoc.totalMinor;
  const amountMinor = calculateRefund(returnDoc.totalMinor, dueBeforeReturnMinor);
  if (amountMinor === 0) {
    return;
  }
  const { id: docId, branchId, contactId, date } = returnDoc;
  const isSale = original.type === 'sale';
  const refunds = await insertPayments(context, [
    {
      docId,
      branchId,
      contactId,
      date,
      method,
      amountMinor,
      contactType: isSale ? 'customer' : 'supplier',
      direction: isSale ? 'out' : 'in',
    },
  ]);
  await postJournalEntries(context, refunds.map(buildPaymentEntry));
}

export async function createReturn(
  requestContext: RequestContext,
  originalDocId: string,
  input: StockReturnInput,
): Promise<StockDoc> {
  requirePermission(requestContext.actor, 'stock.manage');
  const { id = generateRecordId(), note } = input;
  const requestHash = hashRequest(requestContext.actor, { ...input, originalDocId });
  const { context, isRepeated } = await lockCompanyAndClientId(requestContext, 'stockDocs', id, requestHash);
  if (isRepeated) {
    return getStockDoc(context, id);
  }

  const original = await getStockDocForUpdate(context, originalDocId);
  if (original.status !== 'posted' || (original.type !== 'sale' && original.type !== 'purchase')) {
    throw new ApiError('not_returnable');
  }
  await requireExistingBranches(context, original);
  const remainders = await listLineRemainders(context, originalDocId);

  const { branchId, posId, contactId, agentId, pricesIncludeTax } = original;
  const draft = buildDraft(
    context,
    {
      id,
      requestHash,
      originalDocId,
      note,
      branchId,
      posId,
      contactId,
      agentId,
      pricesIncludeTax,
      type: `${original.type}_return`,
      date: context.today,
      occurredAt: context.now.toISOString(),
      fromWarehouseId: original.toWarehouseId,
      toWarehouseId: original.fromWarehouseId,
    },
    input.lines.map((line) => buildReturnLine(getLineRemainder(remainders, line.lineId), line.qty)),
  );
  await postNewDoc(context, draft);

  // Without a customer there is no account to hold a credit, so the sale is always refunded.
  const refundMethod =
    input.refundMethod ?? (contactId ? undefined : await findLargestPaymentMethod(context, originalDocId));
  if (refundMethod) {
    await recordRefund(context, original, draft, refundMethod);
  }
  return getStockDoc(context, id);
}
