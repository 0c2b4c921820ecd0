import type { DashboardMetric } from '@company-manager/contract';
import type { IconName } from '../../components/icon';

const MAX_SHOWN_PERCENT = 999;

/** Describes the change on the previous period, if both periods have a value. */
export function describeChange(
  { value, previousValue, valueType }: Pick<DashboardMetric, 'value' | 'previousValue' | 'valueType'>,
  formatValue: (value: number, valueType: DashboardMetric['valueType']) => string,
): { icon: IconName; text: string } | undefined {
  if (value === null || previousValue === null) {
    return undefined;
  }
  if (value === previousValue) {
    return { icon: 'minus', text: 'No change' };
  }
  const icon = value > previousValue ? 'arrow-top-right' : 'arrow-bottom-right';
  const direction = value > previousValue ? 'Up' : 'Down';
  const difference = Math.abs(value - previousValue);
  if (valueType === 'percent') {
    return { icon, text: `${direction} ${formatValue(difference, 'number')} pt` };
  }
  // A percentage of a zero, negative or tiny base means nothing, so the difference is shown instead.
  const percent = Math.round((1000 * difference) / previousValue) / 10;
  const isMeaningful = percent > 0 && percent <= MAX_SHOWN_PERCENT;
  const amount = isMeaningful ? formatValue(percent, 'percent') : formatValue(difference, valueType);
  return { icon, text: `${direction} ${amount}` };
}
