export { resolveActor } from './actors.ts';
export { getBranch, resolveBranchFilter } from './branches.ts';
export { incrementCounter } from './counters.ts';
export { resolveRecordBranchId } from './default-branch.ts';
export { setLocationConsent } from './location-consent.ts';
export { getManagedMember, getMemberInScope, matchMemberScope, type MemberRecord } from './member-scope.ts';
export { lockCompany, requireOpenDate, updateLedgerSettings, type PostingContext } from './posting-lock.ts';
export { organisationModule } from './routes.ts';
