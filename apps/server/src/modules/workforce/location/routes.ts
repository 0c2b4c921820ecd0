import { bindRoutes } from '#platform/http/bind-routes.ts';
import type { ServerModule } from '#platform/module.ts';
import { locationRoutes } from '@company-manager/contract';

export const locationModule: ServerModule = { routes: bindRoutes(locationRoutes, {}) };
