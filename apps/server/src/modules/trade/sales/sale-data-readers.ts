import { matchMemberScope } from '#modules/core/organisation';
import { matchContactScope } from '#modules/trade/contacts';
import type { RequestContext } from '#platform/context.ts';
import type { SaleData } from '@company-manager/contract';
import type { Expression } from 'kysely';
import { sql, type SqlBool } from 'kysely';

/** A PostgreSQL snapshot: it saw every transaction before `nextXid`, except `runningXids`. */
export interface Snapshot {
  nextXid: string;
  runningXids: string[];
}

interface ChangeRange {
  /** Null in a full pass. */
  since: Snapshot | null;
  afterId: string;
  limit: number;
}

/** Appends the changed rows of one table to `data`, and returns their ids in ascending order. */
type ChangeReader = (range: ChangeRange, data: SaleData) => Promise<string[]>;

function matchChanged(column: string, { since }: ChangeRange): Expression<SqlBool> {
  const changeXid = sql.ref(column);
  return since ? sql`(${changeXid} >= ${since.nextXid} or ${changeXid} = any(${since.runningXids}))` : sql`true`;
}

async function readProducts({ transaction }: RequestContext, range: ChangeRange, data: SaleData): Promise<string[]> {
  data.products = await transaction
    .selectFrom('products')
    .select(['id', 'sku', 'name', 'unit', 'barcode', 'basePriceMinor', 'taxRatePercent', 'archived'])
    .where(matchChanged('changeXid', range))
    .where('id', '>', range.afterId)
    .orderBy('id')
    .limit(range.limit)
    .execute();
  return data.products.map((product) => product.id);
}

/** A customer who was archived or moved out of the actor's scope is reported by id only. */
async function readCustomers(
  { transaction, actor }: RequestContext,
  range: ChangeRange,
  data: SaleData,
): Promise<string[]> {
  const isAvailable = sql<boolean>`(not archived and ${matchContactScope(actor)})`;
  const customers = await transaction
    .selectFrom('contacts')
    .select(['id', 'name', 'phone', isAvailable.as('isAvailable')])
    .where('type', '=', 'customer')
    .where(matchChanged('changeXid', range))
    .where('id', '>', range.afterId)
    .$if(range.since === null, (query) => query.where(isAvailable))
    .orderBy('id')
    .limit(range.limit)
    .execute();
  data.customers = customers.filter((customer) => customer.isAvailable);
  data.removedCustomerIds = customers.filter((customer) => !customer.isAvailable).map((customer) => customer.id);
  return customers.map((customer) => customer.id);
}

/** A rule is also sent when its customer or agent has changed, because they may have moved into the actor's scope. */
async function readPriceRules(
  { transaction, actor }: RequestContext,
  range: ChangeRange,
  data: SaleData,
): Promise<string[]> {
  data.priceRules = await transaction
    .selectFrom('priceRules')
    .leftJoin('contacts', 'contacts.id', 'priceRules.scopeId')
    .leftJoin('members', 'members.id', 'priceRules.scopeId')
    .selectAll('priceRules')
    .select(sql<boolean>`deleted_at is not null`.as('isDeleted'))
    .where(
      sql<SqlBool>`case scope when 'customer' then ${matchContactScope(actor)} else ${matchMemberScope(actor)} end`,
    )
    .where((builder) =>
      builder.or(['priceRules', 'contacts', 'members'].map((table) => matchChanged(`${table}.changeXid`, range))),
    )
    .where('priceRules.id', '>', range.afterId)
    .orderBy('priceRules.id')
    .limit(range.limit)
    .execute();
  return data.priceRules.map((rule) => rule.id);
}

function createStockReader({ transaction }: RequestContext, warehouseId: string): ChangeReader {
  return async (range, data) => {
    const levels = await transaction
      .selectFrom('stockLevels')
      .select(['warehouseId', 'productId', 'qty'])
      .where('warehouseId', '=', warehouseId)
      .where(matchChanged('changeXid', range))
      .where('productId', '>', range.afterId)
      .orderBy('productId')
      .limit(range.limit)
      .execute();
    data.stockLevels.push(...levels);
    return levels.map((level) => level.productId);
  };
}

/** Returns the readers of one pass, in a stable order. A member without a POS gets no data. */
export function createChangeReaders(context: RequestContext, warehouseIds: string[]): ChangeReader[] {
  if (warehouseIds.length === 0) {
    return [];
  }
  return [
    (range, data) => readPriceRules(context, range, data),
    (range, data) => readProducts(context, range, data),
    (range, data) => readCustomers(context, range, data),
    ...warehouseIds.map((warehouseId) => createStockReader(context, warehouseId)),
  ];
}
