import { expect, test } from 'vitest';
import { createBranch } from '../../../factories/companies.ts';
import { createTestTeam, endShift, setLocationConsent, startShift } from '../../../factories/workforce.ts';
import { setUpTestServer } from '../../../support/test-server.ts';

const server = setUpTestServer();

test("a manager's list omits the shifts of other branches", async () => {
  const { owner, employee, addMember } = await createTestTeam(server);
  const { client: manager } = await addMember({ role: 'manager' });
  const south = await createBranch(owner, { name: 'South' });
  await startShift(owner, { branchId: south.id });
  const northShift = await startShift(employee);

  expect((await manager.callRoute('listShifts')).items).toEqual([northShift]);
});

test.each(['accountant', 'agent'])("the list of an %s omits other members' shifts", async (role) => {
  const { employee, addMember } = await createTestTeam(server);
  const { client } = await addMember({ role });
  await startShift(employee);

  expect((await client.callRoute('listShifts')).items).toEqual([]);
});

test.each([{ isOpen: true }, { flagged: false }, { from: '2026-03-15' }, { search: 'oliv' }])(
  'the list filters by %o',
  async (query) => {
    const { owner, employee } = await createTestTeam(server, { locationConsent: false });
    await endShift(employee, await startShift(employee, { occurredAt: '2026-03-14T22:00:00Z' }));
    await setLocationConsent(owner, true);
    const ownersOpenShift = await startShift(owner);

    expect((await owner.callRoute('listShifts', { query })).items).toEqual([ownersOpenShift]);
  },
);
