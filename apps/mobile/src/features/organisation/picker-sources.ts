import type { Branch, StaffGroup } from '@company-manager/contract';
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

export const departmentSource: PickerSource<StaffGroup> = {
  noun: 'department',
  ...bindListRoute('listDepartments', {}),
  fetchItem: ({ api }, id) => api.callRoute('getDepartment', { params: { id } }),
  getSubtitle: (department) => department.branchName,
  creation: {
    permission: 'people.manage',
    routeName: 'createDepartment',
    openForm: (navigation) => navigation.push('StaffGroupForm', { table: 'departments' }),
  },
};
