import type { StockDoc } from '@company-manager/contract';
import type { Receipt } from '../sales/receipt';

/** Rebuilds the receipt of a stored sale, with the payments received so far. The change that was given is not stored. */
export function buildSaleReceipt(sale: StockDoc): Receipt {
  const payments = sale.payments.filter((payment) => payment.status === 'posted' && payment.direction === 'in');
  return { ...sale, payments, changeMinor: 0 };
}
