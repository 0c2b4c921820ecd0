import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { useMembership } from '../../api/session-hooks';
import { ActionButton } from '../../components/action-button';
import { BottomBar } from '../../components/bottom-bar';
import { DetailHeader } from '../../components/detail-screen';
import { ScrollScreen } from '../../components/scroll-screen';
import { useClockState, useSharingStatus } from '../../services/clock/hooks';
import { useServices } from '../../services/context';
import { layout } from '../../theme';
import { getDisclosureText, SHARING_DESCRIPTIONS } from './sharing-text';

export function LocationSharingScreen() {
  const { shiftClock, adapters } = useServices();
  const { company } = useMembership();
  const { hasConsent } = useClockState();
  const status = useSharingStatus();
  const description = SHARING_DESCRIPTIONS[status];

  async function giveConsent() {
    await shiftClock.setConsent(true);
    await adapters.location.requestPermission();
    await shiftClock.refreshTracking();
  }

  return (
    <View style={layout.fill}>
      <ScrollScreen>
        <DetailHeader
          title={hasConsent ? 'Shared while you are on shift' : 'Your location is private'}
          status={description}
          caption={description.explanation}
        />
        <Text variant="bodyLarge" style={layout.paddedStack}>
          {getDisclosureText(company.name)}
        </Text>
      </ScrollScreen>
      <BottomBar>
        {(status === 'permission_denied' || status === 'approximate') && (
          <ActionButton
            label="Open phone settings"
            variant="secondary"
            worksOffline
            onPress={() => adapters.location.openSettings()}
          />
        )}
        {hasConsent ? (
          <ActionButton
            label="Withdraw consent"
            variant="destructive"
            worksOffline
            onPress={() => shiftClock.setConsent(false)}
          />
        ) : (
          <ActionButton label="Agree to share" worksOffline onPress={giveConsent} />
        )}
      </BottomBar>
    </View>
  );
}
