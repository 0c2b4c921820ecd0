import { beforeAll, describe, expect, test } from 'vitest';
import { createAsset } from '../../../factories/assets.ts';
import { getDashboardValues } from '../../../factories/dashboards.ts';
import { createCompEntry, createTestTeam, endShift, startShift, uploadPoints } from '../../../factories/workforce.ts';
import { INITIAL_TIME, setUpTestServer } from '../../../support/test-server.ts';

const server = setUpTestServer();

describe('shifts', () => {
  let team;

  async function recordShift(client, clockIn, clockOut) {
    server.clock.setTime(clockIn);
    const shift = await startShift(client);
    server.clock.setTime(clockOut);
    return endShift(client, shift);
  }

  // Sam works 60 minutes with points in 3 of 12 intervals, and is on shift now. Kim works 90 minutes without consent.
  beforeAll(async () => {
    team = await createTestTeam(server);
    const kim = await team.addMember({ role: 'agent', name: 'Kim' });
    const shift = await recordShift(team.employee, '2026-03-13T09:00:00Z', '2026-03-13T10:00:00Z');
    await uploadPoints(team.employee, shift, [
      { recordedAt: '2026-03-13T09:01:00Z', lat: 52.52 },
      { recordedAt: '2026-03-13T09:06:00Z', lat: 52.53 },
      { recordedAt: '2026-03-13T09:31:00Z', lat: 52.54 },
    ]);
    await recordShift(kim.client, '2026-03-14T23:00:00Z', '2026-03-15T00:30:00Z');
    server.clock.setTime(INITIAL_TIME);
    await startShift(team.employee);
  });

  test('Attendance counts the hours of ended shifts on the day that they started', async () => {
    const { metrics, charts } = await getDashboardValues(team.owner, 'attendance');

    expect(metrics).toEqual({ hours: 2.5, shiftCount: 3, flaggedCount: 1, openShiftCount: 1 });
    expect(charts.trend).toEqual({ '2026-03-13': [1], '2026-03-14': [1.5] });
  });

  test('Attendance lists people, open shifts and flagged shifts', async () => {
    expect((await getDashboardValues(team.owner, 'attendance')).tables).toEqual({
      people: [
        { name: 'Kim', hours: 1.5, shiftCount: 1 },
        { name: 'Sam', hours: 1, shiftCount: 2 },
      ],
      openShifts: [{ name: 'Sam', clockIn: INITIAL_TIME }],
      flaggedShifts: [{ name: 'Kim', clockIn: '2026-03-14T23:00:00.000Z' }],
    });
  });

  test("an employee's Attendance has only their own shifts", async () => {
    const { metrics } = await getDashboardValues(team.employee, 'attendance');

    expect(metrics).toEqual({ hours: 1, shiftCount: 2, flaggedCount: 0, openShiftCount: 1 });
  });

  test('coverage is the share of the intervals of ended shifts that contain a point', async () => {
    // 0.02 degrees of latitude are 2,224 m.
    expect(await getDashboardValues(team.owner, 'location')).toMatchObject({
      metrics: { coveragePercent: 10, distanceKm: 2.224, noLocationCount: 1 },
      tables: {
        people: [
          { name: 'Kim', coveragePercent: 0, distanceKm: 0 },
          { name: 'Sam', coveragePercent: 25, distanceKm: 2.224 },
        ],
        noLocationShifts: [{ name: 'Kim' }],
      },
    });
  });
});

describe('Compensation', () => {
  test.each([
    { role: 'manager', expectedEarnedMinor: 100 + 400 },
    { role: 'agent', expectedEarnedMinor: 400 },
  ])('a viewer with the role $role sees only the pay that they may read', async ({ role, expectedEarnedMinor }) => {
    const { owner, member: employee, addMember } = await createTestTeam(server);
    const otherManager = await addMember({ role: 'manager' });
    const viewer = await addMember({ role });
    await createCompEntry(owner, employee, { amountMinor: 100 });
    await createCompEntry(owner, otherManager.member, { amountMinor: 200 });
    await createCompEntry(owner, viewer.member, { amountMinor: 400 });

    expect((await getDashboardValues(viewer.client, 'compensation')).metrics.earnedMinor).toBe(expectedEarnedMinor);
  });

  test('a void counts on the day that it happens', async () => {
    const { owner, member } = await createTestTeam(server);
    const entry = await createCompEntry(owner, member, { kind: 'payout', amountMinor: 500, date: '2026-03-01' });

    await owner.callRoute('voidCompEntry', { params: entry, body: { reason: 'Entered in error' } });

    const { charts } = await getDashboardValues(owner, 'compensation');
    expect(charts.trend).toEqual({ '2026-03-01': [0, 500], '2026-03-15': [0, -500] });
  });
});

describe('Assets', () => {
  let values;

  beforeAll(async () => {
    const { owner } = await createTestTeam(server);
    const van = await createAsset(owner, { name: 'Van', category: 'Vehicles', purchaseCostMinor: 9000 });
    const drill = await createAsset(owner, { name: 'Drill', category: 'Tools', purchaseCostMinor: 200 });
    const saw = await createAsset(owner, { name: 'Saw', category: 'Tools', purchaseCostMinor: 50 });
    await owner.callRoute('retireAsset', { params: saw });
    for (const [asset, date, hours] of [
      [van, '2026-03-01', 1.1],
      [van, '2026-03-02', 2.2],
      [drill, '2026-02-01', 4],
    ]) {
      await owner.callRoute('createAssetUsage', { params: asset, body: { date, hours, note: 'Delivery' } });
    }
    values = await getDashboardValues(owner, 'assets', { from: '2026-03-01' });
  });

  test('the key figures exclude retired assets', () => {
    expect(values.metrics).toEqual({ assetCount: 2, costMinor: 9200, usageHours: 3.3, idleCount: 1 });
  });

  test('count and cost are charted by status and category', () => {
    expect(values.charts).toMatchObject({
      assetCountByStatus: { Available: [2], Retired: [1] },
      costMinorByStatus: { Available: [9200], Retired: [50] },
      assetCountByCategory: { Vehicles: [1], Tools: [1] },
      costMinorByCategory: { Vehicles: [9000], Tools: [200] },
    });
  });

  test('an asset without usage in the period is idle', () => {
    expect(values.tables).toMatchObject({ usage: [{ name: 'Van', usageHours: 3.3 }], idleAssets: [{ name: 'Drill' }] });
  });
});
