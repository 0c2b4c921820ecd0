import {
  BALANCE_ADJUSTMENT_LABELS,
  STOCK_DOC_TYPE_LABELS,
  type AgeingBucket,
  type Contact,
  type ContactActivity,
  type ContactActivityKind,
  type ContactType,
} from '@company-manager/contract';
import type { Formatters } from '../../formatting/use-formatters';

export const AGEING_BUCKET_LABELS: Record<AgeingBucket, string> = {
  days0To30Minor: '0–30 days',
  days31To60Minor: '31–60 days',
  days61To90Minor: '61–90 days',
  over90DaysMinor: 'Over 90 days',
  creditMinor: 'In credit',
};

export const CONTACT_TYPE_LABELS: Record<ContactType, string> = { customer: 'Customer', supplier: 'Supplier' };

const ACTIVITY_LABELS: Record<ContactActivityKind, string> = {
  ...STOCK_DOC_TYPE_LABELS,
  ...BALANCE_ADJUSTMENT_LABELS,
  payment: 'Payment',
  refund: 'Refund',
  note: 'Note',
};

export function getActivityTitle({ kind, number }: Pick<ContactActivity, 'kind' | 'number'>): string {
  return number ? `${ACTIVITY_LABELS[kind]} ${number}` : ACTIVITY_LABELS[kind];
}

/** Says who owes whom, so that the amount can be shown without a sign. */
export function describeBalance({ type, balanceMinor }: Contact): string {
  if (balanceMinor === 0) {
    return 'Nothing owed';
  }
  const isOwedToCompany = type === 'customer' ? balanceMinor > 0 : balanceMinor < 0;
  return isOwedToCompany ? 'Owes you' : 'You owe';
}

/** Returns text such as `Owes you €12.50`. */
export function formatBalance(contact: Contact, { formatMoney }: Formatters): string {
  const description = describeBalance(contact);
  return contact.balanceMinor === 0 ? description : `${description} ${formatMoney(Math.abs(contact.balanceMinor))}`;
}
