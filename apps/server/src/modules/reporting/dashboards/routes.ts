import { bindRoutes } from '#platform/http/bind-routes.ts';
import type { ServerModule } from '#platform/module.ts';
import { dashboardRoutes } from '@company-manager/contract';
import { getDashboard, listDashboards } from './dashboards.ts';
import { updateDashboardRollupsJob } from './jobs.ts';

export const dashboardsModule: ServerModule = {
  routes: bindRoutes(dashboardRoutes, {
    listDashboards: (context, { query }) => listDashboards(context, query),
    getDashboard: (context, { params, query }) => getDashboard(context, params.key, query),
  }),
  jobs: [updateDashboardRollupsJob],
};
