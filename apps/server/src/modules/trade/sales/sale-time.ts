import type { PostingContext } from '#modules/core/organisation';
import { ApiError, type SaleInput } from '@company-manager/contract';
import {
  addDays,
  CLOCK_TOLERANCE_MS,
  DAY_MS,
  getBusinessDate,
  hasPermission,
  MAX_QUEUE_AGE_DAYS,
} from '@company-manager/domain';
import type { Violation } from './violations.ts';

/** Returns the sale's instant, which is never in the future, and its business date, which is never locked. */
export function resolveSaleTime(
  { now, today, company, actor }: PostingContext,
  input: SaleInput,
): { occurredAt: string; date: string; violations: Violation[] } {
  const reportedTime = input.occurredAt ? new Date(input.occurredAt) : now;
  const reportedDate = getBusinessDate(reportedTime, company.timeZone);
  const ageMs = now.getTime() - reportedTime.getTime();
  const violations: Violation[] = [];

  const isBackdatedBySeller = !input.isOffline && reportedDate < today && !hasPermission(actor, 'sales.override');
  if (ageMs < -CLOCK_TOLERANCE_MS) {
    const error = reportedDate > today ? new ApiError('date_in_future', { today }) : undefined;
    violations.push({ reviewReason: 'wrong_clock', error });
  } else if (
    (isBackdatedBySeller && ageMs > CLOCK_TOLERANCE_MS) ||
    (input.isOffline && ageMs > MAX_QUEUE_AGE_DAYS * DAY_MS)
  ) {
    violations.push({ reviewReason: 'wrong_clock' });
  }

  const occurredAt = (ageMs < 0 ? now : reportedTime).toISOString();
  const date = ageMs < 0 ? today : reportedDate;
  const { lockDate } = company;
  if (lockDate !== null && date <= lockDate) {
    violations.push({ reviewReason: 'period_locked', error: new ApiError('period_locked', { lockDate }) });
    return { occurredAt, date: addDays(lockDate, 1), violations };
  }
  return { occurredAt, date, violations };
}
