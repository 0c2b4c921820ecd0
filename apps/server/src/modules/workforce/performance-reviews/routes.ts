import { bindRoutes } from '#platform/http/bind-routes.ts';
import type { ServerModule } from '#platform/module.ts';
import { performanceReviewRoutes } from '@company-manager/contract';

export const performanceReviewsModule: ServerModule = { routes: bindRoutes(performanceReviewRoutes, {}) };
