import { resolveMemberContext } from '#modules/core/organisation';
import { runCompanyTransaction } from '#platform/database/transactions.ts';
import { expect, test } from 'vitest';
import { createTestTeam } from '../../../factories/workforce.ts';
import { setUpTestServer } from '../../../support/test-server.ts';

const server = setUpTestServer();

function resolveJobContext(company, member) {
  return runCompanyTransaction(server, { companyId: company.id }, (context) =>
    resolveMemberContext(context, member.id),
  );
}

test("a job acts with the member's role and scope", async () => {
  const { company, member, branch } = await createTestTeam(server);

  const { actor } = await resolveJobContext(company, member);

  expect(actor).toMatchObject({ memberId: member.id, role: 'employee', scopeBranchIds: [branch.id] });
});

test('a job cannot act as a member who has left', async () => {
  const { owner, company, member } = await createTestTeam(server);
  await owner.callRoute('offboardMember', { params: member });

  await expect(resolveJobContext(company, member)).rejects.toThrow('forbidden');
});
