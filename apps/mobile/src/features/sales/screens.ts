import type { Feature } from '../../navigation/types';
import { CheckoutScreen } from './checkout-screen';
import type { Receipt } from './receipt';
import { ReceiptScreen } from './receipt-screen';

export type SalesParamList = { Checkout: undefined; Receipt: { receipt: Receipt } };

export const salesFeature: Feature<SalesParamList> = {
  screens: {
    Checkout: { title: 'Checkout', component: CheckoutScreen },
    Receipt: { title: 'Receipt', component: ReceiptScreen },
  },
  menuItems: [],
};
