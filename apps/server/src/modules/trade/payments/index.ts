export { buildPaymentEntry } from './journal-entries.ts';
export { insertPayments, type PaymentRecord } from './payments.ts';
export { paymentsModule } from './routes.ts';
