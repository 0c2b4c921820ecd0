export { exportsModule } from './routes.ts';
