import { useMembership } from '../../api/session-hooks';
import { ListRow } from '../../components/rows';
import { formatDate } from '../../formatting/dates';
import { useAppNavigation } from '../../navigation/hooks';

export function LockDateRow() {
  const navigation = useAppNavigation();
  const { lockDate } = useMembership().company;
  return (
    <ListRow
      icon="lock-outline"
      title="Lock date"
      subtitle={lockDate ? `Locked through ${formatDate(lockDate)}` : 'No period is locked'}
      onPress={() => navigation.push('LockDate')}
    />
  );
}
