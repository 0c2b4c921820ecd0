import type { Feature } from '../../navigation/types';
import { ProductFormScreen } from './product-form-screen';
import { ProductListScreen } from './product-list-screen';

export type CatalogueParamList = { ProductList: undefined; ProductForm: undefined };

export const catalogueFeature: Feature<CatalogueParamList> = {
  screens: {
    ProductList: { title: 'Catalogue', component: ProductListScreen },
    ProductForm: { title: 'New product', component: ProductFormScreen },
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
