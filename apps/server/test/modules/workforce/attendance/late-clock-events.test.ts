import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createTestTeam, endShift, startShift } from '../../../factories/workforce.ts';
import { setUpTestServer } from '../../../support/test-server.ts';

const server = setUpTestServer();

describe('with a stored shift on 10 March from 09:00 to 17:00', () => {
  async function createEmployeeWithShift() {
    const { employee } = await createTestTeam(server);
    const shift = await startShift(employee, { occurredAt: '2026-03-10T09:00:00Z' });
    await endShift(employee, shift, { occurredAt: '2026-03-10T17:00:00Z' });
    return employee;
  }

  test.each([
    { occurredAt: '2026-03-09T17:00:00.000Z', expectedClockOut: '2026-03-09T17:00:00.000Z' },
    { occurredAt: '2026-03-10T12:00:00.000Z', expectedClockOut: '2026-03-10T09:00:00.000Z' },
  ])(
    'a queued shift of 9 March with a clock-out at $occurredAt ends at $expectedClockOut',
    async ({ occurredAt, expectedClockOut }) => {
      const employee = await createEmployeeWithShift();
      const shift = await startShift(employee, { occurredAt: '2026-03-09T09:00:00Z' });

      expect((await endShift(employee, shift, { occurredAt })).clockOut).toBe(expectedClockOut);
    },
  );

  test('a queued clock-in an hour before it is refused', async () => {
    const employee = await createEmployeeWithShift();

    const response = await employee.sendRequest('clockIn', {
      body: { id: randomUUID(), occurredAt: '2026-03-10T08:00:00Z' },
    });

    expect(response.body.error).toBe('already_on_shift');
  });
});

test('a queued clock-in of an earlier day is refused while a shift is open', async () => {
  const { employee } = await createTestTeam(server);
  await startShift(employee, { occurredAt: '2026-03-15T09:00:00Z' });

  const response = await employee.sendRequest('clockIn', {
    body: { id: randomUUID(), occurredAt: '2026-03-09T09:00:00Z' },
  });

  expect(response.body.error).toBe('already_on_shift');
});
