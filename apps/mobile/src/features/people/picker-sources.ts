import type { MemberName } from '@company-manager/contract';
import { bindListRoute, type PickerSource } from '../../components/picker/picker-source';
import { joinDetails, ROLE_LABELS } from '../../formatting/text';

export const memberSource: PickerSource<MemberName> = {
  noun: 'person',
  ...bindListRoute('listMemberNames', {}),
  fetchItem: ({ api }, id) => api.callRoute('getMemberName', { params: { id } }),
  getSubtitle: ({ role, status }) => joinDetails(ROLE_LABELS[role], status === 'invited' && 'Invited'),
};
