import { postJournalEntries } from '#modules/core/ledger';
import { lockCompany, type PostingContext } from '#modules/core/organisation';
import { buildPaymentEntry, insertPayments, type NewPayment } from '#modules/trade/payments';
import {
  buildDraft,
  findRepeatedDoc,
  getStockDoc,
  insertDraft,
  postNewDoc,
  type StockDocRecord,
} from '#modules/trade/stock-docs';
import { requirePermission } from '#platform/access.ts';
import type { RequestContext } from '#platform/context.ts';
import { hashRequest } from '#platform/idempotency.ts';
import { ApiError, isApiError, type SaleInput, type StockDoc } from '@company-manager/contract';
import { sumLineAmounts, sumMinor } from '@company-manager/domain';
import { priceSaleLines } from './sale-lines.ts';
import { checkCustomer, resolveSaleAgent, resolveSalePos } from './sale-parties.ts';
import { resolveSaleTime } from './sale-time.ts';
import { resolveViolations } from './violations.ts';

async function buildSaleDraft(context: PostingContext, input: SaleInput, requestHash: Buffer): Promise<StockDocRecord> {
  const { id, posId, contactId = null, isOffline = false } = input;
  const pos = await resolveSalePos(context, input);
  const { agentId, violations: agentViolations } = await resolveSaleAgent(context, input);
  const time = resolveSaleTime(context, input);
  const pricing = await priceSaleLines(context, input, { date: time.date, customerId: contactId, agentId });

  const { totalMinor } = sumLineAmounts(pricing.lines);
  const unpaidMinor = totalMinor - sumMinor(input.payments.map((payment) => payment.amountMinor));
  const customerViolations = await checkCustomer(context, input, pos.branchId, unpaidMinor);
  const reviewReasons = resolveViolations(
    [...pos.violations, ...agentViolations, ...time.violations, ...pricing.violations, ...customerViolations],
    isOffline,
  );
  if (unpaidMinor < 0) {
    throw new ApiError('payments_exceed_total', { totalMinor });
  }

  return buildDraft(
    context,
    {
      id,
      requestHash,
      type: 'sale',
      date: time.date,
      occurredAt: time.occurredAt,
      branchId: pos.branchId,
      posId,
      fromWarehouseId: pos.warehouseId,
      contactId,
      agentId,
      isOffline,
      pricesIncludeTax: pricing.pricesIncludeTax,
      reviewReasons,
      needsReview: reviewReasons.length > 0,
    },
    pricing.lines,
  );
}

function buildSalePayments({ id: docId, branchId, contactId, date }: StockDocRecord, input: SaleInput): NewPayment[] {
  return input.payments
    .filter((payment) => payment.amountMinor > 0)
    .map((payment) => ({ ...payment, docId, branchId, contactId, date, contactType: 'customer', direction: 'in' }));
}

/** A queued sale has already happened, so its money is recorded although its stock cannot be. */
async function holdForReview(context: PostingContext, draft: StockDocRecord, payments: NewPayment[]): Promise<void> {
  await insertDraft(context, {
    ...draft,
    needsReview: true,
    reviewReasons: [...draft.reviewReasons, 'insufficient_stock'],
  });
  const storedPayments = await insertPayments(context, payments);
  await postJournalEntries(context, storedPayments.map(buildPaymentEntry));
}

export async function createSale(requestContext: RequestContext, input: SaleInput): Promise<StockDoc> {
  requirePermission(requestContext.actor, 'sales.record');
  const context = await lockCompany(requestContext);
  // A sale whose response was lost is sent again from the queue, with isOffline set.
  const requestHash = hashRequest(context.actor, { ...input, isOffline: undefined });
  const repeatedSale = await findRepeatedDoc(context, input.id, requestHash);
  if (repeatedSale) {
    return repeatedSale;
  }

  const draft = await buildSaleDraft(context, input, requestHash);
  const payments = buildSalePayments(draft, input);
  try {
    await postNewDoc(
      context,
      draft,
      payments.map((payment) => ({ ...payment, isPartOfSale: true })),
    );
  } catch (error) {
    if (!input.isOffline || !isApiError(error, 'insufficient_stock')) {
      throw error;
    }
    await holdForReview(context, draft, payments);
  }
  return getStockDoc(context, draft.id);
}
