export { getReconciliation } from './reconciliation.ts';
export { financialModeModule } from './routes.ts';
