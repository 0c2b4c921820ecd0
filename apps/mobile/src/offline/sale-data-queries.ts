import type { Page, SaleData } from '@company-manager/contract';
import type { PriceRuleTerms } from '@company-manager/domain';
import type { SqlValue } from '../device/adapters';
import type { LocalDatabase } from './local-database';

const PAGE_SIZE = 50;

export type CachedCustomer = SaleData['customers'][number];
export type CachedProduct = SaleData['products'][number] & { stockQty: number; priceRules: PriceRuleTerms[] };

/** Selects the stock level and the price rules that are read with a product. */
export interface ProductScope {
  warehouseId: string;
  customerId: string | null;
  agentId: string;
}

interface SqlFragment {
  text: string;
  parameters: SqlValue[];
}

export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

function buildSearchClause(search: string, cursor = '0'): SqlFragment {
  const words = normalizeSearchText(search).trim().split(/\s+/);
  return {
    text: `WHERE ${words.map(() => 'instr(searchText, ?)').join(' AND ')} ORDER BY searchText LIMIT ? OFFSET ?`,
    parameters: [...words, PAGE_SIZE, Number(cursor)],
  };
}

function buildPage<Item>(items: Item[], cursor = '0'): Page<Item> {
  return { items, nextCursor: items.length === PAGE_SIZE ? String(Number(cursor) + PAGE_SIZE) : null };
}

async function selectProducts(
  database: LocalDatabase,
  scope: ProductScope,
  clause: SqlFragment,
): Promise<CachedProduct[]> {
  const rows = await database.executeQuery<{ content: string }>(
    `SELECT json_set(content,
       '$.stockQty', coalesce((SELECT qty FROM stockLevels WHERE id = ? || products.id), 0),
       '$.priceRules', json((
         SELECT json_group_array(json(content)) FROM priceRules WHERE productId = products.id AND scopeId IN (?, ?)))
     ) AS content
     FROM products ${clause.text}`,
    [scope.warehouseId, scope.customerId, scope.agentId, ...clause.parameters],
  );
  return rows.map((row) => JSON.parse(row.content) as CachedProduct);
}

export async function searchProducts(
  database: LocalDatabase,
  scope: ProductScope,
  search: string,
  cursor?: string,
): Promise<Page<CachedProduct>> {
  return buildPage(await selectProducts(database, scope, buildSearchClause(search, cursor)), cursor);
}

export function listProductsByIds(
  database: LocalDatabase,
  scope: ProductScope,
  ids: string[],
): Promise<CachedProduct[]> {
  return selectProducts(database, scope, {
    text: 'WHERE id IN (SELECT value FROM json_each(?))',
    parameters: [JSON.stringify(ids)],
  });
}

/** Finds a product by barcode or SKU. A scanner may report a 12-digit UPC-A code with or without a leading zero. */
export async function findProductByCode(
  database: LocalDatabase,
  scope: ProductScope,
  code: string,
): Promise<CachedProduct | undefined> {
  const upcCode = /^0?(\d{12})$/.exec(code)?.[1];
  const [product] = await selectProducts(database, scope, {
    text: 'WHERE barcode IN (?, ?) OR sku = ? ORDER BY barcode IS ? DESC',
    parameters: [upcCode ?? code, upcCode ? `0${upcCode}` : code, code, code],
  });
  return product;
}

export async function searchCustomers(
  database: LocalDatabase,
  search: string,
  cursor?: string,
): Promise<Page<CachedCustomer>> {
  const clause = buildSearchClause(search, cursor);
  const rows = await database.executeQuery<{ content: string }>(
    `SELECT content FROM customers ${clause.text}`,
    clause.parameters,
  );
  return buildPage(
    rows.map((row) => JSON.parse(row.content) as CachedCustomer),
    cursor,
  );
}
