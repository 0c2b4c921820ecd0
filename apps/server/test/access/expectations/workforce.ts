import { randomUUID } from 'node:crypto';
import { createMember, inviteMember } from '../../factories/companies.ts';
import {
  buildCompEntryInput,
  createCompEntry,
  setLocationConsent,
  startShift,
  uploadPoints,
} from '../../factories/workforce.ts';
import {
  ALLOWED,
  buildManagerCase,
  FOR_ANY_ROLE,
  FOR_MANAGERS,
  FOR_MANAGERS_AND_ACCOUNTANTS,
  NOT_FOUND,
} from '../cases.ts';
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
    ...ALLOWED,
    buildInput: () => ({ body: { id: randomUUID() } }),
    extraCases: buildBranchCases(({ branch }) => ({ body: { id: randomUUID(), branchId: branch.id } })),
  },
  clockOut: { ...NOT_FOUND, accountant: 404, owner: 403, buildInput: ({ shift }) => ({ params: shift }) },
  listShifts: { ...ALLOWED, extraCases: branchFilterCases },
  getShiftTotals: { ...ALLOWED, extraCases: branchFilterCases },
  getShift: { ...NOT_FOUND, accountant: 404, buildInput: ({ shift }) => ({ params: shift }) },
  createShift: {
    ...FOR_MANAGERS,
    buildInput: ({ member }) => buildShiftInput(member),
    extraCases: buildBranchCases(({ sharedMember, branch }) => buildShiftInput(sharedMember, { branchId: branch.id })),
  },
  correctShift: {
    ...FOR_MANAGERS,
    buildInput: ({ shift }) => ({ params: shift, body: { reason: 'Checked' } }),
  },

  setLocationConsent: { ...ALLOWED, buildInput: () => ({ body: { locationConsent: true } }) },
  uploadLocationBatch: { ...ALLOWED, buildInput: () => ({ body: { points: [] } }) },
  getLiveLocations: { ...ALLOWED, employee: 403, accountant: 403, extraCases: branchFilterCases },
  getTrail: {
    ...NOT_FOUND,
    accountant: 403,
    buildInput: ({ member, shift }) => ({ params: member, query: { date: shift.date } }),
  },

  createCompEntry: {
    ...FOR_MANAGERS_AND_ACCOUNTANTS,
    buildInput: ({ member }) => ({ body: buildCompEntryInput(member) }),
    extraCases: buildBranchCases(({ sharedMember, branch }) => ({
      body: buildCompEntryInput(sharedMember, { branchId: branch.id }),
    })),
  },
  getCompEntry: { ...FOR_ANY_ROLE, buildInput: ({ compEntry }) => ({ params: compEntry }) },
  voidCompEntry: {
    ...NOT_FOUND,
    employee: 403,
    buildInput: ({ compEntry }) => ({ params: compEntry, body: { reason: 'Entered in error' } }),
  },
  getCompensation: { ...FOR_ANY_ROLE, buildInput: ({ member }) => ({ params: member }) },
  listCompBalances: { ...ALLOWED, employee: 403 },
};
