import type { StockDoc, StockDocRemainder, StockOperationType } from '@company-manager/contract';
import type { Feature } from '../../navigation/types';
import { ReturnFormScreen } from './return-form-screen';
import { SalesReviewScreen } from './sales-review-screen';
import { StockDocDetailScreen } from './stock-doc-detail-screen';
import { StockDocFormScreen } from './stock-doc-form-screen';
import { SaleListScreen, StockDocListScreen } from './stock-doc-list-screen';

export type StockDocsParamList = {
  StockDocList: undefined;
  SaleList: { posId: string } | undefined;
  SalesReview: undefined;
  StockDocDetail: { id: string };
  StockDocForm: { type: StockOperationType; isOpening?: boolean; draft?: StockDoc };
  ReturnForm: { doc: StockDoc; remainder: StockDocRemainder };
};

export const stockDocsFeature: Feature<StockDocsParamList> = {
  screens: {
    StockDocList: { title: 'Stock operations', component: StockDocListScreen },
    SaleList: { title: 'Sales', component: SaleListScreen },
    SalesReview: { title: 'Sales to review', component: SalesReviewScreen },
    StockDocDetail: { title: 'Document', component: StockDocDetailScreen },
    StockDocForm: { title: 'Stock operation', component: StockDocFormScreen },
    ReturnForm: { title: 'Return', component: ReturnFormScreen },
  },
  menuItems: [
    {
      group: 'Trade',
      title: 'Stock operations',
      icon: 'swap-horizontal',
      permission: 'stock.read',
      openScreen: (navigation) => navigation.navigate('StockDocList'),
    },
    {
      group: 'Trade',
      title: 'Sales and returns',
      icon: 'receipt-text-outline',
      openScreen: (navigation) => navigation.navigate('SaleList'),
    },
    {
      group: 'Trade',
      title: 'Sales to review',
      icon: 'clipboard-alert-outline',
      permission: 'stock.manage',
      openScreen: (navigation) => navigation.navigate('SalesReview'),
    },
  ],
};
