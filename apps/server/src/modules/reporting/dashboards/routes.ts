import { bindRoutes } from '#platform/http/bind-routes.ts';
import type { ServerModule } from '#platform/module.ts';
import { dashboardRoutes } from '@company-manager/contract';

export const dashboardsModule: ServerModule = { routes: bindRoutes(dashboardRoutes, {}) };
