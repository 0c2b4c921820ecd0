import { bindRoutes } from '#platform/http/bind-routes.ts';
import type { ServerModule } from '#platform/module.ts';
import { assetRoutes } from '@company-manager/contract';
import { allocateAsset, changeAssetStatus, listAssetAllocations } from './allocations.ts';
import { createAsset, getAsset, listAssetCategories, listAssets, updateAsset } from './assets.ts';
import { createAssetUsage, deleteAssetUsage, listAssetUsages } from './usages.ts';

export const assetsModule: ServerModule = {
  routes: bindRoutes(assetRoutes, {
    listAssets: (context, { query }) => listAssets(context, query),
    listAssetCategories: (context, { query }) => listAssetCategories(context, query),
    getAsset: (context, { params }) => getAsset(context, params.id),
    createAsset: (context, { body }) => createAsset(context, body),
    updateAsset: (context, { params, body }) => updateAsset(context, params.id, body),
    allocateAsset: (context, { params, body }) => allocateAsset(context, params.id, body),
    returnAsset: (context, { params }) => changeAssetStatus(context, params.id, 'available'),
    startAssetMaintenance: (context, { params }) => changeAssetStatus(context, params.id, 'maintenance'),
    retireAsset: (context, { params }) => changeAssetStatus(context, params.id, 'retired'),
    listAssetAllocations: (context, { params, query }) => listAssetAllocations(context, params.id, query),
    listAssetUsages: (context, { params, query }) => listAssetUsages(context, params.id, query),
    createAssetUsage: (context, { params, body }) => createAssetUsage(context, params.id, body),
    deleteAssetUsage: (context, { params }) => deleteAssetUsage(context, params.id),
  }),
};
