import { bindRoutes } from '#platform/http/bind-routes.ts';
import type { ServerModule } from '#platform/module.ts';
import { catalogueRoutes } from '@company-manager/contract';
import { createProduct, getProduct, listProducts } from './products.ts';

export const catalogueModule: ServerModule = {
  routes: bindRoutes(catalogueRoutes, {
    listProducts: (context, { query }) => listProducts(context, query),
    getProduct: (context, { params }) => getProduct(context, params.id),
    createProduct: (context, { body }) => createProduct(context, body),
  }),
};
