// Pure functions of stored rows, so that live posting and backfill agree.
import {
  buildReversalEntry,
  CASH_ACCOUNT_BY_METHOD,
  creditAccount,
  debitAccount,
  type JournalEntryDraft,
  type JournalLineDraft,
} from '#modules/core/ledger';
import type { StockMovement } from '#modules/trade/inventory';
import type { PaymentRecord } from '#modules/trade/payments';
import { STOCK_DOC_TYPE_LABELS } from '@company-manager/contract';
import { sumMinor } from '@company-manager/domain';
import type { StockDocRecord } from './records.ts';

/** Movements may be passed one by one, or summed per warehouse and sign of `valueMinor`. */
type MovementValue = Pick<StockMovement, 'warehouseId' | 'valueMinor'>;

export interface DocPosting {
  doc: Omit<StockDocRecord, 'lines'>;
  /** The movements of the `post` event. */
  movements: MovementValue[];
  /** The payments that posting the sale created, whether or not they were voided later. */
  salePayments: Pick<PaymentRecord, 'method' | 'amountMinor'>[];
}

interface DocVoid extends Omit<DocPosting, 'salePayments'> {
  voidMovements: MovementValue[];
}

function sumValues(movements: MovementValue[]): number {
  return sumMinor(movements.map((movement) => movement.valueMinor));
}

/** Returns every line of the posting except Inventory, Inter-branch and Cost variance. */
function buildCounterLines({ doc, movements, salePayments }: DocPosting): JournalLineDraft[] {
  switch (doc.type) {
    case 'sale':
      return [
        ...salePayments.map((payment) => debitAccount(CASH_ACCOUNT_BY_METHOD[payment.method], payment.amountMinor)),
        debitAccount('receivable', doc.totalMinor - sumMinor(salePayments.map((payment) => payment.amountMinor))),
        creditAccount('sales', doc.netMinor),
        creditAccount('output_tax', doc.taxMinor),
        debitAccount('cogs', doc.costMinor),
      ];
    case 'sale_return':
      return [
        debitAccount('sales_returns', doc.netMinor),
        debitAccount('output_tax', doc.taxMinor),
        creditAccount('receivable', doc.totalMinor),
        creditAccount('cogs', doc.costMinor),
      ];
    case 'purchase':
      return [debitAccount('input_tax', doc.taxMinor), creditAccount('payable', doc.totalMinor)];
    case 'purchase_return':
      return [debitAccount('payable', doc.totalMinor), creditAccount('input_tax', doc.taxMinor)];
    case 'adjustment':
      return [creditAccount(doc.isOpening ? 'opening_equity' : 'stock_adjustments', sumValues(movements))];
    case 'transfer':
    case 'manufacture':
      return [];
  }
}

/** Inventory equals the stock movements, and Cost variance takes any difference from `counterLines`. */
function buildEntry(
  doc: DocPosting['doc'],
  branchId: string,
  counterLines: JournalLineDraft[],
  movements: MovementValue[],
): JournalEntryDraft {
  const lines = [
    ...counterLines,
    debitAccount('inventory', sumValues(movements.filter((movement) => movement.valueMinor > 0))),
    debitAccount('inventory', sumValues(movements.filter((movement) => movement.valueMinor < 0))),
  ];
  lines.push(creditAccount('cost_variance', sumMinor(lines.map((line) => line.amountMinor))));
  const memo = `${STOCK_DOC_TYPE_LABELS[doc.type]} ${doc.number}`;
  return { date: doc.date, branchId, sourceType: doc.type, sourceId: doc.id, event: 'post', memo, lines };
}

function buildEntries(posting: DocPosting, inventoryMovements: MovementValue[]): JournalEntryDraft[] {
  const { doc } = posting;
  if (doc.toBranchId === null || doc.toBranchId === doc.branchId) {
    return [buildEntry(doc, doc.branchId, buildCounterLines(posting), inventoryMovements)];
  }
  const sourceMovements = inventoryMovements.filter((movement) => movement.warehouseId === doc.fromWarehouseId);
  const targetMovements = inventoryMovements.filter((movement) => movement.warehouseId === doc.toWarehouseId);
  return [
    buildEntry(doc, doc.branchId, [debitAccount('inter_branch', doc.costMinor)], sourceMovements),
    buildEntry(doc, doc.toBranchId, [creditAccount('inter_branch', doc.costMinor)], targetMovements),
  ];
}

/** Returns one entry, or one per branch for a transfer between branches. */
export function buildPostingEntries(posting: DocPosting): JournalEntryDraft[] {
  return buildEntries(posting, posting.movements);
}

/**
 * Returns the opposite of the posting, with Inventory at the value that the void moved. A sale is reversed as if it were
 * unpaid, because each voided payment has its own reversal. `doc` must have been posted and then voided.
 */
export function buildVoidEntries({ doc, movements, voidMovements }: DocVoid): JournalEntryDraft[] {
  const reversedMovements = voidMovements.map((movement) => ({ ...movement, valueMinor: -movement.valueMinor }));
  const entries = buildEntries({ doc, movements, salePayments: [] }, reversedMovements);
  return entries.map((entry) => buildReversalEntry(entry, doc.voidDate));
}
