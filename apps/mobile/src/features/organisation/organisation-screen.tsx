import { usePermission } from '../../api/session-hooks';
import { ListScreen } from '../../components/list/list-screen';
import { ListRow } from '../../components/rows';
import { Section } from '../../components/section';
import { useAppNavigation } from '../../navigation/hooks';
import { useExportButton } from '../spreadsheets/use-export-button';
import { useImportAction } from '../spreadsheets/use-import-action';
import { BranchRow } from './branch-row';
import { useBranchTree } from './queries';

export function OrganisationScreen() {
  const navigation = useAppNavigation();
  const canManage = usePermission('company.manage');
  useExportButton('branches');
  const header = (
    <>
      <ListRow icon="account-group-outline" title="People" onPress={() => navigation.navigate('PeopleList')} />
      <ListRow icon="account-plus-outline" title="Invite a person" onPress={() => navigation.navigate('InviteForm')} />
      <Section title="Branches" />
    </>
  );

  return (
    <ListScreen
      noun="branch"
      pluralNoun="branches"
      icon="sitemap-outline"
      emptyMessage={
        canManage
          ? 'A branch is a shop, depot or region with its own stock and staff.'
          : 'Ask the Owner to assign you to a branch.'
      }
      query={useBranchTree()}
      onCreate={canManage ? () => navigation.navigate('BranchForm') : undefined}
      onImport={useImportAction('branches')}
      header={header}
      renderItem={(branch) => <BranchRow branch={branch} depth={branch.depth} />}
    />
  );
}
