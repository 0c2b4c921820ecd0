import { expect, test } from 'vitest';
import { createTestCompany } from '../../../factories/companies.ts';
import { postManualEntry } from '../../../factories/ledger.ts';
import { setUpTestServer } from '../../../support/test-server.ts';

const server = setUpTestServer();

async function createLockedCompany(lockDate) {
  const { owner } = await createTestCompany(server, { financialMode: true });
  await owner.callRoute('setLockDate', { body: { lockDate } });
  return owner;
}

test('an entry on the lock date is refused', async () => {
  const owner = await createLockedCompany('2026-03-01');

  await expect(postManualEntry(owner, { date: '2026-03-01' })).rejects.toThrow('period_locked');
});

test('removing the lock date reopens the period', async () => {
  const owner = await createLockedCompany('2026-03-01');

  await owner.callRoute('setLockDate', { body: { lockDate: null } });

  expect(await postManualEntry(owner, { date: '2026-03-01' })).toMatchObject({ date: '2026-03-01' });
});

test('today cannot be locked', async () => {
  await expect(createLockedCompany('2026-03-15')).rejects.toThrow('Choose a date before today');
});
