import { bindRoutes } from '#platform/http/bind-routes.ts';
import type { ServerModule } from '#platform/module.ts';
import { fileRoutes } from '@company-manager/contract';

export const filesModule: ServerModule = { routes: bindRoutes(fileRoutes, {}) };
