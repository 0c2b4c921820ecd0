export { compensationModule } from './routes.ts';
