import { useState } from 'react';
import { useRouteList, useRouteMutation } from '../../api/hooks';
import { ActionButton } from '../../components/action-button';
import { BottomBar } from '../../components/bottom-bar';
import { ListScreen } from '../../components/list/list-screen';
import { Notice } from '../../components/notice';
import { PasskeyUnavailableError } from '../../device/passkeys';
import { useFormatters } from '../../formatting/use-formatters';
import { useServices } from '../../services/context';
import { createPasskeyCredential } from '../sign-in/passkey-credentials';
import { RevocableRow } from './revocable-row';

function AddPasskeyBar() {
  const services = useServices();
  const registerPasskey = useRouteMutation('registerPasskey');
  const [isUnavailable, setIsUnavailable] = useState(false);

  async function addPasskey() {
    setIsUnavailable(false);
    try {
      const credential = await createPasskeyCredential(services);
      if (credential) {
        await registerPasskey.mutateAsync({ body: { name: services.adapters.deviceName, credential } });
      }
    } catch (error) {
      if (!(error instanceof PasskeyUnavailableError)) {
        throw error;
      }
      setIsUnavailable(true);
    }
  }

  return (
    <BottomBar>
      {isUnavailable && (
        <Notice
          tone="error"
          message="No passkey was added. This phone may already have one, or your server is not set up for passkeys. Email codes always work."
        />
      )}
      <ActionButton label="Add a passkey" icon="plus" onPress={addPasskey} />
    </BottomBar>
  );
}

export function PasskeyListScreen() {
  const { formatDateTime } = useFormatters();
  const deletePasskey = useRouteMutation('deletePasskey');
  return (
    <>
      <ListScreen
        noun="passkey"
        icon="fingerprint"
        emptyMessage="Sign in with your fingerprint, face or screen lock instead of an email code."
        query={useRouteList('listPasskeys', {})}
        renderItem={({ id, name, createdAt, lastUsedAt }) => (
          <RevocableRow
            key={id}
            title={name}
            subtitle={lastUsedAt ? `Last used ${formatDateTime(lastUsedAt)}` : `Added ${formatDateTime(createdAt)}`}
            actionLabel="Remove"
            consequence="It can no longer sign you in. Devices that are signed in stay signed in."
            onRevoke={() => deletePasskey.mutateAsync({ params: { id } })}
          />
        )}
      />
      <AddPasskeyBar />
    </>
  );
}
