export { resolveActor, resolveMemberContext } from './actors.ts';
export {
  createBranch,
  getBranch,
  listBranchSubtreeIds,
  listBranches,
  resolveBranchFilter,
  updateBranch,
} from './branches.ts';
export { incrementCounter } from './counters.ts';
export { resolveChangedBranchId, resolveOwningBranchId, resolveRecordBranchId } from './default-branch.ts';
export { formatNumberSuffix, listDocIdsByNumber } from './doc-numbers.ts';
export { rejectFutureDate } from './future-date.ts';
export { inviteMember } from './invitations.ts';
export { setLocationConsent } from './location-consent.ts';
export { getManagedMember, getMemberInScope, matchMemberScope } from './member-scope.ts';
export {
  extendLedgerCompleteness,
  lockCompany,
  lockCompanyAndClientId,
  precheckOpenDate,
  requireOpenDate,
  updateLedgerSettings,
  type PostingContext,
} from './posting-lock.ts';
export { getMember, listMembers, selectMemberBranches } from './read-members.ts';
export { organisationModule } from './routes.ts';
export { getStaffGroup } from './staff-groups.ts';
export { markMemberAsLeft, updateMember } from './update-member.ts';
