import { describe, expect, test } from 'vitest';
import { createBranch, signInUser } from '../../../factories/companies.ts';
import {
  createTestTeam,
  endShift,
  listTrailPoints,
  reloadShift,
  setLocationConsent,
  startShift,
  uploadPoints,
} from '../../../factories/workforce.ts';
import { setUpTestServer } from '../../../support/test-server.ts';

const server = setUpTestServer();

// Consecutive points are 1,112 m apart. The first two share a 5-minute interval.
const POINTS = [
  { lat: 52.52, recordedAt: '2026-03-15T08:01:00.000Z' },
  { lat: 52.53, recordedAt: '2026-03-15T08:03:00.000Z' },
  { lat: 52.52, recordedAt: '2026-03-15T08:12:00.000Z' },
];

async function createTeamOnShift(occurredAt = '2026-03-15T08:00:00Z') {
  const team = await createTestTeam(server);
  return { ...team, shift: await startShift(team.employee, { occurredAt }) };
}

describe('a batch', () => {
  test('is stored after clock-out with its original times', async () => {
    const { owner, employee, shift } = await createTeamOnShift();
    await endShift(employee, shift);

    await uploadPoints(employee, shift, POINTS);

    expect(await listTrailPoints(owner, shift)).toMatchObject(POINTS);
  });

  test('counts only its new points', async () => {
    const { employee, shift } = await createTeamOnShift();
    await uploadPoints(employee, shift, [POINTS[0]]);

    expect(await uploadPoints(employee, shift, [POINTS[0], POINTS[1], POINTS[1]])).toEqual({ acceptedCount: 1 });
  });

  test.each([
    ['before clock-in', '2026-03-15T08:00:00Z', '2026-03-15T07:59:00Z'],
    ['in the future', '2026-03-15T08:00:00Z', '2026-03-15T12:01:00Z'],
    ['after 16 hours', '2026-03-14T08:00:00Z', '2026-03-15T00:01:00Z'],
    ['older than 90 days', '2025-12-01T08:00:00Z', '2025-12-01T09:00:00Z'],
  ])('skips a point %s', async (_description, clockIn, recordedAt) => {
    const { employee, shift } = await createTeamOnShift(clockIn);

    expect(await uploadPoints(employee, shift, [{ recordedAt }])).toEqual({ acceptedCount: 0 });
  });

  test('skips a point after clock-out', async () => {
    const { employee, shift } = await createTeamOnShift();
    await endShift(employee, shift, { occurredAt: '2026-03-15T08:10:00Z' });

    expect(await uploadPoints(employee, shift, POINTS)).toEqual({ acceptedCount: 2 });
  });

  test("skips the points of another member's shift", async () => {
    const { owner, shift } = await createTeamOnShift();
    await setLocationConsent(owner, true);

    expect(await uploadPoints(owner, shift, POINTS)).toEqual({ acceptedCount: 0 });
  });

  test('is skipped after consent was withdrawn', async () => {
    const { employee, shift } = await createTeamOnShift();
    await setLocationConsent(employee, false);

    expect(await uploadPoints(employee, shift, POINTS)).toEqual({ acceptedCount: 0 });
  });

  test('flags the shift for a mocked point', async () => {
    const { employee, shift } = await createTeamOnShift();

    await uploadPoints(employee, shift, [{ ...POINTS[0], isMocked: true }]);

    expect((await reloadShift(employee, shift)).flagReasons).toEqual(['mock_location']);
  });

  test('is refused with more than 1,000 points', async () => {
    const { employee, shift } = await createTeamOnShift();

    await expect(uploadPoints(employee, shift, Array(1001).fill(POINTS[0]))).rejects.toThrow('at most 1,000 points');
  });
});

describe('coverage and distance', () => {
  test('do not depend on the order or repetition of batches', async () => {
    const { employee, shift } = await createTeamOnShift();

    await Promise.all([2, 0, 2, 1].map((index) => uploadPoints(employee, shift, [POINTS[index]])));

    expect(await reloadShift(employee, shift)).toMatchObject({ coveredIntervalCount: 2, distanceM: 2224 });
  });

  test('follow a correction of the shift', async () => {
    const { owner, employee, shift } = await createTeamOnShift();
    await uploadPoints(employee, shift, POINTS);

    const corrected = await owner.callRoute('correctShift', {
      params: { id: shift.id },
      body: { clockOut: '2026-03-15T08:10:00Z', reason: 'Left early' },
    });

    expect(corrected).toMatchObject({ intervalCount: 2, coveredIntervalCount: 1, distanceM: 1112 });
  });
});

describe('the retention job', () => {
  async function runRetentionJob(time) {
    const { employee, member, shift } = await createTeamOnShift();
    await uploadPoints(employee, shift, POINTS);
    server.clock.setTime(time);
    await server.runScheduledJob('delete_expired_locations');
    return { shift, employee: await signInUser(server, member.email) };
  }

  test.each([
    ['2026-06-13T07:00:00Z', 3],
    ['2026-06-13T09:00:00Z', 0],
  ])('at %s keeps %i points of 15 March', async (time, pointCount) => {
    const { employee, shift } = await runRetentionJob(time);

    expect(await listTrailPoints(employee, shift)).toHaveLength(pointCount);
  });

  test("removes the shift's coordinates", async () => {
    const { employee, shift } = await runRetentionJob('2026-06-14T00:00:00Z');

    expect(await reloadShift(employee, shift)).toMatchObject({ inLat: null, inLng: null });
  });

  test('keeps coverage and distance, also after a later change of the shift', async () => {
    const { employee, shift } = await runRetentionJob('2026-06-14T00:00:00Z');

    expect(await endShift(employee, shift)).toMatchObject({ coveredIntervalCount: 2, distanceM: 2224 });
  });
});

describe('live locations', () => {
  test('give the latest point of each person on shift', async () => {
    const { owner, employee, shift } = await createTeamOnShift();
    await endShift(owner, await startShift(owner));
    await uploadPoints(employee, shift, POINTS.toReversed());

    expect((await owner.callRoute('getLiveLocations')).items).toMatchObject([
      { memberName: 'Sam', position: POINTS[2] },
    ]);
  });

  test('give no position after consent was withdrawn', async () => {
    const { owner, employee } = await createTeamOnShift();
    await setLocationConsent(employee, false);

    expect((await owner.callRoute('getLiveLocations')).items).toMatchObject([{ position: null }]);
  });
});

describe("a shift outside a manager's branches, of a person who also works in them", () => {
  async function createShiftInOtherBranch() {
    const { owner, branch, addMember } = await createTestTeam(server);
    const south = await createBranch(owner, { name: 'South' });
    const { client: manager } = await addMember({ role: 'manager' });
    const { client: agent } = await addMember({ role: 'agent', branchIds: [branch.id, south.id] });
    await setLocationConsent(agent, true);
    const shift = await startShift(agent, { branchId: south.id, occurredAt: '2026-03-15T08:00:00Z' });
    await uploadPoints(agent, shift, POINTS);
    return { manager, shift };
  }

  test('is not in the live locations', async () => {
    const { manager } = await createShiftInOtherBranch();

    expect((await manager.callRoute('getLiveLocations')).items).toEqual([]);
  });

  test('is not in the trail', async () => {
    const { manager, shift } = await createShiftInOtherBranch();

    expect(await listTrailPoints(manager, shift)).toEqual([]);
  });
});
