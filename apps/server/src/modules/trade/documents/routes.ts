import { bindRoutes } from '#platform/http/bind-routes.ts';
import type { ServerModule } from '#platform/module.ts';
import { documentRoutes } from '@company-manager/contract';

export const documentsModule: ServerModule = { routes: bindRoutes(documentRoutes, {}) };
