import { bindRoutes } from '#platform/http/bind-routes.ts';
import type { ServerModule } from '#platform/module.ts';
import { ledgerRoutes } from '@company-manager/contract';
import { getAccountLedger } from './account-ledger.ts';
import { createAccount, getAccount, listAccounts, updateAccount } from './accounts.ts';
import { mergeAccountTotalsJob } from './jobs.ts';
import { getJournalEntry, listJournalEntries } from './journal-entries.ts';
import { createJournalEntry, reverseJournalEntry } from './manual-entries.ts';

export const ledgerModule: ServerModule = {
  routes: bindRoutes(ledgerRoutes, {
    listAccounts: (context, { query }) => listAccounts(context, query),
    getAccount: (context, { params }) => getAccount(context, params.id),
    createAccount: (context, { body }) => createAccount(context, body),
    updateAccount: (context, { params, body }) => updateAccount(context, params.id, body),
    getAccountLedger: (context, { params, query }) => getAccountLedger(context, params.id, query),
    listJournalEntries: (context, { query }) => listJournalEntries(context, query),
    getJournalEntry: (context, { params }) => getJournalEntry(context, params.id),
    createJournalEntry: (context, { body }) => createJournalEntry(context, body),
    reverseJournalEntry: (context, { params, body }) => reverseJournalEntry(context, params.id, body.date),
  }),
  jobs: [mergeAccountTotalsJob],
};
