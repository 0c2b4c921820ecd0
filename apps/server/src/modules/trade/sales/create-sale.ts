import { postJournalEntries } from '#modules/core/ledger';
import { lockCompanyAndClientId, type PostingContext } from '#modules/core/organisation';
import { buildPaymentEntry, insertPayments } from '#modules/trade/payments';
import { applyDocAccess, getStockDoc, insertDraft, postNewDoc, type StockDocRecord } from '#modules/trade/stock-docs';
import { requirePermission } from '#platform/access.ts';
import type { RequestContext } from '#platform/context.ts';
import { hashRequest } from '#platform/idempotency.ts';
import { isApiError, type SaleInput, type StockDoc } from '@company-manager/contract';
import assert from 'node:assert';
import { prepareSale, type PreparedSale } from './prepare-sale.ts';

/** A queued sale has already happened, so its money is recorded although its stock cannot be. */
async function holdForReview(context: PostingContext, { draft, payments }: PreparedSale): Promise<void> {
  await insertDraft(context, {
    ...draft,
    needsReview: true,
    reviewReasons: [...draft.reviewReasons, 'insufficient_stock'],
  });
  const storedPayments = await insertPayments(context, payments);
  await postJournalEntries(context, storedPayments.map(buildPaymentEntry));
}

/** Returns what `getStockDoc` would read, without a query while the stock levels and the counter are locked. */
function buildSaleResponse({ actor }: PostingContext, sale: PreparedSale, postedDoc: StockDocRecord): StockDoc {
  const productById = new Map(sale.products.map((product) => [product.id, product]));
  return applyDocAccess(actor, {
    ...postedDoc,
    contactName: sale.customer?.name ?? null,
    posName: sale.pos.name,
    agentName: sale.agent.name,
    fromWarehouseName: sale.pos.warehouseName,
    toWarehouseName: null,
    payments: sale.payments,
    lines: postedDoc.lines.map((line) => {
      const product = productById.get(line.productId);
      assert(product, `sale.products must include productId ${line.productId}`);
      return { ...line, productName: product.name, sku: product.sku, unit: product.unit };
    }),
  });
}

export async function createSale(requestContext: RequestContext, input: SaleInput): Promise<StockDoc> {
  requirePermission(requestContext.actor, 'sales.record');
  // A sale whose response was lost is sent again from the queue, with isOffline set.
  const requestHash = hashRequest(requestContext.actor, { ...input, isOffline: undefined });
  const { context, isRepeated } = await lockCompanyAndClientId(requestContext, 'stockDocs', input.id, requestHash);
  if (isRepeated) {
    return getStockDoc(context, input.id);
  }

  const sale = await prepareSale(context, input, requestHash);
  try {
    const ownPayments = sale.payments.map((payment) => ({ ...payment, isPartOfSale: true }));
    return buildSaleResponse(context, sale, await postNewDoc(context, sale.draft, ownPayments));
  } catch (error) {
    if (!input.isOffline || !isApiError(error, 'insufficient_stock')) {
      throw error;
    }
    await holdForReview(context, sale);
    return getStockDoc(context, input.id);
  }
}
