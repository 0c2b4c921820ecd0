import type { Branch } from '@company-manager/contract';
import { bindListRoute, type PickerSource } from '../../components/picker/picker-source';

export const branchSource: PickerSource<Branch> = {
  noun: 'branch',
  ...bindListRoute('listBranches', {}),
  fetchItem: ({ api }, id) => api.callRoute('getBranch', { params: { id } }),
  creation: {
    permission: 'company.manage',
    routeName: 'createBranch',
    openForm: (navigation) => navigation.push('BranchForm'),
  },
};
