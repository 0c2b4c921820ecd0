import { randomUUID } from 'node:crypto';
import { createMember, inviteMember } from '../../factories/companies.ts';
import {
  buildCompEntryInput,
  createCompEntry,
  setLocationConsent,
  startShift,
  uploadPoints,
} from '../../factories/workforce.ts';
import { buildManagerCase } from '../cases.ts';
import { PRIVATE_MARKER } from '../scenario.ts';

export async function createFixtures({ server, company, owner, branch, otherBranch }) {
  const { client, member } = await createMember(server, company, {
    role: 'agent',
    name: PRIVATE_MARKER,
    branchIds: [branch.id],
  });
  await setLocationConsent(client, true);
  const shift = await startShift(client);
  await uploadPoints(client, shift, [{ recordedAt: shift.clockIn }]);
  return {
    member,
    shift,
    compEntry: await createCompEntry(owner, member),
    shared: { sharedMember: await inviteMember(owner, { branchIds: [branch.id, otherBranch.id] }) },
  };
}

const anyMember = { otherOwner: 200, otherManager: 200, employee: 200, accountant: 200 };
const hidden = { otherOwner: 404, otherManager: 404, employee: 404 };
const managed = { ...hidden, employee: 403 };

function buildBranchCases(buildInput) {
  return [buildManagerCase('branch out of scope', 404, buildInput)];
}

const branchFilterCases = buildBranchCases(({ branch }) => ({ query: { branch: branch.id } }));

function buildShiftInput(member, overrides = {}) {
  const times = { clockIn: '2026-03-01T08:00:00Z', clockOut: '2026-03-01T16:00:00Z' };
  return { body: { memberId: member.id, ...times, reason: 'Lost phone', ...overrides } };
}

export const expectations = {
  clockIn: {
    ...anyMember,
    buildInput: () => ({ body: { id: randomUUID() } }),
    extraCases: buildBranchCases(({ branch }) => ({ body: { id: randomUUID(), branchId: branch.id } })),
  },
  clockOut: { ...hidden, accountant: 404, owner: 403, buildInput: ({ shift }) => ({ params: shift }) },
  listShifts: { ...anyMember, extraCases: branchFilterCases },
  getShiftTotals: { ...anyMember, extraCases: branchFilterCases },
  getShift: { ...hidden, accountant: 404, buildInput: ({ shift }) => ({ params: shift }) },
  createShift: {
    ...managed,
    accountant: 403,
    buildInput: ({ member }) => buildShiftInput(member),
    extraCases: buildBranchCases(({ sharedMember, branch }) => buildShiftInput(sharedMember, { branchId: branch.id })),
  },
  correctShift: {
    ...managed,
    accountant: 403,
    buildInput: ({ shift }) => ({ params: shift, body: { reason: 'Checked' } }),
  },

  setLocationConsent: { ...anyMember, buildInput: () => ({ body: { locationConsent: true } }) },
  uploadLocationBatch: { ...anyMember, buildInput: () => ({ body: { points: [] } }) },
  getLiveLocations: { ...anyMember, employee: 403, accountant: 403, extraCases: branchFilterCases },
  getTrail: {
    ...hidden,
    accountant: 403,
    buildInput: ({ member, shift }) => ({ params: member, query: { date: shift.date } }),
  },

  createCompEntry: {
    ...managed,
    accountant: 200,
    buildInput: ({ member }) => ({ body: buildCompEntryInput(member) }),
    extraCases: buildBranchCases(({ sharedMember, branch }) => ({
      body: buildCompEntryInput(sharedMember, { branchId: branch.id }),
    })),
  },
  getCompEntry: { ...hidden, accountant: 200, buildInput: ({ compEntry }) => ({ params: compEntry }) },
  voidCompEntry: {
    ...managed,
    buildInput: ({ compEntry }) => ({ params: compEntry, body: { reason: 'Entered in error' } }),
  },
  getCompensation: { ...hidden, accountant: 200, buildInput: ({ member }) => ({ params: member }) },
  listCompBalances: { ...anyMember, employee: 403 },
};
