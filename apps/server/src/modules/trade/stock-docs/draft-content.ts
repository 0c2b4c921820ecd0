import { attachProducts } from '#modules/trade/catalogue';
import { getContactInScope } from '#modules/trade/contacts';
import { getTransferTarget, getWarehouse } from '#modules/trade/inventory';
import type { RequestContext } from '#platform/context.ts';
import { createFieldError, type StockDocInput } from '@company-manager/contract';
import { calculateLineAmounts } from '@company-manager/domain';
import type { DraftHeader, DraftLine } from './drafts.ts';

interface InputLine {
  productId: string;
  qty: number;
  unitPriceMinor?: number | null;
  reason?: string;
}

/** Checks the actor's access to the warehouses and supplier of `input`, and returns their header columns. */
export async function resolveDraftParties(
  context: RequestContext,
  input: StockDocInput,
): Promise<Partial<DraftHeader> & { branchId: string }> {
  const { toWarehouseId } = input;
  if (input.type === 'transfer') {
    const source = await getWarehouse(context, input.fromWarehouseId);
    const target = await getTransferTarget(context, toWarehouseId);
    return { branchId: source.branchId, toBranchId: target.branchId, fromWarehouseId: source.id, toWarehouseId };
  }

  const { branchId } = await getWarehouse(context, toWarehouseId);
  switch (input.type) {
    case 'purchase': {
      const supplier = await getContactInScope(context, input.contactId, 'supplier');
      return { branchId, toWarehouseId, contactId: supplier.id };
    }
    case 'adjustment':
      return { branchId, toWarehouseId, isOpening: input.isOpening };
    case 'manufacture': {
      const source = await getWarehouse(context, input.fromWarehouseId);
      if (source.branchId !== branchId) {
        throw createFieldError('toWarehouseId', `Choose a warehouse of ${source.branchName}`);
      }
      return { branchId, toWarehouseId, fromWarehouseId: source.id };
    }
  }
}

/** Only a purchase has amounts. Other operations are valued by their stock movements when they are posted. */
export async function buildDraftLines(context: RequestContext, input: StockDocInput): Promise<DraftLine[]> {
  const lines = await attachProducts<InputLine>(context, input.lines);
  return lines.map(({ product, ...line }) => {
    if (input.type !== 'purchase') {
      return { ...line, netMinor: 0, taxMinor: 0, totalMinor: 0 };
    }
    const unitPriceMinor = line.unitPriceMinor ?? product.costMinor;
    const pricing = { ...line, unitPriceMinor, discountPercent: 0, taxRatePercent: product.taxRatePercent };
    return { ...pricing, ...calculateLineAmounts(pricing, false) };
  });
}
