import { bindRoutes } from '#platform/http/bind-routes.ts';
import type { ServerModule } from '#platform/module.ts';
import { exportRoutes } from '@company-manager/contract';

export const exportsModule: ServerModule = { routes: bindRoutes(exportRoutes, {}) };
