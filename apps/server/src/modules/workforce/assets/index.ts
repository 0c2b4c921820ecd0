export { createAsset, getAsset, updateAsset } from './assets.ts';
export { assetsModule } from './routes.ts';
