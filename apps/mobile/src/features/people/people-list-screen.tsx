import type { MemberStatus } from '@company-manager/contract';
import type { Role } from '@company-manager/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { useRouteList } from '../../api/hooks';
import { useMembership, usePermission } from '../../api/session-hooks';
import { createOptions } from '../../components/chip';
import { OptionFilter, RecordFilter } from '../../components/list/filters';
import { ListScreen } from '../../components/list/list-screen';
import type { PickerItem } from '../../components/picker/picker-source';
import { ListRow } from '../../components/rows';
import { ROLE_LABELS } from '../../formatting/text';
import { useAppNavigation } from '../../navigation/hooks';
import { spacing } from '../../theme';
import { branchSource } from '../organisation/picker-sources';
import { useExportButton } from '../spreadsheets/use-export-button';
import { useImportAction } from '../spreadsheets/use-import-action';
import { PersonAvatar } from './person-avatar';
import { PersonRow } from './person-row';

const ROLE_OPTIONS = createOptions(ROLE_LABELS);
const STATUS_OPTIONS = createOptions<MemberStatus>({ active: 'Active', invited: 'Invited', left: 'Left' });

function ViewerRow() {
  const navigation = useAppNavigation();
  const { memberId, name, role } = useMembership();
  return (
    <View style={{ marginBottom: spacing.lg }}>
      <ListRow
        leading={<PersonAvatar name={name} />}
        title={name}
        subtitle={ROLE_LABELS[role]}
        status={{ label: 'You', tone: 'info' }}
        onPress={() => navigation.push('PersonDetail', { id: memberId })}
      />
    </View>
  );
}

export function PeopleListScreen() {
  const navigation = useAppNavigation();
  const canInvite = usePermission('people.manage');
  const [search, setSearch] = useState('');
  const [role, setRole] = useState<Role>();
  const [branch, setBranch] = useState<PickerItem>();
  const [status, setStatus] = useState<MemberStatus>();
  const isFiltered = [search, role, branch, status].some(Boolean);
  const query = { search, role, status, branch: branch?.id };
  useExportButton('people', query);

  return (
    <ListScreen
      noun="person"
      pluralNoun="people"
      icon="account-group-outline"
      emptyMessage="Each person gets an email that tells them how to join."
      query={useRouteList('listMembers', {
        query: { ...query, excludeSelf: !isFiltered },
      })}
      header={isFiltered ? undefined : <ViewerRow />}
      onSearch={setSearch}
      isFiltered={isFiltered}
      filters={
        <>
          <OptionFilter title="Role" allLabel="All roles" options={ROLE_OPTIONS} value={role} onChange={setRole} />
          <RecordFilter allLabel="All branches" source={branchSource} value={branch} onChange={setBranch} />
          <OptionFilter
            title="Status"
            allLabel="Any status"
            options={STATUS_OPTIONS}
            value={status}
            onChange={setStatus}
          />
        </>
      }
      onCreate={canInvite ? () => navigation.navigate('InviteForm') : undefined}
      onImport={useImportAction('people')}
      renderItem={(member) => <PersonRow member={member} />}
    />
  );
}
