import type { Product } from '@company-manager/contract';
import { bindListRoute, type PickerSource } from '../../components/picker/picker-source';

export const productSource: PickerSource<Product> = {
  noun: 'product',
  ...bindListRoute('listProducts', {}),
  fetchItem: ({ api }, id) => api.callRoute('getProduct', { params: { id } }),
  getSubtitle: (product) => product.sku,
  creation: {
    permission: 'products.add',
    routeName: 'createProduct',
    openForm: (navigation) => navigation.push('ProductForm'),
  },
};

export const manufacturedProductSource: PickerSource<Product> = {
  ...productSource,
  ...bindListRoute('listProducts', { query: { isManufactured: true } }),
  noun: 'product with components',
  creation: undefined,
};
