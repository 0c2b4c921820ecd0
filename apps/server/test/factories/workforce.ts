import { randomUUID } from 'node:crypto';
import { createBranch, createMember, createTestCompany } from './companies.ts';

export const DEPOT_COORDINATES = { lat: 52.52, lng: 13.405 };

/** Creates a company with the branch North and its employee Sam. `employee` is Sam's client, and `member` the record. */
export async function createTestTeam(server, { locationConsent = true, ...settings } = {}) {
  const { owner, company } = await createTestCompany(server, settings);
  const branch = await createBranch(owner);
  const addMember = (options) => createMember(server, company, { branchIds: [branch.id], ...options });
  const { client: employee, member } = await addMember({ role: 'employee', name: 'Sam' });
  await setLocationConsent(employee, locationConsent);
  return { owner, company, branch, employee, member, addMember };
}

export function setLocationConsent(client, locationConsent) {
  return client.callRoute('setLocationConsent', { body: { locationConsent } });
}

export function startShift(client, overrides = {}) {
  return client.callRoute('clockIn', { body: { id: randomUUID(), ...DEPOT_COORDINATES, ...overrides } });
}

export function endShift(client, shift, body = {}) {
  return client.callRoute('clockOut', { params: { id: shift.id }, body });
}

export function reloadShift(client, shift) {
  return client.callRoute('getShift', { params: { id: shift.id } });
}

/** Each of `points` needs `recordedAt`, and is at the depot by default. */
export function uploadPoints(client, shift, points) {
  const defaults = { shiftId: shift.id, ...DEPOT_COORDINATES, accuracyM: 10 };
  return client.callRoute('uploadLocationBatch', {
    body: { points: points.map((point) => ({ ...defaults, ...point })) },
  });
}

export async function listTrailPoints(client, shift) {
  const { points } = await client.callRoute('getTrail', {
    params: { id: shift.memberId },
    query: { date: shift.date },
  });
  return points;
}

export function buildCompEntryInput(member, overrides = {}) {
  return {
    id: randomUUID(),
    memberId: member.id,
    kind: 'salary',
    amountMinor: 100_000,
    date: '2026-03-01',
    ...overrides,
  };
}

export function createCompEntry(client, member, overrides = {}) {
  return client.callRoute('createCompEntry', { body: buildCompEntryInput(member, overrides) });
}
