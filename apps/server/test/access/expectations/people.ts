import { createMember, generateEmail, inviteMember } from '../../factories/companies.ts';
import { buildManagerCase } from '../cases.ts';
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

const anyMember = { otherOwner: 200, otherManager: 200, employee: 200 };
const hidden = { otherOwner: 404, otherManager: 404, employee: 404 };
const managed = { ...hidden, accountant: 403 };

const buildMemberInput = ({ member }) => ({ params: member });
const buildReviewInput = ({ review }) => ({ params: review });
const buildInvitationInput = ({ invitee }) => ({ params: { memberId: invitee.id } });
const buildInviteInput = (fields) => ({ body: { name: 'Kim', email: generateEmail(), role: 'agent', ...fields } });

export const expectations = {
  listMemberNames: anyMember,
  getMemberName: { ...hidden, accountant: 200, buildInput: buildMemberInput },
  listMembers: {
    ...anyMember,
    extraCases: [
      buildManagerCase('branch filter out of scope', 404, ({ branch }) => ({ query: { branch: branch.id } })),
    ],
  },
  getMember: { ...hidden, accountant: 200, buildInput: buildMemberInput },
  inviteMember: {
    ...managed,
    employee: 403,
    buildInput: ({ branch }) => buildInviteInput({ branchIds: [branch.id] }),
    extraCases: [
      buildManagerCase('departmentId out of scope', 404, ({ department }) =>
        buildInviteInput({ departmentId: department.id }),
      ),
    ],
  },
  updateMember: {
    ...managed,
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
  acceptInvitation: { ...hidden, owner: 404, buildInput: buildInvitationInput },
  declineInvitation: { ...hidden, owner: 404, buildInput: buildInvitationInput },
  resendInvitation: { ...managed, buildInput: buildInvitationInput },
  revokeInvitation: { ...managed, buildInput: buildInvitationInput },

  listPerformanceReviews: { ...managed, buildInput: buildMemberInput },
  getPerformanceReview: { ...managed, buildInput: buildReviewInput },
  createPerformanceReview: { ...managed, buildInput: ({ member }) => ({ body: { memberId: member.id, score: 3 } }) },
  updatePerformanceReview: { ...managed, buildInput: buildReviewInput },
  deletePerformanceReview: { ...managed, buildInput: buildReviewInput },

  offboardMember: { ...managed, buildInput: buildMemberInput },

  listAuditEvents: { otherOwner: 200, otherManager: 403, employee: 403, accountant: 200 },
  listRecordHistory: {
    ...hidden,
    buildInput: ({ member }) => ({ params: { entity: 'members', id: member.id } }),
    extraCases: [
      buildManagerCase('member of both branches', 200, ({ sharedMember }) => ({
        params: { entity: 'members', id: sharedMember.id },
      })),
    ],
  },
};
