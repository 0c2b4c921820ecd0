export { locationModule } from './routes.ts';
