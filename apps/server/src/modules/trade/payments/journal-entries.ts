import { CASH_ACCOUNT_BY_METHOD, creditAccount, debitAccount, type JournalEntryDraft } from '#modules/core/ledger';
import type { PaymentRecord } from './payments.ts';

const PAYMENT_MEMOS = {
  customer: { in: 'Customer payment', out: 'Customer refund' },
  supplier: { in: 'Supplier refund', out: 'Supplier payment' },
};

export function buildPaymentEntry(payment: PaymentRecord): JournalEntryDraft {
  const receivedMinor = payment.direction === 'in' ? payment.amountMinor : -payment.amountMinor;
  return {
    date: payment.date,
    branchId: payment.branchId,
    sourceType: 'payment',
    sourceId: payment.id,
    event: 'post',
    memo: PAYMENT_MEMOS[payment.contactType][payment.direction],
    lines: [
      debitAccount(CASH_ACCOUNT_BY_METHOD[payment.method], receivedMinor),
      creditAccount(payment.contactType === 'customer' ? 'receivable' : 'payable', receivedMinor),
    ],
  };
}
