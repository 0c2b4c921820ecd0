import { bindRoutes } from '#platform/http/bind-routes.ts';
import type { ServerModule } from '#platform/module.ts';
import { paymentRoutes } from '@company-manager/contract';

export const paymentsModule: ServerModule = { routes: bindRoutes(paymentRoutes, {}) };
