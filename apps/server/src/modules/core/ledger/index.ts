export { requireLedgerAccess } from './access.ts';
export { buildLineFilter, getAccountLedger } from './account-ledger.ts';
export { createAccount, getAccount, listAccounts, requireAllowedAccountChange, updateAccount } from './accounts.ts';
export {
  CASH_ACCOUNT_BY_METHOD,
  createDefaultAccounts,
  getSystemAccountNames,
  type SystemKey,
} from './default-accounts.ts';
export { buildStoredReversal, getJournalEntry, listJournalEntries, selectJournalEntries } from './journal-entries.ts';
export {
  buildJournalStatements,
  buildReversalEntry,
  creditAccount,
  debitAccount,
  postJournalEntries,
  type JournalEntryDraft,
  type JournalLineDraft,
} from './post-journal-entries.ts';
export { ledgerModule } from './routes.ts';
