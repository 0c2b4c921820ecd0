export { createBalanceAdjustment, getBalanceAdjustment } from './balance-adjustments.ts';
export { getDocSettlement, lockOriginalDoc } from './doc-settlement.ts';
export { buildBalanceAdjustmentEntry, buildPaymentEntry } from './journal-entries.ts';
export {
  buildPaymentInserts,
  getPayment,
  insertPayments,
  listPayments,
  type NewPayment,
  type PaymentRecord,
} from './payments.ts';
export { paymentsModule } from './routes.ts';
export { voidPayments } from './void-payment.ts';
