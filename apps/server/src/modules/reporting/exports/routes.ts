import { bindRoutes } from '#platform/http/bind-routes.ts';
import type { ServerModule } from '#platform/module.ts';
import { exportRoutes } from '@company-manager/contract';
import { getExport, getFailedRows, getImportTemplate, sendWorkbook, WORKBOOK_PATH } from './downloads.ts';

export const exportsModule: ServerModule = {
  routes: bindRoutes(exportRoutes, {
    getExport: (context, { params, query }) => getExport(context, params.exportType, query),
    getImportTemplate: (context, { params }) => getImportTemplate(context, params.entity),
    getFailedRows: (context, { params }) => getFailedRows(context, params.id),
  }),
  registerRawRoutes(server, dependencies) {
    server.get(WORKBOOK_PATH, { exposeHeadRoute: false }, ({ query }, reply) =>
      sendWorkbook(dependencies, query, reply),
    );
  },
};
