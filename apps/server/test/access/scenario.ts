import { createBranch, createMember, createTestCompany } from '../factories/companies.ts';

/** Put this in the name or note of a private record. No response to an out-of-scope caller may contain it. */
export const PRIVATE_MARKER = 'Confidential';

/**
 * Creates a company in financial mode with two branches, and the clients of the callers. Private records belong in
 * `branch`. The `employee` works there, but owns none of them. `otherManager` manages only `otherBranch`, and
 * `otherOwner` owns another company.
 */
export async function createScenario(server) {
  const { owner, company } = await createTestCompany(server, { financialMode: true });
  const { owner: otherOwner } = await createTestCompany(server, { financialMode: true });
  const branch = await createBranch(owner, { name: 'Restricted branch' });
  const otherBranch = await createBranch(owner, { name: 'Other branch' });
  const otherManager = await createMember(server, company, { role: 'manager', branchIds: [otherBranch.id] });
  const employee = await createMember(server, company, { role: 'employee', branchIds: [branch.id] });
  const accountant = await createMember(server, company, { role: 'accountant' });
  return {
    server,
    company,
    branch,
    otherBranch,
    anonymous: server.createClient(),
    owner,
    otherOwner,
    otherManager: otherManager.client,
    employee: employee.client,
    accountant: accountant.client,
    members: { otherManager: otherManager.member, employee: employee.member, accountant: accountant.member },
  };
}

function listIds(records) {
  return Object.values(records).flatMap((record) => record?.id ?? []);
}

/** Returns the ids and names that no response to `caller` may contain. */
export function listHiddenValues(caller, { company, branch, otherBranch }, { shared = {}, ...privateRecords }) {
  const privateValues = [PRIVATE_MARKER, ...listIds(privateRecords)];
  const branchValues = [...privateValues, branch.id, branch.name];
  const companyValues = [...branchValues, company.id, otherBranch.id, ...listIds(shared)];
  return (
    { employee: privateValues, otherManager: branchValues, otherOwner: companyValues, anonymous: companyValues }[
      caller
    ] ?? []
  );
}
