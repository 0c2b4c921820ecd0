import { addDays, getFiscalYearStart, type DateRange } from '@company-manager/domain';
import { useMembership } from '../../api/session-hooks';
import { useFormatters } from '../../formatting/use-formatters';

export interface Period extends Partial<DateRange> {
  label: string;
}

export const ALL_DATES: Period = { label: 'All dates' };

/** Returns the standard periods, which follow the company's fiscal year. */
export function usePeriodPresets() {
  const { fiscalStart } = useMembership().company;
  const today = useFormatters().getToday();
  const monthStart = `${today.slice(0, 8)}01`;
  const lastMonthEnd = addDays(monthStart, -1);
  const yearStart = getFiscalYearStart(today, fiscalStart);
  const lastYearEnd = addDays(yearStart, -1);
  return {
    today: { label: 'Today', from: today, to: today },
    last7Days: { label: 'Last 7 days', from: addDays(today, -6), to: today },
    last30Days: { label: 'Last 30 days', from: addDays(today, -29), to: today },
    thisMonth: { label: 'This month', from: monthStart, to: today },
    lastMonth: { label: 'Last month', from: `${lastMonthEnd.slice(0, 8)}01`, to: lastMonthEnd },
    thisFiscalYear: { label: 'This fiscal year', from: yearStart, to: today },
    lastFiscalYear: { label: 'Last fiscal year', from: getFiscalYearStart(lastYearEnd, fiscalStart), to: lastYearEnd },
  } satisfies Record<string, Period>;
}
