import { addDays } from '@company-manager/domain';
import type { Period } from '../../../components/list/periods';
import { formatDate } from '../../../formatting/dates';

export function createPeriodThrough(to: string): Period {
  return { label: `Through ${formatDate(to)}`, to };
}

/** Returns the dates of the lines that add up to an opening balance on `from`. */
export function createPeriodBefore(from: string): Period {
  return createPeriodThrough(addDays(from, -1));
}

export function describePeriod({ from, to }: Pick<Period, 'from' | 'to'>, today: string): string {
  const endDate = formatDate(to ?? today);
  return from ? `${formatDate(from)} – ${endDate}` : `As of ${endDate}`;
}
