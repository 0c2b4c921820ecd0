import { bindRecord } from '../cases.ts';

// Every manager may read a warehouse's id and name as a transfer target, but not its branch.
export async function createFixtures({ owner, branch }) {
  return {
    shared: { warehouse: await owner.callRoute('createWarehouse', { body: { branchId: branch.id, name: 'Store' } }) },
  };
}

export const expectations = {
  listTransferTargets: { otherOwner: 200, otherManager: 200, employee: 403, accountant: 403 },
  getTransferTarget: {
    otherOwner: 404,
    otherManager: 200,
    employee: 403,
    accountant: 403,
    buildInput: bindRecord('warehouse'),
  },
};
