import { bindRoutes } from '#platform/http/bind-routes.ts';
import type { ServerModule } from '#platform/module.ts';
import { financialModeRoutes } from '@company-manager/contract';
import { setFinancialMode } from './activation.ts';

export const financialModeModule: ServerModule = {
  routes: bindRoutes(financialModeRoutes, {
    setFinancialMode: (context, { body }) => setFinancialMode(context, body.financialMode),
  }),
};
