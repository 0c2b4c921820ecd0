import { requirePermission } from '#platform/access.ts';
import type { CompanyContext, RequestContext } from '#platform/context.ts';
import { matchIds } from '#platform/database/conditions.ts';
import { acquireAdvisoryLock } from '#platform/database/transactions.ts';
import { ApiError, type Bom, type BomInput } from '@company-manager/contract';
import { multiplyQty } from '@company-manager/domain';
import { sql } from 'kysely';
import { attachProducts } from './priced-products.ts';
import { getProduct } from './products.ts';

function listBomLines({ transaction }: CompanyContext, productIds: string[]) {
  return transaction
    .selectFrom('bomLines')
    .innerJoin('products', 'products.id', 'bomLines.componentId')
    .select(['productId', 'componentId', 'qty', 'name', 'sku', 'unit'])
    .where(matchIds('productId', productIds))
    .orderBy('searchText')
    .execute();
}

export async function getBom(context: RequestContext, productId: string): Promise<Bom> {
  await getProduct(context, productId);
  return { lines: await listBomLines(context, [productId]) };
}

/** Adds to each line the components that making its `qty` consumes. Throws `bom_missing` if a product has none. */
export async function attachBoms<Line extends { productId: string; qty: number }>(
  context: CompanyContext,
  lines: Line[],
): Promise<(Line & { components: Bom['lines'] })[]> {
  const productIds = lines.map((line) => line.productId);
  const bomByProductId = Map.groupBy(await listBomLines(context, productIds), (bomLine) => bomLine.productId);
  return (await attachProducts(context, lines)).map((line) => {
    const bomLines = bomByProductId.get(line.productId);
    if (!bomLines || !line.product.isManufactured) {
      throw new ApiError('bom_missing', { productId: line.productId, name: line.product.name });
    }
    const components = bomLines.map((bomLine) => ({ ...bomLine, qty: multiplyQty(bomLine.qty, line.qty) }));
    return { ...line, components: components.filter((component) => component.qty > 0) };
  });
}

async function requireAcyclicBom(
  { transaction }: RequestContext,
  productId: string,
  componentIds: string[],
): Promise<void> {
  const { rows } = await sql`
    with recursive components (id) as (
      select unnest(${componentIds}::uuid[])
      union
      select component_id from bom_lines join components on components.id = bom_lines.product_id
    )
    select id from components where id = ${productId}
  `.execute(transaction);
  if (rows.length > 0) {
    throw new ApiError('bom_cycle');
  }
}

export async function setBom(context: RequestContext, productId: string, { lines }: BomInput): Promise<Bom> {
  const { transaction, actor, company } = context;
  requirePermission(actor, 'catalogue.manage');
  // Two concurrent edits could each pass the cycle check and together form a cycle.
  await acquireAdvisoryLock(context, `bom:${company.id}`);
  const componentIds = lines.map((line) => line.componentId);
  // Throws not_found if the product or a component does not exist.
  await attachProducts(
    context,
    [productId, ...componentIds].map((id) => ({ productId: id })),
  );
  await requireAcyclicBom(context, productId, componentIds);

  await transaction
    .deleteFrom('bomLines')
    .where('productId', '=', productId)
    .where('componentId', 'not in', componentIds)
    .execute();
  await transaction
    .insertInto('bomLines')
    .values(lines.map((line) => ({ ...line, productId })))
    .onConflict((conflict) => conflict.columns(['productId', 'componentId']).doUpdateSet({ qty: sql`excluded.qty` }))
    .execute();
  await transaction.updateTable('products').set({ isManufactured: true }).where('id', '=', productId).execute();
  return getBom(context, productId);
}
