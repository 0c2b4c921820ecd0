import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRouteQuery } from '../../api/hooks';
import { useMembership } from '../../api/session-hooks';
import { BottomBar } from '../../components/bottom-bar';
import { Button } from '../../components/button';
import { DetailHeader } from '../../components/detail-screen';
import { Notice } from '../../components/notice';
import { ListRow } from '../../components/rows';
import { ScrollScreen } from '../../components/scroll-screen';
import { useCurrentTime } from '../../components/use-current-time';
import { formatElapsedTime } from '../../formatting/durations';
import { useFormatters } from '../../formatting/use-formatters';
import { useAppNavigation } from '../../navigation/hooks';
import { useQueuedCommands } from '../../offline/hooks';
import { useClockState, useSharingStatus } from '../../services/clock/hooks';
import { layout } from '../../theme';
import { ConsentSheet } from '../location/consent-sheet';
import { SHARING_DESCRIPTIONS } from '../location/sharing-text';
import { getCommandStatus } from '../queue/command-status';
import { PersonAttendanceSection } from './person-attendance-section';
import { useClockActions } from './use-clock-actions';

function RunningShiftHeader({ title, clockIn }: { title: string; clockIn: string }) {
  const { formatDateTime } = useFormatters();
  const nowMs = useCurrentTime(1000);
  return (
    <DetailHeader
      title={title}
      figure={formatElapsedTime(clockIn, nowMs)}
      caption={`Since ${formatDateTime(clockIn)}`}
    />
  );
}

function IdleHeader() {
  return <DetailHeader title="Ready to start" figure="0:00:00" caption="No shift is running on this phone" />;
}

/** Shows the open shift that the server holds for the member, if there is one. */
function ServerShiftHeader({ memberId }: { memberId: string }) {
  const query = useRouteQuery('listShifts', { query: { memberId, isOpen: true } });
  // A cached response may hold the shift that this phone has just ended.
  const openShift = query.isSuccess && query.isFetchedAfterMount ? query.data.items[0] : undefined;
  return openShift ? (
    <RunningShiftHeader title="On shift on another phone" clockIn={openShift.clockIn} />
  ) : (
    <IdleHeader />
  );
}

function SharingRow() {
  const navigation = useAppNavigation();
  const description = SHARING_DESCRIPTIONS[useSharingStatus()];
  return (
    <ListRow
      icon="map-marker-outline"
      title="Location sharing"
      subtitle={description.explanation}
      status={description}
      onPress={() => navigation.navigate('LocationSharing')}
    />
  );
}

function useUnsentClockEvents() {
  const { companyId } = useMembership();
  return useQueuedCommands().filter(
    (command) => command.companyId === companyId && ['clockIn', 'clockOut'].includes(command.routeName),
  );
}

function UnsentClockEventRows() {
  const navigation = useAppNavigation();
  const { formatDateTime } = useFormatters();
  return useUnsentClockEvents().map((command) => (
    <ListRow
      key={command.id}
      icon="clock-outline"
      title={command.title}
      subtitle={command.rejectionMessage ?? formatDateTime(command.createdAt)}
      status={getCommandStatus(command)}
      onPress={() => navigation.navigate('Queue')}
    />
  ));
}

export function ClockScreen() {
  const { memberId, hasConsent } = useClockState();
  const { shift, conflictingShiftId, errorMessage, isRunning, startShift, endShift } = useClockActions();
  const hasPendingEvents = useUnsentClockEvents().length > 0 || isRunning;
  const [isConsentSheetOpen, setIsConsentSheetOpen] = useState(false);

  function handleConsentDecision(isAgreed: boolean) {
    setIsConsentSheetOpen(false);
    startShift({ givesConsent: isAgreed });
  }

  function handleMainPress() {
    if (shift) {
      endShift(shift.id);
    } else if (hasConsent) {
      startShift({ givesConsent: false });
    } else {
      setIsConsentSheetOpen(true);
    }
  }

  return (
    <View style={layout.fill}>
      <ScrollScreen>
        {shift && <RunningShiftHeader title="On shift" clockIn={shift.clockIn} />}
        {!shift && (hasPendingEvents ? <IdleHeader /> : <ServerShiftHeader memberId={memberId} />)}
        <SharingRow />
        {!isRunning && <UnsentClockEventRows />}
        <PersonAttendanceSection memberId={memberId} />
      </ScrollScreen>
      <BottomBar>
        {errorMessage && <Notice tone="error" message={errorMessage} />}
        {conflictingShiftId && (
          <Button label="Clock out" variant="secondary" onPress={() => endShift(conflictingShiftId)} />
        )}
        <Button
          label={shift ? 'Clock out' : 'Clock in'}
          icon={shift ? 'stop' : 'play'}
          variant={shift ? 'secondary' : 'primary'}
          isLoading={isRunning}
          onPress={handleMainPress}
          style={styles.mainButton}
        />
      </BottomBar>
      {isConsentSheetOpen && (
        <ConsentSheet onDecide={handleConsentDecision} onClose={() => setIsConsentSheetOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ mainButton: { minHeight: 80 } });
