export { listCompBalances } from './balances.ts';
export { createCompEntry, getCompEntry, selectCompEntries } from './comp-entries.ts';
export { buildCompensationEntries } from './journal-entries.ts';
export { compensationModule } from './routes.ts';
export { matchCompEntryScope } from './scope.ts';
