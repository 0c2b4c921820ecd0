import type { Feature } from '../../navigation/types';
import { StockDocDetailScreen } from './stock-doc-detail-screen';
import { StockDocFormScreen } from './stock-doc-form-screen';
import { StockDocListScreen } from './stock-doc-list-screen';

export type StockDocsParamList = {
  StockDocList: undefined;
  StockDocDetail: { id: string };
  StockDocForm: { type: 'purchase' };
};

export const stockDocsFeature: Feature<StockDocsParamList> = {
  screens: {
    StockDocList: { title: 'Stock operations', component: StockDocListScreen },
    StockDocDetail: { title: 'Document', component: StockDocDetailScreen },
    StockDocForm: { title: 'New purchase', component: StockDocFormScreen },
  },
  menuItems: [
    {
      group: 'Trade',
      title: 'Stock operations',
      icon: 'swap-horizontal',
      permission: 'stock.read',
      openScreen: (navigation) => navigation.navigate('StockDocList'),
    },
  ],
};
