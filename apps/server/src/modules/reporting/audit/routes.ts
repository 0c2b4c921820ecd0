import { bindRoutes } from '#platform/http/bind-routes.ts';
import type { ServerModule } from '#platform/module.ts';
import { auditRoutes } from '@company-manager/contract';

export const auditModule: ServerModule = { routes: bindRoutes(auditRoutes, {}) };
