import { bindRoutes } from '#platform/http/bind-routes.ts';
import type { ServerModule } from '#platform/module.ts';
import { exportRoutes } from '@company-manager/contract';
import { getExport, getImportTemplate, getSkippedRows } from './downloads.ts';
import { sendWorkbook } from './send-workbook.ts';
import { WORKBOOK_PATH } from './workbook-token.ts';

export const exportsModule: ServerModule = {
  routes: bindRoutes(exportRoutes, {
    getExport: (context, { params, query }) => getExport(context, params.exportType, query),
    getImportTemplate: (context, { params }) => getImportTemplate(context, params.entity),
    getSkippedRows: (context, { params }) => getSkippedRows(context, params.id),
  }),
  registerRawRoutes(server, dependencies) {
    server.get(WORKBOOK_PATH, { exposeHeadRoute: false }, ({ query }, reply) =>
      sendWorkbook(dependencies, query, reply),
    );
  },
};
