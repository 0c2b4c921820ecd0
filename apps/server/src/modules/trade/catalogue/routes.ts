import { bindRoutes } from '#platform/http/bind-routes.ts';
import type { ServerModule } from '#platform/module.ts';
import { catalogueRoutes, priceRuleRoutes } from '@company-manager/contract';
import { getBom, setBom } from './boms.ts';
import { createPriceRule, deletePriceRule, getPriceRule, listPriceRules, updatePriceRule } from './price-rules.ts';
import { createProduct, getProduct, listProducts, updateProduct } from './products.ts';

export const catalogueModule: ServerModule = {
  routes: [
    ...bindRoutes(catalogueRoutes, {
      listProducts: (context, { query }) => listProducts(context, query),
      getProduct: (context, { params }) => getProduct(context, params.id),
      createProduct: (context, { body }) => createProduct(context, body),
      updateProduct: (context, { params, body }) => updateProduct(context, params.id, body),
      getBom: (context, { params }) => getBom(context, params.id),
      setBom: (context, { params, body }) => setBom(context, params.id, body),
    }),
    ...bindRoutes(priceRuleRoutes, {
      listPriceRules: (context, { query }) => listPriceRules(context, query),
      getPriceRule: (context, { params }) => getPriceRule(context, params.id),
      createPriceRule: (context, { body }) => createPriceRule(context, body),
      updatePriceRule: (context, { params, body }) => updatePriceRule(context, params.id, body),
      deletePriceRule: (context, { params }) => deletePriceRule(context, params.id),
    }),
  ],
};
