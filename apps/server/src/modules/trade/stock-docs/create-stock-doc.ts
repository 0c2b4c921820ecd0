import { lockCompany, requireOpenDate } from '#modules/core/organisation';
import { attachProducts } from '#modules/trade/catalogue';
import { getContactForUpdate } from '#modules/trade/contacts';
import { getWarehouse } from '#modules/trade/inventory';
import { requirePermission } from '#platform/access.ts';
import type { RequestContext } from '#platform/context.ts';
import { hashRequest } from '#platform/idempotency.ts';
import type { StockDoc, StockDocInput } from '@company-manager/contract';
import { calculateLineAmounts } from '@company-manager/domain';
import { randomUUID } from 'node:crypto';
import { findRepeatedDoc, insertDraft, type DraftLine } from './drafts.ts';
import { getStockDoc } from './read-stock-docs.ts';

async function buildPurchaseLines(context: RequestContext, input: StockDocInput): Promise<DraftLine[]> {
  const lines = await attachProducts(context, input.lines);
  return lines.map(({ product, qty, unitPriceMinor = product.costMinor }) => {
    const pricing = { qty, unitPriceMinor, discountPercent: 0, taxRatePercent: product.taxRatePercent };
    return { productId: product.id, ...pricing, ...calculateLineAmounts(pricing, false) };
  });
}

export async function createStockDoc(requestContext: RequestContext, input: StockDocInput): Promise<StockDoc> {
  requirePermission(requestContext.actor, 'stock.manage');
  const context = await lockCompany(requestContext);
  const { id = randomUUID(), type, date = context.today, note } = input;
  const requestHash = hashRequest(context.actor, input);
  const repeatedDoc = await findRepeatedDoc(context, id, requestHash);
  if (repeatedDoc) {
    return repeatedDoc;
  }

  requireOpenDate(context, date);
  const warehouse = await getWarehouse(context, input.toWarehouseId);
  const supplier = await getContactForUpdate(context, input.contactId, 'supplier');
  await insertDraft(
    context,
    {
      id,
      requestHash,
      type,
      date,
      note,
      occurredAt: context.now.toISOString(),
      branchId: warehouse.branchId,
      toWarehouseId: warehouse.id,
      contactId: supplier.id,
    },
    await buildPurchaseLines(context, input),
  );
  return getStockDoc(context, id);
}
