// Each kind of event that posts to the journal, with the builder that live posting uses for it.
import { buildReversalEntry, type JournalEntryDraft } from '#modules/core/ledger';
import { buildBalanceAdjustmentEntry, buildPaymentEntry } from '#modules/trade/payments';
import { buildPostingEntries, buildVoidEntries } from '#modules/trade/stock-docs';
import { buildCompensationEntries } from '#modules/workforce/compensation';
import { matchIds } from '#platform/database/conditions.ts';
import type { Transaction } from '#platform/database/connection.ts';
import { sql, type Expression, type SqlBool } from 'kysely';

export type JournalEvent = JournalEntryDraft['event'];

export interface EventSource {
  table: 'stockDocs' | 'payments' | 'balanceAdjustments' | 'compEntries';
  sourceType: Expression<unknown>;
  /** Orders the events of one date. */
  timeColumn: 'occurredAt' | 'createdAt';
  /** Excludes the rows that have the date of `event` but post nothing for it. */
  matchEvent?(event: JournalEvent): Expression<SqlBool>;
  buildEntries(transaction: Transaction, ids: string[], event: JournalEvent): Promise<JournalEntryDraft[]>;
}

async function buildStockDocEntries(
  transaction: Transaction,
  ids: string[],
  event: JournalEvent,
): Promise<JournalEntryDraft[]> {
  const docs = await transaction.selectFrom('stockDocs').selectAll().where(matchIds('id', ids)).execute();
  const movementTotals = await transaction
    .selectFrom('stockMovements')
    .select(['docId', 'event', 'warehouseId', sql<number>`sum(value_minor)`.as('valueMinor')])
    .where(matchIds('docId', ids))
    .groupBy(['docId', 'event', 'warehouseId', sql`value_minor > 0`])
    .execute();
  const salePayments = await transaction
    .selectFrom('payments')
    .select(['docId', 'method', 'amountMinor'])
    .where(matchIds('docId', ids))
    .where('isPartOfSale', '=', true)
    .execute();
  const movementsByDocId = Map.groupBy(movementTotals, (movement) => movement.docId);
  const paymentsByDocId = Map.groupBy(salePayments, (payment) => payment.docId);

  return docs.flatMap((doc) => {
    const movementsByEvent = Object.groupBy(movementsByDocId.get(doc.id) ?? [], (movement) => movement.event);
    const movements = movementsByEvent.post ?? [];
    return event === 'post'
      ? buildPostingEntries({ doc, movements, salePayments: paymentsByDocId.get(doc.id) ?? [] })
      : buildVoidEntries({ doc, movements, voidMovements: movementsByEvent.void ?? [] });
  });
}

function buildEventEntry(
  postEntry: JournalEntryDraft,
  event: JournalEvent,
  voidDate: string | null,
): JournalEntryDraft {
  return event === 'post' ? postEntry : buildReversalEntry(postEntry, voidDate);
}

export const EVENT_SOURCES: EventSource[] = [
  {
    table: 'stockDocs',
    sourceType: sql`stock_docs.type`,
    timeColumn: 'occurredAt',
    matchEvent: () => sql`posted_at is not null`,
    buildEntries: buildStockDocEntries,
  },
  {
    table: 'payments',
    sourceType: sql.lit('payment'),
    timeColumn: 'createdAt',
    // A sale's own payments are in the sale's entry, but each has its own void.
    matchEvent: (event) => (event === 'post' ? sql`not is_part_of_sale` : sql`true`),
    async buildEntries(transaction, ids, event) {
      const rows = await transaction.selectFrom('payments').selectAll().where(matchIds('id', ids)).execute();
      return rows.map((row) => buildEventEntry(buildPaymentEntry(row), event, row.voidDate));
    },
  },
  {
    table: 'balanceAdjustments',
    sourceType: sql.lit('balance_adjustment'),
    timeColumn: 'createdAt',
    async buildEntries(transaction, ids, event) {
      const rows = await transaction.selectFrom('balanceAdjustments').selectAll().where(matchIds('id', ids)).execute();
      return rows.map((row) => buildEventEntry(buildBalanceAdjustmentEntry(row), event, row.voidDate));
    },
  },
  {
    table: 'compEntries',
    sourceType: sql.lit('compensation'),
    timeColumn: 'createdAt',
    async buildEntries(transaction, ids, event) {
      const rows = await transaction.selectFrom('compEntries').selectAll().where(matchIds('id', ids)).execute();
      return rows.flatMap(buildCompensationEntries).filter((entry) => entry.event === event);
    },
  },
];
