import type { Asset } from '@company-manager/contract';
import type { Feature } from '../../navigation/types';
import { AllocationFormScreen } from './allocation-form-screen';
import { AssetDetailScreen } from './asset-detail-screen';
import { AssetFormScreen } from './asset-form-screen';
import { AssetListScreen } from './asset-list-screen';
import { UsageFormScreen } from './usage-form-screen';

export type AssetsParamList = {
  AssetList: undefined;
  AssetDetail: { id: string };
  AssetForm: { asset: Asset } | undefined;
  AssetAllocationForm: { id: string };
  AssetUsageForm: { asset: Asset };
};

export const assetsFeature: Feature<AssetsParamList> = {
  screens: {
    AssetList: { title: 'Assets', component: AssetListScreen },
    AssetDetail: { title: 'Asset', component: AssetDetailScreen },
    AssetForm: { title: 'New asset', component: AssetFormScreen },
    AssetAllocationForm: { title: 'Allocate asset', component: AllocationFormScreen },
    AssetUsageForm: { title: 'Log usage', component: UsageFormScreen },
  },
  menuItems: [
    {
      group: 'Company',
      title: 'Assets',
      icon: 'toolbox-outline',
      openScreen: (navigation) => navigation.navigate('AssetList'),
    },
  ],
};
