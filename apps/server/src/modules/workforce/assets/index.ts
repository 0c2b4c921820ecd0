export { createAsset, getAsset, isAssetInScope, listAssets, matchReadableAssets, updateAsset } from './assets.ts';
export { assetsModule } from './routes.ts';
