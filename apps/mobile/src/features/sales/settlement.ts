import type { PaymentMethod } from '@company-manager/contract';
import { MAX_AMOUNT_MINOR } from '@company-manager/domain';

/** What the seller entered at checkout. An amount is null while its input is empty. */
export interface Tender extends Record<PaymentMethod, number | null> {
  mode: PaymentMethod | 'split' | 'account';
}

export const INITIAL_TENDER: Tender = { mode: 'cash', cash: null, card: null, bank: null };

export interface Settlement {
  payments: { method: PaymentMethod; amountMinor: number }[];
  changeMinor: number;
  unpaidMinor: number;
  /** Why the sale cannot be confirmed, in the user's words. */
  problem?: string;
}

function getTenderedAmounts(tender: Tender, totalMinor: number): Record<PaymentMethod, number> {
  const noAmounts = { cash: 0, card: 0, bank: 0 };
  switch (tender.mode) {
    case 'cash':
      return { ...noAmounts, cash: tender.cash ?? totalMinor };
    case 'split':
      return { cash: tender.cash ?? 0, card: tender.card ?? 0, bank: tender.bank ?? 0 };
    case 'account':
      return noAmounts;
    default:
      return { ...noAmounts, [tender.mode]: totalMinor };
  }
}

/** Splits a tender into payments, change and the remainder on account. Change is given from cash only. */
export function settleTender(tender: Tender, totalMinor: number, hasCustomer: boolean): Settlement {
  const { cash, card, bank } = getTenderedAmounts(tender, totalMinor);
  const noSettlement = { payments: [], changeMinor: 0, unpaidMinor: 0 };
  if (![cash, card, bank].every((amountMinor) => amountMinor >= 0 && amountMinor <= MAX_AMOUNT_MINOR)) {
    return { ...noSettlement, problem: 'Enter a valid amount.' };
  }
  const cashDueMinor = totalMinor - card - bank;
  if (cashDueMinor < 0) {
    return { ...noSettlement, problem: 'Card and bank payments cannot be more than the total.' };
  }

  const cashPaidMinor = Math.min(cash, cashDueMinor);
  const unpaidMinor = cashDueMinor - cashPaidMinor;
  const payments: Settlement['payments'] = [
    { method: 'cash', amountMinor: cashPaidMinor },
    { method: 'card', amountMinor: card },
    { method: 'bank', amountMinor: bank },
  ];
  return {
    payments: payments.filter((payment) => payment.amountMinor > 0),
    changeMinor: cash - cashPaidMinor,
    unpaidMinor,
    problem: unpaidMinor > 0 && !hasCustomer ? 'Choose a customer to put the rest on account.' : undefined,
  };
}

/** Returns up to three round amounts above `totalMinor`, in ascending order. The steps scale with it, to suit any currency. */
export function suggestCashAmounts(totalMinor: number): number[] {
  const magnitude = Math.max(10, 10 ** Math.floor(Math.log10(totalMinor)));
  const steps = [magnitude / 2, magnitude, magnitude * 5];
  const roundAmounts = steps.map((step) => Math.ceil(totalMinor / step) * step);
  return [...new Set(roundAmounts)].filter((amountMinor) => amountMinor > totalMinor);
}
