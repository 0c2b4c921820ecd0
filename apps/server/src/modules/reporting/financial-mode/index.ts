export { financialModeModule } from './routes.ts';
