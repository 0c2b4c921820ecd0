import type { StaffGroupTable } from '@company-manager/contract';
import { useRouteMutation, useRouteQuery } from '../../api/hooks';
import { usePermission } from '../../api/session-hooks';
import { DeleteButton } from '../../components/delete-button';
import { DetailHeader, DetailScreen } from '../../components/detail-screen';
import { DetailRow, ListRow } from '../../components/rows';
import { formatCount } from '../../formatting/text';
import { useAppNavigation } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { HistorySection } from '../history/history-section';
import { PeopleSection } from './people-section';
import { STAFF_GROUP_KINDS } from './staff-group-kinds';

function StaffGroupDetail({ table, id }: { table: StaffGroupTable; id: string }) {
  const { noun, getRoute, deleteRoute } = STAFF_GROUP_KINDS[table];
  const navigation = useAppNavigation();
  const canManage = usePermission('people.manage');
  const deleteGroup = useRouteMutation(deleteRoute);
  return (
    <DetailScreen query={useRouteQuery(getRoute, { params: { id } })}>
      {(group) => (
        <>
          <DetailHeader title={group.name} caption={formatCount(group.memberCount, 'person', 'people')} />
          <DetailRow
            label="Branch"
            value={group.branchName}
            onPress={() => navigation.push('BranchDetail', { id: group.branchId })}
          />
          {canManage && (
            <>
              <ListRow
                icon="pencil-outline"
                title="Rename"
                onPress={() => navigation.navigate('StaffGroupForm', { table, group })}
              />
              <PeopleSection filter={table === 'departments' ? { departmentId: id } : { positionId: id }} />
              <DeleteButton
                noun={noun}
                recordName={group.name}
                consequence={`It can no longer be chosen in ${group.branchName}.`}
                onDelete={() => deleteGroup.mutateAsync({ params: { id } })}
              />
            </>
          )}
          <HistorySection entity={table} id={id} />
        </>
      )}
    </DetailScreen>
  );
}

export function DepartmentDetailScreen({ route }: ScreenProps<'DepartmentDetail'>) {
  return <StaffGroupDetail table="departments" id={route.params.id} />;
}

export function PositionDetailScreen({ route }: ScreenProps<'PositionDetail'>) {
  return <StaffGroupDetail table="positions" id={route.params.id} />;
}
