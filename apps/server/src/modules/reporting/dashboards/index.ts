export { getDashboard } from './dashboards.ts';
export { dashboardsModule } from './routes.ts';
