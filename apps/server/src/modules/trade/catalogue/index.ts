export { attachProducts, type PricedProduct } from './priced-products.ts';
export { getProduct } from './products.ts';
export { catalogueModule } from './routes.ts';
