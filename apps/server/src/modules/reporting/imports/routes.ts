import { bindRoutes } from '#platform/http/bind-routes.ts';
import type { ServerModule } from '#platform/module.ts';
import { importRoutes } from '@company-manager/contract';
import { createImport, getImport, listImports } from './imports.ts';
import { importJob, resumeImportJob } from './jobs.ts';
import { previewImport } from './preview-import.ts';

export const importsModule: ServerModule = {
  routes: bindRoutes(importRoutes, {
    previewImport: (context, { body }) => previewImport(context, body),
    createImport: (context, { body }) => createImport(context, body),
    listImports: (context, { query }) => listImports(context, query),
    getImport: (context, { params }) => getImport(context, params.id),
  }),
  jobs: [importJob, resumeImportJob],
};
