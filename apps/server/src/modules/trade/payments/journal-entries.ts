// Pure functions of stored rows, so that live posting and backfill agree. `buildReversalEntry` gives the void event.
import { CASH_ACCOUNT_BY_METHOD, creditAccount, debitAccount, type JournalEntryDraft } from '#modules/core/ledger';
import type { BalanceAdjustments } from '#platform/database/schema.ts';
import { BALANCE_ADJUSTMENT_LABELS, PAYMENT_LABELS } from '@company-manager/contract';
import type { Selectable } from 'kysely';
import type { PaymentRecord } from './payments.ts';

const ACCOUNT_BY_CONTACT_TYPE = { customer: 'receivable', supplier: 'payable' } as const;

export function buildPaymentEntry(payment: PaymentRecord): JournalEntryDraft {
  const receivedMinor = payment.direction === 'in' ? payment.amountMinor : -payment.amountMinor;
  return {
    date: payment.date,
    branchId: payment.branchId,
    sourceType: 'payment',
    sourceId: payment.id,
    event: 'post',
    memo: PAYMENT_LABELS[payment.contactType][payment.direction],
    lines: [
      debitAccount(CASH_ACCOUNT_BY_METHOD[payment.method], receivedMinor),
      creditAccount(ACCOUNT_BY_CONTACT_TYPE[payment.contactType], receivedMinor),
    ],
  };
}

export function buildBalanceAdjustmentEntry(adjustment: Selectable<BalanceAdjustments>): JournalEntryDraft {
  const { id, date, branchId, contactType, kind, amountMinor } = adjustment;
  const balanceChangeMinor = kind === 'opening' ? amountMinor : -amountMinor;
  const debitMinor = contactType === 'customer' ? balanceChangeMinor : -balanceChangeMinor;
  return {
    date,
    branchId,
    sourceType: 'balance_adjustment',
    sourceId: id,
    event: 'post',
    memo: BALANCE_ADJUSTMENT_LABELS[kind],
    lines: [
      debitAccount(ACCOUNT_BY_CONTACT_TYPE[contactType], debitMinor),
      creditAccount(kind === 'opening' ? 'opening_equity' : 'write_offs', debitMinor),
    ],
  };
}
