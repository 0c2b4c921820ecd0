import type { Shift, ShiftFilter } from '@company-manager/contract';
import { useRouteQuery } from '../../api/hooks';
import { ListRow } from '../../components/rows';
import { formatDuration } from '../../formatting/durations';
import { formatCount, joinDetails } from '../../formatting/text';
import { useFormatters } from '../../formatting/use-formatters';
import { useAppNavigation } from '../../navigation/hooks';
import { FLAG_DESCRIPTIONS, getShiftStatus } from './shift-status';

export function ShiftRow({ shift, showsPerson = false }: { shift: Shift; showsPerson?: boolean }) {
  const navigation = useAppNavigation();
  const { formatDate, formatTime } = useFormatters();
  const startText = formatTime(shift.clockIn);
  return (
    <ListRow
      title={showsPerson ? shift.memberName : formatDate(shift.date)}
      subtitle={joinDetails(
        showsPerson && formatDate(shift.date),
        shift.clockOut ? `${startText} – ${formatTime(shift.clockOut)}` : `Since ${startText}`,
        ...shift.flagReasons.map((reason) => FLAG_DESCRIPTIONS[reason].label),
      )}
      value={shift.durationMinutes === null ? undefined : formatDuration(shift.durationMinutes)}
      status={getShiftStatus(shift)}
      trailing={null}
      onPress={() => navigation.navigate('ShiftDetail', { id: shift.id })}
    />
  );
}

export function ShiftTotalsRow({ title, filter }: { title: string; filter: ShiftFilter }) {
  const { data: totals } = useRouteQuery('getShiftTotals', { query: filter });
  if (!totals?.shiftCount) {
    return null;
  }
  return (
    <ListRow
      icon="timer-outline"
      title={title}
      subtitle={joinDetails(
        formatCount(totals.shiftCount, 'shift'),
        totals.flaggedCount > 0 && `${totals.flaggedCount} flagged`,
      )}
      value={formatDuration(totals.durationMinutes)}
    />
  );
}
