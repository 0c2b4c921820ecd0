import { bindRoutes } from '#platform/http/bind-routes.ts';
import type { ServerModule } from '#platform/module.ts';
import { ledgerRoutes } from '@company-manager/contract';
import { listAccounts } from './accounts.ts';
import { mergeAccountTotalsJob } from './jobs.ts';
import { getJournalEntry, listJournalEntries } from './journal-entries.ts';
import { createJournalEntry } from './manual-entries.ts';

export const ledgerModule: ServerModule = {
  routes: bindRoutes(ledgerRoutes, {
    listAccounts: (context, { query }) => listAccounts(context, query),
    listJournalEntries: (context, { query }) => listJournalEntries(context, query),
    getJournalEntry: (context, { params }) => getJournalEntry(context, params.id),
    createJournalEntry: (context, { body }) => createJournalEntry(context, body),
  }),
  jobs: [mergeAccountTotalsJob],
};
