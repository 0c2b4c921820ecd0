export { resolveActor } from './actors.ts';
export { getBranch, resolveBranchFilter } from './branches.ts';
export { incrementCounter } from './counters.ts';
export { lockCompany, requireOpenDate, updateLedgerSettings, type PostingContext } from './posting-lock.ts';
export { organisationModule } from './routes.ts';
