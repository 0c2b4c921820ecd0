import { createNotFoundError, requirePermission } from '#platform/access.ts';
import type { RequestContext } from '#platform/context.ts';
import { matchSearch, matchValues } from '#platform/database/conditions.ts';
import { fetchPage, sortByName } from '#platform/database/pagination.ts';
import { buildInsert, convertToSnakeCase, executeStatements } from '#platform/database/statements.ts';
import type { Page, Product, ProductInput, ProductQuery, ProductUpdate, WithClientId } from '@company-manager/contract';
import { sql } from 'kysely';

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

export function createProduct(
  { transaction, actor }: RequestContext,
  input: WithClientId<ProductInput>,
): Promise<Product> {
  requirePermission(actor, 'products.add');
  return transaction.insertInto('products').values(input).returningAll().executeTakeFirstOrThrow();
}

export function updateProduct(
  { transaction, actor }: RequestContext,
  productId: string,
  input: ProductUpdate,
): Promise<Product> {
  requirePermission(actor, 'catalogue.manage');
  // Assigning name to itself keeps the statement valid for an empty input.
  return transaction
    .updateTable('products')
    .set((builder) => ({ name: builder.ref('name'), ...input }))
    .where('id', '=', productId)
    .returningAll()
    .executeTakeFirstOrThrow(createNotFoundError);
}

export type NewProduct = ProductInput & { archived?: boolean };
export type ProductChange = ProductUpdate & { id: string };

/** Like `createProduct`, for many products in one statement. */
export async function createProducts(context: RequestContext, products: NewProduct[]): Promise<void> {
  requirePermission(context.actor, 'products.add');
  const rows = products.map((product) => {
    const { costMinor = 0, taxRatePercent = 0, isManufactured = false, archived = false } = product;
    return { ...product, costMinor, taxRatePercent, isManufactured, archived };
  });
  await executeStatements(context, buildInsert('products', rows));
}

/** Like `updateProduct`, for many products in one statement. It cannot clear a barcode. */
export async function updateProducts({ transaction, actor }: RequestContext, changes: ProductChange[]): Promise<void> {
  if (changes.length === 0) {
    return;
  }
  requirePermission(actor, 'catalogue.manage');
  const fields = new Set(changes.flatMap((change) => Object.keys(change)).filter((field) => field !== 'id'));
  const assignments = [...fields].map(
    (field) => sql`${sql.ref(field)} = coalesce(${sql.ref(`changes.${field}`)}, ${sql.ref(`products.${field}`)})`,
  );
  const records = changes.map((change) =>
    Object.fromEntries(Object.entries(change).map(([field, value]) => [convertToSnakeCase(field), value])),
  );
  await sql`update products set ${sql.join(assignments)}
    from json_populate_recordset(null::products, ${JSON.stringify(records)}) as changes
    where products.id = changes.id`.execute(transaction);
}
