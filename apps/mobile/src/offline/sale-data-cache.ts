import type { SaleData, SaleDataChanges, SellerPos, StockDoc } from '@company-manager/contract';
import { hasPermission } from '@company-manager/domain';
import { createStore } from 'zustand';
import { selectMembership, type Session } from '../api/session';
import type { SqlValue } from '../device/adapters';
import { coalesceCalls } from './coalesce-calls';
import type { LocalDatabase } from './local-database';
import { normalizeSearchText } from './sale-data-queries';

const STATE_SETTING = 'saleDataCache';
const PAGE_TIMEOUT_MS = 120_000;
const TABLES = ['products', 'priceRules', 'customers', 'stockLevels'] as const;
type Table = (typeof TABLES)[number];

interface CacheState {
  /** The member whose data the tables hold. */
  memberId: string | null;
  cursor?: string;
  /** Rises with each full pass. Older rows stay usable until that pass ends, in case the connection drops. */
  generation: number;
  /** The generation of the last completed full pass, or 0 before the first. */
  completedGeneration: number;
  posUnits: SellerPos[];
  /** Rises whenever a row changes. */
  changeCount: number;
}

const EMPTY_STATE: CacheState = {
  memberId: null,
  cursor: undefined,
  generation: 0,
  completedGeneration: 0,
  posUnits: [],
  changeCount: 0,
};

/**
 * Keeps the products, prices, customers and stock that a seller needs in SQLite. A stock level includes every sale that
 * has left the queue, and no sale that is still in it, so the Sale screen can subtract the queued ones.
 */
export class SaleDataCache {
  readonly store = createStore(() => EMPTY_STATE);
  private readonly database: LocalDatabase;
  private readonly session: Session;
  private postedSaleCount = 0;

  constructor(database: LocalDatabase, session: Session) {
    this.database = database;
    this.session = session;
  }

  async restoreState(): Promise<void> {
    this.store.setState((await this.database.getSetting<CacheState>(STATE_SETTING)) ?? EMPTY_STATE);
  }

  /** Fetches what has changed. It first deletes the data of another member, or of one who has signed out. */
  readonly synchroniseData = coalesceCalls(async () => {
    const memberId = this.getSellerId();
    if (memberId !== this.store.getState().memberId) {
      await this.saveState({ cursor: undefined, completedGeneration: 0, posUnits: [] });
      await this.deleteGenerationsBefore(Number.MAX_SAFE_INTEGER);
      await this.saveState({ memberId });
    }

    let { cursor } = this.store.getState();
    let hasMore = memberId !== null;
    let isStockAmbiguous = false;
    while (hasMore && memberId === this.getSellerId()) {
      const initialSaleCount = this.postedSaleCount;
      const page = await this.session.api.callRoute(
        'getSaleDataChanges',
        { query: { cursor } },
        { timeoutMs: PAGE_TIMEOUT_MS },
      );
      if (page.stockLevels.length > 0) {
        // The page may or may not include a sale that is unanswered, or that was answered during the request.
        isStockAmbiguous ||= (await this.hasPendingSale()) || this.postedSaleCount !== initialSaleCount;
      }
      await this.applyPage(page, isStockAmbiguous);
      ({ cursor, hasMore } = page);
    }
  });

  /** Atomically deletes the command of a sale that the server has posted, and lowers the sale's stock levels. */
  async applyPostedSale(commandId: string, { fromWarehouseId, lines }: StockDoc): Promise<void> {
    this.postedSaleCount++;
    await this.database.executeQuery(
      `INSERT INTO postedSaleLines SELECT ?, ? || (value ->> 'productId'), value ->> 'qty' FROM json_each(?)`,
      [commandId, fromWarehouseId, JSON.stringify(lines)],
    );
    this.signalChange();
  }

  private signalChange(): void {
    this.store.setState(({ changeCount }) => ({ changeCount: changeCount + 1 }));
  }

  private async hasPendingSale(): Promise<boolean> {
    const rows = await this.database.executeQuery(
      `SELECT id FROM commands WHERE userId = ? AND stream = 'sales' AND rejectionMessage IS NULL LIMIT 1`,
      [this.session.store.getState().user?.id ?? null],
    );
    return rows.length > 0;
  }

  private getSellerId(): string | null {
    const membership = selectMembership(this.session.store.getState());
    return membership && hasPermission(membership, 'sales.record') ? membership.memberId : null;
  }

