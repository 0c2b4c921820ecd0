import { bindRoutes } from '#platform/http/bind-routes.ts';
import type { ServerModule } from '#platform/module.ts';
import { reportRoutes } from '@company-manager/contract';
import { getAgeingReport } from './ageing.ts';
import { getCashFlow } from './cash-flow.ts';
import { listFigureLines } from './figure-lines.ts';
import { getAggregatedStatements, getBalanceSheet, getProfitAndLoss } from './statements.ts';
import { getTaxSummary } from './tax-summary.ts';
import { getTrialBalance } from './trial-balance.ts';

export const reportsModule: ServerModule = {
  routes: bindRoutes(reportRoutes, {
    getTrialBalance: (context, { query }) => getTrialBalance(context, query),
    getBalanceSheet: (context, { query }) => getBalanceSheet(context, query),
    getProfitAndLoss: (context, { query }) => getProfitAndLoss(context, query),
    getAggregatedStatements: (context, { query }) => getAggregatedStatements(context, query),
    getCashFlow: (context, { query }) => getCashFlow(context, query),
    getTaxSummary: (context, { query }) => getTaxSummary(context, query),
    getAgeingReport: (context, { query }) => getAgeingReport(context, query),
    listFigureLines: (context, { query }) => listFigureLines(context, query),
  }),
};
