import type { Member } from '@company-manager/contract';
import { hasCompanyWideScope } from '@company-manager/domain';
import type { Status } from '../../components/status-chip';

export function getMemberStatus({ status, hasJoined }: Member): Status {
  switch (status) {
    case 'invited':
      return { label: 'Invited', tone: 'warning' };
    case 'active':
      return { label: 'Active', tone: 'success' };
    case 'left':
      return { label: hasJoined ? 'Left' : 'Did not join', tone: 'neutral' };
  }
}

export function formatBranches(member: Pick<Member, 'role' | 'branches'>): string {
  if (hasCompanyWideScope(member)) {
    return 'All branches';
  }
  return member.branches.map((branch) => branch.name).join(', ') || 'No branch';
}

export function getInitials(name: string): string {
  return name
    .split(/\s+/, 2)
    .map(([firstCharacter]) => firstCharacter)
    .join('')
    .toUpperCase();
}
