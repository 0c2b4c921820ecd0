import { createNotFoundError, requirePermission } from '#platform/access.ts';
import type { RequestContext } from '#platform/context.ts';
import { matchSearch, matchValues } from '#platform/database/conditions.ts';
import { fetchPage, sortByName } from '#platform/database/pagination.ts';
import type { Page, Product, ProductInput, ProductQuery, ProductUpdate } from '@company-manager/contract';

export function listProducts({ transaction, actor }: RequestContext, query: ProductQuery): Promise<Page<Product>> {
  requirePermission(actor, 'catalogue.read');
  const products = transaction
    .selectFrom('products')
    .selectAll()
    .where(matchValues({ archived: query.archived, isManufactured: query.isManufactured }))
    .where(matchSearch('searchText', query.search));
  return fetchPage(products, query, sortByName('products'));
}

export function getProduct({ transaction, actor }: RequestContext, productId: string): Promise<Product> {
  requirePermission(actor, 'catalogue.read');
  return transaction
    .selectFrom('products')
    .selectAll()
    .where('id', '=', productId)
    .executeTakeFirstOrThrow(createNotFoundError);
}

export function createProduct({ transaction, actor }: RequestContext, input: ProductInput): Promise<Product> {
  requirePermission(actor, 'products.add');
  return transaction.insertInto('products').values(input).returningAll().executeTakeFirstOrThrow();
}

export function updateProduct(
  { transaction, actor }: RequestContext,
  productId: string,
  input: ProductUpdate,
): Promise<Product> {
  requirePermission(actor, 'catalogue.manage');
  return transaction
    .updateTable('products')
    .set((builder) => ({ name: builder.ref('name'), ...input }))
    .where('id', '=', productId)
    .returningAll()
    .executeTakeFirstOrThrow(createNotFoundError);
}