  /**
   * The cursor is saved last, so a page that was applied in part is applied again. If `isStockAmbiguous`, the cached
   * quantities and the saved cursor are kept, so the next run reads the page again.
   */
  private async applyPage(
    { cursor, posUnits, isReset, hasMore, ...data }: SaleDataChanges,
    isStockAmbiguous: boolean,
  ): Promise<void> {
    const state = this.store.getState();
    const generation = isReset ? state.generation + 1 : state.generation;
    const completedGeneration = hasMore ? state.completedGeneration : generation;
    const hasRows = Object.values(data).some((rows) => rows.length > 0);
    const endsFullPass = completedGeneration !== state.completedGeneration;
    if (hasRows) {
      // Stock is written first, before another sale can be posted.
      await this.writeStockLevels(data.stockLevels, generation, isStockAmbiguous);
      await this.writeData(data, generation);
    }
    if (endsFullPass) {
      await this.deleteGenerationsBefore(generation);
    }
    await this.saveState({
      cursor: isStockAmbiguous ? state.cursor : cursor,
      posUnits,
      generation,
      completedGeneration,
    });
    if (hasRows || endsFullPass) {
      this.signalChange();
    }
  }

  private async writeStockLevels(
    levels: SaleData['stockLevels'],
    generation: number,
    keepsCachedQty: boolean,
  ): Promise<void> {
    await this.database.executeQuery(
      `INSERT INTO stockLevels (generation, id, qty)
       SELECT ?, (value ->> 'warehouseId') || (value ->> 'productId'), value ->> 'qty' FROM json_each(?) WHERE true
       ON CONFLICT DO UPDATE SET generation = excluded.generation, qty = iif(?, qty, excluded.qty)`,
      [generation, JSON.stringify(levels), Number(keepsCachedQty)],
    );
  }

  private async writeData(
    { products, priceRules, customers, removedCustomerIds }: SaleData,
    generation: number,
  ): Promise<void> {
    await this.deleteRows(
      'products',
      products.filter((product) => product.archived).map((product) => product.id),
    );
    await this.deleteRows(
      'priceRules',
      priceRules.filter((rule) => rule.isDeleted).map((rule) => rule.id),
    );
    await this.deleteRows('customers', removedCustomerIds);

    await this.upsertRows(
      'products',
      generation,
      products.filter((product) => !product.archived),
      (product) => ({
        id: product.id,
        sku: product.sku,
        barcode: product.barcode,
        searchText: normalizeSearchText(`${product.name} ${product.sku} ${product.barcode ?? ''}`),
        content: JSON.stringify(product),
      }),
    );
    await this.upsertRows(
      'priceRules',
      generation,
      priceRules.filter((rule) => !rule.isDeleted),
      (rule) => ({
        id: rule.id,
        productId: rule.productId,
        scopeId: rule.scopeId,
        content: JSON.stringify(rule),
      }),
    );
    await this.upsertRows('customers', generation, customers, (customer) => ({
      id: customer.id,
      searchText: normalizeSearchText(`${customer.name} ${customer.phone ?? ''}`),
      content: JSON.stringify(customer),
    }));
  }

  private async upsertRows<Item>(
    table: Table,
    generation: number,
    items: Item[],
    buildRow: (item: Item) => Record<string, SqlValue>,
  ): Promise<void> {
    const rows = items.map(buildRow);
    if (rows[0]) {
      const columns = Object.keys(rows[0]);
      await this.database.executeQuery(
        `INSERT OR REPLACE INTO ${table} (generation, ${columns.join()})
         SELECT ?, ${columns.map((column) => `value ->> '${column}'`).join()} FROM json_each(?)`,
        [generation, JSON.stringify(rows)],
      );
    }
  }

  private async deleteRows(table: Table, ids: string[]): Promise<void> {
    await this.database.executeQuery(`DELETE FROM ${table} WHERE id IN (SELECT value FROM json_each(?))`, [
      JSON.stringify(ids),
    ]);
  }

  private async deleteGenerationsBefore(generation: number): Promise<void> {
    for (const table of TABLES) {
      await this.database.executeQuery(`DELETE FROM ${table} WHERE generation < ?`, [generation]);
    }
  }

  private async saveState(changes: Partial<CacheState>): Promise<void> {
    await this.database.setSetting(STATE_SETTING, { ...this.store.getState(), ...changes });
    this.store.setState(changes);
  }
}
