import type { PostingContext } from '#modules/core/organisation';
import { attachProducts } from '#modules/trade/catalogue';
import { hideIdCount } from '#platform/database/conditions.ts';
import { buildInsert, type Statement } from '#platform/database/statements.ts';
import { ApiError } from '@company-manager/contract';
import { scaleMinor, sumMinor, sumQty } from '@company-manager/domain';
import { sql } from 'kysely';

interface StockKey {
  warehouseId: string;
  productId: string;
}

interface StockBalance {
  qty: number;
  valueMinor: number;
}

type Level = StockKey & StockBalance;

/** `qty` and `valueMinor` are negative for an issue. */
export interface StockMovement extends StockKey, StockBalance {
  lineId: string;
}

export interface MovementRequest extends Omit<StockMovement, 'valueMinor'> {
  /** Returns the movement's signed value, from the level before it and the document's earlier movements. */
  calculateValue(level: StockBalance, qty: number, earlierMovements: readonly StockMovement[]): number;
}

/** Values a signed quantity at the moving average. The last unit of a level takes the value that remains. */
export function calculateAverageValue(level: StockBalance, qty: number): number {
  return scaleMinor(level.valueMinor, qty, level.qty);
}

function formatKey({ warehouseId, productId }: StockKey): string {
  return `${warehouseId}/${productId}`;
}

function getLevel(levels: Map<string, Level>, key: StockKey): Level {
  return levels.get(formatKey(key)) ?? { ...key, qty: 0, valueMinor: 0 };
}

// Rows are created and locked in (warehouseId, productId) order, so that opposite transfers cannot deadlock.
async function lockLevels({ transaction }: PostingContext, requests: MovementRequest[]): Promise<Map<string, Level>> {
  const selectKeys = (keys: StockKey[]) => sql`select * from unnest(
    ${hideIdCount(keys.map((key) => key.warehouseId))}, ${hideIdCount(keys.map((key) => key.productId))})`;

  const receipts = requests.filter((request) => request.qty > 0);
  if (receipts.length > 0) {
    await sql`
      insert into stock_levels (warehouse_id, product_id) ${selectKeys(receipts)} order by 1, 2 on conflict do nothing
    `.execute(transaction);
  }
  const { rows } = await sql<Level>`
    select warehouse_id, product_id, qty, value_minor from stock_levels
    where (warehouse_id, product_id) in (${selectKeys(requests)})
    order by warehouse_id, product_id
    for no key update
  `.execute(transaction);
  return new Map(rows.map((level) => [formatKey(level), level]));
}

function findShortages(
  levels: Map<string, Level>,
  requests: MovementRequest[],
): { productId: string; short: number }[] {
  const remainingQtyByKey = new Map<string, number>();
  const shortageByProductId = new Map<string, number>();
  for (const request of requests) {
    const previousQty = remainingQtyByKey.get(formatKey(request)) ?? getLevel(levels, request).qty;
    const remainingQty = sumQty([previousQty, request.qty]);
    remainingQtyByKey.set(formatKey(request), remainingQty);
    if (-remainingQty > (shortageByProductId.get(request.productId) ?? 0)) {
      shortageByProductId.set(request.productId, -remainingQty);
    }
  }
  return [...shortageByProductId].map(([productId, short]) => ({ productId, short }));
}

/**
 * The only writer of stock. It locks the levels, costs `requests` in order, and returns the statements that store the
 * result. If a level would become negative, it throws `insufficient_stock` with every short product.
 */
export async function planStockMovements(
  context: PostingContext,
  source: { docId: string; event: 'post' | 'void'; date: string },
  requests: MovementRequest[],
): Promise<{ movements: StockMovement[]; statements: Statement[] }> {
  const levels = await lockLevels(context, requests);
  const shortages = findShortages(levels, requests);
  if (shortages.length > 0) {
    const lines = await attachProducts(context, shortages);
    throw new ApiError('insufficient_stock', {
      lines: lines.map(({ product, ...shortage }) => ({ sku: product.sku, name: product.name, ...shortage })),
    });
  }

  const movements: StockMovement[] = [];
  for (const request of requests) {
    const { warehouseId, productId, lineId, qty } = request;
    const level = getLevel(levels, request);
    const valueMinor = request.calculateValue(level, qty, movements);
    movements.push({ warehouseId, productId, lineId, qty, valueMinor });
    level.qty = sumQty([level.qty, qty]);
    level.valueMinor = sumMinor([level.valueMinor, valueMinor]);
  }

  const levelUpdate = sql`
    update stock_levels set qty = level.qty, value_minor = "valueMinor"
    from unnest(${[...levels.values()]}::jsonb[]) as item,
      jsonb_to_record(item) as level ("warehouseId" uuid, "productId" uuid, qty numeric, "valueMinor" bigint)
    where warehouse_id = "warehouseId" and product_id = "productId"`;
  const movementRows = movements.map((movement) => ({ ...movement, ...source }));
  return { movements, statements: [levelUpdate, ...buildInsert('stockMovements', movementRows)] };
}
