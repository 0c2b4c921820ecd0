import type { PaymentMethod } from '@company-manager/contract';
import type { PriceSource, Role } from '@company-manager/domain';

export const ROLE_LABELS: Record<Role, string> = {
  owner: 'Owner',
  manager: 'Manager',
  accountant: 'Accountant',
  employee: 'Employee',
  agent: 'Agent',
};

export const PAYMENT_METHOD_LABELS: Record<PaymentMethod, string> = { cash: 'Cash', card: 'Card', bank: 'Bank' };

export const PRICE_SOURCE_LABELS: Record<PriceSource, string> = {
  customer: 'Customer price',
  agent: 'Agent price',
  base: 'Base price',
  manual: 'Manual price',
};

/** Returns `1 item` or `3 items`. */
export function formatCount(count: number, singularNoun: string, pluralNoun = `${singularNoun}s`): string {
  return `${count} ${count === 1 ? singularNoun : pluralNoun}`;
}

/** Labels a product's unit. It is free text with no known plural, so it never follows a quantity. */
export function formatUnit(unit: string): string {
  return `Unit:\u00a0${unit}`;
}

/** Joins the parts that are present, for a row's subtitle. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
