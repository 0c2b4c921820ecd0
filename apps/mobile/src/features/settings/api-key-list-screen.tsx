import { useRouteList, useRouteMutation } from '../../api/hooks';
import { ListScreen } from '../../components/list/list-screen';
import { joinDetails, ROLE_LABELS } from '../../formatting/text';
import { useAppNavigation } from '../../navigation/hooks';
import { formatBranches } from '../people/member-text';
import { RevocableRow } from './revocable-row';

export function ApiKeyListScreen() {
  const navigation = useAppNavigation();
  const revokeApiKey = useRouteMutation('revokeApiKey');
  return (
    <ListScreen
      noun="API key"
      icon="key-outline"
      emptyMessage="An API key lets other software, such as a web shop, work with this company's records."
      query={useRouteList('listApiKeys', {})}
      onCreate={() => navigation.navigate('ApiKeyForm')}
      renderItem={(apiKey) => (
        <RevocableRow
          key={apiKey.id}
          title={apiKey.name}
          subtitle={joinDetails(ROLE_LABELS[apiKey.role], formatBranches(apiKey), `ends in ${apiKey.secretSuffix}`)}
          actionLabel="Revoke"
          consequence="Software that uses this key loses access at once. This cannot be undone."
          onRevoke={() => revokeApiKey.mutateAsync({ params: { id: apiKey.id } })}
        />
      )}
    />
  );
}
