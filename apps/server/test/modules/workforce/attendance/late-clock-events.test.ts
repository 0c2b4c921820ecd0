import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createTestTeam, endShift, startShift } from '../../../factories/workforce.ts';
import { setUpTestServer } from '../../../support/test-server.ts';

const server = setUpTestServer();

describe.each(['open', 'closed'])('with a stored %s shift from 09:00', (storedShiftState) => {
  test.each([
    { endedAt: '2026-03-15T06:00:00.000Z', expected: { clockOut: '2026-03-15T06:00:00.000Z' } },
    { endedAt: '2026-03-15T09:01:00.000Z', expected: { error: 'already_on_shift' } },
    { endedAt: undefined, expected: { error: 'already_on_shift' } },
  ])('a queued clock-in at 02:00 with endedAt $endedAt gives $expected', async ({ endedAt, expected }) => {
    const { employee } = await createTestTeam(server);
    const storedShift = await startShift(employee, { occurredAt: '2026-03-15T09:00:00Z' });
    if (storedShiftState === 'closed') {
      await endShift(employee, storedShift);
    }

    const response = await employee.sendRequest('clockIn', {
      body: { id: randomUUID(), occurredAt: '2026-03-15T02:00:00Z', endedAt },
    });

    expect(response.body).toMatchObject(expected);
  });
});

test('a retried clock-in that has gained endedAt returns the stored shift', async () => {
  const { employee } = await createTestTeam(server);
  const shift = await startShift(employee);

  expect(await startShift(employee, { id: shift.id, endedAt: '2026-03-15T12:30:00Z' })).toEqual(shift);
});

test('the clock-out of a shift that endedAt closed still stores its position', async () => {
  const { employee } = await createTestTeam(server);
  await startShift(employee, { occurredAt: '2026-03-15T09:00:00Z' });
  const shift = await startShift(employee, { occurredAt: '2026-03-15T02:00:00Z', endedAt: '2026-03-15T06:00:00Z' });

  const endedShift = await endShift(employee, shift, { occurredAt: '2026-03-15T06:00:00Z', lat: 1, lng: 2 });

  expect(endedShift).toMatchObject({ outLat: 1, outLng: 2 });
});
