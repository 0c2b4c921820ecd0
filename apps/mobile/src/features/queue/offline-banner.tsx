import { Banner } from '../../components/banner';
import { formatCount, joinDetails } from '../../formatting/text';
import { useAppNavigation } from '../../navigation/hooks';
import { useIsOnline, useQueuedCommands } from '../../offline/hooks';

export function OfflineBanner() {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const commands = useQueuedCommands();
  const rejectedCount = commands.filter((command) => command.rejectionMessage !== null).length;
  const pendingCount = commands.length - rejectedCount;
  // While online, a command that has not failed yet is about to be sent, and a banner would only flash.
  if (isOnline && rejectedCount === 0 && !commands.some((command) => command.failureCount > 0)) {
    return null;
  }

  return (
    <Banner
      tone={rejectedCount > 0 ? 'error' : 'warning'}
      icon={isOnline ? 'cloud-alert-outline' : 'cloud-off-outline'}
      message={joinDetails(
        !isOnline && 'Offline',
        pendingCount > 0 && formatCount(pendingCount, 'unsent item'),
        rejectedCount > 0 && formatCount(rejectedCount, 'rejected item'),
      )}
      onPress={() => navigation.navigate('Queue')}
    />
  );
}
