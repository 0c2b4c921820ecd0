export { attachBoms } from './boms.ts';
export { getPriceRule } from './price-rules.ts';
export { attachProducts } from './priced-products.ts';
export { getProduct } from './products.ts';
export { catalogueModule } from './routes.ts';
