import { expect, test } from 'vitest';
import { createBranch, createTestCompany } from '../../../factories/companies.ts';
import { getClosingBalances } from '../../../factories/ledger.ts';
import { createPos, createProduct, postPurchase } from '../../../factories/trade.ts';
import { setUpTestServer } from '../../../support/test-server.ts';

const server = setUpTestServer();

test('splits an account into opening and period amounts, including both end dates', async () => {
  const { owner } = await createTestCompany(server, { financialMode: true });
  const line = { pos: await createPos(owner), product: await createProduct(owner), qty: 1 };
  await postPurchase(owner, { ...line, date: '2026-03-01', unitPriceMinor: 1 });
  await postPurchase(owner, { ...line, date: '2026-03-02', unitPriceMinor: 10 });
  await postPurchase(owner, { ...line, date: '2026-03-03', unitPriceMinor: 100 });
  await postPurchase(owner, { ...line, date: '2026-03-04', unitPriceMinor: 1000 });

  const report = await owner.callRoute('getTrialBalance', { query: { from: '2026-03-02', to: '2026-03-03' } });

  expect(report.accounts).toMatchObject([
    { systemKey: 'inventory', openingMinor: 1, debitMinor: 110, creditMinor: 0, closingMinor: 111 },
    { systemKey: 'payable', openingMinor: -1, debitMinor: 0, creditMinor: 110, closingMinor: -111 },
  ]);
});

test('the branch filter includes descendants and excludes other branches', async () => {
  const { owner } = await createTestCompany(server, { financialMode: true });
  const parent = await createBranch(owner);
  const child = await createBranch(owner, { parentId: parent.id });
  const line = { product: await createProduct(owner), qty: 1 };
  await postPurchase(owner, { ...line, pos: await createPos(owner, { branchId: child.id }), unitPriceMinor: 10 });
  await postPurchase(owner, { ...line, pos: await createPos(owner), unitPriceMinor: 100 });

  expect(await getClosingBalances(owner, { branch: parent.id })).toEqual({ inventory: 10, payable: -10 });
});
