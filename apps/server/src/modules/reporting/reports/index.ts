export { sumField } from './account-totals.ts';
export { getAgeingReport } from './ageing.ts';
export { groupByBranch } from './branch-groups.ts';
export { getCashFlow } from './cash-flow.ts';
export { reportsModule } from './routes.ts';
export { getAggregatedStatements, getBalanceSheet, getProfitAndLoss } from './statements.ts';
export { getTaxSummary } from './tax-summary.ts';
export { getTrialBalance } from './trial-balance.ts';
