import { bindRoutes } from '#platform/http/bind-routes.ts';
import type { ServerModule } from '#platform/module.ts';
import { offboardingRoutes } from '@company-manager/contract';

export const offboardingModule: ServerModule = { routes: bindRoutes(offboardingRoutes, {}) };
