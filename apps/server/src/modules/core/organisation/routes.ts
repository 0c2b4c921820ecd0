import { bindRoutes } from '#platform/http/bind-routes.ts';
import type { ServerModule } from '#platform/module.ts';
import { branchRoutes, companyRoutes, memberRoutes } from '@company-manager/contract';
import { createBranch, getBranch, listBranches, updateBranch } from './branches.ts';
import { createCompany, getSetupProgress, updateCompany } from './companies.ts';
import { getCurrentUser } from './current-user.ts';
import { listMemberNames } from './member-names.ts';
import { getMemberInScope } from './member-scope.ts';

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
    }),
    ...bindRoutes(memberRoutes, {
      listMemberNames: (context, { query }) => listMemberNames(context, query),
      getMemberName: (context, { params }) => getMemberInScope(context, params.id),
    }),
  ],
};
