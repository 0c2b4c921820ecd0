import { bindRoutes } from '#platform/http/bind-routes.ts';
import type { ServerModule } from '#platform/module.ts';
import { assetRoutes } from '@company-manager/contract';

export const assetsModule: ServerModule = { routes: bindRoutes(assetRoutes, {}) };
