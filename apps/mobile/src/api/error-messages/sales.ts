import type { SaleErrors } from '@company-manager/contract';
import type { ErrorMessages } from './types';

export const saleErrorMessages: ErrorMessages<SaleErrors> = {
  price_changed: ({ name }) => `The price of ${name} has changed. Check the new total and confirm again.`,
  discount_exceeded: ({ maxDiscountPercent }) => `You may give a discount of at most ${maxDiscountPercent}%.`,
  credit_limit_exceeded: "This sale would exceed the customer's credit limit.",
  customer_required: 'Choose a customer to put the rest on account.',
  customer_archived: 'This customer has been archived. Choose another.',
  product_archived: ({ name }) => `${name} has been archived.`,
  payments_exceed_total: 'The payments are more than the total.',
  pos_inactive: 'This point of sale has been deactivated.',
};
