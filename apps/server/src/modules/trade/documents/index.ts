export { documentsModule } from './routes.ts';
