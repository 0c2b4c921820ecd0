import { attachProducts } from '#modules/trade/catalogue';
import type { DraftLine } from '#modules/trade/stock-docs';
import type { RequestContext } from '#platform/context.ts';
import { ApiError, type Product, type SaleInput } from '@company-manager/contract';
import { calculateLineAmounts, hasPermission, resolvePrice, type PriceCriteria } from '@company-manager/domain';
import type { Violation } from './violations.ts';

/** Prices the lines as the client charged them, and reports where that differs from the catalogue. */
export async function priceSaleLines(
  context: RequestContext,
  input: SaleInput,
  criteria: PriceCriteria,
): Promise<{ lines: DraftLine[]; products: Product[]; pricesIncludeTax: boolean; violations: Violation[] }> {
  const { company, actor } = context;
  const { pricesIncludeTax = company.pricesIncludeTax } = input;
  const canOverride = hasPermission(actor, 'sales.override');
  const maxDiscountPercent = canOverride ? 100 : company.maxSellerDiscountPercent;
  const scopeIds = [criteria.customerId, criteria.agentId].filter((id) => id !== null);

  const inputLines = await attachProducts(context, input.lines, scopeIds);
  const lines: DraftLine[] = [];
  const violations: Violation[] = [];
  for (const { product, ...line } of inputLines) {
    const cataloguePrice = resolvePrice(product, criteria);
    const {
      qty,
      unitPriceMinor = cataloguePrice.unitPriceMinor,
      taxRatePercent = product.taxRatePercent,
      discountPercent = 0,
    } = line;
    const isCataloguePrice = unitPriceMinor === cataloguePrice.unitPriceMinor;
    const priceSource = isCataloguePrice ? cataloguePrice.priceSource : (line.priceSource ?? 'manual');
    const productData = { productId: product.id, name: product.name };

    if (product.archived) {
      violations.push({ reviewReason: 'product_archived', error: new ApiError('product_archived', productData) });
    }
    if (!isCataloguePrice && !(canOverride && priceSource === 'manual')) {
      violations.push({ reviewReason: 'price_differs', error: new ApiError('price_changed', productData) });
    }
    if (
      taxRatePercent !== product.taxRatePercent ||
      (taxRatePercent > 0 && pricesIncludeTax !== company.pricesIncludeTax)
    ) {
      violations.push({ reviewReason: 'tax_differs', error: new ApiError('price_changed', productData) });
    }
    if (discountPercent > maxDiscountPercent) {
      violations.push({
        reviewReason: 'discount_exceeded',
        error: new ApiError('discount_exceeded', { maxDiscountPercent }),
      });
    }

    const pricing = { qty, unitPriceMinor, discountPercent, taxRatePercent };
    lines.push({ productId: product.id, priceSource, ...pricing, ...calculateLineAmounts(pricing, pricesIncludeTax) });
  }
  return { lines, products: inputLines.map((line) => line.product), pricesIncludeTax, violations };
}
