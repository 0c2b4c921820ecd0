import type { Member } from '@company-manager/contract';
import { ListRow } from '../../components/rows';
import { joinDetails, ROLE_LABELS } from '../../formatting/text';
import { useAppNavigation } from '../../navigation/hooks';
import { formatBranches, getMemberStatus } from './member-text';
import { PersonAvatar } from './person-avatar';

export function PersonRow({ member }: { member: Member }) {
  const navigation = useAppNavigation();
  return (
    <ListRow
      leading={<PersonAvatar name={member.name} />}
      title={member.name}
      subtitle={joinDetails(ROLE_LABELS[member.role], member.position, formatBranches(member))}
      status={member.status === 'active' ? undefined : getMemberStatus(member)}
      onPress={() => navigation.push('PersonDetail', { id: member.id })}
    />
  );
}
