import { createNotFoundError } from '#platform/access.ts';
import type { CompanyContext } from '#platform/context.ts';
import { matchIds } from '#platform/database/conditions.ts';
import type { Product } from '@company-manager/contract';
import type { PriceRuleTerms } from '@company-manager/domain';
import { jsonArrayFrom } from 'kysely/helpers/postgres';

interface PricedProduct extends Product {
  priceRules: PriceRuleTerms[];
}

/**
 * Adds its product to each line, in one query, with the price rules of the customers and agents in `scopeIds`.
 * Throws `not_found` if a product does not exist.
 */
export async function attachProducts<Line extends { productId: string }>(
  context: CompanyContext,
  lines: Line[],
  scopeIds: string[] = [],
): Promise<(Line & { product: PricedProduct })[]> {
  const productIds = lines.map((line) => line.productId);
  const products = await context.transaction
    .selectFrom('products')
    .selectAll()
    .select((builder) =>
      jsonArrayFrom(
        builder
          .selectFrom('priceRules')
          .select(['scope', 'scopeId', 'priceMinor', 'validFrom', 'validTo', 'sequenceNumber'])
          .whereRef('productId', '=', 'products.id')
          .where(matchIds('scopeId', scopeIds))
          .where('deletedAt', 'is', null),
      ).as('priceRules'),
    )
    .where(matchIds('id', productIds))
    .execute();

  const productById = new Map(products.map((product) => [product.id, product]));
  return lines.map((line) => {
    const product = productById.get(line.productId);
    if (!product) {
      throw createNotFoundError();
    }
    return { ...line, product };
  });
}
