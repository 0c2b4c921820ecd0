import { expect, test } from 'vitest';
import { createTestShop } from '../../../factories/trade.ts';
import { setUpTestServer } from '../../../support/test-server.ts';

const server = setUpTestServer();

test('names the account and branch of a difference', async () => {
  const { owner, pos } = await createTestShop(server, {
    settings: { financialMode: true },
    qty: 10,
    unitCostMinor: 400,
  });
  await server.pool.query('update stock_levels set value_minor = 3999 where warehouse_id = $1', [pos.warehouseId]);

  const { isReconciled, accounts } = await owner.callRoute('getReconciliation');

  expect({ isReconciled, differences: accounts.filter((account) => !account.isReconciled) }).toMatchObject({
    isReconciled: false,
    differences: [
      { systemKey: 'inventory', branches: [{ branchName: 'North', ledgerMinor: 4000, differenceMinor: 1 }] },
    ],
  });
});
