import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createTestTeam, DEPOT_COORDINATES, endShift, reloadShift, startShift } from '../../../factories/workforce.ts';
import { INITIAL_TIME, setUpTestServer } from '../../../support/test-server.ts';

const server = setUpTestServer();

describe('clock-in', () => {
  test('keeps a past time without a flag', async () => {
    const { employee } = await createTestTeam(server);

    const shift = await startShift(employee, { occurredAt: '2026-03-14T23:00:00.000Z' });

    expect(shift).toMatchObject({ clockIn: '2026-03-14T23:00:00.000Z', flagged: false });
  });

  test("dates the shift in the company's time zone", async () => {
    const { employee } = await createTestTeam(server, { timeZone: 'Asia/Tokyo' });

    const shift = await startShift(employee, { occurredAt: '2026-03-14T23:00:00.000Z' });

    expect(shift.date).toBe('2026-03-15');
  });

  test("defaults to the member's branch", async () => {
    const { employee, branch } = await createTestTeam(server);

    expect((await startShift(employee)).branchId).toBe(branch.id);
  });

  test('accepts one of several concurrent requests', async () => {
    const { employee } = await createTestTeam(server);

    const responses = await Promise.all(
      [1, 2, 3].map(() => employee.sendRequest('clockIn', { body: { id: randomUUID() } })),
    );

    expect(responses.map(({ body }) => body.error).sort()).toEqual(['already_on_shift', 'already_on_shift', undefined]);
  });

  test('returns the stored shift for a retry from the queue', async () => {
    const { employee } = await createTestTeam(server);
    const shift = await startShift(employee, { isOffline: false });

    expect(await startShift(employee, { id: shift.id, isOffline: true })).toEqual(shift);
  });

  test("refuses the id of another member's shift", async () => {
    const { owner, employee } = await createTestTeam(server);
    const { id } = await startShift(employee);

    const response = await owner.sendRequest('clockIn', { body: { id, ...DEPOT_COORDINATES } });

    expect(response.body).toEqual({ error: 'idempotency_conflict' });
  });

  test('refuses a time inside a shift that has ended', async () => {
    const { employee } = await createTestTeam(server);
    await endShift(employee, await startShift(employee, { occurredAt: '2026-03-15T08:00:00Z' }));

    const response = await employee.sendRequest('clockIn', {
      body: { id: randomUUID(), occurredAt: '2026-03-15T09:00:00Z' },
    });

    expect(response.body).toEqual({ error: 'already_on_shift', openShiftId: null });
  });

  test('stores no coordinates without consent', async () => {
    const { employee } = await createTestTeam(server, { locationConsent: false });

    expect(await startShift(employee)).toMatchObject({ inLat: null, inLng: null, flagReasons: ['no_location'] });
  });

  test('replaces a future time with the current time', async () => {
    const { employee } = await createTestTeam(server);

    const shift = await startShift(employee, { occurredAt: '2026-03-16T12:00:00Z' });

    expect(shift).toMatchObject({ clockIn: INITIAL_TIME, flagReasons: ['wrong_clock'] });
  });

  test.each([
    ['no_location', { lat: null, lng: null }],
    ['mock_location', { isMocked: true }],
    ['wrong_clock', { isOffline: false, occurredAt: '2026-03-15T11:00:00Z' }],
  ])('flags %s for %o', async (reason, event) => {
    const { employee } = await createTestTeam(server);

    expect(await startShift(employee, event)).toMatchObject({ flagged: true, flagReasons: [reason] });
  });

  test('writes no coordinates to the audit log', async () => {
    const { employee } = await createTestTeam(server);
    const shift = await startShift(employee, { lat: 12.345678, lng: 12.345678 });

    const event = await server.database
      .selectFrom('auditEvents')
      .select('after')
      .where('entityId', '=', shift.id)
      .executeTakeFirstOrThrow();

    expect(JSON.stringify(event)).not.toContain('12.345678');
  });
});

describe('clock-out', () => {
  test.each([
    ['2026-03-14T10:30:29Z', { durationMinutes: 150, flagReasons: [] }],
    ['2026-03-14T10:30:30Z', { durationMinutes: 151, flagReasons: [] }],
    ['2026-03-14T07:00:00Z', { durationMinutes: 0, flagReasons: ['wrong_clock'] }],
    ['2026-03-15T00:01:00Z', { durationMinutes: 961, flagReasons: ['open_too_long'] }],
  ])('at %s gives %o', async (occurredAt, expected) => {
    const { employee } = await createTestTeam(server);
    const shift = await startShift(employee, { occurredAt: '2026-03-14T08:00:00Z' });

    expect(await endShift(employee, shift, { occurredAt })).toMatchObject(expected);
  });

  test('keeps the first time when it is repeated', async () => {
    const { employee } = await createTestTeam(server);
    const shift = await endShift(employee, await startShift(employee));
    server.clock.setTime('2026-03-15T13:00:00Z');

    expect(await endShift(employee, shift)).toEqual(shift);
  });

  test('adds no flag when it is repeated late', async () => {
    const { employee } = await createTestTeam(server);
    const event = { occurredAt: INITIAL_TIME, isOffline: false };
    const shift = await endShift(employee, await startShift(employee), event);
    server.clock.setTime('2026-03-15T13:00:00Z');

    expect((await endShift(employee, shift, event)).flagReasons).toEqual([]);
  });

  test("is refused for another member's shift", async () => {
    const { owner, employee } = await createTestTeam(server);
    const { id } = await startShift(employee);

    expect((await owner.sendRequest('clockOut', { params: { id } })).status).toBe(403);
  });
});

test.each([
  ['2026-03-14T20:00:00Z', []],
  ['2026-03-14T19:59:00Z', ['open_too_long']],
])('repeated runs of the job leave a shift from %s open with the flags %j', async (occurredAt, flagReasons) => {
  const { employee } = await createTestTeam(server);
  const shift = await startShift(employee, { occurredAt });

  await server.runScheduledJob('flag_long_shifts');
  await server.runScheduledJob('flag_long_shifts');

  expect(await reloadShift(employee, shift)).toMatchObject({ clockOut: null, flagReasons });
});
