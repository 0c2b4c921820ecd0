import { bindRoutes } from '#platform/http/bind-routes.ts';
import type { ServerModule } from '#platform/module.ts';
import { auditRoutes } from '@company-manager/contract';
import { listAuditEvents, listRecordHistory } from './audit-events.ts';

export const auditModule: ServerModule = {
  routes: bindRoutes(auditRoutes, {
    listAuditEvents: (context, { query }) => listAuditEvents(context, query),
    listRecordHistory: (context, { params, query }) => listRecordHistory(context, params, query),
  }),
};
