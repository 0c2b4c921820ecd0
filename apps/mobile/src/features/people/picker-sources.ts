import type { Member, MemberName } from '@company-manager/contract';
import { bindListRoute, type PickerSource } from '../../components/picker/picker-source';
import { joinDetails, ROLE_LABELS } from '../../formatting/text';
import { getMemberStatus } from './member-text';

export const memberSource: PickerSource<MemberName> = {
  noun: 'person',
  ...bindListRoute('listMemberNames', {}),
  fetchItem: ({ api }, id) => api.callRoute('getMemberName', { params: { id } }),
  getSubtitle: ({ role, status }) => joinDetails(ROLE_LABELS[role], status === 'invited' && 'Invited'),
};

/** For filters over past records, which people who have left also appear in. */
export const currentOrFormerMemberSource: PickerSource<Member> = {
  noun: 'person',
  ...bindListRoute('listMembers', {}),
  getSubtitle: (member) => joinDetails(ROLE_LABELS[member.role], getMemberStatus(member).label),
};
