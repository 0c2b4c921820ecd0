import type { ReviewReason } from '@company-manager/contract';

const REVIEW_REASON_MESSAGES: Record<ReviewReason, string> = {
  insufficient_stock: 'There was not enough stock on record.',
  price_differs: 'A price differs from the catalogue.',
  tax_differs: 'The tax differs from the catalogue.',
  discount_exceeded: 'The discount is more than the seller may give.',
  credit_limit_exceeded: 'The customer went over their credit limit.',
  wrong_clock: "The phone's clock seems to be wrong.",
  period_locked: 'Its date was locked, so it moved to the first open day.',
  pos_inactive: 'The point of sale had been deactivated.',
  branch_changed: "The customer or agent was no longer in the seller's branches.",
  pos_unassigned: 'The seller was no longer assigned to this point of sale.',
  product_archived: 'A product had been archived.',
  customer_archived: 'The customer had been archived.',
};

export function describeReviewReasons(reasons: ReviewReason[]): string {
  return reasons.map((reason) => REVIEW_REASON_MESSAGES[reason]).join(' ');
}
