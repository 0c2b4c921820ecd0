import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createTestTeam, startShift } from '../../../factories/workforce.ts';
import { setUpTestServer } from '../../../support/test-server.ts';

const server = setUpTestServer();

function addShift(client, member, overrides = {}) {
  const times = { clockIn: '2026-03-14T08:00:00Z', clockOut: '2026-03-14T16:00:00Z' };
  return client.sendRequest('createShift', {
    body: { memberId: member.id, ...times, reason: 'Lost phone', ...overrides },
  });
}

test('an added shift is flagged with its reason', async () => {
  const { owner, member } = await createTestTeam(server);

  const { body } = await addShift(owner, member, { reason: 'Lost phone' });

  expect(body).toMatchObject({ flagReasons: ['corrected'], correctionReason: 'Lost phone' });
});

test('a shift that is added twice with one id counts once in the totals', async () => {
  const { owner, member } = await createTestTeam(server);
  const id = randomUUID();

  await Promise.all([addShift(owner, member, { id }), addShift(owner, member, { id })]);

  expect(await owner.callRoute('getShiftTotals')).toEqual({ shiftCount: 1, flaggedCount: 1, durationMinutes: 480 });
});

test('an added shift cannot overlap another', async () => {
  const { owner, member } = await createTestTeam(server);
  await addShift(owner, member);

  expect((await addShift(owner, member)).body).toEqual({ error: 'shift_overlap' });
});

test.each(['2026-03-14T09:00:00+02:00', '2026-03-16T08:00:00Z'])(
  'a shift from 08:00 UTC cannot end at %s',
  async (clockOut) => {
    const { owner, member } = await createTestTeam(server);

    const { body } = await addShift(owner, member, { clockIn: '2026-03-14T08:00:00Z', clockOut });

    expect(body).toMatchObject({ error: 'invalid_request', fields: [{ path: 'clockOut' }] });
  },
);

test("a manager closes an employee's open shift", async () => {
  const { employee, addMember } = await createTestTeam(server);
  const { client: manager } = await addMember({ role: 'manager' });
  const { id } = await startShift(employee, { occurredAt: '2026-03-14T08:00:00Z' });

  const shift = await manager.callRoute('correctShift', {
    params: { id },
    body: { clockOut: '2026-03-14T10:00:00Z', reason: 'Forgot' },
  });

  expect(shift).toMatchObject({ durationMinutes: 120, flagReasons: ['corrected'] });
});

test('a manager cannot correct their own shift', async () => {
  const { addMember } = await createTestTeam(server);
  const { client: manager } = await addMember({ role: 'manager' });
  const { id } = await startShift(manager);

  const response = await manager.sendRequest('correctShift', {
    params: { id },
    body: { clockIn: '2026-03-15T06:00:00Z', reason: 'Early' },
  });

  expect(response.status).toBe(403);
});
