import { useRouteList } from '../../api/hooks';
import { usePermission } from '../../api/session-hooks';
import { ListScreen } from '../../components/list/list-screen';
import { ListRow } from '../../components/rows';
import { useAppNavigation } from '../../navigation/hooks';

export function OrganisationScreen() {
  const navigation = useAppNavigation();
  const canManage = usePermission('company.manage');
  return (
    <ListScreen
      noun="branch"
      pluralNoun="branches"
      icon="sitemap-outline"
      emptyMessage="A branch is a shop, depot or region with its own stock and staff."
      query={useRouteList('listBranches', {})}
      onCreate={canManage ? () => navigation.navigate('BranchForm') : undefined}
      renderItem={(branch) => (
        <ListRow
          icon="domain"
          title={branch.name}
          onPress={canManage ? () => navigation.navigate('BranchForm', { branch }) : undefined}
        />
      )}
    />
  );
}
