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
