export { createAsset, getAsset, listAssets, matchReadableAssets, updateAsset } from './assets.ts';
export { assetsModule } from './routes.ts';
