import {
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

/** The stored values that determine a document's entries, so that live posting and backfill agree. */
export interface DocPosting {
  doc: Omit<StockDocRecord, 'lines'>;
  movements: StockMovement[];
  /** The payments that posting the sale created. */
  salePayments: Pick<PaymentRecord, 'method' | 'amountMinor'>[];
}

function buildSaleLines({ doc, salePayments }: DocPosting): JournalLineDraft[] {
  return [
    ...salePayments.map((payment) => debitAccount(CASH_ACCOUNT_BY_METHOD[payment.method], payment.amountMinor)),
    debitAccount('receivable', doc.totalMinor - sumMinor(salePayments.map((payment) => payment.amountMinor))),
    creditAccount('sales', doc.netMinor),
    creditAccount('output_tax', doc.taxMinor),
    debitAccount('cogs', doc.costMinor),
    creditAccount('inventory', doc.costMinor),
  ];
}

function buildPurchaseLines({ doc }: DocPosting): JournalLineDraft[] {
  return [
    debitAccount('inventory', doc.netMinor),
    debitAccount('input_tax', doc.taxMinor),
    creditAccount('payable', doc.totalMinor),
  ];
}

export function buildPostingEntries(posting: DocPosting): JournalEntryDraft[] {
  const { id, type, number, date, branchId } = posting.doc;
  const lines = type === 'purchase' ? buildPurchaseLines(posting) : buildSaleLines(posting);
  const memo = `${STOCK_DOC_TYPE_LABELS[type]} ${number}`;
  return [{ date, branchId, sourceType: type, sourceId: id, event: 'post', memo, lines }];
}
