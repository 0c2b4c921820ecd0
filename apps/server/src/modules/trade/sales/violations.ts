import type { ApiError, ReviewReason } from '@company-manager/contract';

/** A broken rule. It refuses an online sale with `error`, and marks a queued sale for review with `reviewReason`. */
export interface Violation {
  reviewReason: ReviewReason;
  /** Absent if an online sale is accepted too. */
  error?: ApiError;
}

export function resolveViolations(violations: Violation[], isOffline: boolean): ReviewReason[] {
  const error = violations.find((violation) => violation.error)?.error;
  if (error && !isOffline) {
    throw error;
  }
  return [...new Set(violations.map((violation) => violation.reviewReason))];
}
