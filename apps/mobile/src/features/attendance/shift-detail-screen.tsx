import type { Shift } from '@company-manager/contract';
import { canManageMember } from '@company-manager/domain';
import { View } from 'react-native';
import { useRouteQuery } from '../../api/hooks';
import { useMembership } from '../../api/session-hooks';
import { Button } from '../../components/button';
import { DetailHeader, DetailScreen } from '../../components/detail-screen';
import { DetailRow, ListRow } from '../../components/rows';
import { Section } from '../../components/section';
import { formatDuration } from '../../formatting/durations';
import { useFormatters } from '../../formatting/use-formatters';
import { useAppNavigation } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { layout } from '../../theme';
import { HistorySection } from '../history/history-section';
import { useDistanceFormatter } from '../location/use-distance-formatter';
import { PersonLinkRow } from '../people/person-link-row';
import { FLAG_DESCRIPTIONS, getShiftStatus } from './shift-status';

function FlagSection({ shift }: { shift: Shift }) {
  return (
    <Section title="Flags">
      {shift.flagReasons.map((reason) => (
        <ListRow
          key={reason}
          icon="flag-outline"
          title={FLAG_DESCRIPTIONS[reason].label}
          subtitle={FLAG_DESCRIPTIONS[reason].explanation}
        />
      ))}
      <DetailRow label="Reason" value={shift.correctionReason} />
    </Section>
  );
}

function formatCoordinates(lat: number | null, lng: number | null): string | null {
  return lat === null || lng === null ? null : `${lat.toFixed(4)}, ${lng.toFixed(4)}`;
}

function LocationSection({ shift }: { shift: Shift }) {
  const navigation = useAppNavigation();
  const formatDistance = useDistanceFormatter();
  const { memberId, memberName, date, intervalCount, coveredIntervalCount } = shift;
  return (
    <Section
      title="Location"
      action={{ label: 'Show trail', onPress: () => navigation.navigate('Trail', { memberId, memberName, date }) }}
    >
      <DetailRow label="At clock-in" value={formatCoordinates(shift.inLat, shift.inLng)} />
      <DetailRow label="At clock-out" value={formatCoordinates(shift.outLat, shift.outLng)} />
      <DetailRow
        label="Coverage"
        value={intervalCount ? `${Math.round((coveredIntervalCount / intervalCount) * 100)}%` : null}
      />
      <DetailRow label="Distance" value={formatDistance(shift.distanceM)} />
    </Section>
  );
}

export function ShiftDetailScreen({ route: { params } }: ScreenProps<'ShiftDetail'>) {
  const navigation = useAppNavigation();
  const membership = useMembership();
  const { formatDate, formatDateTime } = useFormatters();
  return (
    <DetailScreen query={useRouteQuery('getShift', { params })}>
      {(shift) => (
        <>
          <DetailHeader
            title={formatDate(shift.date)}
            figure={shift.durationMinutes === null ? 'In progress' : formatDuration(shift.durationMinutes)}
            status={getShiftStatus(shift)}
            caption={shift.branchName ?? 'Company'}
          />
          <PersonLinkRow id={shift.memberId} name={shift.memberName} />
          <DetailRow label="Clocked in" value={formatDateTime(shift.clockIn)} />
          <DetailRow label="Clocked out" value={shift.clockOut && formatDateTime(shift.clockOut)} />
          {shift.flagged && <FlagSection shift={shift} />}
          <LocationSection shift={shift} />
          {canManageMember(membership, { role: shift.memberRole }) && (
            <View style={layout.paddedStack}>
              <Button
                label={shift.clockOut ? 'Correct times' : 'Close or correct'}
                variant="secondary"
                onPress={() => navigation.navigate('ShiftCorrection', params)}
              />
            </View>
          )}
          <HistorySection entity="shifts" id={shift.id} />
        </>
      )}
    </DetailScreen>
  );
}
