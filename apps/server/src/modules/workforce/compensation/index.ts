export { getCompEntry } from './comp-entries.ts';
export { buildCompensationEntries } from './journal-entries.ts';
export { compensationModule } from './routes.ts';
export { matchCompEntryScope } from './scope.ts';
