export { attachBoms, getBom, setBom } from './boms.ts';
export { createPriceRule, getPriceRule, requireValidPeriod, selectPriceRules, updatePriceRule } from './price-rules.ts';
export { attachProducts } from './priced-products.ts';
export {
  createProducts,
  getProduct,
  listProducts,
  updateProducts,
  type NewProduct,
  type ProductChange,
} from './products.ts';
export { catalogueModule } from './routes.ts';
