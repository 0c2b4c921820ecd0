import { canManageMember, hasPermission } from '@company-manager/domain';
import { useState } from 'react';
import { useRouteList, useRouteQuery } from '../../api/hooks';
import { useMembership } from '../../api/session-hooks';
import { createOptions } from '../../components/chip';
import { DateRangeFilter } from '../../components/list/date-range-filter';
import { OptionFilter, RecordFilter } from '../../components/list/filters';
import { ListScreen } from '../../components/list/list-screen';
import { ALL_DATES } from '../../components/list/periods';
import type { PickerItem } from '../../components/picker/picker-source';
import { useAppNavigation, useScreenTitle } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { branchSource } from '../organisation/picker-sources';
import { useExportButton } from '../spreadsheets/use-export-button';
import { useImportAction } from '../spreadsheets/use-import-action';
import { ShiftRow, ShiftTotalsRow } from './shift-rows';

const STATUS_OPTIONS = createOptions({ open: 'On shift', flagged: 'Flagged' });

/** Lists the shifts of `memberId`, or of everyone in the viewer's scope. */
export function ShiftListScreen({ route }: ScreenProps<'ShiftList'>) {
  const { memberId } = route.params;
  const navigation = useAppNavigation();
  const openImport = useImportAction();
  const membership = useMembership();
  const [search, setSearch] = useState('');
  const [period, setPeriod] = useState(route.params.period ?? ALL_DATES);
  const [branch, setBranch] = useState<PickerItem>();
  const [status, setStatus] = useState(route.params.status);
  const { data: member } = useRouteQuery(
    'getMemberName',
    { params: { id: memberId ?? '' } },
    { enabled: memberId !== undefined },
  );
  useScreenTitle(member?.name);

  const canCreate = memberId
    ? member && canManageMember(membership, member)
    : hasPermission(membership, 'people.manage');
  const filter = {
    memberId,
    search,
    from: period.from,
    to: period.to,
    branch: branch?.id,
    isOpen: status === 'open' || undefined,
    flagged: status === 'flagged' || undefined,
  };
  useExportButton('attendance', filter);
  return (
    <ListScreen
      noun="shift"
      icon="calendar-clock-outline"
      emptyMessage="Each clock-in starts a shift."
      query={useRouteList('listShifts', { query: filter })}
      onSearch={memberId ? undefined : setSearch}
      isFiltered={[search, period.from, branch, status].some(Boolean)}
      filters={
        <>
          <DateRangeFilter value={period} onChange={setPeriod} allowsAllDates />
          <OptionFilter
            title="Status"
            allLabel="Any status"
            options={STATUS_OPTIONS}
            value={status}
            onChange={setStatus}
          />
          {!memberId && (
            <RecordFilter allLabel="All branches" source={branchSource} value={branch} onChange={setBranch} />
          )}
        </>
      }
      header={<ShiftTotalsRow title="Total" filter={filter} />}
      onCreate={canCreate ? () => navigation.navigate('ShiftForm', { memberId }) : undefined}
      onImport={openImport}
      renderItem={(shift) => <ShiftRow shift={shift} showsPerson={!memberId} />}
    />
  );
}
