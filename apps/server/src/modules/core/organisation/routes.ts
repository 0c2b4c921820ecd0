import { bindRoutes } from '#platform/http/bind-routes.ts';
import type { ServerModule } from '#platform/module.ts';
import { branchRoutes, companyRoutes } from '@company-manager/contract';
import { createBranch, getBranch, listBranches, updateBranch } from './branches.ts';
import { createCompany, getSetupProgress, updateCompany } from './companies.ts';
import { getCurrentUser } from './current-user.ts';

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
  ],
};
