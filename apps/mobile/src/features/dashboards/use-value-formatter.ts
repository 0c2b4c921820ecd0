import type { DashboardValueType } from '@company-manager/contract';
import { formatDuration } from '../../formatting/durations';
import { useFormatters } from '../../formatting/use-formatters';
import { useDistanceFormatter } from '../location/use-distance-formatter';

const MAX_HOURS_WITH_MINUTES = 100;

export function useValueFormatter() {
  const { formatMoney, formatQty, formatDateTime } = useFormatters();
  const formatDistance = useDistanceFormatter();

  return (value: string | number | null | undefined, valueType: DashboardValueType): string => {
    if (value === null || value === undefined) {
      return '–';
    }
    if (typeof value === 'string') {
      return valueType === 'instant' ? formatDateTime(value) : value;
    }
    switch (valueType) {
      case 'money':
        return formatMoney(value);
      case 'percent':
        return `${formatQty(value)}%`;
      case 'hours':
        return value < MAX_HOURS_WITH_MINUTES
          ? formatDuration(Math.round(value * 60))
          : `${formatQty(Math.round(value))} h`;
      case 'kilometres':
        return formatDistance(value * 1000);
      default:
        return formatQty(value);
    }
  };
}
