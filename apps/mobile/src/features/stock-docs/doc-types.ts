import type { ContactType, StockDocType, StockOperationType } from '@company-manager/contract';

/** The types that have a form and a draft. */
export function isOperationType(type: StockDocType): type is StockOperationType {
  return ['purchase', 'transfer', 'adjustment', 'manufacture'].includes(type);
}

/** The types that are listed here have a contact, prices and payments. The others only move stock. */
export const CONTACT_TYPE_BY_DOC_TYPE: Partial<Record<StockDocType, ContactType>> = {
  sale: 'customer',
  sale_return: 'customer',
  purchase: 'supplier',
  purchase_return: 'supplier',
};
