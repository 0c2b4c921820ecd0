import { bindRoutes } from '#platform/http/bind-routes.ts';
import type { ServerModule } from '#platform/module.ts';
import { importRoutes } from '@company-manager/contract';

export const importsModule: ServerModule = { routes: bindRoutes(importRoutes, {}) };
