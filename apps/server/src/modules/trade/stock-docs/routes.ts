import { bindRoutes } from '#platform/http/bind-routes.ts';
import type { ServerModule } from '#platform/module.ts';
import { stockDocRoutes } from '@company-manager/contract';
import { previewManufacture } from './manufacture-preview.ts';
import { postStockDoc } from './post-stock-doc.ts';
import { getStockDoc, listStockDocs } from './read-stock-docs.ts';
import { getStockDocRemainder } from './remainders.ts';
import { createReturn } from './returns.ts';
import { acceptSale } from './reviews.ts';
import { createStockDoc, discardStockDoc, updateStockDoc } from './save-stock-doc.ts';
import { voidStockDoc } from './void-stock-doc.ts';

export const stockDocsModule: ServerModule = {
  routes: bindRoutes(stockDocRoutes, {
    listStockDocs: (context, { query }) => listStockDocs(context, query),
    getStockDoc: (context, { params }) => getStockDoc(context, params.id),
    createStockDoc: (context, { body }) => createStockDoc(context, body),
    postStockDoc: (context, { params }) => postStockDoc(context, params.id),
    updateStockDoc: (context, { params, body }) => updateStockDoc(context, params.id, body),
    discardStockDoc: (context, { params }) => discardStockDoc(context, params.id),
    voidStockDoc: (context, { params, body }) => voidStockDoc(context, params.id, body),
    acceptSale: (context, { params }) => acceptSale(context, params.id),
    createReturn: (context, { params, body }) => createReturn(context, params.id, body),
    getStockDocRemainder: (context, { params }) => getStockDocRemainder(context, params.id),
    previewManufacture: (context, { body }) => previewManufacture(context, body),
  }),
};
