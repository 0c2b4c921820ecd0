export { salesModule } from './routes.ts';
