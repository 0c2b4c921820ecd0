import type {
  CatalogueErrors,
  ContactErrors,
  InventoryErrors,
  PaymentErrors,
  StockDocErrors,
} from '@company-manager/contract';
import type { ErrorMessages } from './types';

export const tradeErrorMessages: ErrorMessages<
  CatalogueErrors & ContactErrors & InventoryErrors & PaymentErrors & StockDocErrors
> = {
  insufficient_stock: ({ lines }) =>
    `Not enough stock: ${lines.map((line) => `${line.name} (${line.short} short)`).join(', ')}.`,
  not_a_draft: 'This document has already been posted or voided. Check the list before you enter it again.',
  not_posted: 'This works only for a posted document.',
  sale_not_editable: 'This sale has already happened, so it cannot be changed. Post it or void it.',
  not_returnable: 'Only a posted sale or purchase can be returned.',
  has_returns: 'This document has returns. Void them first.',
  return_exceeds_remaining: ({ remainingQty }) => `At most ${remainingQty} can still be returned.`,
  warehouse_unavailable: 'A warehouse of this document belongs to a branch that has been deleted.',
  bom_cycle: 'A product cannot be made from itself, directly or through another component.',
  bom_missing: ({ name }) => `${name} has no components yet. The Owner can add them in the Catalogue.`,
  statement_too_long: ({ maxRowCount }) => `This period has more than ${maxRowCount} entries. Choose a shorter one.`,
  payment_exceeds_due: 'This is more than is still due on the document.',
  refund_exceeds_paid: 'This is more than was paid for the document.',
  write_off_exceeds_balance: 'This is more than the open balance. Payments at other branches count too.',
  payment_without_contact: 'This sale has no customer to owe the money. Void or return the sale instead.',
};
