import type { Branch, StaffGroupTable } from '@company-manager/contract';
import { useRouteList, useRouteMutation, useRouteQuery } from '../../api/hooks';
import { usePermission } from '../../api/session-hooks';
import { DeleteButton } from '../../components/delete-button';
import { DetailHeader, DetailScreen } from '../../components/detail-screen';
import { PagedRows } from '../../components/list/paged-rows';
import { DetailRow, ListRow } from '../../components/rows';
import { Section } from '../../components/section';
import { formatCount } from '../../formatting/text';
import { useAppNavigation } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { HistorySection } from '../history/history-section';
import { BranchRow } from './branch-row';
import { PeopleSection } from './people-section';
import { useBranchTree } from './queries';
import { STAFF_GROUP_KINDS } from './staff-group-kinds';

function StaffGroupSection({ table, branchId }: { table: StaffGroupTable; branchId: string }) {
  const { noun, sectionTitle, listRoute, detailScreen } = STAFF_GROUP_KINDS[table];
  const navigation = useAppNavigation();
  const canManage = usePermission('people.manage');
  const addAction = { label: `Add ${noun}`, onPress: () => navigation.navigate('StaffGroupForm', { table, branchId }) };
  return (
    <Section title={sectionTitle} action={canManage ? addAction : undefined}>
      <PagedRows
        query={useRouteList(listRoute, { query: { branchId } })}
        emptyMessage={`No ${noun}s yet.`}
        renderItem={({ id, name, memberCount }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={formatCount(memberCount, 'person', 'people')}
            onPress={() => navigation.push(detailScreen, { id })}
          />
        )}
      />
    </Section>
  );
}

function BranchDetail({ branch }: { branch: Branch }) {
  const { id, name, parentId } = branch;
  const navigation = useAppNavigation();
  const canManage = usePermission('company.manage');
  const canInvite = usePermission('people.manage');
  const deleteBranch = useRouteMutation('deleteBranch');
  const { data: branches = [] } = useBranchTree();
  const parent = branches.find((candidate) => candidate.id === parentId);
  const children = branches.filter((candidate) => candidate.parentId === id);
  const inviteAction = { label: 'Invite', onPress: () => navigation.navigate('InviteForm', { branchId: id }) };

  return (
    <>
      <DetailHeader title={name} />
      {parent && (
        <DetailRow
          label="Part of"
          value={parent.name}
          onPress={() => navigation.push('BranchDetail', { id: parent.id })}
        />
      )}
      {canManage && (
        <>
          <ListRow
            icon="pencil-outline"
            title="Rename or move"
            onPress={() => navigation.navigate('BranchForm', { branch })}
          />
          <ListRow
            icon="plus"
            title="Add a sub-branch"
            onPress={() => navigation.navigate('BranchForm', { parentId: id })}
          />
        </>
      )}
      {children.length > 0 && (
        <Section title="Sub-branches">
          {children.map((child) => (
            <BranchRow key={child.id} branch={child} />
          ))}
        </Section>
      )}
      <StaffGroupSection table="departments" branchId={id} />
      <StaffGroupSection table="positions" branchId={id} />
      <PeopleSection filter={{ branch: id }} action={canInvite ? inviteAction : undefined} />
      {canManage && (
        <DeleteButton
          noun="branch"
          recordName={name}
          consequence="Its departments, positions and empty warehouses go with it. Its past activity stays in reports."
          onDelete={() => deleteBranch.mutateAsync({ params: { id } })}
        />
      )}
      <HistorySection entity="branches" id={id} />
    </>
  );
}

export function BranchDetailScreen({ route: { params } }: ScreenProps<'BranchDetail'>) {
  return (
    <DetailScreen query={useRouteQuery('getBranch', { params })}>
      {(branch) => <BranchDetail branch={branch} />}
    </DetailScreen>
  );
}
