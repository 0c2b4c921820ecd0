import type { Branch, StaffGroup, StaffGroupTable } from '@company-manager/contract';
import type { Feature } from '../../navigation/types';
import { BranchDetailScreen } from './branch-detail-screen';
import { BranchFormScreen } from './branch-form-screen';
import { DepartmentDetailScreen, PositionDetailScreen } from './staff-group-detail-screen';
import { StaffGroupFormScreen } from './staff-group-form-screen';

export type OrganisationParamList = {
  BranchDetail: { id: string };
  BranchForm: { branch?: Branch; parentId?: string } | undefined;
  DepartmentDetail: { id: string };
  PositionDetail: { id: string };
  StaffGroupForm: { table: StaffGroupTable; branchId?: string; group?: StaffGroup };
};

export const organisationFeature: Feature<OrganisationParamList> = {
  screens: {
    BranchDetail: { title: 'Branch', component: BranchDetailScreen },
    BranchForm: { title: 'New branch', component: BranchFormScreen },
    DepartmentDetail: { title: 'Department', component: DepartmentDetailScreen },
    PositionDetail: { title: 'Position', component: PositionDetailScreen },
    StaffGroupForm: { title: 'Department or position', component: StaffGroupFormScreen },
  },
  menuItems: [],
};
