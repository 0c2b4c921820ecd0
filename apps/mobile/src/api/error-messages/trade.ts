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
  not_a_draft: 'This document is no longer a draft.',
};
