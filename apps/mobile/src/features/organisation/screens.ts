import type { Branch } from '@company-manager/contract';
import type { Feature } from '../../navigation/types';
import { BranchFormScreen } from './branch-form-screen';

export type OrganisationParamList = { BranchForm: { branch: Branch } | undefined };

export const organisationFeature: Feature<OrganisationParamList> = {
  screens: { BranchForm: { title: 'New branch', component: BranchFormScreen } },
  menuItems: [],
};
