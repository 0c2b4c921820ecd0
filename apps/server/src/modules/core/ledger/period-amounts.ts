import { matchDateRange } from '#platform/database/conditions.ts';
import { sql } from 'kysely';

/** Builds the aggregates that split rows of `account_daily_totals` at `from`. The caller excludes rows after the period. */
export function selectPeriodAmounts(from: string | undefined) {
  const isInPeriod = matchDateRange('date', { from });
  const debit = sql<number>`coalesce(sum(debit_minor) filter (where ${isInPeriod}), 0)`;
  const credit = sql<number>`coalesce(sum(credit_minor) filter (where ${isInPeriod}), 0)`;
  return [
    sql<number>`coalesce(sum(debit_minor - credit_minor) filter (where not ${isInPeriod}), 0)`.as('openingMinor'),
    debit.as('debitMinor'),
    credit.as('creditMinor'),
    sql<number>`coalesce(sum(debit_minor - credit_minor), 0)`.as('closingMinor'),
  ] as const;
}
