export { assetsModule } from './routes.ts';
