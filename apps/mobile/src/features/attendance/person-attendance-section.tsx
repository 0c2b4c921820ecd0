import { useRouteQuery } from '../../api/hooks';
import { useMembership, usePermission } from '../../api/session-hooks';
import { usePeriodPresets } from '../../components/list/periods';
import { QueryView } from '../../components/query-view';
import { ListRow } from '../../components/rows';
import { Section } from '../../components/section';
import { useAppNavigation } from '../../navigation/hooks';
import { ShiftRow, ShiftTotalsRow } from './shift-rows';

const RECENT_SHIFT_COUNT = 5;

export function PersonAttendanceSection({ memberId }: { memberId: string }) {
  const navigation = useAppNavigation();
  const { label, from, to } = usePeriodPresets().thisMonth;
  const isViewer = useMembership().memberId === memberId;
  const canRead = usePermission('people.manage') || isViewer;
  const query = useRouteQuery('listShifts', { query: { memberId, limit: RECENT_SHIFT_COUNT } }, { enabled: canRead });
  if (!canRead) {
    return null;
  }

  return (
    <Section
      title="Attendance"
      action={{ label: 'All shifts', onPress: () => navigation.navigate('ShiftList', { memberId }) }}
    >
      <ShiftTotalsRow title={label} filter={{ memberId, from, to }} />
      <QueryView query={query} isCompact>
        {({ items }) =>
          items.length === 0 ? (
            <ListRow title="No shifts yet" subtitle="Each clock-in starts one." />
          ) : (
            items.map((shift) => <ShiftRow key={shift.id} shift={shift} />)
          )
        }
      </QueryView>
    </Section>
  );
}
