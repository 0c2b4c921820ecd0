import type { TransferTarget, Warehouse } from '@company-manager/contract';
import { bindListRoute, type PickerSource } from '../../components/picker/picker-source';

export const warehouseSource: PickerSource<Warehouse> = {
  noun: 'warehouse',
  ...bindListRoute('listWarehouses', {}),
  fetchItem: ({ api }, id) => api.callRoute('getWarehouse', { params: { id } }),
  getSubtitle: (warehouse) => warehouse.branchName,
  creation: {
    permission: 'stock.manage',
    routeName: 'createWarehouse',
    openForm: (navigation) => navigation.push('WarehouseForm'),
  },
};

export const transferTargetSource: PickerSource<TransferTarget> = {
  noun: 'warehouse',
  ...bindListRoute('listTransferTargets', {}),
  fetchItem: ({ api }, id) => api.callRoute('getTransferTarget', { params: { id } }),
  getSubtitle: (warehouse) => warehouse.branchName,
  creation: warehouseSource.creation,
};
