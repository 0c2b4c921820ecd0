import type { Bom, PriceRule, Product } from '@company-manager/contract';
import type { Feature } from '../../navigation/types';
import { BomFormScreen } from './bom-form-screen';
import { PriceRuleDetailScreen } from './price-rule-detail-screen';
import { PriceRuleFormScreen } from './price-rule-form-screen';
import { ProductDetailScreen } from './product-detail-screen';
import { ProductFormScreen } from './product-form-screen';
import { ProductListScreen } from './product-list-screen';

export type CatalogueParamList = {
  ProductList: undefined;
  ProductDetail: { id: string };
  ProductForm: { product: Product } | undefined;
  BomForm: { product: Product; bom: Bom };
  PriceRuleDetail: { id: string };
  PriceRuleForm: { productId?: string; customerId?: string; rule?: PriceRule };
};

export const catalogueFeature: Feature<CatalogueParamList> = {
  screens: {
    ProductList: { title: 'Catalogue', component: ProductListScreen },
    ProductDetail: { title: 'Product', component: ProductDetailScreen },
    ProductForm: { title: 'New product', component: ProductFormScreen },
    BomForm: { title: 'Components', component: BomFormScreen },
    PriceRuleDetail: { title: 'Price rule', component: PriceRuleDetailScreen },
    PriceRuleForm: { title: 'New price rule', component: PriceRuleFormScreen },
  },
  menuItems: [
    {
      group: 'Trade',
      title: 'Catalogue',
      icon: 'tag-outline',
      permission: 'catalogue.read',
      openScreen: (navigation) => navigation.navigate('ProductList'),
    },
  ],
};
