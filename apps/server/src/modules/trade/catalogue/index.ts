export { attachProducts, type PricedProduct } from './priced-products.ts';
export { catalogueModule } from './routes.ts';
