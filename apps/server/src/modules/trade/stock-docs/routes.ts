import { bindRoutes } from '#platform/http/bind-routes.ts';
import type { ServerModule } from '#platform/module.ts';
import { stockDocRoutes } from '@company-manager/contract';
import { createStockDoc } from './create-stock-doc.ts';
import { postStockDoc } from './post-stock-doc.ts';
import { getStockDoc, listStockDocs } from './read-stock-docs.ts';

export const stockDocsModule: ServerModule = {
  routes: bindRoutes(stockDocRoutes, {
    listStockDocs: (context, { query }) => listStockDocs(context, query),
    getStockDoc: (context, { params }) => getStockDoc(context, params.id),
    createStockDoc: (context, { body }) => createStockDoc(context, body),
    postStockDoc: (context, { params }) => postStockDoc(context, params.id),
  }),
};
