import type { PosUnit, Product, Warehouse } from '@company-manager/contract';
import type { Feature } from '../../navigation/types';
import { PosDetailScreen } from './pos-detail-screen';
import { PosFormScreen } from './pos-form-screen';
import { PosListScreen } from './pos-list-screen';
import { StockMovementsScreen } from './stock-movements-screen';
import { WarehouseDetailScreen } from './warehouse-detail-screen';
import { WarehouseFormScreen } from './warehouse-form-screen';
import { WarehouseListScreen } from './warehouse-list-screen';

export type InventoryParamList = {
  PosList: undefined;
  PosDetail: { id: string };
  PosForm: { pos: PosUnit } | undefined;
  WarehouseList: undefined;
  WarehouseDetail: { id: string };
  WarehouseForm: { warehouse: Warehouse } | undefined;
  StockMovements: { product: Product; warehouseId?: string };
};

export const inventoryFeature: Feature<InventoryParamList> = {
  screens: {
    PosList: { title: 'Points of sale', component: PosListScreen },
    PosDetail: { title: 'Point of sale', component: PosDetailScreen },
    PosForm: { title: 'New point of sale', component: PosFormScreen },
    WarehouseList: { title: 'Warehouses', component: WarehouseListScreen },
    WarehouseDetail: { title: 'Warehouse', component: WarehouseDetailScreen },
    WarehouseForm: { title: 'New warehouse', component: WarehouseFormScreen },
    StockMovements: { title: 'Movements', component: StockMovementsScreen },
  },
  menuItems: [
    {
      group: 'Trade',
      title: 'Points of sale',
      icon: 'storefront-outline',
      openScreen: (navigation) => navigation.navigate('PosList'),
    },
    {
      group: 'Trade',
      title: 'Warehouses',
      icon: 'warehouse',
      permission: 'stock.read',
      openScreen: (navigation) => navigation.navigate('WarehouseList'),
    },
  ],
};
