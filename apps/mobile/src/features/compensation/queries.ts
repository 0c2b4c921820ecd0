import { canManageCompensation, canReadCompensation } from '@company-manager/domain';
import { useRouteQuery } from '../../api/hooks';
import { useMembership } from '../../api/session-hooks';

const RECENT_ENTRY_COUNT = 5;

/** Loads a person, the viewer's rights over their compensation and, if readable, the balance and recent entries. */
export function useCompensation(memberId: string) {
  const viewer = useMembership();
  const params = { id: memberId };
  const { data: member } = useRouteQuery('getMemberName', { params });
  const canRead = member !== undefined && canReadCompensation(viewer, member);
  const canManage = member !== undefined && canManageCompensation(viewer, member);
  const query = useRouteQuery(
    'getCompensation',
    { params, query: { limit: RECENT_ENTRY_COUNT } },
    { enabled: canRead },
  );
  return { member, canRead, canManage, query };
}
