import { createMember, generateEmail, inviteMember } from '../../factories/companies.ts';
import {
  ALLOWED,
  ALLOWED_FOR_LEDGER_ROLES,
  buildManagerCase,
  FOR_ANY_ROLE,
  FOR_MANAGERS,
  NOT_FOUND,
} from '../cases.ts';
import { PRIVATE_MARKER } from '../scenario.ts';

export async function createFixtures({ server, company, owner, branch, otherBranch }) {
  const profile = { role: 'agent', name: PRIVATE_MARKER, branchIds: [branch.id] };
  const { member } = await createMember(server, company, profile);
  return {
    member,
    invitee: await inviteMember(owner, profile),
    department: await owner.callRoute('createDepartment', { body: { branchId: branch.id, name: PRIVATE_MARKER } }),
    review: await owner.callRoute('createPerformanceReview', { body: { memberId: member.id, score: 4 } }),
    shared: { sharedMember: await inviteMember(owner, { branchIds: [branch.id, otherBranch.id] }) },
  };
}

const FOR_PEOPLE_MANAGERS = { ...NOT_FOUND, accountant: 403 };

const buildMemberInput = ({ member }) => ({ params: member });
const buildReviewInput = ({ review }) => ({ params: review });
const buildInvitationInput = ({ invitee }) => ({ params: { memberId: invitee.id } });
const buildInviteInput = (fields) => ({ body: { name: 'Kim', email: generateEmail(), role: 'agent', ...fields } });

export const expectations = {
  listMemberNames: ALLOWED,
  getMemberName: { ...FOR_ANY_ROLE, buildInput: buildMemberInput },
  listMembers: {
    ...ALLOWED,
    extraCases: [
      buildManagerCase('branch filter out of scope', 404, ({ branch }) => ({ query: { branch: branch.id } })),
    ],
  },
  getMember: { ...FOR_ANY_ROLE, buildInput: buildMemberInput },
  inviteMember: {
    ...FOR_MANAGERS,
    buildInput: ({ branch }) => buildInviteInput({ branchIds: [branch.id] }),
    extraCases: [
      buildManagerCase('departmentId out of scope', 404, ({ department }) =>
        buildInviteInput({ departmentId: department.id }),
      ),
    ],
  },
  updateMember: {
    ...FOR_PEOPLE_MANAGERS,
    buildInput: ({ member }) => ({ params: member, body: { position: 'Driver' } }),
    extraCases: [
      buildManagerCase('branchIds out of scope', 404, ({ sharedMember, branch }) => ({
        params: sharedMember,
        body: { branchIds: [branch.id] },
      })),
      buildManagerCase('departmentId out of scope', 404, ({ sharedMember, department }) => ({
        params: sharedMember,
        body: { departmentId: department.id },
      })),
    ],
  },
  acceptInvitation: { ...NOT_FOUND, owner: 404, buildInput: buildInvitationInput },
  declineInvitation: { ...NOT_FOUND, owner: 404, buildInput: buildInvitationInput },
  resendInvitation: { ...FOR_PEOPLE_MANAGERS, buildInput: buildInvitationInput },
  revokeInvitation: { ...FOR_PEOPLE_MANAGERS, buildInput: buildInvitationInput },

  listPerformanceReviews: { ...FOR_PEOPLE_MANAGERS, buildInput: buildMemberInput },
  getPerformanceReview: { ...FOR_PEOPLE_MANAGERS, buildInput: buildReviewInput },
  createPerformanceReview: {
    ...FOR_PEOPLE_MANAGERS,
    buildInput: ({ member }) => ({ body: { memberId: member.id, score: 3 } }),
  },
  updatePerformanceReview: { ...FOR_PEOPLE_MANAGERS, buildInput: buildReviewInput },
  deletePerformanceReview: { ...FOR_PEOPLE_MANAGERS, buildInput: buildReviewInput },

  offboardMember: { ...FOR_PEOPLE_MANAGERS, buildInput: buildMemberInput },

  listAuditEvents: ALLOWED_FOR_LEDGER_ROLES,
  listRecordHistory: {
    ...NOT_FOUND,
    buildInput: ({ member }) => ({ params: { entity: 'members', id: member.id } }),
    extraCases: [
      buildManagerCase('member of both branches', 200, ({ sharedMember }) => ({
        params: { entity: 'members', id: sharedMember.id },
      })),
    ],
  },
};
