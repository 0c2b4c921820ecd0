import { createNotFoundError } from '#platform/access.ts';
import type { CompanyContext } from '#platform/context.ts';
import { hideIdCount } from '#platform/database/conditions.ts';
import { precompileQuery, type BindParameter } from '#platform/database/precompiled-query.ts';
import type { Product } from '@company-manager/contract';
import type { PriceRuleTerms } from '@company-manager/domain';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';

interface PricedProduct extends Product {
  priceRules: PriceRuleTerms[];
}

const selectPricedProducts = precompileQuery(
  (transaction, bindParameter: BindParameter<{ productIds: string[]; scopeIds: string[] }>) =>
    transaction
      .selectFrom('products')
      .selectAll()
      .select((builder) =>
        jsonArrayFrom(
          builder
            .selectFrom('priceRules')
            .select(['scope', 'scopeId', 'priceMinor', 'validFrom', 'validTo', 'sequenceNumber'])
            .whereRef('productId', '=', 'products.id')
            .where(sql<boolean>`scope_id = any(${hideIdCount(bindParameter((input) => input.scopeIds))})`)
            .where('deletedAt', 'is', null),
        ).as('priceRules'),
      )
      .where(sql<boolean>`id = any(${hideIdCount(bindParameter((input) => input.productIds))})`),
);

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
  const products = await selectPricedProducts(context.transaction, { productIds, scopeIds });

  const productById = new Map(products.map((product) => [product.id, product]));
  return lines.map((line) => {
    const product = productById.get(line.productId);
    if (!product) {
      throw createNotFoundError();
    }
    return { ...line, product };
  });
}
