import type { CompanyContext } from '#platform/context.ts';
import { ApiError } from '@company-manager/contract';

export function rejectFutureDate({ today }: CompanyContext, date: string): void {
  if (date > today) {
    throw new ApiError('date_in_future', { today });
  }
}
