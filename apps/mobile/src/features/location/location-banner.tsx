import { MINUTE_MS } from '@company-manager/domain';
import { use } from 'react';
import { MembershipContext } from '../../api/session-hooks';
import { Banner } from '../../components/banner';
import { useCurrentTime } from '../../components/use-current-time';
import { joinDetails } from '../../formatting/text';
import { useAppNavigation } from '../../navigation/hooks';
import { useClockState, useSharingStatus } from '../../services/clock/hooks';
import { isSharing } from '../../services/clock/location-tracker';

const STALE_POINT_AGE_MS = 10 * MINUTE_MS;

function SharingBanner() {
  const navigation = useAppNavigation();
  const { shift, lastPoint } = useClockState();
  const nowMs = useCurrentTime();
  const latestInstant = lastPoint?.recordedAt ?? shift?.clockIn;
  const isStale = latestInstant !== undefined && nowMs - Date.parse(latestInstant) > STALE_POINT_AGE_MS;
  return (
    <Banner
      tone={isStale ? 'warning' : 'info'}
      icon="map-marker-radius-outline"
      message={joinDetails('Sharing your location', isStale && 'no recent position')}
      onPress={() => navigation.navigate('LocationSharing')}
    />
  );
}

export function LocationBanner() {
  const membership = use(MembershipContext);
  const status = useSharingStatus();
  return membership && isSharing(status) ? <SharingBanner /> : null;
}
