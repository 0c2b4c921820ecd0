import type { Member } from '@company-manager/contract';
import { canManageMember, hasPermission } from '@company-manager/domain';
import { useMembership } from '../../api/session-hooks';
import { DetailRow } from '../../components/rows';
import { Section } from '../../components/section';
import type { Action } from '../../components/states';
import { useFormatters } from '../../formatting/use-formatters';
import { useAppNavigation } from '../../navigation/hooks';
import { formatBranches } from './member-text';

export function ProfileSection({ member }: { member: Member }) {
  const navigation = useAppNavigation();
  const viewer = useMembership();
  const { formatDateTime } = useFormatters();
  const canOpenStructure = hasPermission(viewer, 'people.readNames');
  const { email, branches, departmentId, departmentName, position, status, invitedAt } = member;

  function getEditAction(): Action | undefined {
    if (canManageMember(viewer, member)) {
      return { label: 'Edit', onPress: () => navigation.navigate('PersonForm', { member }) };
    }
    return member.id === viewer.memberId
      ? { label: 'Change name', onPress: () => navigation.navigate('NameForm') }
      : undefined;
  }

  return (
    <Section title="Profile" action={getEditAction()}>
      <DetailRow label="Email" value={email} />
      {branches.length === 0 && <DetailRow label="Branch" value={formatBranches(member)} />}
      {branches.map(({ id, name }) => (
        <DetailRow
          key={id}
          label="Branch"
          value={name}
          onPress={canOpenStructure ? () => navigation.push('BranchDetail', { id }) : undefined}
        />
      ))}
      <DetailRow
        label="Department"
        value={departmentName}
        onPress={
          canOpenStructure && departmentId ? () => navigation.push('DepartmentDetail', { id: departmentId }) : undefined
        }
      />
      <DetailRow label="Position" value={position} />
      {status === 'invited' && <DetailRow label="Last invited" value={invitedAt && formatDateTime(invitedAt)} />}
    </Section>
  );
}
