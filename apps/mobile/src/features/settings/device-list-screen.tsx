import type { DeviceSession } from '@company-manager/contract';
import { useRouteList, useRouteMutation } from '../../api/hooks';
import { ListScreen } from '../../components/list/list-screen';
import { ListRow } from '../../components/rows';
import { useFormatters } from '../../formatting/use-formatters';
import { RevocableRow } from './revocable-row';

function DeviceRow({ session }: { session: DeviceSession }) {
  const { formatDateTime } = useFormatters();
  const revokeSession = useRouteMutation('revokeSession');
  const title = session.deviceName ?? 'Unnamed device';
  const subtitle = `Signed in ${formatDateTime(session.createdAt)}`;
  if (session.isCurrent) {
    return <ListRow title={title} subtitle={subtitle} status={{ label: 'This phone', tone: 'info' }} />;
  }
  return (
    <RevocableRow
      title={title}
      subtitle={subtitle}
      actionLabel="Sign out"
      consequence="It loses access at once. If the device is lost, remove its passkey too."
      onRevoke={() => revokeSession.mutateAsync({ params: { id: session.id } })}
    />
  );
}

export function DeviceListScreen() {
  return (
    <ListScreen
      noun="device"
      icon="cellphone"
      query={useRouteList('listSessions', {})}
      renderItem={(session) => <DeviceRow key={session.id} session={session} />}
    />
  );
}
