import { bindRoutes } from '#platform/http/bind-routes.ts';
import type { ServerModule } from '#platform/module.ts';
import { apiKeyRoutes, branchRoutes, companyRoutes, departmentRoutes, memberRoutes } from '@company-manager/contract';
import { createApiKey, listApiKeys, revokeApiKey } from './api-keys.ts';
import { createBranch, getBranch, listBranches, updateBranch } from './branches.ts';
import { createCompany, getSetupProgress, updateCompany } from './companies.ts';
import { getCurrentUser } from './current-user.ts';
import { deleteBranch } from './delete-branch.ts';
import {
  acceptInvitation,
  declineInvitation,
  inviteMember,
  resendInvitation,
  revokeInvitation,
} from './invitations.ts';
import { sendInvitationJob } from './jobs.ts';
import { listMemberNames } from './member-names.ts';
import { getMemberInScope } from './member-scope.ts';
import { getMember, listMembers } from './read-members.ts';
import {
  createStaffGroup,
  deleteStaffGroup,
  getStaffGroup,
  listStaffGroups,
  renameStaffGroup,
} from './staff-groups.ts';
import { updateMember } from './update-member.ts';

export const organisationModule: ServerModule = {
  routes: [
    ...bindRoutes(companyRoutes, {
      getCurrentUser,
      createCompany: (context, { body }) => createCompany(context, body),
      getCompany: (context) => context.company,
      updateCompany: (context, { body }) => updateCompany(context, body),
      getSetupProgress,
    }),
    ...bindRoutes(branchRoutes, {
      listBranches: (context, { query }) => listBranches(context, query),
      getBranch: (context, { params }) => getBranch(context, params.id),
      createBranch: (context, { body }) => createBranch(context, body),
      updateBranch: (context, { params, body }) => updateBranch(context, params.id, body),
      deleteBranch: (context, { params }) => deleteBranch(context, params.id),
    }),
    ...bindRoutes(memberRoutes, {
      listMemberNames: (context, { query }) => listMemberNames(context, query),
      getMemberName: (context, { params }) => getMemberInScope(context, params.id),
      listMembers: (context, { query }) => listMembers(context, query),
      getMember: (context, { params }) => getMember(context, params.id),
      inviteMember: (context, { body }) => inviteMember(context, body),
      updateMember: (context, { params, body }) => updateMember(context, params.id, body),
      resendInvitation: (context, { params }) => resendInvitation(context, params.memberId),
      revokeInvitation: (context, { params }) => revokeInvitation(context, params.memberId),
      acceptInvitation: (context, { params }) => acceptInvitation(context, params.memberId),
      declineInvitation: (context, { params }) => declineInvitation(context, params.memberId),
    }),
    ...bindRoutes(departmentRoutes, {
      listDepartments: (context, { query }) => listStaffGroups(context, 'departments', query),
      getDepartment: (context, { params }) => getStaffGroup(context, 'departments', params.id),
      createDepartment: (context, { body }) => createStaffGroup(context, 'departments', body),
      updateDepartment: (context, { params, body }) => renameStaffGroup(context, 'departments', params.id, body.name),
      deleteDepartment: (context, { params }) => deleteStaffGroup(context, 'departments', params.id),
      listPositions: (context, { query }) => listStaffGroups(context, 'positions', query),
      getPosition: (context, { params }) => getStaffGroup(context, 'positions', params.id),
      createPosition: (context, { body }) => createStaffGroup(context, 'positions', body),
      updatePosition: (context, { params, body }) => renameStaffGroup(context, 'positions', params.id, body.name),
      deletePosition: (context, { params }) => deleteStaffGroup(context, 'positions', params.id),
    }),
    ...bindRoutes(apiKeyRoutes, {
      listApiKeys: (context, { query }) => listApiKeys(context, query),
      createApiKey: (context, { body }) => createApiKey(context, body),
      revokeApiKey: (context, { params }) => revokeApiKey(context, params.id),
    }),
  ],
  jobs: [sendInvitationJob],
};
