import { bindRoutes } from '#platform/http/bind-routes.ts';
import type { ServerModule } from '#platform/module.ts';
import { compensationRoutes } from '@company-manager/contract';

export const compensationModule: ServerModule = { routes: bindRoutes(compensationRoutes, {}) };
