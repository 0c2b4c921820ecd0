import { bindRoutes } from '#platform/http/bind-routes.ts';
import type { ServerModule } from '#platform/module.ts';
import { reportRoutes } from '@company-manager/contract';
import { getTrialBalance } from './trial-balance.ts';

export const reportsModule: ServerModule = {
  routes: bindRoutes(reportRoutes, {
    getTrialBalance: (context, { query }) => getTrialBalance(context, query),
  }),
};
