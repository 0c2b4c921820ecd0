export { sumField } from './account-totals.ts';
export { groupByBranch } from './branch-groups.ts';
export { reportsModule } from './routes.ts';
