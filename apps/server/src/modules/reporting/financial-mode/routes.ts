import { bindRoutes } from '#platform/http/bind-routes.ts';
import type { ServerModule } from '#platform/module.ts';
import { financialModeRoutes } from '@company-manager/contract';
import { createBackfill, getBackfill } from './backfills.ts';
import { backfillJob, resumeBackfillJob } from './jobs.ts';
import { getLedgerStatus, setFinancialMode, setLockDate } from './ledger-settings.ts';
import { previewOpeningEntries } from './opening-entries.ts';
import { getReconciliation } from './reconciliation.ts';

export const financialModeModule: ServerModule = {
  routes: bindRoutes(financialModeRoutes, {
    getLedgerStatus,
    previewOpeningEntries,
    setFinancialMode: (context, { body }) => setFinancialMode(context, body.financialMode),
    setLockDate: (context, { body }) => setLockDate(context, body.lockDate),
    createBackfill: (context, { body }) => createBackfill(context, body),
    getBackfill: (context, { params }) => getBackfill(context, params.id),
    getReconciliation,
  }),
  jobs: [backfillJob, resumeBackfillJob],
};
